import { formatRoundedMoney } from './formatMoney.js';

test.each([
  [15_050, 'USD', 'en-US', '$151'],
  [50_000, 'JPY', 'en-US', '¥50K'],
  [1_234_500, 'EUR', 'de-DE', '12K\u00A0€'],
  [999_999_999, 'USD', 'en-US', '$10M'],
  [2_500_000_000, 'USD', 'en-US', '$25M'],
])('%d minor units of %s in %s are rounded to %s', (minor, currency, locale, expectedText) => {
  expect(formatRoundedMoney(minor, { currency, locale })).toBe(expectedText);
});
