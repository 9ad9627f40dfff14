import { createSyncEngine } from '../sync/createSyncEngine.js';
import { createAccountActions } from './createAccountActions.js';
import { createAccountDownloader } from './createAccountDownloader.js';
import { createEntitlementActions } from './createEntitlementActions.js';
import { createLocalDataActions } from './createLocalDataActions.js';
import { createPurchaseActions } from './createPurchaseActions.js';
import { createRefreshSchedule } from './createRefreshSchedule.js';
import { createSessionStore } from './createSessionStore.js';
import { createSharingActions } from './createSharingActions.js';
import { createSignInActions } from './createSignInActions.js';
import { createTokenRevoker } from './createTokenRevoker.js';
import { clearOrphanedToken } from './storedSession.js';
import { subscribeToExpiry } from './subscribeToExpiry.js';

/**
 * Connects the account, its entitlement and the sync engine. `initialSession` is the stored
 * `{ account, entitlement }`, which the first render needs before `start` has read it.
 */
export function createSession(services, initialSession) {
  const { apiClient, createWebSocket, database, networkStatus } = services;
  const sessionStore = createSessionStore(services, { initialSession, onLoad: updateSyncSession });
  const { requestEntitlement, refreshEntitlement } = createEntitlementActions(
    services,
    sessionStore,
  );
  const syncEngine = createSyncEngine({
    api: apiClient,
    createWebSocket,
    database,
    networkStatus,
    onForbidden: refreshAccount,
  });
  const localData = createLocalDataActions({ database, syncEngine });
  const { revokeToken, retryRevocations } = createTokenRevoker(services);
  const accountActions = createAccountActions(services, { sessionStore, localData, revokeToken });
  const purchaseActions = createPurchaseActions(services, { sessionStore, requestEntitlement });
  const signInActions = createSignInActions(services, {
    sessionStore,
    syncEngine,
    localData,
    revokeToken,
    refreshAccount,
    signOut: accountActions.signOut,
  });
  const downloadIfNeeded = createAccountDownloader(services, { sessionStore, syncEngine });
  const refreshSchedule = createRefreshSchedule(sessionStore, refreshAccount);
  // Null while the session is stopped.
  let unsubscribers = null;

  async function updateSyncSession() {
    const { account, isPro, isTokenRejected } = sessionStore.getState();
    const token = sessionStore.getToken();
    const isStarted = unsubscribers !== null;
    // With a lost token, the first run gets a 401, and its status asks for a sign-in.
    const canSync = isStarted && account && (token || isTokenRejected) && apiClient.baseUrl;
    await syncEngine.setSession(canSync ? { accountId: account.id, token, isPro } : null);
  }

  /** Resolves when the entitlement is refreshed. The next call repeats whatever has failed. */
  async function refreshAccount() {
    retryRevocations();
    if (await refreshEntitlement()) {
      downloadIfNeeded().catch(() => {});
    }
  }

  function handleRejectedToken(token) {
    sessionStore.markTokenRejected(token);
    if (sessionStore.getState().isTokenRejected) {
      // Each refresh is rejected too, and so repeats a failed check.
      accountActions.detectAccountDeletion().catch(() => {});
    }
  }

  /** Applies an expiry that has passed, then requests the entitlement, which may be renewed. */
  async function revalidateSession() {
    await sessionStore.reload();
    await refreshAccount();
  }

  /** Loads the stored session, follows it until `stop`, and refreshes its entitlement. */
  async function start() {
    unsubscribers = [
      apiClient.subscribeToRejectedTokens(handleRejectedToken),
      networkStatus.subscribe(refreshAccount),
      subscribeToExpiry(sessionStore, revalidateSession),
      database.subscribe(({ tables }) => {
        if (tables.includes('settings')) {
          sessionStore.reloadIfChanged();
        }
      }),
    ];
    refreshSchedule.start();
    // If the keychain is locked, the stored session stays and the next launch checks it.
    await sessionStore.update(() => clearOrphanedToken(services).catch(() => {}));
    await refreshAccount();
  }

  function stop() {
    unsubscribers?.forEach((unsubscribe) => unsubscribe());
    unsubscribers = null;
    refreshSchedule.stop();
    purchaseActions.endPaymentWait();
    syncEngine.stop();
  }

  function setForeground(isForeground) {
    syncEngine.setForeground(isForeground);
    if (isForeground) {
      refreshSchedule.start();
      revalidateSession();
    } else {
      refreshSchedule.stop();
    }
  }

  function isSignInRequired() {
    const { account, isTokenRejected } = sessionStore.getState();
    return account === null || isTokenRejected;
  }

  return {
    getState: sessionStore.getState,
    subscribe: sessionStore.subscribe,
    isSignInRequired,
    start,
    stop,
    setForeground,
    refreshAccount,
    refreshEntitlement,
    ...signInActions,
    ...accountActions,
    ...purchaseActions,
    sharing: createSharingActions({ apiClient, database, syncEngine }),
    syncEngine,
  };
}
