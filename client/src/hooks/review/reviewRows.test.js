import {
  appendTypedRows,
  applyRowChanges,
  convertToEntry,
  createReviewRows,
  mergeReviewRows,
  predictDuplicate,
  removeForeignPrice,
} from './reviewRows.js';

const PAINT = {
  name: 'Paint',
  quantity: 1,
  unit: null,
  categoryId: 'hardware',
  unitPriceMinor: 120,
  priceBasis: 'unit',
};

function createRows(...fieldsList) {
  const entries = fieldsList.map((fields) => ({ ...PAINT, ...fields }));
  return createReviewRows(
    { entries, listType: 'shopping', currency: 'USD' },
    { source: 'scan', now: 0 },
  );
}

function createRow(fields) {
  return createRows(fields)[0];
}

test.each([
  [0.59, true],
  [0.6, false],
])('a confidence of %d gives isUncertain %s', (confidence, expected) => {
  expect(createRow({ confidence }).isUncertain).toBe(expected);
});

test('an edited row is no longer uncertain', () => {
  expect(applyRowChanges(createRow({ confidence: 0.2 }), {}, 'USD').isUncertain).toBe(false);
});

test.each([
  ['USD', 120],
  ['JPY', null],
])('a price read in USD reaches a %s list as %s', (currency, expected) => {
  expect(removeForeignPrice(createRow(), currency).unitPriceMinor).toBe(expected);
});

test('a price typed for the target list is kept', () => {
  const row = applyRowChanges(createRow(), { unitPriceMinor: 300 }, 'JPY');

  expect(removeForeignPrice(row, 'JPY').unitPriceMinor).toBe(300);
});

test('a corrected name gets its own category', () => {
  expect(applyRowChanges(createRow(), { name: 'Pasta' }, 'USD').categoryId).toBe('pantry');
});

test('a corrected name keeps a category that the user chose', () => {
  const row = applyRowChanges(createRow(), { categoryId: 'party' }, 'USD');

  expect(applyRowChanges(row, { name: 'Pasta' }, 'USD').categoryId).toBe('party');
});

test.each([
  [undefined, 'Stew'],
  ['minced', 'minced · Stew'],
  ['x'.repeat(500), 'x'.repeat(500)],
])('the recipe joins the note %.10s if it fits', (note, expected) => {
  expect(convertToEntry(createRow({ note, recipeTitle: 'Stew' }), 'USD').note).toBe(expected);
});

test('a field that Review does not know reaches the entry', () => {
  expect(convertToEntry(createRow({ section: 'Mia' }), 'USD').section).toBe('Mia');
});

test.each([
  ['the same unit and price', {}, 'shopping', 'joined'],
  ['another unit', { unit: 'l' }, 'shopping', 'separate'],
  ['another price', { unitPriceMinor: 900 }, 'shopping', 'separate'],
  ['a tasks list', {}, 'tasks', 'separate'],
  ['a checked item', { checked: true }, 'shopping', null],
])('the duplicate prediction for %s', (_, fields, type, expected) => {
  const item = {
    ...PAINT,
    id: 'a',
    normalizedName: 'paint',
    checked: false,
    note: null,
    ...fields,
  };

  expect(predictDuplicate(createRow(), [item], { type, currency: 'USD' })).toBe(expected);
});

describe('another reading', () => {
  test('replaces the rows that the user left alone', () => {
    expect(mergeReviewRows(createRows({}), createRows({ name: 'Paint the fence' }))).toMatchObject([
      { name: 'Paint the fence' },
    ]);
  });

  test('keeps a deselection', () => {
    const oldRow = { ...createRow(), isSelected: false };

    expect(mergeReviewRows([oldRow], createRows({}))).toMatchObject([{ isSelected: false }]);
  });

  test('keeps an edit', () => {
    const oldRow = applyRowChanges(createRow(), { name: 'Primer' }, 'USD');

    expect(mergeReviewRows([oldRow], createRows({}))).toMatchObject([{ name: 'Primer' }]);
  });

  test('keeps a typed row', () => {
    const oldRows = appendTypedRows([], [{ ...PAINT, name: 'Brush' }], 'USD');

    expect(mergeReviewRows(oldRows, createRows({}))).toMatchObject([
      { name: 'Paint' },
      { name: 'Brush', isSelected: true },
    ]);
  });
});
