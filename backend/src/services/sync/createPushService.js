import { Piscina } from 'piscina';
import { ApiError } from '../../ApiError.js';
import { WORKER_HEAP_LIMITS } from '../../workerHeapLimits.js';
import { createKeyedSemaphore } from '../createKeyedSemaphore.js';
import { pushRecords } from './pushRecords.js';

// About 20 records, which occupy the main thread for a millisecond or two.
const MAX_MAIN_THREAD_BODY_BYTES = 16 * 1024;
// A waiting push holds its body, also after its client has disconnected.
const MAX_WAITING_PUSH_COUNT = 4;
const WORKER_PUSH_CONCURRENCY = 4;
const WORKER_IDLE_TIMEOUT_MS = 10 * 60_000;

/** Stores one push of an account at a time, and a large one in a worker thread. */
export function createPushService({ pool, notifier, databaseUrl }) {
  // An account's pushes all lock its row, so each waiting one would hold a database connection.
  const semaphore = createKeyedSemaphore({
    description: 'Pushes of one account',
    concurrency: 1,
    maxWaitingCount: MAX_WAITING_PUSH_COUNT,
  });
  const piscina = new Piscina({
    filename: new URL('./pushWorker.js', import.meta.url).href,
    name: 'handlePush',
    workerData: { databaseUrl },
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: WORKER_PUSH_CONCURRENCY,
    resourceLimits: WORKER_HEAP_LIMITS,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    // Piscina would otherwise block the idle thread, and its database connections with it.
    atomics: 'disabled',
  });

  async function pushInWorker(request) {
    const { result, apiError } = await piscina.run(request);
    if (apiError) {
      throw new ApiError(apiError.statusCode, apiError.code, apiError.message);
    }
    return result;
  }

  function storePush({ account, body }) {
    const request = { account, body, serverTime: Date.now() };
    const isLarge = body.length > MAX_MAIN_THREAD_BODY_BYTES;
    return isLarge ? pushInWorker(request) : pushRecords(pool, request);
  }

  /** `body` holds the request's bytes. Returns the push response. */
  async function push({ account, body }) {
    const { response, memberIds } = await semaphore.runExclusive(account.id, () =>
      storePush({ account, body }),
    );
    notifier.publish(memberIds);
    return response;
  }

  return { push, close: () => piscina.close() };
}
