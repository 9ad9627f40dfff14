import { calculateListTotals, calculateRemovedSpent } from './calculateListTotals.js';

const MILK = { id: 'milk', quantity: 1, unitPriceMinor: 150, checked: true };
const COFFEE = { id: 'coffee', quantity: 1, unitPriceMinor: 800, checked: true };

test('a discount that exceeds the remaining checked rows leaves Spent at zero', () => {
  const items = [MILK, { ...COFFEE, checked: false }];

  expect(calculateListTotals({ tripDifferenceMinor: -500 }, items)).toMatchObject({
    spentMinor: 0,
    totalMinor: 800,
  });
});

test.each([
  ['one row of a trip lowers Spent by its line', [MILK], 150],
  ['every row of a trip lowers Spent by the total paid', [MILK, COFFEE], 1020],
])('removing %s', (_, removedItems, expectedMinor) => {
  const rowTrips = [{ itemIds: ['milk', 'coffee'], differenceMinor: 70 }];

  expect(calculateRemovedSpent({ rowTrips }, [MILK, COFFEE], removedItems)).toBe(expectedMinor);
});
