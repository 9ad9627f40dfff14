import {
  calculateLineTotal,
  calculateListTotals,
  calculateTotals,
  getPurchaseStore,
  LIMITS,
  planListTrip,
} from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import {
  deleteRecords,
  estimateServerTime,
  insertRecords,
  purgeRecords,
  updateRecords,
} from '../core/records.js';
import {
  findLiveRecord,
  requireLiveRecord,
  selectRecordsByIds,
  selectRecordValues,
} from '../core/recordTables.js';
import { revertWrites, undoAction, writeUndoable } from '../core/undo.js';
import { selectItems } from '../items/itemRows.js';
import { reinsertItems } from '../items/reinsertItems.js';
import { getSharingFields } from '../sharing/sharedHistory.js';
import { selectTripDifference, selectUnfinishedPurchases } from './listTrips.js';
import { parseTripDetails } from './parseTripDetails.js';
import { selectTrips } from './selectHistory.js';

/** Each part fits in a record, and starts with the first line, which makes them all one trip. */
function splitLines([firstLine, ...otherLines]) {
  const partLength = LIMITS.tripRecordLineCount - 1;
  const partCount = Math.max(1, Math.ceil(otherLines.length / partLength));
  return Array.from({ length: partCount }, (_, index) => [
    firstLine,
    ...otherLines.slice(index * partLength, (index + 1) * partLength),
  ]);
}

async function insertTrip(transaction, list, lines, details) {
  const { totalMinor: linesMinor, unpricedCount } = calculateTotals(lines);
  const serverTime = await estimateServerTime(transaction);
  const isTotalEntered = typeof details.totalMinor === 'number';
  const values = {
    ...details,
    ...(await getSharingFields(transaction, list.id)),
    listId: list.id,
    currency: list.currency,
    totalMinor: details.totalMinor ?? (unpricedCount === lines.length ? null : linesMinor),
    // The lines' sum dates from their last check, so it never replaces a total entered since.
    totalSetAt: isTotalEntered ? serverTime : Math.min(serverTime, lines.at(-1).completedAt),
  };
  const valuesList = splitLines(lines).map((part) => ({
    ...values,
    purchaseIds: part.map(({ id }) => id),
    lineTotalsMinor: part.map((line) => calculateLineTotal(line) ?? 0),
  }));
  const [record] = await insertRecords(transaction, 'trip', valuesList);
  const [trip] = await selectTrips(transaction, [record.id]);
  return trip;
}

/** Adds `purchases` to `trip` as further parts of its total, since a record's lines never change. */
export async function appendTripLines(transaction, trip, purchases) {
  if (purchases.length === 0) {
    return;
  }
  const record = await requireLiveRecord(transaction, 'trip', trip.id);
  const lines = [
    { id: record.purchaseIds[0], totalMinor: record.lineTotalsMinor[0] ?? 0 },
    ...purchases.map((line) => ({ id: line.id, totalMinor: calculateLineTotal(line) ?? 0 })),
  ];
  const valuesList = splitLines(lines).map((part) => ({
    ...record,
    id: transaction.createId(),
    purchaseIds: part.map(({ id }) => id),
    lineTotalsMinor: part.map(({ totalMinor }) => totalMinor),
  }));
  await insertRecords(transaction, 'trip', valuesList);
}

/** The prices of `lines` that name no store are then recalled as those of `storeName`. */
async function assignStore(transaction, lines, storeName) {
  const ids = lines.filter((line) => getPurchaseStore(line) === null).map(({ id }) => id);
  const records = await selectRecordsByIds(transaction, 'purchase', ids);
  const updates = records.map((record) => ({ record, changes: { selectedStore: storeName } }));
  await updateRecords(transaction, 'purchase', updates);
}

async function clearItems(transaction, listId, isCleared) {
  const condition = 'listId = ? AND checkedAt IS NOT NULL AND deletedAt IS NULL';
  const checkedRecords = await selectRecordValues(transaction, 'item', condition, [listId]);
  const records = checkedRecords.filter(isCleared);
  const ids = records.map(({ id }) => id);
  await deleteRecords(transaction, 'item', ids);
  return records;
}

/**
 * Finishes the shop on the list `listId`. `options` may have the details of `parseTripDetails`, and
 * `includesOtherStores`, `includedItemIds` and `checkedBefore` for `planListTrip`. The total defaults
 * to the lines' sum.
 *
 * Returns the `trip`, the `clearedItems`, and the list's `spentMinor` just before they were cleared.
 */
export async function recordTrip(transaction, listId, options = {}) {
  const { includesOtherStores, includedItemIds, checkedBefore } = options;
  const details = parseTripDetails(options);
  const list = await requireLiveRecord(transaction, 'list', listId);
  const items = await selectItems(transaction, list);
  const purchases = await selectUnfinishedPurchases(transaction, list);
  const scope = {
    storeName: details.storeName,
    includesOtherStores,
    includedItemIds,
    checkedBefore,
  };
  const plan = planListTrip({ list, items, purchases, ...scope });
  if (plan.lines.length === 0) {
    throw new RepositoryError('nothing_to_finish', `list ${listId} has no unfinished purchase`);
  }
  await assignStore(transaction, plan.lines, details.storeName);
  const trip = await insertTrip(transaction, list, plan.lines, details);
  const tripDifferenceMinor = await selectTripDifference(transaction, list);
  return {
    trip,
    spentMinor: calculateListTotals({ tripDifferenceMinor }, items).spentMinor,
    clearedItems: await clearItems(transaction, listId, plan.isCleared),
  };
}

/** Runs `recordTrip`, and adds an `undoToken` to its result. */
export function finishTrip(database, listId, options = {}) {
  return writeUndoable(
    database,
    (transaction) => recordTrip(transaction, listId, options),
    options,
  );
}

/** Clears those of the list's checked rows that are among `itemIds`, and keeps their purchases. */
export function clearFinishedItems(database, listId, itemIds) {
  return writeUndoable(database, async (transaction) => {
    const items = await clearItems(transaction, listId, ({ id }) => itemIds.includes(id));
    return { itemCount: items.length };
  });
}

async function revertFinishAfterPurge(transaction, { trip, clearedItems, undoToken }) {
  // A second Undo finds no trip, and must not insert the items again.
  if (await findLiveRecord(transaction, 'trip', trip.id)) {
    await requireLiveRecord(transaction, 'list', trip.listId);
    await revertWrites(transaction, undoToken);
    await reinsertItems(transaction, clearedItems);
    await purgeRecords(transaction, 'trip', trip.recordIds);
  }
}

/**
 * Reverts a `result` of `finishTrip`, also after the undo window of its cleared items. Returns
 * `isStillFinished`, which is true if another device has finished the same shop.
 */
export async function undoFinishTrip(database, result) {
  if (!(await undoAction(database, result.undoToken))) {
    await database.write((transaction) => revertFinishAfterPurge(transaction, result));
  }
  const purchaseIds = result.trip.purchases.map(({ id }) => id);
  const otherTrips = await database.read((reader) => selectTrips(reader, purchaseIds));
  return { isStillFinished: otherTrips.length > 0 };
}
