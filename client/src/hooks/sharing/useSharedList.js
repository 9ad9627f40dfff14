import { useTranslation } from 'react-i18next';
import { getSharedLists } from '../../database/sharing/sharedLists.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns `select(sharedLists)` for the result of `getSharedLists`, or undefined while it loads. */
export function useSharedLists(select) {
  return useDatabaseQuery({
    queryKey: ['sharedLists'],
    tables: ['shared_lists'],
    read: getSharedLists,
    select,
  }).data;
}

/** Returns `{ role, memberCount, isPaused }`, or undefined for a list that is not shared. */
export function useSharedList(listId) {
  return useSharedLists((sharedLists) => sharedLists[listId]);
}

/** Returns the props of `SharedBadge`, `{ label, isPaused }`, or null for a list that is not shared. */
export function useSharedBadge(list) {
  const { t } = useTranslation('sharing');
  const sharedList = useSharedList(list.id);
  if (!sharedList && list.role !== 'guest') {
    return null;
  }
  const isPaused = Boolean(sharedList?.isPaused);
  return { label: t(isPaused ? 'badge.paused' : 'badge.shared'), isPaused };
}
