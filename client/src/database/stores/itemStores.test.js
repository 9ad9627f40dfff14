import { createDatabaseWithList, createTestList, DAY_MS } from '../../../test/databaseFixtures.js';
import { exportBackup } from '../backup/exportBackup.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { undoAction } from '../core/undo.js';
import { addItem } from '../items/addItems.js';
import { checkItem, clearDoneItems } from '../items/checkItems.js';
import { deleteItem, getItem, listItems, moveItem, setItemStore } from '../items/items.js';
import { duplicateList } from '../lists/lists.js';
import { reactivateItems } from '../restock/reactivateItems.js';
import { getReactivations } from '../restock/reactivations.js';
import { getRestock } from '../restock/restock.js';
import { listStoreAisleOrders, setStoreAisleOrder } from './itemStores.js';
import { readSelectedStore, setSelectedStore } from './selectedStores.js';

async function addMilk({ database, list }, fields) {
  const { item } = await addItem(database, list.id, { name: 'Milk', ...fields });
  return item;
}

async function buyMilk(context, { selectedStore, ...fields }) {
  const item = await addMilk(context, fields);
  await checkItem(context.database, item.id, { selectedStore });
  await clearDoneItems(context.database, context.list.id);
  context.clock.now += DAY_MS;
}

describe('the store of a product', () => {
  test('is remembered for its key, on another list too', async () => {
    const context = await createDatabaseWithList();
    const { item } = await addItem(context.database, context.list.id, { name: 'Bananas' });
    await setItemStore(context.database, item.id, 'Aldi');
    const otherList = await createTestList(context.database);

    const result = await addItem(context.database, otherList.id, { name: 'banana' });

    expect(result.item.store).toBe('Aldi');
  });

  test('is forgotten when the user removes it', async () => {
    const context = await createDatabaseWithList();
    const item = await addMilk(context, { store: 'Aldi' });
    await setItemStore(context.database, item.id, null);
    await deleteItem(context.database, item.id);

    expect((await addMilk(context)).store).toBeNull();
  });

  test('is not recalled on a packing list', async () => {
    const context = await createDatabaseWithList();
    await addMilk(context, { store: 'Aldi' });
    const list = await createTestList(context.database, { type: 'travel' });

    expect((await addMilk({ ...context, list })).store).toBeNull();
  });

  test('is not set by a check under a chip', async () => {
    const context = await createDatabaseWithList();
    await buyMilk(context, { selectedStore: 'Aldi' });

    expect((await addMilk(context)).store).toBeNull();
  });

  test('is null for a blank name', async () => {
    const context = await createDatabaseWithList();

    expect((await addMilk(context, { store: ' \u200B ' })).store).toBeNull();
  });
});

test.each([
  ['Lidl', 'Lidl'],
  [null, 'Aldi'],
])('an add with the store %s leaves the row that it joins in %s', async (store, expectedStore) => {
  const context = await createDatabaseWithList();
  await addMilk(context, { store: 'Aldi' });

  expect(await addMilk(context, { store })).toMatchObject({ quantity: 2, store: expectedStore });
});

test('Undo returns an item to its store', async () => {
  const context = await createDatabaseWithList();
  const item = await addMilk(context, { store: 'Aldi' });
  const { undoToken } = await setItemStore(context.database, item.id, 'Lidl');

  await undoAction(context.database, undoToken);

  expect((await getItem(context.database, item.id)).store).toBe('Aldi');
});

describe('after milk cost 1.00 at Aldi and then 1.50 at Lidl', () => {
  async function createDatabaseWithPrices() {
    const context = await createDatabaseWithList();
    await buyMilk(context, { selectedStore: 'Aldi', unitPriceMinor: 100 });
    await buyMilk(context, { store: 'Lidl', unitPriceMinor: 150 });
    return context;
  }

  test.each([
    ['aldi', 100],
    ['Lidl', 150],
    ['Corner Market', 150],
  ])('an add at %s recalls %d', async (store, expectedMinor) => {
    const context = await createDatabaseWithPrices();

    expect((await addMilk(context, { store })).unitPriceMinor).toBe(expectedMinor);
  });

  test.each([
    ['recalled', null, 100],
    ['typed', 199, 199],
  ])('a row with a %s price that moves to Aldi', async (_, unitPriceMinor, expectedMinor) => {
    const context = await createDatabaseWithPrices();
    const { id } = await addMilk(context, { unitPriceMinor });

    const { item } = await setItemStore(context.database, id, 'Aldi');

    expect(item.unitPriceMinor).toBe(expectedMinor);
  });

  async function reactivateMilk({ database, list, clock }, selectedStore) {
    const { suggestions } = await getReactivations(database, { ...list, selectedStore }, clock);
    const { items } = await reactivateItems(database, list.id, suggestions, { selectedStore });
    return items[0];
  }

  test.each([
    ['Aldi', { store: 'Aldi', unitPriceMinor: 100 }],
    [null, { store: 'Lidl', unitPriceMinor: 150 }],
  ])('the lightbulb under the chip %s adds %j', async (selectedStore, expectedItem) => {
    const context = await createDatabaseWithPrices();

    expect(await reactivateMilk(context, selectedStore)).toMatchObject(expectedItem);
  });

  test("the lightbulb offers the price at the product's own store", async () => {
    const context = await createDatabaseWithPrices();
    await deleteItem(context.database, (await addMilk(context, { store: 'Aldi' })).id);

    expect(await reactivateMilk(context, null)).toMatchObject({ unitPriceMinor: 100 });
  });

  test('Restock offers the price at the store that is selected on its list', async () => {
    const context = await createDatabaseWithPrices();
    const { database, list, clock } = context;
    await buyMilk(context, { store: 'Lidl', unitPriceMinor: 150 });
    await setSelectedStore(database, list.id, 'Aldi');

    const { dueNow, dueThisWeek } = await getRestock(database, clock);

    expect([...dueNow, ...dueThisWeek]).toMatchObject([{ unitPriceMinor: 100 }]);
  });
});

test.each([
  [0, 'Aldi'],
  [1, null],
])("%d days after a store's chip was selected, the selection is %s", async (dayCount, expected) => {
  const { database, list, clock } = await createDatabaseWithList();
  await setSelectedStore(database, list.id, 'Aldi');

  const now = clock.now + dayCount * DAY_MS;

  expect(await database.read((reader) => readSelectedStore(reader, list.id, now))).toBe(expected);
});

test('a duplicated list keeps its stores', async () => {
  const { database, list } = await createDatabaseWithList();
  await addMilk({ database, list }, { store: 'Aldi' });

  const copy = await duplicateList(database, list.id, { name: 'Copy' }, { isPro: true });

  expect(await listItems(database, copy.id)).toMatchObject([{ store: 'Aldi' }]);
});

test('a moved item keeps its store', async () => {
  const context = await createDatabaseWithList();
  const { id } = await addMilk(context, { store: 'Aldi' });
  const targetList = await createTestList(context.database);

  const { item } = await moveItem(context.database, id, targetList.id);

  expect(item.store).toBe('Aldi');
});

test('two spellings of a store share one aisle order', async () => {
  const { database } = await createDatabaseWithList();
  await setStoreAisleOrder(database, 'Aldi', ['dairy', 'produce']);
  await setStoreAisleOrder(database, 'ALDI', ['meat', 'dairy']);

  expect(await listStoreAisleOrders(database)).toEqual([
    { storeKey: 'aldi', categoryOrder: ['meat', 'dairy'] },
  ]);
});

test('a backup restores stores, remembered stores and aisle orders', async () => {
  const source = await createDatabaseWithList();
  await addMilk(source, { store: 'Aldi' });
  await setStoreAisleOrder(source.database, 'Aldi', ['dairy', 'produce']);
  const target = await createDatabaseWithList();

  await restoreBackup(target.database, await exportBackup(source.database));

  expect(await listItems(target.database, source.list.id)).toMatchObject([{ store: 'Aldi' }]);
  expect((await addMilk(target)).store).toBe('Aldi');
  expect(await listStoreAisleOrders(target.database)).toEqual([
    { storeKey: 'aldi', categoryOrder: ['dairy', 'produce'] },
  ]);
});
