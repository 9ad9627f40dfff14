import { attemptSync } from './attemptSync.js';
import { createLiveConnection } from './createLiveConnection.js';
import { getNextStep, isSyncAvailable, shouldConnect } from './getNextStep.js';
import { getRunEndChanges, getRunStartChanges, readStoredState } from './runnerState.js';
import { subscribeToLocalChanges } from './subscribeToLocalChanges.js';
import { createTimer } from './timers.js';

/**
 * Syncs one `session` until `stop`. Each event updates the state, after which the runner performs
 * what `getNextStep` decides. `onChange` receives `{ status, canPushOwnRecords }`.
 */
export function startSyncRunner(services, { session, initialState, onChange }) {
  const { accountId, token } = session;
  const { database, networkStatus } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const requestRun = () => updateState({ isRunRequested: true });
  const runTimer = createTimer(services.startTimer, requestRun);
  const connection = createLiveConnection(services, { token, onNotify: requestRun });
  // The resolve functions of the `syncNow` calls that wait for the next run.
  const nextRunResolvers = [];
  let state = initialState;

  function updateState(changes) {
    if (signal.aborted) {
      return;
    }
    state = { ...state, ...changes, isOnline: networkStatus.isOnline() };
    const status = isSyncAvailable(state) ? state.status : 'off';
    onChange({ status, canPushOwnRecords: state.canPushOwnRecords });
    performStep(getNextStep(state));
  }

  function performStep({ action, delayMs }) {
    if (action === 'schedule') {
      runTimer.schedule(delayMs);
      return;
    }
    runTimer.cancel();
    if (action === 'run') {
      const resolvers = nextRunResolvers.splice(0);
      runSync().finally(() => resolvers.forEach((resolve) => resolve()));
    } else if (action === 'stop') {
      stop();
    }
  }

  async function runSync() {
    updateState(getRunStartChanges(state));
    const { canPushOwnRecords, timeoutCount } = state;
    const socketId = connection.getSocketId();
    const options = { accountId, token, socketId, canPushOwnRecords, timeoutCount, signal };
    const result = await attemptSync(services, options);
    if (signal.aborted) {
      return;
    }

    updateState({ canPushOwnRecords: result.canPushOwnRecords ?? canPushOwnRecords });
    if (canPushOwnRecords && !state.canPushOwnRecords) {
      services.onForbidden();
    }
    const storedState = await readStoredState(database, state).catch(services.onError);
    const jitter = services.getRandom();
    updateState({ ...storedState, ...getRunEndChanges(state, result), jitter });

    if (shouldConnect(state) && !signal.aborted) {
      connection.open();
    } else {
      connection.close();
    }
  }

  async function handleLocalChange() {
    if (isSyncAvailable(state)) {
      const storedState = await readStoredState(database, state).catch(services.onError);
      updateState({ ...storedState, hasLocalChange: true });
    }
  }

  function resumeSync(changes) {
    // A socket that was open before a network change or a suspension may be half-open.
    connection.close();
    updateState({ ...changes, hasResumed: true, failureCount: 0 });
  }

  /** Resolves when a run that starts after this call has ended, or can no longer start. */
  async function syncNow() {
    if (!signal.aborted) {
      await new Promise((resolve) => {
        nextRunResolvers.push(resolve);
        updateState({ status: 'syncing', isRunRequested: true });
      });
    }
  }

  /** Takes effect at once: no response is stored and `onChange` is not called after this call. */
  function stop() {
    abortController.abort();
    unsubscribeNetwork();
    unsubscribeLocalChanges();
    runTimer.cancel();
    connection.close();
    nextRunResolvers.splice(0).forEach((resolve) => resolve());
  }

  const unsubscribeNetwork = networkStatus.subscribe(() => resumeSync());
  const unsubscribeLocalChanges = subscribeToLocalChanges(services, handleLocalChange);
  performStep(getNextStep(state));

  return { syncNow, setForeground: (isForeground) => resumeSync({ isForeground }), stop };
}
