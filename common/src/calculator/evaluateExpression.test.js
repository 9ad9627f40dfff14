import fc from 'fast-check';

import { evaluateExpression } from './evaluateExpression.js';

test.each([
  ['0.07', '0.07'],
  ['8×.25', '2'],
  ['2+3×4', '14'],
  ['20−15%', '17'],
  ['20+10+10%', '33'],
  ['50×10%', '5'],
  ['0.1+0.2', '0.3'],
  ['1÷3×3', '1'],
  ['2−5', '-3'],
  ['−3+5', '2'],
  ['2 + 3', '5'],
  ['2+', '2'],
  ['5.', '5'],
])('%s is %s', (expression, value) => {
  expect(evaluateExpression(expression)).toEqual({ value });
});

test.each([
  ['', 'empty'],
  ['1÷0', 'division_by_zero'],
  ['1÷0.0+2', 'division_by_zero'],
  ['1.2.3', 'invalid'],
  ['×2', 'invalid'],
  ['2××3', 'invalid'],
  ['abc', 'invalid'],
])('%j is the error %s', (expression, error) => {
  expect(evaluateExpression(expression)).toEqual({ error });
});

test('an expression over the length limit is invalid', () => {
  expect(evaluateExpression('9×'.repeat(100_000))).toEqual({ error: 'invalid' });
});

test('any text gives a decimal string or an error', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'019.+−×÷% e-') }), (expression) => {
      const { value, error } = evaluateExpression(expression);
      expect(value ?? error).toMatch(/^(-?\d+(\.\d+)?|empty|invalid|division_by_zero)$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
