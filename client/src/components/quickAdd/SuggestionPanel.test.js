import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { listItems } from '../../database/items/items.js';

const ROLLS = { name: 'Rolls', quantity: 7, unitPriceMinor: 200, priceBasis: 'total' };
const LAST_SHOP = { lists: [{ name: 'Last week', items: [{ ...ROLLS, checked: true }] }] };

function waitForItems({ database, list }, expected) {
  return waitFor(async () => expect(await listItems(database, list.id)).toMatchObject(expected));
}

test('the field has no autocorrection, which iOS can apply after the submit', async () => {
  await renderList({ items: [] });

  expect(await screen.findByLabelText('Add an item')).toHaveProp('autoCorrect', false);
});

test('a match on the list can be checked among the suggestions', async () => {
  const app = await renderList({ items: [{ name: 'Cheddar' }] });
  await typeText('Add an item', 'ch');

  await pressControl('Cheddar, On your list', 'checkbox');

  await waitForItems(app, [{ name: 'Cheddar', checked: true }]);
});

test('a match on the list can be given one more', async () => {
  const app = await renderList({ items: [{ name: 'Cheddar', quantity: 2 }] });
  await typeText('Add an item', 'ch');

  await pressControl('Add 1 more to Cheddar');

  await waitForItems(app, [{ name: 'Cheddar', quantity: 3 }]);
});

test('the rows stay visible behind the suggestions', async () => {
  await renderList({ items: [{ name: 'Cheddar' }] });

  await typeText('Add an item', 'dog');

  expect(await findControl('Cheddar', 'checkbox')).toBeVisible();
});

test('a price that comes from an open row is not called last paid', async () => {
  await renderList({ items: [{ name: 'Cheddar', unitPriceMinor: 400 }] });

  await typeText('Add an item', '2 cheddar');

  expect(await screen.findByText('$4.00 each, as on your list')).toBeOnTheScreen();
});

test('a suggestion shows the amount and price with which it returns', async () => {
  await renderList({}, LAST_SHOP);

  await typeText('Add an item', 'rol');

  expect(await findControl('Add Rolls, ×7, last paid $2.00')).toBeOnTheScreen();
});

test('the empty, focused field offers the usual items', async () => {
  const app = await renderList({}, LAST_SHOP);
  fireEvent(screen.getByLabelText('Add an item'), 'focus');

  await pressControl('Add Rolls ×7');

  await waitForItems(app, [ROLLS]);
});

test('the usual items outlast the press that blurs the field', async () => {
  await renderList({}, LAST_SHOP);
  const field = screen.getByLabelText('Add an item');
  fireEvent(field, 'focus');
  const chip = await findControl('Add Rolls ×7');

  fireEvent(field, 'blur');

  expect(chip).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Add Rolls ×7')).toBeNull());
});

test('one tap switches the previewed price to the whole amount', async () => {
  const app = await renderList({});
  await typeText('Add an item', '2 milk $1.20');

  await pressControl('$2.40, $1.20 each. Switch what the price is for');
  await pressControl('Add item');

  await waitForItems(app, [{ quantity: 2, unitPriceMinor: 120, priceBasis: 'total' }]);
});

test('commas and pasted lines give several items', async () => {
  const app = await renderList({});
  await typeText('Add an item', 'milk, 6 eggs\nbread');

  await pressControl('Add 3 items');

  await waitForItems(app, [{ name: 'milk' }, { name: 'eggs', quantity: 6 }, { name: 'bread' }]);
});

test('the toast counts the rows that result', async () => {
  await renderList({});
  await typeText('Add an item', 'milk, eggs, 2 milk');

  await pressControl('Add 3 items');

  expect(await screen.findByText('Added 2 items')).toBeOnTheScreen();
});

test('the user is told of a price in another currency', async () => {
  await renderList({});
  await typeText('Add an item', 'brie €4.50');

  await pressControl('Add item');

  expect(await screen.findByText(/^Added Brie\. €4\.50 is left out/)).toBeOnTheScreen();
});

test('an impulse buy with a price goes straight in the cart', async () => {
  const app = await renderList({});
  await typeText('Add an item', 'cookies $3.49');

  await pressControl('Put cookies straight in the cart');

  await waitForItems(app, [{ unitPriceMinor: 349, checked: true }]);
});

test('an impulse buy without a price opens the price pad', async () => {
  await renderList({});
  await typeText('Add an item', 'cookies');

  await pressControl('Put Cookies straight in the cart');

  expect(await findControl('In the cart')).toBeOnTheScreen();
});
