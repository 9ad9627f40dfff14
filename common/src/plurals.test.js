import { isPlural, listPluralForms, listSingularForms, stemWord } from './plurals.js';

describe.each([
  ['apple', 'apples'],
  ['tomato', 'tomatoes'],
  ['avocado', 'avocados'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['shoe', 'shoes'],
  ['loaf', 'loaves'],
  ['bookshelf', 'bookshelves'],
  ['knife', 'knives'],
  ['olive', 'olives'],
  ['chilli', 'chillies'],
  ['dress', 'dresses'],
  ['fuse', 'fuses'],
  ['canvas', 'canvases'],
  ['mouse', 'mice'],
  ['tv', 'tvs'],
  ['jalapeño', 'jalapeños'],
])('%s and %s', (singular, plural) => {
  test('have the same stem', () => {
    expect(stemWord(plural)).toBe(stemWord(singular));
  });

  test('listSingularForms includes the singular', () => {
    expect(listSingularForms(plural)).toContain(singular);
  });

  test('listPluralForms includes the plural', () => {
    expect(listPluralForms(singular)).toContain(plural);
  });
});

test.each(['hummus', 'floss', 'gas', 'tape', 'ramen', 'pumice', 'leave', 'rosé'])(
  'the singular %s is its own stem',
  (word) => {
    expect(stemWord(word)).toBe(word);
  },
);

test.each([
  ['planes', ['plane']],
  ['caves', ['cave']],
  ['glass', []],
])('the singular forms of %s exclude unrelated words', (word, expectedForms) => {
  expect(listSingularForms(word)).toEqual(expectedForms);
});

test.each([
  ['eggs', true],
  ['mice', true],
  ['egg', false],
  ['asparagus', false],
  ['floss', false],
  ['gas', false],
])('isPlural(%j) is %s', (word, expected) => {
  expect(isPlural(word)).toBe(expected);
});
