import { LIMITS, trimPunctuation } from '@tallybag/common';

import { categorizeName } from '../categories/categorizeName.js';

const DUE_FIELDS = ['dueDate', 'dueTime', 'repeat', 'repeatDay'];
const OPTIONAL_FIELDS = ['section', ...DUE_FIELDS, 'recipeTitle', 'foreignPrice', 'skipReason'];
const ELLIPSIS = '…';
/** Below the threshold at which Review marks a row. */
const UNCERTAIN_CONFIDENCE = 0.3;

/** Splits `text` at a word boundary into a `head` of at most `maxLength` and the `overflow`. */
function splitAtLimit(text, maxLength) {
  if (text.length <= maxLength) {
    return { head: text, overflow: '' };
  }
  const lastIndex = maxLength - ELLIPSIS.length;
  const spaceIndex = text.lastIndexOf(' ', lastIndex);
  const characterIndex = text.slice(0, lastIndex).isWellFormed() ? lastIndex : lastIndex - 1;
  const index = spaceIndex > lastIndex / 2 ? spaceIndex : characterIndex;
  return { head: text.slice(0, index) + ELLIPSIS, overflow: text.slice(index).trim() };
}

export function createSkippedItem(text, skipReason = 'other') {
  return { name: trimPunctuation(text), skipReason };
}

/**
 * Returns the entries for one parsed item: normally one. No text is dropped at a limit. The end of
 * a long name moves to the note, and the end of a long note continues in skipped entries.
 */
export function createEntries(item, options) {
  const { quantity = 1, unit = null, unitPriceMinor = null, priceBasis } = item;
  const name = splitAtLimit(item.name, LIMITS.itemNameLength);
  const noteText = [name.overflow, item.note].filter(Boolean).join(', ');
  const note = splitAtLimit(noteText, LIMITS.noteLength);

  const optionalFields = OPTIONAL_FIELDS.filter((key) => item[key]).map((key) => [key, item[key]]);
  const uncertainty = (name.overflow || note.overflow) && { confidence: UNCERTAIN_CONFIDENCE };
  const entry = {
    name: name.head,
    quantity,
    unit,
    categoryId: categorizeName(name.head, options),
    ...(note.head && { note: note.head }),
    ...(unitPriceMinor !== null && { unitPriceMinor, priceBasis }),
    ...Object.fromEntries(optionalFields),
    ...(item.skipReason ? { isSkipped: true } : uncertainty),
  };
  const overflowItem = { name: note.overflow, skipReason: item.skipReason || 'other' };
  return note.overflow ? [entry, ...createEntries(overflowItem, options)] : [entry];
}
