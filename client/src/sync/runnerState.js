import { listUnsentListDeletions } from '../database/sharing/ownSharedLists.js';
import { getSharedLists, includesJoinedList } from '../database/sharing/sharedLists.js';
import { getPendingCount } from '../database/sync/pendingRecords.js';

const RETRIED_STATUSES = ['offline', 'error'];

/** Returns the fields of the runner's state that are stored in `database`. */
export async function readStoredState(database, { canPushOwnRecords }) {
  const [pushableCount, unpushableDeletions, sharedLists] = await Promise.all([
    getPendingCount(database, { canPushOwnRecords }),
    canPushOwnRecords ? [] : listUnsentListDeletions(database),
    getSharedLists(database),
  ]);
  return {
    pendingCount: pushableCount + unpushableDeletions.length,
    hasJoinedList: includesJoinedList(sharedLists),
    ownsSharedList: Object.values(sharedLists).some(({ role }) => role === 'owner'),
  };
}

/** The state before the first run. `storedState` is a result of `readStoredState`. */
export function createRunnerState({ isPro, isForeground, isOnline, storedState }) {
  return {
    status: 'syncing',
    isRunning: false,
    isForeground,
    isOnline,
    ...storedState,

    // The session's value, which is constant: a change restarts the runner.
    isPro,
    // Whether the server accepts more than changes to joined lists. Each run updates it, because
    // the session's entitlement can be outdated or compared with a wrong clock.
    canPushOwnRecords: isPro,

    // Events since the last run started. A request is a manual run, a notification or a timer.
    isRunRequested: true,
    // The network status or the app state has changed.
    hasResumed: false,
    hasLocalChange: false,

    // Consecutive failures set the backoff delay, and timeouts reduce the request size.
    failureCount: 0,
    timeoutCount: 0,
    // In [0, 1). Generated once for each run, so that the backoff delay is constant until the next.
    jitter: 0,
  };
}

/** Returns the fields of `state` that change when a run starts. */
export function getRunStartChanges({ status }) {
  return {
    // A retry keeps its failure status, so that the indicator does not flicker.
    status: status === 'idle' ? 'syncing' : status,
    isRunning: true,
    isRunRequested: false,
    hasResumed: false,
    hasLocalChange: false,
  };
}

/** Returns the fields of `state` that change when a run ends with a result of `attemptSync`. */
export function getRunEndChanges(state, { status, isTimeout }) {
  const timeoutCount = isTimeout ? state.timeoutCount + 1 : state.timeoutCount;
  return {
    status,
    isRunning: false,
    failureCount: RETRIED_STATUSES.includes(status) ? state.failureCount + 1 : 0,
    timeoutCount: status === 'idle' ? 0 : timeoutCount,
  };
}
