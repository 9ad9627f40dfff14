import {
  getHistoryStart,
  getListTraits,
  restrictPriceToCurrency,
  suggestReactivations,
} from '@tallybag/common';

import { selectItems } from '../items/itemRows.js';
import { selectPurchaseRows, SHARED_HISTORY_CONDITION } from '../spending/selectPurchaseRows.js';
import { applyStorePrices } from './storePrices.js';

/**
 * Returns the `suggestions` for a list, priced only in its currency, and whether it `hasHistory`.
 * A shopping list draws on the history of all shopping lists, and any other list on its own.
 */
export async function getReactivations(database, list, { now }) {
  const scopeCondition = getListTraits(list.type).sharesHistory
    ? `(listId = ? OR ${SHARED_HISTORY_CONDITION})`
    : 'listId = ?';
  const { purchases, items } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(reader, `completedAt >= ? AND ${scopeCondition}`, [
      getHistoryStart(now),
      list.id,
    ]),
    items: await selectItems(reader, list),
  }));

  const openItems = items.filter((item) => !item.checked);
  const suggestions = suggestReactivations({ purchases, openItems, now }).map((entry) => ({
    ...restrictPriceToCurrency(entry, list.currency),
    currency: list.currency,
  }));
  return {
    suggestions: await database.read((reader) => applyStorePrices(reader, list, suggestions)),
    hasHistory: purchases.length > 0,
  };
}
