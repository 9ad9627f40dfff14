import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { createDatabaseQueryOptions } from '../common/useDatabaseQuery.js';
import { useServices } from '../common/useServices.js';
import { createItemsQuery } from '../items/useItems.js';
import { createListQuery } from './useLists.js';

const PREFETCHED_LIST_COUNT = 3;
const PREFETCH_INTERVAL_MS = 300;

/** Returns `prefetchList(listId)`, after which the list's first render already has data. */
export function usePrefetchList() {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    (listId) =>
      Promise.all(
        [createListQuery(listId), createItemsQuery(listId)].map((query) =>
          queryClient.prefetchQuery(createDatabaseQueryOptions(database, query)),
        ),
      ),
    [database, queryClient],
  );
}

/** Reads the first `lists` one by one, so that the read after a tap waits for one at most. */
export function useListPrefetch(lists, { isEnabled }) {
  const prefetchList = usePrefetchList();

  useEffect(() => {
    if (!isEnabled || !lists) {
      return undefined;
    }
    let timer;
    let isCancelled = false;
    function schedulePrefetch([list, ...laterLists]) {
      if (list && !isCancelled) {
        timer = setTimeout(async () => {
          await prefetchList(list.id);
          schedulePrefetch(laterLists);
        }, PREFETCH_INTERVAL_MS);
      }
    }
    schedulePrefetch(lists.slice(0, PREFETCHED_LIST_COUNT));
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isEnabled, lists, prefetchList]);
}
