import { RepositoryError } from '../core/errors.js';
import { deleteRecords, estimateServerTime, updateRecords } from '../core/records.js';
import { selectRecordsByIds } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { selectPurchaseGroup } from '../spending/purchases.js';
import { parseTripDetails } from './parseTripDetails.js';
import { selectTrips } from './selectHistory.js';

/** Returns the trip that holds the record `tripId`, or null if it is deleted or has no lines. */
export async function findTrip(reader, tripId) {
  const trips = await selectTrips(reader, [tripId]);
  return trips.find(({ recordIds }) => recordIds.includes(tripId)) ?? null;
}

export async function requireTrip(reader, tripId) {
  const trip = await findTrip(reader, tripId);
  if (!trip) {
    throw new RepositoryError('not_found', `no trip has id ${tripId}`);
  }
  return trip;
}

/** Applies the details of `parseTripDetails`. A null total becomes the sum of the lines. */
export async function editTrip(transaction, tripId, details) {
  const { totalMinor, ...changes } = parseTripDetails(details);
  const trip = await requireTrip(transaction, tripId);
  const records = await selectRecordsByIds(transaction, 'trip', trip.recordIds);
  // The new total must supersede the others, even if this device's clock is behind.
  const totalSetAt = Math.max(
    await estimateServerTime(transaction),
    ...records.map((record) => record.totalSetAt + 1),
  );
  const total = { totalMinor: (totalMinor ?? trip.linesMinor) + trip.removedMinor, totalSetAt };
  const updates = records.map((record) => {
    const takesTotal = totalMinor !== undefined && trip.totalRecordIds.includes(record.id);
    return { record, changes: takesTotal ? { ...changes, ...total } : changes };
  });
  await updateRecords(transaction, 'trip', updates);
}

export function updateTrip(database, tripId, details) {
  return writeUndoable(database, (transaction) => editTrip(transaction, tripId, details));
}

/** Deletes a trip with its purchases. Rows that are still on the list stay checked. */
export function deleteTrip(database, tripId) {
  return writeUndoable(database, async (transaction) => {
    const trip = await requireTrip(transaction, tripId);
    const purchaseIds = [];
    for (const purchase of trip.purchases) {
      const records = await selectPurchaseGroup(transaction, purchase);
      purchaseIds.push(...records.map(({ id }) => id));
    }
    await deleteRecords(transaction, 'purchase', purchaseIds);
    await deleteRecords(transaction, 'trip', trip.recordIds);
  });
}
