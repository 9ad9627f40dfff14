import { FALLBACK_CATEGORY_ID, normalizeName, RECORD_VALUE_SCHEMAS } from '@tallybag/common';

import { RepositoryError } from '../core/errors.js';
import { createBuiltInCategoryFields } from './itemCategories.js';
import { deleteRecord, insertRecord, updateRecord, updateRecords } from '../core/records.js';
import { requireLiveRecord, selectRecords } from '../core/recordTables.js';
import { writeUndoable } from '../core/undo.js';

const newCategorySchema = RECORD_VALUE_SCHEMAS.category.omit({ createdAt: true });
const categoryChangesSchema = newCategorySchema.partial();

function selectCategories(reader) {
  return reader.getAll(
    'SELECT id, label, icon FROM categories WHERE deletedAt IS NULL ORDER BY createdAt, rowid',
  );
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
    const { label, icon } = newCategorySchema.parse(fields);
    await assertLabelIsUnused(transaction, label);
    const values = { label, icon, createdAt: transaction.now };
    const { id } = await insertRecord(transaction, 'category', values);
    return { id, label, icon };
  });
}

/** Also updates the copy of the label and icon that items carry for the members of their list. */
export function updateCategory(database, categoryId, changes) {
  return database.write(async (transaction) => {
    const record = await requireLiveRecord(transaction, 'category', categoryId);
    const { label = record.label, icon = record.icon } = categoryChangesSchema.parse(changes);
    if (normalizeName(label) !== normalizeName(record.label)) {
      await assertLabelIsUnused(transaction, label);
    }
    await updateRecord(transaction, 'category', record, { label, icon });
    await updateCategoryItems(transaction, categoryId, {
      categoryLabel: label,
      categoryIcon: icon,
    });
    return { id: categoryId, label, icon };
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
