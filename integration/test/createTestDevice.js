import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import { listItems } from '../../client/src/database/items/items.js';
import { listListSummaries } from '../../client/src/database/lists/lists.js';
import { ApiError } from '../../client/src/services/api/ApiError.js';
import { createApiClient } from '../../client/src/services/api/createApiClient.js';
import { createSqliteConnection } from '../../client/test/createSqliteConnection.js';
import { createTestDatabase } from '../../client/test/createTestDatabase.js';
import { createDeviceEngine } from './createDeviceEngine.js';

// Without timers and notifications, a device syncs only when a test calls `sync`.
const MANUAL_SERVICES = {
  startTimer: () => () => {},
  createWebSocket: () => ({ close: () => {} }),
};
const LIVE_SERVICES = { createWebSocket: (url) => new WebSocket(url) };

export function createNetworkError() {
  return new ApiError({ status: null, code: 'network_error', message: 'Network Error' });
}

function createNetworkStatus(device) {
  const listeners = new Set();
  return {
    isOnline: () => device.isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach((listener) => listener()),
  };
}

/** Passes each sync request through `device.interceptRequest({ name, argument, send })`. */
function createInterceptedApi(device, baseUrl) {
  const api = createApiClient({ baseUrl, getToken: async () => device.account?.token });
  const interceptCall = (name) => (argument, options) =>
    device.interceptRequest({ name, argument, send: () => api.sync[name](argument, options) });
  return { ...api, sync: { push: interceptCall('push'), pull: interceptCall('pull') } };
}

/**
 * Returns one app process's view of `connection`. Each write statement goes through
 * `device.beforeStatement(sql)`, which may throw. After `kill`, no call returns.
 */
function createProcessConnection(device, connection) {
  let isKilled = false;
  const wrapMethod = (method) => async (sql, parameters) => {
    if (isKilled) {
      return new Promise(() => {});
    }
    if (method === 'runAsync') {
      device.beforeStatement(sql);
    }
    return connection[method](sql, parameters);
  };
  const methods = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];
  return {
    ...Object.fromEntries(methods.map((method) => [method, wrapMethod(method)])),
    isKilled: () => isKilled,
    async kill() {
      isKilled = true;
      // ROLLBACK fails when no transaction is open.
      await connection.execAsync('ROLLBACK').catch(() => {});
    },
  };
}

/**
 * Returns the app's database and sync engine, connected to the backend at `baseUrl`. With `isLive`
 * the engine syncs automatically, as in the app. `services` replaces any of the engine's options.
 */
export async function createTestDevice({
  baseUrl,
  isLive = false,
  connection = createSqliteConnection(),
  createId = randomUUID,
  services,
}) {
  const device = {
    account: null,
    isPro: true,
    isOnline: true,
    clockErrorMs: 0,
    errors: [],
    interceptRequest: ({ send }) => send(),
    beforeStatement: () => {},
  };
  let processConnection;
  const networkStatus = createNetworkStatus(device);
  const getNow = () => Date.now() + device.clockErrorMs;

  async function launchApp() {
    processConnection = createProcessConnection(device, connection);
    device.database = await createTestDatabase({ connection: processConnection, createId, getNow });
    const engineOptions = {
      database: device.database,
      api: createInterceptedApi(device, baseUrl),
      networkStatus,
      onError: (error) => device.errors.push(error),
      ...(isLive ? LIVE_SERVICES : MANUAL_SERVICES),
      ...services,
    };
    const isProcessKilled = processConnection.isKilled;
    device.engine = await createDeviceEngine(engineOptions, { isProcessKilled });
  }

  device.sync = () => device.engine.syncNow();
  device.getState = () => device.engine.getState();

  /** Resolves when the first sync has ended. */
  device.signIn = async (account, { isPro = true } = {}) => {
    Object.assign(device, { account, isPro });
    await device.engine.setSession({ accountId: account.accountId, token: account.token, isPro });
    await device.sync();
  };

  device.signOut = (options) => {
    device.account = null;
    return device.engine.signOut({ shouldRemoveData: false, ...options });
  };

  device.setOnline = (isOnline) => {
    device.isOnline = isOnline;
    networkStatus.notifyListeners();
  };

  /** Keeps only what SQLite has committed. */
  device.restart = async () => {
    device.engine.stop();
    await processConnection.kill();
    await launchApp();
    if (device.account) {
      await device.signIn(device.account, { isPro: device.isPro });
    }
  };

  device.getListNames = async () => {
    const lists = await listListSummaries(device.database);
    return lists.map(({ name }) => name).sort();
  };

  device.getItemNames = async (listId) => {
    const items = await listItems(device.database, listId);
    return items.map(({ name }) => name).sort();
  };

  device.close = async () => {
    device.engine.stop();
    await processConnection.kill();
    await connection.closeAsync();
  };

  await launchApp();
  return device;
}
