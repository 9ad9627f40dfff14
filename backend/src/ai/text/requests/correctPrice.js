import { adaptPriceToUnit, findUnit, getUnitRatio, LIMITS } from '@tallybag/common';

/** Returns the price fields of `item` for the corrected `amount`. More of a deal costs its rate. */
export function correctPrice(item, amount) {
  const { isMeasure, isPortion } = findUnit(item.unit) ?? {};
  const ratio = amount.unit === item.unit ? 1 : getUnitRatio(amount.unit, item.unit);
  const isDeal = ratio && item.hasAmount && item.priceBasis === 'total' && !isPortion;
  const scale = isDeal ? (amount.quantity * ratio) / item.quantity : 1;
  const line = { ...item, unitPriceMinor: Math.round(item.unitPriceMinor * scale) };
  const price = item.unitPriceMinor && (ratio || !isMeasure) ? adaptPriceToUnit(line, amount) : {};
  return price.unitPriceMinor <= LIMITS.amountMinor ? price : { unitPriceMinor: null };
}
