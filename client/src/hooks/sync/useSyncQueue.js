import {
  getPendingCount,
  listRejectedRecords,
  PUSHED_TABLES,
} from '../../database/sync/pendingRecords.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useSyncState } from './useSync.js';

const NO_RECORDS = [];

// Where nothing is pushed there is no queue, and an edit runs neither query.
function selectHasQueue({ status }) {
  return status !== 'off' && status !== 'needsConsent';
}

/** Returns the number of changes that wait for a push. */
export function usePendingCount() {
  const hasQueue = useSyncState(selectHasQueue);
  const canPushOwnRecords = useSyncState((state) => state.canPushOwnRecords);
  const { data = 0 } = useDatabaseQuery({
    queryKey: ['pendingCount', canPushOwnRecords],
    tables: [...PUSHED_TABLES, 'rejected_records', 'shared_lists'],
    read: (database) => getPendingCount(database, { canPushOwnRecords }),
    enabled: hasQueue,
  });
  return hasQueue ? data : 0;
}

/** Returns `{ type, id, name, code }` for each change that the backend has rejected. */
export function useRejectedRecords() {
  const hasQueue = useSyncState(selectHasQueue);
  const { data = NO_RECORDS } = useDatabaseQuery({
    queryKey: ['rejectedRecords'],
    tables: [...PUSHED_TABLES, 'rejected_records'],
    read: listRejectedRecords,
    enabled: hasQueue,
  });
  return hasQueue ? data : NO_RECORDS;
}
