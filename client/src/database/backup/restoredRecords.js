import { deriveRecordId, RECORD_TYPES } from '@tallybag/common';

import {
  JSON_ARRAY_SQL,
  RECORD_TABLES,
  saveRecords,
  selectRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import {
  findUndeletedId,
  mapReferences,
  selectTombstoneIds,
  updateReferences,
} from './restoredIds.js';
import { readSetting } from '../core/settings.js';

const PENDING_IDS_SQL = Object.values(RECORD_TABLES)
  .map((table) => `SELECT id FROM ${table} WHERE pendingVersion > 0`)
  .join(' UNION ALL ');

/** Remembers the ids that a restore inserted, until a complete pull shows which are deleted. */
export async function markRestored(transaction, ids) {
  await transaction.modifyTable(
    'restored_records',
    'INSERT OR IGNORE INTO restored_records (id) SELECT value FROM json_each(?)',
    [JSON.stringify(ids)],
  );
}

/** Returns the live records that `ids` name, and every item of the lists among them, by type. */
async function selectOriginals(reader, ids) {
  const idsJson = JSON.stringify(ids);
  const originals = {};
  for (const type of RECORD_TYPES) {
    const columns = type === 'item' ? ['id', 'listId'] : ['id'];
    const idCondition = columns.map((column) => `${column} IN ${JSON_ARRAY_SQL}`).join(' OR ');
    originals[type] = await selectRecords(
      reader,
      type,
      `(${idCondition}) AND deletedAt IS NULL ORDER BY rowid`,
      columns.map(() => idsJson),
    );
  }
  return originals;
}

/** A copy keeps its timestamps, so that it loses to edits of the same copy on another device. */
async function saveCopies(transaction, type, originals, idMap) {
  const copies = originals.map((record) => ({
    ...record,
    ...mapReferences(type, record, idMap),
    id: idMap.get(record.id),
    pendingVersion: 1,
  }));
  const ids = copies.map(({ id }) => id);
  const existingRecords = await selectRecordsByIds(transaction, type, ids);
  const existingIds = new Set(existingRecords.map(({ id }) => id));
  const newCopies = copies.filter(({ id }) => !existingIds.has(id));
  await saveRecords(transaction, type, newCopies);
  await markRestored(
    transaction,
    newCopies.map(({ id }) => id),
  );
}

/** Copies each record in `ids` to the id `getCopyId(id)`, and makes other records refer to it. */
async function copyRecords(transaction, ids, getCopyId) {
  const originals = await selectOriginals(transaction, ids);
  const idMap = new Map(ids.map((id) => [id, getCopyId(id)]));
  for (const { id, listId } of originals.item) {
    if (idMap.has(listId)) {
      idMap.set(id, deriveRecordId(id, idMap.get(listId)));
    }
  }
  for (const type of RECORD_TYPES) {
    await saveCopies(transaction, type, originals[type], idMap);
  }
  for (const type of ['list', 'item', 'purchase']) {
    await updateReferences(transaction, type, idMap);
  }
}

/** A device that restores before it pulls cannot know which ids the server has tombstones for. */
async function copyDeletedRecords(transaction, deletedIds) {
  const restoredRows = await transaction.getAll(
    `SELECT id FROM restored_records WHERE id IN ${JSON_ARRAY_SQL}`,
    [JSON.stringify(deletedIds)],
  );
  if (restoredRows.length === 0) {
    return;
  }
  const tombstoneIds = new Set([...(await selectTombstoneIds(transaction)), ...deletedIds]);
  const restoredIds = restoredRows.map(({ id }) => id);
  await copyRecords(transaction, restoredIds, (id) => findUndeletedId(id, tombstoneIds));
}

/**
 * Two people can restore a backup that was made without an account. The first to sync owns its list
 * ids, and the server forbids them to the second, whose lists therefore move to derived ids.
 */
async function moveForbiddenLists(transaction) {
  const rows = await transaction.getAll(
    `SELECT id FROM rejected_records
     WHERE type = 'list' AND code = 'forbidden'
       AND id NOT IN (SELECT id FROM lists WHERE role = 'guest' OR deletedAt IS NOT NULL)`,
  );
  if (rows.length === 0) {
    return;
  }
  const listIds = rows.map(({ id }) => id);
  const accountId = await readSetting(transaction, 'dataAccountId');
  const tombstoneIds = await selectTombstoneIds(transaction);
  await copyRecords(transaction, listIds, (id) =>
    findUndeletedId(deriveRecordId(id, accountId), tombstoneIds),
  );

  const idColumns = { lists: 'id', items: 'listId', tombstones: 'scopeId', rejected_records: 'id' };
  for (const [table, column] of Object.entries(idColumns)) {
    const sql = `DELETE FROM ${table} WHERE ${column} IN ${JSON_ARRAY_SQL}`;
    await transaction.modifyTable(table, sql, [JSON.stringify(listIds)]);
  }
}

/**
 * Gives new ids to the restored records whose ids the server cannot accept. Sync calls this before
 * it applies the `deletions` of a pull page.
 */
export async function preserveRestoredRecords(transaction, deletions, { isLastPage }) {
  await moveForbiddenLists(transaction);
  await copyDeletedRecords(
    transaction,
    deletions.map(({ id }) => id),
  );
  if (isLastPage) {
    // A free guest pushes and pulls only joined lists, so its own records stay marked until Pro.
    await transaction.modifyTable(
      'restored_records',
      `DELETE FROM restored_records WHERE id NOT IN (${PENDING_IDS_SQL})`,
    );
  }
}
