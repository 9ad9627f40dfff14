import { FALLBACK_CATEGORY_ID, normalizeName, RECORD_DEFINITIONS } from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import { createBuiltInCategoryFields } from './itemCategories.js';
import { deleteRecord, insertRecord, updateRecord, updateRecords } from '../core/records.js';
import { omitMetadata, requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const categoryChangesSchema = RECORD_DEFINITIONS.category.inputSchema.partial();
const newCategorySchema = categoryChangesSchema.required({ label: true, icon: true });

function convertToCategory(record) {
  const { createdAt, ...category } = omitMetadata(record);
  return category;
}

async function selectCategories(reader) {
  const condition = 'deletedAt IS NULL ORDER BY createdAt, rowid';
  const records = await selectRecords(reader, 'category', condition);
  return records.map(convertToCategory);
}

async function assertLabelIsUnused(reader, label) {
  const categories = await selectCategories(reader);
  if (categories.some((category) => normalizeName(category.label) === normalizeName(label))) {
    throw new RepositoryError('duplicate_category', `a category has the label "${label}" already`);
  }
}

/** Soft-deleted items are included, so that Undo does not restore an outdated category. */
async function updateCategoryItems(transaction, categoryId, changes) {
  const records = await selectRecords(transaction, 'item', 'categoryId = ?', [categoryId]);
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
    return convertToCategory(await insertRecord(transaction, 'category', values));
  });
}

/** Also updates the copy of the label and icon that items carry for the members of their list. */
export function updateCategory(database, categoryId, changes) {
  return database.write(async (transaction) => {
    const record = await requireLiveRecord(transaction, 'category', categoryId);
    const values = categoryChangesSchema.parse(changes);
    const { label = record.label, icon = record.icon } = values;
    if (normalizeName(label) !== normalizeName(record.label)) {
      await assertLabelIsUnused(transaction, label);
    }
    const changedRecord = await updateRecord(transaction, 'category', record, values);
    await updateCategoryItems(transaction, categoryId, {
      categoryLabel: label,
      categoryIcon: icon,
    });
    return convertToCategory(changedRecord);
  });
}

/** Deletes a custom category and moves its items to Other. */
export function deleteCategory(database, categoryId) {
  return writeUndoable(database, async (transaction) => {
    await requireLiveRecord(transaction, 'category', categoryId);
    const fallbackFields = createBuiltInCategoryFields(FALLBACK_CATEGORY_ID);
    await updateCategoryItems(transaction, categoryId, fallbackFields);
    await deleteRecord(transaction, 'category', categoryId);
  });
}
