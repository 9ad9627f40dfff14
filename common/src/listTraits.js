/**
 * Every difference between the list types, so that no other code compares a list's type. Their
 * wording is in the locale files, under the type as the i18next context.
 * - `tracksSpending`: Spent is the main figure, and a check without a price is a purchase too.
 * - `holdsTasks`: an entry is something to do, worded as a sentence, and not a product.
 * - `hasAmounts`: an item has a quantity and a unit, and text is read for them and for a price.
 * - `hasRecipes`: imported text can be a recipe.
 * - `mergesItems`: open items of one product are one row.
 * - `sharesHistory`: the lists of this type draw on each other's purchases, and feed Restock.
 * - `checkedRowsAtFinish`: what Finish shop does to them, 'clear' or 'keep'. Null: not offered.
 * - `categoryWeights`: multipliers of catalog popularity in suggestions. 0 excludes a category.
 */
const TRAITS_BY_LIST_TYPE = {
  shopping: {
    tracksSpending: true,
    holdsTasks: false,
    hasAmounts: true,
    hasAisles: true,
    hasSections: false,
    hasDueDates: false,
    hasAssignees: false,
    hasStores: true,
    hasRecipes: true,
    mergesItems: true,
    sharesHistory: true,
    canPackAgain: false,
    checkedRowsAtFinish: 'clear',
    categoryWeights: {
      fallback: 1,
      hardware: 0.7,
      garden: 0.7,
      party: 0.7,
      office: 0.7,
      electronics: 0.6,
      clothing: 0.6,
      other: 0.5,
      travel: 0.4,
      tasks: 0.1,
    },
  },
  travel: {
    tracksSpending: false,
    holdsTasks: false,
    hasAmounts: true,
    hasAisles: true,
    hasSections: true,
    hasDueDates: false,
    hasAssignees: false,
    hasStores: false,
    hasRecipes: false,
    mergesItems: true,
    sharesHistory: false,
    canPackAgain: true,
    checkedRowsAtFinish: 'keep',
    categoryWeights: {
      fallback: 0.2,
      travel: 1,
      clothing: 0.9,
      personal_care: 0.8,
      electronics: 0.8,
      pharmacy: 0.6,
      baby: 0.4,
    },
  },
  event: {
    tracksSpending: true,
    holdsTasks: false,
    hasAmounts: true,
    hasAisles: true,
    hasSections: true,
    hasDueDates: true,
    hasAssignees: true,
    hasStores: true,
    hasRecipes: true,
    mergesItems: true,
    sharesHistory: false,
    canPackAgain: false,
    checkedRowsAtFinish: 'keep',
    categoryWeights: {
      fallback: 0.35,
      party: 1,
      alcohol: 0.8,
      beverages: 0.7,
      snacks: 0.7,
      bakery: 0.5,
    },
  },
  tasks: {
    tracksSpending: false,
    holdsTasks: true,
    hasAmounts: false,
    hasAisles: false,
    hasSections: false,
    hasDueDates: true,
    hasAssignees: true,
    hasStores: false,
    hasRecipes: false,
    mergesItems: false,
    sharesHistory: false,
    canPackAgain: false,
    checkedRowsAtFinish: null,
    categoryWeights: { fallback: 0, tasks: 1 },
  },
};

/** Returns the traits of `listType`. Text that belongs to no list yet is read as shopping. */
export function getListTraits(listType = 'shopping') {
  return TRAITS_BY_LIST_TYPE[listType];
}

/** A list that does not track spending shows money only once it has a budget or a price. */
export function showsMoney(list, items) {
  return (
    getListTraits(list.type).tracksSpending ||
    list.budgetMinor !== null ||
    items.some((item) => item.unitPriceMinor !== null)
  );
}
