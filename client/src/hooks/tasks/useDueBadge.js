import { formatDueDate } from '@tallybag/common/core';
import { useTranslation } from 'react-i18next';
import { countDueItems } from '../../database/tasks/dueItems.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useToday } from '../common/useToday.js';

export function createDueCountsQuery(time) {
  const today = formatDueDate(time);
  return {
    queryKey: ['dueCounts', today],
    tables: ['items', 'lists'],
    read: (database) => countDueItems(database, today),
  };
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
