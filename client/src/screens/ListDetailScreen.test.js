import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findControl, pressControl, renderList, typeText } from '../../test/renderApp.js';
import * as swipeableRowModule from '../components/listDetail/SwipeableRow.js';
import { listItems } from '../database/items.js';

const MILK = { name: 'Milk', quantity: 2, unitPriceMinor: 120 };

async function submitQuickAdd(text) {
  await typeText('Add an item', text);
  await pressControl('Add item');
}

async function performAction(itemName, actionName) {
  fireEvent(await findControl(itemName, 'checkbox'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function pressKeys(labels) {
  for (const label of labels) {
    fireEvent.press(await screen.findByLabelText(label));
  }
}

describe('quick add', () => {
  test('reads the amount and price from the text', async () => {
    await renderList({});

    await submitQuickAdd('2 milk $1.20');

    expect(await findControl('milk, 2 × $1.20', 'checkbox')).toBeOnTheScreen();
  });

  test('keeps the text whole on a tasks list', async () => {
    await renderList({ type: 'tasks' });

    await submitQuickAdd('2 loads of laundry');

    expect(await findControl('2 loads of laundry', 'checkbox')).toBeOnTheScreen();
  });

  test('a tapped suggestion takes the typed amount', async () => {
    await renderList({});
    await typeText('Add an item', '3 banan');

    await pressControl('Add Bananas');

    expect(await findControl('Bananas, 3', 'checkbox')).toBeOnTheScreen();
  });

  test('suggests a correction for a typo', async () => {
    await renderList({});

    await typeText('Add an item', 'brocolli');

    expect(await findControl('Add Broccoli')).toBeOnTheScreen();
  });

  test('a duplicate is merged, and Undo restores the quantity', async () => {
    await renderList({ items: [MILK] });
    await submitQuickAdd('milk');
    await screen.findByText('Milk was on the list, now 3');

    await pressControl('Undo');

    expect(await findControl('Milk, 2 × $1.20', 'checkbox')).toBeOnTheScreen();
  });

  test('a name past the limit is refused and stays in the field', async () => {
    await renderList({});

    await submitQuickAdd('x'.repeat(81));

    expect(await screen.findByText('Use 80 characters or fewer. This has 81.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('x'.repeat(81));
  });

  test('a failed write returns the text to the field', async () => {
    const { database } = await renderList({});
    await database.write((transaction) =>
      transaction.run(
        "CREATE TRIGGER fail BEFORE INSERT ON items BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );

    await submitQuickAdd('milk');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('milk');
  });
});

describe('checking', () => {
  test('a checked row holds its position while a finger is on the list', async () => {
    await renderList({ items: [MILK] });
    const row = await findControl('Milk', 'checkbox');

    fireEvent.press(row);
    fireEvent(screen.getByText('Dairy & eggs'), 'touchStart');

    await waitFor(() => expect(row).toBeChecked());
    await expect(screen.findByText('Done · 1', {}, { timeout: 1500 })).rejects.toThrow();
  });

  test('checking an item renders no other row', async () => {
    const { database, list } = await renderList({
      items: [MILK, { name: 'Butter' }, { name: 'Apples' }],
    });
    const [milk] = await listItems(database, list.id);
    const rowSpy = jest.spyOn(swipeableRowModule, 'SwipeableRow');

    await pressControl('Milk', 'checkbox');
    await screen.findByRole('checkbox', { checked: true });

    expect(new Set(rowSpy.mock.calls.map(([props]) => props.itemId))).toEqual(new Set([milk.id]));
    rowSpy.mockRestore();
  });

  test('spending exactly the budget shows nothing left and no toast', async () => {
    await renderList({ budgetMinor: 1800, items: [{ name: 'Wine', unitPriceMinor: 1800 }] });

    await pressControl('Wine', 'checkbox');

    expect(await screen.findByText('$0.00 left')).toBeOnTheScreen();
    expect(screen.queryByText(/over budget/)).toBeNull();
  });

  test('a packing list shows progress instead of spending', async () => {
    await renderList({
      type: 'travel',
      items: [{ name: 'Passport', checked: true }, { name: 'Socks' }],
    });

    expect(screen.getByText('of 2 packed')).toBeOnTheScreen();
    expect(screen.queryByText('Add price')).toBeNull();
  });
});

describe('clearing and deleting', () => {
  test.each(['Clear done', 'Uncheck all'])(
    '%s names the spent amount that it resets',
    async (action) => {
      await renderList({ items: [{ ...MILK, checked: true }] });
      await pressControl('Quick actions');

      await pressControl(action);

      expect(await screen.findByText(/goes from \$2\.40 back to zero/)).toBeOnTheScreen();
    },
  );

  test('Clear done needs no confirmation when nothing was spent', async () => {
    await renderList({ items: [{ name: 'Basil', checked: true }] });
    await pressControl('Quick actions');

    await pressControl('Clear done');

    expect(await screen.findByText('Cleared 1 item')).toBeOnTheScreen();
  });

  test('Undo restores an item deleted through its accessibility action', async () => {
    await renderList({ items: [MILK] });
    await performAction('Milk', 'delete');
    await screen.findByText('Add your first item');

    await pressControl('Undo');

    expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  });
});

describe('item editor', () => {
  test('a small unit makes the price cover the whole amount', async () => {
    await renderList({ items: [{ name: 'Butter' }] });
    await performAction('Butter', 'edit');
    await typeText('Quantity', '250');
    await typeText('Unit', 'grams');
    await typeText('Price for 250 g', '2,40');

    await pressControl('Save');

    expect(await findControl('Price of Butter, $2.40')).toBeOnTheScreen();
  });

  test('an unreadable price gets a message and stays in the field', async () => {
    await renderList({ items: [MILK] });
    await performAction('Milk', 'edit');
    await typeText('Price each', '1.2.3');

    await pressControl('Save');

    expect(await screen.findByText('Enter an amount such as 12.50.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price each')).toHaveDisplayValue('1.2.3');
  });

  test('closing with unsaved changes asks first', async () => {
    await renderList({ items: [MILK] });
    await performAction('Milk', 'edit');
    await typeText('Note', 'semi-skimmed');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('moving to a list in another currency says that the price was cleared', async () => {
    await renderList({ items: [MILK] }, { lists: [{ name: 'Paris', currency: 'EUR' }] });
    await performAction('Milk', 'edit');
    await pressControl('Move to another list');

    await pressControl('Paris', 'radio');

    expect(await screen.findByText(/Its price was cleared/)).toBeOnTheScreen();
  });
});

describe('calculator', () => {
  test('opens on the item whose price was tapped', async () => {
    await renderList({ items: [{ name: 'Basil' }, MILK] });

    await pressControl('Price of Milk');

    expect(await findControl('Milk', 'radio')).toBeChecked();
  });

  test('Apply selects the next unpriced item', async () => {
    await renderList({ items: [{ name: 'Basil' }, MILK, { name: 'Rice' }] });
    await pressControl('Calculator');
    await pressKeys(['3']);

    await pressControl('Apply');

    expect(await screen.findByRole('radio', { name: /^Rice/, checked: true })).toBeOnTheScreen();
  });

  test.each([
    ['an empty expression', []],
    ['a negative result', ['1', 'Minus', '2']],
    ['division by zero', ['1', 'Divide', '0']],
  ])('Apply is disabled for %s', async (_, keys) => {
    await renderList({ items: [{ name: 'Basil' }] });
    await pressControl('Calculator');

    await pressKeys(keys);

    expect(await findControl('Apply')).toBeDisabled();
  });
});
