import { getDayRange } from './getDayRange.js';

/**
 * Returns `{ dayStart, purchases }` for each local calendar day with a purchase, oldest first.
 * Time zone conversions are slow, so callers do their date arithmetic per day, not per purchase.
 */
export function groupByDay(purchases) {
  const sortedPurchases = [...purchases].sort(
    (first, second) => first.completedAt - second.completedAt,
  );
  const days = [];
  let dayEnd = -Infinity;
  for (const purchase of sortedPurchases) {
    if (purchase.completedAt >= dayEnd) {
      const { start, end } = getDayRange(purchase.completedAt);
      dayEnd = end;
      days.push({ dayStart: start, purchases: [] });
    }
    days.at(-1).purchases.push(purchase);
  }
  return days;
}
