import { findLiveRecord } from '../core/recordTables.js';

// Bounds the cost of the query and of each keystroke, however long the history grows.
const MAX_PURCHASE_COUNT = 5000;

// With a single MAX aggregate, SQLite takes the other columns from the row that has the maximum.
const OWN_ITEMS_SQL = `
  WITH uses AS (
    SELECT * FROM (
      SELECT name, normalizedName, categoryId, unit, completedAt AS usedAt,
        CASE WHEN currency = ?2 AND NOT isReversed THEN unitPriceMinor END AS priceMinor
      FROM purchases WHERE listType = ?1 AND deletedAt IS NULL
      ORDER BY completedAt DESC LIMIT ${MAX_PURCHASE_COUNT}
    )
    UNION ALL
    SELECT items.name, normalizedName, categoryId, unit, items.createdAt, NULL
    FROM items JOIN lists ON lists.id = items.listId
    WHERE lists.type = ?1 AND items.deletedAt IS NULL
      AND NOT EXISTS (SELECT 1 FROM purchases WHERE purchases.itemId = items.id)
  ),
  lastUses AS (
    SELECT name, normalizedName, categoryId, unit, COUNT(*) AS useCount, MAX(usedAt) AS usedAt
    FROM uses GROUP BY normalizedName
  ),
  lastPrices AS (
    SELECT normalizedName, unit, priceMinor, MAX(usedAt) FROM uses
    WHERE priceMinor IS NOT NULL GROUP BY normalizedName
  )
  SELECT name, normalizedName, useCount, lastPrices.priceMinor AS lastPriceMinor,
    COALESCE(choices.value ->> '$', lastUses.categoryId) AS categoryId,
    IIF(lastPrices.priceMinor IS NULL, lastUses.unit, lastPrices.unit) AS unit
  FROM lastUses
    LEFT JOIN lastPrices USING (normalizedName)
    LEFT JOIN preferences AS choices ON choices.kind = 'category' AND subject = normalizedName
  ORDER BY useCount DESC, lastUses.usedAt DESC`;

/**
 * Returns the names that the user has added or bought on lists of this list's type, most used
 * first. `lastPriceMinor` is the last price paid in this list's currency, for `unit`.
 */
export function listOwnItems(database, listId) {
  return database.read(async (reader) => {
    const list = await findLiveRecord(reader, 'list', listId);
    return list ? reader.getAll(OWN_ITEMS_SQL, [list.type, list.currency]) : [];
  });
}
