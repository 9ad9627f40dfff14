import { Mutex } from 'async-mutex';
import { setSetting } from '../database/core/settings.js';
import { clearStoredSession } from './storedSession.js';

/** The ways in which a session ends: signing out, and the deletion of its account anywhere. */
export function createAccountActions(services, { sessionStore, localData, revokeToken }) {
  const { apiClient, database, networkStatus } = services;
  // A deletion on this device also rejects the token, and must not be taken for another device's.
  const mutex = new Mutex();

  function endSession(options) {
    return sessionStore.update(async () => {
      await localData.detachFromAccount(options);
      await clearStoredSession(services);
    });
  }

  /** False also when the backend cannot be asked. */
  async function isAccountDeleted(account) {
    if (account === null || !networkStatus.isOnline()) {
      return false;
    }
    return apiClient.auth.isAccountDeleted(account.id).catch(() => false);
  }

  /** Returns whether the account was deleted, in which case the data is kept and the user told. */
  async function endSessionIfDeleted() {
    const { account } = sessionStore.getState();
    // Another account may sign in during the request.
    if (!(await isAccountDeleted(account)) || sessionStore.getState().account?.id !== account.id) {
      return false;
    }
    await setSetting(database, 'deletedAccountEmail', account.email);
    await endSession({ shouldRemoveData: false, isAccountDeleted: true });
    return true;
  }

  /** Removes nothing if the account proves to be deleted: the user was told of other copies. */
  async function signOut({ shouldRemoveData }) {
    const isSignedOut = sessionStore.getState().account === null;
    if (isSignedOut || (shouldRemoveData && (await endSessionIfDeleted()))) {
      return { isDataRemoved: false };
    }
    const token = sessionStore.getToken();
    await endSession({ shouldRemoveData });
    revokeToken(token);
    return { isDataRemoved: shouldRemoveData };
  }

  async function deleteAccount({ shouldRemoveData }) {
    try {
      await apiClient.auth.deleteAccount();
    } catch (error) {
      // The response may have been lost, or another device may have been first.
      if (!(await isAccountDeleted(sessionStore.getState().account))) {
        throw error;
      }
    }
    await endSession({ shouldRemoveData, isAccountDeleted: true });
  }

  return {
    signOut: (options) => mutex.runExclusive(() => signOut(options)),
    deleteAccount: (options) => mutex.runExclusive(() => deleteAccount(options)),
    detectAccountDeletion: () => mutex.runExclusive(endSessionIfDeleted),
  };
}
