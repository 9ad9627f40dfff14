import { createDatabaseWithList, DAY_MS } from '../../../test/databaseFixtures.js';
import { addItem } from '../items/addItems.js';
import { checkItem } from '../items/checkItems.js';
import { reactivateItems } from '../restock/reactivateItems.js';
import { getReactivations } from '../restock/reactivations.js';
import { getRestock } from '../restock/restock.js';
import { addJoinedList } from '../sharing/sharedLists.js';
import { deletePurchase, listPurchases } from './purchases.js';

/** Buys milk weekly at each of `pricesMinor`, and deletes the last purchase. Its row stays. */
async function createDatabaseWithDeletedPurchase(pricesMinor) {
  const { database, clock, list } = await createDatabaseWithList();
  for (const unitPriceMinor of pricesMinor) {
    const { item } = await addItem(database, list.id, { name: 'Milk', unitPriceMinor });
    await checkItem(database, item.id);
    clock.now += 7 * DAY_MS;
  }
  const purchases = await listPurchases(database);
  await deletePurchase(database, purchases.at(-1).id);
  return { database, list, now: clock.now };
}

describe.each([
  ['the earlier price', [120, 120, 12_000], 120],
  ['no price if none was paid before', [null, null, 12_000], null],
])('after a purchase is deleted, %s', (_, pricesMinor, unitPriceMinor) => {
  test('is suggested by the lightbulb', async () => {
    const { database, list, now } = await createDatabaseWithDeletedPurchase(pricesMinor);

    const { suggestions } = await getReactivations(database, list, { now });

    expect(suggestions).toMatchObject([{ unitPriceMinor }]);
  });

  test('is added by Restock', async () => {
    const { database, list, now } = await createDatabaseWithDeletedPurchase(pricesMinor);
    const { dueNow } = await getRestock(database, { now });

    const { items } = await reactivateItems(database, list.id, dueNow);

    expect(items).toMatchObject([{ unitPriceMinor }]);
  });

  test('is recalled by quick add', async () => {
    const { database, list } = await createDatabaseWithDeletedPurchase(pricesMinor);

    const { item } = await addItem(database, list.id, { name: 'Milk' });

    expect(item.unitPriceMinor).toBe(unitPriceMinor);
  });
});

test('on a shared list, the row of a deleted purchase gives no price', async () => {
  const { database, list, now } = await createDatabaseWithDeletedPurchase([null, null, 12_000]);
  await addJoinedList(database, list.id);

  const { suggestions } = await getReactivations(database, list, { now });

  expect(suggestions).toMatchObject([{ unitPriceMinor: null }]);
});
