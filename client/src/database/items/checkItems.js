import { calculateTotals } from '@tallybag/common';
import { isSameDay } from 'date-fns/isSameDay';

import { selectCheckedLines } from './itemPrices.js';
import { convertToItem } from './items.js';
import { findCurrentPurchase, insertPurchase } from '../spending/purchases.js';
import { deleteRecords, purgeRecords, updateRecord, updateRecords } from '../core/records.js';
import {
  findLiveRecord,
  requireLiveRecord,
  selectRecordIds,
  selectRecords,
} from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const ACCIDENTAL_CHECK_WINDOW_MS = 10_000;

const CHECKED_ITEMS_CONDITION = 'listId = ? AND checkedAt IS NOT NULL AND deletedAt IS NULL';

/** Returns by how much checking `item` exceeds the budget, or null if it does not cross it. */
async function calculateOverBudget(transaction, list, item) {
  if (list.budgetMinor === null || item.unitPriceMinor === null) {
    return null;
  }
  const lines = await selectCheckedLines(transaction, [list]);
  const spentAfterMinor = calculateTotals([...lines, item]).spentMinor;
  if (spentAfterMinor <= list.budgetMinor) {
    return null;
  }
  const wasWithinBudget = calculateTotals(lines).spentMinor <= list.budgetMinor;
  return wasWithinBudget ? spentAfterMinor - list.budgetMinor : null;
}

/** Checks an item and records its purchase. Has no effect on a checked or deleted item. */
export function checkItem(database, itemId, options) {
  return database.write(async (transaction) => {
    const record = await findLiveRecord(transaction, 'item', itemId);
    if (!record || record.checkedAt !== null) {
      return { overBudgetMinor: null };
    }
    const list = await requireLiveRecord(transaction, 'list', record.listId);
    const changes = { checkedAt: transaction.now };
    const item = convertToItem({ ...record, ...changes }, list.currency);
    const overBudgetMinor = await calculateOverBudget(transaction, list, item);

    await updateRecord(transaction, 'item', record, changes);
    await insertPurchase(transaction, list, item);
    return { overBudgetMinor };
  }, options);
}

async function retractPurchase(transaction, purchase) {
  // The difference is negative if the check came from a device whose clock is ahead.
  const elapsedMs = Math.abs(transaction.now - purchase.completedAt);
  if (elapsedMs <= ACCIDENTAL_CHECK_WINDOW_MS) {
    await purgeRecords(transaction, 'purchase', [purchase.id]);
  } else if (isSameDay(purchase.completedAt, transaction.now)) {
    await updateRecord(transaction, 'purchase', purchase, { isReversed: true });
  }
}

/** Unchecks an item. Its purchase is deleted within 10 seconds, and reversed on the same day. */
export function uncheckItem(database, itemId, options) {
  return database.write(async (transaction) => {
    const record = await findLiveRecord(transaction, 'item', itemId);
    if (!record || record.checkedAt === null) {
      return;
    }
    const purchase = await findCurrentPurchase(transaction, record);
    if (purchase) {
      await retractPurchase(transaction, purchase);
    }
    await updateRecord(transaction, 'item', record, { checkedAt: null });
  }, options);
}

export function uncheckAllItems(database, listId) {
  return writeUndoable(database, async (transaction) => {
    const records = await selectRecords(transaction, 'item', CHECKED_ITEMS_CONDITION, [listId]);
    const updates = records.map((record) => ({ record, changes: { checkedAt: null } }));
    await updateRecords(transaction, 'item', updates);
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
