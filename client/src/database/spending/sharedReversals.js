// A member lacks the purchases from before the list was shared or they joined, and so cannot reverse
// one. Their uncheck shares a reversed record of the same check, and the devices that have the
// purchase reverse it when they pull that record.

import { updateRecords } from '../core/records.js';
import { JSON_ARRAY_SQL, requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { isListShared } from '../sharing/sharedHistory.js';
import { insertPurchase } from './purchases.js';

/** Call when the check of `item` is taken back on a device that has no purchase for it. */
export async function shareReversal(transaction, item) {
  if (await isListShared(transaction, item.listId)) {
    const list = await requireLiveRecord(transaction, 'list', item.listId);
    await insertPurchase(transaction, list, item, { isReversed: true });
  }
}

/** Call with the `records` of each pull page. A purchase and its reversal arrive in either order. */
export async function applySharedReversals(transaction, records) {
  const itemIds = records
    .filter(({ type, deletedAt }) => type === 'purchase' && deletedAt === null)
    .map(({ values }) => values.itemId);
  if (itemIds.length === 0) {
    return;
  }
  const purchases = await selectRecords(
    transaction,
    'purchase',
    `NOT isReversed AND (itemId, completedAt) IN (
       SELECT itemId, completedAt FROM purchases
       WHERE itemId IN ${JSON_ARRAY_SQL} AND isReversed AND sharedListId IS NOT NULL
     )`,
    [JSON.stringify(itemIds)],
  );
  const updates = purchases.map((record) => ({ record, changes: { isReversed: true } }));
  await updateRecords(transaction, 'purchase', updates);
}
