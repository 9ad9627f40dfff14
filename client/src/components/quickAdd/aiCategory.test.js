import { fireEvent, screen } from '@testing-library/react-native';
import { findControl, renderList, typeText } from '../../../test/renderApp.js';

async function addUnknownItem(options) {
  const categorize = jest.fn(() => ({ data: [{ name: 'Zorblax', categoryId: 'pets' }] }));
  await renderList({}, { ...options, routes: { 'POST /ai/categorize': categorize } });
  await typeText('Add an item', 'Zorblax');
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');
  return categorize;
}

test('quick add moves a new item to the AI category for a Pro user', async () => {
  await addUnknownItem({ isPro: true });

  expect(await screen.findByText('Pets')).toBeOnTheScreen();
});

test.each([
  ['a free user', { isPro: false }],
  ['a Pro user who is offline', { isPro: true, isOnline: false }],
])('quick add sends no name to the AI for %s', async (_, options) => {
  const categorize = await addUnknownItem(options);

  await findControl('Zorblax', 'checkbox');

  expect(categorize).not.toHaveBeenCalled();
});
