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

test.each([
  ['tomato', 'tomatoes'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['shoe', 'shoes'],
  ['loaf', 'loaves'],
  ['olive', 'olives'],
  ['chilli', 'chillies'],
  ['dress', 'dresses'],
])('gives %s and %s the same key', (singular, plural) => {
  expect(foldName(plural)).toBe(foldName(singular));
});

test.each(['hummus', 'floss', 'gas', 'tape'])('keeps the ending of the singular %s', (word) => {
  expect(foldName(word)).toBe(word);
});
