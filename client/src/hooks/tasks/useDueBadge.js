import { formatDueDate } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { countDueItems } from '../../database/tasks/dueItems.js';
import { createDatabaseQueryOptions, useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useToday } from '../common/useToday.js';

function createDueCountsQuery(time) {
  const today = formatDueDate(time);
  return {
    queryKey: ['dueCounts', today],
    tables: ['items', 'lists'],
    read: (database) => countDueItems(database, today),
  };
}

/** A badge can make its card taller, so Home's first frame must have it. */
export function preloadDueCounts(queryClient, database) {
  const query = createDueCountsQuery(Date.now());
  return queryClient.prefetchQuery(createDatabaseQueryOptions(database, query));
}

/** Returns the `Badge` props for what a list has due by today, or null. All lists share one query. */
export function useDueBadge(listId) {
  const { t } = useTranslation('tasks', { keyPrefix: 'home' });
  const { data } = useDatabaseQuery({
    ...createDueCountsQuery(useToday()),
    select: (countsByListId) => countsByListId[listId],
  });
  const { todayCount = 0, overdueCount = 0 } = data ?? {};

  if (overdueCount > 0) {
    const label = t(todayCount > 0 ? 'mixed' : 'overdue', { todayCount, overdueCount });
    return { label, color: 'error', background: 'errorContainer' };
  }
  return todayCount > 0
    ? { label: t('today', { todayCount }), color: 'warning', background: 'warningContainer' }
    : null;
}
