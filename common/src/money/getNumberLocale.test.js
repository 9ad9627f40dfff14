import { parseQuickAdd } from '../index.js';
import { getNumberLocale } from './getNumberLocale.js';
import { parseQuantity } from './quantities.js';

const ENGLISH_IN_GERMANY = { languageTag: 'en-US', regionCode: 'DE', decimalSeparator: ',' };

test.each([
  ['de-DE', 'DE', ',', 'de-DE'],
  ['en-US', 'DE', ',', 'en-DE'],
  ['de-DE', 'US', '.', 'en-US'],
  ['en-US', 'US', ',', 'en-DE'],
  ['fr-FR', null, '.', 'en-GB'],
  ['ar-EG', 'EG', '٫', 'ar-EG'],
  ['en-US', 'US', null, 'en-US'],
])('%s in %s with the mark %s uses %s', (languageTag, regionCode, decimalSeparator, expected) => {
  expect(getNumberLocale({ languageTag, regionCode, decimalSeparator })).toBe(expected);
});

test('a quantity field reads 1,250 as 1.25 with English in Germany', () => {
  expect(parseQuantity('1,250', { locale: getNumberLocale(ENGLISH_IN_GERMANY) })).toBe(1.25);
});

test('quick add reads 1,250 kg as 1.25 kg with English in Germany', () => {
  const locale = getNumberLocale(ENGLISH_IN_GERMANY);

  const entries = parseQuickAdd('1,250 kg beef', { listType: 'shopping', locale, currency: 'EUR' });

  expect(entries).toMatchObject([{ quantity: 1.25, unit: 'kg' }]);
});
