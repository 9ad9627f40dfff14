import { calculateTotals } from '../money/totals.js';

/** Like `calculateTotals`, plus what the trips of the list's checked rows cost beyond their lines. */
export function calculateListTotals({ tripDifferenceMinor = 0 }, items) {
  const { spentMinor, totalMinor, unpricedCount } = calculateTotals(items);
  return {
    spentMinor: spentMinor + tripDifferenceMinor,
    totalMinor: totalMinor + tripDifferenceMinor,
    unpricedCount,
  };
}
