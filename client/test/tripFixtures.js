import { addItem } from '../src/database/items/addItems.js';
import { checkItem } from '../src/database/items/checkItems.js';
import { listItems } from '../src/database/items/items.js';
import { getSpending } from '../src/database/spending/spending.js';
import { createDatabaseWithList } from './databaseFixtures.js';

/** Adds an item to `list`, checks it and returns it. `options` are those of `checkItem`. */
export async function buyItem(database, list, entry, options) {
  const { item } = await addItem(database, list.id, entry);
  await checkItem(database, item.id, options);
  return item;
}

/** Returns a list with Milk at 1.50 and Coffee at 8.00, both checked, and Basil, which is open. */
export async function createDatabaseWithShop(listFields) {
  const context = await createDatabaseWithList(listFields);
  const { database, list, clock } = context;
  const milk = await buyItem(database, list, { name: 'Milk', unitPriceMinor: 150 });
  clock.now += 1000;
  const coffee = await buyItem(database, list, { name: 'Coffee', unitPriceMinor: 800 });
  clock.now += 1000;
  await addItem(database, list.id, { name: 'Basil' });
  return { ...context, milk, coffee };
}

/** Returns the trips that Spending shows, in every currency. */
export async function listSpendingTrips(database) {
  const { currencies } = await getSpending(database, { now: database.getNow() });
  return currencies.flatMap(({ trips }) => trips);
}

/** Returns the names of a list's rows in alphabetical order, with "✓" after the checked ones. */
export async function describeRows(database, list) {
  const items = await listItems(database, list.id);
  return items.map(({ name, checked }) => (checked ? `${name} ✓` : name)).sort();
}
