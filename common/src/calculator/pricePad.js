import { getDefaultPriceBasis } from '../itemText/units.js';
import { LIMITS } from '../limits.js';
import { getCurrencyDecimals } from '../money/currencies.js';
import { convertToMajorUnits } from '../money/minorUnits.js';
import { appendCalculatorKey } from './appendCalculatorKey.js';
import { evaluatePrice } from './evaluatePrice.js';

/** The fields of each mode. 'multiBuy' is "3 for 5.00", and 'freeItems' "2 for the price of 1". */
export const PAD_FIELDS = {
  price: ['price'],
  weight: ['weight', 'price'],
  multiBuy: ['dealCount', 'price'],
  freeItems: ['dealCount', 'paidCount', 'price'],
};

/** For each unit by which goods are weighed, the number of each related unit that it holds. */
const WEIGHT_UNIT_SIZES = { kg: { kg: 1, g: 1000 }, lb: { lb: 1, oz: 16 } };

/** Returns 'kg' or 'lb' for a unit of weight, else null. */
export function findWeightUnit(unit) {
  const units = Object.keys(WEIGHT_UNIT_SIZES);
  return units.find((weightUnit) => Object.hasOwn(WEIGHT_UNIT_SIZES[weightUnit], unit)) ?? null;
}

/** Whether one more can be taken of an amount: true for 2 cans, false for 500 g or 9 cloves. */
export function isCountable({ quantity, unit }) {
  return Number.isInteger(quantity) && getDefaultPriceBasis(unit) === 'unit';
}

/** Returns `line` at `quantity`. A price for a whole count, such as "3 for 5.00", keeps its rate. */
export function scaleLine(line, quantity) {
  const hasCountPrice =
    line.unitPriceMinor !== null && line.priceBasis === 'total' && isCountable(line);
  const unitPriceMinor = hasCountPrice
    ? Math.round((line.unitPriceMinor * quantity) / line.quantity)
    : line.unitPriceMinor;
  return { ...line, quantity, unitPriceMinor };
}

/** Returns `text` after one key press. A decimal that `field` cannot hold is ignored. */
export function appendPadKey(text, key, { field, currency }) {
  const decimalLimits = { price: getCurrencyDecimals(currency), weight: LIMITS.quantityDecimals };
  const decimalLimit = decimalLimits[field] ?? 0;
  const newText = appendCalculatorKey(text, key);
  const decimals = newText.split('.')[1];
  const isAllowed = decimals === undefined || (decimalLimit > 0 && decimals.length <= decimalLimit);
  return isAllowed ? newText : text;
}

/** Returns the text that each field of `mode` takes from `item` until the user types in it. */
export function getPadDefaults(item, { mode, weightUnit, currency }) {
  const price =
    item.unitPriceMinor === null ? '' : convertToMajorUnits(item.unitPriceMinor, currency);
  const unitPrice = item.priceBasis === 'unit' ? price : '';
  switch (mode) {
    case 'weight': {
      const isWeighed = findWeightUnit(item.unit) === weightUnit;
      const weight = item.quantity / WEIGHT_UNIT_SIZES[weightUnit][item.unit];
      return {
        weight: isWeighed ? String(Number(weight.toFixed(LIMITS.quantityDecimals))) : '',
        price: item.unit === weightUnit ? unitPrice : '',
      };
    }
    case 'multiBuy':
      return { dealCount: String(Math.max(2, item.quantity)), price: '' };
    case 'freeItems':
      return { dealCount: '2', paidCount: '1', price: unitPrice };
    default:
      return { price };
  }
}

function isInRange(value, min, max) {
  return value >= min && value <= max;
}

function calculateDealTotal({ mode, quantity, texts }, priceMinor) {
  const dealCount = Number(texts.dealCount);
  if (mode === 'multiBuy') {
    return Math.round((quantity * priceMinor) / dealCount);
  }
  const paidCount = Number(texts.paidCount);
  const remainderCount = Math.min(quantity % dealCount, paidCount);
  return (Math.floor(quantity / dealCount) * paidCount + remainderCount) * priceMinor;
}

function evaluateDeal(input, priceMinor) {
  const { mode, quantity, texts } = input;
  const dealCount = Number(texts.dealCount);
  if (!isInRange(dealCount, 2, LIMITS.maxQuantity)) {
    return { error: 'deal_count' };
  }
  if (mode === 'freeItems' && !isInRange(Number(texts.paidCount), 1, dealCount - 1)) {
    return { error: 'paid_count' };
  }
  const totalMinor = calculateDealTotal(input, priceMinor);
  return totalMinor > LIMITS.amountMinor
    ? { error: 'too_large' }
    : { changes: { quantity, unitPriceMinor: totalMinor, priceBasis: 'total' } };
}

/**
 * Returns the `{ changes }` to an item that the pad's `input` describes, or an `{ error }`: one of
 * `evaluatePrice`, 'weight', 'deal_count' or 'paid_count'. `input` is
 * `{ mode, texts, quantity, priceBasis, weightUnit }`, where `texts` has the mode's fields.
 */
export function evaluatePad(input, currency) {
  const { mode, texts, quantity, priceBasis, weightUnit } = input;
  const { priceMinor, error } = evaluatePrice(texts.price, currency);
  if (error) {
    return { error };
  }
  if (mode === 'price') {
    return { changes: { quantity, unitPriceMinor: priceMinor, priceBasis } };
  }
  if (mode !== 'weight') {
    return evaluateDeal(input, priceMinor);
  }
  const weight = Number(texts.weight);
  return isInRange(weight, LIMITS.minQuantity, LIMITS.maxQuantity)
    ? {
        changes: {
          quantity: weight,
          unit: weightUnit,
          unitPriceMinor: priceMinor,
          priceBasis: 'unit',
        },
      }
    : { error: 'weight' };
}
