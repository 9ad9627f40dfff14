import { addItems } from '@tallybag/client/src/database/items/addItems.js';
import { checkItem } from '@tallybag/client/src/database/items/checkItems.js';
import { updateRecord } from '@tallybag/client/src/database/core/records.js';
import { requireLiveRecord } from '@tallybag/client/src/database/core/recordTables.js';
import { createList } from '@tallybag/client/src/database/lists/lists.js';

/** Gives an item's price another currency than its list's, as a merge of two devices can. */
function setPriceCurrency(database, itemId, priceCurrency) {
  return database.write(async (transaction) => {
    const record = await requireLiveRecord(transaction, 'item', itemId);
    await updateRecord(transaction, 'item', record, { priceCurrency });
  });
}

/**
 * Creates `lists`, each `{ name, type?, budgetMinor?, currency?, items? }`, regardless of the free
 * limit. An item is an entry for `addItems` with an optional `checked`, `checkedAt` and
 * `priceCurrency`. Returns the lists.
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
    for (const [index, item] of items.entries()) {
      const { checked, checkedAt, priceCurrency } = entries[index];
      if (priceCurrency) {
        await setPriceCurrency(database, item.id, priceCurrency);
      }
      if (checked) {
        await checkItem(database, item.id, { now: checkedAt });
      }
    }
    createdLists.push(list);
  }
  return createdLists;
}
