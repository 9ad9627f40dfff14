import {
  deriveRecordId,
  INDEPENDENT_TYPES,
  LIST_CONTENT_TYPES,
  parseBackup,
  RECORD_TYPES,
} from '@tallybag/common';

import { copyRecords } from '../core/copyRecords.js';
import { RECORD_TABLES, selectRecordIds } from '../core/recordTables.js';
import { readSetting } from '../core/settings.js';
import { purgeDeletedRecords } from '../core/undo.js';
import { countWrites } from './countRecords.js';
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
 * Returns the `chooseId` of `copyRecords` for restoring `backup`. Where the device or the backup has
 * no account, ids are kept, so that the records merge with their originals after a sign-in. Sync
 * then moves a list whose id belongs to another account.
 */
async function createIdChooser(reader, backup) {
  const accountId = await readSetting(reader, 'dataAccountId');
  if (accountId === null) {
    return ({ id }) => id;
  }
  const knownRows = await reader.getAll(KNOWN_IDS_SQL);
  const knownIds = new Set(knownRows.map(({ id }) => id));
  const isOwnBackup = backup.accountId === null || backup.accountId === accountId;

  function chooseListId({ id, isJoined }) {
    const copyId = deriveRecordId(id, accountId);
    const isOwnId = knownIds.has(id) || (isOwnBackup && !isJoined && !knownIds.has(copyId));
    return isOwnId ? id : copyId;
  }

  function chooseIndependentId({ id }) {
    return isOwnBackup || knownIds.has(id) ? id : deriveRecordId(id, accountId);
  }

  return (record, type) => (type === 'list' ? chooseListId(record) : chooseIndependentId(record));
}

/**
 * Merges a backup into the database: missing records are added, and the later value of each field
 * wins. Returns how much it added or updated, as from `countWrites`. Rejects with a `BackupError`,
 * and changes nothing, if `text` is not a valid backup.
 */
export async function restoreBackup(database, text) {
  const backup = await parseBackup(text);
  return database.write(async (transaction) => {
    await purgeDeletedRecords(transaction);
    const recordsByType = await selectRestorableRecords(transaction, backup);
    const chooseId = await createIdChooser(transaction, backup);

    const { writes } = await copyRecords(transaction, recordsByType, {
      chooseId,
      // History outlives its list and item, so it follows them when they return under new ids.
      referringTypes: INDEPENDENT_TYPES,
    });
    await markRestored(transaction, writes);
    return countWrites(transaction, writes);
  });
}
