import { FIELD_GROUPS, normalizeName } from '@tallybag/common';

import { RepositoryError } from './errors.js';

export const RECORD_TABLES = {
  list: 'lists',
  item: 'items',
  purchase: 'purchases',
  category: 'categories',
};

/** SQL for the elements of a JSON array parameter, which has no limit on its length. */
export const JSON_ARRAY_SQL = '(SELECT value FROM json_each(?))';

const METADATA_COLUMNS = [
  'timestamps',
  'updatedAt',
  'deletedAt',
  'undoExpiresAt',
  'pendingVersion',
];

const UNSYNCHRONIZED_COLUMNS = {
  list: ['role', 'homePosition'],
  item: ['listId', 'normalizedName'],
  purchase: ['normalizedName'],
  category: [],
};

function parseRow(type, row) {
  const record = { ...row, timestamps: JSON.parse(row.timestamps) };
  if (type === 'list') {
    record.categoryOrder = JSON.parse(row.categoryOrder);
  }
  if (type === 'purchase') {
    record.isReversed = row.isReversed === 1;
  }
  return record;
}

function completeRecord(type, record) {
  if (type === 'item' || type === 'purchase') {
    return { ...record, normalizedName: normalizeName(record.name) };
  }
  return type === 'list' ? { role: 'owner', homePosition: null, ...record } : record;
}

/** Returns the records that match `condition`: SQL that follows WHERE, with `?` parameters. */
export async function selectRecords(reader, type, condition, parameters = []) {
  const sql = `SELECT * FROM ${RECORD_TABLES[type]} WHERE ${condition}`;
  const rows = await reader.getAll(sql, parameters);
  return rows.map((row) => parseRow(type, row));
}

/** Includes records whose deletion can still be undone. */
export function selectRecordsByIds(reader, type, ids) {
  return selectRecords(reader, type, `id IN ${JSON_ARRAY_SQL}`, [JSON.stringify(ids)]);
}

export async function findLiveRecord(reader, type, id) {
  const [record] = await selectRecords(reader, type, 'id = ? AND deletedAt IS NULL', [id]);
  return record ?? null;
}

export async function requireLiveRecord(reader, type, id) {
  const record = await findLiveRecord(reader, type, id);
  if (!record) {
    throw new RepositoryError('not_found', `no ${type} has id ${id}`);
  }
  return record;
}

/**
 * Inserts or overwrites whole records in one statement, with their timestamps and pending versions
 * as given, and returns them with their derived columns. A user's edit goes through `records.js`.
 */
export async function saveRecords(transaction, type, records) {
  if (records.length === 0) {
    return [];
  }
  const table = RECORD_TABLES[type];
  const columns = [
    'id',
    ...FIELD_GROUPS[type].flat(),
    ...UNSYNCHRONIZED_COLUMNS[type],
    ...METADATA_COLUMNS,
  ];
  const completeRecords = records.map((record) => completeRecord(type, record));
  const rows = completeRecords.map((record) => columns.map((column) => record[column]));
  const extractions = columns.map((_, index) => `value ->> ${index}`);
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);

  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.modifyTable(
    table,
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${extractions.join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
  return completeRecords;
}
