import { getSpending } from '../src/database/spending/spending.js';

/** Returns the purchases that Spending shows, in every currency. */
export async function listSpendingPurchases(database) {
  const { currencies } = await getSpending(database, { now: database.getNow() });
  return currencies.flatMap(({ purchases }) => purchases);
}

/** Returns the sum of Spending's months in `currency`. */
export async function getSpendingTotal(database, currency = 'USD') {
  const { currencies } = await getSpending(database, { now: database.getNow() });
  const months = currencies.find((entry) => entry.currency === currency)?.months ?? [];
  return months.reduce((sum, { totalMinor }) => sum + totalMinor, 0);
}
