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

const ROW_JSON_SQL = `json_object(${COLUMNS.map((column) => `'${column}', ${column}`).join(', ')})`;

/**
 * Returns the live purchases that match `condition`, without their sync columns. They cross from
 * SQLite as one JSON text, which for thousands of rows is much faster than value by value.
 */
export async function selectPurchaseRows(reader, condition, parameters) {
  const { json } = await reader.getFirst(
    `SELECT json_group_array(${ROW_JSON_SQL}) AS json FROM purchases
     WHERE deletedAt IS NULL AND ${condition}`,
    parameters,
  );
  return JSON.parse(json);
}
