import { getListTraits, LIST_TYPES } from '@tallybag/common/core';
import { subDays } from 'date-fns/subDays';

import { selectRecordValues } from '../core/recordTables.js';

const EARLIER_PRICE_WINDOW_DAYS = 120;

const SHARED_HISTORY_TYPES = LIST_TYPES.filter((type) => getListTraits(type).sharesHistory);

/** The list types that draw on each other's purchases, as the operand of IN. */
export const SHARED_HISTORY_TYPES_SQL = `('${SHARED_HISTORY_TYPES.join("', '")}')`;

/** Matches a purchase on a list of such a type, unless that list has since been given another. */
export const SHARED_HISTORY_CONDITION = `listType IN ${SHARED_HISTORY_TYPES_SQL}
  AND listId NOT IN (SELECT id FROM lists WHERE type NOT IN ${SHARED_HISTORY_TYPES_SQL})`;

const SPENDING_TYPES = LIST_TYPES.filter((type) => getListTraits(type).tracksSpending);

/** Matches a purchase that is spending. An unpriced check on another type of list needs a trip. */
export const SPENDING_CONDITION = `deletedAt IS NULL AND NOT isReversed
  AND (unitPriceMinor IS NOT NULL OR listType IN ('${SPENDING_TYPES.join("', '")}')
    OR id IN (SELECT purchaseId FROM trip_lines))`;

/** Returns the live purchases that match `condition`, without their sync columns. */
export function selectPurchaseRows(reader, condition, parameters) {
  return selectRecordValues(reader, 'purchase', `deletedAt IS NULL AND ${condition}`, parameters);
}

/** Returns how many of Spending's purchases match `condition`. The records of a check count once. */
export async function countPurchases(reader, condition = 'true', parameters = []) {
  const { purchaseCount } = await reader.getFirst(
    `SELECT count(DISTINCT coalesce(itemId || ' ' || checkCount, id)) AS purchaseCount
     FROM purchases WHERE ${SPENDING_CONDITION} AND ${condition}`,
    parameters,
  );
  return purchaseCount;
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
