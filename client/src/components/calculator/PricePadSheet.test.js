import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findControl, pressControl, renderList } from '../../../test/renderApp.js';
import { addItem } from '../../database/items/addItems.js';
import { addItemToCart } from '../../database/items/cartItems.js';
import { checkItem } from '../../database/items/checkItems.js';
import { deleteItem, listItems } from '../../database/items/items.js';

const BASIL = { name: 'Basil', categoryId: 'produce' };

async function openPad(list) {
  const app = await renderList(list);
  await pressControl(`Add price for ${list.items[0].name}`);
  return app;
}

async function typeNumber(text) {
  for (const key of text) {
    fireEvent.press(await screen.findByLabelText(key === '.' ? 'Decimal point' : key));
  }
}

function waitForFirstItem({ database, list }, expected) {
  return waitFor(async () =>
    expect((await listItems(database, list.id))[0]).toMatchObject(expected),
  );
}

test('iOS announces the typed price', async () => {
  await openPad({ items: [BASIL] });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await typeNumber('25');

  expect(announce.mock.calls).toEqual([['2'], ['25']]);
});

test('"In the cart" saves the price and checks the row', async () => {
  const app = await openPad({ items: [BASIL] });
  await typeNumber('2.99');

  await pressControl('In the cart');

  await waitForFirstItem(app, { unitPriceMinor: 299, checked: true });
});

test('"In the cart" checks a row without a price', async () => {
  const app = await openPad({ items: [BASIL] });

  await pressControl('In the cart');

  await waitForFirstItem(app, { unitPriceMinor: null, checked: true });
});

test('closing the pad offers to save the typed price', async () => {
  const app = await openPad({ items: [BASIL] });
  await typeNumber('2.99');
  await pressControl('Close');
  await screen.findByText('$2.99 for Basil wasn’t saved');

  await pressControl('Save');

  await waitForFirstItem(app, { unitPriceMinor: 299, checked: false });
});

test.each([
  ['a weight without a price', 'Weight in lb'],
  ['a price without a weight', 'Price per lb'],
])('closing the pad asks before it drops %s', async (_, fieldLabel) => {
  await openPad({ items: [BASIL] });
  await pressControl('By weight', 'switch');
  await pressControl(fieldLabel, 'radio');
  await typeNumber('2.6');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await findControl(`${fieldLabel}, 2.6`, 'radio')).toBeOnTheScreen();
});

test('Discard closes a pad with a weight and no price', async () => {
  await openPad({ items: [BASIL] });
  await pressControl('By weight', 'switch');
  await typeNumber('2.6');
  await pressControl('Close');

  await pressControl('Discard');

  expect(await findControl('Add price for Basil')).toBeOnTheScreen();
});

test('closing the pad after Apply offers nothing', async () => {
  await openPad({ items: [BASIL, { name: 'Milk' }] });
  await typeNumber('3');
  await pressControl('Apply');
  await screen.findByRole('heading', { name: 'Milk' });

  await pressControl('Close');

  expect(screen.queryByText(/wasn’t saved/)).toBeNull();
});

test('the pad stays open when another device adds to its row and checks it', async () => {
  const app = await openPad({ items: [BASIL] });
  await typeNumber('2');
  const { item: row } = await addItem(app.database, app.list.id, { name: 'Basil', quantity: 2 });
  await screen.findByText('Total $6.00');
  await checkItem(app.database, row.id);

  await pressControl('Apply');

  await waitForFirstItem(app, { quantity: 3, unitPriceMinor: 200, checked: true });
});

test('the pad stays open when an add and a check of its product arrive in one commit', async () => {
  const app = await openPad({ items: [BASIL] });
  await typeNumber('2');

  await addItemToCart(app.database, app.list.id, { name: 'Basil', quantity: 2 });

  expect(await screen.findByText('Total $6.00')).toBeOnTheScreen();
});

test('the pad of a deleted row stays closed when its product is added again', async () => {
  const app = await openPad({ items: [BASIL] });
  const [row] = await listItems(app.database, app.list.id);
  await deleteItem(app.database, row.id);
  await waitFor(() => expect(screen.queryByText('In the cart')).toBeNull());

  await addItem(app.database, app.list.id, BASIL);

  await findControl('Add price for Basil');
  expect(screen.queryByText('In the cart')).toBeNull();
});

test('Apply moves to the next unpriced row in aisle order', async () => {
  await openPad({ items: [BASIL, { name: 'Rice' }, { name: 'Milk' }] });
  await typeNumber('3');

  await pressControl('Apply');

  expect(await screen.findByRole('heading', { name: 'Milk' })).toBeOnTheScreen();
});

test('a weight and its price replace the count', async () => {
  const app = await openPad({ items: [{ name: 'Bananas', quantity: 6 }] });
  await pressControl('By weight', 'switch');
  await typeNumber('2.6');
  await pressControl('Price per lb', 'radio');
  await typeNumber('.59');

  await pressControl('Apply');

  await waitForFirstItem(app, { quantity: 2.6, unit: 'lb', unitPriceMinor: 59 });
});

test('a deal raises the quantity to its count', async () => {
  const app = await openPad({ items: [BASIL] });
  await pressControl('Deal', 'switch');
  await typeNumber('5');
  await pressControl('Buy', 'radio');
  await typeNumber('3');

  await pressControl('Apply');

  await waitForFirstItem(app, { quantity: 3, unitPriceMinor: 500, priceBasis: 'total' });
});

test('says before the check that the price would exceed the budget', async () => {
  await openPad({ budgetMinor: 500, items: [BASIL] });

  await typeNumber('7');

  expect(await screen.findByText('$2.00 over budget')).toBeOnTheScreen();
});

test('a price over the limit cannot go in the cart', async () => {
  await openPad({ items: [BASIL] });

  await typeNumber('99999999');

  expect(await findControl('In the cart')).toBeDisabled();
});

test('one more of "3 for 5.00" costs its share', async () => {
  const deal = { name: 'Yogurt', quantity: 3, unitPriceMinor: 500, priceBasis: 'total' };
  const app = await renderList({ items: [deal] });
  await pressControl('Price of Yogurt');

  await pressControl('Increase quantity');
  await pressControl('Apply');

  await waitForFirstItem(app, { quantity: 4, unitPriceMinor: 667 });
});
