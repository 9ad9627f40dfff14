import { listItems } from '../../client/src/database/items/items.js';
import { listListSummaries } from '../../client/src/database/lists/lists.js';
import { listPurchases } from '../../client/src/database/spending/purchases.js';
import { getSpending } from '../../client/src/database/spending/spending.js';
import { getProductId, sumQuantities, sumValues } from './products.js';

/** Returns what a device's user sees: the `lists`, their `rows`, `purchases` and `spendingMinor`. */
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
    spendingMinor: sumValues(months, ({ totalMinor }) => totalMinor),
  };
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
export function describeView({ rows, purchases, spendingMinor }) {
  const describeRow = (row) => `${row.listId} ${describeLine(row)} checked: ${row.checked}`;
  return {
    rows: rows.map(describeRow).sort(),
    purchases: purchases.map(describeLine).sort(),
    spendingMinor,
  };
}
