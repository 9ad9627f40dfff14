import { CATEGORY_IDS, FALLBACK_CATEGORY_ID } from '../enums.js';
import { getCategoryIds, getCategoryKey, groupCategories } from './groupCategories.js';

/**
 * Returns `categories` in a list's aisle order. Those that `categoryOrder` omits follow in the
 * default order: built-in, then custom by id so that every member sees the same, then Other.
 */
export function sortCategories(categories, categoryOrder) {
  const builtInIds = CATEGORY_IDS.filter((id) => id !== FALLBACK_CATEGORY_ID);
  const customIds = categories.map(({ id }) => id).filter((id) => !CATEGORY_IDS.includes(id));
  const orderedIds = [
    ...(categoryOrder ?? []),
    ...builtInIds,
    ...customIds.sort(),
    FALLBACK_CATEGORY_ID,
  ];
  function getIndex(category) {
    const ids = getCategoryIds(category);
    return orderedIds.findIndex((id) => ids.includes(id));
  }
  return [...categories].sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns each `getCategory(item)` of `items` once, with its `items`, in aisle order. */
export function groupByCategory(items, { getCategory, categoryOrder }) {
  const categoriesById = new Map(items.map((item) => [item.categoryId, getCategory(item)]));
  const sections = groupCategories([...categoriesById.values()]).map((category) => ({
    ...category,
    items: [],
  }));
  const sectionsByKey = new Map(sections.map((section) => [getCategoryKey(section), section]));
  for (const item of items) {
    sectionsByKey.get(getCategoryKey(categoriesById.get(item.categoryId))).items.push(item);
  }
  return sortCategories(sections, categoryOrder);
}

/**
 * Splits `items` into `sections` of open items by category and `doneItems`, newest first.
 * `pinnedCheckedAt` maps an item id to the `checkedAt` by which it is temporarily positioned.
 */
export function groupItems(items, { getCategory, categoryOrder, pinnedCheckedAt = new Map() }) {
  const getCheckedAt = (item) =>
    pinnedCheckedAt.has(item.id) ? pinnedCheckedAt.get(item.id) : item.checkedAt;
  const openItems = items.filter((item) => getCheckedAt(item) === null);
  const doneItems = items.filter((item) => getCheckedAt(item) !== null);
  return {
    sections: groupByCategory(openItems, { getCategory, categoryOrder }),
    doneItems: doneItems.sort((first, second) => getCheckedAt(second) - getCheckedAt(first)),
  };
}
