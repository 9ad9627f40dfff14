import {
  applyFieldDefaults,
  getLatestTimestamp,
  getRecordIdentity,
  isPrivateRecord,
  RECORD_DEFINITIONS,
} from '@tallybag/common/core';

/** Converts a row to the protocol's shape. A deletion that can still be undone counts as live. */
export function convertToSyncRecord(type, row, accountId) {
  const { scopeField } = RECORD_DEFINITIONS[type];
  const listId = scopeField === null ? null : row[scopeField];
  return {
    ...getRecordIdentity({
      type,
      id: row.id,
      scopeId: listId ?? accountId,
      isShared: listId !== null,
    }),
    deletedAt: null,
    ...applyFieldDefaults(type, { values: row, timestamps: row.timestamps }),
  };
}

/**
 * Returns the row for a live `record`, with the device's own columns of `localRow` kept. A field
 * from a newer app is dropped with its timestamp, and a field newer than `record` has its default.
 */
export function convertToRow(record, localRow) {
  const { scopeField } = RECORD_DEFINITIONS[record.type];
  const { values, timestamps } = applyFieldDefaults(record.type, record);
  return {
    pendingVersion: 0,
    ...localRow,
    ...values,
    ...(!isPrivateRecord(record) && { [scopeField]: record.scopeId }),
    id: record.id,
    timestamps,
    updatedAt: getLatestTimestamp(record),
  };
}
