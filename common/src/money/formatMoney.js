import { getCurrencyDecimals } from './currencies.js';
import { convertToMajorUnits } from './minorUnits.js';
import { getCurrencyFormat, getDecimalSeparator } from './numberFormats.js';

const ZERO_AMOUNT = /\p{Nd}(?:[.,٫]\p{Nd}+)?/u;
const LAST_DIGIT = /\p{Nd}(?=\P{Nd}*$)/u;

const SCALES = [
  // From this amount, the thousands would round to five digits.
  { minimum: 9_999_500, divisor: 1e6, suffix: 'M' },
  { minimum: 1e4, divisor: 1e3, suffix: 'K' },
  { minimum: -Infinity, divisor: 1, suffix: '' },
];

/** Returns `minor` for display, such as "$46.20". */
export function formatMoney(minor, { currency, locale }) {
  const major = minor / 10 ** getCurrencyDecimals(currency);
  // Intl prints negative zero with a minus sign.
  return getCurrencyFormat({ currency, locale }).format(major === 0 ? 0 : major);
}

/** As `formatMoney`, without the decimals of a whole amount: "$150", but "$150.50". */
export function formatShortMoney(minor, { currency, locale }) {
  const zeroDecimals = new RegExp(`[.,]0{${getCurrencyDecimals(currency)}}(?=\\D*$)`);
  const text = formatMoney(minor, { currency, locale });
  return getCurrencyDecimals(currency) === 0 ? text : text.replace(zeroDecimals, '');
}

/** As `formatMoney`, rounded to a few digits: "$151" for 150.50, and "$12K" for 12,345. */
export function formatRoundedMoney(minor, { currency, locale }) {
  const minorPerMajor = 10 ** getCurrencyDecimals(currency);
  const major = minor / minorPerMajor;
  const { divisor, suffix } = SCALES.find(({ minimum }) => major >= minimum);
  const roundedMinor = Math.round(major / divisor) * minorPerMajor;
  return formatShortMoney(roundedMinor, { currency, locale }).replace(LAST_DIGIT, `$&${suffix}`);
}

/** Returns the symbol with which `locale` writes `currency`, such as "$" or "CHF". */
export function getCurrencySymbol({ currency, locale }) {
  return formatMoney(0, { currency, locale }).replace(ZERO_AMOUNT, '').trim();
}

/** Returns `minor` for a text field, such as "46.20": no symbol and no grouping. */
export function formatMoneyInput(minor, { currency, locale }) {
  return convertToMajorUnits(minor, currency).replace('.', getDecimalSeparator(locale));
}
