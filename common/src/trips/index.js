export { calculateListTotals } from './calculateListTotals.js';
export { groupTrips } from './groupTrips.js';
export { getPurchaseStore, planListTrip } from './planTrip.js';
