import Big from 'big.js';

export const MAX_EXPRESSION_LENGTH = 200;
const RESULT_DECIMALS = 10;

const OPERAND = /^(?:\d+\.?\d*|\.\d+|\.)%?$/;
const TRAILING_OPERATOR = /[+−×÷]$/;

/** Returns the terms of a sum, each `{ isNegative, factors: [{ isDivisor, operand }] }`. */
function splitTerms(expression) {
  return expression.split(/(?=[+−])/).map((termText) => ({
    isNegative: termText.startsWith('−'),
    factors: termText
      .replace(/^[+−]/, '')
      .split(/(?=[×÷])/)
      .map((factorText, index) => ({
        isDivisor: factorText.startsWith('÷'),
        operand: index === 0 ? factorText : factorText.slice(1),
      })),
  }));
}

function parseOperand(operand) {
  const value = new Big(`0${operand.replace('%', '')}`);
  return operand.endsWith('%') ? value.times('0.01') : value;
}

/** Divides once, after all multiplications, so that 1 ÷ 3 × 3 is exactly 1. */
function multiplyFactors(factors) {
  let numerator = new Big(1);
  let denominator = new Big(1);
  for (const { isDivisor, operand } of factors) {
    if (isDivisor) {
      denominator = denominator.times(parseOperand(operand));
    } else {
      numerator = numerator.times(parseOperand(operand));
    }
  }
  return numerator.div(denominator);
}

function sumTerms(terms) {
  return terms.reduce((sum, { isNegative, factors }, index) => {
    // As on a desk calculator, an added or subtracted percentage is relative to the running sum.
    const isPercentageOfSum = index > 0 && factors.length === 1 && factors[0].operand.endsWith('%');
    const product = multiplyFactors(factors);
    const value = isPercentageOfSum ? sum.times(product) : product;
    return isNegative ? sum.minus(value) : sum.plus(value);
  }, new Big(0));
}

/**
 * Evaluates a keypad expression such as "2+3×4", ignoring spaces and a trailing operator.
 * Returns `{ value }`, a decimal string, or `{ error: 'empty' | 'invalid' | 'division_by_zero' }`.
 */
export function evaluateExpression(expression) {
  const trimmedExpression = expression.replace(/\s/g, '').replace(TRAILING_OPERATOR, '');
  if (trimmedExpression === '') {
    return { error: 'empty' };
  }
  if (trimmedExpression.length > MAX_EXPRESSION_LENGTH) {
    return { error: 'invalid' };
  }
  const terms = splitTerms(trimmedExpression);
  const factors = terms.flatMap((term) => term.factors);
  if (!factors.every(({ operand }) => OPERAND.test(operand))) {
    return { error: 'invalid' };
  }
  if (factors.some(({ isDivisor, operand }) => isDivisor && parseOperand(operand).eq(0))) {
    return { error: 'division_by_zero' };
  }
  return { value: sumTerms(terms).round(RESULT_DECIMALS, Big.roundHalfUp).toFixed() };
}
