import * as schemas from './fieldSchemas.js';

const TEXT_LIMITS = [
  ['listNameSchema', 60],
  ['itemNameSchema', 80],
  ['unitSchema', 20],
  ['noteSchema', 500],
  ['categoryLabelSchema', 30],
];

describe.each(TEXT_LIMITS)('%s', (schemaName, maxLength) => {
  const isValid = (text) => schemas[schemaName].safeParse(text).success;

  test(`accepts ${maxLength} characters, counting an emoji as one`, () => {
    expect(isValid('🥛'.repeat(maxLength))).toBe(true);
  });

  test(`rejects ${maxLength + 1} characters`, () => {
    expect(isValid('a'.repeat(maxLength + 1))).toBe(false);
  });

  test.each([
    ['NUL', 'a\0b'],
    ['a lone high surrogate', 'a\uD83E'],
    ['a lone low surrogate', '\uDD5Ba'],
  ])('rejects %s', (_, text) => {
    expect(isValid(text)).toBe(false);
  });
});

test('a name is trimmed, single-spaced and composed', () => {
  expect(schemas.itemNameSchema.parse(' Cafe\u0301 \n\u00A0beans ')).toBe('Caf\u00E9 beans');
});

test('a name of only whitespace is rejected', () => {
  expect(schemas.itemNameSchema.safeParse(' \t').success).toBe(false);
});

test('a note keeps its line breaks', () => {
  expect(schemas.noteSchema.parse(' Whole\nCold ')).toBe('Whole\nCold');
});

test.each([
  [0.01, true],
  [1.005, true],
  [9999, true],
  [0, false],
  [0.009, false],
  [9999.001, false],
  [1.0005, false],
  [NaN, false],
])('quantity %d is valid: %s', (quantity, expected) => {
  expect(schemas.quantitySchema.safeParse(quantity).success).toBe(expected);
});

test.each([
  [0, true],
  [999_999_999, true],
  [1_000_000_000, false],
  [-1, false],
  [1.5, false],
])('amount %d is valid: %s', (amountMinor, expected) => {
  expect(schemas.amountMinorSchema.safeParse(amountMinor).success).toBe(expected);
});
