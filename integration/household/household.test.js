import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { createTestDevice } from '../test/createTestDevice.js';
import {
  addList,
  DAY_MS,
  endUndoWindow,
  setUpSyncTests,
  syncInOrder,
} from '../test/setUpSyncTests.js';
import { createModel, expectConsistentView } from './createModel.js';
import { describeView, readView } from './readView.js';
import { TRIP_ACTIONS } from './tripActions.js';
import { USER_ACTIONS } from './userActions.js';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const HISTORY_TIMEOUT_MS = 30_000;
const HOUR_MS = 60 * 60 * 1000;
const STEP_DURATION_MS = 3000;
const START_TIME = new Date().setHours(12, 0, 0, 0);

const context = setUpSyncTests();
let historyCount = 0;

async function syncDevice(device) {
  await endUndoWindow(device);
  await device.sync();
}

/** A pull can correct a purchase, which takes one more round to reach the other devices. */
async function convergeDevices(devices) {
  devices.forEach((device) => device.setOnline(true));
  await ENVIRONMENT_STEPS.syncAll({ devices });
  await syncInOrder(...devices);
}

/** The owner's two devices put back or move the same item, which counts once. */
async function actOnTwoDevices({ model, devices, pick, choice }) {
  const [phone, tablet] = devices;
  const performAction = pick([USER_ACTIONS.putBackProduct, USER_ACTIONS.moveRow]);
  await convergeDevices(devices);
  for (const device of [phone, tablet]) {
    const view = await readView(device);
    await performAction({ model, device, view, pick: createPicker(choice) });
  }
  const expected = describeView(await readView(phone));

  await ENVIRONMENT_STEPS.syncAll({ devices: [phone, tablet] });

  expect(describeView(await readView(phone))).toEqual(expected);
}

const ENVIRONMENT_STEPS = {
  sync: ({ device }) => syncDevice(device),
  async syncAll({ devices }) {
    for (const device of [...devices, ...devices]) {
      await syncDevice(device);
    }
  },
  async toggleNetwork({ device }) {
    device.setOnline(!device.isOnline);
    await syncDevice(device);
  },
  passTime({ pick }) {
    vi.setSystemTime(Date.now() + pick([60_000, 6 * HOUR_MS, DAY_MS, 2 * DAY_MS]));
  },
};
const STEPS = { ...USER_ACTIONS, ...TRIP_ACTIONS, ...ENVIRONMENT_STEPS, actOnTwoDevices };
const STEP_WEIGHTS = {
  addProduct: 4,
  checkRow: 5,
  uncheckRow: 2,
  priceRow: 2,
  putBackProduct: 2,
  assignStore: 2,
  finishShop: 3,
  sync: 4,
  syncAll: 3,
  passTime: 2,
};

const stepNameArbitrary = fc.oneof(
  ...Object.keys(STEPS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: STEP_WEIGHTS[name] ?? 1,
  })),
);
const historyArbitrary = fc.array(fc.tuple(stepNameArbitrary, fc.nat(2), fc.nat(99_999)), {
  maxLength: 60,
  size: 'max',
});

/** Returns a function that chooses elements by the successive digits of `choice`. */
function createPicker(choice) {
  let remainder = choice;
  return function pick(elements) {
    const element = elements[remainder % elements.length];
    remainder = Math.floor(remainder / Math.max(elements.length, 1));
    return element;
  };
}

/** The ids sort randomly, but alike in each run of a history, so that a failure is reproducible. */
function createIdGenerator() {
  historyCount += 1;
  const suffix = String(historyCount).padStart(12, '0');
  let idCount = 0;
  return function createId() {
    idCount += 1;
    const prefix = createHash('sha256').update(String(idCount)).digest('hex').slice(0, 8);
    return `${prefix}-0000-4000-8000-${suffix}`;
  };
}

/** A Pro owner's phone and tablet, and a free guest's phone, share two lists. */
async function setUpHousehold([phone, tablet, guest]) {
  const ownerAccount = await context.backend.signInPro();
  await phone.signIn(ownerAccount);
  await guest.signIn(await context.backend.signIn(), { isPro: false });
  for (const name of ['Groceries', 'Market']) {
    const { list } = await addList(phone, name, ['Milk']);
    const { code } = await phone.engine.createInvitation(list.id);
    await guest.engine.joinList(code);
  }
  await phone.sync();
  await tablet.signIn(ownerAccount);
}

async function playHistory(history, devices) {
  const model = createModel();
  for (const [name, deviceIndex, choice] of history) {
    const device = devices[deviceIndex];
    vi.setSystemTime(Date.now() + STEP_DURATION_MS);
    const view = await readView(device);
    expectConsistentView(view);
    await STEPS[name]({ model, devices, device, view, choice, pick: createPicker(choice) });
  }
  return model;
}

async function checkHistory(history) {
  vi.setSystemTime(START_TIME);
  const options = { baseUrl: context.baseUrl, createId: createIdGenerator() };
  const devices = await Promise.all([0, 1, 2].map(() => createTestDevice(options)));
  try {
    await setUpHousehold(devices);
    const model = await playHistory(history, devices);
    await convergeDevices(devices);

    const views = await Promise.all(devices.map(readView));
    for (const view of views) {
      expectConsistentView(view);
      model.expectActionsKept(view);
      expect(describeView(view)).toEqual(describeView(views[0]));
    }
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

beforeEach(() => vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => vi.useRealTimers());

test(
  'whatever a household does, the lists hold what they asked for and Spending what they paid',
  { timeout: HISTORY_COUNT * HISTORY_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, checkHistory);

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT });
  },
);
