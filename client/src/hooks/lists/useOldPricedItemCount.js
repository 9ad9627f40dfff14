import { countOldPricedItems } from '../../database/lists/currencyChange.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the number of items that changing the list's currency would clear from Done. */
export function useOldPricedItemCount(listId) {
  const { data: itemCount = 0 } = useDatabaseQuery({
    queryKey: ['oldPricedItemCount', listId],
    tables: ['items'],
    read: (database) => countOldPricedItems(database, listId, { now: Date.now() }),
    // The count also changes with time, so each mount reads it again.
    refetchOnMount: 'always',
  });
  return itemCount;
}
