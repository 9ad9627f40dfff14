import { groupByDay } from './groupByDay.js';

// On the other list types, a check without a price is a packed item or a finished task.
const PURCHASE_LIST_TYPES = ['shopping', 'event'];

function selectLatestPerItem(dayPurchases) {
  const latestByItemId = new Map(dayPurchases.map((purchase) => [purchase.itemId, purchase]));
  return dayPurchases.filter((purchase) => latestByItemId.get(purchase.itemId) === purchase);
}

/**
 * Returns the purchases that count as spending, oldest first: for each item and local day, the
 * latest one that was not reversed.
 */
export function selectSpendingPurchases(purchases) {
  return groupByDay(purchases.filter((purchase) => !purchase.isReversed))
    .flatMap((day) => selectLatestPerItem(day.purchases))
    .filter(
      ({ unitPriceMinor, listType }) =>
        unitPriceMinor !== null || PURCHASE_LIST_TYPES.includes(listType),
    );
}
