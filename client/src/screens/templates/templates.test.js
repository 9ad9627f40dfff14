import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import { createList, listListSummaries } from '../../database/lists/lists.js';

async function openTemplate(name) {
  await pressControl('Start a list');
  await pressControl('Template');
  await pressControl(name);
}

test('the new list has only the selected items', async () => {
  const { database } = await renderApp();
  await openTemplate('Weekly groceries');
  await pressControl('Select none');
  await pressControl('Apples', 'checkbox');

  await pressControl('Create list with 1 item');

  await screen.findByLabelText('Add an item');
  const [list] = await listListSummaries(database);
  expect(await listItems(database, list.id)).toMatchObject([{ name: 'Apples', quantity: 6 }]);
});

test('reaching the free limit during the preview opens the paywall', async () => {
  const { database } = await renderApp({ lists: [{ name: 'First' }, { name: 'Second' }] });
  await openTemplate('Camping');
  const fields = { name: 'Third', type: 'tasks', budgetMinor: null, currency: 'USD' };
  await createList(database, fields, { isPro: false });

  await pressControl('Create list with 32 items');

  expect(await screen.findByText(/You’ve used your 3 free lists/)).toBeOnTheScreen();
  const lists = await listListSummaries(database);
  expect(lists.map(({ name }) => name)).not.toContain('Camping');
});
