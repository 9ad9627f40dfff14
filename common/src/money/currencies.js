import countryToCurrency from 'country-to-currency';
import isoCurrencies from 'currency-codes/data.js';

const FALLBACK_CURRENCY = 'USD';
const FALLBACK_DECIMALS = 2;

/** ISO 4217 funds, precious metals, units of account and test codes, which are not legal tender. */
const NON_CIRCULATING_CODES = new Set(
  `BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX`.split(
    ' ',
  ),
);

const CURRENCIES_BY_CODE = new Map(
  isoCurrencies
    .filter(({ code }) => !NON_CIRCULATING_CODES.has(code))
    .map((currency) => [currency.code, currency]),
);

/** The active ISO 4217 codes, in alphabetical order. */
export const CURRENCY_CODES = [...CURRENCIES_BY_CODE.keys()];

export function isCurrencyCode(code) {
  return CURRENCIES_BY_CODE.has(code);
}

/** Returns the English ISO 4217 name for `code`, or `code` itself when it is unknown. */
export function getCurrencyName(code) {
  return CURRENCIES_BY_CODE.get(code)?.currency ?? code;
}

/** Returns the number of minor-unit digits for `code`. */
export function getCurrencyDecimals(code) {
  return CURRENCIES_BY_CODE.get(code)?.digits ?? FALLBACK_DECIMALS;
}

/** Returns the locale's currency, else the region's, else USD. Both fields can be null. */
export function getDefaultCurrency({ currencyCode, regionCode } = {}) {
  const candidates = [currencyCode?.toUpperCase(), countryToCurrency[regionCode?.toUpperCase()]];
  return candidates.find(isCurrencyCode) ?? FALLBACK_CURRENCY;
}
