import { FALLBACK_CATEGORY_ID } from '../enums.js';
import { getCatalogEntries, getEntriesById } from './catalogEntries.js';
import { splitStems } from './foldName.js';
import { createLazyGetter } from './memoize.js';

const MAX_PHRASE_WORD_COUNT = 4;

export const getHeadNounCategories = createLazyGetter(
  () => new Map(getCatalogEntries().map(({ id, categoryId }) => [id.split(' ').pop(), categoryId])),
);

export function findCategoryMatch(name) {
  const stems = splitStems(name);
  for (let end = stems.length; end > 0; end -= 1) {
    for (let start = Math.max(0, end - MAX_PHRASE_WORD_COUNT); start < end; start += 1) {
      const entry = getEntriesById().get(stems.slice(start, end).join(' '));
      if (entry) {
        return { categoryId: entry.categoryId };
      }
    }
  }
  return null;
}

/** Returns the id of the built-in category for an item named `name`. */
export function matchCategory(name) {
  return findCategoryMatch(name)?.categoryId ?? FALLBACK_CATEGORY_ID;
}
