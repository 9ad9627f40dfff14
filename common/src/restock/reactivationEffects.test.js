import { calculateSpentReduction } from './reactivationEffects.js';

function createCheckedItem(normalizedName, unitPriceMinor, checkedAt = 1) {
  const id = `${normalizedName}/${checkedAt}`;
  return { id, normalizedName, quantity: 1, unitPriceMinor, checked: true, checkedAt };
}

test('spent decreases by the checked rows that are reactivated', () => {
  const items = [createCheckedItem('milk', 120), createCheckedItem('eggs', 360)];

  expect(calculateSpentReduction({}, items, [{ normalizedName: 'milk' }])).toBe(120);
});

test('an item that is not on the list leaves spent unchanged', () => {
  const items = [createCheckedItem('eggs', 360)];

  expect(calculateSpentReduction({}, items, [{ normalizedName: 'milk' }])).toBe(0);
});

test('of two checked rows with one name, only the later one is replaced', () => {
  const items = [createCheckedItem('milk', 150, 2), createCheckedItem('milk', 120, 1)];

  expect(calculateSpentReduction({}, items, [{ normalizedName: 'milk' }])).toBe(150);
});
