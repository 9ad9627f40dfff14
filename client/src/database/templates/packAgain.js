import { nightCountSchema, rescaleQuantity } from '@tallybag/common';

import { deleteRecords, updateRecord, updateRecords } from '../core/records.js';
import { requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { markUnchecks } from '../items/checkItems.js';
import { createPriceFields } from '../items/itemPrices.js';

const isPacked = (record) => record.checkedAt !== null;

/** A packed item is owned now. If it kept its price, packing it again would count as spending. */
function getUnpackingChanges(record, list) {
  return {
    checkedAt: null,
    ...createPriceFields({ ...record, unitPriceMinor: null }, list.currency),
  };
}

function getQuantityChanges(record, list, nightCount) {
  const nightCounts = { fromNightCount: list.nightCount, toNightCount: nightCount };
  return { quantity: rescaleQuantity(record, nightCounts) };
}

/**
 * Unchecks the packed items of a list and clears their prices. Their purchases stay. With
 * `removesUnpacked`, the other items are deleted. A new `nightCount` rescales the quantities of a
 * list that has one. Returns an `undoToken`.
 */
export function packAgain(database, listId, { removesUnpacked = false, nightCount } = {}) {
  return writeUndoable(database, async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    const condition = 'listId = ? AND deletedAt IS NULL';
    const records = await selectRecords(transaction, 'item', condition, [listId]);
    const packedRecords = records.filter(isPacked);
    const isRescaled = list.nightCount !== null && nightCount !== undefined;

    if (isRescaled) {
      await updateRecord(transaction, 'list', list, {
        nightCount: nightCountSchema.parse(nightCount),
      });
    }
    if (removesUnpacked) {
      const ids = records.filter((record) => !isPacked(record)).map(({ id }) => id);
      await deleteRecords(transaction, 'item', ids);
    }
    const updates = (removesUnpacked ? packedRecords : records).map((record) => ({
      record,
      changes: {
        ...(isPacked(record) && getUnpackingChanges(record, list)),
        ...(isRescaled && getQuantityChanges(record, list, nightCount)),
      },
    }));
    await updateRecords(transaction, 'item', updates);
    await markUnchecks(transaction, packedRecords);
  });
}
