import fc from 'fast-check';

import { LIMITS } from '../limits.js';
import { CURRENCY_CODES } from './currencies.js';
import { formatMoney, formatMoneyInput } from './formatMoney.js';
import { parseMoney } from './parseMoney.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const LOCALES = `en-US en-IN en-ZA de-DE de-CH de-AT fr-FR fr-CA es-ES pt-BR sv-SE pl-PL ru-RU tr-TR
  ar-EG ar-MA fa-IR he-IL hi-IN bn-BD my-MM ja-JP zh-CN ko-KR id-ID`.split(/\s+/);
const US = { currency: 'USD', locale: 'en-US' };

const minorArbitrary = fc.integer({ min: 0, max: LIMITS.amountMinor });
const optionsArbitrary = fc.record({
  currency: fc.constantFrom(...CURRENCY_CODES),
  locale: fc.constantFrom(...LOCALES),
});

test.each(['en-US', 'de-DE', 'ar-EG'])('a comma or a point is the decimal mark in %s', (locale) => {
  const options = { currency: 'EUR', locale };

  expect([parseMoney('3,79', options), parseMoney('3.79', options)]).toEqual([379, 379]);
});

test.each([
  ['1,500', 'en-US', 150_000],
  ['1,500', 'de-DE', 150],
  ['1.500', 'en-US', 150],
  ['1.500', 'de-DE', 150_000],
  ['0,500', 'en-US', 50],
])(
  'the locale disambiguates a mark before three digits: %s in %s is %d',
  (text, locale, expected) => {
    expect(parseMoney(text, { currency: 'EUR', locale })).toBe(expected);
  },
);

test.each([
  ['2,400.00', 'en-US', 240_000],
  ['2.400,00', 'de-DE', 240_000],
  ['2.400,00', 'en-US', 240_000],
  ['2\u202f400,50', 'fr-FR', 240_050],
  ['2’400.50', 'de-CH', 240_050],
  ['12,34,567.50', 'en-IN', 123_456_750],
  ['1,234,567', 'de-DE', 123_456_700],
])('reads the grouped amount %s in %s', (text, locale, expected) => {
  expect(parseMoney(text, { currency: 'EUR', locale })).toBe(expected);
});

test.each([
  ['$4.50', 450],
  ['4,50 €', 450],
  ['USD 4.50', 450],
  ['4.50usd', 450],
  ['R$ 4,50', 450],
  ['Rs.50', 5000],
  ['12,-', 1200],
  ['\u00a0 4.50 ', 450],
  ['4.', 400],
  ['.5', 50],
  ['0', 0],
  ['٣٫٧٩', 379],
  ['３．７９', 379],
])('reads %j as typed', (text, expected) => {
  expect(parseMoney(text, US)).toBe(expected);
});

test.each([
  '1.2.3',
  'abc',
  '-4',
  '−4',
  '$-4',
  '',
  '.',
  '$',
  '1e5',
  '4 kg',
  '1 cup',
  '1,2,3',
  '1 2',
])('rejects %j', (text) => {
  expect(parseMoney(text, US)).toBeNull();
});

test.each([
  ['128', 'JPY', 128],
  ['0.375', 'KWD', 375],
])('%s in %s has the minor units of ISO 4217', (text, currency, expected) => {
  expect(parseMoney(text, { currency, locale: 'en-US' })).toBe(expected);
});

test('excess decimals round half-up', () => {
  expect(parseMoney('1.005', US)).toBe(101);
});

test('an amount over the limit is returned, so that the caller can report the limit', () => {
  expect(parseMoney('10000000', US)).toBe(1_000_000_000);
});

test.each([
  ['formatMoneyInput', formatMoneyInput],
  ['formatMoney', formatMoney],
])('parses the output of %s in any locale and currency', (name, format) => {
  fc.assert(
    fc.property(minorArbitrary, optionsArbitrary, (minor, options) => {
      expect(parseMoney(format(minor, options), options)).toBe(minor);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any text gives null or a non-negative integer', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'0123456789.,٫ $-e'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );

  fc.assert(
    fc.property(fc.string({ unit }), optionsArbitrary, (text, options) => {
      const minor = parseMoney(text, options) ?? 0;
      expect(Number.isInteger(minor) && minor >= 0).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['1', '1,', '1 ', '$'])('rejects %j repeated 100,000 times', (text) => {
  expect(parseMoney(text.repeat(100_000), US)).toBeNull();
});
