import { getRetryDelayMs } from './timers.js';

// Lets the screen read its own change from the database before the push does.
export const LOCAL_CHANGE_DELAY_MS = 30;
// Covers a lost notification and a renewed subscription, which sends none.
const POLL_INTERVAL_MS = 60_000;

const RUN = { action: 'run' };
const WAIT = { action: 'wait' };
const STOP = { action: 'stop' };

function scheduleRun(delayMs) {
  return { action: 'schedule', delayMs };
}

/** False for a free account without a shared list, which has nothing that the server would sync. */
export function isSyncAvailable({ isPro, canPushOwnRecords, hasJoinedList, ownsSharedList }) {
  return isPro || canPushOwnRecords || hasJoinedList || ownsSharedList;
}

/** True while the WebSocket should be open. */
export function shouldConnect(state) {
  return state.isForeground && state.isOnline && isSyncAvailable(state);
}

/**
 * Decides what the runner does in `state`, whose fields `createRunnerState` describes: 'run' now,
 * 'schedule' a run after `delayMs`, 'wait' for the next event, or 'stop'. The first match applies.
 */
export function getNextStep(state) {
  const hasPendingChanges = state.pendingCount > 0;
  const isBackingOff = state.failureCount > 0;

  if (state.status === 'needsSignIn') {
    return STOP;
  }
  if (state.isRunning) {
    return WAIT;
  }
  if (state.isRunRequested) {
    return RUN;
  }
  // To limit power use, the background sends requests only to push.
  if (!state.isForeground && !hasPendingChanges) {
    return WAIT;
  }
  // Also where sync is unavailable: another device may have joined a list.
  if (state.hasResumed) {
    return RUN;
  }
  if (!isSyncAvailable(state)) {
    return WAIT;
  }
  // A failing server is retried on the backoff schedule, not on every edit.
  const isServerFailing = state.status === 'error' && isBackingOff;
  if (state.hasLocalChange && hasPendingChanges && !isServerFailing) {
    return RUN;
  }
  if (!state.isOnline) {
    return WAIT;
  }
  if (isBackingOff) {
    return scheduleRun(getRetryDelayMs(state.failureCount, state.jitter));
  }
  // A pull can add to the queue: a new epoch, a resumed list or a renewed subscription.
  if (state.status === 'idle' && hasPendingChanges) {
    return scheduleRun(LOCAL_CHANGE_DELAY_MS);
  }
  return state.isForeground ? scheduleRun(POLL_INTERVAL_MS) : WAIT;
}
