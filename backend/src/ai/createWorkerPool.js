import { Piscina } from 'piscina';
import { ApiError } from '../ApiError.js';
import { WORKER_HEAP_LIMITS } from '../workerHeapLimits.js';
import { MediaError } from './MediaError.js';

const BUSY_RETRY_AFTER_SECONDS = 2;
const EXTRA_THREAD_IDLE_TIMEOUT_MS = 10_000;

/** Runs the exports of the module at `tasksUrl` in worker threads, behind a bounded queue. */
export function createWorkerPool({ tasksUrl, threadCount, tasksPerThread = 1, maxRequestCount }) {
  const piscina = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    name: 'handleTask',
    workerData: { tasksUrl: tasksUrl.href },
    // The first thread is never terminated, so its models stay loaded. Each further one holds a
    // copy of them, and so lasts only while it has work.
    minThreads: 1,
    maxThreads: threadCount,
    concurrentTasksPerWorker: tasksPerThread,
    idleTimeout: EXTRA_THREAD_IDLE_TIMEOUT_MS,
    stricterFIFO: true,
    resourceLimits: WORKER_HEAP_LIMITS,
  });
  let requestCount = 0;

  /**
   * Runs `callback`, which may start several tasks, or rejects immediately when the queue is full.
   */
  async function admitRequest(callback) {
    if (requestCount >= maxRequestCount) {
      throw new ApiError(503, 'ai_busy', `The queue is full at ${maxRequestCount} requests`, {
        retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
      });
    }
    requestCount += 1;
    try {
      return await callback();
    } finally {
      requestCount -= 1;
    }
  }

  /**
   * Rejects as soon as `signal` aborts, and notifies the task through a shared flag. Piscina's own
   * `signal` option terminates the thread instead, which unloads its models and, during an ONNX
   * inference, aborts the whole process.
   */
  async function runTask(taskName, { input, options, signal }) {
    signal?.throwIfAborted();
    const abortFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
    const { result, mediaError } = await new Promise((resolve, reject) => {
      function abortTask() {
        Atomics.store(abortFlag, 0, 1);
        reject(signal.reason);
      }
      signal?.addEventListener('abort', abortTask);
      piscina
        .run({ taskName, input, options, abortFlag })
        .then(resolve, reject)
        .finally(() => signal?.removeEventListener('abort', abortTask));
    });
    if (mediaError) {
      throw new MediaError(mediaError.code, mediaError.message);
    }
    return result;
  }

  return { admitRequest, runTask, close: () => piscina.close() };
}
