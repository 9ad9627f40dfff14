import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices.js';

export function createDatabaseQueryOptions(
  database,
  { queryKey, tables, read, isLowPriority = false, isRemovedWhenStale = false, ...options },
) {
  return {
    queryKey,
    queryFn: () => read(database),
    meta: { tables, isLowPriority, isRemovedWhenStale },
    staleTime: Infinity,
    ...options,
  };
}

/** Caches `data`, which has just been read, as the result of the `query` options. */
export function seedDatabaseQuery(queryClient, database, query, data) {
  const options = createDatabaseQueryOptions(database, query);
  return queryClient.prefetchQuery({ ...options, initialData: data });
}

/**
 * Runs `read(database)` as a query that refetches after every commit to one of `tables`.
 * With `isLowPriority` it refetches after the other queries, which share one connection with it.
 * With `isRemovedWhenStale` such a commit removes a result that no component uses, so that the next
 * component to use it does not start with outdated data.
 * A failed read is thrown to the error boundary.
 */
export function useDatabaseQuery(options) {
  const { database } = useServices();
  return useQuery({ throwOnError: true, ...createDatabaseQueryOptions(database, options) });
}

/** Invalidates the queries that read a changed table. Returns the unsubscribe function. */
export function subscribeQueriesToDatabase(queryClient, database) {
  return database.subscribe(async ({ tables }) => {
    const predicate = (query) =>
      query.meta?.tables?.some((table) => tables.includes(table)) ?? false;
    queryClient.removeQueries({
      predicate: (query) =>
        predicate(query) && query.meta.isRemovedWhenStale && query.getObserversCount() === 0,
    });
    // Invalidation alone does not restart a first fetch, which may have read the older rows.
    await queryClient.cancelQueries({ predicate });
    for (const isLowPriority of [false, true]) {
      await queryClient.invalidateQueries({
        predicate: (query) => predicate(query) && query.meta.isLowPriority === isLowPriority,
      });
    }
  });
}
