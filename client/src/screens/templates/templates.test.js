import { fireEvent, screen } from '@testing-library/react-native';
import { findControl, pressControl, renderApp, typeText } from '../../../test/renderApp.js';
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

test("the new list has the template's icon", async () => {
  const { database } = await renderApp();
  await openTemplate('Camping');

  await pressControl('Create list with 34 items');

  await screen.findByLabelText('Add an item');
  expect(await listListSummaries(database)).toMatchObject([{ emoji: '🏕️' }]);
});

test('a double tap creates one list', async () => {
  const { database } = await renderApp();
  await openTemplate('Camping');
  const button = await findControl('Create list with 34 items');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByLabelText('Add an item');
  expect(await listListSummaries(database)).toHaveLength(1);
});

test('reaching the free limit during the preview opens the paywall', async () => {
  const { database } = await renderApp({ lists: [{ name: 'First' }, { name: 'Second' }] });
  await openTemplate('Camping');
  const fields = { name: 'Third', type: 'tasks', budgetMinor: null, currency: 'USD' };
  await createList(database, fields, { isPro: false });

  await pressControl('Create list with 34 items');

  expect(await screen.findByText(/You’ve used your 3 free lists/)).toBeOnTheScreen();
  const lists = await listListSummaries(database);
  expect(lists.map(({ name }) => name)).not.toContain('Camping');
});

test('a travel template packs for each person and night', async () => {
  const { database } = await renderApp();
  await openTemplate('Beach trip');
  await pressControl('Select none');
  await pressControl('T-shirts', 'checkbox');
  await typeText('Who is going?', 'Sam and Mia');
  await pressControl('One night fewer');

  await pressControl('Create list with 2 items');

  expect(await screen.findByText('6 nights')).toBeOnTheScreen();
  const [list] = await listListSummaries(database);
  expect(await listItems(database, list.id)).toMatchObject([
    { section: 'Sam', quantity: 6 },
    { section: 'Mia', quantity: 6 },
  ]);
});

test('a travel template refuses a trip of no nights', async () => {
  await renderApp();
  await openTemplate('Camping');
  await typeText('Nights', '0');

  await pressControl('Create list with 34 items');

  expect(await screen.findByText('Enter 1 to 365 nights.')).toBeOnTheScreen();
});
