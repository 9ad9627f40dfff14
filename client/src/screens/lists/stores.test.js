import { fireEvent, screen } from '@testing-library/react-native';
import {
  findControl,
  performAction,
  pressControl,
  renderList,
  typeText,
} from '../../../test/renderApp.js';
import { swipeRow } from '../../../test/swipeRow.js';
import { listItems } from '../../database/items/items.js';
import { getList } from '../../database/lists/lists.js';
import { listStoreAisleOrders } from '../../database/stores/itemStores.js';

const ITEMS = [
  { name: 'Apples', store: 'Aldi', unitPriceMinor: 100 },
  { name: 'Bread', store: 'Lidl', unitPriceMinor: 200 },
  { name: 'Milk', unitPriceMinor: 400 },
];

function getRowNames() {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .sort();
}

async function renderStore(chipLabel) {
  const app = await renderList({ items: ITEMS });
  await pressControl(chipLabel, 'radio');
  return app;
}

test('the chips appear when the editor gives the first item a store', async () => {
  await renderList({ items: [{ name: 'Milk' }] });
  await findControl('Milk', 'checkbox');
  expect(screen.queryByLabelText('Stores')).toBeNull();

  await performAction('Milk', 'checkbox', 'edit');
  await typeText('Store', 'Aldi');
  await pressControl('Save');

  expect(await findControl('Aldi 1', 'radio')).toBeOnTheScreen();
});

test("a store's chip shows its items and those without a store", async () => {
  await renderStore('Aldi 2');

  expect(getRowNames()).toEqual(['Apples', 'Milk']);
});

test('a chip is still selected when its list opens again', async () => {
  const { list } = await renderStore('Aldi 2');

  await pressControl('Back');
  await pressControl(list.name);

  expect(await findControl('Aldi 2', 'radio')).toBeChecked();
});

test('the header covers every store', async () => {
  await renderStore('Aldi 2');

  expect(screen.getByText('Planned $7.00')).toBeOnTheScreen();
});

test('an add under a chip goes to that store alone', async () => {
  await renderStore('Aldi 2');

  await typeText('Add an item', 'Rice');
  fireEvent(screen.getByLabelText('Add an item'), 'submitEditing');

  expect(await findControl('Aldi 3', 'radio')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lidl 2')).toBeOnTheScreen();
});

test('a swipe and a tap put an item in another store', async () => {
  const { database, list } = await renderList({ items: ITEMS });
  const [apples] = await listItems(database, list.id);
  await findControl('Apples', 'checkbox');

  await swipeRow(apples.id);
  await pressControl('Buy Apples at Lidl');

  expect(await findControl('Lidl 3', 'radio')).toBeOnTheScreen();
});

test('an aisle order set under a chip is kept for that store alone', async () => {
  const { database, list } = await renderStore('Aldi 2');
  await pressControl('Quick actions');
  await pressControl('Aisle order');

  await performAction('Dairy & eggs', 'listitem', 'moveUp');

  await findControl('Dairy & eggs, 1 item, 1 of 2', 'listitem');
  expect(await listStoreAisleOrders(database)).toMatchObject([{ storeKey: 'aldi' }]);
  expect((await getList(database, list.id)).categoryOrder).toBeNull();
});
