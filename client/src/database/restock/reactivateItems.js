import {
  calculateRemovedSpent,
  listReplaceableItems,
  pickFields,
  restrictPriceToCurrency,
  sortPricesByStore,
} from '@tallybag/common';

import { resolveEntryCategory } from '../categories/itemCategories.js';
import { readPreferences } from '../core/preferences.js';
import { deleteRecords } from '../core/records.js';
import { requireLiveRecord } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { insertItems } from '../items/insertItems.js';
import { choosePrice, recallStore, UNSCHEDULED_FIELDS } from '../items/itemDrafts.js';
import { selectCheckedRows, selectProductRows } from '../items/itemRows.js';
import { parseEntry } from '../items/itemSchemas.js';
import {
  getEntryHistory,
  getReplacedId,
  selectProductHistories,
} from '../items/productHistories.js';
import { createNoteFilter } from '../spending/purchases.js';
import { selectRowTrips } from '../trips/listTrips.js';

const SECTION_ROW_FIELDS = ['quantity', 'unit', 'unitPriceMinor', 'priceBasis', 'note'];

/**
 * Returns `{ entry, history }` for each item that `entry` opens. A product that was checked in
 * several sections returns to each of them, with the amount, price and note that it had there.
 */
function splitBySection(entry, history) {
  const checkedRows = listReplaceableItems(history.checkedRows);
  if (checkedRows.length <= 1) {
    return [{ entry, history }];
  }
  return checkedRows.map((checkedRow) => ({
    entry: { ...entry, ...pickFields(checkedRow, SECTION_ROW_FIELDS) },
    history: { ...history, checkedRow },
  }));
}

async function selectSpentReduction(reader, list, replacedRows) {
  if (replacedRows.length === 0) {
    return 0;
  }
  const rowTrips = await selectRowTrips(reader, list);
  return calculateRemovedSpent({ rowTrips }, await selectCheckedRows(reader, list), replacedRows);
}

/**
 * Opens an item for each of `suggestions`, which have the fields of a purchase. It replaces the
 * product's most recently checked row, under a new id. A product that is already open is skipped.
 * The items go to `selectedStore`, which is not remembered for them, or else to their own stores.
 */
export function reactivateItems(database, listId, suggestions, { selectedStore } = {}) {
  return writeUndoable(database, async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    const getNote = await createNoteFilter(transaction, list.id);
    const entries = suggestions.map((suggestion) =>
      parseEntry({
        ...restrictPriceToCurrency(suggestion, list.currency),
        note: getNote(suggestion),
        source: 'reactivation',
      }),
    );
    const rows = await selectProductRows(transaction, list, entries);
    const histories = await selectProductHistories(transaction, list, entries, rows);
    const categoryChoices = await readPreferences(transaction, 'category');

    const entriesByName = new Map(entries.map((entry) => [entry.normalizedName, entry]));
    const reactivations = [...entriesByName.values()]
      .filter(({ normalizedName }) => histories.get(normalizedName).openRows.length === 0)
      .flatMap((entry) => splitBySection(entry, getEntryHistory(histories, entry)));

    const drafts = [];
    const replacedRows = [];
    for (const { entry, history } of reactivations) {
      const { checkedRow, lastPrices } = history;
      const category = await resolveEntryCategory(transaction, list.id, {
        entry,
        chosenCategoryId: categoryChoices.get(entry.normalizedName),
        replacedItem: checkedRow,
      });
      const store = selectedStore ?? recallStore(history);
      const draft = {
        ...checkedRow,
        ...UNSCHEDULED_FIELDS,
        ...entry,
        ...choosePrice(entry, sortPricesByStore(lastPrices, store)),
        ...category,
        store,
        isPriceRecalled: true,
        mismatchedPrice: null,
        replacesId: getReplacedId(history),
      };
      drafts.push(draft);
      if (checkedRow) {
        replacedRows.push(checkedRow);
      }
    }

    const spentReductionMinor = await selectSpentReduction(transaction, list, replacedRows);
    const replacedIds = replacedRows.map(({ id }) => id);
    await deleteRecords(transaction, 'item', replacedIds);
    const items = await insertItems(transaction, list, drafts, []);
    return { items, spentReductionMinor };
  });
}
