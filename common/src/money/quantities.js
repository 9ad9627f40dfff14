import Big from 'big.js';
import { numericQuantity } from 'numeric-quantity';

import { LIMITS } from '../limits.js';
import { getDecimalSeparator } from './numberFormats.js';
import { normalizeNumberText, parseDecimal } from './parseDecimal.js';

const SMALL_INTEGER = /^\d{1,4}$/;
const SLASH_FRACTION = /^(?:\d{1,4} )?\d{1,3} ?[/⁄] ?\d{1,3}$/;
const VULGAR_FRACTION = /^\d{0,4} ?[¼-¾⅐-⅞]$/;

function roundQuantity(value) {
  return new Big(value).round(LIMITS.quantityDecimals, Big.roundHalfUp).toNumber();
}

/**
 * Returns the decimal or fraction ("1 1/2", "3¼") in `text`, rounded to 3 decimals, or null. The
 * caller checks the range.
 */
export function parseQuantity(text, { locale } = {}) {
  if (SMALL_INTEGER.test(text)) {
    return Number(text);
  }
  const quantityText = normalizeNumberText(text).replace(/\s+/g, ' ');
  if (SLASH_FRACTION.test(quantityText) || VULGAR_FRACTION.test(quantityText)) {
    const value = numericQuantity(quantityText, { round: false });
    return Number.isFinite(value) ? roundQuantity(value) : null;
  }
  const decimal = parseDecimal(quantityText, { locale });
  return decimal === null ? null : roundQuantity(decimal);
}

/** Returns `quantity` with the decimal mark of `locale` and no grouping. */
export function formatQuantity(quantity, { locale } = {}) {
  return String(quantity).replace('.', getDecimalSeparator(locale));
}

/** Returns the decimal sum, so that 0.1 + 0.2 is 0.3. */
export function addQuantities(firstQuantity, secondQuantity) {
  return new Big(firstQuantity).plus(secondQuantity).toNumber();
}
