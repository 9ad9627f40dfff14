import { deriveRecordId, RECORD_TYPES } from '@tallybag/common';

import { insertRecords, updateRecords } from './records.js';
import { JSON_ARRAY_SQL, selectRecords, selectRecordsByIds } from './recordTables.js';
import { findUndeletedId, mapReferences, selectTombstoneIds } from './restoredIds.js';

/** Remembers the ids that a restore inserted, until a complete pull shows which are deleted. */
export async function markRestored(transaction, ids) {
  await transaction.run(
    'INSERT OR IGNORE INTO restored_records (id) SELECT value FROM json_each(?)',
    [JSON.stringify(ids)],
  );
}

/** Returns the records to copy, by type, and the id of each copy. */
async function planCopies(transaction, restoredIds, deletedIds) {
  const tombstoneIds = new Set([...(await selectTombstoneIds(transaction)), ...deletedIds]);
  const idMap = new Map(restoredIds.map((id) => [id, findUndeletedId(id, tombstoneIds)]));

  const recordsByType = {};
  for (const type of RECORD_TYPES) {
    const records = await selectRecordsByIds(transaction, type, restoredIds);
    recordsByType[type] = records.filter((record) => record.deletedAt === null);
  }

  const listItems = await selectRecords(
    transaction,
    'item',
    `listId IN ${JSON_ARRAY_SQL} AND deletedAt IS NULL`,
    [JSON.stringify(recordsByType.list.map(({ id }) => id))],
  );
  for (const item of listItems) {
    idMap.set(item.id, deriveRecordId(item.id, idMap.get(item.listId)));
  }
  const otherItems = recordsByType.item.filter((item) => !idMap.has(item.listId));
  recordsByType.item = [...listItems, ...otherItems];
  return { recordsByType, idMap };
}

/** Returns the ids of the copies. */
async function copyRecords(transaction, { recordsByType, idMap }) {
  const copyIds = [];
  for (const type of RECORD_TYPES) {
    // Another device may have restored the same backup, and its copies may have arrived already.
    const copies = recordsByType[type].map((record) => ({ ...record, id: idMap.get(record.id) }));
    const ids = copies.map(({ id }) => id);
    const existingRecords = await selectRecordsByIds(transaction, type, ids);
    const existingIds = new Set(existingRecords.map(({ id }) => id));
    const newCopies = copies
      .filter(({ id }) => !existingIds.has(id))
      .map((copy) => ({ ...copy, ...mapReferences(type, copy, idMap) }));
    await insertRecords(transaction, type, newCopies);
    copyIds.push(newCopies.map(({ id }) => id));
  }
  return copyIds.flat();
}

async function updateReferences(transaction, idMap) {
  for (const type of ['list', 'item', 'purchase']) {
    const records = await selectRecords(transaction, type, 'deletedAt IS NULL');
    const updates = records.map((record) => ({
      record,
      changes: mapReferences(type, record, idMap),
    }));
    await updateRecords(transaction, type, updates);
  }
}

/**
 * A device that restores a backup before it pulls cannot know which ids the server has tombstones
 * for. Sync calls this before it applies the `deletions` of a pull page, so that such records
 * survive as copies, under the ids that a restore after the pull would have given them.
 */
export async function preserveRestoredRecords(transaction, deletions, { isLastPage }) {
  const deletedIds = deletions.map(({ id }) => id);
  const restoredRows = await transaction.getAll(
    `SELECT id FROM restored_records WHERE id IN ${JSON_ARRAY_SQL}`,
    [JSON.stringify(deletedIds)],
  );
  if (restoredRows.length > 0) {
    const restoredIds = restoredRows.map(({ id }) => id);
    const plan = await planCopies(transaction, restoredIds, deletedIds);
    await markRestored(transaction, await copyRecords(transaction, plan));
    await updateReferences(transaction, plan.idMap);
  }
  if (isLastPage) {
    await transaction.run('DELETE FROM restored_records');
  }
}
