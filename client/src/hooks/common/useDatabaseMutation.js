import { noop, useMutation, useQueryClient } from '@tanstack/react-query';
import { getErrorCode } from '../../database/core/errors.js';
import { showErrorToast } from '../../store/useToastStore.js';
import { useEventTranslation } from './useEventTranslation.js';
import { useServices } from './useServices.js';
import { useStableCallback } from './useStableCallback.js';

/** Returns the message for a failed write: a `RepositoryError` has its own, by its code. */
export function describeWriteError(error, t) {
  return t([`common:writeErrors.${getErrorCode(error)}`, 'common:saveFailed']);
}

function useMutationOptions(write, options) {
  const { database } = useServices();
  const t = useEventTranslation();
  return {
    mutationFn: (variables) => write(database, variables),
    onError: (error) => showErrorToast(describeWriteError(error, t)),
    ...options,
  };
}

/** Runs `write(database, variables)` as a mutation. By default a failure shows an error toast. */
export function useDatabaseMutation(write, options) {
  return useMutation(useMutationOptions(write, options));
}

/**
 * Returns only the `mutate` function of such a mutation, which keeps its identity. The caller does
 * not render when the write starts or ends.
 */
export function useDatabaseAction(write, options) {
  const queryClient = useQueryClient();
  const mutationOptions = useMutationOptions(write, options);
  return useStableCallback((variables) => {
    // `onError` has reported a failure.
    queryClient
      .getMutationCache()
      .build(queryClient, mutationOptions)
      .execute(variables)
      .catch(noop);
  });
}
