import { getListTraits } from '../listTraits.js';
import { isSpaceGrouped } from '../money/numberFormats.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { convertSpokenPrices } from './convertSpokenPrices.js';
import { containsLetterOrEmoji, joinNotes } from './matchWords.js';
import { isValidQuantity } from './readAmount.js';
import { LABEL_WORDS, parseAmount, splitAmount } from './splitAmount.js';
import { splitPrice } from './splitPrice.js';
import { findUnit, getDefaultPriceBasis, getUnitRatio } from './units.js';

const ITEMS_PER_DOZEN = 12;
const RAISED_FRACTION = / ?([⁰¹²³⁴-⁹]{1,2})[/⁄]([₀-₉]{1,2})/g;
/** "1€20" is how French writes 1,20 €. */
const INNER_EURO_SIGN = /(\d)€(\d\d)\b/g;
/** India ends a whole price with "/-", and Sweden with ":-". */
const WHOLE_PRICE_MARK = /(?<=\d)[/:]-(?!\d)/g;
const PRICE_RANGE = /(\p{Sc})[\d.,]+[-–]\p{Sc}?(?=\d)/u;
const COUNT_LAST = /(\p{Sc}[\d.,]+) for (\d\d?)(?=\)?$)/u;
const COUNT_AFTER_OFFER = /( \S{1,12}(?: for |\/)\S{1,12})( [x×] ?\d+)$/;
/** The item, the count and the price in "3 limes 2 for $1" and "3 limes (2/$1)". */
const OFFER =
  /^(.+?)(?:,| at| [-–—@])? \(?(\d\d?(?: ?[a-z]+)?|two|three)(?: for |\/)(.{1,12}?)\)?$/;
const SPACED_THOUSANDS = /(?<![\d.,/])([1-9]\d{0,2}) (\d{3})(?!\d)/g;

function normalizeNumbers(text, options) {
  const plainText = text
    .replace(RAISED_FRACTION, (match, top, bottom) => ` ${top}/${bottom}`.normalize('NFKC'))
    .replace(/[０-９．＄￥]+/g, (digits) => digits.normalize('NFKC'))
    .replace(INNER_EURO_SIGN, '$1,$2€')
    .replace(WHOLE_PRICE_MARK, '.00')
    .replace(PRICE_RANGE, '$1')
    .trim();
  const isGrouped = /\d \d/.test(text) && isSpaceGrouped(options.locale);
  return isGrouped ? plainText.replace(SPACED_THOUSANDS, '$1$2') : plainText;
}

function createEntry(text, amount) {
  const { name = text, quantity = 1, unit = null, notes = [] } = amount ?? {};
  const note = joinNotes(notes);
  const price = { unitPriceMinor: null, priceBasis: getDefaultPriceBasis(unit) };
  return { name, quantity, unit, hasAmount: amount !== null, ...price, ...(note && { note }) };
}

/** Returns what `splitPrice` does for a count beside a multi-buy offer, at that rate, or null. */
function splitOffer(text, options) {
  const orderedText = text.replace(COUNT_AFTER_OFFER, '$2$1').replace(COUNT_LAST, '$2 for $1');
  const [, itemText, offerText, priceText] = OFFER.exec(orderedText) ?? [];
  const amount = itemText && splitAmount(itemText, options);
  const offer =
    amount && !LABEL_WORDS.has(itemText.split(' ').pop()) && parseAmount(offerText, options);
  const isSameUnit = offer?.unit ? offer.unit === amount.unit : !findUnit(amount?.unit)?.isMeasure;
  const price = offer && splitPrice(`${itemText} for ${priceText}`, options);
  if (!price || price.rest !== itemText || price.priceBasis === 'unit' || !isSameUnit) {
    return null;
  }
  const totalMinor = (price.unitPriceMinor * amount.quantity) / offer.quantity;
  return { ...price, unitPriceMinor: Math.round(totalMinor) };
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
  if (foreignPrice) {
    return { ...entry, foreignPrice };
  }
  const priceBasis = price.priceBasis ?? getImpliedBasis(entry, price);
  if (priceUnit === null || priceUnit === entry.unit) {
    return { ...entry, unitPriceMinor, priceBasis };
  }
  // "350 g salmon $20/kg" is 0.35 kg, and "apples $3/kg" is 1 kg.
  const isOneUnit = entry.unit === null && (entry.quantity === 1 || !findUnit(priceUnit).isMeasure);
  const ratio = isOneUnit ? 1 : getUnitRatio(entry.unit, priceUnit);
  const quantity = Number((entry.quantity * ratio).toFixed(3));
  return isValidQuantity(quantity)
    ? { ...entry, quantity, unit: priceUnit, unitPriceMinor, priceBasis }
    : null;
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
 * `hasAmount` is false when the quantity of 1 is only the default, `note` is a pack size, and
 * `foreignPrice` is the text of a price in another currency, which is not applied.
 */
export function parseItemText(text, { listType, ...options } = {}) {
  const itemText = normalizeWhitespace(text);
  if (!getListTraits(listType).hasAmounts) {
    return createEntry(itemText, null);
  }
  const phrase = convertSpokenPrices(normalizeNumbers(itemText, options), options);
  const price = splitOffer(phrase, options) ?? splitPrice(phrase, options);
  const isPriced = price && containsLetterOrEmoji(price.rest);
  const entry =
    isPriced && applyPrice(createEntry(price.rest, splitAmount(price.rest, options)), price);
  return convertDozens(entry || createEntry(itemText, splitAmount(phrase, options)));
}
