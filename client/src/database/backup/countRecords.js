import { RECORD_TABLES } from '../core/recordTables.js';

function getCountSql([type, table]) {
  return `(SELECT count(*) FROM ${table} WHERE deletedAt IS NULL)
    + (SELECT coalesce(sum(json_array_length(snapshot, '$.${type}')), 0) FROM lost_lists)
    AS ${type}Count`;
}

const COUNTS_SQL = Object.entries(RECORD_TABLES).map(getCountSql).join(', ');

/** Returns the number of records of each type that a backup holds, as `{ listCount, itemCount, … }`. */
export function countRecords(database) {
  return database.read((reader) => reader.getFirst(`SELECT ${COUNTS_SQL}`));
}
