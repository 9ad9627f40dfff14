import {
  deriveRecordId,
  INDEPENDENT_TYPES,
  LIST_CONTENT_TYPES,
  parseBackup,
  RECORD_TYPES,
} from '@tallybag/common';

import { copyRecords } from '../core/copyRecords.js';
import { RECORD_TABLES, selectRecordIds } from '../core/recordTables.js';
import { readSetting, writeSetting } from '../core/settings.js';
import { purgeDeletedRecords } from '../core/undo.js';
import { markRestored } from './restoredRecords.js';

const KNOWN_IDS_SQL = [...Object.values(RECORD_TABLES), 'tombstones']
  .map((table) => `SELECT id FROM ${table}`)
  .join(' UNION ALL ');

/** Returns the records by type. A list that is still joined belongs to its owner, and is left out. */
async function selectRestorableRecords(reader, backup) {
  const joinedIds = new Set(await selectRecordIds(reader, 'list', `role <> 'owner'`));
  const recordsByType = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, backup[RECORD_TABLES[type]]]),
  );
  recordsByType.list = recordsByType.list.filter(({ id }) => !joinedIds.has(id));
  for (const type of LIST_CONTENT_TYPES) {
    recordsByType[type] = recordsByType[type].filter(({ listId }) => !joinedIds.has(listId));
  }
  return recordsByType;
}

/**
 * Returns the account that the data on this device belongs to. A device without one takes the
 * backup's, so that signing in to that account merges the restored records with the server's.
 */
async function initializeDataAccountId(transaction, backup) {
  const accountId = (await readSetting(transaction, 'dataAccountId')) ?? backup.accountId;
  if (accountId !== null) {
    await writeSetting(transaction, 'dataAccountId', accountId);
  }
  return accountId;
}

/** Returns the `chooseId` of `copyRecords` for restoring `backup` as data of `accountId`. */
async function createIdChooser(reader, backup, accountId) {
  const knownRows = await reader.getAll(KNOWN_IDS_SQL);
  const knownIds = new Set(knownRows.map(({ id }) => id));
  // A backup made without an account keeps its ids, so that it merges with its source device.
  const isOwnBackup = backup.accountId === null || backup.accountId === accountId;

  function chooseListId({ id, isJoined }) {
    const copyId = deriveRecordId(id, accountId);
    // Sync moves a list to `copyId` when another account owns `id`.
    const isOwnId = knownIds.has(id) || (isOwnBackup && !knownIds.has(copyId));
    return isOwnId && !isJoined ? id : copyId;
  }

  function chooseIndependentId({ id }) {
    return isOwnBackup || knownIds.has(id) ? id : deriveRecordId(id, accountId);
  }

  return (record, type) => (type === 'list' ? chooseListId(record) : chooseIndependentId(record));
}

function countWrites(writes) {
  const countType = (type) => writes.filter((write) => write.type === type).length;
  return Object.fromEntries(RECORD_TYPES.map((type) => [`${type}Count`, countType(type)]));
}

/**
 * Merges a backup into the database: missing records are added, and the later value of each field
 * wins. Returns how many records it added or updated, as `{ listCount, itemCount, … }`. Rejects with
 * a `BackupError`, and changes nothing, if `text` is not a valid backup.
 */
export async function restoreBackup(database, text) {
  const backup = await parseBackup(text);
  return database.write(async (transaction) => {
    await purgeDeletedRecords(transaction);
    const recordsByType = await selectRestorableRecords(transaction, backup);
    const accountId = await initializeDataAccountId(transaction, backup);
    const chooseId = await createIdChooser(transaction, backup, accountId);

    const { writes } = await copyRecords(transaction, recordsByType, {
      chooseId,
      // History outlives its list and item, so it follows them when they return under new ids.
      referringTypes: INDEPENDENT_TYPES,
    });
    await markRestored(transaction, writes);
    return countWrites(writes);
  });
}
