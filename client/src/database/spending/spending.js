import { getSpendingStart, summarizeSpending } from '@tallybag/common';

import { readSetting } from '../core/settings.js';
import { createCategoryResolver } from './purchaseCategories.js';
import { selectPurchaseRows } from './selectPurchaseRows.js';

/**
 * Returns `currencies`, as from `summarizeSpending`, `listsById`, and the `accountId` that is the
 * `buyerId` of the user's own purchases. A purchase of a deleted list has a null `listId`.
 */
export async function getSpending(database, { now }) {
  const { purchases, lists, resolveCategory, accountId } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, 'completedAt >= ?', [getSpendingStart(now)]),
    lists: await reader.getAll('SELECT id, name, type FROM lists WHERE deletedAt IS NULL'),
    resolveCategory: await createCategoryResolver(reader),
    accountId: await readSetting(reader, 'dataAccountId'),
  }));

  const listsById = new Map(lists.map((list) => [list.id, list]));
  for (const purchase of purchases) {
    Object.assign(purchase, resolveCategory(purchase));
    if (!listsById.has(purchase.listId)) {
      purchase.listId = null;
    }
  }
  return { currencies: summarizeSpending({ purchases, now }), listsById, accountId };
}
