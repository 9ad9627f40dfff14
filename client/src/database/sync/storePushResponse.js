import { MAX_CLOCK_AHEAD_MS, RECORD_TYPES } from '@tallybag/common/core';

import {
  JSON_ARRAY_SQL,
  RECORD_TABLES,
  saveRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import { TOMBSTONE_VERSION } from './pendingRecords.js';
import { reconcileRecords } from './reconcileRecords.js';
import { markListsUploaded, writeResponse } from './serverState.js';
import { markUnconfirmed } from './unsentChanges.js';

// These describe the account or the list, not the record, which stays in the queue.
const PAUSE_CODES = ['pro_required', 'owner_not_pro'];

function getIds(entries) {
  return entries.map(({ record }) => record.id);
}

async function markSynced(transaction, type, entries) {
  if (entries.length === 0) {
    return;
  }
  // A row that was edited during the push has another version, and so stays pending.
  const versions = entries.map(({ record, pendingVersion }) => [record.id, pendingVersion]);
  await transaction.modifyTable(
    RECORD_TABLES[type],
    `UPDATE ${RECORD_TABLES[type]} SET pendingVersion = 0
     WHERE (id, pendingVersion) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(versions)],
  );

  const tombstones = entries.filter(({ pendingVersion }) => pendingVersion === TOMBSTONE_VERSION);
  await transaction.modifyTable(
    'tombstones',
    `UPDATE tombstones SET isPending = 0 WHERE type = ? AND id IN ${JSON_ARRAY_SQL}`,
    [type, JSON.stringify(getIds(tombstones))],
  );
  await transaction.modifyTable(
    'rejected_records',
    `DELETE FROM rejected_records WHERE type = ? AND id IN ${JSON_ARRAY_SQL}`,
    [type, JSON.stringify(getIds(entries))],
  );
}

/** The server acknowledges nothing beyond its tolerance, so such a timestamp is this device's. */
async function replaceFutureTimestamps(transaction, type, { ids, serverTime }) {
  if (ids.length === 0) {
    return;
  }
  const latestValidTime = serverTime + MAX_CLOCK_AHEAD_MS;
  const correctTime = (time) => (time > latestValidTime ? serverTime : time);
  const rows = await selectRecordsByIds(transaction, type, ids);
  const correctedRows = rows.map((row) => ({
    ...row,
    updatedAt: correctTime(row.updatedAt),
    timestamps: Object.fromEntries(
      Object.entries(row.timestamps).map(([field, time]) => [field, correctTime(time)]),
    ),
  }));
  await saveRecords(transaction, type, correctedRows);
  await transaction.modifyTable(
    'tombstones',
    `UPDATE tombstones SET deletedAt = ?
     WHERE type = ? AND id IN ${JSON_ARRAY_SQL} AND deletedAt > ?`,
    [serverTime, type, JSON.stringify(ids), latestValidTime],
  );
}

async function pauseLists(transaction, entries) {
  await transaction.modifyTable(
    'shared_lists',
    `UPDATE shared_lists SET isPaused = 1 WHERE listId IN ${JSON_ARRAY_SQL}`,
    [JSON.stringify(entries.map(({ record }) => record.scopeId))],
  );
}

async function storeRejections(transaction, entries) {
  const rows = entries.map(({ record, pendingVersion, code }) => {
    const name = record.values.name ?? record.values.label ?? null;
    return [record.type, record.id, pendingVersion, name, code];
  });
  await transaction.modifyTable(
    'rejected_records',
    `INSERT OR REPLACE INTO rejected_records (type, id, pendingVersion, name, code)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Applies the server's `response` to the push of `entries`, a result of `listPendingEntries`. */
export function storePushResponse(database, { entries, response, sentAt, signal }) {
  const codesByIndex = new Map(response.rejected.map(({ index, code }) => [index, code]));
  const results = entries.map((entry, index) => ({ ...entry, code: codesByIndex.get(index) }));
  const acknowledgedEntries = results.filter(({ code }) => code === undefined);
  const aheadEntries = results.filter(({ code }) => code === 'clock_ahead');
  const pausedEntries = results.filter(({ code }) => PAUSE_CODES.includes(code));
  const rejectedEntries = results.filter(
    ({ code }) => ![undefined, 'clock_ahead', ...PAUSE_CODES].includes(code),
  );

  return writeResponse(database, { response, sentAt, signal }, async (transaction) => {
    const { serverTime } = response;
    for (const type of RECORD_TYPES) {
      const hasType = ({ record }) => record.type === type;
      const aheadIds = getIds(aheadEntries.filter(hasType));
      await markSynced(transaction, type, acknowledgedEntries.filter(hasType));
      await replaceFutureTimestamps(transaction, type, { ids: aheadIds, serverTime });
    }
    const acknowledgedRecords = acknowledgedEntries.map(({ record }) => record);
    await markListsUploaded(transaction, acknowledgedRecords);
    await markUnconfirmed(transaction, acknowledgedRecords);
    await reconcileRecords(transaction, acknowledgedRecords);
    await pauseLists(transaction, pausedEntries);
    await storeRejections(transaction, rejectedEntries);
  });
}
