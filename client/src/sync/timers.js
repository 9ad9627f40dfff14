const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Calls `callback` after `delayMs`. Returns the function that cancels the call. */
export function startSystemTimer(callback, delayMs) {
  const timeout = setTimeout(callback, delayMs);
  return () => clearTimeout(timeout);
}

/** A one-shot timer for `callback`. `startTimer` has the signature of `startSystemTimer`. */
export function createTimer(startTimer, callback) {
  let scheduledCall = null;

  function cancel() {
    scheduledCall?.cancel();
    scheduledCall = null;
  }

  function handleTimeout() {
    scheduledCall = null;
    callback();
  }

  /** Replaces a scheduled call, except one with the same `delayMs`, which keeps its deadline. */
  function schedule(delayMs) {
    if (scheduledCall?.delayMs !== delayMs) {
      cancel();
      scheduledCall = { delayMs, cancel: startTimer(handleTimeout, delayMs) };
    }
  }

  return { schedule, cancel };
}

/**
 * Doubles with each consecutive failure. `jitter`, in [0, 1), spreads the delay over its upper
 * half, so that the clients of a restarted server do not all retry at once.
 */
export function getRetryDelayMs(failureCount, jitter) {
  const fullDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((fullDelayMs * (1 + jitter)) / 2);
}
