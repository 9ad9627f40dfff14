import { createDatabaseWithItem, DAY_MS, HOUR_MS } from '../../../test/databaseFixtures.js';
import { undoAction } from '../core/undo.js';
import { addItem } from '../items/addItems.js';
import { checkItem } from '../items/checkItems.js';
import { listItems } from '../items/items.js';
import { listPurchases } from '../spending/purchases.js';
import { finishTrip } from '../trips/finishTrip.js';
import { getList, updateList } from './lists.js';

async function createDatabaseWithPurchase({ ageMs, unitPriceMinor = 250, type = 'shopping' }) {
  const context = await createDatabaseWithItem({ unitPriceMinor }, { type, budgetMinor: 1050 });
  await checkItem(context.database, context.item.id);
  context.clock.now += ageMs;
  return context;
}

test('a purchase up to 12 hours old takes the new currency with its row', async () => {
  const { database, list } = await createDatabaseWithPurchase({ ageMs: 12 * HOUR_MS });

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listPurchases(database)).toMatchObject([{ currency: 'JPY', unitPriceMinor: 3 }]);
  expect(await listItems(database, list.id)).toMatchObject([{ unitPriceMinor: 3 }]);
});

test('an older purchase is unchanged, and its row is cleared', async () => {
  const { database, list } = await createDatabaseWithPurchase({ ageMs: 12 * HOUR_MS + 1 });
  const purchases = await listPurchases(database);

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listPurchases(database)).toEqual(purchases);
  expect(await listItems(database, list.id)).toEqual([]);
});

test('an older purchase with no price is unchanged, and its row is cleared', async () => {
  const { database, list } = await createDatabaseWithPurchase({
    ageMs: DAY_MS,
    unitPriceMinor: null,
  });

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listPurchases(database)).toMatchObject([{ currency: 'USD' }]);
  expect(await listItems(database, list.id)).toEqual([]);
});

test.each(['travel', 'tasks'])('an older check with no price stays on a %s list', async (type) => {
  const { database, list } = await createDatabaseWithPurchase({
    ageMs: DAY_MS,
    unitPriceMinor: null,
    type,
  });

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listItems(database, list.id)).toMatchObject([{ checked: true }]);
});

test('an older purchase on a travel list is cleared', async () => {
  const { database, list } = await createDatabaseWithPurchase({ ageMs: DAY_MS, type: 'travel' });

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listItems(database, list.id)).toEqual([]);
});

test('an older check with no price in a finished shop is cleared from a travel list', async () => {
  const { database, list } = await createDatabaseWithPurchase({
    ageMs: DAY_MS,
    unitPriceMinor: null,
    type: 'travel',
  });
  await finishTrip(database, list.id, { totalMinor: 900 });

  await updateList(database, list.id, { currency: 'JPY' });

  expect(await listItems(database, list.id)).toEqual([]);
});

test('undo restores the cleared rows and the decimals that were rounded off', async () => {
  const { database, list } = await createDatabaseWithPurchase({ ageMs: DAY_MS });
  const { item } = await addItem(database, list.id, { name: 'Tea', unitPriceMinor: 349 });
  await checkItem(database, item.id);
  const { undoToken } = await updateList(database, list.id, { currency: 'JPY' });

  await undoAction(database, undoToken);

  const prices = [{ unitPriceMinor: 250 }, { unitPriceMinor: 349 }];
  expect(await getList(database, list.id)).toMatchObject({ currency: 'USD', budgetMinor: 1050 });
  expect(await listItems(database, list.id)).toMatchObject(prices);
  expect(await listPurchases(database)).toMatchObject(prices);
});
