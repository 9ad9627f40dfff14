import { insertRecord } from '@tallybag/client/src/database/core/records.js';
import { calculateLineTotal } from '@tallybag/common/core';
import { seedPurchases } from './seedPurchases.js';

/** Records a trip of `purchases`, which are stored. `values` has its total, and maybe its store. */
export function insertSeededTrip(transaction, purchases, values) {
  const [{ listId, currency, completedAt, buyerId, buyerName }] = purchases;
  return insertRecord(transaction, 'trip', {
    listId,
    currency,
    buyerId,
    buyerName,
    purchaseIds: purchases.map(({ id }) => id),
    lineTotalsMinor: purchases.map((purchase) => calculateLineTotal(purchase) ?? 0),
    totalSetAt: completedAt,
    ...values,
  });
}

/** Records past `trips` on `list`, each `{ entries, ageDays, totalMinor, storeName?, buyer? }`. */
export async function seedTrips(database, list, trips) {
  for (const { entries, ageDays, buyer, ...values } of trips) {
    const datedEntries = entries.map((entry) => ({ ...entry, ...buyer, ageDays }));
    const purchases = await seedPurchases(database, list, datedEntries);
    await database.write((transaction) => insertSeededTrip(transaction, purchases, values));
  }
}
