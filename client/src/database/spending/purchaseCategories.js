import { CATEGORY_IDS, FALLBACK_CATEGORY_ID, normalizeName } from '@tallybag/common';

import { createBuiltInCategoryFields } from '../categories/itemCategories.js';

/**
 * Returns a function from a purchase to the category fields under which it is reported. A custom
 * category is the user's own as it is now, or another member's as the purchase carries it. Those
 * with the same label are one category, and a deleted or unknown one is Other.
 */
export async function createCategoryResolver(reader) {
  const ownCategories = await reader.getAll(
    `SELECT id AS categoryId, label AS categoryLabel, icon AS categoryIcon FROM categories
     WHERE deletedAt IS NULL ORDER BY id`,
  );
  const deletedRows = await reader.getAll(
    `SELECT id FROM categories WHERE deletedAt IS NOT NULL
     UNION SELECT id FROM tombstones WHERE type = 'category'`,
  );
  const fallbackFields = createBuiltInCategoryFields(FALLBACK_CATEGORY_ID);
  const fieldsById = new Map([
    ...CATEGORY_IDS.map((id) => [id, createBuiltInCategoryFields(id)]),
    ...deletedRows.map(({ id }) => [id, fallbackFields]),
  ]);
  const fieldsByLabel = new Map();

  function addCustomCategory({ categoryId, categoryLabel, categoryIcon }) {
    const label = normalizeName(categoryLabel);
    if (!fieldsByLabel.has(label)) {
      fieldsByLabel.set(label, { categoryId, categoryLabel, categoryIcon });
    }
    fieldsById.set(categoryId, fieldsByLabel.get(label));
  }

  ownCategories.forEach(addCustomCategory);
  return (purchase) => {
    if (!fieldsById.has(purchase.categoryId) && purchase.categoryLabel !== null) {
      addCustomCategory(purchase);
    }
    return fieldsById.get(purchase.categoryId) ?? fallbackFields;
  };
}
