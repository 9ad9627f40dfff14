import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../../store/useToastStore.js';
import { useSessionState } from '../account/useSession.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { useServices } from '../common/useServices.js';
import { useSharedLists } from './useSharedList.js';
import { useSharingError } from './useSharingError.js';

const QUERY_KEY = ['departures'];

function getOwnMemberCounts(sharedLists) {
  return Object.entries(sharedLists)
    .filter(([, { role }]) => role === 'owner')
    .map(([listId, { memberCount }]) => [listId, memberCount]);
}

/** Returns `{ listId, emails }` for each own list. It reloads when sync reports a new member count. */
export function useDepartures() {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  // Only an account that has had Pro can own a shared list.
  const accountId = useSessionState(({ account, subscriptionStatus }) =>
    subscriptionStatus === 'free' ? undefined : account?.id,
  );
  const memberCounts = useSharedLists(getOwnMemberCounts);
  const { data } = useQuery({
    queryKey: [...QUERY_KEY, accountId, memberCounts],
    queryFn: () => apiClient.sharing.listDepartures(),
    enabled: isOnline && accountId !== undefined && memberCounts !== undefined,
    gcTime: 0,
  });
  return data?.departures ?? [];
}

/** A mutation that dismisses the departures from `listId`, for all of the owner's devices. */
export function useDepartureDismissal(listId) {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const describeError = useSharingError();
  return useMutation({
    mutationFn: () => apiClient.sharing.dismissDepartures(listId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    onError: (error) => showErrorToast(describeError(error).message),
  });
}
