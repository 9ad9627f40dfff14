import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../store/useToastStore.js';
import { useServices } from './useServices.js';

/** Runs `write(database, variables)` as a mutation. By default a failure shows an error toast. */
export function useDatabaseMutation(write, options = {}) {
  const { database } = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (variables) => write(database, variables),
    onError: () => showErrorToast(t('saveFailed')),
    ...options,
  });
}
