export { appendCalculatorKey } from './appendCalculatorKey.js';
export { evaluateExpression } from './evaluateExpression.js';
export { evaluatePrice } from './evaluatePrice.js';
export {
  appendPadKey,
  evaluatePad,
  findWeightUnit,
  getPadDefaults,
  isCountable,
  PAD_FIELDS,
  scaleLine,
} from './pricePad.js';
