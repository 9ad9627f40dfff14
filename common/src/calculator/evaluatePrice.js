import { LIMITS } from '../limits.js';
import { convertToMinorUnits } from '../money/minorUnits.js';
import { evaluateExpression } from './evaluateExpression.js';

/**
 * Returns `{ priceMinor }`, or `{ error }` with the reason why `expression` is not a price: an error
 * of `evaluateExpression`, 'negative' or 'too_large'.
 */
export function evaluatePrice(expression, currency) {
  const { value, error } = evaluateExpression(expression);
  if (error) {
    return { error };
  }
  if (Number(value) < 0) {
    return { error: 'negative' };
  }
  const priceMinor = convertToMinorUnits(value, currency);
  return priceMinor > LIMITS.amountMinor ? { error: 'too_large' } : { priceMinor };
}
