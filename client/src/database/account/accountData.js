import { deriveRecordId, INDEPENDENT_TYPES, RECORD_TYPES } from '@tallybag/common/core';

import { markRestored } from '../backup/restoredRecords.js';
import { copyRecords } from '../core/copyRecords.js';
import { deleteRows, RECORD_TABLES, removeRecords, selectRecordIds } from '../core/recordTables.js';
import { selectLiveRecords } from '../core/selectLiveRecords.js';
import { readSetting, writeSetting } from '../core/settings.js';
import { selectListSnapshot } from '../sharing/lostLists.js';
import { markEverythingPending, resetServerState } from '../sync/serverState.js';
import { countPurchases } from '../spending/selectPurchaseRows.js';

const SERVER_STATE_TABLES = ['uploaded_lists', 'rejected_records', 'shared_lists'];
// The tables whose rows have the ids under which one account knows its records.
const SYNCED_TABLES = [
  ...Object.values(RECORD_TABLES),
  'tombstones',
  'restored_records',
  'unsent_changes',
  'removed_items',
  'seen_items',
  ...SERVER_STATE_TABLES,
];
const DEVICE_TABLES = ['ai_jobs', 'lost_lists'];
// The settings that last from one sign-in to its sign-out.
const SESSION_SETTINGS = [
  'dismissedLapseTime',
  'downloadedListCount',
  'invitations',
  'listMembers',
  'selectedStores',
];

async function clearSessionSettings(transaction) {
  await deleteRows(transaction, 'settings', 'key', SESSION_SETTINGS);
}

async function clearTables(transaction, tables) {
  for (const table of tables) {
    await transaction.modifyTable(table, `DELETE FROM ${table}`);
  }
}

async function hasUserData(reader) {
  const tables = [...Object.values(RECORD_TABLES), 'lost_lists'];
  const conditions = tables.map((table) => `EXISTS (SELECT 1 FROM ${table})`);
  const { hasData } = await reader.getFirst(`SELECT ${conditions.join(' OR ')} AS hasData`);
  return hasData === 1;
}

/** Makes the data belong to `accountId`, which starts with sync on and knows none of it. */
async function assignData(transaction, accountId) {
  await resetServerState(transaction, { shouldForgetEpoch: true });
  await writeSetting(transaction, 'dataAccountId', accountId);
  await writeSetting(transaction, 'syncEnabled', true);
  await writeSetting(transaction, 'displayName', null);
  await writeSetting(transaction, 'deletedAccountEmail', null);
  await clearSessionSettings(transaction);
}

async function removeData(transaction, nextAccountId) {
  await clearTables(transaction, [...SYNCED_TABLES, ...DEVICE_TABLES]);
  await assignData(transaction, nextAccountId);
}

async function replaceIds(transaction, accountId) {
  const recordsByType = {};
  for (const type of RECORD_TYPES) {
    recordsByType[type] = await selectLiveRecords(transaction, type);
  }

  await clearTables(transaction, SYNCED_TABLES);
  const { writes } = await copyRecords(transaction, recordsByType, {
    chooseId: ({ id }) => deriveRecordId(id, accountId),
  });
  // Another device may have made the same copies, and deleted some of them since.
  await markRestored(transaction, writes);
}

/** Replaces each joined list with an own one, under the id that restoring a backup would give it. */
async function convertJoinedLists(transaction) {
  const accountId = await readSetting(transaction, 'dataAccountId');
  const ownListIds = await selectRecordIds(transaction, 'list', `role = 'owner'`);
  for (const listId of await selectRecordIds(transaction, 'list', `role = 'guest'`)) {
    const snapshot = await selectListSnapshot(transaction, listId);
    await removeRecords(transaction, 'list', [listId]);
    await copyRecords(transaction, snapshot, {
      chooseId: ({ id }) => deriveRecordId(id, accountId),
      reservedIds: ownListIds,
      referringTypes: INDEPENDENT_TYPES,
    });
  }
}

/** Returns the id of an account other than `accountId` whose data the device holds, or null. */
export function findOtherDataAccountId(database, accountId) {
  return database.read(async (reader) => {
    const dataAccountId = await readSetting(reader, 'dataAccountId');
    return dataAccountId !== accountId && (await hasUserData(reader)) ? dataAccountId : null;
  });
}

/** Returns false, and changes nothing, if the device holds the data of another account. */
export function claimLocalData(database, accountId) {
  return database.write(async (transaction) => {
    const dataAccountId = await readSetting(transaction, 'dataAccountId');
    if (dataAccountId === null) {
      await writeSetting(transaction, 'dataAccountId', accountId);
      return true;
    }
    if (dataAccountId === accountId) {
      return true;
    }
    if (await hasUserData(transaction)) {
      return false;
    }
    await removeData(transaction, accountId);
    return true;
  });
}

/** Call only after the user has agreed to copy another account's data to `accountId`. */
export function copyLocalData(database, accountId) {
  return database.write(async (transaction) => {
    await replaceIds(transaction, accountId);
    await assignData(transaction, accountId);
  });
}

/** Clears every user table. Settings, such as the appearance, stay. */
export function removeLocalData(database, { nextAccountId = null } = {}) {
  return database.write((transaction) => removeData(transaction, nextAccountId));
}

/** Makes every record count as stored only on the device, until a push stores it again. */
export function markDataUnsynced(database) {
  return database.write(markEverythingPending, { isRemote: true });
}

/** Signs out and keeps the data, which still belongs to its account. */
export function keepLocalData(database, { isAccountDeleted = false } = {}) {
  return database.write(async (transaction) => {
    // A deleted account has no stored records and no memberships, so its lists become local ones.
    if (isAccountDeleted) {
      await convertJoinedLists(transaction);
      await clearTables(transaction, SERVER_STATE_TABLES);
      await markEverythingPending(transaction);
    }
    await clearSessionSettings(transaction);
    await resetServerState(transaction, { shouldForgetEpoch: isAccountDeleted });
  });
}

/**
 * Returns what removing the data would lose: `{ listNames, changeCount, purchaseCount, hasData }`.
 * `changeCount` includes the purchases.
 */
export function summarizeLocalOnlyData(database) {
  return database.read(async (reader) => {
    const lists = await reader.getAll(
      `SELECT name FROM lists
       WHERE deletedAt IS NULL AND id NOT IN (SELECT listId FROM uploaded_lists)
       ORDER BY sortOrder`,
    );
    const counts = [
      ...Object.values(RECORD_TABLES).map(
        (table) => `(SELECT count(*) FROM ${table} WHERE pendingVersion > 0)`,
      ),
      '(SELECT count(*) FROM tombstones WHERE isPending = 1)',
      '(SELECT count(*) FROM removed_items)',
      '(SELECT coalesce(sum(unsyncedCount), 0) FROM lost_lists)',
    ];
    const { changeCount } = await reader.getFirst(`SELECT ${counts.join(' + ')} AS changeCount`);
    const purchaseCount = await countPurchases(reader, 'pendingVersion > 0');
    const lostLists = await reader.getAll('SELECT name FROM lost_lists ORDER BY rowid');
    const listNames = [...lists, ...lostLists].map(({ name }) => name);
    return { listNames, changeCount, purchaseCount, hasData: await hasUserData(reader) };
  });
}
