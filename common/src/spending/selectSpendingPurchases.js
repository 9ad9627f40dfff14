import { getListTraits } from '../listTraits.js';
import { groupByDay } from './groupByDay.js';
import { selectCountedPurchases } from './selectCountedPurchases.js';

/** Version 1.0.0 stored no `checkCount`, and counted an item once a day, as last checked. */
function omitRepeatedChecks(dayPurchases) {
  const latestByItemId = new Map(dayPurchases.map((purchase) => [purchase.itemId, purchase]));
  return dayPurchases.filter(
    (purchase) =>
      typeof purchase.checkCount === 'number' ||
      Boolean(purchase.tripId) ||
      latestByItemId.get(purchase.itemId) === purchase,
  );
}

/** Returns the purchases that count as spending, oldest first: no unpriced packed item or task. */
export function selectSpendingPurchases(purchases) {
  return groupByDay(selectCountedPurchases(purchases))
    .flatMap((day) => omitRepeatedChecks(day.purchases))
    .filter(
      ({ unitPriceMinor, listType, tripId }) =>
        unitPriceMinor !== null || Boolean(tripId) || getListTraits(listType).tracksSpending,
    );
}
