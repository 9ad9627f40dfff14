import { CATEGORY_IDS, FALLBACK_CATEGORY_ID } from '../enums.js';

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
  return [...categories].sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
}

/** Returns each `getCategory(item)` of `items` once, with its `items`, in aisle order. */
export function groupByCategory(items, { getCategory, categoryOrder }) {
  const sectionsById = new Map();
  for (const item of items) {
    const category = getCategory(item);
    if (!sectionsById.has(category.id)) {
      sectionsById.set(category.id, { ...category, items: [] });
    }
    sectionsById.get(category.id).items.push(item);
  }
  return sortCategories([...sectionsById.values()], categoryOrder);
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
