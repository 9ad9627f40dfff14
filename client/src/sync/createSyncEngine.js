import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { claimLocalData } from '../database/account/accountData.js';
import { clearRejections } from '../database/sync/pendingRecords.js';
import { createRunnerState, readStoredState } from './runnerState.js';
import { startSyncRunner } from './startSyncRunner.js';
import { getIsSyncEnabled, setIsSyncEnabled } from './syncSetting.js';
import { createTimer, startSystemTimer } from './timers.js';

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

/** Resolves to `{ storedState }` if `session` may sync, and otherwise to `{ status }`. */
async function prepareSync(database, session) {
  if (session === null) {
    return { status: 'off' };
  }
  if (!(await claimLocalData(database, session.accountId))) {
    return { status: 'needsConsent' };
  }
  if (!(await getIsSyncEnabled(database))) {
    return { status: 'off' };
  }
  await clearRejections(database);
  return { storedState: await readStoredState(database, { canPushOwnRecords: session.isPro }) };
}

/**
 * Starts and stops the runner that keeps `database` in sync for the signed-in account. Besides
 * `database`, `api`, `networkStatus` and `createWebSocket`, `options` may replace any of
 * `DEFAULT_SERVICES`. docs/sync.md describes the state and the methods.
 */
export function createSyncEngine(options) {
  const services = { ...DEFAULT_SERVICES, ...options };
  const { database, networkStatus } = services;
  const store = createStore(() => ({ status: 'off', canPushOwnRecords: false }));
  const restartMutex = new Mutex();
  const restartTimer = createTimer(services.startTimer, restartRunner);
  let session = null;
  let runner = null;
  let isForeground = true;

  function stopRunner() {
    restartTimer.cancel();
    runner?.stop();
    runner = null;
  }

  async function startRunner() {
    const preparedSession = session;
    const { status, storedState } = await prepareSync(database, session).catch((error) => {
      services.onError(error);
      return { status: 'error' };
    });
    // A later call has replaced the session.
    if (session !== preparedSession) {
      return;
    }
    if (storedState) {
      const isOnline = networkStatus.isOnline();
      const { isPro } = session;
      const initialState = createRunnerState({ isPro, isForeground, isOnline, storedState });
      runner = startSyncRunner(services, { session, initialState, onChange: store.setState });
      return;
    }
    store.setState({ status, canPushOwnRecords: false });
    if (status === 'error') {
      restartTimer.schedule(RESTART_DELAY_MS);
    }
  }

  /** Stops the runner, runs `task`, then starts a runner if the current session may sync. */
  function runWhileStopped(task) {
    stopRunner();
    return restartMutex.runExclusive(async () => {
      // The previous holder of the mutex may have started a runner.
      stopRunner();
      try {
        await task();
      } finally {
        await startRunner();
      }
    });
  }

  function restartRunner() {
    return runWhileStopped(() => {});
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getAccountId: () => session?.accountId ?? null,
    runWhileStopped,

    async setSession(nextSession) {
      if (!isSameSession(session, nextSession)) {
        session = nextSession;
        await restartRunner();
      }
      await restartMutex.waitForUnlock();
    },

    setForeground(isNowForeground) {
      if (isNowForeground !== isForeground) {
        isForeground = isNowForeground;
        runner?.setForeground(isForeground);
      }
    },

    setEnabled: (isEnabled) => runWhileStopped(() => setIsSyncEnabled(database, isEnabled)),

    async syncNow() {
      // Only a phone has `recheck`, because only its network status can be stale.
      await networkStatus.recheck?.();
      await clearRejections(database).catch(services.onError);
      await restartMutex.waitForUnlock();
      await runner?.syncNow();
    },

    stop() {
      session = null;
      stopRunner();
    },
  };
}
