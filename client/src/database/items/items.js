import { CATEGORY_IDS, FALLBACK_CATEGORY_ID, hasWholeAmountPrice } from '@tallybag/common/core';

import { createBuiltInCategoryFields, findCategoryChoice } from '../categories/itemCategories.js';
import { RepositoryError } from '../core/errors.js';
import { deleteRecords, updateRecords } from '../core/records.js';
import { findLiveRecord, requireLiveRecord } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';
import { updatePurchasesOfItems } from '../spending/followItems.js';
import { saveStoreChange } from '../stores/itemStores.js';
import { markUnsentEdits } from '../sync/unsentChanges.js';
import { selectOtherOccurrences } from '../tasks/repeatTasks.js';
import { insertItems } from './insertItems.js';
import {
  getCategoryChanges,
  getOriginChanges,
  getPriceChanges,
  getStorePriceChanges,
} from './itemChanges.js';
import {
  combineItemGroup,
  findItemGroup,
  getCountedItems,
  requireItemGroup,
  selectItems,
  selectProductRows,
} from './itemRows.js';
import { itemChangesSchema } from './itemSchemas.js';

/** Returns the rows that the user sees, as `groupItemRows` describes them. */
export function listItems(database, listId) {
  return database.read(async (reader) => {
    const list = await findLiveRecord(reader, 'list', listId);
    return list ? selectItems(reader, list) : [];
  });
}

/** Returns the row that holds the record `itemId`, or null. */
export async function getItem(database, itemId) {
  const group = await database.read((reader) => findItemGroup(reader, itemId));
  return group?.row ?? null;
}

async function updateItemRecords(transaction, records, changes) {
  const updates = records.map((record) => ({
    record,
    changes: { ...changes, ...getOriginChanges(record, changes, records.at(-1).id) },
  }));
  const changedRecords = await updateRecords(transaction, 'item', updates);
  const changedIds = changedRecords.map(({ id }) => id);
  await updatePurchasesOfItems(transaction, changedIds);
  return changedRecords;
}

/** Under another name, an earlier occurrence would be reopened and copied as a second task. */
async function renameOtherOccurrences(transaction, row, { name = row.name }) {
  const records = name === row.name ? [] : await selectOtherOccurrences(transaction, row);
  if (records.length > 0) {
    await updateItemRecords(transaction, records, { name });
  }
}

/** Applies `input` to the row that holds the record `itemId`, and returns the row. */
export async function editItem(transaction, itemId, input) {
  const group = await requireItemGroup(transaction, itemId);
  const { list, row } = group;
  const changes = itemChangesSchema.parse(input);
  const { quantity, unit, unitPriceMinor, priceBasis, categoryId, ...details } = changes;
  const amount = { quantity: quantity ?? row.quantity, unit: unit === undefined ? row.unit : unit };
  const priceChanges = {
    ...getPriceChanges(row, changes, list.currency),
    ...(await getStorePriceChanges(transaction, group, changes)),
  };
  await saveStoreChange(transaction, row, changes);
  const fields = {
    ...details,
    ...priceChanges,
    ...(await getCategoryChanges(transaction, row, changes)),
  };

  // An amount, and a price for the whole of it, cannot be divided among several records.
  const isAmountChanged = amount.quantity !== row.quantity || amount.unit !== row.unit;
  const isWholeAmountPriced =
    'priceBasis' in priceChanges && hasWholeAmountPrice({ ...amount, ...priceChanges });
  const isCombined = isAmountChanged || isWholeAmountPriced;
  const records = isCombined ? [await combineItemGroup(transaction, group)] : group.records;
  const values = isCombined ? { ...fields, ...amount } : fields;
  await markUnsentEdits(transaction, await updateItemRecords(transaction, records, values));
  await renameOtherOccurrences(transaction, row, changes);
  return (await requireItemGroup(transaction, row.id)).row;
}

export function updateItem(database, itemId, changes, options) {
  return database.write((transaction) => editItem(transaction, itemId, changes), options);
}

/** Puts a row in the store `storeName`, or in none if that is null. */
export function setItemStore(database, itemId, storeName) {
  return writeUndoable(database, async (transaction) => ({
    item: await editItem(transaction, itemId, { store: storeName }),
  }));
}

/** Applies the AI's category for `item`, as it was added, unless the user has decided otherwise. */
export function applyAiCategory(database, item, categoryId) {
  return database.write(async (transaction) => {
    // "Other" means that the AI found no category, and must not replace a catalog match.
    const isSpecificCategory =
      CATEGORY_IDS.includes(categoryId) && categoryId !== FALLBACK_CATEGORY_ID;
    const group = await findItemGroup(transaction, item.id);
    if (!isSpecificCategory || !group || item.source === 'suggestion') {
      return;
    }
    const { row, records } = group;
    const isEdited = row.categoryId !== item.categoryId || row.name !== item.name;
    if (isEdited || (await findCategoryChoice(transaction, row.normalizedName))) {
      return;
    }
    await updateItemRecords(transaction, records, createBuiltInCategoryFields(categoryId));
  });
}

/** Deletes a row. `isDeleted` is false if it had been deleted already. */
export function deleteItem(database, itemId) {
  return writeUndoable(database, async (transaction) => {
    const group = await findItemGroup(transaction, itemId);
    await deleteRecords(transaction, 'item', group?.row.recordIds ?? []);
    return { isDeleted: group !== null };
  });
}

/**
 * Moves an open row. Each record gets a new id, because a record never changes its sync scope, and
 * names its original, so that it counts once if another device moves it too.
 */
export function moveItem(database, itemId, targetListId) {
  return writeUndoable(database, async (transaction) => {
    const group = await requireItemGroup(transaction, itemId);
    const { list, row } = group;
    if (row.checked) {
      throw new RepositoryError('item_checked', `item ${itemId} is checked and cannot be moved`);
    }
    const targetList = await requireLiveRecord(transaction, 'list', targetListId);
    const isSameCurrency = list.currency === targetList.currency;
    const drafts = getCountedItems(group).map((item) => ({
      ...item,
      unitPriceMinor: isSameCurrency ? item.unitPriceMinor : null,
      replacesId: item.id,
    }));

    await deleteRecords(transaction, 'item', row.recordIds);
    const earlierRows = await selectProductRows(transaction, targetList, [row]);
    const [item] = await insertItems(transaction, targetList, drafts, earlierRows);
    return { item, isPriceCleared: row.unitPriceMinor !== null && !isSameCurrency };
  });
}
