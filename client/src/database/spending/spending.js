import {
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  listSpendingMonths,
  summarizeSpending,
} from '@tallybag/common';

import { selectPurchaseRows } from './selectPurchaseRows.js';

/**
 * Returns `currencies`, as from `summarizeSpending`, and `listsById`. History outlives lists and
 * categories: a purchase of a deleted list has a null `listId`, and an unknown category is Other.
 */
export async function getSpending(database, { now }) {
  const [firstMonth] = listSpendingMonths(now);
  const { purchases, lists, categories } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, 'completedAt >= ?', [firstMonth.start]),
    lists: await reader.getAll('SELECT id, name, type FROM lists WHERE deletedAt IS NULL'),
    categories: await reader.getAll('SELECT id FROM categories WHERE deletedAt IS NULL'),
  }));

  const listsById = new Map(lists.map((list) => [list.id, list]));
  const categoryIds = new Set([...CATEGORY_IDS, ...categories.map(({ id }) => id)]);
  for (const purchase of purchases) {
    if (!listsById.has(purchase.listId)) {
      purchase.listId = null;
    }
    if (!categoryIds.has(purchase.categoryId)) {
      purchase.categoryId = FALLBACK_CATEGORY_ID;
    }
  }
  return { currencies: summarizeSpending({ purchases, now }), listsById };
}
