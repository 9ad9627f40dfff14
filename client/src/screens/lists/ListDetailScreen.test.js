import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  findControl,
  performAction,
  pressControl,
  renderList,
  submitQuickAdd,
  typeText,
} from '../../../test/renderApp.js';
import * as swipeableRowModule from '../../components/items/SwipeableRow.js';
import { listItems } from '../../database/items/items.js';
import { purgeExpiredDeletions, UNDO_WINDOW_MS } from '../../database/core/undo.js';

const MILK = { name: 'Milk', quantity: 2, unitPriceMinor: 120 };

function failInserts(database, table) {
  const sql = `CREATE TRIGGER fail BEFORE INSERT ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
  return database.write((transaction) => transaction.modifyTable(table, sql));
}

describe('quick add', () => {
  test('reads the amount and price from the text', async () => {
    await renderList({});

    await submitQuickAdd('2 milk $1.20');

    expect(await findControl('milk, 2 × $1.20', 'checkbox')).toBeOnTheScreen();
  });

  test('does not parse an amount on a tasks list', async () => {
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

  test('a last price is not shown for another unit', async () => {
    await renderList({
      items: [{ name: 'Salmon', unit: 'kg', unitPriceMinor: 1800, checked: true }],
    });
    await typeText('Add an item', '1 kg salm');
    await findControl('Add Salmon, 1 kg, last paid $18.00 per kg');

    await typeText('Add an item', '2 cans salm');

    expect(await findControl('Add Salmon, 2 cans, Fish & seafood')).toBeOnTheScreen();
  });

  test('clearing the text closes the suggestions', async () => {
    await renderList({ items: [MILK] });
    await typeText('Add an item', 'dog');

    await pressControl('Clear text');

    expect(screen.queryByText('Pets')).toBeNull();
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

  test('a toast moves to the top edge while the next item is typed', async () => {
    await renderList({ items: [MILK] });
    await submitQuickAdd('milk');
    await findControl('Undo');

    await typeText('Add an item', 'dog');

    await findControl('Add Dog food');
    const toast = screen.root.find((node) => node.type === 'View' && node.props.role === 'alert');
    expect(toast).toHaveStyle({ top: 8 });
  });

  test('a name over the limit is rejected and stays in the field', async () => {
    await renderList({});

    await submitQuickAdd('x'.repeat(81));

    expect(await screen.findByText('Use 80 characters or fewer. This has 81.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('x'.repeat(81));
  });

  test('a failed write returns the text to the field', async () => {
    const { database } = await renderList({});
    await failInserts(database, 'items');

    await submitQuickAdd('milk');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('milk');
  });
});

describe('checking', () => {
  test('a checked row keeps its position while a touch is active', async () => {
    await renderList({ items: [MILK] });
    const row = await findControl('Milk', 'checkbox');

    fireEvent.press(row);
    fireEvent(screen.UNSAFE_getByType(swipeableRowModule.SwipeableRow), 'touchStart');

    await waitFor(() => expect(row).toBeChecked());
    await expect(screen.findByText('Done · 1', {}, { timeout: 1500 })).rejects.toThrow();
  });

  test('a check that cannot be saved returns to unchecked', async () => {
    const { database } = await renderList({ items: [MILK] });
    await failInserts(database, 'purchases');

    await pressControl('Milk', 'checkbox');

    await screen.findByText(/couldn’t be saved/);
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  test('a check is shown before its write finishes', async () => {
    const { database } = await renderList({ items: [MILK] });
    jest.spyOn(database, 'write').mockReturnValueOnce(new Promise(() => {}));

    await pressControl('Milk', 'checkbox');

    expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
  });

  test('Undo on the over-budget toast unchecks the item', async () => {
    await renderList({ budgetMinor: 100, items: [MILK] });
    await pressControl('Milk', 'checkbox');

    await pressControl('Undo');

    expect(await screen.findByText('$1.00 left')).toBeOnTheScreen();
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
    expect(screen.queryByText(/\$/)).toBeNull();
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

  test('Undo still works after a double tap on Delete', async () => {
    await renderList({ items: [MILK] });
    await Promise.all([
      performAction('Milk', 'checkbox', 'delete'),
      performAction('Milk', 'checkbox', 'delete'),
    ]);
    await screen.findByText('Add your first item');

    await pressControl('Undo');

    expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  });

  test('Undo shows an error when the deletion is already permanent', async () => {
    const { database } = await renderList({ items: [MILK] });
    await performAction('Milk', 'checkbox', 'delete');
    const undoButton = await findControl('Undo');
    await purgeExpiredDeletions(database, { now: database.getNow() + UNDO_WINDOW_MS });

    fireEvent.press(undoButton);

    expect(await screen.findByText('It’s too late to undo that.')).toBeOnTheScreen();
  });

  test('Undo restores an item deleted through its accessibility action', async () => {
    await renderList({ items: [MILK] });
    await performAction('Milk', 'checkbox', 'delete');
    await screen.findByText('Add your first item');

    await pressControl('Undo');

    expect(await findControl('Milk', 'checkbox')).toBeOnTheScreen();
  });
});
