import { applyFieldDefaults, pickFields, RECORD_DEFINITIONS } from '@tallybag/common/core';

import {
  getScopeSql,
  JSON_ARRAY_SQL,
  RECORD_TABLES,
  removeRecords,
  saveRecords,
} from './recordTables.js';
import { readSetting } from './settings.js';

export const UNDO_WINDOW_MS = 5000;

export async function estimateServerTime(transaction) {
  const serverOffset = await readSetting(transaction, 'serverOffset');
  return Math.round(transaction.now + (serverOffset ?? 0));
}

function createTimestamps(fields, timestamp) {
  return Object.fromEntries(fields.map((field) => [field, timestamp]));
}

/** Returns the field groups in which `changes` differs from `record`. Undefined is no change. */
export function findChangedGroups(type, record, changes) {
  // A schema gives an object's properties a fixed order, so equal values have equal JSON.
  const isChanged = (field) =>
    changes[field] !== undefined &&
    JSON.stringify(changes[field]) !== JSON.stringify(record[field]);
  return RECORD_DEFINITIONS[type].groups.filter((group) => group.some(isChanged));
}

/** Inserts each of `valuesList` under its `id` or a new one. An undefined field has its default. */
export async function insertRecords(transaction, type, valuesList) {
  const timestamp = await estimateServerTime(transaction);
  const timestamps = createTimestamps(RECORD_DEFINITIONS[type].fieldNames, timestamp);
  const newRecords = valuesList.map((values) => ({
    ...values,
    ...applyFieldDefaults(type, { values, timestamps }).values,
    id: values.id ?? transaction.createId(),
    timestamps,
    updatedAt: timestamp,
    deletedAt: null,
    undoExpiresAt: null,
    pendingVersion: 1,
  }));
  const records = await saveRecords(transaction, type, newRecords);
  transaction.undoJournal.push({ operation: 'insert', type, ids: records.map(({ id }) => id) });
  return records;
}

export async function insertRecord(transaction, type, values) {
  const [record] = await insertRecords(transaction, type, [values]);
  return record;
}

function applyChanges(record, fields, changes, serverTime) {
  // An edit must supersede the values that it replaces, even if this device's clock is behind.
  const timestamp = Math.max(serverTime, Math.max(...Object.values(record.timestamps)) + 1);
  const definedFields = fields.filter((field) => changes[field] !== undefined);
  return {
    ...record,
    ...pickFields(changes, definedFields),
    timestamps: { ...record.timestamps, ...createTimestamps(fields, timestamp) },
    updatedAt: timestamp,
    pendingVersion: record.pendingVersion + 1,
  };
}

/**
 * Applies `updates`, each `{ record, changes }` with a record read in this transaction. Only the
 * field groups that differ get a new timestamp. An update that only repeats an earlier edit gives
 * that edit's time as `editedAt`. Returns the records that changed.
 */
export async function updateRecords(transaction, type, updates) {
  const serverTime = await estimateServerTime(transaction);
  const changedRecords = [];
  const edits = [];
  for (const { record, changes, editedAt = serverTime } of updates) {
    const fields = findChangedGroups(type, record, changes).flat();
    if (fields.length > 0) {
      const changedRecord = applyChanges(record, fields, changes, editedAt);
      changedRecords.push(changedRecord);
      edits.push({
        id: record.id,
        before: pickFields(record, fields),
        after: pickFields(changedRecord, fields),
      });
    }
  }
  transaction.undoJournal.push({ operation: 'update', type, edits });
  return saveRecords(transaction, type, changedRecords);
}

export async function updateRecord(transaction, type, record, changes) {
  const [changedRecord] = await updateRecords(transaction, type, [{ record, changes }]);
  return changedRecord ?? record;
}

/** Soft-deletes records for the undo window. Sync treats them as live until they are purged. */
export async function deleteRecords(transaction, type, ids) {
  if (ids.length === 0) {
    return;
  }
  const table = RECORD_TABLES[type];
  const deletedAt = transaction.now;
  await transaction.modifyTable(
    table,
    `UPDATE ${table} SET deletedAt = ?, undoExpiresAt = ?
     WHERE id IN ${JSON_ARRAY_SQL} AND deletedAt IS NULL`,
    [deletedAt, deletedAt + UNDO_WINDOW_MS, JSON.stringify(ids)],
  );
  transaction.undoJournal.push({ operation: 'delete', type, ids, deletedAt });
}

export function deleteRecord(transaction, type, id) {
  return deleteRecords(transaction, type, [id]);
}

/** Replaces records with pending tombstones. The tombstone of a list also covers its contents. */
export async function purgeRecords(transaction, type, ids) {
  if (ids.length === 0) {
    return;
  }
  const table = RECORD_TABLES[type];
  await transaction.modifyTable(
    'tombstones',
    `INSERT OR IGNORE INTO tombstones (type, id, scopeId, deletedAt, isPending)
     SELECT ?, id, ${getScopeSql(type)}, ?, 1 FROM ${table} WHERE id IN ${JSON_ARRAY_SQL}`,
    [type, await estimateServerTime(transaction), JSON.stringify(ids)],
  );
  await removeRecords(transaction, type, ids);
}
