import { Mutex } from 'async-mutex';
import { summarizeLocalOnlyData } from '../database/account/accountData.js';
import { setSetting } from '../database/core/settings.js';
import { checkAccountDeletion } from './checkAccountDeletion.js';
import { createSingleFlight } from './createSingleFlight.js';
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
    return checkAccountDeletion(services, account.id).catch(() => false);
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

  async function countLocalOnlyChanges() {
    return (await summarizeLocalOnlyData(database)).changeCount;
  }

  /** Removes nothing if the backend proves to hold less than the user was told that it holds. */
  async function signOut({ shouldRemoveData }) {
    const confirmedChangeCount = await countLocalOnlyChanges();
    const isSignedOut = sessionStore.getState().account === null;
    if (isSignedOut || (shouldRemoveData && (await endSessionIfDeleted()))) {
      return { isDataRemoved: false };
    }
    const isDataRemoved =
      shouldRemoveData && (await countLocalOnlyChanges()) <= confirmedChangeCount;
    const token = sessionStore.getToken();
    await endSession({ shouldRemoveData: isDataRemoved });
    revokeToken(token);
    return { isDataRemoved };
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
    signOut: createSingleFlight((options) => mutex.runExclusive(() => signOut(options))),
    deleteAccount: createSingleFlight((options) =>
      mutex.runExclusive(() => deleteAccount(options)),
    ),
    detectAccountDeletion: () => mutex.runExclusive(endSessionIfDeleted),
  };
}
