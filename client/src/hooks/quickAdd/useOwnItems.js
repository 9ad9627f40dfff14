import { listOwnItems } from '../../database/items/ownItems.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

const NO_ITEMS = [];

/** Returns the names that the user has added or bought on lists of this type, most used first. */
export function useOwnItems(list) {
  const { data } = useDatabaseQuery({
    queryKey: ['ownItems', list.id],
    tables: ['lists', 'items', 'purchases', 'preferences'],
    read: (database) => listOwnItems(database, list.id),
    isLowPriority: true,
    structuralSharing: false,
  });
  return data ?? NO_ITEMS;
}
