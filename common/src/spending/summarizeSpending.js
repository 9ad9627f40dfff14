import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { calculateTotals } from '../money/index.js';
import { sumDifferences } from '../trips/calculateListTotals.js';
import { findPriceChanges } from './findPriceChanges.js';
import { groupByDay } from './groupByDay.js';
import { groupByKey } from './groupByKey.js';
import { getComparisonPeriod, isInPeriod, listSpendingMonths, listWeeks } from './periods.js';
import { selectSpending } from './selectSpending.js';

const RECENT_PRICE_WINDOW_DAYS = 30;

function selectPeriod({ purchases, trips }, period) {
  return {
    purchases: purchases.filter(({ countedAt }) => isInPeriod(countedAt, period)),
    trips: trips.filter(({ completedAt }) => isInPeriod(completedAt, period)),
  };
}

function calculateSpent({ purchases, trips }) {
  return calculateTotals(purchases).totalMinor + sumDifferences(trips);
}

/** The total of a trip covers its unpriced lines. */
function countUnpriced({ purchases, trips }) {
  const coveringIds = new Set(trips.filter(({ hasTotal }) => hasTotal).map(({ id }) => id));
  return purchases.filter(
    ({ unitPriceMinor, tripId }) => unitPriceMinor === null && !coveringIds.has(tripId),
  ).length;
}

/** A trip belongs, with all its lines, to the member who finished it. */
function selectByBuyer({ purchases, trips }, isIncludedBuyer) {
  const includedTrips = trips.filter(({ buyerId }) => isIncludedBuyer(buyerId));
  const tripIds = new Set(includedTrips.map(({ id }) => id));
  return {
    purchases: purchases.filter(({ tripId, buyerId }) =>
      tripId === null ? isIncludedBuyer(buyerId) : tripIds.has(tripId),
    ),
    trips: includedTrips,
  };
}

/**
 * Returns `{ currency, purchases, trips, earlierPurchases, months }` for each currency, the most
 * used first. Each of `months` gains its `totalMinor` and `unpricedCount`. `earlierPurchases`
 * are its `earlierPrices`: purchases before `months`, which only supply previous prices.
 */
export function summarizeSpending({
  purchases,
  tripRecords,
  earlierPrices = [],
  now,
  months = listSpendingMonths(now),
  isIncludedBuyer = () => true,
}) {
  const period = { start: months[0].start, end: months.at(-1).end };
  const spending = selectSpending({ purchases, tripRecords });
  const included = selectByBuyer(selectPeriod(spending, period), isIncludedBuyer);

  return [...groupByKey(included.purchases, (purchase) => purchase.currency)]
    .map(([currency, currencyPurchases]) => {
      const isInCurrency = (record) => record.currency === currency;
      const records = { purchases: currencyPurchases, trips: included.trips.filter(isInCurrency) };
      return {
        currency,
        ...records,
        earlierPurchases: earlierPrices.filter(isInCurrency),
        months: months.map((month) => {
          const monthRecords = selectPeriod(records, month);
          const totalMinor = calculateSpent(monthRecords);
          return { ...month, totalMinor, unpricedCount: countUnpriced(monthRecords) };
        }),
      };
    })
    .sort((first, second) => second.purchases.length - first.purchases.length);
}

/** Returns `{ id, totalMinor, purchase }` for each value of `field` with a cost, largest first. */
export function calculateTotalsByField({ purchases, trips = [] }, field) {
  return [...groupByKey(purchases, (purchase) => purchase[field])]
    .map(([id, group]) => ({
      id,
      totalMinor: calculateSpent({
        purchases: group,
        trips: trips.filter((trip) => trip[field] === id),
      }),
      purchase: group[0],
    }))
    .filter(({ totalMinor }) => totalMinor > 0)
    .sort((first, second) => second.totalMinor - first.totalMinor);
}

function listDays(purchases) {
  return groupByDay(purchases)
    .reverse()
    .map((day) => ({
      dayStart: day.dayStart,
      purchases: day.purchases.reverse(),
      totalMinor: calculateTotals(day.purchases).totalMinor,
    }));
}

/**
 * Returns one month by week, by category and by list, its price changes, and the total of the
 * `comparison` period. Its `trips` and the `days` of its other purchases are newest first.
 * `differenceMinor` is the part of the total that is in no category.
 * All but `now` come from one currency of `summarizeSpending`.
 */
export function summarizeMonth({ purchases, trips = [], earlierPurchases = [], month, now }) {
  const records = selectPeriod({ purchases, trips }, month);
  const addTotal = (source, period) => ({
    ...period,
    totalMinor: calculateSpent(selectPeriod(source, period)),
  });
  // Early in the current month, the changes of the previous weeks are still recent.
  const recentStart = startOfDay(subDays(now, RECENT_PRICE_WINDOW_DAYS)).getTime();
  const priceChangeStart = now < month.end ? Math.min(month.start, recentStart) : month.start;

  return {
    weeks: listWeeks(month).map((week) => addTotal(records, week)),
    comparison: addTotal({ purchases, trips }, getComparisonPeriod(month, now)),
    categoryTotals: calculateTotalsByField({ purchases: records.purchases }, 'categoryId'),
    differenceMinor: sumDifferences(records.trips),
    listTotals: calculateTotalsByField(records, 'listId'),
    priceChanges: findPriceChanges([...earlierPurchases, ...purchases], {
      start: priceChangeStart,
      end: month.end,
    }),
    trips: records.trips.reverse(),
    days: listDays(records.purchases.filter(({ tripId }) => tripId === null)),
  };
}
