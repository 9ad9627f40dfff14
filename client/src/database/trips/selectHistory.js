import { getCheckKey, groupTrips } from '@tallybag/common/core';

import { JSON_ARRAY_SQL, selectRecordValues } from '../core/recordTables.js';
import { selectPurchaseRows } from '../spending/selectPurchaseRows.js';

const PERIOD_CONDITION = 'purchases.completedAt >= ? AND purchases.completedAt < ?';

const SAME_CHECK_JOIN =
  'JOIN purchases AS other INDEXED BY purchases_by_check USING (itemId, checkCount)';

// Follows each id to the other records of its check, to its trips and to their purchases.
const RELATED_IDS_SQL = `
  WITH RECURSIVE related (id) AS (
    SELECT value FROM json_each(?)
    UNION SELECT other.id FROM related JOIN purchases USING (id) ${SAME_CHECK_JOIN}
      WHERE other.rowid != purchases.rowid
    UNION SELECT tripId FROM related JOIN trip_lines ON purchaseId = related.id
    UNION SELECT purchaseId FROM related JOIN trip_lines ON tripId = related.id
  )
  SELECT json_group_array(id) AS idsJson FROM related`;

const REPEATED_CHECKS_SQL = `
  SELECT other.id FROM purchases ${SAME_CHECK_JOIN}
  WHERE ${PERIOD_CONDITION} AND other.rowid != purchases.rowid`;

const PERIOD_TRIPS_CONDITION = `id IN (
  SELECT tripId FROM purchases CROSS JOIN trip_lines ON purchaseId = purchases.id
  WHERE ${PERIOD_CONDITION}
)`;

function selectTripRecords(reader, condition, parameters) {
  return selectRecordValues(reader, 'trip', `${condition} AND deletedAt IS NULL`, parameters);
}

/** Returns the `purchases` and `tripRecords` of `ids`, with all that decide how those count. */
async function selectRelatedRecords(reader, ids) {
  const { idsJson } = await reader.getFirst(RELATED_IDS_SQL, [JSON.stringify(ids)]);
  const condition = `id IN ${JSON_ARRAY_SQL}`;
  return {
    purchases: await selectPurchaseRows(reader, `${condition} ORDER BY rowid`, [idsJson]),
    tripRecords: await selectTripRecords(reader, condition, [idsJson]),
  };
}

function createAbsenceTest(records) {
  const ids = new Set(records.map(({ id }) => id));
  return (id) => !ids.has(id);
}

/** Returns the `purchases` and `tripRecords` of a period, with all that decide how those count. */
export async function selectHistory(reader, { start, end }) {
  const bounds = [start, end];
  const purchases = await selectPurchaseRows(reader, PERIOD_CONDITION, bounds);
  const tripRecords = await selectTripRecords(reader, PERIOD_TRIPS_CONDITION, bounds);
  const repeatedChecks = await reader.getAll(REPEATED_CHECKS_SQL, bounds);
  const isPurchaseAbsent = createAbsenceTest(purchases);
  const isTripAbsent = createAbsenceTest(tripRecords);

  // Following ids is slow, so it starts only from those that lead out of the period.
  const referencedIds = [
    ...repeatedChecks.map(({ id }) => id),
    ...tripRecords.flatMap(({ purchaseIds }) => purchaseIds),
  ];
  const related = await selectRelatedRecords(reader, referencedIds.filter(isPurchaseAbsent));
  return {
    purchases: [...purchases, ...related.purchases.filter(({ id }) => isPurchaseAbsent(id))],
    tripRecords: [...tripRecords, ...related.tripRecords.filter(({ id }) => isTripAbsent(id))],
  };
}

/** Returns the trips, as from `groupTrips`, that hold the trip records or purchases `ids`. */
export async function selectTrips(reader, ids) {
  const { tripRecords, purchases } = await selectRelatedRecords(reader, ids);
  // A reversed line relates a trip to those of the check's other records, without joining them.
  const requestedIds = new Set(ids);
  const checkKeys = new Set(purchases.filter(({ id }) => requestedIds.has(id)).map(getCheckKey));
  return groupTrips(tripRecords, purchases).filter(
    (trip) =>
      trip.recordIds.some((id) => requestedIds.has(id)) ||
      trip.purchases.some((purchase) => checkKeys.has(getCheckKey(purchase))),
  );
}
