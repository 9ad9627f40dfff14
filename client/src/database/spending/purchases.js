import { getDayRange, pickFields, PURCHASE_ITEM_FIELDS } from '@tallybag/common';

import { findReusablePrice } from '../items/itemPrices.js';
import { deleteRecords, insertRecord } from '../core/records.js';
import { requireLiveRecord, selectRecordIds, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

/** Returns the fields of a purchase that follow its item. */
export function getPurchaseDetails(item, currency) {
  return { ...pickFields(item, PURCHASE_ITEM_FIELDS), currency };
}

export function insertPurchase(transaction, list, item) {
  return insertRecord(transaction, 'purchase', {
    ...getPurchaseDetails(item, list.currency),
    listId: list.id,
    listType: list.type,
    itemId: item.id,
    completedAt: item.checkedAt,
    isReversed: false,
  });
}

/** Returns the purchase of an item's current check, or null if another member checked it. */
export async function findCurrentPurchase(reader, item) {
  const [purchase] = await selectRecords(
    reader,
    'purchase',
    'itemId = ? AND completedAt = ? AND deletedAt IS NULL',
    [item.id, item.checkedAt],
  );
  return purchase ?? null;
}

/**
 * Returns the ids of the list's checked items whose purchase was deleted. The set is empty for a
 * shared list, where a missing purchase may be in another member's history.
 */
export async function selectItemIdsWithoutPurchase(reader, listId) {
  const ids = await selectRecordIds(
    reader,
    'item',
    `listId = ? AND checkedAt IS NOT NULL AND listId NOT IN (SELECT listId FROM shared_lists)
       AND NOT EXISTS (SELECT 1 FROM purchases WHERE itemId = items.id
         AND completedAt = items.checkedAt AND purchases.deletedAt IS NULL)`,
    [listId],
  );
  return new Set(ids);
}

/** Returns the latest price that applies to `entry`, among its name's last price in each unit. */
export async function findLastPrice(reader, entry, currency) {
  // With a single MAX aggregate, SQLite takes the other columns from the row that has the maximum.
  const purchases = await reader.getAll(
    `SELECT quantity, unit, unitPriceMinor, priceBasis, MAX(completedAt) AS lastCompletedAt
     FROM purchases
     WHERE normalizedName = ? AND currency = ?
       AND unitPriceMinor IS NOT NULL AND NOT isReversed AND deletedAt IS NULL
     GROUP BY unit ORDER BY lastCompletedAt DESC`,
    [entry.normalizedName, currency],
  );
  return purchases.map((purchase) => findReusablePrice(purchase, entry)).find(Boolean) ?? null;
}

/** Returns the whole history, oldest first. */
export function listPurchases(database) {
  return database.read((reader) =>
    selectRecords(reader, 'purchase', 'deletedAt IS NULL ORDER BY completedAt, rowid'),
  );
}

/**
 * Deletes a purchase, and the item's other purchases of that day: Spending shows them as one, so
 * an earlier one would otherwise replace it.
 */
export function deletePurchase(database, purchaseId) {
  return writeUndoable(database, async (transaction) => {
    const { itemId, completedAt } = await requireLiveRecord(transaction, 'purchase', purchaseId);
    const { start, end } = getDayRange(completedAt);
    const ids = await selectRecordIds(
      transaction,
      'purchase',
      'itemId = ? AND completedAt >= ? AND completedAt < ? AND deletedAt IS NULL',
      [itemId, start, end],
    );
    await deleteRecords(transaction, 'purchase', ids);
  });
}
