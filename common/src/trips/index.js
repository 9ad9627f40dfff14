export { calculateListTotals } from './calculateListTotals.js';
export { groupTrips } from './groupTrips.js';
export { getPurchaseStore, isShopFinished, planListTrip } from './planTrip.js';
