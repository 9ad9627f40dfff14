export { findPantryStaples } from './findPantryStaples.js';
export { getHistoryStart } from './itemHistories.js';
export {
  calculateSpentReduction,
  listReplaceableItems,
  restrictPriceToCurrency,
} from './reactivationEffects.js';
export { isBoughtOnce, suggestReactivations } from './suggestReactivations.js';
export { suggestRestock } from './suggestRestock.js';
