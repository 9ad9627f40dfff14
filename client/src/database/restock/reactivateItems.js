import {
  calculateSpentReduction,
  indexReplaceableItems,
  getProductKey,
  pickFields,
  restrictPriceToCurrency,
} from '@tallybag/common';

import { resolveEntryCategory } from '../categories/itemCategories.js';
import { findReusablePrice } from '../items/itemPrices.js';
import { insertItems, selectItems } from '../items/items.js';
import { parseEntry } from '../items/itemSchemas.js';
import { readPreferences } from '../core/preferences.js';
import { createNoteFilter, selectItemIdsWithoutPurchase } from '../spending/purchases.js';
import { deleteRecords } from '../core/records.js';
import { requireLiveRecord } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const LINE_FIELDS = ['quantity', 'unit', 'unitPriceMinor', 'priceBasis'];

/**
 * Returns `entry` with the amount and price that it reopens with, in a list with `currency`.
 * `checkedItem` is the row that it replaces, if any, and is ignored if it is in `excludedIds`. The
 * row of the same check takes precedence, because a purchase follows its edits for only 24 hours.
 */
export function resolveReactivation(entry, checkedItem, { currency, excludedIds }) {
  const resolvedEntry = { ...restrictPriceToCurrency(entry, currency), currency };
  if (!checkedItem || excludedIds.has(checkedItem.id)) {
    return resolvedEntry;
  }
  if (checkedItem.checkedAt === entry.completedAt) {
    return { ...resolvedEntry, ...pickFields(checkedItem, LINE_FIELDS) };
  }
  if (resolvedEntry.unitPriceMinor === null) {
    return { ...resolvedEntry, ...findReusablePrice(checkedItem, entry) };
  }
  return resolvedEntry;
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
    const categoryChoices = await readPreferences(transaction, 'category');
    const excludedIds = await selectItemIdsWithoutPurchase(transaction, list.id);
    const getNote = await createNoteFilter(transaction, list.id);

    const drafts = [];
    const replacedIds = [];
    for (const input of entries) {
      const normalizedName = getProductKey(input.name);
      if (openNames.has(normalizedName)) {
        continue;
      }
      openNames.add(normalizedName);
      const replacedItem = replaceableItems.get(normalizedName);
      const resolvedInput = resolveReactivation(input, replacedItem, {
        currency: list.currency,
        excludedIds,
      });
      const entry = parseEntry({ ...resolvedInput, note: getNote(input), source: 'reactivation' });
      const category = await resolveEntryCategory(transaction, list.id, {
        entry,
        chosenCategoryId: categoryChoices.get(normalizedName),
        replacedItem,
      });
      drafts.push({ ...replacedItem, ...entry, ...category });
      if (replacedItem) {
        replacedIds.push(replacedItem.id);
      }
    }

    await deleteRecords(transaction, 'item', replacedIds);
    const items = await insertItems(transaction, list, drafts);
    return { items, spentReductionMinor: calculateSpentReduction(currentItems, drafts) };
  });
}
