import { createSyncEngine } from '../sync/createSyncEngine.js';
import { createAccountActions } from './createAccountActions.js';
import { createEntitlementActions } from './createEntitlementActions.js';
import { createLocalDataActions } from './createLocalDataActions.js';
import { createSessionStore } from './createSessionStore.js';
import { createSharingActions } from './createSharingActions.js';
import { clearOrphanedToken } from './storedSession.js';
import { subscribeToExpiry } from './subscribeToExpiry.js';

/**
 * Connects the account, its entitlement and the sync engine. `initialSession` is the stored
 * `{ account, entitlement }`, which the first render needs before `start` has read it.
 */
export function createSession(services, initialSession) {
  const { apiClient, createWebSocket, database, networkStatus } = services;
  const sessionStore = createSessionStore(services, { initialSession, onLoad: updateSyncSession });
  const entitlementActions = createEntitlementActions(services, sessionStore);
  const { refreshEntitlement } = entitlementActions;
  const syncEngine = createSyncEngine({
    api: apiClient,
    createWebSocket,
    database,
    networkStatus,
    onForbidden: refreshEntitlement,
  });
  const localData = createLocalDataActions({ database, syncEngine });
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

  /** Applies an expiry that has passed, then requests the entitlement, which may be renewed. */
  async function revalidateSession() {
    await sessionStore.reload();
    await refreshEntitlement();
  }

  /** Loads the stored session, follows it until `stop`, and refreshes its entitlement. */
  async function start() {
    unsubscribers = [
      apiClient.subscribeToRejectedTokens(sessionStore.markTokenRejected),
      networkStatus.subscribe(refreshEntitlement),
      subscribeToExpiry(sessionStore, revalidateSession),
      database.subscribe(({ tables }) => {
        if (tables.includes('settings')) {
          sessionStore.reloadIfChanged();
        }
      }),
    ];
    // If the keychain is locked, the stored session stays and the next launch checks it.
    await sessionStore.update(() => clearOrphanedToken(services).catch(() => {}));
    await refreshEntitlement();
  }

  function stop() {
    unsubscribers?.forEach((unsubscribe) => unsubscribe());
    unsubscribers = null;
    syncEngine.stop();
  }

  function setForeground(isForeground) {
    syncEngine.setForeground(isForeground);
    if (isForeground) {
      revalidateSession();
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
    ...createAccountActions(services, { sessionStore, localData, refreshEntitlement }),
    ...entitlementActions,
    localData,
    sharing: createSharingActions({ apiClient, database, syncEngine }),
    syncEngine,
  };
}
