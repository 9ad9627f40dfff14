import { CATEGORY_IDS, FALLBACK_CATEGORY_ID, getCategoryKey } from '@tallybag/common';

import { selectCategories } from '../categories/categories.js';
import { createBuiltInCategoryFields } from '../categories/itemCategories.js';

/**
 * Returns a function from a purchase to the category fields under which it is reported. A custom
 * category is the user's own as it is now, or another member's as the purchase carries it. Those
 * with the same label are one category, and a deleted or unknown one is Other.
 */
export async function createCategoryResolver(reader) {
  const deletedRows = await reader.getAll(
    `SELECT id FROM categories WHERE deletedAt IS NOT NULL
     UNION SELECT id FROM tombstones WHERE type = 'category'`,
  );
  const fallbackFields = createBuiltInCategoryFields(FALLBACK_CATEGORY_ID);
  const fieldsById = new Map([
    ...CATEGORY_IDS.map((id) => [id, createBuiltInCategoryFields(id)]),
    ...deletedRows.map(({ id }) => [id, fallbackFields]),
  ]);
  const fieldsByKey = new Map();

  function addCustomCategory({ id, ids = [id], label, icon }) {
    const key = getCategoryKey({ id, label });
    if (!fieldsByKey.has(key)) {
      fieldsByKey.set(key, { categoryId: id, categoryLabel: label, categoryIcon: icon });
    }
    ids.forEach((categoryId) => fieldsById.set(categoryId, fieldsByKey.get(key)));
  }

  (await selectCategories(reader)).forEach(addCustomCategory);
  return ({ categoryId, categoryLabel, categoryIcon }) => {
    if (!fieldsById.has(categoryId) && categoryLabel !== null) {
      addCustomCategory({ id: categoryId, label: categoryLabel, icon: categoryIcon });
    }
    return fieldsById.get(categoryId) ?? fallbackFields;
  };
}
