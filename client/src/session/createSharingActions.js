import { parseInvitationCode } from '@tallybag/common/core';
import { removeLeftList } from '../database/sharing/lostLists.js';
import { saveInvitation } from '../database/sharing/savedInvitations.js';
import { addJoinedList } from '../database/sharing/sharedLists.js';
import { ApiError, ignoreMissingList } from '../services/api/ApiError.js';
import { getIsSyncEnabled, setIsSyncEnabled } from '../sync/syncSetting.js';

const ENDED_INVITATION_CODES = ['invitation_not_found', 'invitation_expired'];

/** The sharing requests that also change what the device stores. */
export function createSharingActions({ apiClient, database, syncEngine }) {
  function requireAccountId() {
    const accountId = syncEngine.getAccountId();
    if (accountId === null || syncEngine.getState().status === 'needsConsent') {
      throw new Error("sharing requires a session whose account owns the device's data");
    }
    return accountId;
  }

  /** Runs `task` while sync is stopped, unless `accountId` has signed out in the meantime. */
  function runForAccount(accountId, task) {
    return syncEngine.runWhileStopped(async () => {
      if (syncEngine.getAccountId() === accountId) {
        await task();
      }
    });
  }

  async function createInvitation(listId) {
    requireAccountId();
    if (!(await getIsSyncEnabled(database))) {
      await syncEngine.setEnabled(true);
    }
    await syncEngine.syncNow();
    const invitation = await apiClient.sharing.createInvitation(listId);
    await saveInvitation(database, listId, invitation);
    return invitation;
  }

  /** Resolves to a saved `invitation`, or to null if the backend answers that it has ended. */
  async function verifyInvitation(listId, invitation) {
    try {
      // For the list's owner, accepting changes nothing.
      await apiClient.sharing.acceptInvitation(invitation.code);
    } catch (error) {
      if (ENDED_INVITATION_CODES.includes(error.code)) {
        await saveInvitation(database, listId, null);
        return null;
      }
    }
    return invitation;
  }

  async function revokeInvitations(listId) {
    await apiClient.sharing.revokeInvitations(listId);
    await saveInvitation(database, listId, null);
  }

  async function joinList(codeText) {
    const accountId = requireAccountId();
    const code = parseInvitationCode(codeText);
    if (code === null) {
      const message = 'codeText contains no invitation code';
      throw new ApiError({ status: 404, code: 'invitation_not_found', message });
    }
    const { listId, role } = await apiClient.sharing.acceptInvitation(code);
    await runForAccount(accountId, async () => {
      await setIsSyncEnabled(database, true);
      if (role === 'guest') {
        await addJoinedList(database, listId);
      }
    });
    await syncEngine.syncNow();
    return { listId };
  }

  async function leaveList(listId) {
    const accountId = requireAccountId();
    await syncEngine.syncNow();
    // With sync stopped, no pull reports this removal as if another device had caused it.
    await runForAccount(accountId, async () => {
      await apiClient.sharing.removeMember(listId, accountId).catch(ignoreMissingList);
      await removeLeftList(database, listId);
    });
  }

  async function removeMember(listId, memberAccountId) {
    requireAccountId();
    await apiClient.sharing.removeMember(listId, memberAccountId);
    // The backend revokes the list's invitations with a removal.
    await saveInvitation(database, listId, null);
    await syncEngine.syncNow();
  }

  return {
    createInvitation,
    verifyInvitation,
    revokeInvitations,
    joinList,
    leaveList,
    removeMember,
  };
}
