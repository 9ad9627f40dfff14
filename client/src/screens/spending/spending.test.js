import { act, fireEvent, screen } from '@testing-library/react-native';
import { seedPurchases } from '../../../../dev/app/seedPurchases.js';
import { renderTab } from '../../../test/purchaseSteps.js';
import { findControl, pressControl } from '../../../test/renderApp.js';
import { setClock } from '../../../test/setClock.js';
import * as spendingRepository from '../../database/spending/spending.js';

const PURCHASES = [
  { name: 'Eggs', unitPriceMinor: 360, ageDays: 1 },
  { name: 'Turkey', unitPriceMinor: 4200, ageDays: 30 },
];

beforeEach(() => setClock('2027-06-20T12:00'));

afterEach(() => Date.now.mockRestore());

test('gives each month of the chart a label with its total', async () => {
  await renderTab('Spending', { purchases: PURCHASES, isPro: false });

  expect(await findControl('June, $3.60', 'radio')).toBeChecked();
});

test('shows the purchases of the selected month', async () => {
  await renderTab('Spending', { purchases: PURCHASES });

  await pressControl('May', 'radio');

  expect(await findControl('Delete Turkey')).toBeOnTheScreen();
  expect(screen.queryByText('Eggs')).toBeNull();
});

test('excludes a deleted purchase from the total', async () => {
  await renderTab('Spending', { purchases: PURCHASES });
  await pressControl('Delete Eggs');

  await pressControl('Delete purchase');

  expect(await findControl('June, $0.00', 'radio')).toBeOnTheScreen();
});

test('counts an edited purchase with its new price', async () => {
  await renderTab('Spending', { purchases: PURCHASES });
  await pressControl('Edit Eggs');

  await fireEvent.changeText(await screen.findByDisplayValue('3.60'), '4.10');
  await pressControl('Save');

  expect(await findControl('June, $4.10', 'radio')).toBeOnTheScreen();
});

test('names the member who bought a purchase', async () => {
  const buyer = { buyerId: '5e37b418-4dbc-4c7a-a46d-4ebb42612476', buyerName: 'sam' };

  await renderTab('Spending', { purchases: [{ ...PURCHASES[0], ...buyer }] });

  expect(await screen.findByText('Groceries · Bought by sam')).toBeOnTheScreen();
});

describe('while the tab is unfocused', () => {
  const newPurchases = [{ name: 'Jam', unitPriceMinor: 400, ageDays: 0 }];

  async function renderVisitedTab() {
    const app = await renderTab('Spending');
    await findControl('June, $16.00', 'radio');
    await pressControl('Lists');
    return app;
  }

  test('a purchase does not read the history again', async () => {
    const getSpending = jest.spyOn(spendingRepository, 'getSpending');
    const { database, lists } = await renderVisitedTab();

    await act(() => seedPurchases(database, lists[0], newPurchases));

    expect(getSpending).toHaveBeenCalledTimes(1);
  });

  test('a purchase is included when the tab is opened again', async () => {
    const { database, lists } = await renderVisitedTab();
    await act(() => seedPurchases(database, lists[0], newPurchases));

    await pressControl('Spending');

    expect(await findControl('June, $20.00', 'radio')).toBeOnTheScreen();
  });
});
