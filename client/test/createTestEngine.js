import { createList } from '../src/database/lists/lists.js';
import { getPendingCount } from '../src/database/sync/pendingRecords.js';
import { ApiError } from '../src/services/api/ApiError.js';
import { createSyncEngine } from '../src/sync/createSyncEngine.js';
import { createFakeNetworkStatus } from './createFakeNetworkStatus.js';
import { createTestDatabase } from './createTestDatabase.js';
import { createPullResponse, createPushResponse } from './syncFixtures.js';

export const SESSION = { accountId: 'account', token: 'secret', isPro: true };

export function createApiError(status) {
  return new ApiError({ status, code: 'failure', message: 'failure' });
}

function createMockApi() {
  return {
    baseUrl: 'https://api.test',
    sync: {
      push: vi.fn(async () => createPushResponse()),
      pull: vi.fn(async () => createPullResponse()),
    },
  };
}

/** Returns a sync engine without a session, on real SQLite, with the mocks that it calls. */
export async function createTestEngine({ api = createMockApi(), jitter = 0 } = {}) {
  const database = await createTestDatabase();
  const networkStatus = createFakeNetworkStatus(true);
  const sockets = [];
  const onError = vi.fn();
  const engine = createSyncEngine({
    database,
    api,
    networkStatus,
    onError,
    getRandom: () => jitter,
    createWebSocket(url) {
      sockets.push({ url, send: vi.fn(), close: vi.fn() });
      return sockets.at(-1);
    },
  });
  return { engine, database, api, networkStatus, sockets, onError };
}

/** As `createTestEngine`, after the first sync of `SESSION` and with the pull mock cleared. */
export async function startTestEngine(options) {
  const context = await createTestEngine(options);
  await context.engine.setSession(SESSION);
  await context.engine.syncNow();
  context.api.sync.pull.mockClear();
  return context;
}

export function addList(database) {
  const fields = { name: 'Trip', type: 'travel', budgetMinor: null, currency: 'USD' };
  return createList(database, fields, { isPro: true });
}

export async function getStatusAndPendingCount(engine, database) {
  const { status, canPushOwnRecords } = engine.getState();
  return { status, pendingCount: await getPendingCount(database, { canPushOwnRecords }) };
}
