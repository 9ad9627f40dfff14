import { useQueryClient } from '@tanstack/react-query';
import { findSelectedStore, setSelectedStore } from '../../database/stores/selectedStores.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useSetting } from '../common/useSetting.js';
import { useToday } from '../common/useToday.js';

/** Returns the store whose chip was selected today on the list `listId`, or null. */
export function useSelectedStore(listId) {
  const [selections] = useSetting('selectedStores');
  return findSelectedStore(selections, listId, useToday());
}

/** Returns `saveSelectedStore(storeName)` for the list `listId`. */
export function useSaveSelectedStore(listId) {
  const queryClient = useQueryClient();
  return useDatabaseAction(
    (database, storeName) => setSelectedStore(database, listId, storeName),
    // Restock does not watch the settings table, which every sync writes to.
    { onSuccess: () => queryClient.invalidateQueries({ queryKey: ['restock'] }) },
  );
}
