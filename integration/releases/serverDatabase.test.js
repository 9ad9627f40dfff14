import { createSyncCaller } from '../../backend/test/syncFixtures.js';
import { exportBackup } from '../../client/src/database/backup/exportBackup.js';
import {
  ADA,
  CAMPING_ID,
  createReleasedConnection,
  describeLists,
  getMonthTotals,
  GROCERIES_ID,
  indexBackupRecords,
  PHONE_LISTS,
  PHONE_MONTH_TOTALS,
  readReleasedFile,
} from './releasedData.js';
import { setUpReleasedBackend } from './setUpReleasedBackend.js';

const SERVER_GROCERIES = {
  open: ['Apples', 'Foil', 'Honey', 'Rice', 'Soap', 'Tea', 'Tofu'],
  checked: ['Eggs', 'Flour'],
  spentMinor: 519,
};
const SERVER_CAMPING = { ...PHONE_LISTS.Camping, open: ['Tent'] };
const MERGED_LISTS = {
  ...PHONE_LISTS,
  Groceries: { ...PHONE_LISTS.Groceries, open: ['Honey', 'Rice', 'Tea', 'Tofu'] },
};

const context = setUpReleasedBackend();

async function syncDevice(name, options) {
  const device = await context.createDevice(name, options);
  return device.database;
}

test("a new device receives Ada's lists", async () => {
  const database = await syncDevice('ada');

  expect(await describeLists(database)).toEqual({
    ...PHONE_LISTS,
    Marché: undefined,
    Groceries: SERVER_GROCERIES,
    Camping: SERVER_CAMPING,
  });
});

test("a new device receives Ada's history", async () => {
  const database = await syncDevice('ada');

  expect(await getMonthTotals(database)).toEqual({
    USD: [0, 0, 3640, 1750, 4225, 120],
    EUR: [0, 0, 0, 1695, 0, 0],
  });
});

test('Ben receives his two lists', async () => {
  const database = await syncDevice('ben');

  expect(await describeLists(database)).toEqual({
    Camping: SERVER_CAMPING,
    'Book club': { open: ['Olives'], checked: [], spentMinor: 0 },
  });
});

test('Cleo, a free guest, receives the shared list alone', async () => {
  const database = await syncDevice('cleo', { isPro: false });

  expect(await describeLists(database)).toEqual({ Groceries: SERVER_GROCERIES });
});

test('a stored session still lists the members of its shared list', async () => {
  const caller = createSyncCaller(context.backend, ADA);

  const response = await caller.sendRequest('GET', `/lists/${GROCERIES_ID}/members`);

  expect(response.members).toMatchObject([
    { email: 'ada@example.com', role: 'owner' },
    { email: 'cleo@example.com', role: 'guest' },
  ]);
});

describe("after Ada's upgraded phone syncs", () => {
  let phoneDatabase;

  beforeEach(async () => {
    phoneDatabase = await syncDevice('ada', { connection: await createReleasedConnection() });
  });

  test("it has its unsent changes and Cleo's item", async () => {
    expect(await describeLists(phoneDatabase)).toEqual(MERGED_LISTS);
  });

  test('a new device has the same lists', async () => {
    expect(await describeLists(await syncDevice('ada'))).toEqual(MERGED_LISTS);
  });

  test('a new device has the same month totals', async () => {
    expect(await getMonthTotals(await syncDevice('ada'))).toEqual(PHONE_MONTH_TOTALS);
  });

  test('a new device has every field that version 1.0.0 exported', async () => {
    const expectedRecords = indexBackupRecords(readReleasedFile('backup.json'));
    // The position of a joined list stays on the device that set it.
    expectedRecords.lists[CAMPING_ID].sortOrder = 0;

    const text = await exportBackup(await syncDevice('ada'));

    expect(indexBackupRecords(text)).toMatchObject(expectedRecords);
  });
});
