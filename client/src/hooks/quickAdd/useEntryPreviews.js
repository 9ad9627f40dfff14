import { keepPreviousData } from '@tanstack/react-query';
import { previewItems } from '../../database/items/addItems.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useServices } from '../common/useServices.js';

/**
 * Returns each of `entries` with the amount, price and note that adding it would give it. Until
 * those are read, and for an invalid entry, it is returned as it is.
 */
export function useEntryPreviews(list, entries) {
  const { database } = useServices();
  const { data: previewsByEntry } = useDatabaseQuery({
    queryKey: ['entryPreviews', list.id, list.selectedStore, entries],
    tables: ['lists', 'items', 'purchases', 'preferences'],
    // With `signal`, a read ends when its text has changed, and does not delay the add.
    async queryFn({ signal }) {
      const storeEntries = entries.map((entry) => ({ store: list.selectedStore, ...entry }));
      const previews = await previewItems(database, list.id, storeEntries, { signal });
      return new Map(entries.map((entry, index) => [JSON.stringify(entry), previews[index]]));
    },
    enabled: entries.length > 0,
    isLowPriority: true,
    placeholderData: keepPreviousData,
    gcTime: 0,
    // Submitting an invalid entry shows its error.
    throwOnError: false,
  });
  return entries.map((entry) => ({ ...entry, ...previewsByEntry?.get(JSON.stringify(entry)) }));
}
