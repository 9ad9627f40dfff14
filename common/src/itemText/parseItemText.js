import { getListTraits } from '../listTraits.js';
import { isSpaceGrouped } from '../money/numberFormats.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { convertSpokenPrices } from './convertSpokenPrices.js';
import { containsLetterOrEmoji, joinNotes } from './matchWords.js';
import { isValidQuantity } from './readAmount.js';
import { splitAmount } from './splitAmount.js';
import { applyFreeOffer, splitMultiBuy } from './splitOffer.js';
import { splitPrice } from './splitPrice.js';
import { findUnit, getDefaultPriceBasis, getUnitRatio } from './units.js';

const ITEMS_PER_DOZEN = 12;
const RAISED_FRACTION = / ?([⁰¹²³⁴-⁹]{1,2})[/⁄]([₀-₉]{1,2})/g;
/** "1€20" is how French writes 1,20 €. */
const INNER_EURO_SIGN = /(\d)€(\d\d)\b/g;
/** India ends a whole price with "/-", and Sweden with ":-". */
const WHOLE_PRICE_MARK = /(?<=\d)[/:]-(?!\d)/g;
/** The lower bound in "$5-7", but not the price in "$5-2 bottles". */
const PRICE_RANGE = /(\p{Sc})[\d.,]+[-–]\p{Sc}?(?=[\d.,]+(?![\d.,]| \p{L}+s\b))/u;
const FOREIGN_FOR = / (?:f[üö]r|pour|voor|por) (?=\p{Sc}|[\d.,]+ ?(?:\p{Sc}|kr)|\d+[.,]\d\d$)/iu;
/** "$1.99 lb" is a price per pound. */
const BARE_PRICE_UNIT = /(?<=\p{Sc}[\d.,]{1,9}|\d ?€) (?=(?:lb|kg|kilo)(?:$|[).,]| at | x\d))/iu;
const PRICE_IN_THOUSANDS = /(?<=\p{Sc})(\d+(?:\.\d\d?)?)k(?![\w-]| cup)/iu;
/** "4 750ml" and "6 330 ml" are counts of packs, but "2 500 g" is how French writes 2,500 g. */
const COUNT_BEFORE_SIZE = /(?<![\d.,/])([2-9]|1[02]) (?=[1-9]\d\d(?:g| ?ml)\b)/i;
const SPACED_THOUSANDS = /(?<![\d.,/])([1-9]\d{0,2}) (\d{3})(?!\d)/g;

function normalizeNumbers(text, options) {
  const plainText = text
    .replace(RAISED_FRACTION, (match, top, bottom) => ` ${top}/${bottom}`.normalize('NFKC'))
    .replace(/[０-９．＄￥]+/g, (digits) => digits.normalize('NFKC'))
    .replace(INNER_EURO_SIGN, '$1,$2€')
    .replace(WHOLE_PRICE_MARK, '.00')
    .replace(FOREIGN_FOR, ' for ')
    .replace(PRICE_RANGE, '$1')
    .replace(BARE_PRICE_UNIT, '/')
    .replace(PRICE_IN_THOUSANDS, (match, number) => Math.round(number * 1000))
    .replace(/^ |(?<=[\d)\p{Sc}]|each|total|all)\.$/gu, '');
  return /\d \d/.test(text) && isSpaceGrouped(options.locale)
    ? plainText.replace(COUNT_BEFORE_SIZE, '$1 x ').replace(SPACED_THOUSANDS, '$1$2')
    : plainText;
}

function createEntry(text, amount, remark) {
  const { name = text, quantity = 1, unit = null, notes = [] } = amount ?? {};
  const note = joinNotes([...notes, remark]);
  const price = { unitPriceMinor: null, priceBasis: getDefaultPriceBasis(unit) };
  return { name, quantity, unit, hasAmount: amount !== null, ...price, ...(note && { note }) };
}

function getImpliedBasis(entry, { hasAtSign }) {
  // No shop prices goods by a small measure, so "500 g flour @1.20" is the price of the 500 g.
  const { isMeasure, priceBasis = 'unit' } = findUnit(entry.unit) ?? {};
  const unmarkedBasis = isMeasure ? 'total' : getDefaultPriceBasis(entry.unit);
  return hasAtSign ? priceBasis : unmarkedBasis;
}

/** Returns `entry` with `price`, or null when the price is per a unit that the amount is not in. */
function applyPrice(entry, price) {
  const { foreignPrice, unitPriceMinor, priceUnit } = price;
  if (foreignPrice || price.isUnpaid) {
    return { ...entry, ...(foreignPrice && { foreignPrice }) };
  }
  // "$5 the pair" is the total of 2 pillows, but the price of each of 3 pairs of socks.
  const markedBasis = price.totalUnit === entry.unit ? 'unit' : price.priceBasis;
  const priceBasis = markedBasis ?? getImpliedBasis(entry, price);
  const unit = priceUnit ?? entry.unit;
  // "350 g salmon $20/kg" is 0.35 kg, "apples $3/kg" is 1 kg, and "apples $3/kg x2" is 2 kg.
  const countsUnits = entry.quantity === 1 || price.isMultiplied || !findUnit(unit)?.isMeasure;
  const isSameUnit = entry.unit ? unit === entry.unit : countsUnits;
  const ratio = isSameUnit ? 1 : getUnitRatio(entry.unit, unit);
  const quantity = Number((entry.quantity * ratio).toFixed(3));
  const pricedEntry = { ...entry, quantity, unit, unitPriceMinor, priceBasis };
  return isValidQuantity(quantity) ? pricedEntry : null;
}

function convertDozens(entry) {
  const quantity = Math.round(entry.quantity * ITEMS_PER_DOZEN);
  const isPricedPerDozen = entry.unitPriceMinor !== null && entry.priceBasis === 'unit';
  const isConvertible = entry.unit === 'dozen' && !isPricedPerDozen && isValidQuantity(quantity);
  return isConvertible ? { ...entry, quantity, unit: null } : entry;
}

/**
 * Reads the amount and the price in the text of one item: "2 milk $1.20", "half a pound of ham".
 * Other text stays in `name` as written, as does all of the text when `listType` is 'tasks'.
 * Returns `{ name, quantity, unit, hasAmount, unitPriceMinor, priceBasis, note?, foreignPrice? }`.
 * `hasAmount` is false when the quantity of 1 is only the default, `note` is a pack size or a remark
 * on the price, and `foreignPrice` is the text of a price in another currency, which is left out.
 */
export function parseItemText(text, { listType, ...options } = {}) {
  const itemText = normalizeWhitespace(text);
  if (!getListTraits(listType).hasAmounts) {
    return createEntry(itemText, null);
  }
  const phrase = convertSpokenPrices(normalizeNumbers(itemText, options), options);
  const price = splitMultiBuy(phrase, options) ?? splitPrice(phrase, options);
  const isPriced = price && containsLetterOrEmoji(price.rest);
  const entry = isPriced && createEntry(price.rest, splitAmount(price.rest, options), price.note);
  const pricedEntry = entry && applyPrice(entry, price);
  const fullEntry = pricedEntry || createEntry(itemText, splitAmount(phrase, options));
  return convertDozens(applyFreeOffer(fullEntry, itemText));
}
