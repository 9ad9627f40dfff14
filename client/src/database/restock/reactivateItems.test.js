import {
  createDatabaseWithItem,
  createDatabaseWithList,
  DAY_MS,
} from '../../../test/databaseFixtures.js';
import { createDatabaseWithShop } from '../../../test/tripFixtures.js';
import { addItems } from '../items/addItems.js';
import { checkItem } from '../items/checkItems.js';
import { deleteItem, listItems, updateItem } from '../items/items.js';
import { listPurchases } from '../spending/purchases.js';
import { finishTrip } from '../trips/finishTrip.js';
import { reactivateItems } from './reactivateItems.js';
import { undoAction } from '../core/undo.js';

const MILK = { name: 'Milk', quantity: 2, unit: 'l', unitPriceMinor: 120, priceBasis: 'unit' };
const MILK_PURCHASE = { ...MILK, currency: 'USD', categoryId: 'dairy' };

test('an item that is no longer listed is added with its last amount and price', async () => {
  const { database, list } = await createDatabaseWithList();

  await reactivateItems(database, list.id, [MILK_PURCHASE]);

  expect(await listItems(database, list.id)).toMatchObject([
    { ...MILK, checked: false, source: 'reactivation' },
  ]);
});

test('a checked row is replaced by an open row under a new id', async () => {
  const { database, clock, list, item } = await createDatabaseWithItem({ ...MILK, note: 'Whole' });
  await checkItem(database, item.id);
  clock.now += 7 * DAY_MS;

  await reactivateItems(database, list.id, await listPurchases(database));

  const items = await listItems(database, list.id);
  expect(items).toMatchObject([{ ...MILK, note: 'Whole', checked: false }]);
  expect(items[0].id).not.toBe(item.id);
});

test('an open item is skipped', async () => {
  const { database, list, item } = await createDatabaseWithItem();

  await reactivateItems(database, list.id, [MILK_PURCHASE]);

  expect(await listItems(database, list.id)).toEqual([item]);
});

test('a repeated entry is added once', async () => {
  const { database, list } = await createDatabaseWithList();

  await reactivateItems(database, list.id, [MILK_PURCHASE, MILK_PURCHASE]);

  expect(await listItems(database, list.id)).toMatchObject([{ quantity: 2 }]);
});

test('a price is not carried into another currency', async () => {
  const { database, list } = await createDatabaseWithList({ currency: 'JPY' });

  const { items } = await reactivateItems(database, list.id, [MILK_PURCHASE]);

  expect(items).toMatchObject([{ quantity: 2, unitPriceMinor: null }]);
});

test('an amount and price typed days after the check are kept', async () => {
  const { database, clock, list, item } = await createDatabaseWithItem();
  await checkItem(database, item.id);
  clock.now += 2 * DAY_MS;
  await updateItem(database, item.id, { quantity: 3, unitPriceMinor: 135 });

  const { items } = await reactivateItems(database, list.id, await listPurchases(database));

  expect(items).toMatchObject([{ quantity: 3, unitPriceMinor: 135 }]);
});

test.each([
  ['in the same currency gives its price', { unitPriceMinor: 150 }, 150],
  ['in another currency leaves the price of the checked row', { currency: 'JPY' }, 120],
  ['in another currency and unit has no price', { currency: 'JPY', unit: 'gal' }, null],
])('a later purchase on another list %s', async (_, fields, unitPriceMinor) => {
  const { database, clock, list, item } = await createDatabaseWithItem(MILK);
  await checkItem(database, item.id);
  const purchase = { ...MILK_PURCHASE, unitPriceMinor: 300, completedAt: clock.now + DAY_MS };

  const { items } = await reactivateItems(database, list.id, [{ ...purchase, ...fields }]);

  expect(items).toMatchObject([{ unitPriceMinor }]);
});

test('the category that the user chose wins over that of the purchase', async () => {
  const { database, list, item } = await createDatabaseWithItem();
  await updateItem(database, item.id, { categoryId: 'baby' });
  await deleteItem(database, item.id);

  const { items } = await reactivateItems(database, list.id, [MILK_PURCHASE]);

  expect(items).toMatchObject([{ categoryId: 'baby' }]);
});

test('the query count does not depend on the entry count', async () => {
  async function countQueries(entryCount) {
    const { database, connection, list } = await createDatabaseWithList();
    const spies = ['getFirstAsync', 'getAllAsync', 'runAsync'].map((method) =>
      vi.spyOn(connection, method),
    );
    const entries = Array.from({ length: entryCount }, (_, index) => ({ name: `Item ${index}` }));
    await reactivateItems(database, list.id, entries);
    return spies.flatMap((spy) => spy.mock.calls).length;
  }

  expect(await countQueries(100)).toBe(await countQueries(1));
});

test('undo restores the list as it was', async () => {
  const { database, list, item } = await createDatabaseWithItem();
  await checkItem(database, item.id);
  const before = await listItems(database, list.id);
  const { undoToken } = await reactivateItems(database, list.id, [MILK_PURCHASE, { name: 'Eggs' }]);

  await undoAction(database, undoToken);

  expect(await listItems(database, list.id)).toEqual(before);
});

async function reactivateCheckedEntries(type, entries) {
  const { database, clock, list } = await createDatabaseWithList({ type });
  const { items } = await addItems(database, list.id, entries);
  for (const item of items) {
    clock.now += 1000;
    await checkItem(database, item.id);
  }
  await reactivateItems(database, list.id, await listPurchases(database));
  return listItems(database, list.id);
}

test('a product returns to each section with the amount that it had there', async () => {
  const entries = [
    { name: 'Socks', quantity: 7, section: 'Mia' },
    { name: 'Socks', quantity: 5, section: 'Sam' },
    { name: 'Socks', quantity: 2, section: null },
  ];

  const rows = await reactivateCheckedEntries('travel', entries);

  expect(rows).toMatchObject(entries.map((entry) => ({ ...entry, checked: false })));
});

test('a task returns without its earlier date', async () => {
  const rows = await reactivateCheckedEntries('tasks', [
    { name: 'Dentist', dueDate: '2020-03-04' },
  ]);

  expect(rows).toMatchObject([{ checked: false, dueDate: null }]);
});

test('reopening every row of a finished shop lowers Spent by the total paid', async () => {
  const { database, list } = await createDatabaseWithShop({ type: 'event' });
  await finishTrip(database, list.id, { totalMinor: 1020 });

  const result = await reactivateItems(database, list.id, await listPurchases(database));

  expect(result.spentReductionMinor).toBe(1020);
});
