import { screen, waitFor } from '@testing-library/react-native';
import { seedTrips } from '../../../../dev/app/seedTrips.js';
import { renderTab } from '../../../test/purchaseSteps.js';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { setClock } from '../../../test/setClock.js';
import { updateList } from '../../database/lists/lists.js';
import { finishTrip } from '../../database/trips/finishTrip.js';
import { updateTrip } from '../../database/trips/trips.js';
import { useFinishedTripStore } from '../../store/useFinishedTripStore.js';

const MILK = { name: 'Milk', unitPriceMinor: 150, checked: true };
const BASIL = { name: 'Basil' };

beforeEach(() => setClock('2027-06-20T12:00'));

async function finishShop(list, total, options) {
  const app = await renderList({ items: [MILK, BASIL], budgetMinor: 1000, ...list }, options);
  await pressControl('Finish shop');
  await typeText('Total on the receipt', total);
  await pressControl('Finish');
  return app;
}

test('the summary compares the typed total with the budget', async () => {
  await finishShop({}, '2.10');

  expect(await screen.findByText('$7.90 under budget')).toBeOnTheScreen();
});

test('the budget on the summary follows a total that changes while it is open', async () => {
  const { database } = await finishShop({}, '2.10');
  await screen.findByText('$7.90 under budget');

  await updateTrip(database, useFinishedTripStore.getState().result.trip.id, { totalMinor: 1250 });

  expect(await screen.findByText('$2.50 over budget')).toBeOnTheScreen();
});

test('the summary omits a budget in another currency than the shop’s', async () => {
  const { database, list } = await finishShop({}, '2.10');
  await screen.findByText('$7.90 under budget');

  await updateList(database, list.id, { currency: 'EUR' });

  await waitFor(() => expect(screen.queryByText(/under budget/)).toBeNull());
});

test('the sheet says so when another device finishes the shop', async () => {
  const { database, list } = await renderList({ items: [MILK, BASIL] });
  await pressControl('Finish shop');
  await findControl('Finish');

  await finishTrip(database, list.id);

  expect(await screen.findByText('Nothing is left to finish')).toBeOnTheScreen();
});

test('an unreadable total is refused', async () => {
  await finishShop({}, 'ten');

  expect(await screen.findByText(/12\.50/)).toBeOnTheScreen();
});

test('Undo returns to the unfinished shop', async () => {
  await finishShop({}, '2.10');

  await pressControl('Undo');

  expect(await findControl('Finish shop')).toBeOnTheScreen();
});

test("an event list's header counts the total paid", async () => {
  await finishShop({ type: 'event' }, '2.10');

  await pressControl('Done');

  expect(await screen.findByText('$7.90 left')).toBeOnTheScreen();
});

test('a list with checks from an earlier day offers to finish that shop', async () => {
  const earlierMilk = { ...MILK, checkedAt: Date.parse('2027-06-19T18:00') };
  await renderList({ items: [earlierMilk, { ...BASIL, checked: true }] });

  await pressControl('Finish it');

  expect(await screen.findByText('Basil stays on the list for next time.')).toBeOnTheScreen();
});

describe('a trip in Spending', () => {
  async function openTrip() {
    const trip = { entries: [MILK], ageDays: 1, totalMinor: 210, storeName: 'Market' };
    await renderTab('Spending', {
      prepareDatabase: (database, [list]) => seedTrips(database, list, [trip]),
    });
    await pressControl('Market');
  }

  test('takes a corrected total', async () => {
    await openTrip();

    await pressControl('Edit shop');
    await typeText('Total on the receipt', '2.50');
    await pressControl('Save');

    expect(await screen.findAllByText('$2.50')).not.toHaveLength(0);
  });

  test('can be deleted', async () => {
    await openTrip();

    await pressControl('Delete shop');
    await screen.findByText('Delete this shop?');
    await pressControl('Delete shop');

    expect(await screen.findByText('See where the money goes')).toBeOnTheScreen();
  });
});

test("a finished store's rows can be cleared once the other store was skipped", async () => {
  const earlierMilk = { ...MILK, store: 'Aldi', checkedAt: Date.parse('2027-06-13T18:00') };
  await finishShop({ items: [earlierMilk, { ...BASIL, store: 'Lidl' }] }, '2.10');
  await pressControl('Done');

  await pressControl('Clear it');

  expect(await screen.findByText('$10.00 left')).toBeOnTheScreen();
});

test('clearing a finished shop keeps the checks of the next one', async () => {
  const earlierMilk = { ...MILK, store: 'Aldi', checkedAt: Date.parse('2027-06-13T18:00') };
  const basil = { ...BASIL, store: 'Lidl', unitPriceMinor: 300 };
  await finishShop({ items: [earlierMilk, basil] }, '2.10');
  await pressControl('Done');
  await pressControl('Basil', 'checkbox');
  await screen.findByText('$4.90 left');

  await pressControl('Clear it');

  expect(await screen.findByText('$7.00 left')).toBeOnTheScreen();
});

test('finishing again hides the message of an Undo', async () => {
  await finishShop({}, '2.10');
  await pressControl('Undo');
  await screen.findByText('The shop is open again');

  await pressControl('Finish shop');
  await pressControl('Finish');

  await findControl('Done');
  expect(screen.queryByText('The shop is open again')).toBeNull();
});

test('the lightbulb counts the total paid in how much Spent goes down', async () => {
  await finishShop({ type: 'event' }, '2.10', { isPro: true });
  await pressControl('Done');

  await pressControl('Quick actions');
  await pressControl('Reactivate');

  expect(await screen.findByText(/goes down by \$2\.10/)).toBeOnTheScreen();
});
