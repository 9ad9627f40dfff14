import { getCatalogEntries, getEntriesById } from './catalogEntries.js';
import { getCategoryWords } from './categoryWords.js';
import { createLazyGetter } from './memoize.js';

const MAX_PHRASE_WORD_COUNT = 4;
const ARTICLES_AND_SPACES = / (the |my |our )?/g;

/** A noun implies a category that has at least this fraction of the names that end in it. */
const MIN_HEAD_NOUN_FRACTION = 0.6;

function findDominantCategory(categoryIds) {
  const countOccurrences = (categoryId) => categoryIds.filter((id) => id === categoryId).length;
  return [...new Set(categoryIds)].find(
    (categoryId) => countOccurrences(categoryId) >= categoryIds.length * MIN_HEAD_NOUN_FRACTION,
  );
}

/** Returns the category ids of the catalog's names, grouped by their last stem. */
export const getCategoriesByHeadNoun = createLazyGetter(() => {
  const categoriesByHeadNoun = new Map();
  for (const { id, categoryId } of getCatalogEntries()) {
    if (categoryId !== 'tasks') {
      const headNoun = id.slice(id.lastIndexOf(' ') + 1);
      const categoryIds = categoriesByHeadNoun.get(headNoun) ?? [];
      categoryIds.push(categoryId);
      categoriesByHeadNoun.set(headNoun, categoryIds);
    }
  }
  return categoriesByHeadNoun;
});

function createCompactId(id) {
  return id.replace(ARTICLES_AND_SPACES, '');
}

export const getEntriesByCompactId = createLazyGetter(
  () => new Map(getCatalogEntries().map((entry) => [createCompactId(entry.id), entry])),
);

/** Returns the entry for `stems`, ignoring spacing and articles: "tooth paste", "walk dog". */
export function findEntryByStems(stems) {
  const id = stems.join(' ');
  return getEntriesById().get(id) ?? getEntriesByCompactId().get(createCompactId(id));
}

function findPhraseEndingAt(stems, end) {
  for (let start = Math.max(0, end - MAX_PHRASE_WORD_COUNT); start < end; start += 1) {
    const entry = findEntryByStems(stems.slice(start, end));
    if (entry) {
      return { categoryId: entry.categoryId, start, end };
    }
  }
  const noun = stems[end - 1];
  if (getCategoryWords().genericNouns.has(noun)) {
    return null;
  }
  const categoryId = findDominantCategory(getCategoriesByHeadNoun().get(noun) ?? []);
  return categoryId ? { categoryId, start: end - 1, end } : null;
}

/**
 * Returns `{ categoryId, start, end }` for the longest catalog name that ends nearest the end of
 * `stems`, where English puts the head noun, or null. `start` and `end` are indexes into `stems`.
 */
export function findPhraseMatch(stems) {
  for (let end = stems.length; end > 0; end -= 1) {
    const match = findPhraseEndingAt(stems, end);
    if (match) {
      return match;
    }
  }
  return null;
}
