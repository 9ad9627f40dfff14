import { CATEGORY_IDS, FALLBACK_CATEGORY_ID, formatSpendingCsv } from '@tallybag/common';
import { startOfDay } from 'date-fns/startOfDay';

/** Spending counts one purchase per item and local day: the latest. */
function selectLatestPerItemAndDay(purchases) {
  const getKey = ({ itemId, completedAt }) => `${itemId}/${startOfDay(completedAt).getTime()}`;
  const latestByKey = new Map(purchases.map((purchase) => [getKey(purchase), purchase]));
  return purchases.filter((purchase) => latestByKey.get(getKey(purchase)) === purchase);
}

/** Returns the purchases that count as spending, oldest first, as CSV text. */
export async function exportSpendingCsv(database, { headers, getCategoryLabel, locale }) {
  const purchases = await database.read((reader) =>
    reader.getAll(
      `SELECT itemId, completedAt, purchases.name, quantity, unit, unitPriceMinor, priceBasis,
         purchases.currency, categoryId, lists.name AS listName, categories.label AS customLabel
       FROM purchases
         LEFT JOIN lists ON lists.id = purchases.listId
         LEFT JOIN categories ON categories.id = purchases.categoryId
       WHERE NOT isReversed AND purchases.deletedAt IS NULL
       ORDER BY completedAt, purchases.rowid`,
    ),
  );
  const labelledPurchases = selectLatestPerItemAndDay(purchases).map((purchase) => {
    const isBuiltIn = CATEGORY_IDS.includes(purchase.categoryId);
    const builtInId = isBuiltIn ? purchase.categoryId : FALLBACK_CATEGORY_ID;
    return { ...purchase, categoryLabel: purchase.customLabel ?? getCategoryLabel(builtInId) };
  });
  return formatSpendingCsv(labelledPurchases, { headers, locale });
}
