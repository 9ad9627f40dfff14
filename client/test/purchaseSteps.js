import { seedPurchases } from '../../dev/app/seedPurchases.js';
import { pressControl, renderApp } from './renderApp.js';

const WEEKLY_PURCHASES = [14, 7].flatMap((ageDays) => [
  { name: 'Eggs', unitPriceMinor: 360, ageDays },
  { name: 'Milk', quantity: 2, unitPriceMinor: 120, ageDays },
  { name: 'Tea', unitPriceMinor: 200, ageDays },
]);

/** Returns the `renderApp` options of a Pro user whose first list has `purchases`. */
export function createHistoryOptions(purchases = WEEKLY_PURCHASES) {
  return {
    isPro: true,
    prepareDatabase: (database, [list]) => seedPurchases(database, list, purchases),
  };
}

export async function renderTab(name, { purchases, ...options } = {}) {
  const lists = [{ name: 'Groceries' }];
  const app = await renderApp({ lists, ...createHistoryOptions(purchases), ...options });
  await pressControl(name);
  return app;
}
