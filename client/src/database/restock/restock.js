import { getHistoryStart, suggestRestock } from '@tallybag/common';

import { selectPurchaseRows, SHOPPING_PURCHASE_CONDITION } from '../spending/selectPurchaseRows.js';

function sortByPurchaseCount(lists, purchases) {
  const counts = new Map();
  for (const { listId } of purchases) {
    counts.set(listId, (counts.get(listId) ?? 0) + 1);
  }
  const getCount = (list) => counts.get(list.id) ?? 0;
  return [...lists].sort((first, second) => getCount(second) - getCount(first));
}

/**
 * Returns `dueNow` and `dueThisWeek` from the history of shopping lists, without the items that are
 * open on one. `lists` are the shopping lists, the most used first.
 */
export async function getRestock(database, { now }) {
  const { purchases, openItems, dismissals, lists } = await database.read(async (reader) => ({
    purchases: await selectPurchaseRows(
      reader,
      `completedAt >= ? AND ${SHOPPING_PURCHASE_CONDITION}`,
      [getHistoryStart(now)],
    ),
    openItems: await reader.getAll(
      `SELECT DISTINCT normalizedName FROM items JOIN lists ON lists.id = items.listId
       WHERE lists.type = 'shopping' AND checkedAt IS NULL
         AND items.deletedAt IS NULL AND lists.deletedAt IS NULL`,
    ),
    dismissals: await reader.getAll('SELECT normalizedName, dismissedAt FROM restock_dismissals'),
    lists: await reader.getAll(
      `SELECT id, name, type, currency FROM lists WHERE type = 'shopping' AND deletedAt IS NULL
       ORDER BY COALESCE(homePosition, sortOrder)`,
    ),
  }));

  return {
    ...suggestRestock({ purchases, openItems, dismissals, now }),
    lists: sortByPurchaseCount(lists, purchases),
    hasHistory: purchases.length > 0,
  };
}

/** Hides an item from Restock until it is next bought. */
export function dismissRestockItem(database, normalizedName) {
  return database.write((transaction) =>
    transaction.modifyTable(
      'restock_dismissals',
      'INSERT OR REPLACE INTO restock_dismissals (normalizedName, dismissedAt) VALUES (?, ?)',
      [normalizedName, transaction.now],
    ),
  );
}

export function deleteRestockDismissal(database, normalizedName) {
  return database.write((transaction) =>
    transaction.modifyTable(
      'restock_dismissals',
      'DELETE FROM restock_dismissals WHERE normalizedName = ?',
      [normalizedName],
    ),
  );
}
