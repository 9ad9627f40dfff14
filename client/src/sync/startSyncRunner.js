import { Mutex } from 'async-mutex';

import { RECORD_TABLES } from '../database/core/recordTables.js';
import { readSyncSummary } from '../database/sync/readSyncSummary.js';
import { pauseSharedLists } from '../database/sharing/sharedLists.js';
import { ApiError } from '../services/api/ApiError.js';
import { exchangeChanges } from './exchangeChanges.js';
import { openLiveConnection } from './openLiveConnection.js';
import { getRetryDelayMs } from './timers.js';

// Lets the screen read its own change from the database before the push does.
const LOCAL_CHANGE_DELAY_MS = 30;
// Covers a lost notification and a renewed subscription, which sends none.
const POLL_INTERVAL_MS = 60_000;

const SYNCED_TABLES = [...Object.values(RECORD_TABLES), 'tombstones'];
const STATUS_BY_HTTP_STATUS = { 401: 'needsSignIn', 403: 'paused' };

function getFailureStatus(error) {
  if (!(error instanceof ApiError)) {
    return 'error';
  }
  return error.status === null ? 'offline' : (STATUS_BY_HTTP_STATUS[error.status] ?? 'error');
}

/** Syncs one `session` until `stop`: decides when to run, and reports each outcome to `store`. */
export function startSyncRunner(services, { session, store, isForeground: isInitiallyForeground }) {
  const { database, networkStatus, startTimer, getRandom } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const mutex = new Mutex();

  let isForeground = isInitiallyForeground;
  let isPro = session.isPro;
  let status = 'syncing';
  let failureCount = 0;
  let timeoutCount = 0;
  let queuedRun = null;
  let cancelNextRun = null;
  let cancelLocalChange = null;
  let closeConnection = null;

  /** A free account without a joined list only asks whether another device has joined one. */
  function isActive(sharedLists = store.getState().sharedLists) {
    const hasJoinedList = Object.values(sharedLists).some(({ role }) => role === 'guest');
    return session.isPro || isPro || hasJoinedList;
  }

  function publishState(summary) {
    if (!signal.aborted) {
      store.updateState({ ...summary, status: isActive(summary?.sharedLists) ? status : 'off' });
    }
  }

  async function refreshState() {
    publishState(await readSyncSummary(database, { isPro }).catch(services.onError));
  }

  function updateConnection() {
    const isLive = isForeground && networkStatus.isOnline() && status !== 'needsSignIn';
    if (isLive && isActive() && !signal.aborted) {
      closeConnection ??= openLiveConnection(services, {
        token: session.token,
        onNotify: requestRun,
      });
    } else {
      closeConnection?.();
      closeConnection = null;
    }
  }

  function setServerEntitlement(isProOnServer) {
    if (isPro && !isProOnServer) {
      services.onForbidden();
    }
    isPro = isProOnServer;
  }

  /** Returns the status that the attempt ends in. */
  async function attemptSync() {
    if (!networkStatus.isOnline()) {
      return 'offline';
    }
    try {
      const result = await exchangeChanges(services, { ...session, isPro, timeoutCount, signal });
      timeoutCount = 0;
      setServerEntitlement(result.isPro);
      return 'idle';
    } catch (error) {
      if (signal.aborted) {
        return 'off';
      }
      if (error.status === 403) {
        setServerEntitlement(false);
        await pauseSharedLists(database).catch(services.onError);
      } else if (error.code === 'timeout') {
        timeoutCount += 1;
      } else if (!(error instanceof ApiError)) {
        services.onError(error);
      }
      return getFailureStatus(error);
    }
  }

  /** In the background, only a waiting change is worth the battery. */
  function shouldSync() {
    return isForeground || store.getState().pendingCount > 0;
  }

  /** Returns null when the next run waits for an event: foreground, reconnection or sign-in. */
  function getNextRunDelayMs() {
    if (!isActive() || !shouldSync() || !networkStatus.isOnline() || status === 'needsSignIn') {
      return null;
    }
    if (failureCount > 0) {
      return getRetryDelayMs(failureCount, getRandom());
    }
    // The pull can add to the queue: a new epoch, a resumed list or a renewed subscription.
    if (status === 'idle' && store.getState().pendingCount > 0) {
      return LOCAL_CHANGE_DELAY_MS;
    }
    return isForeground ? POLL_INTERVAL_MS : null;
  }

  function scheduleNextRun(delayMs) {
    cancelNextRun?.();
    cancelNextRun = delayMs === null ? null : startTimer(requestRun, delayMs);
  }

  async function runSync() {
    queuedRun = null;
    if (signal.aborted || status === 'needsSignIn') {
      return;
    }
    cancelNextRun?.();
    // A retry keeps showing its failure, so that the indicator does not flicker.
    if (status === 'idle') {
      status = 'syncing';
      publishState();
    }

    status = await attemptSync();
    if (signal.aborted) {
      return;
    }
    failureCount = status === 'offline' || status === 'error' ? failureCount + 1 : 0;
    await refreshState();
    updateConnection();

    scheduleNextRun(signal.aborted ? null : getNextRunDelayMs());
  }

  /** Resolves when a run that starts after this call has ended. Requests share a queued run. */
  function requestRun() {
    queuedRun ??= mutex.runExclusive(runSync);
    return queuedRun;
  }

  async function handleLocalChange() {
    cancelLocalChange = null;
    await refreshState();
    // A failing server is retried on the backoff schedule, not on every edit.
    const isRetryScheduled = status === 'error' && cancelNextRun !== null;
    if (store.getState().pendingCount > 0 && !isRetryScheduled) {
      await requestRun();
    }
  }

  /** A socket that was open before a network change or a suspension may be silently dead. */
  function resumeSync() {
    closeConnection?.();
    closeConnection = null;
    failureCount = 0;
    if (shouldSync()) {
      requestRun();
    } else {
      scheduleNextRun(null);
    }
  }

  const unsubscribeNetwork = networkStatus.subscribe(resumeSync);
  const unsubscribeDatabase = database.subscribe(({ tables, isRemote }) => {
    if (!isRemote && isActive() && tables.some((table) => SYNCED_TABLES.includes(table))) {
      cancelLocalChange ??= startTimer(handleLocalChange, LOCAL_CHANGE_DELAY_MS);
    }
  });

  publishState();
  requestRun();

  return {
    requestRun() {
      if (status !== 'needsSignIn') {
        status = 'syncing';
        publishState();
      }
      return requestRun();
    },

    setForeground(isNowForeground) {
      isForeground = isNowForeground;
      resumeSync();
    },

    /** Takes effect at once: no response is stored and no state is published after this call. */
    stop() {
      abortController.abort();
      unsubscribeNetwork();
      unsubscribeDatabase();
      cancelNextRun?.();
      cancelLocalChange?.();
      updateConnection();
    },
  };
}
