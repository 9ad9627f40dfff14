import { collectItemHistories, compareByPriority, createSuggestion } from './itemHistories.js';

const MIN_PURCHASE_DAY_COUNT = 2;
const DAYS_PER_WEEK = 7;

function countPurchaseDays({ purchaseAges }) {
  return new Set(purchaseAges).size;
}

function isBoughtToday({ purchaseAges }) {
  return purchaseAges.at(-1) === 0;
}

function createRestockSuggestion(history) {
  const suggestion = createSuggestion(history);
  const spanDays = history.purchaseAges[0] - suggestion.daysSinceLast;
  const intervalDays = Math.round(spanDays / (countPurchaseDays(history) - 1));
  return { ...suggestion, intervalDays, daysUntilDue: intervalDays - suggestion.daysSinceLast };
}

/**
 * Returns the items bought on two or more days whose usual `intervalDays` has passed (`dueNow`) or
 * passes in under a week (`dueThisWeek`), except those bought today. Each of `dismissals`,
 * `{ normalizedName, dismissedAt }`, hides an item until it is bought again.
 */
export function suggestRestock({ purchases, openItems = [], dismissals = [], now }) {
  const dismissalTimes = new Map(dismissals.map((row) => [row.normalizedName, row.dismissedAt]));
  const isDismissed = ({ lastPurchase }) =>
    lastPurchase.completedAt <= (dismissalTimes.get(lastPurchase.normalizedName) ?? -Infinity);

  const suggestions = collectItemHistories({ purchases, openItems, now })
    .filter((history) => countPurchaseDays(history) >= MIN_PURCHASE_DAY_COUNT)
    .filter((history) => !isBoughtToday(history) && !isDismissed(history))
    .map(createRestockSuggestion)
    .sort(compareByPriority);

  return {
    dueNow: suggestions.filter(({ daysUntilDue }) => daysUntilDue <= 0),
    dueThisWeek: suggestions
      .filter(({ daysUntilDue }) => daysUntilDue > 0 && daysUntilDue < DAYS_PER_WEEK)
      .sort((first, second) => first.daysUntilDue - second.daysUntilDue),
  };
}
