export { getDayRange } from './getDayRange.js';
export { getHistoryStart } from './itemHistories.js';
export {
  calculateSpentReduction,
  indexReplaceableItems,
  restrictPriceToCurrency,
} from './reactivationEffects.js';
export { selectSpendingPurchases } from './selectSpendingPurchases.js';
export { suggestReactivations } from './suggestReactivations.js';
export { suggestRestock } from './suggestRestock.js';
export { listSpendingMonths, summarizeMonth, summarizeSpending } from './summarizeSpending.js';
