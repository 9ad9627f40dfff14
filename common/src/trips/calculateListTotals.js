import { calculateTotals } from '../money/totals.js';

/** Returns what `trips` cost beyond their lines. */
export function sumDifferences(trips) {
  return trips.reduce((sum, { differenceMinor }) => sum + differenceMinor, 0);
}

/** Like `calculateTotals`, plus what the trips of the list's checked rows cost beyond their lines. */
export function calculateListTotals({ tripDifferenceMinor = 0 }, items) {
  const { spentMinor, totalMinor, unpricedCount } = calculateTotals(items);
  // A trip's discount can exceed those of its rows that are still on the list.
  const differenceMinor = Math.max(tripDifferenceMinor, -spentMinor);
  return {
    spentMinor: spentMinor + differenceMinor,
    totalMinor: totalMinor + differenceMinor,
    unpricedCount,
  };
}

/**
 * Returns by how much Spent falls when `removedItems` leave a list with `items`. Each of `rowTrips`,
 * `{ itemIds, differenceMinor }`, counts while one of its rows remains.
 */
export function calculateRemovedSpent({ rowTrips = [] }, items, removedItems) {
  function calculateSpent(rows) {
    const rowIds = new Set(rows.map(({ id }) => id));
    const trips = rowTrips.filter(({ itemIds }) => itemIds.some((id) => rowIds.has(id)));
    return calculateListTotals({ tripDifferenceMinor: sumDifferences(trips) }, rows).spentMinor;
  }

  const removedIds = new Set(removedItems.map(({ id }) => id));
  const remainingItems = items.filter(({ id }) => !removedIds.has(id));
  return Math.max(0, calculateSpent(items) - calculateSpent(remainingItems));
}
