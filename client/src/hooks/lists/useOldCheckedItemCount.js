import { countOldCheckedItems } from '../../database/lists/currencyChange.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the number of items that changing the list's currency would clear from Done. */
export function useOldCheckedItemCount(listId) {
  const { data: itemCount = 0 } = useDatabaseQuery({
    queryKey: ['oldCheckedItemCount', listId],
    tables: ['items'],
    read: (database) => countOldCheckedItems(database, listId, { now: Date.now() }),
    // The count also changes with time, so each mount reads it again.
    refetchOnMount: 'always',
  });
  return itemCount;
}
