import { keepDeletedOwnList } from '../sharing/lostLists.js';
import { moveEditsToCombinedItems } from './combinedItems.js';
import { keepEditedItems, pruneRemovedItems } from './removedItems.js';
import { confirmPushedChanges } from './unsentChanges.js';

/** Keeps the unsent changes that the `deletions` of a pull page are about to remove. */
export async function keepUnsentChanges(transaction, deletions) {
  await keepEditedItems(
    transaction,
    deletions.filter(({ type }) => type === 'item'),
  );
  for (const { id } of deletions.filter(({ type }) => type === 'list')) {
    await keepDeletedOwnList(transaction, id);
  }
}

/** Call after the last page of a pull. */
export async function settleUnsentChanges(transaction) {
  await pruneRemovedItems(transaction);
  await moveEditsToCombinedItems(transaction);
  await confirmPushedChanges(transaction);
}
