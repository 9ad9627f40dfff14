import { useTranslation } from 'react-i18next';
import { useSyncState } from '../sync/useSync.js';

/** Returns `{ role, memberCount, isPaused }`, or undefined for a list that is not shared. */
export function useSharedList(listId) {
  return useSyncState((state) => state.sharedLists[listId]);
}

/** Returns the text of `SharedBadge`, or null for a list that is not shared. */
export function useSharedLabel(list) {
  const { t } = useTranslation('sharing');
  const sharedList = useSharedList(list.id);
  if (!sharedList && list.role !== 'guest') {
    return null;
  }
  return t(sharedList?.isPaused ? 'badge.paused' : 'badge.shared');
}
