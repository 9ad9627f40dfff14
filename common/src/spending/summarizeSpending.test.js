import { createPurchase, NOW } from '../../test/purchaseFixtures.js';
import { summarizeMonth, summarizeSpending } from './summarizeSpending.js';

const MAY_INDEX = 4;
const JUNE_INDEX = 5;

function summarizePurchases(purchaseFields) {
  return summarizeSpending({ purchases: purchaseFields.map(createPurchase), now: NOW });
}

function listMonthTotals(purchaseFields) {
  return summarizePurchases(purchaseFields)[0].months.map((month) => month.totalMinor);
}

function getMonthSummary(purchaseFields, monthIndex = JUNE_INDEX) {
  const [{ purchases, months }] = summarizePurchases(purchaseFields);
  return summarizeMonth({ purchases, month: months[monthIndex], now: NOW });
}

afterEach(() => vi.unstubAllEnvs());

describe('monthly totals', () => {
  test('there are six local months, empty ones included', () => {
    const totals = listMonthTotals([
      { completedAt: Date.parse('2026-12-31T23:59'), unitPriceMinor: 900 },
      { completedAt: Date.parse('2027-01-01T00:00'), unitPriceMinor: 100 },
      { completedAt: Date.parse('2027-05-31T23:59'), unitPriceMinor: 200 },
      { completedAt: Date.parse('2027-06-01T00:00'), unitPriceMinor: 300 },
    ]);

    expect(totals).toEqual([100, 0, 0, 0, 200, 300]);
  });

  test('currencies are totalled separately, the most used first', () => {
    const currencies = summarizePurchases([{ currency: 'JPY', unitPriceMinor: 5000 }, {}, {}]);

    expect(
      currencies.map(({ currency, months }) => [currency, months[JUNE_INDEX].totalMinor]),
    ).toEqual([
      ['USD', 200],
      ['JPY', 5000],
    ]);
  });

  test.each([
    [
      'a total is the sum of its rounded lines',
      [
        { quantity: 0.5, unitPriceMinor: 99 },
        { quantity: 0.5, unitPriceMinor: 99 },
      ],
      100,
    ],
    [
      'a total price is not multiplied',
      [{ quantity: 250, unitPriceMinor: 240, priceBasis: 'total' }],
      240,
    ],
    ['a reversed purchase is excluded', [{}, { isReversed: true }], 100],
    [
      'an item counts once a day, as last bought',
      [{ itemId: 'milk', completedAt: NOW + 1, unitPriceMinor: 130 }, { itemId: 'milk' }],
      130,
    ],
    [
      'an item counts again on another day',
      [{ itemId: 'milk' }, { itemId: 'milk', ageDays: 1 }],
      200,
    ],
  ])('%s', (_, purchaseFields, totalMinor) => {
    expect(listMonthTotals(purchaseFields)[JUNE_INDEX]).toBe(totalMinor);
  });

  test('unpriced groceries are counted as unpriced', () => {
    expect(summarizePurchases([{ unitPriceMinor: null }])[0].months[JUNE_INDEX].unpricedCount).toBe(
      1,
    );
  });

  test.each(['travel', 'tasks'])('an unpriced check on a %s list is not spending', (listType) => {
    expect(summarizePurchases([{ listType, unitPriceMinor: null }])).toEqual([]);
  });
});

describe('one month', () => {
  test('categories are ordered by their total', () => {
    const { categoryTotals } = getMonthSummary([
      {},
      {},
      { categoryId: 'meat', unitPriceMinor: 900 },
    ]);

    expect(categoryTotals).toMatchObject([
      { id: 'meat', totalMinor: 900 },
      { id: 'dairy', totalMinor: 200 },
    ]);
  });

  test('list totals exclude other months', () => {
    const { listTotals } = getMonthSummary([{}, { listId: 'party', ageDays: 20 }]);

    expect(listTotals).toMatchObject([{ id: 'groceries', totalMinor: 100 }]);
  });

  test('days are newest first, each with its total', () => {
    expect(getMonthSummary([{ ageDays: 2 }, {}, {}]).days).toMatchObject([
      { dayStart: Date.parse('2027-06-15T00:00'), totalMinor: 200 },
      { dayStart: Date.parse('2027-06-13T00:00'), totalMinor: 100 },
    ]);
  });
});

describe('a daylight-saving change at midnight', () => {
  test('the repeated last hour belongs to its day', () => {
    vi.stubEnv('TZ', 'America/Santiago');
    const times = ['2025-04-05T12:00-03:00', '2025-04-05T23:30-04:00'].map(Date.parse);
    const now = times[1];
    const [{ purchases, months }] = summarizeSpending({
      purchases: times.map((completedAt) => createPurchase({ completedAt })),
      now,
    });

    const { days } = summarizeMonth({ purchases, month: months.at(-1), now });

    expect(days).toMatchObject([{ totalMinor: 200 }]);
  });

  test('a month that starts at 01:00 does not move the start of the others', () => {
    vi.stubEnv('TZ', 'America/Asuncion');
    const purchases = [createPurchase({ completedAt: Date.parse('2023-09-01T00:30') })];

    const [{ months }] = summarizeSpending({ purchases, now: Date.parse('2023-10-15T12:00') });

    expect(months.map((month) => month.totalMinor)).toEqual([0, 0, 0, 0, 100, 0]);
  });
});

describe('price changes', () => {
  test('a change has its previous price and percentage', () => {
    const { priceChanges } = getMonthSummary([{ ageDays: 50 }, { unitPriceMinor: 116 }]);

    expect(priceChanges).toMatchObject([{ previousPriceMinor: 100, percent: 16 }]);
  });

  test('a change stays listed after another purchase at the new price', () => {
    const { priceChanges } = getMonthSummary([
      { ageDays: 9 },
      { ageDays: 5, unitPriceMinor: 80 },
      { unitPriceMinor: 80 },
    ]);

    expect(priceChanges).toMatchObject([{ percent: -20 }]);
  });

  test.each([
    [30, 1],
    [31, 0],
  ])('the current month lists a change from %i days ago %i times', (ageDays, changeCount) => {
    const { priceChanges } = getMonthSummary([{ ageDays: 50 }, { ageDays, unitPriceMinor: 120 }]);

    expect(priceChanges).toHaveLength(changeCount);
  });

  test('an earlier month does not list later changes', () => {
    const summary = getMonthSummary([{ ageDays: 20 }, { unitPriceMinor: 120 }], MAY_INDEX);

    expect(summary.priceChanges).toEqual([]);
  });

  test.each([
    ['another unit', { unit: 'l' }],
    ['a total for another amount', { quantity: 6, priceBasis: 'total' }],
    ['another currency', { currency: 'EUR' }],
    ['a free item', { unitPriceMinor: 0 }],
  ])('%s is not compared', (_, fields) => {
    const { priceChanges } = getMonthSummary([
      { ageDays: 5, unitPriceMinor: 300, ...fields },
      {},
      {},
    ]);

    expect(priceChanges).toEqual([]);
  });
});
