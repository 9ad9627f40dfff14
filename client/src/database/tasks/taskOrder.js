import { updateRecords } from '../core/records.js';
import { selectRecordsByIds } from '../core/recordTables.js';

/** Stores `itemIds` as the order of a list's undated tasks. */
export function reorderTasks(database, itemIds) {
  return database.write(async (transaction) => {
    const positionsById = new Map(itemIds.map((id, position) => [id, position]));
    const records = await selectRecordsByIds(transaction, 'item', itemIds);
    const updates = records
      .filter(({ deletedAt }) => deletedAt === null)
      .map((record) => ({ record, changes: { position: positionsById.get(record.id) } }));
    await updateRecords(transaction, 'item', updates);
  });
}
