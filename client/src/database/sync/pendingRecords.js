import { createTombstone, RECORD_TYPES } from '@tallybag/common/core';

import { getScopeSql, RECORD_TABLES, selectRecords } from '../core/recordTables.js';
import { convertToSyncRecord } from './syncRecords.js';

/** The tables whose rows are pushed. */
export const PUSHED_TABLES = [...Object.values(RECORD_TABLES), 'tombstones'];

/** A pending row's version is positive, so a deletion also ends the rejection of its record. */
export const TOMBSTONE_VERSION = 0;

const ACTIVE_GUEST_LISTS_SQL = `SELECT listId FROM shared_lists WHERE role = 'guest' AND NOT isPaused`;
const PAUSED_GUEST_LISTS_SQL = `SELECT listId FROM shared_lists WHERE role = 'guest' AND isPaused`;

/** A joined list is pushed unless it is paused, and all else only with `canPushOwnRecords`. */
function getScopeCondition(scopeSql, canPushOwnRecords) {
  return canPushOwnRecords
    ? `(${scopeSql} IS NULL OR ${scopeSql} NOT IN (${PAUSED_GUEST_LISTS_SQL}))`
    : `${scopeSql} IN (${ACTIVE_GUEST_LISTS_SQL})`;
}

function getRowCondition(type, canPushOwnRecords) {
  const table = RECORD_TABLES[type];
  return `pendingVersion > 0 AND ${getScopeCondition(getScopeSql(type), canPushOwnRecords)}
    AND NOT EXISTS (
      SELECT 1 FROM rejected_records AS rejected
      WHERE rejected.type = '${type}' AND rejected.id = ${table}.id
        AND rejected.pendingVersion = ${table}.pendingVersion
    )`;
}

function getTombstoneCondition(canPushOwnRecords) {
  return `isPending = 1 AND ${getScopeCondition('scopeId', canPushOwnRecords)}
    AND NOT EXISTS (
      SELECT 1 FROM rejected_records AS rejected
      WHERE rejected.type = tombstones.type AND rejected.id = tombstones.id
        AND rejected.pendingVersion = ${TOMBSTONE_VERSION}
    )`;
}

async function selectPendingEntries(reader, { accountId, canPushOwnRecords, limit }) {
  const tombstones = await reader.getAll(
    `SELECT * FROM tombstones WHERE ${getTombstoneCondition(canPushOwnRecords)} LIMIT ?`,
    [limit],
  );
  const entries = tombstones.map(({ type, id, scopeId, deletedAt }) => ({
    record: createTombstone(
      { type, id, scopeId: scopeId ?? accountId, isShared: scopeId !== null },
      deletedAt,
    ),
    pendingVersion: TOMBSTONE_VERSION,
  }));

  for (const type of RECORD_TYPES) {
    const condition = `${getRowCondition(type, canPushOwnRecords)} LIMIT ?`;
    const rows = await selectRecords(reader, type, condition, [limit - entries.length]);
    for (const row of rows) {
      const record = convertToSyncRecord(type, row, accountId);
      entries.push({ record, pendingVersion: row.pendingVersion });
    }
  }
  return entries;
}

/** Returns up to `limit` changes that may be pushed now, each as `{ record, pendingVersion }`. */
export function listPendingEntries(database, options) {
  return database.read(async (reader) => {
    const entries = await selectPendingEntries(reader, options);
    const guestRows = await reader.getAll(ACTIVE_GUEST_LISTS_SQL);
    const guestListIds = new Set(guestRows.map(({ listId }) => listId));
    // `isGuest` keeps a server that does not know the list from making this account its owner.
    return entries.map(({ record, pendingVersion }) => ({
      record: guestListIds.has(record.scopeId) ? { ...record, isGuest: true } : record,
      pendingVersion,
    }));
  });
}

/** Counts the changes that `listPendingEntries` would return without a limit. */
export async function getPendingCount(database, { canPushOwnRecords }) {
  const counts = [
    ...RECORD_TYPES.map(
      (type) =>
        `(SELECT count(*) FROM ${RECORD_TABLES[type]} WHERE ${getRowCondition(type, canPushOwnRecords)})`,
    ),
    `(SELECT count(*) FROM tombstones WHERE ${getTombstoneCondition(canPushOwnRecords)})`,
  ];
  const { pendingCount } = await database.read((reader) =>
    reader.getFirst(`SELECT ${counts.join(' + ')} AS pendingCount`),
  );
  return pendingCount;
}

/** Returns `{ type, id, name, code }` for each rejected record that has not changed since. */
export function listRejectedRecords(database) {
  const unchangedConditions = RECORD_TYPES.map(
    (type) => `(type = '${type}' AND pendingVersion = (
      SELECT pendingVersion FROM ${RECORD_TABLES[type]} WHERE id = rejected_records.id
    ))`,
  );
  const tombstoneCondition = `pendingVersion = ${TOMBSTONE_VERSION}
    AND (type, id) IN (SELECT type, id FROM tombstones WHERE isPending = 1)`;
  const sql = `SELECT type, id, name, code FROM rejected_records
    WHERE (${tombstoneCondition}) OR ${unchangedConditions.join(' OR ')}`;
  return database.read((reader) => reader.getAll(sql));
}

/** Returns the rejected records to the queue. */
export function clearRejections(database) {
  return database.write((transaction) =>
    transaction.modifyTable('rejected_records', 'DELETE FROM rejected_records'),
  );
}
