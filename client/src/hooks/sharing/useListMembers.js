import { selectMembersByList } from '../../database/sharing/listMembers.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

const NO_MEMBERS = [];

/** Returns a list's members as of the last sync, as `selectListMembers` does. */
export function useListMembers(listId) {
  const { data } = useDatabaseQuery({
    queryKey: ['membersByList'],
    tables: ['settings', 'shared_lists'],
    read: (database) => database.read(selectMembersByList),
    select: (membersByList) => membersByList[listId],
  });
  return data ?? NO_MEMBERS;
}
