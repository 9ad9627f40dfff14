import { listItems } from '../../client/src/database/items/items.js';
import { listListSummaries } from '../../client/src/database/lists/lists.js';
import { listPurchases } from '../../client/src/database/spending/purchases.js';
import { selectPurchaseRows } from '../../client/src/database/spending/selectPurchaseRows.js';
import { getSpending } from '../../client/src/database/spending/spending.js';
import { getProductId, sumQuantities, sumValues } from './products.js';

/** Returns what a device's user sees: the `lists`, `rows`, `purchases`, `trips` and `spendingMinor`. */
export async function readView({ database }) {
  const lists = await listListSummaries(database);
  const rowsOfLists = await Promise.all(lists.map(({ id }) => listItems(database, id)));
  const purchases = await listPurchases(database);
  const { currencies } = await getSpending(database, { now: Date.now() });
  const months = currencies.flatMap((currency) => currency.months);
  return {
    lists,
    rows: rowsOfLists.flat(),
    purchases: purchases.filter(({ isReversed }) => !isReversed),
    // Unlike `purchases`, one for each device that made a check.
    purchaseRecords: await database.read((reader) => selectPurchaseRows(reader, 'NOT isReversed')),
    trips: currencies.flatMap((currency) => currency.trips),
    spendingMinor: sumValues(months, ({ totalMinor }) => totalMinor),
  };
}

export function isSameCheck(first, second) {
  return first.itemId === second.itemId && first.checkCount === second.checkCount;
}

/** Returns the trip that holds the check which `row` shows, if any. */
export function findTripOfRow({ trips, purchaseRecords }, row) {
  const isShown = ({ itemId, completedAt }) => itemId === row.id && completedAt === row.checkedAt;
  const shown = purchaseRecords.find(isShown);
  return shown && trips.find(({ purchases }) => purchases.some((line) => isSameCheck(line, shown)));
}

/** Returns the open quantity of the product of `line` on the list `listId`. */
export function getOpenQuantity({ rows }, listId, line) {
  const isMatch = (row) =>
    !row.checked && row.listId === listId && getProductId(row) === getProductId(line);
  return sumQuantities(rows.filter(isMatch));
}

export function describeLine(line) {
  return `${line.quantity} ${getProductId(line)} at ${line.unitPriceMinor}`;
}

/** Returns `view` without ids and order, for comparison with another one. */
export function describeView({ rows, purchases, trips, spendingMinor }) {
  const describeRow = (row) =>
    `${row.listId} ${describeLine(row)} from ${row.store} checked: ${row.checked}`;
  return {
    rows: rows.map(describeRow).sort(),
    purchases: purchases.map(describeLine).sort(),
    trips: trips.map((trip) => `${trip.purchases.length} for ${trip.totalMinor}`).sort(),
    spendingMinor,
  };
}
