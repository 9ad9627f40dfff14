import { createKeyedSemaphore } from './createKeyedSemaphore.js';

function createBlockedSemaphore(options) {
  const semaphore = createKeyedSemaphore({ description: 'Calls', concurrency: 1, ...options });
  semaphore.runExclusive('blocked', () => new Promise(() => {}));
  return semaphore;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a blocked key does not delay another key', async () => {
  const semaphore = createBlockedSemaphore();

  expect(await semaphore.runExclusive('other', () => 'result')).toBe('result');
});

test('a caller gets 429 after waiting for 15 seconds', async () => {
  const semaphore = createBlockedSemaphore();
  const errorPromise = semaphore.runExclusive('blocked', () => {}).catch((error) => error);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject({ statusCode: 429, retryAfterSeconds: 5 });
});

test('a caller behind maxWaitingCount others gets 429 at once', async () => {
  const semaphore = createBlockedSemaphore({ maxWaitingCount: 0 });

  await expect(semaphore.runExclusive('blocked', () => {})).rejects.toMatchObject({
    statusCode: 429,
  });
});

test('a callback that throws releases its key', async () => {
  const semaphore = createKeyedSemaphore({ description: 'Calls', concurrency: 1 });
  semaphore.runExclusive('key', () => Promise.reject(new Error('Failed'))).catch(() => {});

  expect(await semaphore.runExclusive('key', () => 'result')).toBe('result');
});
