import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { addEmailBreaks } from '../account/addEmailBreaks.js';
import { useAccount } from '../account/useAccount.js';
import { useProAccess } from '../account/useProAccess.js';
import { useRequestErrorHandler } from '../account/useRequestErrorHandler.js';
import { useSession } from '../account/useSession.js';
import { useSetting } from '../common/useSetting.js';
import { useSheet } from '../common/sheets/useSheet.js';
import { getMembersQueryKey, useMembers } from './useMembers.js';
import { useSharingError } from './useSharingError.js';

/**
 * The state and requests of the share sheet. The sheet closes for sign-in and the paywall, which
 * it would cover, and opens again when the request continues.
 */
export function useListSharing(list, { isOpen, onClose }) {
  const { t } = useTranslation('sharing');
  const queryClient = useQueryClient();
  const [savedInvitations] = useSetting('invitations');
  const { sharing } = useSession();
  const { requireAccount } = useAccount();
  const { requirePro } = useProAccess();
  const describeError = useSharingError();
  const reopenedSheet = useSheet();
  const isSheetOpen = isOpen || reopenedSheet.isOpen;
  const membersQuery = useMembers(list.id, { isEnabled: isSheetOpen });

  function closeSheet() {
    onClose();
    reopenedSheet.close();
  }

  function resumeInSheet(action) {
    reopenedSheet.open();
    action();
  }

  function runGuarded(guard, action) {
    closeSheet();
    guard(() => resumeInSheet(action));
  }

  function reloadMembers() {
    return queryClient.invalidateQueries({ queryKey: getMembersQueryKey(list.id) });
  }

  const handleRequestError = useRequestErrorHandler({
    beforeSignIn: closeSheet,
    onError: (error) => showErrorToast(describeError(error).message),
  });

  function handleError(error, retry) {
    return handleRequestError(error, () => resumeInSheet(retry));
  }

  const invitation = useMutation({
    mutationFn: () => sharing.createInvitation(list.id),
    onSuccess: reloadMembers,
    onError: (error) => handleError(error, invitation.mutate),
  });

  const savedInvitation = savedInvitations[list.id];
  const recall = useMutation({
    mutationFn: () => sharing.verifyInvitation(list.id, savedInvitation),
    onSuccess(validInvitation) {
      if (validInvitation === null) {
        showErrorToast(t('invite.ended'));
      }
    },
  });

  /** Revoking and removing a member both invalidate every invitation to the list. */
  function handleRevocation(message) {
    invitation.reset();
    recall.reset();
    showToast({ message });
    return reloadMembers();
  }

  const revocation = useMutation({
    mutationFn: () => sharing.revokeInvitations(list.id),
    onSuccess: () => handleRevocation(t('invite.revoked')),
    onError: (error) => handleError(error, revocation.mutate),
  });

  const removal = useMutation({
    mutationFn: (member) => sharing.removeMember(list.id, member.accountId),
    onSuccess: (result, { email }) =>
      handleRevocation(t('members.removed', { email: addEmailBreaks(email) })),
    onError: (error, member) => handleError(error, () => removal.mutate(member)),
  });

  const requireProAccount = (action) => requirePro('sharing', () => requireAccount(action));

  return {
    isSheetOpen,
    closeSheet,
    members: membersQuery.data?.members ?? [],
    // A new invitation can be revoked even if the request for the members has failed.
    invitationCount: membersQuery.data?.invitationCount ?? (invitation.data ? 1 : 0),
    isLoadingMembers: membersQuery.isLoading,
    hasMembersError: membersQuery.isError,
    retryMembers: () => runGuarded(requireAccount, reloadMembers),
    invitation: invitation.data ?? recall.data ?? null,
    canRecallInvitation: Boolean(savedInvitation) && membersQuery.data?.invitationCount !== 0,
    isRecalling: recall.isPending,
    recallInvitation: () => recall.mutate(),
    isInviting: invitation.isPending,
    createInvitation: () => runGuarded(requireProAccount, invitation.mutate),
    isRevoking: revocation.isPending,
    revokeInvitations: () => revocation.mutate(),
    pendingRemovalId: removal.isPending ? removal.variables.accountId : null,
    removeMember: (member) => runGuarded(requireAccount, () => removal.mutate(member)),
  };
}
