import { listItems } from '../../database/items/items.js';
import { getList, listListSummaries } from '../../database/lists/lists.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns every list with its counts and spent amount, or undefined while loading. */
export function useListSummaries() {
  return useDatabaseQuery({
    queryKey: ['listSummaries'],
    tables: ['lists', 'items'],
    read: listListSummaries,
  }).data;
}

/** Returns the list, null when it does not exist, or undefined while loading or without an id. */
export function useList(listId) {
  return useDatabaseQuery({
    queryKey: ['list', listId],
    tables: ['lists'],
    read: (database) => getList(database, listId),
    enabled: Boolean(listId),
  }).data;
}

/** Returns the list's items, or undefined while loading or without an id. */
export function useItems(listId) {
  return useDatabaseQuery({
    queryKey: ['items', listId],
    tables: ['lists', 'items'],
    read: (database) => listItems(database, listId),
    enabled: Boolean(listId),
  }).data;
}
