import { createWorkerPool } from './createWorkerPool.js';
import { MediaError } from './MediaError.js';

const tasksUrl = new URL('../../test/workerTasks.js', import.meta.url);
const pool = createWorkerPool({ tasksUrl, threadCount: 1, maxRequestCount: 1 });
afterAll(() => pool.close());

function createSharedInteger() {
  return new Int32Array(new SharedArrayBuffer(4));
}

/**
 * Occupies the only thread. Returns a function that aborts the task and waits for its rejection.
 */
async function startBlockingTask() {
  const controller = new AbortController();
  const input = createSharedInteger();
  const task = pool.runTask('runUntilAborted', { input, signal: controller.signal });
  await vi.waitUntil(() => Atomics.load(input, 0) === 1, { timeout: 30_000 });
  return (reason) => {
    controller.abort(reason);
    return task.catch((error) => error);
  };
}

test('an aborted task rejects with the reason of its signal', async () => {
  const abortTask = await startBlockingTask();

  expect(await abortTask('timeout')).toBe('timeout');
});

test('aborting a running task frees its thread without replacing it', async () => {
  const threadId = await pool.runTask('getThreadId', {});
  const abortTask = await startBlockingTask();

  await abortTask();

  expect(await pool.runTask('getThreadId', {})).toBe(threadId);
});

test('a task aborted while queued never runs', async () => {
  const abortRunningTask = await startBlockingTask();
  const controller = new AbortController();
  const counter = createSharedInteger();
  const task = pool.runTask('incrementCounter', { input: counter, signal: controller.signal });

  controller.abort();
  await Promise.allSettled([task, abortRunningTask()]);
  await pool.runTask('getThreadId', {});

  expect(counter[0]).toBe(0);
});

test('a MediaError keeps its class and code across threads', async () => {
  const error = await pool.runTask('rejectMedia', {}).catch((rejection) => rejection);

  expect(error).toStrictEqual(new MediaError('invalid_media', 'body is not a JPEG'));
});

test('a request over maxRequestCount is rejected with 503', async () => {
  const [, second] = await Promise.allSettled([
    pool.admitRequest(async () => 'first'),
    pool.admitRequest(async () => 'second'),
  ]);

  expect(second.reason).toMatchObject({ statusCode: 503, code: 'ai_busy' });
});

test('a failed request releases its queue slot', async () => {
  await Promise.allSettled([pool.admitRequest(() => pool.runTask('rejectMedia', {}))]);

  expect(await pool.admitRequest(async () => 'admitted')).toBe('admitted');
});

test('a module that fails to load rejects the task', async () => {
  const missingUrl = new URL('./missing.js', import.meta.url);
  const failingPool = createWorkerPool({
    tasksUrl: missingUrl,
    threadCount: 1,
    maxRequestCount: 1,
  });
  onTestFinished(failingPool.close);

  await expect(failingPool.runTask('getThreadId', {})).rejects.toThrow('missing.js');
});
