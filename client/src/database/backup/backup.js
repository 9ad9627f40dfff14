import {
  deriveRecordId,
  FIELD_GROUPS,
  flatMapBatches,
  MAX_CLOCK_AHEAD_MS,
  parseBackup,
  RECORD_TYPES,
  serializeBackup,
} from '@tallybag/common';

import { findChangedGroups, pickFields } from '../core/records.js';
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
import { markRestored } from './restoredRecords.js';
import { readSetting, writeSetting } from '../core/settings.js';
import { purgeDeletedRecords } from '../core/undo.js';

const LIVE_CONDITION = 'deletedAt IS NULL';
// Sync can deliver an item before its list.
const LISTED_ITEM_CONDITION =
  'deletedAt IS NULL AND listId IN (SELECT id FROM lists WHERE deletedAt IS NULL)';

/** Insertion order is kept, because it orders the records that have the same creation time. */
async function selectInBatches(reader, type, condition) {
  const rows = await reader.getAll(
    `SELECT id FROM ${RECORD_TABLES[type]} WHERE ${condition} ORDER BY rowid`,
  );
  const ids = rows.map(({ id }) => id);
  return flatMapBatches(ids, (batchIds) =>
    selectRecords(reader, type, `id IN ${JSON_ARRAY_SQL} ORDER BY rowid`, [
      JSON.stringify(batchIds),
    ]),
  );
}

/** Returns the text of a backup of every list, item, purchase and custom category. */
export async function exportBackup(database) {
  const content = await database.read(async (reader) => {
    const lists = await selectInBatches(reader, 'list', LIVE_CONDITION);
    return {
      exportedAt: database.getNow(),
      accountId: await readSetting(reader, 'dataAccountId'),
      lists: lists.map((list) => ({
        ...list,
        sortOrder: list.homePosition ?? list.sortOrder,
        isJoined: list.role !== 'owner',
      })),
      items: await selectInBatches(reader, 'item', LISTED_ITEM_CONDITION),
      purchases: await selectInBatches(reader, 'purchase', LIVE_CONDITION),
      categories: await selectInBatches(reader, 'category', LIVE_CONDITION),
    };
  });
  return serializeBackup(content);
}

/** A list that is still joined belongs to its owner, so a restore does not change it. */
async function omitJoinedLists(reader, backup) {
  const rows = await reader.getAll(`SELECT id FROM lists WHERE role <> 'owner'`);
  const joinedIds = new Set(rows.map(({ id }) => id));
  return {
    ...backup,
    lists: backup.lists.filter((list) => !joinedIds.has(list.id)),
    items: backup.items.filter((item) => !joinedIds.has(item.listId)),
  };
}

/**
 * Returns the account that the data on this device belongs to. A device without one adopts the
 * backup's, so that signing in to that account merges the restored records with the server's.
 */
async function adoptAccount(transaction, backup) {
  const accountId = (await readSetting(transaction, 'dataAccountId')) ?? backup.accountId;
  if (accountId !== null) {
    await writeSetting(transaction, 'dataAccountId', accountId);
  }
  return accountId;
}

/** Maps each id in `backup` to the id under which its record is restored. */
async function createIdMap(reader, backup, accountId) {
  const tombstoneIds = await selectTombstoneIds(reader);
  const localRows = await reader.getAll(
    RECORD_TYPES.map((type) => `SELECT id FROM ${RECORD_TABLES[type]}`).join(' UNION ALL '),
  );
  const localIds = new Set(localRows.map(({ id }) => id));

  const isKnownId = (id) => localIds.has(id) || tombstoneIds.has(id);
  // A backup made without an account keeps its ids, so that it merges with its source device.
  const isOwnBackup = backup.accountId === null || backup.accountId === accountId;
  const idMap = new Map();
  const setId = (id, firstChoice) => idMap.set(id, findUndeletedId(firstChoice, tombstoneIds));

  for (const { id, isJoined } of backup.lists) {
    const copyId = deriveRecordId(id, accountId);
    // Sync moves a list to `copyId` when another account owns `id`.
    const isOwnId = isKnownId(id) || (isOwnBackup && !isKnownId(copyId));
    setId(id, isOwnId && !isJoined ? id : copyId);
  }
  const choosePrivateId = (id) =>
    isOwnBackup || isKnownId(id) ? id : deriveRecordId(id, accountId);
  const privateIdPairs = await flatMapBatches(
    [...backup.purchases, ...backup.categories],
    (records) => records.map(({ id }) => [id, choosePrivateId(id)]),
  );
  for (const [id, firstChoice] of privateIdPairs) {
    setId(id, firstChoice);
  }
  // An item cannot change its sync scope, so the items of a copied list are copies too.
  for (const { id, listId } of backup.items) {
    const restoredListId = idMap.get(listId);
    setId(id, restoredListId === listId ? id : deriveRecordId(id, restoredListId));
  }
  return idMap;
}

/**
 * Returns `local` with the field groups that are newer in `restored`, or null if none is. A
 * timestamp after `latestValidTime` comes from a wrong clock, and does not replace a local value.
 */
function mergeNewerGroups(type, { local, restored, latestValidTime }) {
  function isNewer([field]) {
    const timestamp = restored.timestamps[field];
    return timestamp > (local.timestamps[field] ?? 0) && timestamp <= latestValidTime;
  }
  const fields = FIELD_GROUPS[type].filter(isNewer).flat();
  if (findChangedGroups(type, local, pickFields(restored, fields)).length === 0) {
    return null;
  }
  return {
    ...local,
    ...pickFields(restored, fields),
    timestamps: { ...local.timestamps, ...pickFields(restored.timestamps, fields) },
    pendingVersion: local.pendingVersion + 1,
  };
}

/** Merges `backupRecords` of one type, and returns the ids of those added or updated. */
async function restoreBatch(transaction, type, backupRecords, { idMap, latestValidTime }) {
  const restoredRecords = backupRecords.map((record) => ({
    ...record,
    ...mapReferences(type, record, idMap),
    id: idMap.get(record.id),
  }));
  const ids = restoredRecords.map(({ id }) => id);
  const localRecords = await selectRecordsByIds(transaction, type, ids);
  const localById = new Map(localRecords.map((record) => [record.id, record]));

  const changedRecords = restoredRecords
    .map((restored) => {
      const local = localById.get(restored.id);
      return local
        ? mergeNewerGroups(type, { local, restored, latestValidTime })
        : { ...restored, pendingVersion: 1 };
    })
    .filter((record) => record !== null)
    .map((record) => ({ ...record, updatedAt: Math.max(...Object.values(record.timestamps)) }));
  await saveRecords(transaction, type, changedRecords);
  const insertedIds = ids.filter((id) => !localById.has(id));
  await markRestored(transaction, insertedIds);
  return changedRecords.map(({ id }) => id);
}

/** Returns the number of records added or updated. */
async function restoreRecords(transaction, type, backupRecords, idMap) {
  const serverOffset = (await readSetting(transaction, 'serverOffset')) ?? 0;
  const latestValidTime = transaction.now + serverOffset + MAX_CLOCK_AHEAD_MS;
  const changedIds = await flatMapBatches(backupRecords, (records) =>
    restoreBatch(transaction, type, records, { idMap, latestValidTime }),
  );
  return changedIds.length;
}

/**
 * Merges a backup into the database: missing records are added, and the later value of each field
 * wins. Rejects with a `BackupError`, and changes nothing, if `text` is not a valid backup.
 */
export async function restoreBackup(database, text) {
  const content = await parseBackup(text);
  return database.write(async (transaction) => {
    await purgeDeletedRecords(transaction);
    const backup = await omitJoinedLists(transaction, content);
    const accountId = await adoptAccount(transaction, backup);
    const idMap = await createIdMap(transaction, backup, accountId);

    // History outlives its list and item, so it follows them when they return under new ids.
    await updateReferences(transaction, 'purchase', idMap);
    return {
      listCount: await restoreRecords(transaction, 'list', backup.lists, idMap),
      itemCount: await restoreRecords(transaction, 'item', backup.items, idMap),
      purchaseCount: await restoreRecords(transaction, 'purchase', backup.purchases, idMap),
      categoryCount: await restoreRecords(transaction, 'category', backup.categories, idMap),
    };
  });
}
