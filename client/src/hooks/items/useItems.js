import { listItems } from '../../database/items/items.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

export function getItemsQueryKey(listId) {
  return ['items', listId];
}

export function createItemsQuery(listId) {
  return {
    queryKey: getItemsQueryKey(listId),
    tables: ['lists', 'items'],
    read: (database) => listItems(database, listId),
    isRemovedWhenStale: true,
  };
}

/** Returns the list's items, or undefined while loading or without an id. */
export function useItems(listId) {
  return useDatabaseQuery({ ...createItemsQuery(listId), enabled: Boolean(listId) }).data;
}
