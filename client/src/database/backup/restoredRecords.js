import {
  deriveRecordId,
  flatMapBatches,
  LIST_CONTENT_TYPES,
  RECORD_TYPES,
} from '@tallybag/common/core';

import { copyRecords } from '../core/copyRecords.js';
import {
  deleteRows,
  JSON_ARRAY_SQL,
  RECORD_TABLES,
  removeRecords,
  selectRecords,
} from '../core/recordTables.js';
import { readSetting } from '../core/settings.js';

const PENDING_IDS_SQL = Object.values(RECORD_TABLES)
  .map((table) => `SELECT id FROM ${table} WHERE pendingVersion > 0`)
  .join(' UNION ALL ');

/** Remembers the records that `copyRecords` inserted, until a complete pull shows which are deleted. */
export async function markRestored(transaction, writes) {
  const ids = writes.filter(({ isInserted }) => isInserted).map(({ id }) => id);
  const sql = 'INSERT OR IGNORE INTO restored_records (id) SELECT value FROM json_each(?)';
  await flatMapBatches(ids, async (batchIds) => {
    await transaction.modifyTable('restored_records', sql, [JSON.stringify(batchIds)]);
    return [];
  });
}

/** Returns the live records that `ids` name, and the contents of the lists among them, by type. */
async function selectOriginals(reader, ids) {
  const idsJson = JSON.stringify(ids);
  const originals = {};
  for (const type of RECORD_TYPES) {
    const columns = LIST_CONTENT_TYPES.includes(type) ? ['id', 'listId'] : ['id'];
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

/** Copies the records of `ids`, with the `options` of `copyRecords`, and redirects references. */
async function reassignIds(transaction, ids, options) {
  const originals = await selectOriginals(transaction, ids);
  const { writes } = await copyRecords(transaction, originals, {
    ...options,
    referringTypes: RECORD_TYPES,
  });
  await markRestored(transaction, writes);
}

/** A device that restores before it pulls cannot know which ids the server has tombstones for. */
async function reassignDeletedIds(transaction, deletedIds) {
  const restoredRows = await transaction.getAll(
    `SELECT id FROM restored_records WHERE id IN ${JSON_ARRAY_SQL}`,
    [JSON.stringify(deletedIds)],
  );
  if (restoredRows.length === 0) {
    return;
  }
  const restoredIds = restoredRows.map(({ id }) => id);
  await reassignIds(transaction, restoredIds, {
    chooseId: ({ id }) => id,
    reservedIds: deletedIds,
  });
}

/**
 * Two people can restore a backup that was made without an account. The first to sync owns its list
 * ids, and the server forbids them to the second, whose lists therefore move to derived ids.
 */
async function reassignForbiddenIds(transaction) {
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
  await reassignIds(transaction, listIds, { chooseId: ({ id }) => deriveRecordId(id, accountId) });

  await removeRecords(transaction, 'list', listIds);
  await deleteRows(transaction, 'tombstones', 'scopeId', listIds);
  await deleteRows(transaction, 'rejected_records', 'id', listIds);
}

/**
 * A list that was restored before a sign-in may prove to be a joined one. Its members' deletions
 * then stand, and a deletion of the restored list itself, which only the owner may make, does not.
 */
async function releaseJoinedLists(transaction, sharedLists) {
  const listIds = sharedLists.filter(({ role }) => role === 'guest').map(({ listId }) => listId);
  if (listIds.length === 0) {
    return;
  }
  const idsJson = JSON.stringify(listIds);
  await transaction.modifyTable(
    'tombstones',
    `DELETE FROM tombstones WHERE type = 'list' AND isPending = 1 AND id IN ${JSON_ARRAY_SQL}`,
    [idsJson],
  );
  for (const type of LIST_CONTENT_TYPES) {
    await transaction.modifyTable(
      'restored_records',
      `DELETE FROM restored_records WHERE EXISTS (
         SELECT 1 FROM ${RECORD_TABLES[type]}
         WHERE id = restored_records.id AND listId IN ${JSON_ARRAY_SQL}
       )`,
      [idsJson],
    );
  }
}

/**
 * Gives new ids to the restored records whose ids the server cannot accept. Sync calls this before
 * it applies the `deletions` of a pull page, with that page's `sharedLists`.
 */
export async function preserveRestoredRecords(
  transaction,
  deletions,
  { isLastPage, sharedLists = [] },
) {
  const deletedIds = deletions.map(({ id }) => id);
  await releaseJoinedLists(transaction, sharedLists);
  await reassignForbiddenIds(transaction);
  await reassignDeletedIds(transaction, deletedIds);
  if (isLastPage) {
    // A free guest pushes and pulls only joined lists, so its own records stay marked until Pro.
    await transaction.modifyTable(
      'restored_records',
      `DELETE FROM restored_records WHERE id NOT IN (${PENDING_IDS_SQL})`,
    );
  }
}
