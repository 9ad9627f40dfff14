import fc from 'fast-check';

import { addQuantities, formatQuantity, parseQuantity } from './quantities.js';

test.each([
  ['2', 2],
  ['0,35', 0.35],
  ['1,500', 1500],
  ['1/3', 0.333],
  ['1 1/2', 1.5],
  ['3¼', 3.25],
  ['٢', 2],
  ['0.0005', 0.001],
])('reads the quantity %s', (text, expected) => {
  expect(parseQuantity(text, { locale: 'en-US' })).toBe(expected);
});

test.each(['', 'two', '-1', '1/0', '1.2.3', '2 kg'])('rejects the quantity %j', (text) => {
  expect(parseQuantity(text, { locale: 'en-US' })).toBeNull();
});

test('a formatted quantity is parsed to the same value in any locale', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG', 'hi-IN', 'de-CH');

  fc.assert(
    fc.property(fc.integer({ min: 10, max: 9_999_000 }), locales, (thousandths, locale) => {
      const quantity = thousandths / 1000;
      expect(parseQuantity(formatQuantity(quantity, { locale }), { locale })).toBe(quantity);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('quantities add as decimals', () => {
  expect(addQuantities(0.1, 0.2)).toBe(0.3);
});
