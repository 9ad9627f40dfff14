import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { seedPurchases } from '../../../../dev/app/seedPurchases.js';
import { findControl, pressControl, renderApp, renderList } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import * as restockRepository from '../../database/restock/restock.js';
import * as spendingRepository from '../../database/spending/spending.js';

const readSystemTime = Date.now;

const WEEKLY_PURCHASES = [14, 7].flatMap((ageDays) => [
  { name: 'Eggs', unitPriceMinor: 360, ageDays },
  { name: 'Milk', quantity: 2, unitPriceMinor: 120, ageDays },
  { name: 'Tea', unitPriceMinor: 200, ageDays },
]);

/** Makes the clock run from `time`, a local date and time. */
function setClock(time) {
  const offsetMs = Date.parse(time) - readSystemTime();
  jest.spyOn(Date, 'now').mockImplementation(() => readSystemTime() + offsetMs);
}

function returnToForeground() {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => changeCalls.forEach(([, listener]) => listener('active')));
}

function createHistoryOptions(purchases = WEEKLY_PURCHASES) {
  return {
    isPro: true,
    prepareDatabase: (database, [list]) => seedPurchases(database, list, purchases),
  };
}

async function renderTab(name, { purchases, ...options } = {}) {
  const lists = [{ name: 'Groceries' }];
  const app = await renderApp({ lists, ...createHistoryOptions(purchases), ...options });
  await pressControl(name);
  return app;
}

async function listItemNames(database, list) {
  return (await listItems(database, list.id)).map(({ name }) => name);
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  setClock('2027-06-20T12:00');
});

afterEach(() => Date.now.mockRestore());

describe('the lightbulb', () => {
  test('adds only the selected items', async () => {
    const { database, list } = await renderList({}, createHistoryOptions());
    await pressControl('Reactivate usual items');
    await pressControl('Select none');
    await pressControl('Milk', 'checkbox');
    await screen.findByText('About $2.40');

    await pressControl('Reactivate');

    await screen.findByText('1 item is back on the list');
    expect(await listItemNames(database, list)).toEqual(['Milk']);
  });

  test('says by how much spent will fall', async () => {
    const items = [{ name: 'Salmon', unitPriceMinor: 1320, checked: true }];
    await renderList({ items }, { isPro: true });

    await pressControl('Reactivate usual items');

    expect(await screen.findByText(/goes down by \$13\.20/)).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renderList({}, createHistoryOptions());
    await pressControl('Reactivate usual items');
    await pressControl('Reactivate');
    await findControl('Milk, 2 × $1.20', 'checkbox');

    await pressControl('Undo');

    expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
  });

  test('is reverted by Undo after a double tap', async () => {
    await renderList({}, createHistoryOptions());
    await pressControl('Reactivate usual items');
    await screen.findByText('3 selected');
    const button = screen.getByRole('button', { name: 'Reactivate' });
    fireEvent.press(button);
    fireEvent.press(button);
    await findControl('Milk, 2 × $1.20', 'checkbox');

    await pressControl('Undo');

    expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
  });
});

describe('Restock', () => {
  test('adds everything that is due to the chosen list', async () => {
    const { database, lists } = await renderTab('Restock', {
      lists: [{ name: 'Groceries' }, { name: 'Market' }],
    });
    await pressControl('Change list');
    await pressControl('Market', 'radio');

    await pressControl('Add all to Market');

    await screen.findByText('Nothing is running out');
    expect(await listItemNames(database, lists[1])).toEqual(['Eggs', 'Milk', 'Tea']);
  });

  test('hides a dismissed item until Undo', async () => {
    await renderTab('Restock');
    await pressControl('Eggs');
    await pressControl('Hide until I buy it again');
    await screen.findByText('2 items may be running out');

    await pressControl('Undo');

    expect(await screen.findByText('3 items may be running out')).toBeOnTheScreen();
  });

  test('leads a free user from a preview to the paywall', async () => {
    await renderTab('Restock', { isPro: false });
    await screen.findByText('1 more item with Pro');

    await pressControl('Restock with Pro');

    expect(await screen.findByText('Tallybag Pro')).toBeOnTheScreen();
  });

  test('follows the date when the app returns on a later day', async () => {
    await renderTab('Restock');
    await findControl('Eggs, Usually every 7 days, last 7 days ago');

    setClock('2027-06-22T08:00');
    returnToForeground();

    expect(await findControl('Eggs, Usually every 7 days, last 9 days ago')).toBeOnTheScreen();
  });
});

describe('Spending', () => {
  const purchases = [
    { name: 'Eggs', unitPriceMinor: 360, ageDays: 1 },
    { name: 'Turkey', unitPriceMinor: 4200, ageDays: 30 },
  ];

  test('gives each month of the chart a label with its total', async () => {
    await renderTab('Spending', { purchases, isPro: false });

    expect(await findControl('June, $3.60', 'radio')).toBeChecked();
  });

  test('shows the purchases of the selected month', async () => {
    await renderTab('Spending', { purchases });

    await pressControl('May', 'radio');

    expect(await findControl('Delete Turkey')).toBeOnTheScreen();
    expect(screen.queryByText('Eggs')).toBeNull();
  });

  test('takes a deleted purchase out of the total', async () => {
    await renderTab('Spending', { purchases });
    await pressControl('Delete Eggs');

    await pressControl('Delete purchase');

    expect(await findControl('June, $0.00', 'radio')).toBeOnTheScreen();
  });
});

describe('an unfocused tab', () => {
  const purchases = [{ name: 'Jam', unitPriceMinor: 400, ageDays: 0 }];

  async function renderVisitedTabs() {
    const app = await renderTab('Restock');
    await screen.findByText('3 items may be running out');
    await pressControl('Spending');
    await findControl('June, $16.00', 'radio');
    await pressControl('Lists');
    return app;
  }

  test('does not read its history after a purchase', async () => {
    const getRestock = jest.spyOn(restockRepository, 'getRestock');
    const getSpending = jest.spyOn(spendingRepository, 'getSpending');
    const { database, lists } = await renderVisitedTabs();

    await act(() => seedPurchases(database, lists[0], purchases));

    expect(getRestock).toHaveBeenCalledTimes(1);
    expect(getSpending).toHaveBeenCalledTimes(1);
  });

  test('is up to date when it is opened again', async () => {
    const { database, lists } = await renderVisitedTabs();
    await act(() => seedPurchases(database, lists[0], purchases));

    await pressControl('Spending');

    expect(await findControl('June, $20.00', 'radio')).toBeOnTheScreen();
  });
});
