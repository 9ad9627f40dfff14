import { addQuantities, LIMITS } from '@tallybag/common';
import { isSameDay } from 'date-fns/isSameDay';

import {
  findCategoryChoice,
  resolveEntryCategory,
  saveCategoryChoice,
} from '../categories/itemCategories.js';
import { canSharePrice, findReusablePrice } from './itemPrices.js';
import { convertToItem, editItem, insertItems } from './items.js';
import { parseEntry } from './itemSchemas.js';
import { findLastPrice, selectItemIdsWithoutPurchase } from '../spending/purchases.js';
import { deleteRecord } from '../core/records.js';
import { requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

function joinNotes(...notes) {
  return [...new Set(notes.filter(Boolean))].join('\n') || null;
}

/** Returns the changes that merge `entry` into `item`, or null if it needs a row of its own. */
function getMergeChanges(item, entry) {
  if (item.checked || item.unit !== entry.unit || !canSharePrice(item, entry)) {
    return null;
  }
  const quantity = addQuantities(item.quantity, entry.quantity);
  const note = joinNotes(item.note, entry.note);
  if (quantity > LIMITS.maxQuantity || (note ?? '').length > LIMITS.noteLength) {
    return null;
  }
  const { unitPriceMinor, priceBasis } = entry.unitPriceMinor === null ? item : entry;
  const categoryId = entry.isCategoryChosen ? entry.categoryId : null;
  const { name, source, ...details } = entry;
  return {
    ...details,
    quantity,
    note,
    unitPriceMinor,
    priceBasis,
    categoryId: categoryId ?? item.categoryId,
  };
}

/** A row checked today is not reopened, so that today's spent amount does not fall. */
function findReopenableItem(duplicates, entry, now) {
  const candidates = duplicates.filter(
    (item) => item.checked && item.checkedAt < now && !isSameDay(item.checkedAt, now),
  );
  return candidates.find((item) => item.unit === entry.unit) ?? candidates[0] ?? null;
}

async function choosePrice(transaction, list, entry, replacedItem) {
  if (entry.unitPriceMinor !== null) {
    return entry;
  }
  const lastPrice = await findLastPrice(transaction, entry, list.currency);
  if (lastPrice || !replacedItem) {
    return lastPrice ?? entry;
  }
  // On a shared list, the purchase of a checked row may be in another member's history.
  const excludedIds = await selectItemIdsWithoutPurchase(transaction, list.id);
  return excludedIds.has(replacedItem.id)
    ? entry
    : (findReusablePrice(replacedItem, entry) ?? entry);
}

/** Remembers the entry's category if the user chose it, and returns the item's category group. */
async function chooseEntryCategory(transaction, list, entry, replacedItem) {
  if (entry.isCategoryChosen && entry.categoryId !== null) {
    await saveCategoryChoice(transaction, entry.normalizedName, entry.categoryId);
  }
  const chosenCategoryId = await findCategoryChoice(transaction, entry.normalizedName);
  return resolveEntryCategory(transaction, list.id, { entry, chosenCategoryId, replacedItem });
}

async function addEntry(transaction, list, entry) {
  const records = await selectRecords(
    transaction,
    'item',
    'listId = ? AND normalizedName = ? AND deletedAt IS NULL ORDER BY checkedAt DESC, createdAt',
    [list.id, entry.normalizedName],
  );
  for (const record of records) {
    const changes = getMergeChanges(convertToItem(record, list.currency), entry);
    if (changes) {
      return { item: await editItem(transaction, list, record, changes), outcome: 'merged' };
    }
  }

  const duplicates = records.map((record) => convertToItem(record, list.currency));
  const replacedItem = findReopenableItem(duplicates, entry, transaction.now);
  const { unitPriceMinor, priceBasis } = await choosePrice(transaction, list, entry, replacedItem);
  const draft = {
    ...replacedItem,
    ...entry,
    ...(await chooseEntryCategory(transaction, list, entry, replacedItem)),
    unitPriceMinor,
    priceBasis,
  };
  // A reopened item gets a new id. Under the old one, "Clear done" on a device that is still
  // offline would delete it later.
  if (replacedItem) {
    await deleteRecord(transaction, 'item', replacedItem.id);
  }
  const [item] = await insertItems(transaction, list, [draft]);
  return { item, outcome: replacedItem ? 'reopened' : 'created' };
}

/** Adds `entries` in order, and returns the items that were created, reopened or merged into. */
export async function addEntries(transaction, list, entries) {
  const itemsById = new Map();
  for (const entry of entries.map(parseEntry)) {
    const { item } = await addEntry(transaction, list, entry);
    itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

export function addItem(database, listId, entry, options) {
  return writeUndoable(
    database,
    async (transaction) => {
      const list = await requireLiveRecord(transaction, 'list', listId);
      return addEntry(transaction, list, parseEntry(entry));
    },
    options,
  );
}

export function addItems(database, listId, entries) {
  return writeUndoable(database, async (transaction) => {
    const list = await requireLiveRecord(transaction, 'list', listId);
    return { items: await addEntries(transaction, list, entries) };
  });
}
