import { Piscina } from 'piscina';
import { ApiError } from '../ApiError.js';
import { WORKER_HEAP_LIMITS } from '../workerHeapLimits.js';

// One account runs at most one push and one export, and each task holds one connection.
const TASK_CONCURRENCY = 6;
const IDLE_TIMEOUT_MS = 60_000;

/** One thread with its own connections, for work that would occupy the main thread or its pool. */
export function createDatabaseWorker(databaseUrl) {
  const piscina = new Piscina({
    filename: new URL('./databaseWorker.js', import.meta.url).href,
    name: 'handleTask',
    workerData: { databaseUrl },
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: TASK_CONCURRENCY,
    resourceLimits: WORKER_HEAP_LIMITS,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Piscina would otherwise block the idle thread, and its database connections with it.
    atomics: 'disabled',
  });

  /** `taskName` is a key of `TASKS` in databaseWorker.js. */
  async function runTask(taskName, request) {
    const { result, apiError } = await piscina.run({ taskName, request });
    if (apiError) {
      throw new ApiError(apiError.statusCode, apiError.code, apiError.message);
    }
    return result;
  }

  return { runTask, close: () => piscina.close() };
}
