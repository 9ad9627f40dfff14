export { calculateListTotals } from './calculateListTotals.js';
export { groupTrips } from './groupTrips.js';
export { planListTrip } from './planTrip.js';
