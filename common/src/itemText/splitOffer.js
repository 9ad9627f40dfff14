import { LABEL_WORDS, parseAmount, splitAmount } from './splitAmount.js';
import { splitPrice } from './splitPrice.js';
import { findUnit } from './units.js';

/** Packs hold multiples of this, so "2 eggs 12 for $7" is two packs and no offer. */
const PACK_SIZE_STEP = 6;
/** "$1 for 2". A larger number is more often a count of people. */
const PRICE_BEFORE_COUNT = /(\p{Sc}[\d.,]+) for ([2-5]|two|three)(?=\)?$)/u;
/** The offer and the count in "limes 2 for $1 x3". */
const COUNT_AFTER_OFFER = /( \S{1,12}(?: for |\/)\S{1,12})( [x×] ?\d+)$/i;
const OFFER_START = /(?:,| at| [-–—@])? \(?/.source;
const OFFER_AMOUNT = /\d\d?(?: ?[a-z]+)?|two|three/.source;
/** The item, the amount and the price in "3 limes 2 for $1" and "3 limes (2/$1)". */
const MULTI_BUY = RegExp(`^(.+?)${OFFER_START}(${OFFER_AMOUNT})(?: for |/)(.{1,12}?)\\)?$`, 'i');
const FREE_OFFER = /\b(?:buy ([1-9]|one|two|three),? get (?:1|one) free|bogof?)\b/i;

/** Returns whether the `offer` that follows `itemText` is a rate for its `amount`, and no size. */
function isRate(itemText, amount, offer) {
  const lastWord = itemText.split(' ').at(-1);
  const isPackSize = offer.quantity > amount.quantity && offer.quantity % PACK_SIZE_STEP === 0;
  const isSameUnit = offer.unit ? offer.unit === amount.unit : !findUnit(amount.unit)?.isMeasure;
  return isSameUnit && !isPackSize && lastWord !== 'of' && !LABEL_WORDS.has(lastWord);
}

/** Returns what `splitPrice` does for a count beside a multi-buy offer, at that rate, or null. */
export function splitMultiBuy(text, options) {
  const countFirstText = text.replace(COUNT_AFTER_OFFER, '$2$1');
  const orderedText = countFirstText.replace(PRICE_BEFORE_COUNT, '$2 for $1');
  const [match, itemText, offerText, priceText] = MULTI_BUY.exec(orderedText) ?? [];
  const amount = match && splitAmount(itemText, options);
  const offer = amount && parseAmount(offerText, options);
  const isOffer = offer && isRate(itemText, amount, offer);
  const price = isOffer && splitPrice(`${itemText} for ${priceText}`, options);
  if (price?.priceBasis !== 'total' || price.rest !== itemText) {
    return null;
  }
  const totalMinor = (price.unitPriceMinor * amount.quantity) / offer.quantity;
  return { ...price, unitPriceMinor: Math.round(totalMinor) };
}

/** Returns `entry`, with a total for the pieces paid for when `text` has "buy 2 get 1 free". */
export function applyFreeOffer(entry, text) {
  const [offer, paidCount = '1'] = FREE_OFFER.exec(text) ?? [];
  const freeCount = offer && Math.floor(entry.quantity / (parseAmount(paidCount).quantity + 1));
  const isDiscounted = freeCount > 0 && entry.unitPriceMinor && entry.priceBasis === 'unit';
  const totalMinor = Math.round(entry.unitPriceMinor * (entry.quantity - freeCount));
  return isDiscounted ? { ...entry, unitPriceMinor: totalMinor, priceBasis: 'total' } : entry;
}
