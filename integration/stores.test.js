import { addItem } from '../client/src/database/items/addItems.js';
import { checkItem, clearDoneItems } from '../client/src/database/items/checkItems.js';
import { listItems, setItemStore, updateItem } from '../client/src/database/items/items.js';
import {
  listStoreAisleOrders,
  setStoreAisleOrder,
} from '../client/src/database/stores/itemStores.js';
import { addList, setUpSyncTests, syncInOrder } from './test/setUpSyncTests.js';

const context = setUpSyncTests();

test("a store and another device's note both survive", async () => {
  const { phone, tablet, list, item } = await context.createSyncedDevices();
  await setItemStore(phone.database, item.id, 'Aldi');
  await updateItem(tablet.database, item.id, { note: 'Whole' });

  await syncInOrder(phone, tablet);

  expect(await listItems(tablet.database, list.id)).toMatchObject([
    { store: 'Aldi', note: 'Whole' },
  ]);
});

test("a remembered store reaches the account's other device", async () => {
  const { phone, tablet, item } = await context.createSyncedDevices();
  await setItemStore(phone.database, item.id, 'Aldi');
  await syncInOrder(phone, tablet);

  const { items } = await addList(tablet, 'Weekend', ['Milk']);

  expect(items).toMatchObject([{ store: 'Aldi' }]);
});

test("a store's aisle order reaches the account's other device", async () => {
  const { phone, tablet } = await context.createSyncedDevices();
  await setStoreAisleOrder(phone.database, 'Aldi', ['dairy', 'produce']);

  await syncInOrder(phone, tablet);

  expect(await listStoreAisleOrders(tablet.database)).toEqual([
    { storeKey: 'aldi', categoryOrder: ['dairy', 'produce'] },
  ]);
});

test('a shared list does not recall the store of a private list', async () => {
  const { owner, list } = await context.createSharedDevices();
  await addList(owner, 'Gifts', [{ name: 'Chocolate', store: 'Jeweller' }]);

  const { item } = await addItem(owner.database, list.id, { name: 'Chocolate' });

  expect(item.store).toBeNull();
});

test('a shared list recalls the store that another member chose on it', async () => {
  const { owner, guest, list, item } = await context.createSharedDevices();
  await setItemStore(guest.database, item.id, 'Aldi');
  await checkItem(guest.database, item.id);
  await syncInOrder(guest, owner);
  await clearDoneItems(owner.database, list.id);

  const result = await addItem(owner.database, list.id, { name: 'Milk' });

  expect(result.item.store).toBe('Aldi');
});
