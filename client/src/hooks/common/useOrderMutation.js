import { useQueryClient } from '@tanstack/react-query';
import { useDatabaseMutation } from './useDatabaseMutation.js';

/**
 * Returns `[order, saveOrder]`. `order` is the one being written until the query `queryKey` has
 * read it back, so that rows move at once, and `storedOrder` otherwise.
 */
export function useOrderMutation({ storedOrder, queryKey, writeOrder }) {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useDatabaseMutation(writeOrder, {
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
  return [isPending ? variables : storedOrder, mutate];
}
