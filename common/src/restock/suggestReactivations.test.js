import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';

import { createPurchase, createPurchases, listNames, NOW } from '../../test/purchaseFixtures.js';
import { suggestReactivations } from './suggestReactivations.js';

function getSuggestions(purchases, options) {
  return suggestReactivations({ purchases, openItems: [], now: NOW, ...options });
}

afterEach(() => vi.unstubAllEnvs());

test('a reversed purchase is not suggested', () => {
  expect(getSuggestions([createPurchase({ name: 'caviar', isReversed: true })])).toEqual([]);
});

test('milk checked on any three days of the past month is suggested with its last amount and price', () => {
  const checkArbitrary = fc.record({
    ageDays: fc.integer({ min: 0, max: 31 }),
    hour: fc.integer({ min: 0, max: 23 }),
  });
  const checksArbitrary = fc.array(checkArbitrary, { minLength: 3, maxLength: 3 });
  const nowArbitrary = fc.date({
    min: new Date(2027, 0, 1),
    max: new Date(2028, 11, 31),
    noInvalidDate: true,
  });
  vi.stubEnv('TZ', 'America/New_York');

  fc.assert(
    fc.property(checksArbitrary, nowArbitrary, (checks, date) => {
      const now = date.getTime();
      const times = checks.map(({ ageDays, hour }) => subDays(now, ageDays).setHours(hour));
      const [first, second, last] = times
        .map((time) => Math.min(time, now))
        .sort((left, right) => left - right);
      const purchases = [
        createPurchase({ completedAt: first }),
        createPurchase({ completedAt: second }),
        createPurchase({ completedAt: last, quantity: 2, unitPriceMinor: 120 }),
      ];

      expect(getSuggestions(purchases, { now })).toMatchObject([
        { normalizedName: 'milk', quantity: 2, unitPriceMinor: 120, purchaseCount: 3 },
      ]);
    }),
    { numRuns: 1000, seed: 1 },
  );
});

test.each([
  ['one purchase today', [0]],
  ['one purchase 14 days ago', [14]],
  ['a score of exactly 1', [40, 20]],
  ['a score of exactly 1 with an interval that is not an integer', [100, 90, 80, 50]],
  ['a score of 1 that depends on day 120', [120, 60]],
  ['three purchases in the month that score 0.95', [29, 22, 15]],
  ['three purchases on day 31', [31, 31, 31]],
])('%s is suggested', (_, ages) => {
  expect(listNames(getSuggestions(createPurchases('milk', ages)))).toEqual(['milk']);
});

test.each([
  ['no purchase', []],
  ['one purchase 15 days ago', [15]],
  ['a score just under 1', [41, 21]],
  ['a score that would need day 121', [121, 60]],
  ['two purchases on the same day, 15 days ago', [15, 15]],
  ['three purchases of which one is 32 days old', [32, 25, 20]],
])('%s is not suggested', (_, ages) => {
  expect(getSuggestions(createPurchases('milk', ages))).toEqual([]);
});

test('purchases on the same day each count', () => {
  expect(getSuggestions(createPurchases('milk', [3, 3]))).toMatchObject([
    { purchaseCount: 2, daysSinceLast: 3 },
  ]);
});

test('an open item is skipped', () => {
  const openItems = [{ normalizedName: 'milk' }];

  expect(getSuggestions(createPurchases('milk', [2, 9]), { openItems })).toEqual([]);
});

test('the latest purchase gives the amount, in any input order', () => {
  const purchases = [createPurchase({ ageDays: 1, quantity: 4 }), createPurchase({ ageDays: 8 })];

  expect(getSuggestions(purchases)).toMatchObject([{ quantity: 4 }]);
});

test('a frequent item ranks above a rare one', () => {
  const purchases = [...createPurchases('bread', [3]), ...createPurchases('milk', [21, 14, 7])];

  expect(listNames(getSuggestions(purchases))).toEqual(['milk', 'bread']);
});

test('an item that is due ranks above an equally frequent one that was just bought', () => {
  const purchases = [
    ...createPurchases('bread', [14, 7, 0]),
    ...createPurchases('milk', [21, 14, 7]),
  ];

  expect(listNames(getSuggestions(purchases))).toEqual(['milk', 'bread']);
});

test('a purchase with only the required fields gets default values', () => {
  const purchase = {
    id: 'purchase',
    normalizedName: 'milk',
    listId: 'groceries',
    quantity: 2,
    unitPriceMinor: 120,
    categoryId: 'dairy',
    completedAt: NOW,
  };

  expect(getSuggestions([purchase])).toMatchObject([
    { name: 'milk', quantity: 2, unit: null, unitPriceMinor: 120, priceBasis: 'unit' },
  ]);
});

test('a purchase from a device whose clock is ahead counts as today', () => {
  expect(getSuggestions(createPurchases('milk', [-2]))).toMatchObject([{ daysSinceLast: 0 }]);
});

test.each([
  ['two minutes across midnight', '2027-06-14T23:59', '2027-06-15T00:01', 1],
  ['the 23-hour day of spring', '2027-03-14T00:10', '2027-03-15T00:05', 1],
  ['the 25-hour day of autumn', '2027-11-07T00:10', '2027-11-07T23:50', 0],
  ['two weeks across a daylight-saving change', '2027-10-31T00:10', '2027-11-14T23:50', 14],
])('days are local calendar days: %s', (_, completedTime, currentTime, daysSinceLast) => {
  vi.stubEnv('TZ', 'America/New_York');
  const purchases = [createPurchase({ completedAt: Date.parse(completedTime) })];

  expect(getSuggestions(purchases, { now: Date.parse(currentTime) })).toMatchObject([
    { daysSinceLast },
  ]);
});

test('a regular item that was just bought ranks before an item bought once', () => {
  const purchases = [...createPurchases('capers', [2]), ...createPurchases('milk', [110, 0])];

  expect(listNames(suggestReactivations({ purchases, now: NOW }))).toEqual(['milk', 'capers']);
});
