import { LIMITS } from '../limits.js';
import { addQuantities } from '../money/quantities.js';
import { calculateLineTotal } from '../money/totals.js';
import { sumLineAmounts } from './calculateReceiptDifference.js';

/** Returns the total `{ quantity, unit }`, or null if the units differ or it is out of range. */
function sumQuantities(lines) {
  const [{ unit }] = lines;
  const quantity = lines
    .map((line) => line.quantity)
    .reduce((sum, next) => addQuantities(sum, next));
  const isInRange = quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
  return isInRange && lines.every((line) => line.unit === unit) ? { quantity, unit } : null;
}

/** Whether `totalMinor` is closer to the known price of one of the item's pieces than of them all. */
function isPriceOfOnePiece(item, totalMinor) {
  if (item.unit !== null || item.unitPriceMinor === null) {
    return false;
  }
  const allMinor = calculateLineTotal(item);
  return Math.abs(totalMinor - allMinor / item.quantity) < Math.abs(totalMinor - allMinor);
}

/** A price per unit is reusable for any amount, so it is preferred where it gives the exact total. */
function createPrice({ quantity, unit }, totalMinor) {
  const unitPriceMinor = Math.round(totalMinor / quantity);
  const line = { quantity, unit, unitPriceMinor, priceBasis: 'unit' };
  const isExact = unitPriceMinor <= LIMITS.amountMinor && calculateLineTotal(line) === totalMinor;
  return isExact ? line : { quantity, unit, unitPriceMinor: totalMinor, priceBasis: 'total' };
}

/**
 * Returns the `quantity`, `unit`, `unitPriceMinor` and `priceBasis` that the receipt's `lines` give
 * one product. `item` is that product on the list, or null. The line total is always the lines' sum.
 * A line with `isAmountTyped` gives its amount even if that is a plain 1.
 */
export function priceReceiptLines(lines, item) {
  const totalMinor = sumLineAmounts(lines);
  const amount = sumQuantities(lines) ?? { quantity: 1, unit: null };
  if (item === null || amount.unit !== null || lines.some(({ isAmountTyped }) => isAmountTyped)) {
    return createPrice(amount, totalMinor);
  }
  if (amount.quantity === item.quantity) {
    return createPrice(item, totalMinor);
  }
  if (amount.quantity !== 1 || isPriceOfOnePiece(item, totalMinor)) {
    return createPrice(amount, totalMinor);
  }
  // One pack holds what the list asked for, such as 12 eggs or 500 g.
  const { quantity, unit } = item;
  return { quantity, unit, unitPriceMinor: totalMinor, priceBasis: 'total' };
}
