import { exportBackup } from '../client/src/database/backup/exportBackup.js';
import { restoreBackup } from '../client/src/database/backup/restoreBackup.js';
import { createCategory } from '../client/src/database/categories/categories.js';
import { addItem } from '../client/src/database/items/addItems.js';
import { updateItem } from '../client/src/database/items/items.js';
import { getRestock } from '../client/src/database/restock/restock.js';
import {
  dismissRestockItem,
  readRestockDismissals,
  setRestockTarget,
} from '../client/src/database/restock/restockPreferences.js';
import { readPreference, writePreference } from '../client/src/database/core/preferences.js';
import { undoAction } from '../client/src/database/core/undo.js';
import { addList, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

async function addMilkToNewList(device) {
  const { list } = await addList(device, 'Next week');
  const { item } = await addItem(device.database, list.id, { name: 'Milk' });
  return item;
}

async function getRestockTargetName(device) {
  const { targetList } = await getRestock(device.database, { now: Date.now() });
  return targetList.name;
}

test('a remembered category reaches the other device', async () => {
  const { phone, tablet, item } = await context.createSyncedDevices();
  await updateItem(phone.database, item.id, { categoryId: 'deli' });

  await syncInOrder(phone, tablet);

  expect(await addMilkToNewList(tablet)).toMatchObject({ categoryId: 'deli' });
});

describe.each([
  ['monthlyBudget', 'USD', 65_000],
  ['store', 'milk', 'Aldi'],
  ['receiptName', 'whl mlk', 'Milk'],
])('the preference %s', (kind, subject, value) => {
  const writeValue = ({ database }) =>
    database.write((transaction) => writePreference(transaction, kind, subject, value));
  const readValue = ({ database }) =>
    database.read((reader) => readPreference(reader, kind, subject));

  test('reaches the other device', async () => {
    const { phone, tablet } = await context.createSyncedDevices();
    await writeValue(phone);

    await syncInOrder(phone, tablet);

    expect(await readValue(tablet)).toBe(value);
  });

  test('is restored from a backup', async () => {
    const { phone, tablet } = await context.createSyncedDevices();
    await writeValue(phone);

    await restoreBackup(tablet.database, await exportBackup(phone.database));

    expect(await readValue(tablet)).toBe(value);
  });
});

test('of two offline choices for one key, the later wins', async () => {
  const { phone, tablet, item } = await context.createSyncedDevices();
  await updateItem(phone.database, item.id, { categoryId: 'deli' });
  tablet.clockErrorMs = 5000;
  await updateItem(tablet.database, item.id, { categoryId: 'frozen' });

  await syncInOrder(tablet, phone);

  expect(await addMilkToNewList(phone)).toMatchObject({ categoryId: 'frozen' });
});

test("an owner's remembered category does not reach a guest", async () => {
  const { owner, guest, item } = await context.createSharedDevices();
  await updateItem(owner.database, item.id, { categoryId: 'deli' });

  await syncInOrder(owner, guest);

  expect(await addMilkToNewList(guest)).toMatchObject({ categoryId: item.categoryId });
});

test("Restock's target reaches the other device", async () => {
  const { phone, tablet } = await context.createSyncedDevices();
  const { list } = await addList(phone, 'Market');
  await setRestockTarget(phone.database, list.id);

  await syncInOrder(phone, tablet);

  expect(await getRestockTargetName(tablet)).toBe('Market');
});

test('an item can be hidden on every device again after an Undo that was synced', async () => {
  const { phone, tablet } = await context.createSyncedDevices();
  const { undoToken } = await dismissRestockItem(phone.database, 'milk');
  await undoAction(phone.database, undoToken);
  await syncInOrder(phone, tablet);

  await dismissRestockItem(tablet.database, 'milk');
  await syncInOrder(tablet, phone);

  expect(await phone.database.read(readRestockDismissals)).toMatchObject([
    { normalizedName: 'milk' },
  ]);
});

test("another account's backup keeps preferences pointing at the copies", async () => {
  const { phone, item } = await context.createSyncedDevices();
  const category = await createCategory(phone.database, { label: 'Breakfast', icon: '🥣' });
  await updateItem(phone.database, item.id, { categoryId: category.id });
  const { list } = await addList(phone, 'Market');
  await setRestockTarget(phone.database, list.id);
  const device = await context.createDevice({ account: await context.backend.signInPro() });

  await restoreBackup(device.database, await exportBackup(phone.database));

  expect(await getRestockTargetName(device)).toBe('Market');
  expect(await addMilkToNewList(device)).toMatchObject({ categoryLabel: 'Breakfast' });
});
