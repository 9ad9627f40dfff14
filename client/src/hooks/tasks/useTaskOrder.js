import { reorderTasks } from '../../database/tasks/taskOrder.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { getItemsQueryKey } from '../items/useItems.js';

/** Returns `[order, saveOrder]` for the ids of a list's undated tasks. */
export function useTaskOrder(listId, storedOrder) {
  const queryKey = getItemsQueryKey(listId);
  return useOrderMutation({ storedOrder, queryKey, writeOrder: reorderTasks });
}
