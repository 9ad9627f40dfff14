import { getDayRange, selectCountedPurchases } from '@tallybag/common/core';

import { deleteRecords, insertRecord } from '../core/records.js';
import { requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { getSharingFields, isListShared } from '../sharing/sharedHistory.js';
import { storeLineTotals } from '../trips/tripLines.js';
import { getPurchaseDetails } from './followItems.js';

/** Records the check of `item`, a record of `list`. */
export async function insertPurchase(
  transaction,
  list,
  item,
  { isReversed = false, selectedStore = null } = {},
) {
  return insertRecord(transaction, 'purchase', {
    ...getPurchaseDetails(item, list),
    ...(await getSharingFields(transaction, list.id)),
    listId: list.id,
    listType: list.type,
    itemId: item.id,
    completedAt: item.checkedAt,
    checkCount: item.checkCount,
    isReversed,
    selectedStore,
  });
}

/**
 * Returns a function from a purchase or a suggestion to the note that the list `listId` may recall.
 * A shared list recalls only its own notes, since its members would read the others.
 */
export async function createNoteFilter(reader, listId) {
  const isShared = await isListShared(reader, listId);
  return (entry) => (isShared && entry.listId !== listId ? null : (entry.note ?? null));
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
  const { start } = getDayRange(completedAt);
  return selectRecords(
    reader,
    'purchase',
    `itemId = ? AND deletedAt IS NULL
       AND (checkCount = ? OR checkCount IS NULL AND completedAt BETWEEN ? AND ?)`,
    [itemId, checkCount, start, completedAt],
  );
}

/** Deletes a purchase. Its row stays checked. */
export function deletePurchase(database, purchaseId) {
  return writeUndoable(database, async (transaction) => {
    const purchase = await requireLiveRecord(transaction, 'purchase', purchaseId);
    const records = await selectPurchaseGroup(transaction, purchase);
    const ids = records.map(({ id }) => id);
    await storeLineTotals(transaction, records);
    await deleteRecords(transaction, 'purchase', ids);
  });
}
