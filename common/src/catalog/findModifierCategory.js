import { getCategoryWords } from './categoryWords.js';
import { findPhraseMatch } from './findPhraseMatch.js';

export const FOOD_CATEGORY_IDS = [
  'produce',
  'bakery',
  'deli',
  'meat',
  'seafood',
  'dairy',
  'frozen',
  'pantry',
  'spices',
  'snacks',
  'beverages',
  'alcohol',
];
const PRESERVABLE_CATEGORY_IDS = ['produce', 'meat', 'seafood', 'deli'];
const FOOD_NAME_WITH_PET_WORD = /(hot|corn|chili|veggy) dog|bird eye/;

/**
 * Returns the category that the words around the phrase `match` imply, such as frozen for "frozen
 * mango", or null when they imply none. `match` is null when no catalog name occurs in `stems`.
 */
export function findModifierCategory(stems, match) {
  const words = getCategoryWords();
  const phrase = match ? stems.slice(match.start, match.end) : [];
  const modifiers = stems.filter((stem) => !phrase.includes(stem));
  const hasModifier = (wordSet) => modifiers.some((stem) => wordSet.has(stem));
  const isFood = FOOD_CATEGORY_IDS.includes(match?.categoryId);
  const isPreservable = PRESERVABLE_CATEGORY_IDS.includes(match?.categoryId);
  const isHerb = isFood && phrase.some((stem) => words.herbs.has(stem));
  const isDried = hasModifier(words.driedModifiers);

  if (hasModifier(words.pets) && !FOOD_NAME_WITH_PET_WORD.test(stems.join(' '))) {
    return 'pets';
  }
  if (hasModifier(words.frozenModifiers)) {
    return 'frozen';
  }
  if (isHerb && (isDried || hasModifier(words.groundModifiers))) {
    return 'spices';
  }
  if (isHerb && match.categoryId === 'spices' && modifiers.includes('fresh')) {
    return 'produce';
  }
  if (hasModifier(words.cannedModifiers) && (isPreservable || !match)) {
    return 'pantry';
  }
  if (isPreservable && (isDried || hasModifier(words.containerNouns))) {
    return 'pantry';
  }
  if (match?.categoryId === 'meat' && findPhraseMatch(modifiers)?.categoryId === 'seafood') {
    return 'seafood';
  }
  if (isFood) {
    return null;
  }
  if (hasModifier(words.infants)) {
    return 'baby';
  }
  if (hasModifier(words.celebrations) && match?.categoryId !== 'clothing') {
    return 'party';
  }
  return hasModifier(words.gardens) ? 'garden' : null;
}
