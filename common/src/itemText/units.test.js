import {
  findUnit,
  formatAmount,
  getDefaultPriceBasis,
  listFrequentUnits,
  normalizeUnit,
} from './units.js';

test.each([
  ['Grams', 'g'],
  [' litres ', 'l'],
  ['fl. oz.', 'fl oz'],
  ['loaves', 'loaf'],
  [' Six-packs ', 'Six-packs'],
  ['  ', null],
  [null, null],
])('the unit %j is stored as %j', (text, expected) => {
  expect(normalizeUnit(text)).toBe(expected);
});

test.each([
  ['Tablespoons', { name: 'tbsp', isPortion: true, isContainer: false }],
  ['pinches', { name: 'pinch', isPortion: true, isStandalone: true }],
  ['btl', { name: 'bottle', isContainer: true, canFollowName: false }],
  ['cloves', { name: 'clove', canFollowName: true, isStandalone: false }],
  ['kilos', { name: 'kg', isPortion: false, isContainer: false }],
])('the spelling %s has the tags of its unit', (spelling, expected) => {
  expect(findUnit(spelling)).toMatchObject(expected);
});

test.each(['g', 'ml', 'oz', 'cup', 'tbsp', 'Teaspoons', 'cloves', 'slice', 'sprig'])(
  '%s is priced in total',
  (unit) => {
    expect(getDefaultPriceBasis(unit)).toBe('total');
  },
);

test.each(['kg', 'l', 'lb', 'can', '330 ml', 'crateful', null])('%s is priced per unit', (unit) => {
  expect(getDefaultPriceBasis(unit)).toBe('unit');
});

test.each([
  [2, null, 'en-US', '2'],
  [0.5, 'kg', 'en-US', '0.5 kg'],
  [0.5, 'kg', 'de-DE', '0,5 kg'],
  [1, 'cup', 'en-US', '1 cup'],
  [1.5, 'cup', 'en-US', '1.5 cups'],
  [2, 'loaf', 'en-US', '2 loaves'],
  [4, '330 ml', 'en-US', '4 × 330 ml'],
  [2, 'Bund', 'de-DE', '2 Bund'],
])('displays %d %s in %s as %s', (quantity, unit, locale, expected) => {
  expect(formatAmount({ quantity, unit }, { locale })).toBe(expected);
});

test.each([
  ['pound', 'pounds'],
  ['kilo', 'kilos'],
  ['loaf', 'loaves'],
  ['box', 'boxes'],
])('the spoken plural of %s is %s', (spokenSingular, spokenPlural) => {
  expect(listFrequentUnits()).toContainEqual(
    expect.objectContaining({ spokenSingular, spokenPlural }),
  );
});

test('every frequent unit has a spoken plural', () => {
  expect(listFrequentUnits().filter(({ spokenPlural }) => !spokenPlural)).toEqual([]);
});
