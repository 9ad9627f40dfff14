import { getDayRange, selectCountedPurchases } from '@tallybag/common';

import { findReusablePrice } from '../items/itemPrices.js';
import { deleteRecords, insertRecord } from '../core/records.js';
import { requireLiveRecord, selectRecordIds, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { getSharingFields, isListShared } from '../sharing/sharedHistory.js';
import { getPurchaseDetails } from './followItems.js';
import { selectPurchaseRows } from './selectPurchaseRows.js';

/** Records the check of `item`, a record of `list`. */
export async function insertPurchase(transaction, list, item) {
  return insertRecord(transaction, 'purchase', {
    ...getPurchaseDetails(item, list),
    ...(await getSharingFields(transaction, list.id)),
    listId: list.id,
    listType: list.type,
    itemId: item.id,
    completedAt: item.checkedAt,
    checkCount: item.checkCount,
  });
}

/** Returns the ids of the list's checked items whose purchase is deleted or not on the device. */
export async function selectItemIdsWithoutPurchase(reader, listId) {
  const ids = await selectRecordIds(
    reader,
    'item',
    `listId = ? AND checkedAt IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM purchases WHERE itemId = items.id
         AND completedAt = items.checkedAt AND purchases.deletedAt IS NULL)`,
    [listId],
  );
  return new Set(ids);
}

/**
 * Returns a function from a purchase or a suggestion to the note that the list `listId` may recall.
 * A shared list recalls only its own notes, since its members would read the others.
 */
export async function createNoteFilter(reader, listId) {
  const isShared = await isListShared(reader, listId);
  return (entry) => (isShared && entry.listId !== listId ? null : (entry.note ?? null));
}

/** Returns the last purchase of a product, with only the price and note that `list` may recall. */
export async function findLastPurchase(reader, normalizedName, list) {
  const [purchase] = await selectPurchaseRows(
    reader,
    'normalizedName = ? AND NOT isReversed ORDER BY completedAt DESC LIMIT 1',
    [normalizedName],
  );
  if (!purchase) {
    return null;
  }
  const getNote = await createNoteFilter(reader, list.id);
  const unitPriceMinor = purchase.currency === list.currency ? purchase.unitPriceMinor : null;
  return { ...purchase, unitPriceMinor, note: getNote(purchase) };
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

/** Returns the whole history, oldest first: one purchase for each check, and the reversed ones. */
export async function listPurchases(database) {
  const records = await database.read((reader) =>
    selectRecords(reader, 'purchase', 'deletedAt IS NULL ORDER BY completedAt, rowid'),
  );
  const countedRecords = new Set(selectCountedPurchases(records));
  return records.filter((record) => record.isReversed || countedRecords.has(record));
}

/** Returns the records that Spending shows as `purchase`: any other would replace it otherwise. */
export function selectPurchaseGroup(reader, { itemId, checkCount, completedAt }) {
  const { start, end } = getDayRange(completedAt);
  return selectRecords(
    reader,
    'purchase',
    `itemId = ? AND deletedAt IS NULL
       AND (checkCount = ? OR checkCount IS NULL AND completedAt >= ? AND completedAt < ?)`,
    [itemId, checkCount, start, end],
  );
}

/** Deletes a purchase. Its row stays checked. */
export function deletePurchase(database, purchaseId) {
  return writeUndoable(database, async (transaction) => {
    const purchase = await requireLiveRecord(transaction, 'purchase', purchaseId);
    const records = await selectPurchaseGroup(transaction, purchase);
    const ids = records.map(({ id }) => id);
    await deleteRecords(transaction, 'purchase', ids);
  });
}
