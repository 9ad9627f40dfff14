import { convertFaceValue, convertToMinorUnits } from './minorUnits.js';

test.each([
  ['2.99', 'USD', 299],
  ['1.005', 'USD', 101],
  ['127.5', 'JPY', 128],
])('%s %s is %d minor units', (amount, currency, expected) => {
  expect(convertToMinorUnits(amount, currency)).toBe(expected);
});

test.each([
  [379, 'USD', 'EUR', 379],
  [350, 'USD', 'JPY', 4],
  [128, 'JPY', 'KWD', 128_000],
  [375, 'KWD', 'USD', 38],
])(
  '%d minor units of %s keep their face value in %s',
  (minor, fromCurrency, toCurrency, expected) => {
    expect(convertFaceValue(minor, { fromCurrency, toCurrency })).toBe(expected);
  },
);
