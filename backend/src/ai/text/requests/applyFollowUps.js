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
const VARIANT = /^the (?:\S+ ){1,3}(?:ones?|kind)$/i;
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
  const isTopic = ({ name, skipReason, sentence, followUp }) =>
    !followUp && (skipReason !== 'other' || sentence || isSentence(name.replace(/^how m.*/i, '')));
  const topic = items.findLast(isTopic);
  if (!topic?.sentence) {
    return topic?.skipReason ? null : topic;
  }
  const key = getProductKey(topic.name);
  return items.findLast((item) => !item.skipReason && getProductKey(item.name) === key) ?? topic;
}

/** Applies each follow-up to its product. "The eggs went off. Get 6" selects 6 eggs. */
export function applyFollowUps(items) {
  for (const [index, item] of [...items.entries()].filter(([, { followUp }]) => followUp)) {
    const { amount, note, question } = item.followUp;
    const earlierItems = items.slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index);
    const subject = findSubject(earlierItems);
    const isRequest = item.followUp.isRequest || question?.test(subject?.sentence);
    item.skipReason = subject || !isRequest ? 'other' : item.skipReason;
    if (subject && (isRequest || !subject.skipReason)) {
      const isMentioned = ({ sentence }) => sentence && sentence === subject.sentence;
      earlierItems.filter(isMentioned).forEach((product) => delete product.skipReason);
      Object.assign(subject, amount, { unit: amount?.unit ?? subject.unit });
      subject.note = note ? joinNotes([subject.note, note]) : subject.note;
    }
  }
  return items;
}

/**
 * Declines each item that a later one replaces or declines: "forget the eggs", "make that 12 eggs"
 * and "tofu instead of eggs". A message that only repeats a name adds nothing.
 */
export function applyCorrections(items) {
  const declinedKeys = new Set();
  const repetitions = new Map();
  for (const item of items.toReversed()) {
    const key = getProductKey(item.name);
    item.skipReason ||= declinedKeys.has(key) && 'declined';
    const replacedName = REPLACED_NAME.exec(item.note)?.[1];
    if (item.skipReason === 'declined' || item.isCorrection || replacedName) {
      declinedKeys.add(replacedName ? getProductKey(replacedName) : key);
    }
    if (!item.skipReason) {
      Object.assign(repetitions.get(key) ?? {}, { skipReason: 'other' });
      repetitions.set(key, item.isInMessage && !item.hasAmount && !item.note ? item : null);
    }
  }
  return items;
}
