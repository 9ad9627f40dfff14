import {
  CURRENCY_CODES,
  getCurrencyDecimals,
  getCurrencyName,
  getDefaultCurrency,
} from './currencies.js';

test.each(['XAU', 'XTS', 'USN', 'XDR'])('%s is not offered as a currency', (code) => {
  expect(CURRENCY_CODES).not.toContain(code);
});

test.each([
  ['USD', 2],
  ['JPY', 0],
  ['KWD', 3],
  ['IDR', 2],
])('%s has %d decimals', (code, expected) => {
  expect(getCurrencyDecimals(code)).toBe(expected);
});

test('a currency has its ISO 4217 name', () => {
  expect(getCurrencyName('CHF')).toBe('Swiss Franc');
});

test.each([
  [{ currencyCode: 'GBP', regionCode: 'DE' }, 'GBP'],
  [{ currencyCode: null, regionCode: 'DE' }, 'EUR'],
  [{ currencyCode: 'XXX', regionCode: 'JP' }, 'JPY'],
  [{ currencyCode: null, regionCode: '419' }, 'USD'],
  [{ currencyCode: null, regionCode: null }, 'USD'],
])('the default currency for %j is %s', (locale, expected) => {
  expect(getDefaultCurrency(locale)).toBe(expected);
});
