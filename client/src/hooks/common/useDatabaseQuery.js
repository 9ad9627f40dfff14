import { useQuery } from '@tanstack/react-query';
import { useServices } from './useServices.js';

export function createDatabaseQueryOptions(database, { queryKey, tables, read, ...options }) {
  return {
    queryKey,
    queryFn: () => read(database),
    meta: { tables },
    staleTime: Infinity,
    ...options,
  };
}

/**
 * Runs `read(database)` as a query that refetches after every commit to one of `tables`.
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
    // Invalidation alone does not restart a first fetch, which may have read the older rows.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  });
}
