import { fireEvent, screen } from '@testing-library/react-native';
import { importText, respondWithEntries } from '../../../test/aiSteps.js';
import { findControl, pressControl, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import { listListSummaries } from '../../database/lists/lists.js';

test('marks duplicates of open items and uncertain rows', async () => {
  await importText(respondWithEntries, { list: { items: [{ name: 'Egg' }] } });

  expect(await screen.findByLabelText('Eggs, 2, Dairy & eggs, on your list')).toBeChecked();
  expect(screen.getByLabelText('Flour, 500 g, Pantry, May be misread')).toBeChecked();
});

test('adds the selected rows as they were edited', async () => {
  const { database, list } = await importText(respondWithEntries);
  await pressControl('Flour', 'checkbox');
  await pressControl('Edit Eggs');
  await typeText('Quantity', '6');
  await pressControl('Save');
  // Validation is asynchronous, and the open sheet covers the button until it ends.
  await findControl('Eggs, 6', 'checkbox');

  await pressControl('Add selected');

  await screen.findByText('Added 1 item');
  expect(await listItems(database, list.id)).toMatchObject([
    { name: 'Eggs', quantity: 6, source: 'import' },
  ]);
});

test('adds once on a double tap', async () => {
  const { database, list } = await importText(respondWithEntries);
  const button = await findControl('Add selected');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Added 2 items');
  expect((await listItems(database, list.id)).map(({ quantity }) => quantity)).toEqual([2, 500]);
});

test('offers Undo, which removes the added items', async () => {
  await importText(respondWithEntries);
  await pressControl('Add selected');

  await pressControl('Undo');

  expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
});

test('offers Undo for a new list, which deletes it', async () => {
  const { database } = await importText(respondWithEntries);
  await pressControl('Add to');
  await pressControl('New list', 'radio');
  await pressControl('Add selected');
  await screen.findByPlaceholderText('Add or find');

  await pressControl('Undo');

  await screen.findByText(/^Deleted “List for/);
  expect(await listListSummaries(database)).toMatchObject([{ name: 'Groceries' }]);
});
