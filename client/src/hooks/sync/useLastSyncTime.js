import { getLastSyncTime } from '../../database/sync/serverState.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns null if the device has never synced, and undefined while the time loads. */
export function useLastSyncTime() {
  return useDatabaseQuery({
    queryKey: ['lastSyncTime'],
    tables: ['sync_state'],
    read: getLastSyncTime,
  }).data;
}
