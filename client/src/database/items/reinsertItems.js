import { insertRecords, updateRecords } from '../core/records.js';
import { JSON_ARRAY_SQL, requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { convertToFields } from './itemRows.js';
import { editItem } from './items.js';

/**
 * Inserts the values of deleted `items` again, and returns the records. A purged id is dead on every
 * device, so each gets a new one. A checked item keeps its purchases.
 */
export async function reinsertItems(transaction, items) {
  const newIds = new Map(items.map(({ id }) => [id, transaction.createId()]));
  const valuesList = items.map((item) => ({ ...item, id: newIds.get(item.id), replacesId: null }));
  const records = await insertRecords(transaction, 'item', valuesList);
  const checkedIds = items.filter(({ checkedAt }) => checkedAt !== null).map(({ id }) => id);
  const purchases = await selectRecords(transaction, 'purchase', `itemId IN ${JSON_ARRAY_SQL}`, [
    JSON.stringify(checkedIds),
  ]);
  const updates = purchases.map((record) => ({
    record,
    changes: { itemId: newIds.get(record.itemId) },
  }));
  await updateRecords(transaction, 'purchase', updates);
  return records;
}

/** Inserts `row` again, which was deleted while its editor was open, and applies `changes` to it. */
export function restoreEditedItem(database, row, changes) {
  return database.write(async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', row.listId);
    const values = { ...row, ...convertToFields(row, list.currency) };
    const [record] = await reinsertItems(transaction, [values]);
    return editItem(transaction, record.id, changes);
  });
}
