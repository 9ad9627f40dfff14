import { FREE_ENTITLEMENT, getSubscriptionStatus, isProAt } from '@tallybag/common';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createSyncEngine } from '../sync/createSyncEngine.js';
import { readStoredSession, writeStoredSession } from './storedSession.js';

// setTimeout fires at once when its delay exceeds 32 bits, so a later expiry takes several timers.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const SIGNED_OUT = { account: null, entitlement: FREE_ENTITLEMENT };

function deriveState({ account, entitlement }) {
  const now = Date.now();
  return {
    account,
    entitlement,
    isPro: isProAt(entitlement, now),
    subscriptionStatus: getSubscriptionStatus(entitlement, now),
  };
}

/**
 * Owns the account, its entitlement and the sync engine that follows them. `initialSession` is the
 * stored `{ account, entitlement }`, which the first render needs before `start` has read it.
 */
export function createSession(services, initialSession) {
  const { apiClient, billing, database, networkStatus, tokenStore } = services;
  const store = createStore(() => ({ ...deriveState(initialSession), isTokenRefused: false }));
  const mutex = new Mutex();
  const syncEngine = createSyncEngine({
    database,
    networkStatus,
    api: apiClient,
    createWebSocket: services.createWebSocket,
    onForbidden: refreshEntitlement,
  });
  let isStarted = false;
  let unsubscribers = [];
  let expiryTimer = null;
  // A response counts only if this token has not changed since its request.
  let publishedToken = null;
  let proResponseCount = 0;

  function scheduleExpiry({ isPro, entitlement }) {
    clearTimeout(expiryTimer);
    if (isPro) {
      const delayMs = Math.min(entitlement.expiresAt - Date.now(), MAX_TIMER_DELAY_MS);
      expiryTimer = setTimeout(revalidateSession, delayMs);
    }
  }

  /** Publishes the stored session and passes it to the sync engine. Requires the mutex. */
  async function publishSession() {
    const state = deriveState(await readStoredSession(database));
    // A locked keychain changes nothing. The token is read again on the next foreground.
    const token = await tokenStore.getToken().catch(() => publishedToken);
    if (!isStarted) {
      return;
    }
    const isTokenRefused = token === publishedToken && store.getState().isTokenRefused;
    publishedToken = token;
    store.setState({ ...state, isTokenRefused });
    scheduleExpiry(state);
    const { account, isPro } = state;
    const canSync = account && token && apiClient.baseUrl;
    await syncEngine.setSession(canSync ? { accountId: account.id, token, isPro } : null);
  }

  /** Runs `task` with exclusive access to the stored session, then publishes the result. */
  function updateSession(task) {
    return mutex.runExclusive(async () => {
      try {
        await task?.();
      } finally {
        await publishSession();
      }
    });
  }

  async function clearSession() {
    await writeStoredSession(database, SIGNED_OUT);
    await tokenStore.clearToken();
  }

  /** A token can outlive a reinstall, and a database can be restored without its token. */
  async function clearPartialSession() {
    const token = await tokenStore.getToken();
    const { account } = await readStoredSession(database);
    if (Boolean(token) !== Boolean(account)) {
      await clearSession();
    }
  }

  async function publishExternalChange() {
    const { account, entitlement } = store.getState();
    const storedSession = await readStoredSession(database);
    if (JSON.stringify(storedSession) !== JSON.stringify({ account, entitlement })) {
      await publishSession();
    }
  }

  async function storeEntitlement(entitlement, proResponseCountAtRequest) {
    // A refresh that started before a purchase can finish after it, and must not undo it.
    if (!entitlement.isPro && proResponseCount !== proResponseCountAtRequest) {
      return;
    }
    if (entitlement.isPro) {
      proResponseCount += 1;
    }
    const { account } = await readStoredSession(database);
    await writeStoredSession(database, { account, entitlement });
  }

  /** Stores and returns the entitlement that `request` resolves to. */
  async function requestEntitlement(request) {
    const tokenAtRequest = publishedToken;
    const proResponseCountAtRequest = proResponseCount;
    const entitlement = await request().catch((error) => {
      if (error.status === 401 && publishedToken === tokenAtRequest) {
        store.setState({ isTokenRefused: true });
      }
      throw error;
    });
    await updateSession(async () => {
      if (publishedToken === tokenAtRequest) {
        await storeEntitlement(entitlement, proResponseCountAtRequest);
      }
    });
    return entitlement;
  }

  /** Never rejects: without an answer from the backend, the stored entitlement holds. */
  async function refreshEntitlement() {
    if (store.getState().account !== null && networkStatus.isOnline()) {
      await requestEntitlement(() => billing.getEntitlement()).catch(() => {});
    }
  }

  /** Applies an expiry that has passed, then asks the backend, which may know of a renewal. */
  async function revalidateSession() {
    await updateSession();
    await refreshEntitlement();
  }

  async function signIn({ email, code }) {
    const { token, accountId } = await apiClient.auth.verifyCode(email, code);
    await updateSession(async () => {
      const { account, entitlement } = store.getState();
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
    return updateSession(async () => {
      await syncEngine.signOut(options);
      await clearSession();
    });
  }

  async function signOut({ shouldRemoveData }) {
    const token = publishedToken;
    await endSession({ shouldRemoveData });
    // Signing out works offline: the token is gone from the device even if it is not revoked.
    apiClient.auth.signOut(token).catch(() => {});
  }

  async function deleteAccount({ shouldRemoveData }) {
    await apiClient.auth.deleteAccount();
    await endSession({ shouldRemoveData, isAccountDeleted: true });
  }

  /** Restores the stored session, follows it until `stop`, and refreshes its entitlement. */
  async function start() {
    isStarted = true;
    unsubscribers = [
      networkStatus.subscribe(refreshEntitlement),
      database.subscribe(({ tables }) => {
        if (tables.includes('settings')) {
          mutex.runExclusive(publishExternalChange);
        }
      }),
    ];
    // If the keychain is locked, the stored session holds and the next launch checks it.
    await updateSession(() => clearPartialSession().catch(() => {}));
    await refreshEntitlement();
  }

  function stop() {
    isStarted = false;
    clearTimeout(expiryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    syncEngine.stop();
  }

  function setForeground(isForeground) {
    syncEngine.setForeground(isForeground);
    if (isForeground) {
      revalidateSession();
    }
  }

  /** True when there is no account, or the backend has refused its token. */
  function isSignInRequired() {
    const { account, isTokenRefused } = store.getState();
    return account === null || isTokenRefused || syncEngine.getState().status === 'needsSignIn';
  }

  return {
    store,
    syncEngine,
    start,
    stop,
    setForeground,
    isSignInRequired,
    refreshEntitlement,
    purchasePlan: (productId) =>
      requestEntitlement(() =>
        billing.purchase(productId, { accountId: store.getState().account.id }),
      ),
    restorePurchases: () => requestEntitlement(() => billing.restore()),
    signIn,
    signOut,
    deleteAccount,
  };
}
