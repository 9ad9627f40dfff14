import { INDEPENDENT_TYPES } from '@tallybag/common/core';

import { markRestored } from '../backup/restoredRecords.js';
import { copyRecords } from '../core/copyRecords.js';
import {
  deleteRows,
  JSON_ARRAY_SQL,
  requireLiveRecord,
  selectRecords,
} from '../core/recordTables.js';

/** Keeps the items of `tombstones` that have an unsent edit. Call before they are removed. */
export async function keepEditedItems(transaction, tombstones) {
  // A restored item returns under a new id by itself.
  const records = await selectRecords(
    transaction,
    'item',
    `(id, listId) IN (SELECT value ->> 'id', value ->> 'scopeId' FROM json_each(?))
       AND deletedAt IS NULL
       AND id IN (SELECT id FROM unsent_changes WHERE editedAt IS NOT NULL)
       AND id NOT IN (SELECT id FROM restored_records)`,
    [JSON.stringify(tombstones)],
  );
  await transaction.modifyTable(
    'removed_items',
    `INSERT OR REPLACE INTO removed_items (id, listId, snapshot, editedAt)
     SELECT changes.id, value ->> 'listId', value, editedAt
     FROM json_each(?) JOIN unsent_changes AS changes ON changes.id = value ->> 'id'`,
    [JSON.stringify(records)],
  );
}

/** Forgets the removed items whose list is gone, and those that were put back. */
export async function pruneRemovedItems(transaction) {
  await transaction.modifyTable(
    'removed_items',
    `DELETE FROM removed_items AS removed
     WHERE listId NOT IN (SELECT id FROM lists)
       OR EXISTS (SELECT 1 FROM items WHERE listId = removed.listId AND replacesId = removed.id)`,
  );
}

async function selectSnapshots(reader, condition, parameters) {
  const sql = `SELECT snapshot FROM removed_items WHERE ${condition} ORDER BY rowid`;
  const rows = await reader.getAll(sql, parameters);
  return rows.map(({ snapshot }) => JSON.parse(snapshot));
}

/** Returns `{ id, name }` for each item of a list whose unsent edit lost to a deletion. */
export async function listRemovedItems(database, listId) {
  const records = await database.read((reader) => selectSnapshots(reader, 'listId = ?', [listId]));
  return records.map(({ id, name }) => ({ id, name }));
}

async function restoreItem(transaction, record) {
  await requireLiveRecord(transaction, 'list', record.listId);
  // The id has a tombstone, so the copy gets the derived id that every device would give it.
  const { writes } = await copyRecords(
    transaction,
    { item: [record] },
    // A checked item keeps its purchase. For an open one, any purchase was another device's check.
    { referringTypes: record.checkedAt === null ? [] : INDEPENDENT_TYPES },
  );
  await markRestored(transaction, writes);
}

/** Returns the removed items of `ids` to their lists, with their edits. */
export function restoreRemovedItems(database, ids) {
  return database.write(async (transaction) => {
    const condition = `id IN ${JSON_ARRAY_SQL}`;
    for (const record of await selectSnapshots(transaction, condition, [JSON.stringify(ids)])) {
      await restoreItem(transaction, record);
    }
    await deleteRows(transaction, 'removed_items', 'id', ids);
  });
}

export function discardRemovedItems(database, ids) {
  return database.write((transaction) => deleteRows(transaction, 'removed_items', 'id', ids));
}
