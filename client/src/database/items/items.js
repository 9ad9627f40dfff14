import {
  adaptPriceToUnit,
  amountMinorSchema,
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  getProductKey,
  pickFields,
  RECORD_DEFINITIONS,
} from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import {
  createBuiltInCategoryFields,
  findCategoryChoice,
  resolveCategoryFields,
  saveCategoryChoice,
} from '../categories/itemCategories.js';
import { createPriceFields, getEffectivePrice } from './itemPrices.js';
import { itemChangesSchema } from './itemSchemas.js';
import { updatePurchasesOfItems } from '../spending/followItems.js';
import { deleteRecord, insertRecords, updateRecord } from '../core/records.js';
import {
  findLiveRecord,
  omitMetadata,
  requireLiveRecord,
  selectRecordValues,
} from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

/** Converts an item record, in a list with `currency`, to the item that screens show. */
export function convertToItem(record, currency) {
  const { priceUnit, priceCurrency, ...values } = omitMetadata(record);
  return { ...values, ...getEffectivePrice(record, currency), checked: record.checkedAt !== null };
}

export async function selectItems(reader, list) {
  const condition = 'listId = ? AND deletedAt IS NULL ORDER BY createdAt, id';
  const records = await selectRecordValues(reader, 'item', condition, [list.id]);
  return records.map((record) => convertToItem(record, list.currency));
}

/** Appends an open item to `list` for each draft: an object with the fields of an item. */
export async function insertItems(transaction, list, drafts) {
  // Items are ordered by createdAt on every device, so each one needs a later value than the last.
  const { lastCreatedAt } = await transaction.getFirst(
    'SELECT MAX(createdAt) AS lastCreatedAt FROM items WHERE listId = ?',
    [list.id],
  );
  const firstCreatedAt = Math.max(transaction.now, (lastCreatedAt ?? -1) + 1);
  const valuesList = drafts.map((draft, index) => ({
    ...pickFields(draft, RECORD_DEFINITIONS.item.copiedFields),
    ...createPriceFields(draft, list.currency),
    listId: list.id,
    createdAt: firstCreatedAt + index,
  }));
  const records = await insertRecords(transaction, 'item', valuesList);
  return records.map((record) => convertToItem(record, list.currency));
}

export function listItems(database, listId) {
  return database.read(async (reader) => {
    const list = await findLiveRecord(reader, 'list', listId);
    return list ? selectItems(reader, list) : [];
  });
}

export function getItem(database, itemId) {
  return database.read(async (reader) => {
    const record = await findLiveRecord(reader, 'item', itemId);
    const list = record && (await findLiveRecord(reader, 'list', record.listId));
    return list ? convertToItem(record, list.currency) : null;
  });
}

/** Returns the price group after `changes`, or no fields if the visible price stays the same. */
function getPriceChanges(item, changes, currency) {
  const { quantity = item.quantity, unit = item.unit } = changes;
  const basePrice = changes.priceBasis ? item : adaptPriceToUnit(item, { quantity, unit });
  const { unitPriceMinor = basePrice.unitPriceMinor, priceBasis = basePrice.priceBasis } = changes;
  const staysUnpriced = unitPriceMinor === null && item.unitPriceMinor === null;
  const isSamePrice =
    unit === item.unit && unitPriceMinor === item.unitPriceMinor && priceBasis === item.priceBasis;
  if (staysUnpriced || isSamePrice) {
    return {};
  }
  // Adapting a valid price to another unit can exceed the limit.
  amountMinorSchema.nullable().parse(unitPriceMinor);
  return createPriceFields({ unitPriceMinor, priceBasis, unit }, currency);
}

async function chooseCategory(transaction, item, { name = item.name, categoryId }) {
  if (categoryId === undefined || categoryId === item.categoryId) {
    return {};
  }
  const candidateIds = [categoryId, FALLBACK_CATEGORY_ID];
  const fields = await resolveCategoryFields(transaction, item.listId, candidateIds);
  await saveCategoryChoice(transaction, getProductKey(name), fields.categoryId);
  return fields;
}

/** Applies validated `changes` to an item record of `list`, and returns the item. */
export async function editItem(transaction, list, record, changes) {
  const item = convertToItem(record, list.currency);
  const { unitPriceMinor, priceBasis, categoryId, ...otherChanges } = changes;
  const changedRecord = await updateRecord(transaction, 'item', record, {
    ...otherChanges,
    ...getPriceChanges(item, changes, list.currency),
    ...(await chooseCategory(transaction, item, changes)),
  });
  await updatePurchasesOfItems(transaction, [record.id]);
  return convertToItem(changedRecord, list.currency);
}

export function updateItem(database, itemId, changes, options) {
  return database.write(async (transaction) => {
    const record = await requireLiveRecord(transaction, 'item', itemId);
    const list = await requireLiveRecord(transaction, 'list', record.listId);
    return editItem(transaction, list, record, itemChangesSchema.parse(changes));
  }, options);
}

/** Applies the AI's category for `item`, as it was added, unless the user has decided otherwise. */
export function applyAiCategory(database, item, categoryId) {
  return database.write(async (transaction) => {
    // "Other" means that the AI found no category, and must not replace a catalog match.
    const isSpecificCategory =
      CATEGORY_IDS.includes(categoryId) && categoryId !== FALLBACK_CATEGORY_ID;
    const record = await findLiveRecord(transaction, 'item', item.id);
    if (!isSpecificCategory || !record || record.source === 'suggestion') {
      return;
    }
    const isEdited = record.categoryId !== item.categoryId || record.name !== item.name;
    if (isEdited || (await findCategoryChoice(transaction, record.normalizedName))) {
      return;
    }
    await updateRecord(transaction, 'item', record, createBuiltInCategoryFields(categoryId));
    await updatePurchasesOfItems(transaction, [record.id]);
  });
}

/** `isDeleted` is false if the item had been deleted already. */
export function deleteItem(database, itemId) {
  return writeUndoable(database, async (transaction) => {
    const record = await findLiveRecord(transaction, 'item', itemId);
    await deleteRecord(transaction, 'item', itemId);
    return { isDeleted: record !== null };
  });
}

/** Moves an open item. It gets a new id, because a record never changes its sync scope. */
export function moveItem(database, itemId, targetListId) {
  return writeUndoable(database, async (transaction) => {
    const record = await requireLiveRecord(transaction, 'item', itemId);
    if (record.checkedAt !== null) {
      throw new RepositoryError('item_checked', `item ${itemId} is checked and cannot be moved`);
    }
    const sourceList = await requireLiveRecord(transaction, 'list', record.listId);
    const targetList = await requireLiveRecord(transaction, 'list', targetListId);
    const original = convertToItem(record, sourceList.currency);
    const isPriceCleared =
      original.unitPriceMinor !== null && sourceList.currency !== targetList.currency;
    const draft = isPriceCleared ? { ...original, unitPriceMinor: null } : original;

    await deleteRecord(transaction, 'item', itemId);
    const [item] = await insertItems(transaction, targetList, [draft]);
    return { item, isPriceCleared };
  });
}
