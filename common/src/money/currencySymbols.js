import { isCurrencyCode } from './currencies.js';
import { getCurrencyFormat } from './numberFormats.js';

/** A currency sign with an optional country prefix or suffix: "$", "R$", "US$", "$US". */
const CURRENCY_SIGN = /^[a-z]{0,3}\p{Sc}[a-z]{0,2}$/u;
const IGNORED_CHARACTERS = /[\s.,٫\p{Nd}\p{Cf}]/gu;

const CURRENCY_WORDS = new Set(
  `dollar dollars euro euros rupee rupees peso pesos yen kr kč zł fr lei rs rp rm tl
  руб грн лв 円 元 원`.split(/\s+/),
);

function foldSymbol(text) {
  return text.replace(IGNORED_CHARACTERS, '').toLowerCase();
}

/** Returns whether `text` is a currency sign, or the code or localized symbol of `currency`. */
export function isOwnCurrencySymbol(text, { currency, locale } = {}) {
  const symbol = foldSymbol(text);
  if (CURRENCY_SIGN.test(symbol)) {
    return true;
  }
  if (!currency || symbol === '') {
    return false;
  }
  const localizedSymbol = foldSymbol(getCurrencyFormat({ currency, locale }).format(0));
  return symbol === currency.toLowerCase() || symbol === localizedSymbol;
}

/** Returns whether `text` is the sign, code or abbreviation of any currency. */
export function isCurrencySymbol(text, options) {
  // Another currency's code must be in upper case, because "cup" and "pen" are also words.
  return (
    isCurrencyCode(text.trim()) ||
    CURRENCY_WORDS.has(foldSymbol(text)) ||
    isOwnCurrencySymbol(text, options)
  );
}
