import { calculateListTotals, calculateTotals } from '@tallybag/common/core';

import { combineItemGroup, findItemGroup, selectCheckedRows } from './itemRows.js';
import { CORRECTION_WINDOW_MS, selectCurrentPurchases } from '../spending/followItems.js';
import { insertPurchase } from '../spending/purchases.js';
import { shareReversal } from '../spending/sharedReversals.js';
import { markUnsentEdits } from '../sync/unsentChanges.js';
import { selectTripDifference } from '../trips/listTrips.js';
import { storeLineTotals } from '../trips/tripLines.js';
import { insertNextOccurrence, retractNextOccurrence } from '../tasks/repeatTasks.js';
import { deleteRecords, purgeRecords, updateRecord, updateRecords } from '../core/records.js';
import { findLiveRecord, selectRecordIds, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const ACCIDENTAL_CHECK_WINDOW_MS = 10_000;

const CHECKED_ITEMS_CONDITION = 'listId = ? AND checkedAt IS NOT NULL AND deletedAt IS NULL';

/** A merge can leave an item with a lower count than one of its purchases. */
async function getNextCheckCount(reader, record) {
  const { lastCount } = await reader.getFirst(
    'SELECT MAX(checkCount) AS lastCount FROM purchases WHERE itemId = ? AND NOT isReversed',
    [record.id],
  );
  return Math.max(record.checkCount, lastCount ?? 0) + 1;
}

/**
 * Checks a row and records its purchase, made under the chip `selectedStore` if there is one. Has no
 * effect on a checked or deleted row. `checkedAt` dates a check that is recorded after the shop.
 */
export async function recordCheck(transaction, itemId, { selectedStore, checkedAt } = {}) {
  const group = await findItemGroup(transaction, itemId);
  if (!group || group.row.checked) {
    return;
  }
  const { list } = group;
  const record = await combineItemGroup(transaction, group);
  const changes = {
    checkedAt: checkedAt ?? transaction.now,
    checkCount: await getNextCheckCount(transaction, record),
  };
  if (changes.checkedAt === record.retractedCheckedAt) {
    changes.retractedCheckedAt = null;
  }
  const checkedRecord = await updateRecord(transaction, 'item', record, changes);
  await insertPurchase(transaction, list, checkedRecord, { selectedStore });
  await insertNextOccurrence(transaction, list, record);
}

/** Returns by how much checking the row of `group` exceeds the budget, if that check crosses it. */
async function calculateOverBudget(reader, { list, row }) {
  if (row.checked || row.unitPriceMinor === null || list.budgetMinor === null) {
    return null;
  }
  const tripDifferenceMinor = await selectTripDifference(reader, list);
  const checkedRows = await selectCheckedRows(reader, list);
  const { spentMinor } = calculateListTotals({ tripDifferenceMinor }, checkedRows);
  const excessMinor = spentMinor + calculateTotals([row]).totalMinor - list.budgetMinor;
  return spentMinor <= list.budgetMinor && excessMinor > 0 ? excessMinor : null;
}

/** Returns `{ overBudgetMinor }`, which is null unless this check takes Spent over the budget. */
export function checkItem(database, itemId, { selectedStore, ...options } = {}) {
  return database.write(async (transaction) => {
    const group = await findItemGroup(transaction, itemId);
    const overBudgetMinor = group && (await calculateOverBudget(transaction, group));
    await recordCheck(transaction, itemId, { selectedStore });
    return { overBudgetMinor };
  }, options);
}

/** Deletes or reverses the purchase of a recent check, and returns the changes to its item. */
async function retractCheck(transaction, record) {
  // The difference is negative if the check came from a device whose clock is ahead.
  const elapsedMs = Math.abs(transaction.now - record.checkedAt);
  if (elapsedMs > CORRECTION_WINDOW_MS) {
    return {};
  }
  const purchases = await selectCurrentPurchases(transaction, record.id);
  await storeLineTotals(transaction, purchases);
  if (purchases.length === 0) {
    await shareReversal(transaction, record);
  } else if (elapsedMs <= ACCIDENTAL_CHECK_WINDOW_MS) {
    const ids = purchases.map(({ id }) => id);
    await purgeRecords(transaction, 'purchase', ids);
  } else {
    const changes = { isReversed: true };
    const updates = purchases.map((purchase) => ({ record: purchase, changes }));
    await updateRecords(transaction, 'purchase', updates);
  }
  // The next check takes the same count, as does that of a device that has seen neither.
  const retractedCount = purchases[0]?.checkCount;
  const checkCount = retractedCount ? retractedCount - 1 : record.checkCount;
  return { checkCount, retractedCheckedAt: record.checkedAt };
}

/** Unchecking asks for an item again, unless it only takes back a check that is still pending. */
export function markUnchecks(transaction, uncheckedRecords) {
  const isOnlyPendingChange = ({ pendingVersion }) => pendingVersion === 1;
  return markUnsentEdits(transaction, uncheckedRecords.filter(isOnlyPendingChange));
}

/** Unchecks an item. Its purchase is deleted within 10 seconds, and reversed within 12 hours. */
export function uncheckItem(database, itemId, options) {
  return database.write(async (transaction) => {
    const record = await findLiveRecord(transaction, 'item', itemId);
    if (!record || record.checkedAt === null) {
      return;
    }
    const checkChanges = await retractCheck(transaction, record);
    const repeatChanges = await retractNextOccurrence(transaction, record);
    const changes = { checkedAt: null, ...checkChanges, ...repeatChanges };
    await markUnchecks(transaction, [await updateRecord(transaction, 'item', record, changes)]);
  }, options);
}

export function uncheckAllItems(database, listId) {
  return writeUndoable(database, async (transaction) => {
    const records = await selectRecords(transaction, 'item', CHECKED_ITEMS_CONDITION, [listId]);
    const updates = records.map((record) => ({ record, changes: { checkedAt: null } }));
    await markUnchecks(transaction, await updateRecords(transaction, 'item', updates));
    return { itemCount: records.length };
  });
}

export function clearDoneItems(database, listId) {
  return writeUndoable(database, async (transaction) => {
    const ids = await selectRecordIds(transaction, 'item', CHECKED_ITEMS_CONDITION, [listId]);
    await deleteRecords(transaction, 'item', ids);
    return { itemCount: ids.length };
  });
}
