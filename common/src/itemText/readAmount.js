import { isFood } from '../catalog/matchCategory.js';
import { LIMITS } from '../limits.js';
import { formatQuantity, parseQuantity } from '../money/quantities.js';
import { findUnit } from './units.js';

/*
 * Each reader takes single-spaced text and returns its match at the start, with the unread text
 * as `rest`, or null. `rest` keeps its leading space, so that "9V" differs from "9 V".
 */

const MIXED_NUMBER = /(\p{Nd}{1,3})(?: and | & |[ -])(\p{Nd}{1,2}[/⁄]\p{Nd}{1,2}|[¼-¾⅐-⅞])/u;
const FRACTION = /(\p{Nd}{1,2}[/⁄]\p{Nd}{1,2})|\p{Nd}{0,3}[¼-¾⅐-⅞]/u;
const DECIMAL = /[.,]?\p{Nd}+(?:[.,'’٫．]\p{Nd}+)*/u;
const NUMBER = new RegExp(`^(?:${MIXED_NUMBER.source}|${FRACTION.source}|${DECIMAL.source})`, 'u');
/** "3M hooks" and "5G router". An L or another M is a unit, an X a count, and "2T sugar" spoons. */
const BRAND = /^(?:\d[A-KN-WYZ]\b|3M\b|3m(?= .+s$))(\D*)/;
const RANGE_SEPARATOR = /^(?: ?[-–—~] ?|-? (?:to|or) )/i;
const MULTIPLIER = /^ ?(?:[×*]|x(?![\p{L}-])) ?/iu;
/** "2x4" and "8 x 10 frame", but not the counts "2 x 9V battery" and "2 x 12 pack cola". */
const DIMENSION = /^(?!\D+\d+ ?(?:pack|pk|cans|bottles|rolls|eggs))(?: ?[x×*]\d| x \d+(?: |$))/i;
const COUNT_PREFIX = /^ ?(?:[×*~≈]|x|qty:?) ?/i;
const UNIT_WORDS = /^ ?(\p{L}+\.?)( ?\p{L}+\.?)?/u;
/** Recipes abbreviate the spoons by case alone. "2 T shirts" has no unit. */
const SPOON_LETTER = /^ ?(t)\.?(?= (?!shirt|bone))/i;
const UNIT_END = /^(?:$|[ ,;:()/+])/;

function readNumber(text, options) {
  const [match, whole, fraction, slashedFraction] = NUMBER.exec(text) ?? [];
  const quantity = match ? parseQuantity(whole ? `${whole} ${fraction}` : match, options) : null;
  // "80/20" and "50/50" are ratios in a product's name.
  const isRatio = slashedFraction && quantity >= 1;
  const isBrand = BRAND.test(text) && !isFood(BRAND.exec(text)[1]);
  const isNumber = quantity !== null && !isRatio && !isBrand;
  return isNumber ? { quantity, rest: text.slice(match.length) } : null;
}

export function isValidQuantity(quantity) {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}

/** Reads a number, or the upper bound of a range such as "4-6". */
export function readQuantity(text, options) {
  const lowerBound = readNumber(text, options);
  const separator = lowerBound && RANGE_SEPARATOR.exec(lowerBound.rest);
  const upperBound = separator && readNumber(lowerBound.rest.slice(separator[0].length), options);
  return upperBound && upperBound.quantity > lowerBound.quantity ? upperBound : lowerBound;
}

/** Reads a unit of one or two words. Returns `{ unit, spelling, rest }`; see `findUnit`. */
export function readUnit(text) {
  const unitText = text.replace(SPOON_LETTER, (match, letter) => (letter === 'T' ? 'tbsp' : 'tsp'));
  const [, firstWord = '', secondWord = ''] = UNIT_WORDS.exec(unitText) ?? [];
  for (const spelling of [firstWord + secondWord, firstWord]) {
    const unit = findUnit(spelling);
    const rest = unitText.trimStart().slice(spelling.length);
    if (unit && UNIT_END.test(rest)) {
      return { unit, spelling, rest };
    }
  }
  return null;
}

/** Reads the size of one pack, such as "330 ml", as a unit. */
function readPackSize(text, options) {
  const size = readNumber(text, options);
  const measure = size && readUnit(size.rest);
  if (!measure?.unit.isMeasure || size.quantity > LIMITS.maxQuantity) {
    return null;
  }
  const unit = `${formatQuantity(size.quantity, options)} ${measure.unit.name}`;
  return unit.length <= LIMITS.unitLength ? { unit, rest: measure.rest } : null;
}

/**
 * Reads "2", "2x", "x2" or "4 x 330 ml". Returns `{ quantity, unit, hasMultiplier, rest }`, where
 * `unit` is a pack size or null. The caller reads any other unit from `rest`.
 */
export function readCount(text, options) {
  const prefix = COUNT_PREFIX.exec(text)?.[0] ?? '';
  const { quantity = null, rest } = readQuantity(text.slice(prefix.length), options) ?? {};
  if (quantity === null) {
    return null;
  }
  const suffix = MULTIPLIER.exec(rest)?.[0];
  if (!suffix) {
    return { quantity, unit: null, hasMultiplier: prefix !== '', rest };
  }
  const afterSuffix = rest.slice(suffix.length);
  const packSize = readPackSize(afterSuffix, options);
  const count = { quantity, unit: null, hasMultiplier: true, rest: ` ${afterSuffix}`.trimEnd() };
  return packSize || !DIMENSION.test(rest) ? { ...count, ...packSize } : null;
}
