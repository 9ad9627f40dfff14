import { listLostLists } from '../../database/sharing/lostLists.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns `{ id, listId, name, reason, unsyncedCount }` for each list whose access was lost. */
export function useLostLists() {
  const query = useDatabaseQuery({
    queryKey: ['lostLists'],
    tables: ['lost_lists'],
    read: listLostLists,
  });
  return query.data ?? [];
}
