import Big from 'big.js';
import fc from 'fast-check';

import { LIMITS } from '../limits.js';
import { calculateLineTotal, calculateTotals, getBudgetStatus } from './totals.js';

test.each([
  ['1.13 × 1.50', { quantity: 1.13, unitPriceMinor: 150 }, 170],
  ['250 g for 2.40', { quantity: 250, unitPriceMinor: 240, priceBasis: 'total' }, 240],
  ['7 rolls for 2.00', { quantity: 7, unitPriceMinor: 200, priceBasis: 'total' }, 200],
  ['3 × 128 yen', { quantity: 3, unitPriceMinor: 128 }, 384],
  ['2 × 0.375 dinar', { quantity: 2, unitPriceMinor: 375 }, 750],
  ['an unpriced item', { quantity: 2, unitPriceMinor: null }, null],
])('the line total of %s', (description, item, expected) => {
  expect(calculateLineTotal(item)).toBe(expected);
});

test('a total is the sum of its rounded lines', () => {
  const item = { quantity: 0.5, unit: 'kg', unitPriceMinor: 299, checked: true };

  expect(calculateTotals([item, item])).toMatchObject({ spentMinor: 300, totalMinor: 300 });
});

test('spent counts only checked items', () => {
  const items = [
    { quantity: 2, unitPriceMinor: 350, checked: true },
    { quantity: 1, unitPriceMinor: 4500, checked: false },
  ];

  expect(calculateTotals(items)).toEqual({ spentMinor: 700, totalMinor: 5200, unpricedCount: 0 });
});

test('open and checked items with no price are unpriced', () => {
  const items = [
    { quantity: 1, unitPriceMinor: null, checked: true },
    { quantity: 1, unitPriceMinor: null, checked: false },
  ];

  expect(calculateTotals(items).unpricedCount).toBe(2);
});

test('an item with a price of 0 is priced', () => {
  const items = [{ quantity: 1, unitPriceMinor: 0, checked: false }];

  expect(calculateTotals(items).unpricedCount).toBe(0);
});

test('the total equals the sum of the rounded decimal lines for any items within the limits', () => {
  const itemArbitrary = fc.record({
    quantity: fc.integer({ min: 10, max: 9_999_000 }).map((thousandths) => thousandths / 1000),
    unitPriceMinor: fc.integer({ min: 0, max: LIMITS.amountMinor }),
  });

  fc.assert(
    fc.property(fc.array(itemArbitrary, { maxLength: 50 }), (items) => {
      const lineTotals = items.map((item) =>
        new Big(item.quantity).times(item.unitPriceMinor).round(0, Big.roundHalfUp),
      );
      const sum = lineTotals.reduce((total, lineTotal) => total.plus(lineTotal), new Big(0));
      expect(calculateTotals(items).totalMinor).toBe(sum.toNumber());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [1619, 'normal'],
  [1620, 'warning'],
  [1800, 'warning'],
  [1801, 'exceeded'],
])('spending %d of a budget of 1800 is %s', (spentMinor, expected) => {
  expect(getBudgetStatus({ spentMinor, budgetMinor: 1800 })).toBe(expected);
});

test('a list with no budget is never exceeded', () => {
  expect(getBudgetStatus({ spentMinor: 1801, budgetMinor: null })).toBe('normal');
});
