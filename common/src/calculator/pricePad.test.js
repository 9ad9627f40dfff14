import { describe, expect, test } from 'vitest';

import { appendPadKey, evaluatePad, getPadDefaults, scaleLine } from './pricePad.js';

describe('deals', () => {
  test.each([
    [3, 500],
    [6, 1000],
    [4, 667],
  ])('%d at "3 for 5.00" cost %d', (quantity, totalMinor) => {
    const texts = { dealCount: '3', price: '5' };

    expect(evaluatePad({ mode: 'multiBuy', quantity, texts }, 'USD')).toEqual({
      changes: { quantity, unitPriceMinor: totalMinor, priceBasis: 'total' },
    });
  });

  test.each([
    [2, 250],
    [3, 500],
    [4, 500],
  ])('%d at 2.50, "2 for the price of 1", cost %d', (quantity, totalMinor) => {
    const texts = { dealCount: '2', paidCount: '1', price: '2.50' };

    const { changes } = evaluatePad({ mode: 'freeItems', quantity, texts }, 'USD');

    expect(changes.unitPriceMinor).toBe(totalMinor);
  });
});

test.each([
  [{ quantity: 3, unit: null, priceBasis: 'total' }, 667],
  [{ quantity: 3, unit: null, priceBasis: 'unit' }, 500],
  [{ quantity: 3, unit: 'clove', priceBasis: 'total' }, 500],
])('at a quantity of 4, a price of 5.00 for %j becomes %d', (line, expectedMinor) => {
  expect(scaleLine({ ...line, unitPriceMinor: 500 }, 4).unitPriceMinor).toBe(expectedMinor);
});

test('a weight replaces the amount, with a price per unit of weight', () => {
  const input = { mode: 'weight', weightUnit: 'lb', texts: { weight: '2.6', price: '0.59' } };

  expect(evaluatePad(input, 'USD')).toEqual({
    changes: { quantity: 2.6, unit: 'lb', unitPriceMinor: 59, priceBasis: 'unit' },
  });
});

test.each([
  ['price', { price: '' }, 'empty'],
  ['price', { price: '99999999' }, 'too_large'],
  ['weight', { weight: '0', price: '2' }, 'weight'],
  ['multiBuy', { dealCount: '0', price: '2' }, 'deal_count'],
  ['freeItems', { dealCount: '2', paidCount: '2', price: '2' }, 'paid_count'],
])('in the %s mode, %j gives the error %j', (mode, texts, error) => {
  expect(evaluatePad({ mode, texts, quantity: 2 }, 'USD')).toEqual({ error });
});

test('500 g is offered as 0.5 kg, without the price of the whole amount', () => {
  const item = { quantity: 500, unit: 'g', unitPriceMinor: 600, priceBasis: 'total' };

  const defaults = getPadDefaults(item, { mode: 'weight', weightUnit: 'kg', currency: 'USD' });

  expect(defaults).toEqual({ weight: '0.5', price: '' });
});

test.each([
  ['price', 'USD', '2.99', '9', '2.99'],
  ['price', 'JPY', '300', '.', '300'],
  ['weight', 'USD', '0.45', '5', '0.455'],
  ['dealCount', 'USD', '3', '.', '3'],
])('the %s field in %s takes only its own decimals', (field, currency, text, key, expected) => {
  expect(appendPadKey(text, key, { field, currency })).toBe(expected);
});
