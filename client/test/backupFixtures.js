import { createDatabaseWithItem, DAY_MS } from './databaseFixtures.js';
import { addItem } from '../src/database/items/addItems.js';
import { exportBackup } from '../src/database/backup/exportBackup.js';
import { createCategory } from '../src/database/categories/categories.js';
import { checkItem } from '../src/database/items/checkItems.js';
import { updateList } from '../src/database/lists/lists.js';
import { setSetting } from '../src/database/core/settings.js';

export const NO_CHANGES = {
  listCount: 0,
  itemCount: 0,
  purchaseCount: 0,
  categoryCount: 0,
  preferenceCount: 0,
  tripCount: 0,
};

/** Returns a database of account A with a list, checked Milk and open Honey, and its backup. */
export async function createBackedUpDatabase() {
  const context = await createDatabaseWithItem({ unitPriceMinor: 120 }, { budgetMinor: 5000 });
  const { database, clock, list, item } = context;
  await setSetting(database, 'dataAccountId', 'account-a');
  const category = await createCategory(database, { label: 'Market', icon: '🧺' });
  await updateList(database, list.id, { categoryOrder: [category.id, 'dairy'] });
  await addItem(database, list.id, { name: 'Honey', categoryId: category.id });
  await checkItem(database, item.id);
  const text = await exportBackup(database);
  clock.now += DAY_MS;
  return { ...context, category, text };
}

export async function readContent(database) {
  const { lists, items, purchases, categories } = JSON.parse(await exportBackup(database));
  return { lists, items, purchases, categories };
}
