import { createDatabaseWithList, DAY_MS, HOUR_MS } from '../../../test/databaseFixtures.js';
import { getSpendingTotal } from '../../../test/spendingFixtures.js';
import { buyItem, createDatabaseWithShop, listSpendingTrips } from '../../../test/tripFixtures.js';
import { undoAction } from '../core/undo.js';
import { checkItem, uncheckItem } from '../items/checkItems.js';
import { updateItem } from '../items/items.js';
import { updateList } from '../lists/lists.js';
import { exportSpendingCsv } from '../spending/exportSpendingCsv.js';
import { deletePurchase } from '../spending/purchases.js';
import { getSpending } from '../spending/spending.js';
import { updatePurchase } from '../spending/updatePurchase.js';
import { finishTrip } from './finishTrip.js';
import { getTripSummary } from './getTripSummary.js';
import { deleteTrip, updateTrip } from './trips.js';

/** Returns an event list whose Milk at 1.50 and Coffee at 8.00 are a trip of `totalMinor`. */
async function createTrip(totalMinor = 1020) {
  const context = await createDatabaseWithShop({ type: 'event' });
  const { trip } = await finishTrip(context.database, context.list.id, { totalMinor });
  const [milkPurchase, coffeePurchase] = trip.purchases;
  return { ...context, trip, milkPurchase, coffeePurchase };
}

describe('a line', () => {
  test('that is edited leaves the total', async () => {
    const { database, milk } = await createTrip();

    await updateItem(database, milk.id, { unitPriceMinor: 200 });

    expect(await listSpendingTrips(database)).toMatchObject([
      { totalMinor: 1020, differenceMinor: 20 },
    ]);
  });

  test('that is priced counts if the trip had neither prices nor a total', async () => {
    const { database, list } = await createDatabaseWithList();
    await buyItem(database, list, { name: 'Milk' });
    const { trip } = await finishTrip(database, list.id);

    await updatePurchase(database, trip.purchases[0].id, { unitPriceMinor: 150 });

    expect(await getSpendingTotal(database)).toBe(150);
  });

  test.each([
    ['at once', 0, 870],
    ['after an hour', HOUR_MS, 870],
    ['after a day, as needed again,', DAY_MS, 1020],
  ])('that is unchecked %s', async (_, delayMs, expectedMinor) => {
    const { database, clock, milk } = await createTrip();
    clock.now += delayMs;

    await uncheckItem(database, milk.id);

    expect(await getSpendingTotal(database)).toBe(expectedMinor);
  });

  test('that is reversed and checked again is outside the trip', async () => {
    const { database, clock, milk } = await createTrip();
    clock.now += HOUR_MS;
    await uncheckItem(database, milk.id);

    await checkItem(database, milk.id);

    expect(await listSpendingTrips(database)).toMatchObject([{ totalMinor: 870 }]);
    expect(await getSpendingTotal(database)).toBe(1020);
  });

  test('that is deleted lowers the total by its latest amount', async () => {
    const { database, milkPurchase } = await createTrip();
    await updatePurchase(database, milkPurchase.id, { unitPriceMinor: 200 });

    await deletePurchase(database, milkPurchase.id);

    expect(await getSpendingTotal(database)).toBe(820);
  });

  test('whose deletion is undone counts again', async () => {
    const { database, milkPurchase } = await createTrip();
    const { undoToken } = await deletePurchase(database, milkPurchase.id);

    await undoAction(database, undoToken);

    expect(await getSpendingTotal(database)).toBe(1020);
  });

  test('that is deleted never makes the total negative', async () => {
    const { database, coffeePurchase } = await createTrip(500);

    await deletePurchase(database, coffeePurchase.id);

    expect(await getSpendingTotal(database)).toBe(0);
  });
});

test('a trip without lines counts nothing', async () => {
  const { database, milkPurchase, coffeePurchase } = await createTrip();

  await deletePurchase(database, milkPurchase.id);
  await deletePurchase(database, coffeePurchase.id);

  expect(await getSpendingTotal(database)).toBe(0);
});

test('a total that is typed after a line was deleted counts as typed', async () => {
  const { database, trip, milkPurchase } = await createTrip();
  await deletePurchase(database, milkPurchase.id);

  await updateTrip(database, trip.id, { totalMinor: 900 });

  expect(await getSpendingTotal(database)).toBe(900);
});

test('changing the store leaves the total', async () => {
  const { database, trip } = await createTrip();

  await updateTrip(database, trip.id, { storeName: 'Discounter' });

  expect(await listSpendingTrips(database)).toMatchObject([
    { storeName: 'Discounter', totalMinor: 1020 },
  ]);
});

test('deleting a trip deletes its purchases', async () => {
  const { database, trip } = await createTrip();

  await deleteTrip(database, trip.id);

  expect(await getSpendingTotal(database)).toBe(0);
});

test('undoing the deletion of a trip restores its total', async () => {
  const { database, trip } = await createTrip();
  const { undoToken } = await deleteTrip(database, trip.id);

  await undoAction(database, undoToken);

  expect(await getSpendingTotal(database)).toBe(1020);
});

test("a trip follows its rows when the list's currency is corrected", async () => {
  const { database, list } = await createTrip();

  await updateList(database, list.id, { currency: 'EUR' });

  expect(await getSpendingTotal(database, 'EUR')).toBe(1020);
});

test('a month that is read alone leaves out a line whose trip ends later', async () => {
  const { database, list, clock } = await createDatabaseWithShop();
  const firstMonthTime = clock.now;
  clock.now += 30 * DAY_MS;
  await buyItem(database, list, { name: 'Tea', unitPriceMinor: 200 });
  await finishTrip(database, list.id);

  const { currencies } = await getSpending(database, { now: firstMonthTime, monthCount: 1 });

  expect(currencies).toEqual([]);
});

test('the summary compares prices with those of earlier shops', async () => {
  const { database, list, clock } = await createDatabaseWithShop();
  await finishTrip(database, list.id);
  clock.now += 7 * DAY_MS;
  await buyItem(database, list, { name: 'Milk', unitPriceMinor: 180 });
  const { trip } = await finishTrip(database, list.id);

  const { priceChanges } = await getTripSummary(database, trip.id);

  expect(priceChanges).toMatchObject([{ purchase: { name: 'Milk' }, percent: 20 }]);
});

test.each([
  [1020, '0.70'],
  [900, '-0.50'],
])('the CSV of a trip of %d has a row of %s', async (totalMinor, expectedCell) => {
  const { database } = await createTrip(totalMinor);

  const text = await exportSpendingCsv(database, {
    headers: {},
    getCategoryLabel: (id) => id,
    getDifferenceLabel: () => 'Difference',
    locale: 'en-US',
  });

  expect(text.split('\r\n').at(-1)).toBe(
    `2027-01-11,"Groceries","Difference",,1,,,${expectedCell},USD`,
  );
});
