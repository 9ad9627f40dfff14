import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../database/core/errors.js';
import { showErrorToast } from '../../store/useToastStore.js';
import { useServices } from './useServices.js';

/** Returns the message for a failed write: a `RepositoryError` has its own, by its code. */
export function describeWriteError(error, t) {
  return t([`common:writeErrors.${getErrorCode(error)}`, 'common:saveFailed']);
}

/** Runs `write(database, variables)` as a mutation. By default a failure shows an error toast. */
export function useDatabaseMutation(write, options = {}) {
  const { database } = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (variables) => write(database, variables),
    onError: (error) => showErrorToast(describeWriteError(error, t)),
    ...options,
  });
}
