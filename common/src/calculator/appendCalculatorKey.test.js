import fc from 'fast-check';

import { appendCalculatorKey } from './appendCalculatorKey.js';
import { evaluateExpression } from './evaluateExpression.js';

function pressKeys(keys) {
  return keys.reduce((expression, key) => appendCalculatorKey(expression, key), '');
}

test.each([
  ['0 . 0 7', '0.07'],
  ['8 × . 2 5', '8×0.25'],
  ['0 0 5', '5'],
  ['00', '0'],
  ['5 00', '500'],
  ['1 . 2 . 3', '1.23'],
  ['2 + × 3', '2×3'],
  ['× 3', '3'],
  ['5 % % 2', '5%'],
  ['2 + 3 × 4 =', '14'],
  ['2 − 5 = + 4 =', '1'],
  ['1 ÷ 0 =', '1÷0'],
  ['1 2 backspace', '1'],
  ['1 + 2 clear', ''],
])('the keys %s give %j', (keys, expected) => {
  expect(pressKeys(keys.split(' '))).toBe(expected);
});

test('an operand takes at most 13 characters', () => {
  expect(pressKeys(Array(20).fill('9'))).toBe('9999999999999');
});

test('no sequence of keys gives an invalid expression', () => {
  const keys = [...'0159.+−×÷%=', '00', 'backspace'];

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...keys), { maxLength: 60, size: 'max' }), (sequence) => {
      expect(evaluateExpression(pressKeys(sequence)).error).not.toBe('invalid');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
