import { foldName } from './foldName.js';

test.each([
  ['  Jalapeños ', 'jalapeno'],
  ['Jalapen\u0303os', 'jalapeno'],
  ['Painter’s  TAPE', 'painter tape'],
  ['Mac & cheese!', 'mac and cheese'],
  ['Молоко', 'молоко'],
  ['🥛', ''],
])('folds %j to %j', (text, expectedKey) => {
  expect(foldName(text)).toBe(expectedKey);
});

test('gives the singular and the plural of each word the same key', () => {
  expect(foldName('Cookie cutters')).toBe(foldName('cookies cutter'));
});
