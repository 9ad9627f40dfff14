import { groupTrips } from '../trips/groupTrips.js';
import { selectSpendingPurchases } from './selectSpendingPurchases.js';

/**
 * Returns the `purchases` and `trips` that count as spending, oldest first. Each purchase gains its
 * `tripId`, which may be null, and `countedAt`: the time of its trip, or else its own.
 */
export function selectSpending({ purchases, tripRecords = [] }) {
  const lines = purchases.map((purchase) => ({
    tripId: null,
    countedAt: purchase.completedAt,
    ...purchase,
  }));
  const trips = groupTrips(tripRecords, lines);
  for (const trip of trips) {
    for (const line of trip.purchases) {
      line.tripId = trip.id;
      line.countedAt = trip.completedAt;
    }
  }
  return { purchases: selectSpendingPurchases(lines), trips };
}
