// Database version 2 stored the timestamps of pulled fields for which it had no column. Once such a
// column exists, its default would tie with the real value, and could replace it on every device.
function createCleanupSql(table) {
  const columnNamesSql = `(SELECT name FROM pragma_table_info('${table}'))`;
  return `
    UPDATE ${table}
    SET timestamps = (
      SELECT json_group_object(key, value) FROM json_each(timestamps) WHERE key IN ${columnNamesSql}
    )
    WHERE EXISTS (SELECT 1 FROM json_each(timestamps) WHERE key NOT IN ${columnNamesSql});`;
}

export const REMOVE_UNKNOWN_TIMESTAMPS_SQL = ['lists', 'items', 'purchases', 'categories']
  .map(createCleanupSql)
  .join('');
