import { CATEGORY_IDS, matchCategory } from '@tallybag/common/core';

import { readPreference, writePreference } from '../core/preferences.js';

export function createBuiltInCategoryFields(categoryId) {
  return { categoryId, categoryLabel: null, categoryIcon: null };
}

/** Returns the category group of an item record, or null if `categoryId` is unknown. */
async function findCategoryFields(reader, listId, categoryId) {
  if (CATEGORY_IDS.includes(categoryId)) {
    return createBuiltInCategoryFields(categoryId);
  }
  const ownCategory = await reader.getFirst(
    `SELECT id AS categoryId, label AS categoryLabel, icon AS categoryIcon FROM categories
     WHERE id = ? AND deletedAt IS NULL`,
    [categoryId],
  );
  if (ownCategory) {
    return ownCategory;
  }
  // Another member's custom category is known only from the items that carry it.
  return reader.getFirst(
    `SELECT categoryId, categoryLabel, categoryIcon FROM items
     WHERE listId = ? AND categoryId = ? AND categoryLabel IS NOT NULL AND deletedAt IS NULL
     LIMIT 1`,
    [listId, categoryId],
  );
}

/** Returns the category group for the first known id in `candidateIds`, or null. */
export async function resolveCategoryFields(reader, listId, candidateIds) {
  for (const categoryId of candidateIds.filter(Boolean)) {
    const fields = await findCategoryFields(reader, listId, categoryId);
    if (fields) {
      return fields;
    }
  }
  return null;
}

/** Returns the category group for a new item. `chosenCategoryId` is the user's remembered choice. */
export function resolveEntryCategory(reader, listId, { entry, chosenCategoryId, replacedItem }) {
  return resolveCategoryFields(reader, listId, [
    chosenCategoryId,
    entry.categoryId,
    replacedItem?.categoryId,
    matchCategory(entry.name),
  ]);
}

/** True for a built-in category, an own one, and another member's that an item still carries. */
async function isKnownCategory(reader, categoryId) {
  if (CATEGORY_IDS.includes(categoryId)) {
    return true;
  }
  const { isKnown } = await reader.getFirst(
    `SELECT EXISTS (SELECT 1 FROM categories WHERE id = ?1 AND deletedAt IS NULL)
       OR EXISTS (SELECT 1 FROM items WHERE categoryId = ?1 AND deletedAt IS NULL) AS isKnown`,
    [categoryId],
  );
  return isKnown === 1;
}

/** Returns the id of the category that the user chose for a product, unless it was deleted since. */
export async function findCategoryChoice(reader, normalizedName) {
  const categoryId = await readPreference(reader, 'category', normalizedName);
  return categoryId !== null && (await isKnownCategory(reader, categoryId)) ? categoryId : null;
}

export function saveCategoryChoice(transaction, normalizedName, categoryId) {
  return writePreference(transaction, 'category', normalizedName, categoryId);
}
