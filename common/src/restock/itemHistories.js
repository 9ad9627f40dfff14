import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { PURCHASE_ITEM_FIELDS } from '../records/definitions/purchaseDefinition.js';
import { pickFields } from '../records/fieldValues.js';
import { groupByDay } from '../spending/groupByDay.js';
import { selectCountedPurchases } from '../spending/selectCountedPurchases.js';

const HISTORY_WINDOW_DAYS = 120;
const HALF_LIFE_DAYS = 90;
const LINE_FIELDS = ['quantity', 'unit', 'unitPriceMinor', 'priceBasis'];

/** Returns the earliest `completedAt` that suggestions take into account. */
export function getHistoryStart(now) {
  return startOfDay(subDays(now, HISTORY_WINDOW_DAYS)).getTime();
}

/**
 * Returns `{ lastPurchase, purchaseAges, linesByCurrency }` for each name in the history window that
 * is not open. `purchaseAges` has one age in local calendar days per counted purchase, oldest first.
 * `linesByCurrency` has the last amount and price before each change of currency.
 */
export function collectItemHistories({ purchases, openItems, now }) {
  const historyStart = getHistoryStart(now);
  const openNames = new Set(openItems.map((item) => item.normalizedName));
  const candidates = selectCountedPurchases(purchases).filter(
    (purchase) => purchase.completedAt >= historyStart && !openNames.has(purchase.normalizedName),
  );

  const historiesByName = new Map();
  for (const day of groupByDay(candidates)) {
    // A purchase from a device whose clock is ahead counts as today's.
    const ageDays = Math.max(0, differenceInCalendarDays(now, day.dayStart));
    for (const purchase of day.purchases) {
      const history = historiesByName.get(purchase.normalizedName) ?? {
        purchaseAges: [],
        linesByCurrency: {},
      };
      const { lastPurchase } = history;
      if (lastPurchase && lastPurchase.currency !== purchase.currency) {
        history.linesByCurrency[lastPurchase.currency] = pickFields(lastPurchase, LINE_FIELDS);
      }
      history.purchaseAges.push(ageDays);
      history.lastPurchase = purchase;
      historiesByName.set(purchase.normalizedName, history);
    }
  }
  return [...historiesByName.values()];
}

/** Returns days since last ÷ average interval. The interval is 1 day when zero or undefined. */
export function countElapsedIntervals(purchaseAges) {
  const daysSinceLast = purchaseAges.at(-1);
  const spanDays = purchaseAges[0] - daysSinceLast;
  if (spanDays === 0) {
    return daysSinceLast;
  }
  // Dividing last keeps whole results exact, so that a score of 1 is never 0.999….
  return (daysSinceLast * (purchaseAges.length - 1)) / spanDays;
}

/** The purchase count with older purchases decayed, halved for an item that was just bought. */
function calculatePriority(purchaseAges) {
  const decayedCount = purchaseAges.reduce((sum, age) => sum + 0.5 ** (age / HALF_LIFE_DAYS), 0);
  const dueFraction = Math.min(1, countElapsedIntervals(purchaseAges));
  return decayedCount * (0.5 + 0.5 * dueFraction);
}

/** Returns the item as last bought. Only the fields of a minimal history row are required. */
export function createSuggestion({ lastPurchase, purchaseAges, linesByCurrency }) {
  const details = pickFields(lastPurchase, PURCHASE_ITEM_FIELDS);
  // Spreading `details` into the literal would make Restock a quarter slower.
  return Object.assign(details, {
    normalizedName: lastPurchase.normalizedName,
    name: lastPurchase.name ?? lastPurchase.normalizedName,
    unit: lastPurchase.unit ?? null,
    unitPriceMinor: lastPurchase.unitPriceMinor ?? null,
    priceBasis: lastPurchase.priceBasis ?? 'unit',
    currency: lastPurchase.currency ?? null,
    linesByCurrency,
    listId: lastPurchase.listId,
    completedAt: lastPurchase.completedAt,
    purchaseCount: purchaseAges.length,
    daysSinceLast: purchaseAges.at(-1),
    priority: calculatePriority(purchaseAges),
  });
}

/** Highest priority first. The name breaks ties, so that the order of the input does not matter. */
export function compareByPriority(first, second) {
  if (first.priority !== second.priority) {
    return second.priority - first.priority;
  }
  return first.normalizedName < second.normalizedName ? -1 : 1;
}
