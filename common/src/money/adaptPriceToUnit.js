import Big from 'big.js';

import { getDefaultPriceBasis, getUnitRatio, isPortionUnit } from '../itemText/units.js';
import { calculateLineTotal } from './totals.js';

/** A count above this that is then given a unit such as g was a measure all along. */
const MAX_LIKELY_COUNT = 24;

/** Returns the price per `unit` of a `line` that is priced per unit, as a Big, or null. */
function convertUnitPrice(line, unit) {
  const ratio = getUnitRatio(unit, line.unit);
  return ratio === null ? null : new Big(line.unitPriceMinor).times(ratio);
}

/** "500", then 1.20, then "g" is 1.20 for 500 g, as it is when the unit is entered first. */
function getWholeAmountPrice(line, { quantity, unit }) {
  const isUnitAdded = line.unit === null && quantity === line.quantity;
  const wasMeasure = isUnitAdded && quantity > MAX_LIKELY_COUNT && !isPortionUnit(unit);
  return wasMeasure ? line.unitPriceMinor : calculateLineTotal(line);
}

/**
 * Returns `{ unitPriceMinor, priceBasis }` for `line` after its amount changes to `quantity` and
 * `unit`, such that the change of unit alone does not change the cost. Units are canonical
 * spellings. The caller checks the result against LIMITS.amountMinor.
 */
export function adaptPriceToUnit(line, { quantity, unit }) {
  const { unitPriceMinor, priceBasis } = line;
  if (unit === line.unit) {
    return { unitPriceMinor, priceBasis };
  }
  if (unitPriceMinor === null) {
    return { unitPriceMinor, priceBasis: getDefaultPriceBasis(unit) };
  }
  if (priceBasis === 'total') {
    return { unitPriceMinor, priceBasis };
  }

  const convertedPrice = convertUnitPrice(line, unit);
  if (convertedPrice === null) {
    // Otherwise one bag at 1.20, edited to 500 g, would cost 600.00.
    return getDefaultPriceBasis(unit) === 'total'
      ? { unitPriceMinor: getWholeAmountPrice(line, { quantity, unit }), priceBasis: 'total' }
      : { unitPriceMinor, priceBasis };
  }
  if (convertedPrice.mod(1).eq(0)) {
    return { unitPriceMinor: convertedPrice.toNumber(), priceBasis };
  }
  // 12.00 per kg is 1.2 minor units per g, which cannot be stored as a price per unit. If only the
  // unit changed, as in 0.5 kg to 0.5 g, the quantity is corrected next, and the cost stays.
  const totalMinor =
    quantity === line.quantity
      ? calculateLineTotal(line)
      : convertedPrice.times(quantity).round(0, Big.roundHalfUp).toNumber();
  return { unitPriceMinor: totalMinor, priceBasis: 'total' };
}
