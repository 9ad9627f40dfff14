/** Returns `{ listCount, itemCount, purchaseCount, categoryCount }` of the undeleted records. */
export function countRecords(database) {
  return database.read((reader) =>
    reader.getFirst(
      `SELECT
         (SELECT count(*) FROM lists WHERE deletedAt IS NULL) AS listCount,
         (SELECT count(*) FROM items WHERE deletedAt IS NULL) AS itemCount,
         (SELECT count(*) FROM purchases WHERE deletedAt IS NULL) AS purchaseCount,
         (SELECT count(*) FROM categories WHERE deletedAt IS NULL) AS categoryCount`,
    ),
  );
}
