import { getSectionKey } from '../lists/sections.js';
import { calculateRemovedSpent } from '../trips/calculateListTotals.js';

/** Returns a suggestion as last bought in `currency`, or without a price if it never was. */
export function restrictPriceToCurrency(entry, currency) {
  if (entry.currency === currency) {
    return entry;
  }
  const line = entry.linesByCurrency?.[currency];
  return line ? { ...entry, ...line, currency } : { ...entry, unitPriceMinor: null };
}

/** Returns the rows that reactivation replaces: the last one checked of each product and section. */
export function listReplaceableItems(items) {
  const checkedItems = items.filter((item) => item.checked);
  checkedItems.sort((first, second) => first.checkedAt - second.checkedAt);
  const getKey = (item) => JSON.stringify([item.normalizedName, getSectionKey(item.section)]);
  return [...new Map(checkedItems.map((item) => [getKey(item), item])).values()];
}

/** Returns by how much reactivating `entries` lowers the spent amount of `list` with `items`. */
export function calculateSpentReduction(list, items, entries) {
  const names = new Set(entries.map((entry) => entry.normalizedName));
  const replacedItems = listReplaceableItems(items).filter((item) =>
    names.has(item.normalizedName),
  );
  return calculateRemovedSpent(list, items, replacedItems);
}
