export { findPriceChanges } from './findPriceChanges.js';
export { getDayRange } from './getDayRange.js';
export { groupByKey } from './groupByKey.js';
export { getMonthRange, isInPeriod, listSpendingMonths } from './periods.js';
export { getCheckKey, selectCountedPurchases } from './selectCountedPurchases.js';
export { selectSpending } from './selectSpending.js';
export { calculateTotalsByField, summarizeMonth, summarizeSpending } from './summarizeSpending.js';
