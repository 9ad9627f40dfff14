import { readPreference, writePreference } from '../core/preferences.js';

/** Returns the monthly budget in minor units of `currency`, or null. */
export function getMonthlyBudget(database, currency) {
  return database.read((reader) => readPreference(reader, 'monthlyBudget', currency));
}

/** A null `budgetMinor` removes the budget. */
export function setMonthlyBudget(database, { currency, budgetMinor }) {
  return database.write((transaction) =>
    writePreference(transaction, 'monthlyBudget', currency, budgetMinor),
  );
}
