import {
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  formatSpendingCsv,
  selectSpendingPurchases,
} from '@tallybag/common';

/** Returns the purchases that count as spending, oldest first, as CSV text. */
export async function exportSpendingCsv(database, { headers, getCategoryLabel, locale }) {
  const purchases = await database.read((reader) =>
    reader.getAll(
      `SELECT itemId, completedAt, purchases.name, quantity, unit, unitPriceMinor, priceBasis,
         purchases.currency, categoryId, listType, isReversed,
         lists.name AS listName, categories.label AS customLabel
       FROM purchases
         LEFT JOIN lists ON lists.id = purchases.listId
         LEFT JOIN categories ON categories.id = purchases.categoryId
       WHERE purchases.deletedAt IS NULL
       ORDER BY completedAt, purchases.rowid`,
    ),
  );
  const labelledPurchases = selectSpendingPurchases(purchases).map((purchase) => {
    const isBuiltIn = CATEGORY_IDS.includes(purchase.categoryId);
    const builtInId = isBuiltIn ? purchase.categoryId : FALLBACK_CATEGORY_ID;
    return { ...purchase, categoryLabel: purchase.customLabel ?? getCategoryLabel(builtInId) };
  });
  return formatSpendingCsv(labelledPurchases, { headers, locale });
}
