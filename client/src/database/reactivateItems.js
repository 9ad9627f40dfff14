import {
  calculateSpentReduction,
  indexReplaceableItems,
  restrictPriceToCurrency,
} from '@tallybag/common';

import { chooseEntryCategory } from './addItems.js';
import { insertItems, selectItems } from './items.js';
import { parseEntry } from './itemSchemas.js';
import { deleteRecords } from './records.js';
import { requireLiveRecord } from './recordTables.js';
import { writeUndoable } from './undo.js';

function parseReactivation(input, currency) {
  return parseEntry({ ...restrictPriceToCurrency(input, currency), source: 'reactivation' });
}

/**
 * Opens an item for each entry, which has the fields of a purchase. It replaces the most recently
 * checked row of the same name, under a new id. A name that is already open is skipped.
 */
export function reactivateItems(database, listId, entries) {
  return writeUndoable(database, async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    const currentItems = await selectItems(transaction, list);
    const replaceableItems = indexReplaceableItems(currentItems);
    const openItems = currentItems.filter((item) => !item.checked);
    const openNames = new Set(openItems.map((item) => item.normalizedName));

    const drafts = [];
    const replacedIds = [];
    for (const input of entries) {
      const entry = parseReactivation(input, list.currency);
      if (openNames.has(entry.normalizedName)) {
        continue;
      }
      openNames.add(entry.normalizedName);
      const replacedItem = replaceableItems.get(entry.normalizedName);
      const category = await chooseEntryCategory(transaction, list, entry, replacedItem);
      drafts.push({ ...entry, ...category, note: replacedItem?.note ?? null });
      if (replacedItem) {
        replacedIds.push(replacedItem.id);
      }
    }

    await deleteRecords(transaction, 'item', replacedIds);
    const items = await insertItems(transaction, list, drafts);
    return {
      items,
      skippedCount: entries.length - items.length,
      spentReductionMinor: calculateSpentReduction(currentItems, drafts),
    };
  });
}
