import { getProductKey, joinNotes } from '@tallybag/common';

import { isSentence } from '../lines/lineTraits.js';
import { correctPrice } from './correctPrice.js';

const MAX_SUBJECT_DISTANCE = 12;
const REPLACED_NAME = /^(?:instead of|not) (?:the )?(.+)/i;

/** Returns the last product in `items`, unless another topic follows it. A request comes first. */
function findSubject(items, { amount }) {
  const isTopic = ({ name, skipReason, sentence }) =>
    skipReason !== 'other' || sentence || isSentence(name.replace(/^how m.*/i, ''));
  const topic = items.filter((item) => !item.followUp && !item.isLabel).findLast(isTopic);
  if (!topic?.sentence) {
    // "No butter" declines it, unless "get some" follows.
    return !topic?.skipReason || (topic.isNegated && !amount) ? topic : null;
  }
  const key = getProductKey(topic.name);
  return items.findLast((item) => !item.skipReason && getProductKey(item.name) === key) ?? topic;
}

/** Selects `subject` with the other `items` of its sentence, and sets its amount and note. */
function updateSubject(subject, items, { amount, note }) {
  for (const item of items.filter(({ sentence }) => sentence && sentence === subject.sentence)) {
    item.skipReason = null;
  }
  const newAmount = amount && { ...amount, unit: amount.unit ?? subject.unit };
  const fields = { skipReason: null, ...(note && { note: joinNotes([subject.note, note]) }) };
  Object.assign(subject, amount && correctPrice(subject, newAmount), newAmount, fields);
}

/** Applies each follow-up in `items` to its product. "The eggs went off. Get 6" selects 6 eggs. */
export function applyFollowUps(items) {
  for (const [index, item] of [...items.entries()].filter(([, { followUp }]) => followUp)) {
    const earlierItems = items.slice(Math.max(0, index - MAX_SUBJECT_DISTANCE), index);
    const subject = findSubject(earlierItems, item.followUp);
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
      const [corrected] = item.isCorrection && !replacedName ? cancelledItems : [];
      Object.assign(item, corrected && !item.unitPriceMinor && correctPrice(corrected, item));
      item.note ||= corrected?.note;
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
