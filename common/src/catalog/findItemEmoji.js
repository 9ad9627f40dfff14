import { findCatalogEntry } from './catalogEntries.js';
import { FOOD_CATEGORY_IDS } from './findModifierCategory.js';
import { matchCategory } from './matchCategory.js';
import { splitHeadWords } from './splitHeadWords.js';

/** A head noun of an unrelated category is another product: shaving cream is not cream. */
function areCategoriesRelated(firstId, secondId) {
  return firstId === secondId || [firstId, secondId].every((id) => FOOD_CATEGORY_IDS.includes(id));
}

/** Returns the catalog's emoji for `name`, else for the longest phrase at its head noun, or null. */
export function findItemEmoji(name) {
  const ownEmoji = findCatalogEntry(name)?.emoji;
  if (ownEmoji) {
    return ownEmoji;
  }
  const categoryId = matchCategory(name);
  const headEntry = splitHeadWords(name)
    .map((_, index, words) => findCatalogEntry(words.slice(index).join(' ')))
    .find((entry) => entry?.emoji && areCategoriesRelated(entry.categoryId, categoryId));
  return headEntry?.emoji ?? null;
}
