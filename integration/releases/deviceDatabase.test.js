import { exportBackup } from '../../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../../client/src/database/backup/restoreBackup.js';
import { getSetting } from '../../client/src/database/core/settings.js';
import { addItem } from '../../client/src/database/items/addItems.js';
import { listItems } from '../../client/src/database/items/items.js';
import { getRestock } from '../../client/src/database/restock/restock.js';
import { copyLostList, listLostLists } from '../../client/src/database/sharing/lostLists.js';
import { getSharedLists } from '../../client/src/database/sharing/sharedLists.js';
import { createTestDatabase } from '../../client/test/createTestDatabase.js';
import { createTestList, listTombstones } from '../../client/test/databaseFixtures.js';
import {
  ADA,
  CAMPING_ID,
  CAPTURE_TIME,
  createReleasedConnection,
  describeLists,
  FARM_STALL_ID,
  getMonthTotals,
  GROCERIES_ID,
  indexBackupRecords,
  PHONE_LISTS,
  PHONE_MONTH_TOTALS,
  readReleasedFile,
} from './releasedData.js';

let database;

beforeEach(async () => {
  const connection = await createReleasedConnection();
  database = await createTestDatabase({ connection, getNow: () => CAPTURE_TIME });
});

test('every list has its items and its spent amount', async () => {
  expect(await describeLists(database)).toEqual(PHONE_LISTS);
});

test('Home keeps its order', async () => {
  expect(Object.keys(await describeLists(database))).toEqual(Object.keys(PHONE_LISTS));
});

test('every month keeps its total', async () => {
  expect(await getMonthTotals(database)).toEqual(PHONE_MONTH_TOTALS);
});

test('every field has the value that version 1.0.0 exported', async () => {
  const expectedRecords = indexBackupRecords(readReleasedFile('backup.json'));

  expect(indexBackupRecords(await exportBackup(database))).toMatchObject(expectedRecords);
});

test("restoring the phone's own backup changes no record", async () => {
  const counts = await restoreBackup(database, readReleasedFile('backup.json'));

  expect(Object.values(counts).filter((count) => count > 0)).toEqual([]);
});

test.each([
  ['Honey', FARM_STALL_ID],
  ['Tofu', 'deli'],
])('%s keeps its remembered category', async (name, categoryId) => {
  const list = await createTestList(database);

  const { item } = await addItem(database, list.id, { name });

  expect(item.categoryId).toBe(categoryId);
});

test('Restock suggests Milk and still hides Coffee', async () => {
  const { dueNow } = await getRestock(database, { now: CAPTURE_TIME });

  expect(dueNow.map(({ name }) => name)).toEqual(['Milk']);
});

test('the shared lists keep their roles', async () => {
  expect(await getSharedLists(database)).toMatchObject({
    [GROCERIES_ID]: { role: 'owner', memberCount: 2 },
    [CAMPING_ID]: { role: 'guest', memberCount: 2 },
  });
});

test('the lost list becomes a private copy with its unsent item', async () => {
  const [lostList] = await listLostLists(database);

  const { listId } = await copyLostList(database, lostList.id);

  expect(await listItems(database, listId)).toMatchObject([
    { name: 'Olives', quantity: 1, unitPriceMinor: 350 },
    { name: 'Wine', quantity: 2, unitPriceMinor: 900 },
  ]);
});

test('the 13 tombstones stay, and the interrupted deletion adds one', async () => {
  expect(await listTombstones(database)).toHaveLength(14);
});

test.each([
  ['appearance', 'dark'],
  ['isKeepAwakeEnabled', false],
  ['dataAccountId', ADA.accountId],
  ['account', expect.objectContaining({ id: ADA.accountId, email: 'ada@example.com' })],
  ['entitlement', expect.objectContaining({ isPro: true, productId: 'pro_yearly' })],
])('the setting %s is kept', async (key, expectedValue) => {
  expect(await getSetting(database, key)).toEqual(expectedValue);
});
