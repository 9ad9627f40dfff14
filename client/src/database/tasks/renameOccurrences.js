import { updateRecords } from '../core/records.js';
import { selectRecordsByIds } from '../core/recordTables.js';

// A name that was only copied from the previous occurrence has the timestamp of its record's creation,
// and gives way to any rename. The index spares each pull from reading the items without a date.
const OUTDATED_NAMES_SQL = `
  SELECT id, latestName, renamedAt FROM (
    SELECT id, name, first_value(name) OVER series AS latestName,
      first_value(timestamps ->> 'name') OVER series AS renamedAt
    FROM items INDEXED BY items_by_due_date
    WHERE dueDate IS NOT NULL AND repeat IS NOT NULL AND deletedAt IS NULL
    WINDOW series AS (
      PARTITION BY listId, coalesce(replacesId, id)
      ORDER BY timestamps ->> 'name' > timestamps ->> 'createdAt' DESC, timestamps ->> 'name' DESC, id))
  WHERE name != latestName`;

/**
 * Call after the last page of a pull. A device that checks a repeating task before it has seen a
 * rename gives the next occurrence the old name, so each occurrence takes the latest of its series.
 */
export async function renameOutdatedOccurrences(transaction) {
  const renames = await transaction.getAll(OUTDATED_NAMES_SQL);
  if (renames.length === 0) {
    return;
  }
  const renamesById = new Map(renames.map((rename) => [rename.id, rename]));
  const records = await selectRecordsByIds(transaction, 'item', [...renamesById.keys()]);
  const updates = records.map((record) => {
    const { latestName, renamedAt } = renamesById.get(record.id);
    // With the time of the pull, this could override a later rename that has not arrived yet.
    return { record, changes: { name: latestName }, editedAt: renamedAt };
  });
  await updateRecords(transaction, 'item', updates);
}
