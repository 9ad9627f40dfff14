import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/useAccount.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useServices } from '../common/useServices.js';
import { useSharedList } from './useSharedList.js';

const NO_MEMBERS = { members: [], invitationCount: 0 };

/** Returns the prefix of every key under which the members of `listId` are cached. */
export function getMembersQueryKey(listId) {
  return ['members', listId];
}

async function fetchMembers(apiClient, listId) {
  try {
    return await apiClient.sharing.listMembers(listId);
  } catch (error) {
    // The backend has no record of a list that has never been uploaded.
    if (error.code === 'list_not_found') {
      return NO_MEMBERS;
    }
    throw error;
  }
}

/** A query for `{ members, invitationCount }` that reloads when sync reports a new member count. */
export function useMembers(listId, { isEnabled }) {
  const { apiClient } = useServices();
  const { account } = useAccount();
  const isOnline = useIsOnline();
  const memberCount = useSharedList(listId)?.memberCount;
  return useQuery({
    queryKey: [...getMembersQueryKey(listId), account?.id, memberCount],
    queryFn: () => fetchMembers(apiClient, listId),
    enabled: isEnabled && isOnline && account !== null,
    placeholderData: account ? keepPreviousData : undefined,
  });
}
