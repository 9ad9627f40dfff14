import { writeUndoable } from '../core/undo.js';
import { addEntry } from './addItems.js';
import { recordCheck } from './checkItems.js';
import { requireItemGroup } from './itemRows.js';
import { editItem } from './items.js';

/** Applies `changes` to a row and checks it, in one transaction. */
export function putItemInCart(database, itemId, changes, { selectedStore } = {}) {
  return database.write(async (transaction) => {
    const row = await editItem(transaction, itemId, changes);
    await recordCheck(transaction, row.id, { selectedStore });
  });
}

/** As `addItem`, and checks the row in the same transaction. */
export function addItemToCart(database, listId, entry) {
  return writeUndoable(database, async (transaction) => {
    const result = await addEntry(transaction, listId, entry);
    await recordCheck(transaction, result.item.id);
    const { row } = await requireItemGroup(transaction, result.item.id);
    return { ...result, item: row };
  });
}
