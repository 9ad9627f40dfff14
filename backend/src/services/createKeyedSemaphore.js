import { Semaphore, withTimeout } from 'async-mutex';
import { ApiError } from '../ApiError.js';

const WAIT_TIMEOUT_MS = 15_000;
const RETRY_AFTER_SECONDS = 5;

/**
 * Limits each key, such as an account id, to `concurrency` holders in this process. A caller gets a
 * 429 that names `description` after `WAIT_TIMEOUT_MS`, or at once behind `maxWaitingCount` others.
 */
export function createKeyedSemaphore({ description, concurrency, maxWaitingCount = Infinity }) {
  const entriesByKey = new Map();
  const limitError = new ApiError(
    429,
    'rate_limited',
    `${description} are limited to ${concurrency} at a time, and too many are waiting`,
    { retryAfterSeconds: RETRY_AFTER_SECONDS },
  );

  function createEntry() {
    const semaphore = withTimeout(new Semaphore(concurrency), WAIT_TIMEOUT_MS, limitError);
    return { semaphore, callerCount: 0 };
  }

  async function runExclusive(key, callback) {
    const entry = entriesByKey.get(key) ?? createEntry();
    if (entry.callerCount >= concurrency + maxWaitingCount) {
      throw limitError;
    }
    entriesByKey.set(key, entry);
    entry.callerCount += 1;
    try {
      return await entry.semaphore.runExclusive(() => callback());
    } finally {
      entry.callerCount -= 1;
      if (entry.callerCount === 0) {
        entriesByKey.delete(key);
      }
    }
  }

  return { runExclusive };
}
