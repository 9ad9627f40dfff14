import { getHistoryStart, restrictPriceToCurrency, suggestReactivations } from '@tallybag/common';

import { selectPurchaseRows } from './selectPurchaseRows.js';

/**
 * Returns the `suggestions` for a list, priced only in its currency, and whether it `hasHistory`.
 * A shopping list draws on the history of all shopping lists, and any other list on its own.
 */
export async function getReactivations(database, list, { now }) {
  const scopeCondition =
    list.type === 'shopping' ? `(listId = ? OR listType = 'shopping')` : 'listId = ?';
  const { purchases, openItems } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, `completedAt >= ? AND ${scopeCondition}`, [
      getHistoryStart(now),
      list.id,
    ]),
    openItems: await reader.getAll(
      'SELECT normalizedName FROM items WHERE listId = ? AND checkedAt IS NULL AND deletedAt IS NULL',
      [list.id],
    ),
  }));

  const suggestions = suggestReactivations({ purchases, openItems, now });
  return {
    suggestions: suggestions.map((entry) => restrictPriceToCurrency(entry, list.currency)),
    hasHistory: purchases.length > 0,
  };
}
