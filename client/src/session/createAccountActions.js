import { FREE_ENTITLEMENT } from '@tallybag/common';
import { clearStoredSession, writeStoredSession } from './storedSession.js';

/** Signing in, signing out and deleting the account. */
export function createAccountActions(services, { sessionStore, localData, refreshEntitlement }) {
  const { apiClient, database, tokenStore } = services;

  async function signIn({ email, code }) {
    const { token, accountId } = await apiClient.auth.verifyCode(email, code);
    await sessionStore.update(async () => {
      const { account, entitlement } = sessionStore.getState();
      // In this order, an interruption cannot pair one account's data with another's token.
      await tokenStore.clearToken();
      await writeStoredSession(database, {
        account: { id: accountId, email },
        entitlement: account?.id === accountId ? entitlement : FREE_ENTITLEMENT,
      });
      await tokenStore.setToken(token);
    });
    await refreshEntitlement();
  }

  function endSession(options) {
    return sessionStore.update(async () => {
      await localData.detachFromAccount(options);
      await clearStoredSession(services);
    });
  }

  async function signOut({ shouldRemoveData }) {
    const token = sessionStore.getToken();
    await endSession({ shouldRemoveData });
    // Signing out works offline: the device clears the token even if it is not revoked.
    apiClient.auth.signOut(token).catch(() => {});
  }

  async function deleteAccount({ shouldRemoveData }) {
    await apiClient.auth.deleteAccount();
    await endSession({ shouldRemoveData, isAccountDeleted: true });
  }

  return { signIn, signOut, deleteAccount };
}
