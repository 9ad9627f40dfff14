import { reorderLists } from '../../database/lists/lists.js';
import { reorderSubset } from '../common/reorderIds.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { LIST_SUMMARIES_QUERY_KEY } from './useLists.js';

/** Returns the list summaries `lists` in Home's order, and `saveOrder(listIds)`. */
export function useListOrder(lists) {
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const storedOrder = [...listsById.keys()];
  const [order, saveOrder] = useOrderMutation({
    storedOrder,
    queryKey: LIST_SUMMARIES_QUERY_KEY,
    writeOrder: reorderLists,
  });
  // Sync can add or delete a list while an order is being written.
  const orderedLists = reorderSubset(storedOrder, order).map((listId) => listsById.get(listId));
  return { orderedLists, saveOrder };
}
