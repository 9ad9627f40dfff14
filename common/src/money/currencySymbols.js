import { isCurrencyCode } from './currencies.js';
import { memoizeByLocale } from './memoizeByLocale.js';
import { getCurrencyFormat } from './numberFormats.js';

/** A currency sign with an optional country prefix or suffix: "$", "R$", "US$", "$US". */
const CURRENCY_SIGN = /^[A-Z]{0,3}\p{Sc}[A-Z]{0,2}$/u;
const IGNORED_CHARACTERS = /[\s.,٫\p{Nd}\p{Cf}]/gu;

const CURRENCY_WORDS = new Set(
  `dollar dollars euro euros rupee rupees peso pesos yen kr kč zł fr lei rs rp rm tl
  руб грн лв 円 元 원`.split(/\s+/),
);

function foldSymbol(text) {
  return text.replace(IGNORED_CHARACTERS, '').toLowerCase();
}

/** Returns the folded code and localized symbol of `currency`, such as "pln" and "zł". */
const getOwnSymbols = memoizeByLocale(({ currency, locale }) =>
  currency ? [currency, getCurrencyFormat({ currency, locale }).format(0)].map(foldSymbol) : [],
);

/** Returns whether `text` is a currency sign, or the code or localized symbol of `currency`. */
export function isOwnCurrencySymbol(text, options) {
  return CURRENCY_SIGN.test(text.trim()) || getOwnSymbols(options).includes(foldSymbol(text));
}

/** Returns whether a symbol that `isOwnCurrencySymbol` accepts can occur anywhere in `text`. */
export function containsOwnCurrencySymbol(text, options) {
  const foldedText = foldSymbol(text);
  return (
    /\p{Sc}/u.test(text) || getOwnSymbols(options).some((symbol) => foldedText.includes(symbol))
  );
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
