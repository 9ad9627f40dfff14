import { getSubscriptionStatus, isProAt } from '@tallybag/common/core';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { readStoredSession } from './storedSession.js';

/**
 * The in-memory copy of the stored session and its token. `initialSession` is the stored
 * `{ account, entitlement }`, which the first render needs. Each reload awaits `onLoad()`.
 */
export function createSessionStore({ database, tokenStore }, { initialSession, onLoad }) {
  const store = createStore(() => ({
    ...initialSession,
    token: null,
    isTokenRejected: false,
    isDownloading: false,
    oversizedExportToken: null,
    payingAccountId: null,
  }));
  const mutex = new Mutex();

  /** The only source of `isPro`. It is derived on each call, so a late timer cannot extend it. */
  function getState() {
    const { token, oversizedExportToken, payingAccountId, ...state } = store.getState();
    const { account, entitlement } = state;
    const now = Date.now();
    const isPro = isProAt(entitlement, now);
    return {
      ...state,
      isExportTooLarge: token !== null && token === oversizedExportToken,
      isPaymentPending: !isPro && account !== null && account.id === payingAccountId,
      isPro,
      subscriptionStatus: getSubscriptionStatus(entitlement, now),
    };
  }

  function getToken() {
    return store.getState().token;
  }

  /** A phone restored from a backup has lost its token, which counts as a rejection. */
  async function readToken() {
    try {
      const token = await tokenStore.getToken();
      return { token, isLost: token === null };
    } catch {
      // While the keychain is locked the previous token applies, until the next reload.
      return { token: getToken(), isLost: false };
    }
  }

  async function loadSession() {
    const storedSession = await readStoredSession(database);
    const { token, isLost } = await readToken();
    const wasRejected = token === getToken() && store.getState().isTokenRejected;
    const isTokenRejected = storedSession.account !== null && (isLost || wasRejected);
    store.setState({ ...storedSession, token, isTokenRejected });
    await onLoad();
  }

  /** Runs `task` with exclusive access to the stored session, then reloads the session. */
  function update(task) {
    return mutex.runExclusive(async () => {
      try {
        await task();
      } finally {
        await loadSession();
      }
    });
  }

  function reloadIfChanged() {
    return mutex.runExclusive(async () => {
      const { account, entitlement } = store.getState();
      const storedSession = await readStoredSession(database);
      if (JSON.stringify(storedSession) !== JSON.stringify({ account, entitlement })) {
        await loadSession();
      }
    });
  }

  /** Ignores a `token` that a sign-in or a sign-out has replaced since its request. */
  function markTokenRejected(token) {
    if (token === getToken()) {
      store.setState({ isTokenRejected: true });
    }
  }

  return {
    getState,
    getToken,
    subscribe: store.subscribe,
    update,
    reload: () => mutex.runExclusive(loadSession),
    reloadIfChanged,
    markTokenRejected,
    // Takes `isDownloading`, `oversizedExportToken` or `payingAccountId`, which are not stored.
    setActivity: store.setState,
  };
}
