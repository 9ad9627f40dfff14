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

/** Matches a purchase on a shopping list, unless that list has since been given another type. */
export const SHOPPING_PURCHASE_CONDITION = `listType = 'shopping'
  AND listId NOT IN (SELECT id FROM lists WHERE type != 'shopping')`;

/**
 * Returns the live purchases that match `condition`, without their sync columns. Each column leaves
 * SQLite as one JSON array, which for thousands of rows is much faster than value by value.
 */
export async function selectPurchaseRows(reader, condition, parameters) {
  const columnArrays = await reader.getFirst(
    `SELECT ${COLUMN_ARRAYS_SQL} FROM purchases WHERE deletedAt IS NULL AND ${condition}`,
    parameters,
  );
  const columns = Object.fromEntries(COLUMNS.map((name) => [name, JSON.parse(columnArrays[name])]));
  // Without a JIT, one object literal per row is faster than a loop over COLUMNS.
  return columns.id.map((id, rowIndex) => ({
    id,
    listId: columns.listId[rowIndex],
    listType: columns.listType[rowIndex],
    itemId: columns.itemId[rowIndex],
    completedAt: columns.completedAt[rowIndex],
    name: columns.name[rowIndex],
    normalizedName: columns.normalizedName[rowIndex],
    quantity: columns.quantity[rowIndex],
    unit: columns.unit[rowIndex],
    unitPriceMinor: columns.unitPriceMinor[rowIndex],
    priceBasis: columns.priceBasis[rowIndex],
    currency: columns.currency[rowIndex],
    categoryId: columns.categoryId[rowIndex],
    isReversed: columns.isReversed[rowIndex],
  }));
}
