import { pickFields, PURCHASE_ITEM_FIELDS } from '@tallybag/common/core';

import { updateRecords } from '../core/records.js';
import { JSON_ARRAY_SQL, selectRecordsByIds } from '../core/recordTables.js';
import { getEffectivePrice } from '../items/itemPrices.js';

/** For this long after its check, a purchase can be reversed or change its currency. */
export const CORRECTION_WINDOW_MS = 12 * 60 * 60 * 1000;

const LINE_FIELDS = ['quantity', 'unit', 'unitPriceMinor', 'priceBasis', 'currency'];

// `checkedAt` finds the record of the check that the row shows, and that record's `checkCount` the
// records of other devices. The row's own count is outdated after a check by version 1.0.0.
// CROSS JOIN makes SQLite start from the checked rows, and not from the whole history.
export const CHECKED_PURCHASES_SQL = `
  SELECT DISTINCT purchases.id, purchases.itemId, items.listId FROM items
    JOIN lists ON lists.id = items.listId
    CROSS JOIN purchases AS shown INDEXED BY purchases_by_item
    CROSS JOIN purchases INDEXED BY purchases_by_check
  WHERE items.checkedAt IS NOT NULL
    AND shown.itemId = items.id AND shown.completedAt = items.checkedAt AND NOT shown.isReversed
    AND purchases.itemId = items.id AND purchases.checkCount IS shown.checkCount
    AND (shown.checkCount IS NOT NULL OR purchases.id = shown.id) AND NOT purchases.isReversed`;

// Spares each pull from reading the rows that agree with their purchases.
const MAY_DIFFER_CONDITION = [
  ...PURCHASE_ITEM_FIELDS.map((field) => `purchases.${field} IS NOT items.${field}`),
  'purchases.currency IS NOT lists.currency',
  'items.priceCurrency IS NOT NULL AND items.priceCurrency IS NOT lists.currency',
  'items.priceCurrency IS NOT NULL AND items.priceUnit IS NOT items.unit',
].join(' OR ');

async function indexRecords(reader, type, ids) {
  const records = await selectRecordsByIds(reader, type, ids);
  return new Map(records.map((record) => [record.id, record]));
}

function selectItemLinks(reader, itemIds) {
  const sql = `${CHECKED_PURCHASES_SQL} AND items.id IN ${JSON_ARRAY_SQL}`;
  return reader.getAll(sql, [JSON.stringify(itemIds)]);
}

/** Returns the records of an item's current check: one from each device that made it. */
export async function selectCurrentPurchases(reader, itemId) {
  const links = await selectItemLinks(reader, [itemId]);
  const ids = links.map(({ id }) => id);
  return selectRecordsByIds(reader, 'purchase', ids);
}

/** Returns the fields of a purchase that follow `item`, a record of `list`. */
export function getPurchaseDetails(item, list) {
  return {
    ...pickFields(item, PURCHASE_ITEM_FIELDS),
    ...getEffectivePrice(item, list.currency),
    currency: list.currency,
  };
}

/** A purchase keeps its currency through a late change of the list's, until it is priced again. */
function getPurchaseChanges({ purchase, item, list }) {
  const details = getPurchaseDetails(item, list);
  const currencyChangedAt = list.timestamps.currency;
  const isLateChange =
    purchase.currency !== list.currency &&
    currencyChangedAt - purchase.completedAt > CORRECTION_WINDOW_MS;
  const isPricedAgain =
    details.unitPriceMinor !== null && item.timestamps.unitPriceMinor > currencyChangedAt;
  if (!isLateChange || isPricedAgain) {
    return details;
  }
  const keptFields =
    purchase.unitPriceMinor === null ? ['currency', 'unitPriceMinor'] : LINE_FIELDS;
  return { ...details, ...pickFields(purchase, keptFields) };
}

/** Gives each purchase of `links`, rows of `CHECKED_PURCHASES_SQL`, the values of its item. */
async function followItems(transaction, links) {
  if (links.length === 0) {
    return;
  }
  const getIds = (column) => links.map((link) => link[column]);
  const purchases = await selectRecordsByIds(transaction, 'purchase', getIds('id'));
  const itemsById = await indexRecords(transaction, 'item', getIds('itemId'));
  const listsById = await indexRecords(transaction, 'list', getIds('listId'));
  const updates = purchases.map((purchase) => {
    const item = itemsById.get(purchase.itemId);
    const changes = getPurchaseChanges({ purchase, item, list: listsById.get(item.listId) });
    // With the time of the pull, an outdated row could override a later correction.
    return { record: purchase, changes, editedAt: item.updatedAt };
  });
  await updateRecords(transaction, 'purchase', updates);
}

/** Call after a local edit of `itemIds`. It has no effect on open items, and creates no purchase. */
export async function updatePurchasesOfItems(transaction, itemIds) {
  await followItems(transaction, await selectItemLinks(transaction, itemIds));
}

/**
 * Call after the last page of a pull. Version 1.0.0 let a row differ from its purchase, so a purchase
 * without `checkCount` is left alone here, and past totals stay as they were.
 */
export async function updateOutdatedPurchases(transaction) {
  const links = await transaction.getAll(
    `${CHECKED_PURCHASES_SQL} AND purchases.checkCount IS NOT NULL AND (${MAY_DIFFER_CONDITION})`,
  );
  await followItems(transaction, links);
}
