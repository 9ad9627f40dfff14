const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Calls `callback` after `delayMs`. Returns the function that cancels the call. */
export function startSystemTimer(callback, delayMs) {
  const timeout = setTimeout(callback, delayMs);
  return () => clearTimeout(timeout);
}

/**
 * Doubles with each consecutive failure. `random`, in [0, 1), spreads the delay over its upper
 * half, so that the clients of a restarted server do not all return at once.
 */
export function getRetryDelayMs(failureCount, random) {
  const fullDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return Math.round((fullDelayMs * (1 + random)) / 2);
}
