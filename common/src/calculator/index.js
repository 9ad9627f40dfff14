export { appendCalculatorKey } from './appendCalculatorKey.js';
export { evaluateExpression } from './evaluateExpression.js';
