import { createDatabaseWithItem, createTestList, DAY_MS } from '../../../test/databaseFixtures.js';
import { addItem } from './addItems.js';
import { checkItem, clearDoneItems } from './checkItems.js';
import { listOwnItems } from './ownItems.js';

test('a cleared item is offered with its last price', async () => {
  const { database, list, item } = await createDatabaseWithItem({ unit: 'l', unitPriceMinor: 120 });
  await checkItem(database, item.id);
  await clearDoneItems(database, list.id);

  expect(await listOwnItems(database, list.id)).toEqual([
    {
      name: 'Milk',
      normalizedName: 'milk',
      categoryId: 'dairy',
      useCount: 1,
      lastPriceMinor: 120,
      unit: 'l',
    },
  ]);
});

test('the most used name comes first, with its latest price', async () => {
  const { database, clock, list, item } = await createDatabaseWithItem({ unitPriceMinor: 120 });
  await checkItem(database, item.id);
  clock.now += DAY_MS;
  const reopened = await addItem(database, list.id, { name: 'Milk', unitPriceMinor: 130 });
  await checkItem(database, reopened.item.id);
  await addItem(database, list.id, { name: 'Eggs' });

  expect(await listOwnItems(database, list.id)).toMatchObject([
    { name: 'Milk', useCount: 2, lastPriceMinor: 130 },
    { name: 'Eggs', useCount: 1, lastPriceMinor: null },
  ]);
});

test('a price in another currency is left out', async () => {
  const { database, item } = await createDatabaseWithItem({ unitPriceMinor: 120 });
  await checkItem(database, item.id);
  const euroList = await createTestList(database, { currency: 'EUR' });

  expect(await listOwnItems(database, euroList.id)).toMatchObject([{ lastPriceMinor: null }]);
});

test('a packed passport is not offered for groceries', async () => {
  const { database, item } = await createDatabaseWithItem({ name: 'Passport' }, { type: 'travel' });
  await checkItem(database, item.id);
  const groceries = await createTestList(database);

  expect(await listOwnItems(database, groceries.id)).toEqual([]);
});
