import {
  collectItemHistories,
  compareByPriority,
  countElapsedIntervals,
  createSuggestion,
} from './itemHistories.js';

const MIN_SCORE = 1;
const RECENT_WINDOW_DAYS = 14;
const FREQUENT_WINDOW_DAYS = 31;
const FREQUENT_PURCHASE_COUNT = 3;

function isSuggested({ purchaseAges }) {
  const score = purchaseAges.length / (1 + countElapsedIntervals(purchaseAges));
  const isRecent = purchaseAges.at(-1) <= RECENT_WINDOW_DAYS;
  // Purchases 29, 22 and 15 days ago have a weekly interval, but score only 0.95.
  const monthPurchaseCount = purchaseAges.filter((age) => age <= FREQUENT_WINDOW_DAYS).length;
  return score >= MIN_SCORE || isRecent || monthPurchaseCount >= FREQUENT_PURCHASE_COUNT;
}

export function isBoughtOnce({ purchaseCount }) {
  return purchaseCount === 1;
}

function compareSuggestions(first, second) {
  const groupDifference = Number(isBoughtOnce(first)) - Number(isBoughtOnce(second));
  return groupDifference || compareByPriority(first, second);
}

/**
 * Returns the items to suggest for reactivation, each with its last amount and price,
 * `purchaseCount` and `daysSinceLast`. The regular ones come first, then those bought once, both by
 * priority. `purchases` may be in any order.
 */
export function suggestReactivations({ purchases, openItems = [], now }) {
  return collectItemHistories({ purchases, openItems, now })
    .filter(isSuggested)
    .map(createSuggestion)
    .sort(compareSuggestions);
}
