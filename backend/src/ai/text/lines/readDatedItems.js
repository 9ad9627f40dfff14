import { getListTraits, splitDatedParts, splitDuePhrase } from '@tallybag/common';

/** The separator of an exported line's fields, which hold its date already. */
const FIELD_SEPARATOR = ' · ';

function addDue(item, options) {
  const dated = item.skipReason ? null : splitDuePhrase(item.name, options);
  return dated ? { ...item, name: dated.text, ...dated.due } : item;
}

/**
 * Returns `readItems(line)` with the due dates that the line's text gives. Without `options.now`,
 * the client cannot store a date, so the phrase stays in the name.
 */
export function readDatedItems(line, readItems, options) {
  const { hasDueDates, hasAmounts } = getListTraits(options.listType);
  if (!hasDueDates || !options.now || line.text.includes(FIELD_SEPARATOR)) {
    return readItems(line);
  }
  if (!hasAmounts) {
    return readItems(line).map((item) => addDue(item, options));
  }
  // The date goes first, since its numbers would be read as an amount or a price.
  const parts = splitDatedParts(line.text, options);
  const items = parts.flatMap(({ text, due }) =>
    readItems({ ...line, text }).map((item) => ({ ...item, ...due })),
  );
  const hasDatedItem = items.some((item) => item.dueDate && !item.skipReason);
  return hasDatedItem ? items : readItems(line);
}
