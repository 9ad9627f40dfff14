import {
  getProductKey,
  isModifierText,
  isSizeText,
  joinNotes,
  parseAmount,
  trimPunctuation,
} from '@tallybag/common';

import { isSentence } from '../lines/lineTraits.js';

const MAX_SUBJECT_DISTANCE = 12;
/** The words to ignore in "2 [more] tubs [and some cheese]". */
const AMOUNT_QUALIFIER =
  / (?:more|extra|new|big|large|small|of (?:them|those|that|it)|and (?!a half).*)\b/gi;
/** Units that are more often items: "20 cups", "4 glasses". */
const PRODUCT_UNIT = /^(?:cup|spoon|tsp|glass|roll|sheet|tray|clove|rib)$/;
const VARIANT = /^the (?:\S+ ){1,3}(?:ones?|kind|size|tub|pack|bottle|jar|carton)$/i;
const ANSWER = /^(?:(no|nope|nah|none)|yes|yeah|yep|yup|please|fine|nice)(?:,? please| left)?\W*$/i;
/** "No" to the first question and "yes" to the second request the products in it. */
const STOCK_QUESTION = /\b(?:(?:do|have) we (?:still )?(?:have|got)|(?:is|are) there)\b/i;
const OFFER = /\b(?:do|shall|should) (?:we|i|you) (?:need|want|get|buy|grab)\b/i;
const REPLACED_NAME = /^(?:instead of|not) (?:the )?(.+)/i;

/**
 * Reads a `phrase` that names no product and is about an earlier one: "get some", "make it 5",
 * "12 pack", "the blue ones", "no". Returns `{ amount?, note?, question?, isRequest? }` or null.
 */
export function readFollowUp(phrase, request, { marker, isInMessage, isReply }, options) {
  const answer = ANSWER.exec(phrase);
  const isRequest = request.intent ? request.intent === 'request' : /^ye[sap]/i.test(phrase);
  if (answer || (request.isReference && isRequest)) {
    return answer ? { question: answer[1] ? STOCK_QUESTION : OFFER } : { isRequest };
  }
  if (marker || request.intent === 'decline' || /^(?:and|also)\b/i.test(phrase)) {
    return null;
  }
  const text = trimPunctuation(request.text);
  const isTalk = isInMessage || isReply || phrase.endsWith('?');
  const amountText = text.replace(AMOUNT_QUALIFIER, '').replace(/^(?:the|another) /i, 'a ');
  const amount = (isTalk || isRequest) && parseAmount(amountText, options);
  if (amount && !PRODUCT_UNIT.test(amount.unit)) {
    return { amount, isRequest };
  }
  const isDescription = isSizeText(text) || VARIANT.test(text) || (isTalk && isModifierText(text));
  return isDescription ? { note: phrase.endsWith('?') ? '' : text, isRequest } : null;
}

/** Returns the last product in `items`, unless another topic follows it. A request comes first. */
function findSubject(items) {
  const isTopic = ({ name, skipReason, sentence }) =>
    skipReason !== 'other' || sentence || isSentence(name.replace(/^how m.*/i, ''));
  const topic = items.filter((item) => !item.followUp && !item.isLabel).findLast(isTopic);
  if (!topic?.sentence) {
    return topic?.skipReason ? null : topic;
  }
  const key = getProductKey(topic.name);
  return items.findLast((item) => !item.skipReason && getProductKey(item.name) === key) ?? topic;
}

/** Selects `subject` with the other `items` of its sentence, and sets its amount and note. */
function updateSubject(subject, items, { amount, note }) {
  for (const item of items.filter(({ sentence }) => sentence && sentence === subject.sentence)) {
    item.skipReason = null;
  }
  const fields = { unit: amount?.unit ?? subject.unit, skipReason: null };
  Object.assign(subject, amount, fields, note && { note: joinNotes([subject.note, note]) });
}

/** Applies each follow-up in `items` to its product. "The eggs went off. Get 6" selects 6 eggs. */
export function applyFollowUps(items) {
  for (const [index, item] of [...items.entries()].filter(([, { followUp }]) => followUp)) {
    const earlierItems = items.slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index);
    const subject = findSubject(earlierItems);
    const isRequest = item.followUp.isRequest || item.followUp.question?.test(subject?.sentence);
    if (subject && (isRequest || !subject.skipReason)) {
      updateSubject(subject, earlierItems, item.followUp);
    }
    // A request that follows no product keeps its own reading: "get 2 rolls".
    item.skipReason = isRequest && !subject ? item.skipReason : 'other';
  }
  return items;
}

/**
 * Skips each of `items` that only repeats a name in a message, or that a later one cancels:
 * "forget the eggs", "make that 12 eggs", "tofu, not eggs".
 */
export function applyCorrections(items) {
  const selectedByKey = new Map();
  for (const item of items) {
    const replacedName = REPLACED_NAME.exec(item.note)?.[1];
    if (replacedName || item.isCorrection || item.skipReason === 'declined') {
      const cancelledItems = selectedByKey.get(getProductKey(replacedName ?? item.name)) ?? [];
      cancelledItems.splice(0).forEach((cancelled) => (cancelled.skipReason = 'declined'));
    }
    const key = getProductKey(item.name);
    const sameItems = selectedByKey.get(key) ?? [];
    if (sameItems.length > 0 && item.isInMessage && !item.hasAmount && !item.note) {
      item.skipReason ||= 'other';
    }
    selectedByKey.set(key, item.skipReason ? sameItems : [...sameItems, item]);
  }
  return items;
}
