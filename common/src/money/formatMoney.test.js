import {
  formatMoney,
  formatMoneyInput,
  getCurrencySymbol,
  formatShortMoney,
} from './formatMoney.js';

test.each([
  [4620, 'USD', 'en-US', '$46.20'],
  [240_000, 'EUR', 'de-DE', '2.400,00\u00a0€'],
  [384, 'JPY', 'en-US', '¥384'],
  [750, 'KWD', 'en-US', 'KWD\u00a00.750'],
  [-200, 'USD', 'en-US', '-$2.00'],
  [-0, 'USD', 'en-US', '$0.00'],
])('displays %d %s in %s as %s', (minor, currency, locale, expected) => {
  expect(formatMoney(minor, { currency, locale })).toBe(expected);
});

test.each([
  [240_000, 'USD', 'en-US', '2400.00'],
  [379, 'EUR', 'de-DE', '3,79'],
  [1500, 'JPY', 'ja-JP', '1500'],
])('formats the input text of %d %s in %s as %s', (minor, currency, locale, expected) => {
  expect(formatMoneyInput(minor, { currency, locale })).toBe(expected);
});

test.each([
  ['USD', 'en-US', '$'],
  ['EUR', 'de-DE', '€'],
  ['JPY', 'en-US', '¥'],
  ['DKK', 'da-DK', 'kr.'],
])('the symbol of %s in %s is %s', (currency, locale, symbol) => {
  expect(getCurrencySymbol({ currency, locale })).toBe(symbol);
});

test.each([
  [100_000, 'USD', '$1,000'],
  [15_050, 'USD', '$150.50'],
  [1000, 'JPY', '¥1,000'],
])('the short form of %d in %s is %j', (minor, currency, expected) => {
  expect(formatShortMoney(minor, { currency, locale: 'en-US' })).toBe(expected);
});
