import { isPrivateRecord, mergeRecords, RECORD_TYPES } from '@tallybag/common';
import fc from 'fast-check';
import { createSyncCaller } from '../backend/test/syncFixtures.js';
import { selectRecords } from '../client/src/database/core/recordTables.js';
import { convertToSyncRecord } from '../client/src/database/sync/syncRecords.js';
import { createNetworkError, createTestDevice } from './test/createTestDevice.js';
import { COMMAND_WEIGHTS, COMMANDS } from './test/historyCommands.js';
import { addList, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 10);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const HISTORY_TIMEOUT_MS = 30_000;

const context = setUpSyncTests();

const commandNameArbitrary = fc.oneof(
  ...Object.keys(COMMANDS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: COMMAND_WEIGHTS[name] ?? 1,
  })),
);
const historyArbitrary = fc.array(fc.tuple(commandNameArbitrary, fc.nat(2), fc.nat(999)), {
  maxLength: 60,
  size: 'max',
});

/** Applies the device's queued faults, and logs every record that the server acknowledged. */
function interceptRequests(device, acknowledgedRecords) {
  device.faults = [];
  device.interceptRequest = async ({ name, argument, send }) => {
    const fault = device.faults[0]?.requestName === name ? device.faults.shift() : {};
    if (fault.isRequestLost) {
      throw createNetworkError();
    }
    const response = await send();
    if (name === 'push') {
      const rejectedIndexes = response.rejected.map(({ index }) => index);
      acknowledgedRecords.push(...argument.filter((_, index) => !rejectedIndexes.includes(index)));
    }
    await fault.beforeResponse?.();
    if (fault.isResponseLost) {
      throw createNetworkError();
    }
    // A push without its page is followed by a separate pull, which then meets the fault.
    return device.faults[0]?.requestName === 'pull' ? { ...response, pull: undefined } : response;
  };
}

/** Two devices of a Pro owner and one of a free guest, who all hold one list with two items. */
async function createSimulation(devices) {
  const { backend } = context;
  const [phone, tablet, guest] = devices;
  let nameCount = 0;
  const simulation = {
    backend,
    devices,
    phone,
    guest,
    createName: () => `Name ${(nameCount += 1)}`,
    acknowledgedRecords: [],
    addedItems: [],
    noteEdits: [],
    deletions: [],
    leftListIds: new Set(),
  };
  devices.forEach((device) => interceptRequests(device, simulation.acknowledgedRecords));

  const ownerAccount = await backend.signInPro();
  await addList(phone, 'Groceries', ['Milk', 'Eggs']);
  await phone.signIn(ownerAccount);
  await tablet.signIn(ownerAccount);
  await guest.signIn(await backend.signIn(), { isPro: false });
  await COMMANDS.joinList(simulation, phone, 0);
  return simulation;
}

async function syncAllDevices({ backend, devices, phone }) {
  await backend.grantPro(phone.account.accountId);
  devices.forEach((device) => device.setOnline(true));
  // One round resumes paused lists, the next pushes their changes, and the last delivers them.
  await syncInOrder(...devices, ...devices, ...devices);
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** The server can store a purchase both in a list's scope and privately, and a device only once. */
function omitPurchaseScope(record) {
  return record.type === 'purchase' ? { ...record, scopeId: null, isShared: undefined } : record;
}

async function readDeviceRecords({ database, account, isPro }) {
  const records = [];
  for (const type of RECORD_TYPES) {
    const rows = await database.read((reader) => selectRecords(reader, type, 'true'));
    records.push(...rows.map((row) => convertToSyncRecord(type, row, account.accountId)));
  }
  // The private records of a free account stay on its device.
  const syncedRecords = records.filter((record) => isPro || !isPrivateRecord(record));
  return indexById(syncedRecords.map(omitPurchaseScope));
}

async function readServerRecords({ account }) {
  const { records = [] } = await createSyncCaller(context.backend, account).pull();
  const recordsById = new Map();
  for (const record of records.map(omitPurchaseScope)) {
    recordsById.set(record.id, mergeRecords(recordsById.get(record.id) ?? record, record));
  }
  return indexById([...recordsById.values()].filter(({ deletedAt }) => deletedAt === null));
}

async function expectConvergence(device) {
  expect(await readDeviceRecords(device)).toEqual(await readServerRecords(device));
  expect(device.getState()).toMatchObject({ pendingCount: 0, rejectedRecords: [] });
  expect(device.errors).toEqual([]);
}

/** Each field has the value of its latest acknowledged edit, or a later timestamp. */
function expectAcknowledgedFieldsKept(finalRecord, versions) {
  for (const [field, finalTimestamp] of Object.entries(finalRecord.timestamps)) {
    const latestTimestamp = Math.max(...versions.map(({ timestamps }) => timestamps[field]));
    expect(finalTimestamp).toBeGreaterThanOrEqual(latestTimestamp);
    if (finalTimestamp === latestTimestamp) {
      const latestValues = versions
        .filter(({ timestamps }) => timestamps[field] === latestTimestamp)
        .map(({ values }) => values[field]);
      expect(latestValues).toContainEqual(finalRecord.values[field]);
    }
  }
}

function expectAcknowledgedRecordsKept({ acknowledgedRecords }, finalRecords) {
  const tombstones = acknowledgedRecords.filter(({ deletedAt }) => deletedAt !== null);
  const deletedIds = new Set(tombstones.map(({ id }) => id));
  for (const { id, scopeId, isShared } of Object.values(indexById(acknowledgedRecords))) {
    if (deletedIds.has(id) || (deletedIds.has(scopeId) && !isShared)) {
      expect(finalRecords[id]).toBeUndefined();
    } else {
      const versions = acknowledgedRecords.filter((record) => record.id === id);
      expectAcknowledgedFieldsKept(finalRecords[id], versions);
    }
  }
}

/** Checks the result against the logged commands, without reference to timestamps. */
function expectUserActionsKept(simulation, finalRecords) {
  // The unsynced changes of a guest who lost access are in the private copy, not on the server.
  const isDeliveryExpected = (device, listId) =>
    device !== simulation.guest || !simulation.leftListIds.has(listId);
  const deletedIds = new Set(simulation.deletions.map(({ id }) => id));

  for (const { id, listId, device } of simulation.addedItems) {
    if (isDeliveryExpected(device, listId) && !deletedIds.has(id) && !deletedIds.has(listId)) {
      expect(finalRecords[id]).toBeDefined();
    }
  }
  for (const { id, device } of simulation.deletions) {
    if (finalRecords[id]) {
      expect(isDeliveryExpected(device, finalRecords[id].scopeId)).toBe(false);
    }
  }
  for (const { itemId, device, replacedNote } of simulation.noteEdits) {
    const item = finalRecords[itemId];
    if (item && isDeliveryExpected(device, item.scopeId)) {
      expect(item.values.note).not.toBe(replacedNote);
    }
  }
}

async function checkHistory(history) {
  const devices = await Promise.all(
    [0, 1, 2].map(() => createTestDevice({ baseUrl: context.baseUrl })),
  );
  try {
    const simulation = await createSimulation(devices);
    for (const [name, deviceIndex, choice] of history) {
      await COMMANDS[name](simulation, devices[deviceIndex], choice);
    }
    await syncAllDevices(simulation);

    for (const device of devices) {
      await expectConvergence(device);
    }
    const finalRecords = await readDeviceRecords(simulation.phone);
    expectAcknowledgedRecordsKept(simulation, finalRecords);
    expectUserActionsKept(simulation, finalRecords);
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

test(
  'three devices converge after any history, and no acknowledged edit is lost',
  { timeout: HISTORY_COUNT * HISTORY_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, checkHistory);

    await fc.assert(property, { seed: SEED, numRuns: HISTORY_COUNT });
  },
);
