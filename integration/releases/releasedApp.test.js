import { writePreference } from '../../client/src/database/core/preferences.js';
import { addItem } from '../../client/src/database/items/addItems.js';
import { checkItem } from '../../client/src/database/items/checkItems.js';
import { listItems, updateItem } from '../../client/src/database/items/items.js';
import { listPurchases } from '../../client/src/database/spending/purchases.js';
import { getSpendingTotal } from '../../client/test/spendingFixtures.js';
import { setUpSyncTests, syncInOrder } from '../test/setUpSyncTests.js';
import { createReleasedApp, RELEASED_FIELDS } from './createReleasedApp.js';

const context = setUpSyncTests();

/** An owner and a guest share Milk at 1.50, and the owner has a second device with version 1.0.0. */
async function createHousehold({ isChecked = false } = {}) {
  const devices = await context.createSharedDevices();
  const { owner, guest, item } = devices;
  await updateItem(guest.database, item.id, { unitPriceMinor: 150, note: 'Oat' });
  if (isChecked) {
    await checkItem(guest.database, item.id);
  }
  await owner.database.write((transaction) =>
    writePreference(transaction, 'category', 'milk', 'beverages'),
  );
  await syncInOrder(guest, owner);
  return { ...devices, releasedApp: createReleasedApp(context.backend, owner.account) };
}

async function readUserData({ database }, list) {
  return { items: await listItems(database, list.id), purchases: await listPurchases(database) };
}

test('it receives every field that it stores', async () => {
  const { releasedApp } = await createHousehold({ isChecked: true });

  const records = await releasedApp.pullRecords();

  expect(records.map(({ type }) => type).sort()).toEqual(['item', 'list', 'purchase']);
  for (const { type, values, timestamps } of records) {
    expect(Object.keys(values).sort()).toEqual(RELEASED_FIELDS[type].toSorted());
    expect(Object.keys(timestamps).sort()).toEqual(RELEASED_FIELDS[type].toSorted());
  }
});

test('pushing all its records again changes nothing', async () => {
  const { owner, list, releasedApp } = await createHousehold({ isChecked: true });
  const expected = await readUserData(owner, list);

  await releasedApp.pushRecords(...(await releasedApp.pullRecords()));
  await owner.sync();

  expect(await readUserData(owner, list)).toEqual(expected);
});

test("its price for a guest's checked row keeps the fields that it does not know", async () => {
  const { guest, item, releasedApp } = await createHousehold({ isChecked: true });

  await releasedApp.editRecord(item.id, { unitPriceMinor: 200 });
  await guest.sync();

  expect(await listPurchases(guest.database)).toMatchObject([
    { unitPriceMinor: 200, checkCount: 1, note: 'Oat', buyerId: guest.account.accountId },
  ]);
});

test("its check counts once on the account's other device", async () => {
  const { owner, item, releasedApp } = await createHousehold();

  await releasedApp.checkItem(item.id);
  await owner.sync();

  expect(await getSpendingTotal(owner.database)).toBe(150);
});

test('its check of one record leaves the other add of that row open', async () => {
  const { guest, list, item, releasedApp } = await createHousehold();
  await addItem(guest.database, list.id, { name: 'milk', quantity: 3 });
  await guest.sync();

  await releasedApp.checkItem(item.id);
  await guest.sync();

  expect(await listItems(guest.database, list.id)).toMatchObject([
    { quantity: 1, checked: true },
    { quantity: 3, checked: false },
  ]);
});

test("its deletion of a guest's purchase does not reach the guest", async () => {
  const { guest, releasedApp } = await createHousehold({ isChecked: true });
  const purchase = (await releasedApp.pullRecords()).find(({ type }) => type === 'purchase');

  await releasedApp.pushRecords({ ...purchase, deletedAt: Date.now(), values: {}, timestamps: {} });
  await guest.sync();

  expect(await getSpendingTotal(guest.database)).toBe(150);
});
