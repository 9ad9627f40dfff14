import { getHistoryStart, indexReplaceableItems, suggestReactivations } from '@tallybag/common';

import { selectItems } from '../items/items.js';
import { resolveReactivation } from './reactivateItems.js';
import { selectItemIdsWithoutPurchase } from '../spending/purchases.js';
import { selectPurchaseRows, SHOPPING_PURCHASE_CONDITION } from '../spending/selectPurchaseRows.js';

/**
 * Returns the `suggestions` for a list, priced only in its currency, and whether it `hasHistory`.
 * A shopping list draws on the history of all shopping lists, and any other list on its own.
 */
export async function getReactivations(database, list, { now }) {
  const scopeCondition =
    list.type === 'shopping' ? `(listId = ? OR ${SHOPPING_PURCHASE_CONDITION})` : 'listId = ?';
  const { purchases, items, excludedIds } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, `completedAt >= ? AND ${scopeCondition}`, [
      getHistoryStart(now),
      list.id,
    ]),
    items: await selectItems(reader, list),
    excludedIds: await selectItemIdsWithoutPurchase(reader, list.id),
  }));

  const openItems = items.filter((item) => !item.checked);
  const replaceableItems = indexReplaceableItems(items);
  return {
    suggestions: suggestReactivations({ purchases, openItems, now }).map((entry) =>
      resolveReactivation(entry, replaceableItems.get(entry.normalizedName), {
        currency: list.currency,
        excludedIds,
      }),
    ),
    hasHistory: purchases.length > 0,
  };
}
