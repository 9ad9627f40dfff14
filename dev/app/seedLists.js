import { addItems } from '@tallybag/client/src/database/items/addItems.js';
import { checkItem } from '@tallybag/client/src/database/items/checkItems.js';
import { createList } from '@tallybag/client/src/database/lists/lists.js';

/**
 * Creates `lists`, each `{ name, type?, budgetMinor?, currency?, items? }`, regardless of the free
 * limit. An item is an entry for `addItems` with an optional `checked`. Returns the lists.
 */
export async function seedLists(database, lists) {
  const createdLists = [];
  for (const { items: entries = [], ...fields } of lists) {
    const list = await createList(
      database,
      { type: 'shopping', budgetMinor: null, currency: 'USD', ...fields },
      { isPro: true },
    );
    const { items } = await addItems(database, list.id, entries);
    for (const item of items.filter((_, index) => entries[index].checked)) {
      await checkItem(database, item.id);
    }
    createdLists.push(list);
  }
  return createdLists;
}
