import { formatItemName } from '@tallybag/common';
import {
  discardRemovedItems,
  listRemovedItems,
  restoreRemovedItems,
} from '../../database/sync/removedItems.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/** Returns the `names` of a list's items that are offered back, and the two answers to the offer. */
export function useRemovedItems(listId) {
  const { data: items = [] } = useDatabaseQuery({
    queryKey: ['removedItems', listId],
    tables: ['removed_items'],
    read: (database) => listRemovedItems(database, listId),
  });
  // The rows move into the place of the offer.
  const options = { onMutate: absorbSecondTap };
  const restoreItems = useDatabaseAction(restoreRemovedItems, options);
  const discardItems = useDatabaseAction(discardRemovedItems, options);
  const ids = items.map(({ id }) => id);

  return {
    names: [...new Set(items.map(({ name }) => formatItemName(name)))],
    restoreItems: () => restoreItems(ids),
    discardItems: () => discardItems(ids),
  };
}
