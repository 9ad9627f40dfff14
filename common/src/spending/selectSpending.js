import { groupTrips } from '../trips/groupTrips.js';
import { selectSpendingPurchases } from './selectSpendingPurchases.js';

/**
 * Returns the `purchases` and `trips` that count as spending, oldest first. Each purchase gains its
 * `tripId`, which may be null, and `countedAt`: the time of its trip, or else its own.
 */
export function selectSpending({ purchases, tripRecords = [] }) {
  const trips = groupTrips(tripRecords, purchases);
  const tripsByPurchase = new Map(
    trips.flatMap((trip) => trip.purchases.map((purchase) => [purchase, trip])),
  );
  // The trips hold these same objects, so they are annotated and not copied.
  const annotatedPurchases = purchases.map((purchase) => {
    const trip = tripsByPurchase.get(purchase);
    purchase.tripId = trip?.id ?? null;
    purchase.countedAt = (trip ?? purchase).completedAt;
    return purchase;
  });
  return { purchases: selectSpendingPurchases(annotatedPurchases), trips };
}
