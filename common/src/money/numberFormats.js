import { getCurrencyDecimals } from './currencies.js';
import { memoizeByLocale } from './memoizeByLocale.js';

// Constructing an Intl.NumberFormat is much slower than formatting with one.

/** Returns the formatter for `currency`, with ISO 4217 decimals instead of CLDR's. */
export const getCurrencyFormat = memoizeByLocale(({ currency, locale }) => {
  const decimals = getCurrencyDecimals(currency);
  return new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
});

const formatOneHalf = memoizeByLocale(({ locale }) => new Intl.NumberFormat(locale).format(0.5));

/** Returns the decimal mark of `locale`: "," or ".". */
export function getDecimalSeparator(locale) {
  return formatOneHalf({ locale }).includes(',') ? ',' : '.';
}

const formatMillion = memoizeByLocale(({ locale }) => new Intl.NumberFormat(locale).format(1e6));

/** Returns whether `locale` separates groups of digits with a space. */
export function isSpaceGrouped(locale) {
  return /\s/.test(formatMillion({ locale }));
}
