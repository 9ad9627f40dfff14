import { subDays } from 'date-fns/subDays';

import { selectRecordValues } from '../core/recordTables.js';

const EARLIER_PRICE_WINDOW_DAYS = 120;

/** Matches a purchase on a shopping list, unless that list has since been given another type. */
export const SHOPPING_PURCHASE_CONDITION = `listType = 'shopping'
  AND listId NOT IN (SELECT id FROM lists WHERE type != 'shopping')`;

/** Returns the live purchases that match `condition`, without their sync columns. */
export function selectPurchaseRows(reader, condition, parameters) {
  return selectRecordValues(reader, 'purchase', `deletedAt IS NULL AND ${condition}`, parameters);
}

/** Returns the last purchase for each comparable price in the 120 days before `end`, oldest first. */
export function selectEarlierPrices(reader, end) {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  return reader.getAll(
    `SELECT normalizedName, quantity, unit, unitPriceMinor, priceBasis, currency,
       max(completedAt) AS completedAt
     FROM purchases INDEXED BY purchases_by_time
     WHERE completedAt >= ? AND completedAt < ?
       AND unitPriceMinor > 0 AND NOT isReversed AND deletedAt IS NULL
     GROUP BY normalizedName, unit, currency, iif(priceBasis = 'total', quantity, 1)
     ORDER BY completedAt`,
    [subDays(end, EARLIER_PRICE_WINDOW_DAYS).getTime(), end],
  );
}
