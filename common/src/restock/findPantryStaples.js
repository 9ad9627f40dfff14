import { isPortionUnit } from '../itemText/units.js';
import { getListTraits } from '../listTraits.js';
import { getProductKey } from '../normalizeName.js';

const RECENT_PURCHASE_MS = 60 * 24 * 60 * 60 * 1000;
const STAPLE_NOUNS = ['salt', 'oil'];
const FRESH_UNITS = ['bunch', 'sprig', 'handful', 'stalk'];
const SMALL_UNITS = ['tsp', 'tbsp', 'pinch', 'dash'];
const LONG_LASTING_NOUNS = [
  'flour',
  'sugar',
  'rice',
  'oats',
  'vinegar',
  'honey',
  'syrup',
  'mustard',
  'ketchup',
  'yeast',
  'cocoa',
  'cornstarch',
].map((noun) => getProductKey(noun));

/** Returns the noun that names the product: "oil" in "olive oil", "tuna" in "tuna in oil". */
function getHeadNoun(name) {
  const [product] = name.split(/ (?:in|with) /i);
  return getProductKey(product).split(' ').pop();
}

function isSeasoning({ name, unit, categoryId }) {
  const isFresh = /\bfresh\b/i.test(name) || FRESH_UNITS.includes(unit);
  return STAPLE_NOUNS.includes(getHeadNoun(name)) || (categoryId === 'spices' && !isFresh);
}

/** A pack lasts if it is a dry good or a condiment, or if a recipe takes only spoonfuls of it. */
function isLongLasting({ name, unit, categoryId }) {
  return (
    LONG_LASTING_NOUNS.includes(getHeadNoun(name)) ||
    (categoryId === 'pantry' && SMALL_UNITS.includes(unit))
  );
}

function isRecipeLine({ unit, skipReason, name }) {
  const isIngredientsHeading = skipReason === 'heading' && /^ingredients\b/i.test(name);
  return isPortionUnit(unit) || isIngredientsHeading;
}

/**
 * Returns the set of `entries` that the user probably has at home: a recipe's salt, oil and spices,
 * and its long-lasting ingredients with a recent `lastBoughtAt`. An entry outside a recipe is never
 * among them, because someone asked for it.
 */
export function findPantryStaples(entries, { listType, now }) {
  if (!getListTraits(listType).hasRecipes) {
    return new Set();
  }
  const hasTitledRecipe = entries.some(({ recipeTitle }) => recipeTitle);
  const isUntitledRecipe = !hasTitledRecipe && entries.some(isRecipeLine);
  const isIngredient = (entry) => !entry.isSkipped && (isUntitledRecipe || entry.recipeTitle);
  const isBoughtRecently = ({ lastBoughtAt }) =>
    Boolean(lastBoughtAt) && now - lastBoughtAt <= RECENT_PURCHASE_MS;

  return new Set(
    entries
      .filter(isIngredient)
      .filter((entry) => isSeasoning(entry) || (isLongLasting(entry) && isBoughtRecently(entry))),
  );
}
