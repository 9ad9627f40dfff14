import { getListTraits, isSameSection } from '@tallybag/common/core';

import { JSON_ARRAY_SQL } from '../core/recordTables.js';
import { createNoteFilter } from '../spending/purchases.js';
import { SHARED_HISTORY_TYPES_SQL } from '../spending/selectPurchaseRows.js';
import { selectRecalledStores } from '../stores/itemStores.js';

const PURCHASE_CONDITION = `normalizedName IN ${JSON_ARRAY_SQL} AND NOT isReversed AND deletedAt IS NULL`;

// With a single MAX aggregate, SQLite takes the other columns from the row that has the maximum.
const LAST_PRICES_SQL = `
  SELECT normalizedName, name, quantity, unit, unitPriceMinor, priceBasis,
    COALESCE(store, selectedStore) AS store, MAX(completedAt) AS completedAt
  FROM purchases WHERE ${PURCHASE_CONDITION} AND currency = ? AND unitPriceMinor IS NOT NULL
  GROUP BY normalizedName, unit, IIF(priceBasis = 'total', quantity, NULL),
    COALESCE(store, selectedStore)
  ORDER BY completedAt DESC`;

// As for the lightbulb, a shopping list draws on all shopping lists, and any other on itself.
const LAST_PURCHASES_SQL = `
  SELECT normalizedName, listId, itemId, quantity, unit, unitPriceMinor, priceBasis, note,
    MAX(completedAt)
  FROM purchases
  WHERE ${PURCHASE_CONDITION}
    AND (listId = ? OR listType IN ${SHARED_HISTORY_TYPES_SQL} AND listType = ?)
  GROUP BY normalizedName`;

/**
 * Returns, by the `normalizedName` of each of `entries`, what `list` knows of that product:
 * - `openRows` and `checkedRows`, both taken from `rows`.
 * - `lastPurchase`, or null. Its note is one that the list may recall.
 * - `lastPrices` in the list's currency, newest first: one for each store, unit and whole amount.
 * - `recalledStore`, or null.
 */
export async function selectProductHistories(reader, list, entries, rows) {
  const histories = new Map(
    entries.map(({ normalizedName }) => [
      normalizedName,
      { openRows: [], checkedRows: [], lastPurchase: null, lastPrices: [], recalledStore: null },
    ]),
  );
  for (const row of rows.filter(({ normalizedName }) => histories.has(normalizedName))) {
    const history = histories.get(row.normalizedName);
    (row.checked ? history.checkedRows : history.openRows).push(row);
  }

  const namesJson = JSON.stringify([...histories.keys()]);
  const getNote = await createNoteFilter(reader, list.id);
  for (const purchase of await reader.getAll(LAST_PURCHASES_SQL, [namesJson, list.id, list.type])) {
    histories.get(purchase.normalizedName).lastPurchase = { ...purchase, note: getNote(purchase) };
  }
  // A packed item or a task with a price recalled from a shop would count as spending again.
  const prices = getListTraits(list.type).tracksSpending
    ? await reader.getAll(LAST_PRICES_SQL, [namesJson, list.currency])
    : [];
  for (const price of prices) {
    histories.get(price.normalizedName).lastPrices.push(price);
  }
  for (const [key, store] of await selectRecalledStores(reader, list, [...histories.keys()])) {
    histories.get(key).recalledStore = store;
  }
  return histories;
}

/**
 * Returns the part of `histories` that applies to `entry`, with `checkedRow`: the one checked last,
 * or null. An entry with a section is put back only from that section, which no purchase records.
 */
export function getEntryHistory(histories, { normalizedName, section }) {
  const history = histories.get(normalizedName);
  const isInSection = (row) => !section || isSameSection(row.section, section);
  const checkedRows = history.checkedRows.filter(isInSection);
  return {
    ...history,
    openRows: history.openRows.filter(isInSection),
    checkedRow:
      checkedRows.sort((first, second) => first.checkedAt - second.checkedAt).pop() ?? null,
    lastPurchase: section ? null : history.lastPurchase,
  };
}

/** Returns the id that every device gives as `replacesId` when it puts this product back. */
export function getReplacedId({ checkedRow, lastPurchase }) {
  return checkedRow?.id ?? lastPurchase?.itemId ?? null;
}
