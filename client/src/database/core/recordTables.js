import {
  LIST_CONTENT_TYPES,
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  SHARED_HISTORY_TYPES,
} from '@tallybag/common/core';

import { RepositoryError } from './errors.js';

export const RECORD_TABLES = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, RECORD_DEFINITIONS[type].table]),
);

/** SQL for the elements of a JSON array parameter, which has no limit on its length. */
export const JSON_ARRAY_SQL = '(SELECT value FROM json_each(?))';

/** The columns of every record table that sync and Undo maintain. */
export const METADATA_COLUMNS = [
  'timestamps',
  'updatedAt',
  'deletedAt',
  'undoExpiresAt',
  'pendingVersion',
];

/** Returns every column of the table of `type` except the `METADATA_COLUMNS`, `id` first. */
export function getValueColumns(type) {
  const { scopeField, fieldNames, localDefaults, computedColumns } = RECORD_DEFINITIONS[type];
  const columns = [
    'id',
    scopeField ?? 'id',
    ...fieldNames,
    ...Object.keys(localDefaults),
    ...Object.keys(computedColumns),
  ];
  return [...new Set(columns)];
}

export function omitMetadata(record) {
  const { timestamps, updatedAt, deletedAt, undoExpiresAt, pendingVersion, ...values } = record;
  return values;
}

/** Returns SQL for the id of the list in whose scope a row is. It is NULL for a private record. */
export function getScopeSql(type) {
  return RECORD_DEFINITIONS[type].scopeField ?? 'NULL';
}

/** Replaces, in `row`, the JSON text and the 0 or 1 that SQLite stores with the values they encode. */
function decodeFields({ jsonFields, booleanFields }, row) {
  for (const field of jsonFields) {
    row[field] = JSON.parse(row[field]);
  }
  for (const field of booleanFields) {
    row[field] = row[field] === null ? null : row[field] === 1;
  }
  return row;
}

/** Returns the records that match `condition`: SQL that follows WHERE, with `?` parameters. */
export async function selectRecords(reader, type, condition, parameters = []) {
  const definition = RECORD_DEFINITIONS[type];
  const sql = `SELECT * FROM ${definition.table} WHERE ${condition}`;
  const rows = await reader.getAll(sql, parameters);
  return rows.map((row) =>
    decodeFields(definition, { ...row, timestamps: JSON.parse(row.timestamps) }),
  );
}

/**
 * Like `selectRecords`, without the `METADATA_COLUMNS`. Each column leaves SQLite as one JSON array,
 * which for thousands of rows is much faster than value by value, or as JSON objects.
 */
export async function selectRecordValues(reader, type, condition, parameters = []) {
  const definition = RECORD_DEFINITIONS[type];
  const columns = getValueColumns(type);
  const selections = columns.map((column) => `json_group_array(${column}) AS ${column}`);
  const arraysByColumn = await reader.getFirst(
    `SELECT count(*) AS rowCount, ${selections.join(', ')}
     FROM (SELECT * FROM ${definition.table} WHERE ${condition})`,
    parameters,
  );

  const emptyRecord = Object.fromEntries(columns.map((column) => [column, null]));
  const records = Array.from({ length: arraysByColumn.rowCount }, () => ({ ...emptyRecord }));
  for (const column of columns) {
    const values = JSON.parse(arraysByColumn[column]);
    for (let rowIndex = 0; rowIndex < values.length; rowIndex += 1) {
      records[rowIndex][column] = values[rowIndex];
    }
  }
  return records.map((record) => decodeFields(definition, record));
}

/** Includes records whose deletion can still be undone. */
export function selectRecordsByIds(reader, type, ids) {
  return selectRecords(reader, type, `id IN ${JSON_ARRAY_SQL}`, [JSON.stringify(ids)]);
}

export async function selectRecordIds(reader, type, condition, parameters = []) {
  const sql = `SELECT id FROM ${RECORD_TABLES[type]} WHERE ${condition}`;
  const rows = await reader.getAll(sql, parameters);
  return rows.map(({ id }) => id);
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

function addLocalColumns({ localDefaults, computedColumns }, record) {
  const row = { ...localDefaults, ...record };
  for (const [column, computeValue] of Object.entries(computedColumns)) {
    row[column] = computeValue(record);
  }
  return row;
}

/**
 * Inserts or overwrites whole records in one statement, with their timestamps and pending versions
 * as given, and returns them with their local columns. A user's edit goes through `records.js`.
 */
export async function saveRecords(transaction, type, records) {
  if (records.length === 0) {
    return [];
  }
  const definition = RECORD_DEFINITIONS[type];
  const { table, jsonFields } = definition;
  const columns = [...getValueColumns(type), ...METADATA_COLUMNS];
  const savedRecords = records.map((record) => addLocalColumns(definition, record));
  const rows = savedRecords.map((record) => columns.map((column) => record[column]));
  const extractions = columns.map((column, index) =>
    jsonFields.includes(column) ? `nullif(value -> ${index}, 'null')` : `value ->> ${index}`,
  );
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);

  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.modifyTable(
    table,
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${extractions.join(', ')} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
  return savedRecords;
}

/** Deletes the rows of `table` whose `column` has one of `values`. */
export function deleteRows(transaction, table, column, values) {
  const sql = `DELETE FROM ${table} WHERE ${column} IN ${JSON_ARRAY_SQL}`;
  return transaction.modifyTable(table, sql, [JSON.stringify(values)]);
}

/** Queues the shared history of `listIds`, with its deletions, for the account's private scope. */
async function makeHistoryPrivate(transaction, listIds) {
  const listIdsJson = JSON.stringify(listIds);
  for (const type of SHARED_HISTORY_TYPES) {
    await transaction.modifyTable(
      RECORD_TABLES[type],
      `UPDATE ${RECORD_TABLES[type]} SET sharedListId = NULL, pendingVersion = pendingVersion + 1
       WHERE sharedListId IN ${JSON_ARRAY_SQL}`,
      [listIdsJson],
    );
    await transaction.modifyTable(
      'tombstones',
      `UPDATE tombstones SET scopeId = NULL, isPending = 1
       WHERE type = ? AND scopeId IN ${JSON_ARRAY_SQL}`,
      [type, listIdsJson],
    );
    // The list's scope may have rejected what the private one accepts.
    await deleteRows(transaction, 'rejected_records', 'type', [type]);
  }
}

/**
 * Removes records from the device, and writes no tombstone. A list goes with its contents, and its
 * history stays.
 */
export async function removeRecords(transaction, type, ids) {
  await deleteRows(transaction, RECORD_TABLES[type], 'id', ids);
  if (type === 'list') {
    for (const contentType of LIST_CONTENT_TYPES) {
      await deleteRows(transaction, RECORD_TABLES[contentType], 'listId', ids);
    }
    await makeHistoryPrivate(transaction, ids);
  }
}
