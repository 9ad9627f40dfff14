import { createTestBackend } from '../../backend/test/createTestBackend.js';
import { addItems } from '../../client/src/database/items/addItems.js';
import { createList } from '../../client/src/database/lists/lists.js';
import { purgeDeletedRecords } from '../../client/src/database/core/undo.js';
import { createTestDevice } from './createTestDevice.js';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const YEAR_MS = 365 * DAY_MS;
export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

export function createNames(count) {
  return Array.from({ length: count }, (_, index) => `Item ${index}`);
}

/** Returns `{ list, items }`. Each entry is a name or the fields of an item. */
export async function addList(device, name, entries = []) {
  const fields = { name, type: 'shopping', budgetMinor: null, currency: 'USD' };
  const list = await createList(device.database, fields, { isPro: true });
  const fullEntries = entries.map((entry) => (typeof entry === 'string' ? { name: entry } : entry));
  const { items } = await addItems(device.database, list.id, fullEntries);
  return { list, items };
}

export function endUndoWindow(device) {
  return device.database.write((transaction) => purgeDeletedRecords(transaction));
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

/**
 * Withholds the response to the device's next request of `name` until `release()`. The promise
 * `arrival` resolves when the server has responded.
 */
export function holdNextResponse(device, name) {
  let release;
  const releasePromise = new Promise((resolve) => {
    release = resolve;
  });
  const arrival = new Promise((resolve) => {
    const previousInterceptor = device.interceptRequest;
    device.interceptRequest = async (request) => {
      if (request.name !== name) {
        return request.send();
      }
      device.interceptRequest = previousInterceptor;
      const response = await request.send();
      resolve();
      await releasePromise;
      return response;
    };
  });
  return { arrival, release };
}

/** Starts one backend for the calling test file, and closes each test's devices after it. */
export function setUpSyncTests(backendOptions) {
  const context = {};
  const devices = [];

  beforeAll(async () => {
    context.backend = await createTestBackend(backendOptions);
    context.baseUrl = await context.backend.listen();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => context.backend.close());

  context.createDevice = async ({ account, isPro, ...options } = {}) => {
    const device = await createTestDevice({ baseUrl: context.baseUrl, ...options });
    devices.push(device);
    if (account) {
      await device.signIn(account, { isPro });
    }
    return device;
  };

  /** Returns two devices of one Pro account that both store a list with one item, Milk. */
  context.createSyncedDevices = async (options) => {
    const account = await context.backend.signInPro();
    const phone = await context.createDevice({ account, ...options });
    const { list, items } = await addList(phone, 'Groceries', ['Milk']);
    await phone.sync();
    const tablet = await context.createDevice({ account, ...options });
    return { account, phone, tablet, list, item: items[0] };
  };

  /** Returns a Pro owner and a free guest who both store a list with one item, Milk. */
  context.createSharedDevices = async (options) => {
    const owner = await context.createDevice({
      account: await context.backend.signInPro(),
      ...options,
    });
    const guest = await context.createDevice({
      account: await context.backend.signIn(),
      isPro: false,
      ...options,
    });
    const { list, items } = await addList(owner, 'Groceries', ['Milk']);
    const { code } = await owner.engine.createInvitation(list.id);
    await guest.engine.joinList(code);
    await owner.sync();
    return { owner, guest, list, item: items[0], code };
  };

  return context;
}
