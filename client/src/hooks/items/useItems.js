import { listItems } from '../../database/items/items.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

export function getItemsQueryKey(listId) {
  return ['items', listId];
}

/** Returns the list's items, or undefined while loading or without an id. */
export function useItems(listId) {
  return useDatabaseQuery({
    queryKey: getItemsQueryKey(listId),
    tables: ['lists', 'items'],
    read: (database) => listItems(database, listId),
    enabled: Boolean(listId),
  }).data;
}
