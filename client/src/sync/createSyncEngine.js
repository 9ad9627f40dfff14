import { parseInvitationCode } from '@tallybag/common';
import { Mutex } from 'async-mutex';

import { setSetting } from '../database/core/settings.js';
import {
  claimLocalData,
  copyLocalData,
  keepLocalData,
  removeLocalData,
  summarizeLocalOnlyData,
} from '../database/account/accountData.js';
import { copyLostList, deleteLostList, removeLeftList } from '../database/sharing/lostLists.js';
import { clearRejections } from '../database/sync/pendingRecords.js';
import { readSyncSummary } from '../database/sync/readSyncSummary.js';
import { addJoinedList } from '../database/sharing/sharedLists.js';
import { ApiError } from '../services/api/ApiError.js';
import { startSyncRunner } from './startSyncRunner.js';
import { createSyncStore } from './syncState.js';
import { startSystemTimer } from './timers.js';

const RESTART_DELAY_MS = 5000;

const DEFAULT_SERVICES = {
  getRandom: Math.random,
  startTimer: startSystemTimer,
  onForbidden: () => {},
  onError: (error) => console.warn('Sync failed on this device', error),
};

function isSameSession(first, second) {
  return ['accountId', 'token', 'isPro'].every((key) => first?.[key] === second?.[key]);
}

/**
 * Keeps `database` in sync with the backend for the signed-in account. Besides `database`, `api`,
 * `networkStatus` and `createWebSocket`, `options` may replace any of `DEFAULT_SERVICES`. The
 * clock is the database's. docs/sync.md describes the state and the methods.
 */
export function createSyncEngine(options) {
  const services = { ...DEFAULT_SERVICES, ...options };
  const { database, api } = services;
  const store = createSyncStore();
  const restartMutex = new Mutex();
  let session = null;
  let runner = null;
  let cancelRestart = null;
  let isForeground = true;

  function stopRunner() {
    cancelRestart?.();
    runner?.stop();
    runner = null;
  }

  async function startRunner() {
    const startedSession = session;
    const ownsData = session !== null && (await claimLocalData(database, session.accountId));
    await clearRejections(database);
    const summary = await readSyncSummary(database, { isPro: startedSession?.isPro ?? false });
    // A later call has replaced the session, and restarts again.
    if (session !== startedSession) {
      return;
    }
    if (ownsData && summary.isEnabled) {
      store.updateState(summary);
      runner = startSyncRunner(services, { session, store, isForeground });
      return;
    }
    const status = session !== null && !ownsData ? 'needsConsent' : 'off';
    store.updateState({ ...summary, status, pendingCount: 0 });
  }

  function handleStartFailure(error) {
    services.onError(error);
    store.updateState({ status: session === null ? 'off' : 'error' });
    cancelRestart = services.startTimer(() => restartAfter(), RESTART_DELAY_MS);
  }

  /** Runs `task` while nothing syncs, then syncs the current session if it may. */
  function restartAfter(task) {
    stopRunner();
    return restartMutex.runExclusive(async () => {
      stopRunner();
      try {
        await task?.();
      } finally {
        await startRunner().catch(handleStartFailure);
      }
    });
  }

  async function requestRun() {
    await restartMutex.waitForUnlock();
    await runner?.requestRun();
  }

  function requireSession() {
    if (session === null || store.getState().status === 'needsConsent') {
      throw new Error("Sharing requires a session whose account owns the device's data");
    }
    return session;
  }

  /** Runs `task` unless the account has signed out since the request that led to it. */
  function restartForAccount(accountId, task) {
    return restartAfter(() => session?.accountId === accountId && task());
  }

  function resolveConsent(task) {
    const { accountId } = session;
    // The status check makes a second tap harmless.
    return restartAfter(() => store.getState().status === 'needsConsent' && task(accountId));
  }

  function storeEnabled(isEnabled) {
    return setSetting(database, 'syncEnabled', isEnabled);
  }

  async function createInvitation(listId) {
    requireSession();
    if (!store.getState().isEnabled) {
      await restartAfter(() => storeEnabled(true));
    }
    await requestRun();
    return api.sharing.createInvitation(listId);
  }

  async function joinList(codeText) {
    const { accountId } = requireSession();
    const code = parseInvitationCode(codeText);
    if (code === null) {
      const message = 'codeText contains no invitation code';
      throw new ApiError({ status: 404, code: 'invitation_not_found', message });
    }
    const { listId, role } = await api.sharing.acceptInvitation(code);
    await restartForAccount(accountId, async () => {
      await storeEnabled(true);
      if (role === 'guest') {
        await addJoinedList(database, listId);
      }
    });
    await requestRun();
    return { listId };
  }

  async function leaveList(listId) {
    const { accountId } = requireSession();
    await requestRun();
    // With sync stopped, no pull reports this removal as if another device had caused it.
    await restartForAccount(accountId, async () => {
      await api.sharing.removeMember(listId, accountId).catch((error) => {
        if (error.code !== 'list_not_found') {
          throw error;
        }
      });
      await removeLeftList(database, listId);
    });
  }

  async function removeMember(listId, accountId) {
    requireSession();
    await api.sharing.removeMember(listId, accountId);
    await requestRun();
  }

  async function refreshLostLists() {
    const { lostLists } = await readSyncSummary(database, { isPro: false });
    store.updateState({ lostLists });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async setSession(nextSession) {
      if (session === null || !isSameSession(session, nextSession)) {
        session = nextSession;
        await restartAfter();
      }
      await restartMutex.waitForUnlock();
    },

    setForeground(isNowForeground) {
      if (isNowForeground !== isForeground) {
        isForeground = isNowForeground;
        runner?.setForeground(isForeground);
      }
    },

    setEnabled: (isEnabled) => restartAfter(() => storeEnabled(isEnabled)),

    async syncNow() {
      if (store.getState().rejectedRecords.length > 0) {
        await clearRejections(database).catch(services.onError);
      }
      await requestRun();
    },

    getLocalOnlySummary: () => summarizeLocalOnlyData(database),

    signOut({ shouldRemoveData, isAccountDeleted }) {
      session = null;
      return restartAfter(() =>
        shouldRemoveData
          ? removeLocalData(database)
          : keepLocalData(database, { isAccountDeleted }),
      );
    },

    copyDataToAccount: () => resolveConsent((accountId) => copyLocalData(database, accountId)),

    removeOtherAccountData: () =>
      resolveConsent((nextAccountId) => removeLocalData(database, { nextAccountId })),

    createInvitation,
    joinList,
    leaveList,
    removeMember,

    async keepPrivateCopy(lostListId) {
      const result = await copyLostList(database, lostListId);
      await refreshLostLists();
      return result;
    },

    async dismissLostList(lostListId) {
      await deleteLostList(database, lostListId);
      await refreshLostLists();
    },

    stop() {
      session = null;
      stopRunner();
    },
  };
}
