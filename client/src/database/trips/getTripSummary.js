import { calculateTotalsByField, findPriceChanges } from '@tallybag/common';

import { findLiveRecord } from '../core/recordTables.js';
import { readSetting } from '../core/settings.js';
import { createCategoryResolver } from '../spending/purchaseCategories.js';
import { selectEarlierPrices } from '../spending/selectPurchaseRows.js';
import { findTrip } from './trips.js';

/**
 * Returns the `trip` with its `categoryTotals` and `priceChanges`, its `list`, which is null once
 * deleted, and the user's `accountId`. Returns null if the trip does not exist.
 */
export function getTripSummary(database, tripId) {
  return database.read(async (reader) => {
    const trip = await findTrip(reader, tripId);
    if (!trip) {
      return null;
    }
    const { purchases, currency } = trip;
    const resolveCategory = await createCategoryResolver(reader);
    purchases.forEach((purchase) => Object.assign(purchase, resolveCategory(purchase)));
    const start = purchases[0].completedAt;
    const earlierPurchases = (await selectEarlierPrices(reader, start)).filter(
      (purchase) => purchase.currency === currency,
    );
    return {
      trip,
      categoryTotals: calculateTotalsByField({ purchases }, 'categoryId'),
      priceChanges: findPriceChanges([...earlierPurchases, ...purchases], { start, end: Infinity }),
      list: await findLiveRecord(reader, 'list', trip.listId),
      accountId: await readSetting(reader, 'dataAccountId'),
    };
  });
}
