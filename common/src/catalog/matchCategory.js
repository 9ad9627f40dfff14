import { FALLBACK_CATEGORY_ID } from '../enums.js';
import { stemWord } from '../plurals.js';
import { getCategoryWords } from './categoryWords.js';
import { findModifierCategory, FOOD_CATEGORY_IDS } from './findModifierCategory.js';
import { findEntryByStems, findPhraseMatch } from './findPhraseMatch.js';
import { splitWords } from './foldName.js';
import { splitHeadWords } from './splitHeadWords.js';

/** Words whose stem matches the catalog entry of a different product: "pepper" and "Peppers". */
const NUMBER_SENSITIVE_CATEGORIES = new Map([
  ['glass', 'hardware'],
  ['mints', 'snacks'],
  ['pepper', 'spices'],
  ['plaster', 'hardware'],
]);

export function isTaskPhrase([firstWord, secondWord]) {
  const { taskVerbs, ambiguousVerbs, verbComplements } = getCategoryWords();
  return (
    taskVerbs.has(firstWord) || (ambiguousVerbs.has(firstWord) && verbComplements.has(secondWord))
  );
}

function getMatchType(match, headWordCount) {
  if (match.end !== headWordCount) {
    return 'keyword';
  }
  const isSpecific = match.end - match.start > 1 || FOOD_CATEGORY_IDS.includes(match.categoryId);
  return isSpecific ? 'specificHead' : 'generalHead';
}

/**
 * Returns `{ categoryId, matchType }` for `name`, or null. From the strongest, `matchType` is:
 * - `name`: the whole name is in the catalog.
 * - `rule`: a verb or a modifier determines the category.
 * - `specificHead`: a food, or a catalog name of several words, ends at the head noun.
 * - `generalHead`: the head noun is another word of the catalog. Many categories have a "brush".
 * - `keyword`: a catalog name occurs elsewhere.
 */
export function findCategoryMatch(name) {
  const words = splitWords(name);
  const stems = words.map(stemWord);
  const nameCategoryId =
    NUMBER_SENSITIVE_CATEGORIES.get(words.join(' ')) ?? findEntryByStems(stems)?.categoryId;
  if (nameCategoryId) {
    return { categoryId: nameCategoryId, matchType: 'name' };
  }
  if (isTaskPhrase(words)) {
    return { categoryId: 'tasks', matchType: 'rule' };
  }
  const headWordCount = splitHeadWords(name).length;
  const match = findPhraseMatch(stems.slice(0, headWordCount)) ?? findPhraseMatch(stems);
  const modifierCategoryId = findModifierCategory(stems, match);
  if (modifierCategoryId) {
    return { categoryId: modifierCategoryId, matchType: 'rule' };
  }
  return match && { categoryId: match.categoryId, matchType: getMatchType(match, headWordCount) };
}

/** Returns the id of the built-in category for an item named `name`. */
export function matchCategory(name) {
  return findCategoryMatch(name)?.categoryId ?? FALLBACK_CATEGORY_ID;
}

/** Returns whether `name` is in one of the food and drink categories. */
export function isFood(name) {
  return FOOD_CATEGORY_IDS.includes(matchCategory(name));
}
