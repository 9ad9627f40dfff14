import { FREE_ENTITLEMENT } from '@tallybag/common/core';
import {
  copyLocalData,
  findOtherDataAccountId,
  keepLocalData,
  removeLocalData,
} from '../database/account/accountData.js';
import { checkAccountDeletion } from './checkAccountDeletion.js';
import { writeStoredSession } from './storedSession.js';

/**
 * Signing in. On a device with another account's data, a verified sign-in is held in memory until
 * `resolveConsent` stores it or `cancelSignIn` revokes it.
 */
export function createSignInActions(services, dependencies) {
  const { apiClient, database, tokenStore } = services;
  const { sessionStore, syncEngine, localData, revokeToken, signOut, refreshAccount } =
    dependencies;
  let pendingSignIn = null;

  async function storeSignIn({ token, accountId, email }, prepareData) {
    await sessionStore.update(async () => {
      const { account, entitlement } = sessionStore.getState();
      await prepareData?.();
      // In this order, an interruption cannot pair one account's data with another's token.
      await tokenStore.clearToken();
      await writeStoredSession(database, {
        account: { id: accountId, email },
        entitlement: account?.id === accountId ? entitlement : FREE_ENTITLEMENT,
      });
      await tokenStore.setToken(token);
    });
    await refreshAccount();
  }

  function discardPendingSignIn() {
    if (pendingSignIn !== null) {
      revokeToken(pendingSignIn.token);
      pendingSignIn = null;
    }
  }

  async function signIn({ email, code }) {
    const { token, accountId } = await apiClient.auth.verifyCode(email, code);
    discardPendingSignIn();
    const otherAccountId = await findOtherDataAccountId(database, accountId);
    if (otherAccountId === null) {
      await storeSignIn({ token, accountId, email });
      return;
    }
    // The choice must count all of a deleted account's data as stored only here.
    if (await checkAccountDeletion(services, otherAccountId).catch(() => false)) {
      await keepLocalData(database, { isAccountDeleted: true });
    }
    pendingSignIn = { token, accountId, email };
  }

  /** Version 1.0.0 stored a session before its consent, which `localData` then reports. */
  function isConsentPending() {
    return pendingSignIn !== null || localData.isConsentPending();
  }

  /** Copies the other account's data to the account that is signing in, or removes it. */
  async function resolveConsent({ shouldRemoveData }) {
    if (pendingSignIn === null) {
      await (shouldRemoveData ? localData.removeOtherAccountData() : localData.copyDataToAccount());
      await refreshAccount();
      return;
    }
    const verifiedSignIn = pendingSignIn;
    const { accountId } = verifiedSignIn;
    pendingSignIn = null;
    try {
      await storeSignIn(verifiedSignIn, async () => {
        await syncEngine.setSession(null);
        await (shouldRemoveData
          ? removeLocalData(database, { nextAccountId: accountId })
          : copyLocalData(database, accountId));
      });
    } catch (error) {
      pendingSignIn = verifiedSignIn;
      throw error;
    }
  }

  /** Ends a sign-in whose consent is pending, and leaves the device's data as it is. */
  async function cancelSignIn() {
    discardPendingSignIn();
    if (localData.isConsentPending()) {
      await signOut({ shouldRemoveData: false });
    }
  }

  return { signIn, isConsentPending, resolveConsent, cancelSignIn };
}
