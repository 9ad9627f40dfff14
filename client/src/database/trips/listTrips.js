import { selectCountedPurchases, sumDifferences } from '@tallybag/common/core';

import { JSON_ARRAY_SQL } from '../core/recordTables.js';
import { CHECKED_PURCHASES_SQL } from '../spending/followItems.js';
import { selectPurchaseRows } from '../spending/selectPurchaseRows.js';
import { selectTrips } from './selectHistory.js';

const MAX_RECENT_STORE_COUNT = 4;

const CURRENT_PURCHASES_SQL = `${CHECKED_PURCHASES_SQL}
  AND items.listId IN ${JSON_ARRAY_SQL} AND items.deletedAt IS NULL AND purchases.deletedAt IS NULL`;

const FINISHED_PURCHASES_SQL = `${CURRENT_PURCHASES_SQL} AND EXISTS (
  SELECT 1 FROM trip_lines JOIN trips ON trips.id = tripId
  WHERE purchaseId = purchases.id AND trips.deletedAt IS NULL
)`;

/** Returns the purchases of the list's checked rows that are in no trip, oldest first. */
export async function selectUnfinishedPurchases(reader, list) {
  const listIdsJson = JSON.stringify([list.id]);
  const records = await selectPurchaseRows(
    reader,
    `id IN (SELECT id FROM (${CURRENT_PURCHASES_SQL}))
       AND itemId NOT IN (SELECT itemId FROM (${FINISHED_PURCHASES_SQL}))
     ORDER BY completedAt, id`,
    [listIdsJson, listIdsJson],
  );
  return selectCountedPurchases(records).filter(({ currency }) => currency === list.currency);
}

export function listUnfinishedPurchases(database, list) {
  return database.read((reader) => selectUnfinishedPurchases(reader, list));
}

/** Returns the ids of the checked rows of the list `listId` that are in a trip. */
export async function listFinishedItemIds(database, listId) {
  const links = await database.read((reader) =>
    reader.getAll(FINISHED_PURCHASES_SQL, [JSON.stringify([listId])]),
  );
  return links.map(({ itemId }) => itemId);
}

/**
 * Returns, for each of `lists`, the trips of its checked rows: the `itemIds` of those rows, and the
 * `differenceMinor` that the trip cost beyond its lines.
 */
export async function selectRowTrips(reader, lists) {
  const listIds = lists.map(({ id }) => id);
  const links = await reader.getAll(FINISHED_PURCHASES_SQL, [JSON.stringify(listIds)]);
  const purchaseIds = links.map(({ id }) => id);
  const trips = purchaseIds.length === 0 ? [] : await selectTrips(reader, purchaseIds);
  const rowIds = new Set(links.map(({ itemId }) => itemId));
  return lists.map((list) =>
    trips
      .filter(({ listId, currency }) => listId === list.id && currency === list.currency)
      .map(({ purchases, differenceMinor }) => ({
        itemIds: purchases.map(({ itemId }) => itemId).filter((id) => rowIds.has(id)),
        differenceMinor,
      })),
  );
}

/** Returns, for each of `lists`, what the trips of its checked rows cost beyond their lines. */
export async function selectTripDifferences(reader, lists) {
  return (await selectRowTrips(reader, lists)).map(sumDifferences);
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
