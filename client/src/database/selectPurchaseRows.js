const COLUMNS = [
  'id',
  'listId',
  'listType',
  'itemId',
  'completedAt',
  'name',
  'normalizedName',
  'quantity',
  'unit',
  'unitPriceMinor',
  'priceBasis',
  'currency',
  'categoryId',
  'isReversed',
];

const COLUMN_ARRAYS_SQL = COLUMNS.map((name) => `json_group_array(${name}) AS ${name}`).join(', ');

/**
 * Returns the live purchases that match `condition`, without their sync columns. Each column leaves
 * SQLite as one JSON array, which for thousands of rows is much faster than value by value.
 */
export async function selectPurchaseRows(reader, condition, parameters) {
  const columnArrays = await reader.getFirst(
    `SELECT ${COLUMN_ARRAYS_SQL} FROM purchases WHERE deletedAt IS NULL AND ${condition}`,
    parameters,
  );
  const rows = [];
  for (const column of COLUMNS) {
    JSON.parse(columnArrays[column]).forEach((value, rowIndex) => {
      rows[rowIndex] ??= {};
      rows[rowIndex][column] = value;
    });
  }
  return rows;
}
