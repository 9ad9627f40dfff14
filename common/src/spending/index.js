export { getDayRange } from './getDayRange.js';
export { selectCountedPurchases } from './selectCountedPurchases.js';
export { selectSpendingPurchases } from './selectSpendingPurchases.js';
export {
  getSpendingStart,
  listSpendingMonths,
  summarizeMonth,
  summarizeSpending,
} from './summarizeSpending.js';
