import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { calculateTotals } from '../money/index.js';
import { findPriceChanges } from './findPriceChanges.js';
import { groupByDay } from './groupByDay.js';
import { groupByKey } from './groupByKey.js';
import { selectSpendingPurchases } from './selectSpendingPurchases.js';

const MONTH_COUNT = 6;
const EARLIER_PRICE_WINDOW_DAYS = 120;
const RECENT_PRICE_WINDOW_DAYS = 30;

/** Returns `{ start, end }` of the six local months up to `now`, oldest first. `end` is exclusive. */
export function listSpendingMonths(now) {
  const date = new Date(now);
  const createMonthStart = (month) => new Date(date.getFullYear(), month, 1).getTime();
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = date.getMonth() + index + 1 - MONTH_COUNT;
    return { start: createMonthStart(month), end: createMonthStart(month + 1) };
  });
}

/** Returns the earliest `completedAt` with which the prices of the oldest month are compared. */
export function getSpendingStart(now) {
  const [firstMonth] = listSpendingMonths(now);
  return subDays(firstMonth.start, EARLIER_PRICE_WINDOW_DAYS).getTime();
}

function selectMonthPurchases(purchases, { start, end }) {
  return purchases.filter(({ completedAt }) => completedAt >= start && completedAt < end);
}

/**
 * Returns `{ currency, purchases, earlierPurchases, months }` for each currency, the most used first.
 * `months` are those of `listSpendingMonths`, each with its `totalMinor` and `unpricedCount`.
 * `earlierPurchases` precede them, and only supply previous prices.
 */
export function summarizeSpending({ purchases, now }) {
  const months = listSpendingMonths(now);
  const period = { start: months[0].start, end: months.at(-1).end };
  const countedPurchases = selectSpendingPurchases(purchases);
  const periodPurchases = selectMonthPurchases(countedPurchases, period);
  const earlierPurchases = countedPurchases.filter(({ completedAt }) => completedAt < period.start);

  return [...groupByKey(periodPurchases, (purchase) => purchase.currency)]
    .map(([currency, currencyPurchases]) => ({
      currency,
      purchases: currencyPurchases,
      earlierPurchases: earlierPurchases.filter((purchase) => purchase.currency === currency),
      months: months.map((month) => {
        const totals = calculateTotals(selectMonthPurchases(currencyPurchases, month));
        return { ...month, totalMinor: totals.totalMinor, unpricedCount: totals.unpricedCount };
      }),
    }))
    .sort((first, second) => second.purchases.length - first.purchases.length);
}

/** Returns `{ id, totalMinor }` for each id with a cost, largest first. */
function calculateTotalsById(purchases, getId) {
  return [...groupByKey(purchases, getId)]
    .map(([id, group]) => ({ id, totalMinor: calculateTotals(group).totalMinor }))
    .filter(({ totalMinor }) => totalMinor > 0)
    .sort((first, second) => second.totalMinor - first.totalMinor);
}

/**
 * Returns one month by category, by list and by day (newest first), and its price changes.
 * All but `now` come from one currency of `summarizeSpending`.
 */
export function summarizeMonth({ purchases, earlierPurchases = [], month, now }) {
  const monthPurchases = selectMonthPurchases(purchases, month);
  // Early in the current month, the changes of the previous weeks are still recent.
  const recentStart = startOfDay(subDays(now, RECENT_PRICE_WINDOW_DAYS)).getTime();
  const priceChangeStart = now < month.end ? Math.min(month.start, recentStart) : month.start;

  return {
    categoryTotals: calculateTotalsById(monthPurchases, (purchase) => purchase.categoryId),
    listTotals: calculateTotalsById(monthPurchases, (purchase) => purchase.listId),
    priceChanges: findPriceChanges([...earlierPurchases, ...purchases], {
      start: priceChangeStart,
      end: month.end,
    }),
    days: groupByDay(monthPurchases)
      .reverse()
      .map((day) => ({
        dayStart: day.dayStart,
        purchases: day.purchases.reverse(),
        totalMinor: calculateTotals(day.purchases).totalMinor,
      })),
  };
}
