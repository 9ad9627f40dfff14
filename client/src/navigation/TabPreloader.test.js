import { screen, waitFor } from '@testing-library/react-native';
import { createHistoryOptions } from '../../test/purchaseSteps.js';
import { findControl, pressControl, renderApp, submitQuickAdd } from '../../test/renderApp.js';
import { setClock } from '../../test/setClock.js';
import { addItem } from '../database/items/addItems.js';
import * as restockRepository from '../database/restock/restock.js';
import * as spendingRepository from '../database/spending/spending.js';

const HIDDEN = { includeHiddenElements: true };

/** Renders Home, and waits until both tabs have been preloaded. The spies count later reads. */
async function renderPreloadedTabs() {
  const app = await renderApp({ lists: [{ name: 'Groceries' }], ...createHistoryOptions() });
  await screen.findByLabelText('Add Tea', HIDDEN);
  await screen.findByLabelText('Spending by week', HIDDEN);
  return {
    ...app,
    restockSpy: jest.spyOn(restockRepository, 'getRestock'),
    spendingSpy: jest.spyOn(spendingRepository, 'getSpending'),
  };
}

beforeAll(() => {
  globalThis.requestIdleCallback = (callback) => setTimeout(callback);
  globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);
});

beforeEach(() => setClock('2027-06-20T12:00'));

afterEach(() => jest.restoreAllMocks());

test('a preloaded tab opens without another read', async () => {
  const { spendingSpy } = await renderPreloadedTabs();

  await pressControl('Spending');

  expect(screen.getByLabelText('Spending by week')).toBeOnTheScreen();
  expect(spendingSpy).not.toHaveBeenCalled();
});

test('a write does not make a hidden tab read again', async () => {
  const { database, lists, restockSpy } = await renderPreloadedTabs();

  await addItem(database, lists[0].id, { name: 'Eggs' });

  await screen.findByText('1 open · 1 item');
  expect(restockSpy).not.toHaveBeenCalled();
});

test('a write in an open list does not make a hidden tab read again', async () => {
  const { restockSpy } = await renderPreloadedTabs();
  await pressControl('Groceries');

  await submitQuickAdd('Eggs');

  await findControl('Eggs', 'checkbox');
  expect(restockSpy).not.toHaveBeenCalled();
});

test('after a changed list is closed, a tab opens with the current rows and no read', async () => {
  const { restockSpy } = await renderPreloadedTabs();
  await pressControl('Groceries');
  await submitQuickAdd('Eggs');
  await findControl('Eggs', 'checkbox');
  await pressControl('Back');
  await waitFor(() => expect(screen.queryByLabelText('Add Eggs', HIDDEN)).toBeNull());
  restockSpy.mockClear();

  await pressControl('Restock');

  expect(screen.getByLabelText('Add Tea')).toBeOnTheScreen();
  expect(restockSpy).not.toHaveBeenCalled();
});

test('a tab that changed after its preload does not open with the outdated rows', async () => {
  const { database, lists, restockSpy } = await renderPreloadedTabs();
  restockSpy.mockReturnValue(new Promise(() => {}));
  await addItem(database, lists[0].id, { name: 'Eggs' });

  await pressControl('Restock');

  await waitFor(() => expect(restockSpy).toHaveBeenCalled());
  expect(screen.queryByLabelText('Add Eggs')).toBeNull();
});

test('a tab that changed after its preload shows the current rows', async () => {
  const { database, lists } = await renderPreloadedTabs();
  await addItem(database, lists[0].id, { name: 'Eggs' });

  await pressControl('Restock');

  expect(await findControl('Add Tea')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add Eggs')).toBeNull();
});

test('a tab that changed after a visit does not open again with the outdated rows', async () => {
  const { database, lists, restockSpy } = await renderPreloadedTabs();
  restockSpy.mockReturnValue(new Promise(() => {}));
  await pressControl('Restock');
  await findControl('Add Eggs');
  await pressControl('Lists');
  await addItem(database, lists[0].id, { name: 'Eggs' });

  await pressControl('Restock');

  await waitFor(() => expect(restockSpy).toHaveBeenCalled());
  expect(screen.queryByLabelText('Add Eggs')).toBeNull();
});
