import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../../../../test/renderApp.js';
import { listListSummaries } from '../../../database/lists/lists.js';

const ITEMS = [
  { name: 'Milk', unitPriceMinor: 400, checked: true },
  { name: 'Coffee', unitPriceMinor: 900 },
];

test.each([
  [null, ['$4.00 spent', 'Planned $13.00']],
  [2000, ['$4.00 of $20.00', 'Planned $13.00']],
  [1000, ['$4.00 of $10.00', 'Planned $3.00 too much']],
  [300, ['$1.00 over budget', 'Planned $10.00 too much']],
])('with the budget %s, a card shows %j', async (budgetMinor, expectedTexts) => {
  await renderApp({ lists: [{ name: 'Groceries', budgetMinor, items: ITEMS }] });

  for (const text of expectedTexts) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the editor saves the emoji of a list', async () => {
  const { database } = await renderApp();
  await pressControl('New list');
  await typeText('Name', 'Party');

  await pressControl('Icon');
  await pressControl('Birthday cake', 'radio');
  await pressControl('Save');

  await screen.findByLabelText('Add an item');
  expect(await listListSummaries(database)).toMatchObject([{ emoji: '🎂' }]);
});

test('a card gives the excess once when everything is bought', async () => {
  await renderApp({ lists: [{ name: 'Groceries', budgetMinor: 300, items: [ITEMS[0]] }] });

  expect(await screen.findByText('$1.00 over budget')).toBeOnTheScreen();
  expect(screen.getByText('Planned $4.00')).toBeOnTheScreen();
});
