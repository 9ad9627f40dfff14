import { LIMITS } from '../limits.js';
import { containsOwnCurrencySymbol, isOwnCurrencySymbol } from '../money/currencySymbols.js';
import { parseMoney } from '../money/parseMoney.js';
import { findUnit, getDefaultPriceBasis, isPortionUnit } from './units.js';

const MAX_PRICE_WORD_COUNT = 4;

const EACH_SUFFIX = /(?: |\/)(?:each|ea\.?|apiece)$/i;
const TOTAL_SUFFIX = / (?:in total|total|for all)$/i;
const PER_UNIT_SUFFIX = /(?: per | ?\/ ?)(\p{L}{1,12})$/iu;
const NUMBER_CHARACTERS = /[\p{Nd}.,'’٫٬]/gu;
/** "99¢", "99p" and "99c". One digit before "c" is a count of cups. */
const CENTS = /^@?(?:\d\d?¢|\d\d[cp])$/;
const PRICE_MARK = /@|[.,]\d\d | \d\d[cp]\b/;
const CONNECTOR = /(?<=.)(?:,| at| for| [-–—=·])$/i;

/** Removes a trailing "each", "total" or "per kg", which names the price basis. */
function splitBasisSuffix(text) {
  if (EACH_SUFFIX.test(text)) {
    return { rest: text.replace(EACH_SUFFIX, ''), priceBasis: 'unit', priceUnit: null };
  }
  if (TOTAL_SUFFIX.test(text)) {
    return { rest: text.replace(TOTAL_SUFFIX, ''), priceBasis: 'total', priceUnit: null };
  }
  const unit = findUnit(PER_UNIT_SUFFIX.exec(text)?.[1] ?? '');
  if (unit) {
    return { rest: text.replace(PER_UNIT_SUFFIX, ''), priceBasis: 'unit', priceUnit: unit.name };
  }
  return { rest: text, priceBasis: null, priceUnit: null };
}

/** Returns the price in `text` when an "@", a currency or a basis marks it as one, else null. */
function parseMarkedPrice(text, { hasBasis, ...options }) {
  if (CENTS.test(text)) {
    return parseMoney(`0.${text.replace(/\D/g, '').padStart(2, '0')}`, options);
  }
  const symbol = text.replace(NUMBER_CHARACTERS, '').trim();
  // In "2 $1.20", the digits before the symbol are a quantity.
  const isSymbolInside = /^\p{Nd}.*\p{Nd}$/u.test(text) && symbol !== '';
  const isDecimalWithBasis = hasBasis && /^\d+[.,]\d\d$/.test(text);
  const isMarked =
    text.startsWith('@') ||
    isDecimalWithBasis ||
    (symbol !== '' && !isSymbolInside && !findUnit(symbol) && isOwnCurrencySymbol(symbol, options));
  const priceMinor = isMarked ? parseMoney(text.replace(/^@/, ''), options) : null;
  return priceMinor !== null && priceMinor <= LIMITS.amountMinor ? priceMinor : null;
}

/**
 * Splits a marked price from the end of single-spaced `text`. Returns `{ rest, unitPriceMinor,
 * hasAtSign, priceBasis, priceUnit }` or null. The last two are null unless the text names them.
 */
export function splitPrice(text, options) {
  const hasPriceMark = () => PRICE_MARK.test(text) || containsOwnCurrencySymbol(text, options);
  if (!/\p{Nd}/u.test(text) || !hasPriceMark()) {
    return null;
  }
  const suffix = splitBasisSuffix(text.replace(/ \(([^()]{1,40})\)$/, ' $1'));
  const priceOptions = { ...options, hasBasis: suffix.priceBasis !== null };
  const words = suffix.rest.replace(/(\S)@(?=\d)/, '$1 @').split(' ');
  const firstIndex = Math.max(1, words.length - MAX_PRICE_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    const unitPriceMinor = parseMarkedPrice(words.slice(index).join(' '), priceOptions);
    if (unitPriceMinor !== null) {
      const textBefore = words.slice(0, index).join(' ');
      const priceBasis = suffix.priceBasis ?? (/ for$/i.test(textBefore) ? 'total' : null);
      const rest = textBefore.replace(CONNECTOR, '');
      const hasAtSign = words[index].startsWith('@');
      return { ...suffix, rest, unitPriceMinor, hasAtSign, priceBasis };
    }
  }
  return null;
}

/**
 * Returns `item` with a price from `splitPrice`, or null when the price is for another unit: a
 * price per kg does not apply to an amount in grams or pieces.
 */
export function applyPrice(item, { unitPriceMinor, hasAtSign, priceBasis, priceUnit }) {
  const unit = item.unit ?? (item.quantity === 1 ? priceUnit : null);
  if (priceUnit !== null && priceUnit !== unit) {
    return null;
  }
  // "3 slices pizza @2.50" is a price per slice, not the price of one pack.
  const defaultBasis = hasAtSign && isPortionUnit(unit) ? 'unit' : getDefaultPriceBasis(unit);
  return { ...item, unit, unitPriceMinor, priceBasis: priceBasis ?? defaultBasis };
}
