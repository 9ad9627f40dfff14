import { getHistoryStart, suggestRestock } from '@tallybag/common';

import { readRestockDismissals, readRestockTargetId } from './restockPreferences.js';
import {
  selectPurchaseRows,
  SHARED_HISTORY_CONDITION,
  SHARED_HISTORY_TYPES_SQL,
} from '../spending/selectPurchaseRows.js';
import { readSelectedStore } from '../stores/selectedStores.js';
import { applyStorePrices } from './storePrices.js';

const TARGET_LISTS_SQL = `
  SELECT id, name, type, emoji, currency FROM lists
  WHERE type IN ${SHARED_HISTORY_TYPES_SQL} AND deletedAt IS NULL
  ORDER BY COALESCE(homePosition, sortOrder)`;

/** Thousands of names leave SQLite several times faster as one JSON array than as rows. */
async function selectOpenProducts(reader) {
  const { namesJson } = await reader.getFirst(
    `SELECT json_group_array(normalizedName) AS namesJson
     FROM items JOIN lists ON lists.id = items.listId
     WHERE lists.type IN ${SHARED_HISTORY_TYPES_SQL} AND checkedAt IS NULL
       AND items.deletedAt IS NULL AND lists.deletedAt IS NULL`,
  );
  return JSON.parse(namesJson).map((normalizedName) => ({ normalizedName }));
}

function sortByPurchaseCount(lists, purchases) {
  const counts = new Map();
  for (const { listId } of purchases) {
    counts.set(listId, (counts.get(listId) ?? 0) + 1);
  }
  const getCount = (list) => counts.get(list.id) ?? 0;
  return [...lists].sort((first, second) => getCount(second) - getCount(first));
}

/** Returns `targetList` with its `selectedStore`, and the suggestions priced for its stores. */
async function priceForTarget(reader, list, { dueNow, dueThisWeek }, now) {
  const targetList = { ...list, selectedStore: await readSelectedStore(reader, list.id, now) };
  const suggestions = await applyStorePrices(reader, targetList, [...dueNow, ...dueThisWeek]);
  return {
    targetList,
    dueNow: suggestions.slice(0, dueNow.length),
    dueThisWeek: suggestions.slice(dueNow.length),
  };
}

async function selectRestock(reader, now) {
  const historyCondition = `completedAt >= ? AND ${SHARED_HISTORY_CONDITION}`;
  const [purchases, openItems, dismissals, targetId, lists] = await Promise.all([
    selectPurchaseRows(reader, historyCondition, [getHistoryStart(now)]),
    selectOpenProducts(reader),
    readRestockDismissals(reader),
    readRestockTargetId(reader),
    reader.getAll(TARGET_LISTS_SQL),
  ]);

  const sortedLists = sortByPurchaseCount(lists, purchases);
  const list = sortedLists.find(({ id }) => id === targetId) ?? sortedLists[0];
  const suggestions = suggestRestock({ purchases, openItems, dismissals, now });
  const target = list
    ? await priceForTarget(reader, list, suggestions, now)
    : { ...suggestions, targetList: null };
  return { ...target, lists: sortedLists, hasHistory: purchases.length > 0 };
}

/**
 * Returns `dueNow` and `dueThisWeek` from the history of shopping lists, without the items that are
 * open on one. `lists` are the shopping lists, the most used first. `targetList` is the one that
 * the user chose, or else the first, or null.
 */
export function getRestock(database, { now }) {
  return database.read((reader) => selectRestock(reader, now));
}
