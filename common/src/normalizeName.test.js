import { getProductKey } from './normalizeName.js';

test.each([
  ['Bananas', 'banana'],
  ['  Whole \u00A0 MILK ', 'whole milk'],
  ["za'atar", 'za’atar'],
  ["za'atar", 'zaʼatar'],
  ['\u200Bmilk\u200E', 'milk'],
  ['toma\u00ADtoes', 'tomato'],
  ['❤\uFE0F cookies', '❤ cookie'],
  ['rose\u0301', 'rosé'],
  ['berries', 'berry'],
  ['loaves', 'loaf'],
  ['T-shirts', 't-shirt'],
  ['bags of ice', 'bag of ice'],
  ['red peppers', 'red pepper'],
  ['wine glasses', 'wine glass'],
])('%j and %j are the same product', (firstName, secondName) => {
  expect(getProductKey(firstName)).toBe(getProductKey(secondName));
});

test.each([
  ['pepper', 'peppers'],
  ['glass', 'glasses'],
  ['glass cleaner', 'glasses cleaner'],
  ['mint', 'mints'],
  ['rosé', 'rose'],
  ['pâté', 'pate'],
  ['mouse', 'mousse'],
  ['2% milk', '1% milk'],
  ['🍎', '🍐'],
])('%j and %j are different products', (firstName, secondName) => {
  expect(getProductKey(firstName)).not.toBe(getProductKey(secondName));
});
