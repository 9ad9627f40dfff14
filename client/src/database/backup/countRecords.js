import { RECORD_TABLES } from '../core/recordTables.js';

const COUNTS_SQL = Object.entries(RECORD_TABLES)
  .map(([type, table]) => `(SELECT count(*) FROM ${table} WHERE deletedAt IS NULL) AS ${type}Count`)
  .join(', ');

/** Returns the number of undeleted records of each type, as `{ listCount, itemCount, … }`. */
export function countRecords(database) {
  return database.read((reader) => reader.getFirst(`SELECT ${COUNTS_SQL}`));
}
