import { groupByDay } from './groupByDay.js';
import { selectCountedPurchases } from './selectCountedPurchases.js';

// On the other list types, a check without a price is a packed item or a finished task.
const PURCHASE_LIST_TYPES = ['shopping', 'event'];

/** Version 1.0.0 stored no `checkCount`, and counted an item once a day, as last checked. */
function omitRepeatedChecks(dayPurchases) {
  const latestByItemId = new Map(dayPurchases.map((purchase) => [purchase.itemId, purchase]));
  return dayPurchases.filter(
    (purchase) =>
      typeof purchase.checkCount === 'number' || latestByItemId.get(purchase.itemId) === purchase,
  );
}

/** Returns the purchases that count as spending, oldest first. */
export function selectSpendingPurchases(purchases) {
  return groupByDay(selectCountedPurchases(purchases))
    .flatMap((day) => omitRepeatedChecks(day.purchases))
    .filter(
      ({ unitPriceMinor, listType }) =>
        unitPriceMinor !== null || PURCHASE_LIST_TYPES.includes(listType),
    );
}
