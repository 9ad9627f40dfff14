import { getListWithTrips, listListSummaries } from '../../database/lists/lists.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

export const LIST_SUMMARIES_QUERY_KEY = ['listSummaries'];

export const LIST_SUMMARIES_QUERY = {
  queryKey: LIST_SUMMARIES_QUERY_KEY,
  tables: ['lists', 'items', 'purchases', 'trips'],
  read: listListSummaries,
  isLowPriority: true,
};

export function getListQueryKey(listId) {
  return ['list', listId];
}

/** Returns every list with its counts and spent amount, or undefined while loading. */
export function useListSummaries() {
  return useDatabaseQuery(LIST_SUMMARIES_QUERY).data;
}

export function createListQuery(listId) {
  return {
    queryKey: getListQueryKey(listId),
    tables: ['lists', 'items', 'purchases', 'trips'],
    read: (database) => getListWithTrips(database, listId),
    isRemovedWhenStale: true,
  };
}

/** Returns the list, null when it does not exist, or undefined while loading or without an id. */
export function useList(listId) {
  return useDatabaseQuery({ ...createListQuery(listId), enabled: Boolean(listId) }).data;
}
