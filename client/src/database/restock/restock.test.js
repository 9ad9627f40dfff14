import { seedPurchases } from '../../../../dev/app/seedPurchases.js';
import {
  createDatabaseWithList,
  createTestList,
  DAY_MS,
  START_TIME,
} from '../../../test/databaseFixtures.js';
import { addItem } from '../items/addItems.js';
import { deleteList, updateList } from '../lists/lists.js';
import { getRestock } from './restock.js';
import { dismissRestockItem } from './restockPreferences.js';

const WEEKLY_MILK = [14, 7].map((ageDays) => ({ name: 'Milk', ageDays }));

async function createDatabaseWithDueItem(listFields) {
  const context = await createDatabaseWithList(listFields);
  await seedPurchases(context.database, context.list, WEEKLY_MILK);
  return context;
}

async function listDueNames(database, now = START_TIME) {
  const { dueNow } = await getRestock(database, { now });
  return dueNow.map(({ name }) => name);
}

test('the history of a travel list is not restocked', async () => {
  const { database } = await createDatabaseWithDueItem({ type: 'travel' });

  expect(await listDueNames(database)).toEqual([]);
});

test('the history of a list that became a travel list is not restocked', async () => {
  const { database, list } = await createDatabaseWithDueItem();

  await updateList(database, list.id, { type: 'travel' });

  expect(await listDueNames(database)).toEqual([]);
});

test('an item that is open on any shopping list is not due', async () => {
  const { database } = await createDatabaseWithDueItem();
  const market = await createTestList(database, { name: 'Market' });

  await addItem(database, market.id, { name: 'milk' });

  expect(await listDueNames(database)).toEqual([]);
});

test('history outlives its list', async () => {
  const { database, list } = await createDatabaseWithDueItem();

  await deleteList(database, list.id);

  expect(await listDueNames(database)).toEqual(['Milk']);
});

test('a dismissed item stays hidden while it is not bought', async () => {
  const { database } = await createDatabaseWithDueItem();

  await dismissRestockItem(database, 'milk');

  expect(await listDueNames(database, START_TIME + 30 * DAY_MS)).toEqual([]);
});

test('a dismissed item returns after its next purchase', async () => {
  const { database, clock, list } = await createDatabaseWithDueItem();
  await dismissRestockItem(database, 'milk');
  clock.now += DAY_MS;

  await seedPurchases(database, list, [{ name: 'Milk', ageDays: 0 }]);

  expect(await listDueNames(database, START_TIME + 30 * DAY_MS)).toEqual(['Milk']);
});

test('the lists to add to are the shopping lists, the most used first', async () => {
  const { database } = await createDatabaseWithList({ name: 'Hardware' });
  await seedPurchases(database, await createTestList(database), WEEKLY_MILK);
  await createTestList(database, { name: 'Trip', type: 'travel' });

  const { lists } = await getRestock(database, { now: START_TIME });

  expect(lists.map(({ name }) => name)).toEqual(['Groceries', 'Hardware']);
});
