import { FIELD_GROUPS, getLatestTimestamp } from '@tallybag/common';

import { pickFields } from '../core/records.js';

/** The column that holds the scope id of each type that belongs to a list. */
export const SCOPE_COLUMNS = { list: 'id', item: 'listId' };

/** Converts a row to the protocol's shape. A deletion that can still be undone counts as live. */
export function convertToSyncRecord(type, row, accountId) {
  const scopeColumn = SCOPE_COLUMNS[type];
  return {
    type,
    id: row.id,
    scopeId: scopeColumn ? row[scopeColumn] : accountId,
    deletedAt: null,
    values: pickFields(row, FIELD_GROUPS[type].flat()),
    timestamps: row.timestamps,
  };
}

/** Returns the row for a live `record`, with the device's own columns of `localRow` kept. */
export function convertToRow(record, localRow) {
  return {
    pendingVersion: 0,
    ...localRow,
    ...record.values,
    ...(record.type === 'item' && { listId: record.scopeId }),
    id: record.id,
    timestamps: record.timestamps,
    updatedAt: getLatestTimestamp(record),
  };
}
