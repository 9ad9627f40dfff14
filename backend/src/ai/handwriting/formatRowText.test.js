import { formatItemText, formatTaskText } from './formatRowText.js';

test.each([
  ['LeEks-5', 'leeks - 5'],
  ['6eggs.', '6 eggs'],
  ['(2cans)corn', '2 cans corn'],
  ['vitamin B12', 'vitamin b12'],
  ['salt&pepper', 'salt & pepper'],
  ['tea=2.50', 'tea @2.50'],
  ['3 limes=1.20', '3 limes @1.20 total'],
  ['2kg rice-90', '2 kg rice (90)'],
])('formats the item "%s" as "%s"', (text, expectedText) => {
  expect(formatItemText(text)).toBe(expectedText);
});

test('keeps only initial capitals in a task', () => {
  expect(formatTaskText('cALL AnNa TODAY')).toBe('call Anna today');
});
