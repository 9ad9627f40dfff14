import { deriveRestoredIds } from '../core/copyRecords.js';
import { insertRecords, updateRecords } from '../core/records.js';
import {
  JSON_ARRAY_SQL,
  requireLiveRecord,
  selectRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import { convertToFields } from './itemRows.js';
import { editItem } from './items.js';

/**
 * Inserts the values of deleted `items` again, unless another device has, and returns a map to their
 * new ids: a purged id is dead on every device. A checked item keeps its purchases.
 */
export async function reinsertItems(transaction, items) {
  const newIds = await deriveRestoredIds(
    transaction,
    items.map(({ id }) => id),
  );
  const storedRecords = await selectRecordsByIds(transaction, 'item', [...newIds.values()]);
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const valuesList = items
    .map((item) => ({ ...item, id: newIds.get(item.id), replacesId: null }))
    .filter(({ id }) => !storedIds.has(id));
  await insertRecords(transaction, 'item', valuesList);
  const checkedIds = items.filter(({ checkedAt }) => checkedAt !== null).map(({ id }) => id);
  const purchases = await selectRecords(transaction, 'purchase', `itemId IN ${JSON_ARRAY_SQL}`, [
    JSON.stringify(checkedIds),
  ]);
  const updates = purchases.map((record) => ({
    record,
    changes: { itemId: newIds.get(record.itemId) },
  }));
  await updateRecords(transaction, 'purchase', updates);
  return newIds;
}

/** Inserts `row` again, which was deleted while its editor was open, and applies `changes` to it. */
export function restoreEditedItem(database, row, changes) {
  return database.write(async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', row.listId);
    const values = { ...row, ...convertToFields(row, list.currency) };
    const newIds = await reinsertItems(transaction, [values]);
    return editItem(transaction, newIds.get(row.id), changes);
  });
}
