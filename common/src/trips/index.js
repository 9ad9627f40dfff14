export {
  calculateListTotals,
  calculateRemovedSpent,
  sumDifferences,
} from './calculateListTotals.js';
export { groupTrips } from './groupTrips.js';
export {
  findCurrentShopStart,
  getPurchaseStore,
  planListTrip,
  selectFinishedItems,
} from './planTrip.js';
