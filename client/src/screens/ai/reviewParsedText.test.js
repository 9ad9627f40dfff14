import { act, screen } from '@testing-library/react-native';
import { parseText } from '../../../../backend/src/ai/text/parseText.js';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';
import { deleteList } from '../../database/lists/lists.js';

const RECIPE = 'Pancakes\n\nIngredients\n2 eggs\n1 tsp salt\n1 cup water\n\nMethod\nWhisk well.';

function respondWithReading({ data, params }) {
  return { data: parseText(JSON.parse(data).text, params) };
}

async function openReview(text) {
  await pressControl('Quick actions');
  await pressControl('Import text');
  await typeText('Text to import', text);
  await pressControl('Build list');
  await findControl('Add selected');
}

async function importText(text, handleRequest = respondWithReading) {
  const routes = { 'POST /ai/parse-text': handleRequest };
  const app = await renderList({}, { isPro: true, routes });
  await openReview(text);
  return app;
}

async function chooseNewTasksList() {
  await pressControl('Add to');
  await pressControl('New list', 'radio');
  await pressControl('Name and type');
  await pressControl('Tasks', 'radio');
  await pressControl('Save');
}

test('a recipe adds its title to the notes, and leaves out salt and tap water', async () => {
  const { database, list } = await importText(RECIPE);

  await pressControl('Add selected');

  await screen.findByText('Added 1 item');
  expect(await listItems(database, list.id)).toMatchObject([{ name: 'Eggs', note: 'Pancakes' }]);
});

test('one tap makes a skipped line a selected item', async () => {
  await importText(RECIPE);
  await pressControl('Skipped text');

  await pressControl('Make an item: Water 1 cup');

  expect(await findControl('Water, 1 cup', 'checkbox')).toBeChecked();
});

test('skipped text starts open when there is no item', async () => {
  await importText('We already have milk');

  expect(await findControl('Make an item: Milk')).toBeEnabled();
});

test('a typed row is read as quick add reads it', async () => {
  await importText('milk');
  await pressControl('Add an item');
  await typeText('What else do you need?', '3 lemons');

  await pressControl('Add to Review');

  expect(await findControl('Lemons, 3', 'checkbox')).toBeChecked();
});

test('a price in another currency is named', async () => {
  await importText('matcha ¥1,200');

  expect(screen.getByText(/¥1,200 left out/)).toBeOnTheScreen();
});

test('Back asks before it discards a selection', async () => {
  await importText('milk, eggs');
  await pressControl('Milk', 'checkbox');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the toast counts merged rows once', async () => {
  await importText('2 bananas\nmilk\n1 banana');

  await pressControl('Add selected');

  expect(await screen.findByText('Added 2 items')).toBeOnTheScreen();
});

test('a deleted target is announced', async () => {
  const { database, list } = await importText('milk');

  await act(() => deleteList(database, list.id));

  expect(await screen.findByText('That list was deleted')).toBeOnTheScreen();
});

describe('a changed list type', () => {
  test('reads the text again', async () => {
    await importText('book a haircut');

    await chooseNewTasksList();

    expect(await findControl('Book a haircut', 'checkbox')).toBeChecked();
  });

  test('keeps the rows when the request fails', async () => {
    const handleRequest = jest.fn(() => ({ status: 504, data: { code: 'ai_timeout' } }));
    await importText('milk', handleRequest.mockImplementationOnce(respondWithReading));

    await chooseNewTasksList();

    await screen.findByText('Couldn’t adapt the items');
    expect(await findControl('Milk', 'checkbox')).toBeChecked();
  });
});

test('rows go to the store whose chip is selected', async () => {
  const routes = { 'POST /ai/parse-text': respondWithReading };
  const items = [
    { name: 'Apples', store: 'Aldi' },
    { name: 'Bread', store: 'Lidl' },
  ];
  await renderList({ items }, { isPro: true, routes });
  await pressControl('Aldi 1', 'radio');
  await openReview('milk');

  await pressControl('Add selected');

  await findControl('Aldi 2', 'radio');
  expect(screen.getByLabelText('Lidl 1')).toBeOnTheScreen();
});
