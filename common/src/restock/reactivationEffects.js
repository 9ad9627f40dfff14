import { calculateTotals } from '../money/index.js';

/** Returns a suggestion as last bought in `currency`, or without a price if it never was. */
export function restrictPriceToCurrency(entry, currency) {
  if (entry.currency === currency) {
    return entry;
  }
  const line = entry.linesByCurrency?.[currency];
  return line ? { ...entry, ...line, currency } : { ...entry, unitPriceMinor: null };
}

/** Returns, by normalized name, the row that reactivation replaces: the last one checked. */
function indexReplaceableItems(items) {
  const checkedItems = items.filter((item) => item.checked);
  checkedItems.sort((first, second) => first.checkedAt - second.checkedAt);
  return new Map(checkedItems.map((item) => [item.normalizedName, item]));
}

/** Returns by how much reactivating `entries` lowers the spent amount of a list with `items`. */
export function calculateSpentReduction(items, entries) {
  const replaceableItems = indexReplaceableItems(items);
  const replacedItems = new Set(entries.map((entry) => replaceableItems.get(entry.normalizedName)));
  const remainingItems = items.filter((item) => !replacedItems.has(item));
  return calculateTotals(items).spentMinor - calculateTotals(remainingItems).spentMinor;
}
