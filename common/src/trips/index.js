export { calculateListTotals } from './calculateListTotals.js';
export { groupTrips } from './groupTrips.js';
export {
  findCurrentShopStart,
  getPurchaseStore,
  isShopFinished,
  planListTrip,
} from './planTrip.js';
