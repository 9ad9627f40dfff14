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

test('gives each month of the chart a label with its total', async () => {
  await renderTab('Spending', { purchases: PURCHASES, isPro: false });

  await pressControl('6 months');

  expect(await findControl('June, $3.60', 'radio')).toBeChecked();
});

test('shows the purchases of the selected month', async () => {
  await renderTab('Spending', { purchases: PURCHASES });

  await pressControl('6 months');
  await pressControl('May', 'radio');

  expect(await findControl('Delete Turkey')).toBeOnTheScreen();
  expect(screen.queryByText('Eggs')).toBeNull();
});

test('groups the purchases outside a shop by day', async () => {
  const purchases = [...PURCHASES, { name: 'Ham', ageDays: 1 }, { name: 'Tea', ageDays: 0 }];
  await renderTab('Spending', { purchases });

  await findControl('Edit Tea');

  expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
});

test('capitalises the name of a purchase as a list does', async () => {
  await renderTab('Spending', { purchases: [{ name: 'oat milk', ageDays: 0 }] });

  expect(await screen.findByText('Oat milk')).toBeOnTheScreen();
});

test('excludes a deleted purchase from the total', async () => {
  await renderTab('Spending', { purchases: PURCHASES });
  await pressControl('Delete Eggs');

  await pressControl('Delete purchase');

  expect(await screen.findByText('Nothing bought in June')).toBeOnTheScreen();
});

test('counts an edited purchase with its new price', async () => {
  await renderTab('Spending', { purchases: PURCHASES });
  await pressControl('Edit Eggs');

  await fireEvent.changeText(await screen.findByDisplayValue('3.60'), '4.10');
  await pressControl('Save');

  expect(await screen.findByLabelText('Jun 14–20, $4.10')).toBeOnTheScreen();
});

test('names the member who bought a purchase', async () => {
  const buyer = { buyerId: '5e37b418-4dbc-4c7a-a46d-4ebb42612476', buyerName: 'sam' };

  await renderTab('Spending', { purchases: [{ ...PURCHASES[0], ...buyer }] });

  expect(await screen.findByText('Groceries · Bought by sam')).toBeOnTheScreen();
});

test('compares the month with the same days of the one before', async () => {
  const purchases = [...PURCHASES, { name: 'Tea', unitPriceMinor: 500, ageDays: 31 }];

  await renderTab('Spending', { purchases });

  expect(await screen.findByText('$1.40 less than by May 20')).toBeOnTheScreen();
});

test('reaches a month from over a year ago', async () => {
  await renderTab('Spending', { purchases: [{ ...PURCHASES[1], ageDays: 365 }] });
  await pressControl('6 months');
  await findControl('January', 'radio');

  await pressControl('Previous six months');
  await findControl('December 2026', 'radio');
  await pressControl('Previous six months');

  expect(await findControl('June 2026, $42.00', 'radio')).toBeChecked();
});

test('says by how much the month is over its budget', async () => {
  await renderTab('Spending', { purchases: PURCHASES });

  await pressControl('Set a budget');
  await fireEvent.changeText(await screen.findByLabelText('Budget for each month'), '3');
  await pressControl('Save');

  expect(await screen.findByText('$0.60 over the monthly budget')).toBeOnTheScreen();
});

describe('while the tab is unfocused', () => {
  const newPurchases = [{ name: 'Jam', unitPriceMinor: 400, ageDays: 0 }];

  async function renderVisitedTab() {
    const app = await renderTab('Spending');
    await screen.findByLabelText('Jun 7–13, $8.00');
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

    expect(await screen.findByLabelText('Jun 14–20, $4.00')).toBeOnTheScreen();
  });
});
