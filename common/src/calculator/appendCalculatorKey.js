import { evaluateExpression, MAX_EXPRESSION_LENGTH } from './evaluateExpression.js';

const MAX_OPERAND_LENGTH = 13;
const OPERATORS = ['+', '−', '×', '÷'];

function getLastOperand(expression) {
  return expression.split(/[+−×÷]/).pop();
}

function appendDigit(expression, digit) {
  const operand = getLastOperand(expression);
  if (operand.endsWith('%') || operand.length >= MAX_OPERAND_LENGTH) {
    return expression;
  }
  return operand === '0' ? expression.slice(0, -1) + digit : expression + digit;
}

function appendDecimalPoint(expression) {
  const operand = getLastOperand(expression);
  if (operand.includes('.') || operand.endsWith('%')) {
    return expression;
  }
  return operand === '' ? `${expression}0.` : `${expression}.`;
}

function appendOperator(expression, operator) {
  const leftExpression = getLastOperand(expression) === '' ? expression.slice(0, -1) : expression;
  return leftExpression === '' ? expression : leftExpression + operator;
}

function appendPercentSign(expression) {
  const operand = getLastOperand(expression);
  return operand === '' || operand.endsWith('%') ? expression : `${expression}%`;
}

function applyKey(expression, key) {
  if (OPERATORS.includes(key)) {
    return appendOperator(expression, key);
  }
  switch (key) {
    case 'clear':
      return '';
    case 'backspace':
      return expression.slice(0, -1);
    case '=':
      return evaluateExpression(expression).value?.replace('-', '−') ?? expression;
    case '%':
      return appendPercentSign(expression);
    case '.':
      return appendDecimalPoint(expression);
    default:
      return [...key].reduce(appendDigit, expression);
  }
}

/**
 * Returns `expression` after one key press: a digit, '00', '.', '+', '−', '×', '÷', '%', '=',
 * 'clear' or 'backspace'. A key that is invalid there, such as a second '.', is ignored.
 */
export function appendCalculatorKey(expression, key) {
  const nextExpression = applyKey(expression, key);
  return nextExpression.length > MAX_EXPRESSION_LENGTH ? expression : nextExpression;
}
