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

/** Returns `item` as a follow-up about `subject` leaves it. It selects all of the same sentence. */
function updateItem(item, subject, { amount, note }) {
  if (item === subject) {
    const unit = amount?.unit ?? item.unit;
    const fullNote = note ? joinNotes([item.note, note]) : item.note;
    return { ...item, ...amount, unit, note: fullNote, skipReason: null };
  }
  return item.sentence && item.sentence === subject.sentence ? { ...item, skipReason: null } : item;
}

/** Returns `earlierItems` with the follow-up of `item` applied, and then `item`. */
function applyFollowUp(earlierItems, item) {
  const { followUp } = item;
  const subject = findSubject(earlierItems.slice(-MAX_SUBJECT_DISTANCE));
  const isRequest = followUp.isRequest || followUp.question?.test(subject?.sentence);
  const isApplied = subject && (isRequest || !subject.skipReason);
  const update = (earlierItem) => updateItem(earlierItem, subject, followUp);
  // A request that follows no product keeps its own reading: "get 2 rolls".
  const skipReason = isRequest && !subject ? item.skipReason : 'other';
  return [...(isApplied ? earlierItems.map(update) : earlierItems), { ...item, skipReason }];
}

/** Applies each follow-up to its product. "The eggs went off. Get 6" selects 6 eggs. */
export function applyFollowUps(items) {
  const addItem = (results, item) =>
    item.followUp ? applyFollowUp(results, item) : [...results, item];
  return items.reduce(addItem, []);
}

/** Returns the key of the product that `item` declines or replaces, or null. */
function getDeclinedKey({ name, note, skipReason, isCorrection }) {
  const replacedName = REPLACED_NAME.exec(note)?.[1];
  const isDeclining = replacedName || isCorrection || skipReason === 'declined';
  return isDeclining ? getProductKey(replacedName ?? name) : null;
}

/** Declines what a later item cancels: "forget the eggs", "make that 12 eggs", "tofu, not eggs". */
export function applyCorrections(items) {
  const declinedKeys = items.map(getDeclinedKey);
  return items.map((item, index) => {
    const isDeclined = declinedKeys.includes(getProductKey(item.name), index + 1);
    return isDeclined && !item.skipReason ? { ...item, skipReason: 'declined' } : item;
  });
}

/** Skips each item of a message that only repeats the name of an earlier one. */
export function skipRepetitions(items) {
  const keys = items.map(({ name, skipReason }) => (skipReason ? null : getProductKey(name)));
  return items.map((item, index) => {
    const isNameOnly = !item.skipReason && item.isInMessage && !item.hasAmount && !item.note;
    return isNameOnly && keys.indexOf(keys[index]) < index
      ? { ...item, skipReason: 'other' }
      : item;
  });
}
