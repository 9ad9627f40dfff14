import {
  addList,
  createApiError,
  getStatusAndPendingCount,
  startTestEngine,
} from '../../test/createTestEngine.js';
import { getLastSyncTime } from '../database/sync/serverState.js';

beforeEach(() => {
  vi.useFakeTimers({ now: 5000 });
});
afterEach(() => {
  vi.clearAllTimers();
  vi.useRealTimers();
});

test('a completed run is idle and stores its time', async () => {
  const { engine, database } = await startTestEngine();

  expect(engine.getState().status).toBe('idle');
  expect(await getLastSyncTime(database)).toBe(5000);
});

test('a burst of local changes is pushed in one request', async () => {
  const { database, api } = await startTestEngine();

  await addList(database);
  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  expect(api.sync.push.mock.calls.map(([records]) => records.length)).toEqual([2]);
});

test('notifications during a run lead to one more run', async () => {
  const { api, sockets } = await startTestEngine();
  const page = await api.sync.pull();
  api.sync.pull.mockClear();
  api.sync.pull.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 4000, page)),
  );

  for (let count = 0; count < 5; count += 1) {
    sockets[0].onmessage({ data: '{"type":"pull"}' });
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(api.sync.pull).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(4000);

  expect(api.sync.pull).toHaveBeenCalledTimes(2);
});

test('an idle device pulls every 60 seconds', async () => {
  const { api } = await startTestEngine();

  await vi.advanceTimersByTimeAsync(59_999);
  expect(api.sync.pull).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(60_001);

  expect(api.sync.pull).toHaveBeenCalledTimes(2);
});

test('returning to the foreground pulls', async () => {
  const { engine, api } = await startTestEngine();
  engine.setForeground(false);

  engine.setForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(api.sync.pull).toHaveBeenCalledTimes(1);
});

test('a change made offline is counted as pending', async () => {
  const { engine, database, networkStatus } = await startTestEngine();
  networkStatus.setIsOnline(false);

  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  expect(await getStatusAndPendingCount(engine, database)).toEqual({
    status: 'offline',
    pendingCount: 1,
  });
});

test('a change made offline is pushed on reconnection', async () => {
  const { engine, database, networkStatus } = await startTestEngine();
  networkStatus.setIsOnline(false);
  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  networkStatus.setIsOnline(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(await getStatusAndPendingCount(engine, database)).toEqual({
    status: 'idle',
    pendingCount: 0,
  });
});

test('a manual run rechecks a stale offline status', async () => {
  const { engine, networkStatus } = await startTestEngine();
  networkStatus.setIsOnline(false);
  networkStatus.recheck = async () => networkStatus.setIsOnline(true);

  await engine.syncNow();

  expect(engine.getState().status).toBe('idle');
});

test.each([
  [null, 'offline'],
  [401, 'needsSignIn'],
  [403, 'paused'],
  [503, 'error'],
])('HTTP status %s gives the status %s', async (httpStatus, expectedStatus) => {
  const { engine, api } = await startTestEngine();
  api.sync.pull.mockRejectedValue(createApiError(httpStatus));

  await engine.syncNow();

  expect(engine.getState().status).toBe(expectedStatus);
});

test.each([
  [0, [0, 500, 1500, 3500, 7500]],
  [0.5, [0, 750, 2250, 5250]],
])('with the jitter %d, a failing server is requested at %j ms', async (jitter, expectedTimes) => {
  const { engine, api } = await startTestEngine({ jitter });
  const attemptTimes = [];
  api.sync.pull.mockImplementation(async () => {
    attemptTimes.push(Date.now() - 5000);
    throw createApiError(500);
  });

  await engine.syncNow();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(attemptTimes).toEqual(expectedTimes);
});

test('edits neither bypass nor postpone the backoff of a failing server', async () => {
  const { database, api } = await startTestEngine();
  const attemptTimes = [];
  api.sync.push.mockImplementation(async () => {
    attemptTimes.push(Date.now() - 5000);
    throw createApiError(500);
  });

  for (let editCount = 0; editCount < 20; editCount += 1) {
    await addList(database);
    await vi.advanceTimersByTimeAsync(100);
  }

  expect(attemptTimes).toEqual([30, 530, 1530]);
});

test('in the background, a failing server is not retried without a pending change', async () => {
  const { engine, api } = await startTestEngine();
  api.sync.pull.mockRejectedValue(createApiError(500));
  await engine.syncNow();

  engine.setForeground(false);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.pull).toHaveBeenCalledTimes(1);
});

test('in the background, a pending change is retried until it is pushed', async () => {
  const { engine, database, api } = await startTestEngine();
  api.sync.pull.mockRejectedValueOnce(createApiError(500));
  await engine.syncNow();
  engine.setForeground(false);
  api.sync.push.mockRejectedValueOnce(createApiError(500));

  await addList(database);
  await vi.advanceTimersByTimeAsync(1000);

  expect(await getStatusAndPendingCount(engine, database)).toEqual({
    status: 'idle',
    pendingCount: 0,
  });
});

test('a response that is delayed by an hour does not backdate the next edit', async () => {
  const { engine, database, api } = await startTestEngine();
  const page = await api.sync.pull();
  api.sync.pull.mockImplementationOnce(async () => {
    vi.setSystemTime(3_605_000);
    return page;
  });
  await engine.syncNow();

  const list = await addList(database);

  expect(list.updatedAt).toBe(3_605_000);
});

test('nothing is sent after a 401', async () => {
  const { engine, database, api } = await startTestEngine();
  api.sync.pull.mockRejectedValue(createApiError(401));
  await engine.syncNow();

  await addList(database);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.push).not.toHaveBeenCalled();
});

test('the token goes in the first WebSocket message, not in the URL', async () => {
  const { sockets } = await startTestEngine();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/sync/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('a closed WebSocket is reopened', async () => {
  const { sockets } = await startTestEngine();

  sockets[0].onclose({ code: 1006 });
  await vi.advanceTimersByTimeAsync(500);

  expect(sockets).toHaveLength(2);
});

test('the WebSocket is closed in the background', async () => {
  const { engine, sockets } = await startTestEngine();

  engine.setForeground(false);

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
