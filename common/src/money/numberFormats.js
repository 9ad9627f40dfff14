import { getCurrencyDecimals } from './currencies.js';

// Constructing an Intl.NumberFormat costs far more than formatting with one.
const currencyFormats = new Map();
const decimalSeparators = new Map();

/** Returns the cached formatter for `currency`, with ISO 4217 decimals in place of CLDR's. */
export function getCurrencyFormat({ currency, locale }) {
  const key = `${locale} ${currency}`;
  if (!currencyFormats.has(key)) {
    const decimals = getCurrencyDecimals(currency);
    const format = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    currencyFormats.set(key, format);
  }
  return currencyFormats.get(key);
}

/** Returns the decimal mark that `locale` types: "," or ".". */
export function getDecimalSeparator(locale) {
  if (!decimalSeparators.has(locale)) {
    const sample = new Intl.NumberFormat(locale).format(0.5);
    decimalSeparators.set(locale, sample.includes(',') ? ',' : '.');
  }
  return decimalSeparators.get(locale);
}
