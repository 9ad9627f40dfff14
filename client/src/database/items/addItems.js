import { getListTraits } from '@tallybag/common/core';

import { resolveEntryCategory, saveCategoryChoice } from '../categories/itemCategories.js';
import { readPreferences } from '../core/preferences.js';
import { readAbortably } from '../core/readAbortably.js';
import { deleteRecords } from '../core/records.js';
import { requireLiveRecord } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { saveEntrySections } from '../sections/sections.js';
import { saveEntryStores } from '../stores/itemStores.js';
import { selectListMembers } from '../sharing/listMembers.js';
import { resolveAssigneeMention } from '../tasks/assignees.js';
import { insertItems } from './insertItems.js';
import { createItemDraft } from './itemDrafts.js';
import { hasPaidPrice } from './itemPrices.js';
import { selectProductRows } from './itemRows.js';
import { parseEntry } from './itemSchemas.js';
import { getEntryHistory, selectProductHistories } from './productHistories.js';

/** Remembers the categories that the user chose for `entries`, and returns all choices by key. */
async function updateCategoryChoices(transaction, entries) {
  for (const { normalizedName, categoryId, isCategoryChosen } of entries) {
    if (isCategoryChosen && categoryId !== null) {
      await saveCategoryChoice(transaction, normalizedName, categoryId);
    }
  }
  return readPreferences(transaction, 'category');
}

function getOutcome(row, replacedRow) {
  if (row.recordIds.length > 1) {
    return 'merged';
  }
  return replacedRow ? 'reopened' : 'created';
}

/**
 * Inserts a record for each of `inputs`, and returns `{ item, outcome }` for each, where `item` is
 * the row that holds it. An add is never an edit of a quantity, which a concurrent edit would undo.
 */
export async function addEntries(transaction, list, inputs) {
  const members = getListTraits(list.type).hasAssignees
    ? await selectListMembers(transaction, list.id)
    : [];
  const parsedEntries = inputs.map((input) => parseEntry(resolveAssigneeMention(input, members)));
  const entries = await saveEntrySections(transaction, list, parsedEntries);
  const earlierRows = await selectProductRows(transaction, list, entries);
  const histories = await selectProductHistories(transaction, list, entries, earlierRows);
  const categoryChoices = await updateCategoryChoices(transaction, entries);
  await saveEntryStores(transaction, entries);

  const drafts = [];
  const replacedRows = [];
  for (const entry of entries) {
    const history = getEntryHistory(histories, entry);
    const { draft, replacedRow, similarItem } = createItemDraft(entry, history, transaction.now);
    const isJoining = history.openRows.length > 0 && !entry.isCategoryChosen;
    const category = await resolveEntryCategory(transaction, list.id, {
      entry,
      chosenCategoryId: isJoining
        ? similarItem.categoryId
        : categoryChoices.get(entry.normalizedName),
      replacedItem: similarItem,
    });
    drafts.push(Object.assign(draft, category));
    replacedRows.push(replacedRow);
    if (history.openRows.length === 0) {
      histories.get(entry.normalizedName).openRows.push(draft);
    }
  }

  // An item that is put back gets a new id. Under the old one, "Clear done" on a device that is
  // still offline would delete it later.
  const replacedIds = replacedRows.flatMap((row) => row?.recordIds ?? []);
  await deleteRecords(transaction, 'item', replacedIds);
  const rows = await insertItems(transaction, list, drafts, earlierRows);
  return rows.map((item, index) => ({ item, outcome: getOutcome(item, replacedRows[index]) }));
}

export async function addEntry(transaction, listId, entry) {
  const list = await requireLiveRecord(transaction, 'list', listId);
  const [result] = await addEntries(transaction, list, [entry]);
  return result;
}

/** Returns the row as `item`, and the `outcome`: 'created', 'merged' or 'reopened'. */
export function addItem(database, listId, entry, options) {
  return writeUndoable(database, (transaction) => addEntry(transaction, listId, entry), options);
}

/** Adds `entries` in order, and returns as `items` the rows that hold them. */
export function addItems(database, listId, entries) {
  return writeUndoable(database, async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    const results = await addEntries(transaction, list, entries);
    return { items: [...new Set(results.map(({ item }) => item))] };
  });
}

/**
 * Returns, for each of `inputs` on its own, the amount, price and note that adding it would add.
 * A recalled price without `isPricePaid` is that of an open row.
 * It rejects once `signal` is aborted.
 */
export function previewItems(database, listId, inputs, { signal } = {}) {
  return readAbortably(database, signal, async (reader) => {
    const entries = inputs.map(parseEntry);
    const list = await requireLiveRecord(reader, 'list', listId);
    const rows = await selectProductRows(reader, list, entries);
    const histories = await selectProductHistories(reader, list, entries, rows);
    return entries.map((entry) => {
      const history = getEntryHistory(histories, entry);
      const { draft } = createItemDraft(entry, history, database.getNow());
      const { quantity, unit, unitPriceMinor, priceBasis, isPriceRecalled, note = null } = draft;
      const isPricePaid = hasPaidPrice(draft, history.lastPrices);
      return { quantity, unit, unitPriceMinor, priceBasis, isPriceRecalled, isPricePaid, note };
    });
  });
}
