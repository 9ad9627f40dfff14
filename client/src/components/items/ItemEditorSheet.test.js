import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findControl, pressControl, renderList, typeText } from '../../../test/renderApp.js';
import { addItem } from '../../database/items/addItems.js';
import { addItemToCart } from '../../database/items/cartItems.js';
import { checkItem } from '../../database/items/checkItems.js';
import { deleteItem, listItems } from '../../database/items/items.js';

const MILK = { name: 'Milk', quantity: 2, unitPriceMinor: 120 };

async function openEditor(itemName) {
  fireEvent(await findControl(itemName, 'checkbox'), 'longPress');
}

test('Unit is not autocorrected, since iOS can apply a correction after Save', async () => {
  await renderList({ items: [MILK] });

  await openEditor('Milk');

  expect(await screen.findByLabelText('Unit')).toHaveProp('autoCorrect', false);
});

test('has no string outside a Text, which a phone cannot render', async () => {
  await renderList({ items: [MILK] });

  await openEditor('Milk');

  await screen.findByLabelText('Price each');
  const hasStringChild = (node) => node.children.some((child) => typeof child === 'string');
  expect(screen.root.findAll((node) => node.type === 'View' && hasStringChild(node))).toHaveLength(
    0,
  );
});

test('takes the screen reader’s focus when it opens', async () => {
  await renderList({ items: [MILK] });
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await openEditor('Milk');

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});

test('keeps typed text when it opens as the quick actions close', async () => {
  await renderList({ items: [MILK] });
  await pressControl('Quick actions');
  await pressControl('Close');
  await openEditor('Milk');

  await typeText('Note', 'semi-skimmed');

  await waitFor(() =>
    expect(screen.queryByText('Uncheck all', { includeHiddenElements: true })).toBeNull(),
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('semi-skimmed');
});

test('offers to restore an item that was deleted elsewhere, with the edit', async () => {
  const { database, list } = await renderList({ items: [MILK] });
  const [milk] = await listItems(database, list.id);
  await openEditor('Milk');
  await typeText('Note', 'organic');
  await deleteItem(database, milk.id);
  await pressControl('Save');
  await screen.findByText('Milk was removed on another device. Restore?');

  await pressControl('Restore');

  await waitFor(async () =>
    expect(await listItems(database, list.id)).toMatchObject([{ name: 'Milk', note: 'organic' }]),
  );
});

test('saves to the row after another device has added to it and checked it', async () => {
  const { database, list } = await renderList({ items: [MILK] });
  await openEditor('Milk');
  await typeText('Note', 'organic');
  const { item: row } = await addItem(database, list.id, { name: 'Milk' });
  await screen.findByLabelText(/^Milk, 3/, { includeHiddenElements: true });
  await checkItem(database, row.id);

  await pressControl('Save');

  await waitFor(async () =>
    expect(await listItems(database, list.id)).toMatchObject([{ quantity: 3, note: 'organic' }]),
  );
});

test('saves to the row when an add and a check of its product arrive in one commit', async () => {
  const { database, list } = await renderList({ items: [MILK] });
  await openEditor('Milk');
  await typeText('Note', 'organic');
  await addItemToCart(database, list.id, { name: 'Milk' });
  await screen.findByLabelText(/^Done/, { includeHiddenElements: true });

  await pressControl('Save');

  await waitFor(async () =>
    expect(await listItems(database, list.id)).toMatchObject([{ quantity: 3, note: 'organic' }]),
  );
});

test('offers another member’s custom category that an item of the list carries', async () => {
  const prepareDatabase = (database) =>
    database.write((transaction) =>
      transaction.modifyTable(
        'items',
        `UPDATE items SET categoryId = 'stall', categoryLabel = 'Farm stall', categoryIcon = '🥕'
         WHERE name = 'Honey'`,
      ),
    );
  const { database, list } = await renderList(
    { items: [MILK, { name: 'Honey' }] },
    { prepareDatabase },
  );
  await openEditor('Milk');
  await pressControl('Category');
  await pressControl('Farm stall', 'radio');

  await pressControl('Save');

  await waitFor(() =>
    expect(screen.queryByText('Dairy & eggs', { includeHiddenElements: true })).toBeNull(),
  );
  const [milk] = await listItems(database, list.id);
  expect(milk.categoryLabel).toBe('Farm stall');
});

test('a small unit makes the price cover the whole amount', async () => {
  await renderList({ items: [{ name: 'Butter' }] });
  await openEditor('Butter');
  await typeText('Quantity', '250');
  await typeText('Unit', 'grams');
  await typeText('Price for 250 g', '2,40');

  await pressControl('Save');

  expect(await findControl('Price of Butter, $2.40')).toBeOnTheScreen();
});

test('a new unit keeps the line total', async () => {
  const beer = { name: 'Beer', quantity: 6, unitPriceMinor: 900, priceBasis: 'total' };
  await renderList({ items: [beer] });
  await openEditor('Beer');
  await typeText('Unit', 'cans');

  await pressControl('Save');

  expect(await screen.findByText('6 cans')).toBeOnTheScreen();
  expect(await findControl('Price of Beer, $9.00')).toBeOnTheScreen();
});

test('a price per kg is converted when grams are typed before the quantity', async () => {
  await renderList({ items: [{ name: 'Cod', quantity: 0.5, unit: 'kg', unitPriceMinor: 1200 }] });
  await openEditor('Cod');
  for (const unitText of ['k', '', 'g']) {
    await typeText('Unit', unitText);
  }

  await typeText('Quantity', '500');

  expect(await screen.findByLabelText('Price for 500 g')).toHaveDisplayValue('6.00');
});

test('a price typed after a new unit is not converted', async () => {
  await renderList({ items: [{ name: 'Cod', quantity: 0.5, unit: 'kg', unitPriceMinor: 1200 }] });
  await openEditor('Cod');
  await typeText('Unit', 'g');
  await typeText('Price for 0.5 g', '7');

  await typeText('Quantity', '500');

  expect(await screen.findByLabelText('Price for 500 g')).toHaveDisplayValue('7');
});

test('an invalid price shows an error and stays in the field', async () => {
  await renderList({ items: [MILK] });
  await openEditor('Milk');
  await typeText('Price each', '1.2.3');

  await pressControl('Save');

  expect(await screen.findByText('Enter an amount such as 12.50.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price each')).toHaveDisplayValue('1.2.3');
});

test.each(['Close', 'Cancel'])('%s with unsaved changes asks for confirmation', async (label) => {
  await renderList({ items: [MILK] });
  await openEditor('Milk');
  await typeText('Note', 'semi-skimmed');

  await pressControl(label);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Cancel in the category picker returns to the editor', async () => {
  await renderList({ items: [MILK] });
  await openEditor('Milk');
  await pressControl('Category, Dairy & eggs');
  await findControl('Bakery', 'radio');

  await pressControl('Cancel');

  expect(await findControl('Category, Dairy & eggs')).toBeOnTheScreen();
});

test('moving to a list in another currency reports that the price was cleared', async () => {
  await renderList({ items: [MILK] }, { lists: [{ name: 'Paris', currency: 'EUR' }] });
  await openEditor('Milk');
  await pressControl('Move to another list');

  await pressControl('Paris', 'radio');

  expect(await screen.findByText(/Its price was cleared/)).toBeOnTheScreen();
});

test('a typed quantity of "3 for 5.00" costs its share', async () => {
  const deal = { name: 'Yogurt', quantity: 3, unitPriceMinor: 500, priceBasis: 'total' };
  await renderList({ items: [deal] });
  await openEditor('Yogurt');

  await typeText('Quantity', '6');

  expect(await screen.findByDisplayValue('10.00')).toBeOnTheScreen();
});

test('one more of "3 for 5.00" costs its share', async () => {
  const deal = { name: 'Yogurt', quantity: 3, unitPriceMinor: 500, priceBasis: 'total' };
  await renderList({ items: [deal] });
  await openEditor('Yogurt');

  await pressControl('Increase quantity');

  expect(await screen.findByDisplayValue('6.67')).toBeOnTheScreen();
});
