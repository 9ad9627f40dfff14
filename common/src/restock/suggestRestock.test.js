import { createPurchase, createPurchases, listNames, NOW } from '../../test/purchaseFixtures.js';
import { suggestRestock } from './suggestRestock.js';

const NOTHING_DUE = { dueNow: [], dueThisWeek: [] };

function getSuggestions(purchases, options) {
  return suggestRestock({ purchases, now: NOW, ...options });
}

test('an item is due now once its usual interval has passed', () => {
  expect(getSuggestions(createPurchases('milk', [21, 14, 7])).dueNow).toMatchObject([
    { intervalDays: 7, daysSinceLast: 7 },
  ]);
});

test('an item due in six days is due this week', () => {
  expect(getSuggestions(createPurchases('milk', [8, 1]))).toMatchObject({
    dueNow: [],
    dueThisWeek: [{ daysUntilDue: 6 }],
  });
});

test.each([
  ['due in seven days', [7, 0]],
  ['bought daily, and today', [2, 1, 0]],
  ['bought once', [30]],
  ['bought twice on one day', [30, 30]],
  ['bought once in the last 120 days', [121, 70]],
])('an item %s is not listed', (_, ages) => {
  expect(getSuggestions(createPurchases('milk', ages))).toEqual(NOTHING_DUE);
});

test('purchases on the same day do not shorten the interval', () => {
  expect(getSuggestions(createPurchases('milk', [20, 20, 10, 10])).dueNow).toMatchObject([
    { intervalDays: 10 },
  ]);
});

test('a reversed purchase does not postpone the item', () => {
  const purchases = [...createPurchases('milk', [14, 7]), createPurchase({ isReversed: true })];

  expect(listNames(getSuggestions(purchases).dueNow)).toEqual(['milk']);
});

test('the items of this week are ordered by due date', () => {
  const purchases = [...createPurchases('milk', [15, 8, 1]), ...createPurchases('tea', [12, 5])];

  expect(listNames(getSuggestions(purchases).dueThisWeek)).toEqual(['tea', 'milk']);
});

test('a dismissed item is hidden', () => {
  const dismissals = [{ normalizedName: 'milk', dismissedAt: NOW }];

  expect(getSuggestions(createPurchases('milk', [14, 7]), { dismissals })).toEqual(NOTHING_DUE);
});

test('a dismissal ends with the next purchase', () => {
  const purchases = createPurchases('milk', [14, 7]);
  const dismissals = [{ normalizedName: 'milk', dismissedAt: purchases[1].completedAt - 1 }];

  expect(listNames(getSuggestions(purchases, { dismissals }).dueNow)).toEqual(['milk']);
});
