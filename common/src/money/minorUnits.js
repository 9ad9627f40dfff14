import Big from 'big.js';

import { getCurrencyDecimals } from './currencies.js';

/** Returns `amount`, a decimal string in major units, in minor units, rounded half-up. */
export function convertToMinorUnits(amount, currency) {
  const minorPerMajor = 10 ** getCurrencyDecimals(currency);
  return new Big(amount).times(minorPerMajor).round(0, Big.roundHalfUp).toNumber();
}

/** Returns `minor` as a decimal string in major units, with all of the currency's decimals. */
export function convertToMajorUnits(minor, currency) {
  const decimals = getCurrencyDecimals(currency);
  return new Big(minor).div(10 ** decimals).toFixed(decimals);
}

/** Returns the minor units of `toCurrency` with the same face value. No exchange rate applies. */
export function convertFaceValue(minor, { fromCurrency, toCurrency }) {
  return convertToMinorUnits(convertToMajorUnits(minor, fromCurrency), toCurrency);
}
