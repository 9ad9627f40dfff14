import {
  FALLBACK_CATEGORY_ID,
  groupCategories,
  normalizeName,
  RECORD_DEFINITIONS,
} from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import { createBuiltInCategoryFields } from './itemCategories.js';
import { deleteRecords, insertRecord, updateRecords } from '../core/records.js';
import {
  JSON_ARRAY_SQL,
  omitMetadata,
  selectRecords,
  selectRecordsByIds,
} from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const categoryChangesSchema = RECORD_DEFINITIONS.category.inputSchema.partial();
const newCategorySchema = categoryChangesSchema.required({ label: true, icon: true });

function convertToCategory(record) {
  const { createdAt, ...category } = omitMetadata(record);
  return category;
}

/** Returns one category for each label: the oldest, with the `ids` of all that have the label. */
export async function selectCategories(reader) {
  const condition = 'deletedAt IS NULL ORDER BY createdAt, id';
  const records = await selectRecords(reader, 'category', condition);
  return groupCategories(records.map(convertToCategory));
}

async function requireCategory(reader, categoryId) {
  const categories = await selectCategories(reader);
  const category = categories.find(({ ids }) => ids.includes(categoryId));
  if (!category) {
    throw new RepositoryError('not_found', `no category has id ${categoryId}`);
  }
  return category;
}

async function assertLabelIsUnused(reader, label) {
  const categories = await selectCategories(reader);
  if (categories.some((category) => normalizeName(category.label) === normalizeName(label))) {
    throw new RepositoryError('duplicate_category', `a category has the label "${label}" already`);
  }
}

/** Soft-deleted items are included, so that Undo does not restore an outdated category. */
async function updateCategoryItems(transaction, categoryIds, changes) {
  const records = await selectRecords(transaction, 'item', `categoryId IN ${JSON_ARRAY_SQL}`, [
    JSON.stringify(categoryIds),
  ]);
  const updates = records.map((record) => ({ record, changes }));
  await updateRecords(transaction, 'item', updates);
}

export function listCustomCategories(database) {
  return database.read(selectCategories);
}

export function createCategory(database, fields) {
  return database.write(async (transaction) => {
    const values = { ...newCategorySchema.parse(fields), createdAt: transaction.now };
    await assertLabelIsUnused(transaction, values.label);
    const { id } = await insertRecord(transaction, 'category', values);
    return requireCategory(transaction, id);
  });
}

/** Also updates the copy of the label and icon that items carry for the members of their list. */
export function updateCategory(database, categoryId, changes) {
  return database.write(async (transaction) => {
    const category = await requireCategory(transaction, categoryId);
    const { label = category.label, icon = category.icon } = categoryChangesSchema.parse(changes);
    if (normalizeName(label) !== normalizeName(category.label)) {
      await assertLabelIsUnused(transaction, label);
    }
    const records = await selectRecordsByIds(transaction, 'category', category.ids);
    const updates = records.map((record) => ({ record, changes: { label, icon } }));
    await updateRecords(transaction, 'category', updates);
    await updateCategoryItems(transaction, category.ids, {
      categoryLabel: label,
      categoryIcon: icon,
    });
    return { ...category, label, icon };
  });
}

/** Deletes a custom category and moves its items to Other. */
export function deleteCategory(database, categoryId) {
  return writeUndoable(database, async (transaction) => {
    const { ids } = await requireCategory(transaction, categoryId);
    const fallbackFields = createBuiltInCategoryFields(FALLBACK_CATEGORY_ID);
    await updateCategoryItems(transaction, ids, fallbackFields);
    await deleteRecords(transaction, 'category', ids);
  });
}
