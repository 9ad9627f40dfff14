import { CATEGORY_IDS } from '../enums.js';
import { normalizeName } from '../normalizeName.js';

/** Categories with the same key are one category. */
export function getCategoryKey({ id, label }) {
  return CATEGORY_IDS.includes(id) ? id : `custom:${normalizeName(label)}`;
}

/** Returns every id that names `category`, which may already be a group. */
export function getCategoryIds(category) {
  return category.ids ?? [category.id];
}

/**
 * Two devices or two members can each create a custom category with the same label. Returns the
 * first of each such group, with the `ids` of all.
 */
export function groupCategories(categories) {
  const groupsByKey = new Map();
  for (const category of categories) {
    const key = getCategoryKey(category);
    const group = groupsByKey.get(key) ?? { ...category, ids: [] };
    group.ids = [...new Set([...group.ids, ...getCategoryIds(category)])];
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}
