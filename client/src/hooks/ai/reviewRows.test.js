import { applyRowChanges, createReviewRows, removeForeignPrice } from './reviewRows.js';

function createRow(fields) {
  const entry = { name: 'Paint', categoryId: 'hardware', unitPriceMinor: 120, ...fields };
  return createReviewRows({ entries: [entry], currency: 'USD', source: 'scan' })[0];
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
