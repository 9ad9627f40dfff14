import { readCodeInput } from './readCodeInput.js';

test.each([
  ['a typed digit is appended', '04', '048', '048'],
  ['a typed letter is ignored', '04', '04a', '04'],
  ['backspace removes the last digit', '048201', '04820', '04820'],
  ['whitespace is removed from a pasted code', '', ' 048 201\n', '048201'],
  ['a code is found in a pasted sentence', '', 'Use 048201 within 10 minutes', '048201'],
  ['a pasted code replaces typed digits', '11', '11048201', '048201'],
  ['a pasted code replaces a rejected code', '111111', '111111048-201', '048201'],
  ['typing into a full field clears it first', '111111', '1111110', '0'],
])('%s', (_, previousCode, text, expectedCode) => {
  expect(readCodeInput(previousCode, text)).toBe(expectedCode);
});

test.each([false, true])('a pasted long code replaces the field (isLongCode: %s)', (isLongCode) => {
  const text = '111234-5678-9012-3456-7890 is your Tallybag sign-in code';

  expect(readCodeInput('11', text, { isLongCode })).toBe('12345678901234567890');
});

test.each([
  ['a seventh digit is appended', '1234-56', '1234-567', '1234567'],
  ['backspace removes a digit and its hyphen', '1234-5', '1234-', '1234'],
])('in a long code, %s', (_, previousText, text, expectedCode) => {
  expect(readCodeInput(previousText, text, { isLongCode: true })).toBe(expectedCode);
});
