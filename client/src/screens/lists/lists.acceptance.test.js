import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  findControl,
  pressControl,
  renderApp,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { COLORS } from '../../constants/theme.js';
import { listItems } from '../../database/items/items.js';
import { listListSummaries } from '../../database/lists/lists.js';

async function createListThroughEditor(name) {
  await pressControl('New list');
  await typeText('Name', name);
  await pressControl('Save');
  await screen.findByText('Add your first item');
  await pressControl('Back');
}

test('acceptance 1: a fourth list opens the paywall and is not created', async () => {
  const { database } = await renderApp();
  for (const name of ['Groceries', 'Party', 'Trip']) {
    await createListThroughEditor(name);
  }

  await pressControl('New list');

  expect(await screen.findByText('Tallybag Pro')).toBeOnTheScreen();
  expect(await listListSummaries(database)).toHaveLength(3);
});

test('acceptance 2: checking past the budget shows the total, a red bar and a toast', async () => {
  const items = [
    { name: 'Milk', quantity: 2, unitPriceMinor: 350 },
    { name: 'Salmon', unitPriceMinor: 4500 },
  ];
  await renderList({ budgetMinor: 5000, items });

  await pressControl('Milk', 'checkbox');
  await pressControl('Salmon', 'checkbox');

  expect(await screen.findByText('$52.00')).toBeOnTheScreen();
  expect(screen.getByTestId('budget-bar', { includeHiddenElements: true })).toHaveStyle({
    backgroundColor: COLORS.light.heroErrorFill,
  });
  expect(await screen.findByText('You’re $2.00 over budget')).toBeOnTheScreen();
});

test('acceptance 3: checking an unpriced item leaves spent unchanged', async () => {
  await renderList({ budgetMinor: 5000, items: [{ name: 'Basil' }] });

  await pressControl('Basil', 'checkbox');

  await screen.findByRole('button', { name: 'Done, 1 item' });
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
  expect(screen.getByText('1 item unpriced')).toBeOnTheScreen();
});

test('acceptance 4: Undo restores a deleted list with its items', async () => {
  await renderApp({
    lists: [{ name: 'Groceries', items: [{ name: 'Milk' }, { name: 'Eggs' }] }, { name: 'Party' }],
  });
  fireEvent(await findControl('Groceries'), 'longPress');
  await pressControl('Delete list');
  await screen.findByText('1 of 3 free lists used');

  await pressControl('Undo');

  expect(await findControl('Groceries, 2 open · 2 items')).toBeOnTheScreen();
});

test('acceptance 5: Apply writes the typed price and updates the totals', async () => {
  const { database, list } = await renderList({ items: [{ name: 'Basil' }] });
  await pressControl('Calculator');
  for (const key of ['2', 'Decimal point', '9', '9']) {
    fireEvent.press(await screen.findByLabelText(key));
  }

  await pressControl('Apply');

  expect(await screen.findByLabelText('All items, $2.99')).toBeOnTheScreen();
  expect(await listItems(database, list.id)).toMatchObject([{ unitPriceMinor: 299 }]);
});

test('acceptance 9: a suggestion for "dog" is added under Pets', async () => {
  await renderList({});
  await typeText('Add an item', 'dog');
  const suggestion = await findControl('Add Dog food');
  expect(within(suggestion).getByText('Pets')).toBeOnTheScreen();

  fireEvent.press(suggestion);

  expect(await findControl('Dog food', 'checkbox')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Pets' })).toBeOnTheScreen();
});
