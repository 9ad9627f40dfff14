import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { findControl, pressControl, renderList } from '../../../test/renderApp.js';

const MILK = { name: 'Milk', quantity: 2, unitPriceMinor: 120 };

async function pressKeys(labels) {
  for (const label of labels) {
    fireEvent.press(await screen.findByLabelText(label));
  }
}

test('opens from the budget of an empty list', async () => {
  await renderList({ budgetMinor: 4000 });

  await pressControl('Calculator');

  expect(await screen.findByText(/This list has no items yet/)).toBeOnTheScreen();
});

test('a number typed after Equals replaces the result', async () => {
  await renderList({ items: [{ name: 'Basil' }] });
  await pressControl('Calculator');

  await pressKeys(['2', 'Plus', '3', 'Equals', '7']);

  expect(await screen.findByText('Total $7.00')).toBeOnTheScreen();
});

test('iOS announces the result of Equals, and not the keys before it', async () => {
  await renderList({ items: [{ name: 'Basil' }] });
  await pressControl('Calculator');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await pressKeys(['2', 'Plus', '3', 'Equals']);

  await waitFor(() => expect(announce.mock.calls).toEqual([['5']]));
});

test('lists the items in aisle order, with their checks', async () => {
  await renderList({ items: [{ ...MILK, checked: true }, { name: 'Apples' }] });

  await pressControl('Calculator');

  const rows = await screen.findAllByRole('radio');
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Apples, No price',
    'Milk, 2 × $1.20, $2.40, Checked',
  ]);
});

test('shows what is left of the budget', async () => {
  await renderList({ budgetMinor: 1000, items: [{ ...MILK, checked: true }] });

  await pressControl('Calculator');

  expect(await screen.findByLabelText('Budget left, $7.60')).toBeOnTheScreen();
});

test('Apply selects the next unpriced item', async () => {
  await renderList({ items: [{ name: 'Apples' }, MILK, { name: 'Rice' }] });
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
