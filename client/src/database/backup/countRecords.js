import { RECORD_TABLES } from '../core/recordTables.js';

function getCountSql([type, table]) {
  // A preference is never deleted: its value becomes null.
  const condition = type === 'preference' ? `value ->> '$' IS NOT NULL` : 'deletedAt IS NULL';
  return `(SELECT count(*) FROM ${table} WHERE ${condition})
    + (SELECT coalesce(sum(json_array_length(snapshot, '$.${type}')), 0) FROM lost_lists)
    AS ${type}Count`;
}

const COUNTS_SQL = Object.entries(RECORD_TABLES).map(getCountSql).join(', ');

/** Returns the number of records of each type that a backup holds, as `{ listCount, itemCount, … }`. */
export function countRecords(database) {
  return database.read((reader) => reader.getFirst(`SELECT ${COUNTS_SQL}`));
}
