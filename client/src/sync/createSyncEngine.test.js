import { createTestDatabase } from '../../test/createTestDatabase.js';
import { createList } from '../database/lists/lists.js';
import { getLastSyncTime, getPendingCount } from '../database/sync/syncQueries.js';
import { ApiError } from '../services/api/ApiError.js';
import { createSyncEngine } from './createSyncEngine.js';

const SESSION = { accountId: 'account', token: 'secret', isPro: true };

function createApi() {
  const createResponse = (fields) => ({ epoch: 'epoch', serverTime: Date.now(), ...fields });
  const emptyPage = { records: [], sharedLists: [], removalReasons: {}, hasMore: false };
  return {
    baseUrl: 'https://api.test',
    sync: {
      push: vi.fn(async () => createResponse({ rejected: [] })),
      pull: vi.fn(async () => createResponse({ ...emptyPage, isPro: true, cursor: 'epoch.0' })),
    },
  };
}

function createApiError(status) {
  return new ApiError({ status, code: 'failure', message: 'failure' });
}

/** Returns an engine that has synced once, with its calls to `api` forgotten. */
async function startEngine({ random = 0 } = {}) {
  const database = await createTestDatabase();
  const api = createApi();
  const sockets = [];
  const network = { isOnline: true };
  const engine = createSyncEngine({
    database,
    api,
    getRandom: () => random,
    networkStatus: {
      isOnline: () => network.isOnline,
      subscribe(listener) {
        network.notify = listener;
        return () => {};
      },
    },
    createWebSocket(url) {
      sockets.push({ url, send: vi.fn(), close: vi.fn() });
      return sockets.at(-1);
    },
  });
  await engine.setSession(SESSION);
  await engine.syncNow();
  api.sync.pull.mockClear();
  return { engine, database, api, sockets, network };
}

function addList(database) {
  const fields = { name: 'Trip', type: 'travel', budgetMinor: null, currency: 'USD' };
  return createList(database, fields, { isPro: true });
}

async function getStatusAndPendingCount(engine, database) {
  const { status, canPushOwnRecords } = engine.getState();
  return { status, pendingCount: await getPendingCount(database, { canPushOwnRecords }) };
}

beforeEach(() => {
  vi.useFakeTimers({ now: 5000 });
});
afterEach(() => {
  vi.clearAllTimers();
  vi.useRealTimers();
});

test('a completed run is idle and has its time', async () => {
  const { engine, database } = await startEngine();

  expect(engine.getState().status).toBe('idle');
  expect(await getLastSyncTime(database)).toBe(5000);
});

test('quick local changes are pushed together', async () => {
  const { database, api } = await startEngine();

  await addList(database);
  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  expect(api.sync.push.mock.calls.map(([records]) => records.length)).toEqual([2]);
});

test('notifications during a run lead to one more run', async () => {
  const { api, sockets } = await startEngine();
  const page = await api.sync.pull();
  api.sync.pull.mockClear();
  api.sync.pull.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 4000, page)),
  );

  for (let count = 0; count < 5; count += 1) {
    sockets[0].onmessage();
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(api.sync.pull).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(4000);

  expect(api.sync.pull).toHaveBeenCalledTimes(2);
});

test('returning to the foreground pulls', async () => {
  const { engine, api } = await startEngine();
  engine.setForeground(false);

  engine.setForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(api.sync.pull).toHaveBeenCalledTimes(1);
});

test('a change made offline is counted as pending', async () => {
  const { engine, database, network } = await startEngine();
  network.isOnline = false;

  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  expect(await getStatusAndPendingCount(engine, database)).toEqual({
    status: 'offline',
    pendingCount: 1,
  });
});

test('a change made offline is pushed on reconnection', async () => {
  const { engine, database, network } = await startEngine();
  network.isOnline = false;
  await addList(database);
  await vi.advanceTimersByTimeAsync(100);

  network.isOnline = true;
  network.notify();
  await vi.advanceTimersByTimeAsync(0);

  expect(await getStatusAndPendingCount(engine, database)).toEqual({
    status: 'idle',
    pendingCount: 0,
  });
});

test.each([
  [null, 'offline'],
  [401, 'needsSignIn'],
  [403, 'paused'],
  [503, 'error'],
])('HTTP status %s gives the status %s', async (httpStatus, expectedStatus) => {
  const { engine, api } = await startEngine();
  api.sync.pull.mockRejectedValue(createApiError(httpStatus));

  await engine.syncNow();

  expect(engine.getState().status).toBe(expectedStatus);
});

test.each([
  [0, [0, 500, 1500, 3500, 7500]],
  [0.5, [0, 750, 2250, 5250]],
])(
  'with the random value %d, a failing server is tried at %j ms',
  async (random, expectedTimes) => {
    const { engine, api } = await startEngine({ random });
    const attemptTimes = [];
    api.sync.pull.mockImplementation(async () => {
      attemptTimes.push(Date.now() - 5000);
      throw createApiError(500);
    });

    await engine.syncNow();
    await vi.advanceTimersByTimeAsync(10_000);

    expect(attemptTimes).toEqual(expectedTimes);
  },
);

test('in the background, a failing server is not retried while no change is waiting', async () => {
  const { engine, api } = await startEngine();
  api.sync.pull.mockRejectedValue(createApiError(500));
  await engine.syncNow();

  engine.setForeground(false);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.pull).toHaveBeenCalledTimes(1);
});

test('in the background, a waiting change is retried until it is pushed', async () => {
  const { engine, database, api } = await startEngine();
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
  const { engine, database, api } = await startEngine();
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
  const { engine, database, api } = await startEngine();
  api.sync.pull.mockRejectedValue(createApiError(401));
  await engine.syncNow();

  await addList(database);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.push).not.toHaveBeenCalled();
});

test('nothing is sent while sync is turned off', async () => {
  const { engine, database, api } = await startEngine();
  await engine.setEnabled(false);

  await addList(database);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(api.sync.push).not.toHaveBeenCalled();
});

test('the token goes in the first WebSocket message, not in the URL', async () => {
  const { sockets } = await startEngine();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/sync/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('a closed WebSocket is reopened', async () => {
  const { sockets } = await startEngine();

  sockets[0].onclose({ code: 1006 });
  await vi.advanceTimersByTimeAsync(500);

  expect(sockets).toHaveLength(2);
});
