import { formatSpendingCsv, selectSpendingPurchases } from '@tallybag/common';

import { createCategoryResolver } from './purchaseCategories.js';
import { selectPurchaseRows } from './selectPurchaseRows.js';

/** Returns the purchases that count as spending, oldest first, as CSV text. */
export async function exportSpendingCsv(database, { headers, getCategoryLabel, locale }) {
  const { purchases, lists, resolveCategory } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, 'true ORDER BY completedAt, rowid'),
    lists: await reader.getAll('SELECT id, name FROM lists'),
    resolveCategory: await createCategoryResolver(reader),
  }));
  const listNames = new Map(lists.map(({ id, name }) => [id, name]));
  const labelledPurchases = selectSpendingPurchases(purchases).map((purchase) => {
    const { categoryId, categoryLabel } = resolveCategory(purchase);
    return Object.assign(purchase, {
      listName: listNames.get(purchase.listId) ?? null,
      categoryLabel: categoryLabel ?? getCategoryLabel(categoryId),
    });
  });
  return formatSpendingCsv(labelledPurchases, { headers, locale });
}
