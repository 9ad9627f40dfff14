import { parseAiEntries } from './parseAiEntries.js';

test('an entry with only a name has quantity 1 and its keyword category', () => {
  expect(parseAiEntries([{ name: 'Milk' }])).toMatchObject([
    { name: 'Milk', quantity: 1, unit: null, categoryId: 'dairy', unitPriceMinor: null },
  ]);
});

test.each(['other', 'not_a_category', null, 7])(
  'the category %j is replaced by the keyword match',
  (categoryId) => {
    expect(parseAiEntries([{ name: 'Milk', categoryId }])[0].categoryId).toBe('dairy');
  },
);

test.each([
  null,
  'eggs',
  { name: '  ' },
  { name: 'x'.repeat(81) },
  { name: 'Eggs', quantity: 0 },
  { name: 'Eggs', quantity: 10_000 },
  { name: 'Eggs', unit: 'x'.repeat(21) },
  { name: 'Eggs', unitPriceMinor: -1 },
])('the invalid entry %j is dropped', (entry) => {
  expect(parseAiEntries([entry, { name: 'Milk' }]).map(({ name }) => name)).toEqual(['Milk']);
});

test.each([
  ['peanut butter', 'Peanut butter'],
  ['iPad case', 'iPad case'],
  ['豆腐', '豆腐'],
])('the name "%s" is shown as "%s"', (name, expected) => {
  expect(parseAiEntries([{ name }])[0].name).toBe(expected);
});

test('a response that is not an array is an error', () => {
  expect(() => parseAiEntries('<html>')).toThrow('responseBody must be an array');
});
