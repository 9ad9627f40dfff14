import { screen } from '@testing-library/react-native';
import { pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';

const PASTED_TEXT = '[ ] tea\n[x] jam\n[ ] rice';

async function listNames({ database, list }) {
  const items = await listItems(database, list.id);
  return items.map(({ name }) => name).sort();
}

test('a ticked line is left out, and the toast names it', async () => {
  const app = await renderList({});
  await typeText('Add an item', PASTED_TEXT);

  await pressControl('Add 2 items');

  await screen.findByText('Added 2 items. Left out: jam.');
  expect(await listNames(app)).toEqual(['rice', 'tea']);
});

test('a tap on a ticked line adds it with the others', async () => {
  const app = await renderList({});
  await typeText('Add an item', PASTED_TEXT);

  await pressControl('Add jam, Pantry, Already ticked. Tap to add it anyway.');

  await screen.findByText('Added 3 items');
  expect(await listNames(app)).toEqual(['jam', 'rice', 'tea']);
});

test('a ticked line alone gets no suggestions', async () => {
  await renderList({});
  await typeText('Add an item', 'jam');
  await screen.findByRole('button', { name: /^Add Jameson/ });

  await typeText('Add an item', '[x] jam');

  await screen.findByText('Already ticked. Tap to add it anyway.');
  expect(screen.queryByRole('button', { name: /^Add Jameson/ })).toBeNull();
});
