import { LIMITS } from '@tallybag/common';

// Digits in a word are not a number, but a single letter before them is a misread currency sign.
const NUMBER = /(?<![\d.,]|[a-z][a-wyz])(?:\d+(?:[.,] ?\d+)?|[.,]\d\d)/gi;
const WEIGHT = /(\d*[.,] ?\d{1,3}) ?(kg|lb)/i;
// "2 @", "3 Stk x" and "2 @ 1/", before a unit price.
const UNIT_PRICE_LABEL = /^\W?\d+([.,]\d+)? ?([a-z]{0,6}\.? ?[@x*à×]|at)? ?(\d+ ?(\/|for))?$/i;
const UNIT_PRICE_MARK = /([@x*à×/]|at|for)$/i;
const QUANTITY_WORDS =
  /(?<![a-z])(kg|lbs?|oz|ml|ea|each|at|for|qty|net|gross|wt|reg|tare|stk?x?|stuck|pcs?|euro?|x)(?![a-z])/gi;
const LEADING_COUNT = /^\(?(\d{1,2})(?: ?[x×] | qty |\) ?)/i;
const LEADING_QUANTITY = /^\W?[\d.,]+ ?(x |kg|lb)?/i;
const TRAILING_UNIT_PRICE = /[@\s$]*\d*[.,]\d+\D{0,8}$/;
// "3 for 5.00" and "3/5.00" give the price of several units.
const PRICE_UNIT_COUNT = /(?<![\d.,])([1-9]\d?) ?(?:\/|for) ?\$?\d/i;
const MIN_NAME_LETTER_COUNT = 3;
// A line total is rounded, and so is the weight that is printed.
const ROUNDING_TOLERANCE_MINOR = 1.01;

const parseNumber = (text) => Number(text.replace(',', '.').replace(' ', ''));

/** Restores the units that the recognizer reads with digits. */
export function restoreUnits(text) {
  return text
    .replace(/(?<=[\d/] ?)k[9q](?![a-z\d])/gi, 'kg')
    .replace(/(?<=(\d |\/ ?|[.,]\d\d))[1I]b(?![a-z])/g, 'lb');
}

function removeQuantityWords(text) {
  return text.replace(QUANTITY_WORDS, ' ');
}

/** Returns whether the amount after `label` is the price of one unit, not of the line. */
export function isUnitPriceLabel(label) {
  return UNIT_PRICE_LABEL.test(label) && UNIT_PRICE_MARK.test(label);
}

function isQuantity(value) {
  return value >= LIMITS.minQuantity && value <= LIMITS.maxQuantity;
}

/** Returns `{ quantity, unit }` for a weight in `text`, or null. */
function findWeight(text) {
  const [, number, unit] = WEIGHT.exec(text) ?? [];
  const quantity = number && parseNumber(number);
  return isQuantity(quantity) ? { quantity, unit: unit.toLowerCase() } : null;
}

/**
 * Returns `{ quantity, unit, index }` if `text` has a quantity and a unit price whose product is
 * `amountMinor`, or null. `index` is where the first of the two starts.
 */
export function findFactors(text, amountMinor, decimals) {
  const numbers = [...text.matchAll(NUMBER)].map((match) => ({
    value: parseNumber(match[0]),
    fractionLength: match[0].split(/[.,] ?/)[1]?.length ?? 0,
    index: match.index,
  }));
  const weight = findWeight(text);
  const priceUnitCount = Number(PRICE_UNIT_COUNT.exec(text)?.[1] ?? 1);

  for (const factor of numbers.filter(({ value }) => isQuantity(value))) {
    const price = numbers.find(({ value, fractionLength, index }) => {
      const productMinor = (factor.value * value * 10 ** decimals) / priceUnitCount;
      const isPrice = index !== factor.index && fractionLength === decimals;
      return isPrice && Math.abs(productMinor - amountMinor) <= ROUNDING_TOLERANCE_MINOR;
    });
    // The factors commute, and a count or a weight is the quantity.
    const isWeight = weight?.quantity === factor.value;
    const canBeCount = factor.fractionLength !== decimals || decimals === 0;
    if (price && (isWeight || canBeCount)) {
      const unit = isWeight ? weight.unit : null;
      return { quantity: factor.value, unit, index: Math.min(factor.index, price.index) };
    }
  }
  return null;
}

/** Splits the `label` of a line into its `name`, `quantity` and `unit`. */
export function splitQuantity(label, amountMinor, decimals) {
  const factors = findFactors(label, amountMinor, decimals);
  if (factors) {
    // The quantity follows the name, or the name stands between the quantity and the unit price.
    const name =
      factors.index > 1
        ? label.slice(0, factors.index)
        : label.replace(LEADING_QUANTITY, '').replace(TRAILING_UNIT_PRICE, '');
    return { name, quantity: factors.quantity, unit: factors.unit };
  }
  const [countText, count] = LEADING_COUNT.exec(label) ?? [];
  if (isQuantity(Number(count))) {
    return { name: label.slice(countText.length), quantity: Number(count), unit: null };
  }
  const weight = isName(label) ? null : findWeight(label);
  return { name: label, quantity: 1, unit: null, ...weight };
}

/** Returns the number of letters in the words of `label` that are not about its quantity. */
export function countNameLetters(label) {
  const text = removeQuantityWords(label).replace(/(?<=\p{L})[01](?=\p{L})/gu, 'o');
  return (text.match(/\p{L}[\p{L}&'.]+/gu) ?? []).join('').length;
}

/** Returns whether `label` has words, and is not only codes, quantities and prices. */
export function isName(label) {
  return countNameLetters(label) >= MIN_NAME_LETTER_COUNT;
}
