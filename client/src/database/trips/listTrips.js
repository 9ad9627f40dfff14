import { selectCountedPurchases, sumDifferences } from '@tallybag/common/core';

import { CHECKED_PURCHASES_SQL } from '../spending/followItems.js';
import { selectPurchaseRows } from '../spending/selectPurchaseRows.js';
import { selectTrips } from './selectHistory.js';

const MAX_RECENT_STORE_COUNT = 4;

const LIVE_PURCHASES_SQL = `${CHECKED_PURCHASES_SQL}
  AND items.deletedAt IS NULL AND purchases.deletedAt IS NULL`;

const IN_TRIP_CONDITION = `EXISTS (
  SELECT 1 FROM trip_lines JOIN trips ON trips.id = tripId
  WHERE purchaseId = purchases.id AND trips.deletedAt IS NULL
)`;

const CURRENT_PURCHASES_SQL = `${LIVE_PURCHASES_SQL} AND items.listId = ?`;
const FINISHED_PURCHASES_SQL = `${CURRENT_PURCHASES_SQL} AND ${IN_TRIP_CONDITION}`;

/** Returns the purchases of the list's checked rows that are in no trip, oldest first. */
export async function selectUnfinishedPurchases(reader, list) {
  const records = await selectPurchaseRows(
    reader,
    `id IN (SELECT id FROM (${CURRENT_PURCHASES_SQL}))
       AND itemId NOT IN (SELECT itemId FROM (${FINISHED_PURCHASES_SQL}))
     ORDER BY completedAt, id`,
    [list.id, list.id],
  );
  return selectCountedPurchases(records).filter(({ currency }) => currency === list.currency);
}

export function listUnfinishedPurchases(database, list) {
  return database.read((reader) => selectUnfinishedPurchases(reader, list));
}

/** Returns the ids of the checked rows of the list `listId` that are in a trip. */
export async function selectFinishedItemIds(reader, listId) {
  const links = await reader.getAll(FINISHED_PURCHASES_SQL, [listId]);
  return links.map(({ itemId }) => itemId);
}

export function listFinishedItemIds(database, listId) {
  return database.read((reader) => selectFinishedItemIds(reader, listId));
}

/** `sql` selects purchases of checked rows. Returns their trips, with the `itemIds` of those rows. */
async function selectLinkedTrips(reader, sql, parameters) {
  const links = await reader.getAll(sql, parameters);
  const purchaseIds = links.map(({ id }) => id);
  const trips = purchaseIds.length === 0 ? [] : await selectTrips(reader, purchaseIds);
  const rowIds = new Set(links.map(({ itemId }) => itemId));
  return trips.map(({ listId, currency, differenceMinor, purchases }) => ({
    listId,
    currency,
    differenceMinor,
    itemIds: purchases.map(({ itemId }) => itemId).filter((id) => rowIds.has(id)),
  }));
}

/** Returns those of `trips` that count toward the totals of `list`. */
export function filterListTrips(trips, list) {
  return trips.filter(({ listId, currency }) => listId === list.id && currency === list.currency);
}

/** Returns the trips of the checked rows of every list. */
export function selectAllRowTrips(reader) {
  return selectLinkedTrips(reader, `${LIVE_PURCHASES_SQL} AND ${IN_TRIP_CONDITION}`);
}

/**
 * Returns the trips of the checked rows of `list`: the `itemIds` of those rows, and the
 * `differenceMinor` that the trip cost beyond its lines.
 */
export async function selectRowTrips(reader, list) {
  return filterListTrips(await selectLinkedTrips(reader, FINISHED_PURCHASES_SQL, [list.id]), list);
}

/** Returns what the trips of the checked rows of `list` cost beyond their lines. */
export async function selectTripDifference(reader, list) {
  return sumDifferences(await selectRowTrips(reader, list));
}

/** Returns the stores of the latest trips of the list `listId`, newest first. */
export async function listRecentStoreNames(database, listId) {
  const rows = await database.read((reader) =>
    reader.getAll(
      `SELECT storeName FROM trips WHERE listId = ? AND storeName IS NOT NULL AND deletedAt IS NULL
       GROUP BY storeName ORDER BY max(totalSetAt) DESC LIMIT ?`,
      [listId, MAX_RECENT_STORE_COUNT],
    ),
  );
  return rows.map(({ storeName }) => storeName);
}
