import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { seedPurchases } from '../../../../dev/app/seedPurchases.js';
import { createHistoryOptions, renderTab } from '../../../test/purchaseSteps.js';
import { findControl, pressControl, renderList } from '../../../test/renderApp.js';
import { setClock } from '../../../test/setClock.js';
import { listItems } from '../../database/items/items.js';
import { deleteList, listListSummaries } from '../../database/lists/lists.js';
import * as restockRepository from '../../database/restock/restock.js';

function returnToForeground() {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => changeCalls.forEach(([, listener]) => listener('active')));
}

async function listItemNames(database, list) {
  return (await listItems(database, list.id)).map(({ name }) => name);
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  setClock('2027-06-20T12:00');
});

describe('the lightbulb', () => {
  test.each([
    ['the header', ['Reactivate usual items']],
    ['Quick actions', ['Quick actions', 'Reactivate']],
  ])('in %s opens the paywall and no suggestions for a free user', async (_, controlNames) => {
    await renderList({}, { ...createHistoryOptions(), isPro: false });

    for (const controlName of controlNames) {
      await pressControl(controlName);
    }

    expect(await screen.findByText(/^See what’s running out/)).toBeOnTheScreen();
    expect(screen.queryByText('Time to restock?')).toBeNull();
  });

  test('deselects the things bought only once with one control', async () => {
    const purchases = [
      { name: 'Eggs', ageDays: 14 },
      { name: 'Eggs', ageDays: 7 },
      { name: 'Capers', ageDays: 3 },
      { name: 'Candles', ageDays: 3 },
    ];
    const { database, list } = await renderList({}, createHistoryOptions(purchases));
    await pressControl('Reactivate usual items');

    await pressControl('Deselect these');
    await pressControl('Reactivate');

    await screen.findByText('1 item is back on the list');
    expect(await listItemNames(database, list)).toEqual(['Eggs']);
  });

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

  test('shows the reduction of the spent amount', async () => {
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

  test('creates a list that holds the suggestions when there is none', async () => {
    const { database, lists } = await renderTab('Restock');
    await act(() => deleteList(database, lists[0].id));

    await pressControl('Add all to a new list');

    await screen.findByText('3 items added to Shopping');
    const [list] = await listListSummaries(database);
    expect(await listItemNames(database, list)).toEqual(['Eggs', 'Milk', 'Tea']);
  });

  test('hides a dismissed item until Undo', async () => {
    await renderTab('Restock');
    await pressControl('Eggs');
    await pressControl('Hide until I buy it again');
    await screen.findByText('2 items may be running out');

    await pressControl('Undo');

    expect(await screen.findByText('3 items may be running out')).toBeOnTheScreen();
  });

  test('opens the paywall from a free user’s preview', async () => {
    await renderTab('Restock', { isPro: false });
    await screen.findByText('1 more item with Pro');

    await pressControl('Restock with Pro');

    expect(await screen.findByText('Tallybag Pro')).toBeOnTheScreen();
  });

  test('updates the ages when the app returns on a later day', async () => {
    await renderTab('Restock');
    await findControl('Eggs, Usually every 7 days, last 7 days ago');

    setClock('2027-06-22T08:00');
    returnToForeground();

    expect(await findControl('Eggs, Usually every 7 days, last 9 days ago')).toBeOnTheScreen();
  });
});

describe('while the tab is unfocused', () => {
  const newPurchases = [{ name: 'Eggs', unitPriceMinor: 360, ageDays: 0 }];

  async function renderVisitedTab() {
    const app = await renderTab('Restock');
    await screen.findByText('3 items may be running out');
    await pressControl('Lists');
    return app;
  }

  test('a purchase does not read the history again', async () => {
    const getRestock = jest.spyOn(restockRepository, 'getRestock');
    const { database, lists } = await renderVisitedTab();

    await act(() => seedPurchases(database, lists[0], newPurchases));

    expect(getRestock).toHaveBeenCalledTimes(1);
  });

  test('a purchase is included when the tab is opened again', async () => {
    const { database, lists } = await renderVisitedTab();
    await act(() => seedPurchases(database, lists[0], newPurchases));

    await pressControl('Restock');

    expect(await screen.findByText('2 items may be running out')).toBeOnTheScreen();
  });
});
