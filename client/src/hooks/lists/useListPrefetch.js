import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createDatabaseQueryOptions } from '../common/useDatabaseQuery.js';
import { useServices } from '../common/useServices.js';
import { createItemsQuery } from '../items/useItems.js';
import { createListQuery } from './useLists.js';

const PREFETCHED_LIST_COUNT = 3;
const PREFETCH_INTERVAL_MS = 300;

/** Reads the first `lists` one by one, so that their first render already has data. */
export function useListPrefetch(lists, { isEnabled }) {
  const { database } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled || !lists) {
      return undefined;
    }
    function prefetchList(listId) {
      for (const query of [createListQuery(listId), createItemsQuery(listId)]) {
        queryClient.prefetchQuery(createDatabaseQueryOptions(database, query));
      }
    }
    const timers = lists
      .slice(0, PREFETCHED_LIST_COUNT)
      .map(({ id }, index) => setTimeout(prefetchList, (index + 1) * PREFETCH_INTERVAL_MS, id));
    return () => timers.forEach(clearTimeout);
  }, [database, isEnabled, lists, queryClient]);
}
