import { getCurrencyDecimals } from './currencies.js';
import { convertToMajorUnits } from './minorUnits.js';
import { getCurrencyFormat, getDecimalSeparator } from './numberFormats.js';

/** Returns `minor` for display, such as "$46.20". */
export function formatMoney(minor, { currency, locale }) {
  const major = minor / 10 ** getCurrencyDecimals(currency);
  // Intl prints negative zero with a minus sign.
  return getCurrencyFormat({ currency, locale }).format(major === 0 ? 0 : major);
}

/** Returns `minor` for a text field, such as "46.20": no symbol and no grouping. */
export function formatMoneyInput(minor, { currency, locale }) {
  return convertToMajorUnits(minor, currency).replace('.', getDecimalSeparator(locale));
}
