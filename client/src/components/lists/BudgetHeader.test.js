import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { pressControl, renderList } from '../../../test/renderApp.js';
import { listItems, updateItem } from '../../database/items/items.js';

const WINE = { name: 'Wine', unitPriceMinor: 800, checked: true };
const SALMON = { name: 'Salmon', unitPriceMinor: 1200 };

async function changeFirstItem({ database, list }, changes) {
  const [item] = await listItems(database, list.id);
  await act(() => updateItem(database, item.id, changes));
}

test('Planned is shown without a budget', async () => {
  await renderList({ items: [WINE, SALMON] });

  expect(screen.getByText('Planned $20.00')).toBeOnTheScreen();
});

test('Planned says by how much it exceeds the budget', async () => {
  await renderList({ budgetMinor: 1500, items: [WINE, SALMON] });

  expect(screen.getByText('Planned $20.00, $5.00 too much')).toBeOnTheScreen();
});

test('a header that takes over a fifth of the window scrolls with the rows', async () => {
  await renderList({ items: [SALMON] });

  fireEvent(screen.getByText('Planned $12.00'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  const rows = within(screen.UNSAFE_getAllByType(FlashList).at(-1));
  expect(rows.getByText('Planned $12.00')).toBeOnTheScreen();
});

test.each([
  ['a price', { unitPriceMinor: 1600 }],
  ['an amount', { quantity: 2 }],
])('%s that takes Spent over the budget shows the toast', async (_, changes) => {
  const app = await renderList({ budgetMinor: 1500, items: [WINE] });

  await changeFirstItem(app, changes);

  expect(await screen.findByText('You’re $1.00 over budget')).toBeOnTheScreen();
});

test('the over-budget toast goes when Spent drops', async () => {
  const app = await renderList({ budgetMinor: 1500, items: [WINE, SALMON] });
  await pressControl('Salmon', 'checkbox');
  await screen.findByText('You’re $5.00 over budget');

  await changeFirstItem(app, { unitPriceMinor: 100 });

  await waitFor(() => expect(screen.queryByText(/You’re/)).toBeNull(), { timeout: 2000 });
});
