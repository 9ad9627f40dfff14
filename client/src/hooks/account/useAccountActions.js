import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { summarizeLocalOnlyData } from '../../database/account/accountData.js';
import { PUSHED_TABLES } from '../../database/sync/pendingRecords.js';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useServices } from '../common/useServices.js';
import { useErrorMessage } from './useErrorMessage.js';
import { useRequestErrorHandler } from './useRequestErrorHandler.js';
import { useSession } from './useSession.js';

/** Returns what exists on this device alone, as `summarizeLocalOnlyData` does, or undefined. */
export function useLocalOnlySummary() {
  return useDatabaseQuery({
    queryKey: ['localOnlySummary'],
    tables: [...PUSHED_TABLES, 'uploaded_lists', 'lost_lists', 'removed_items'],
    read: summarizeLocalOnlyData,
    gcTime: 0,
  }).data;
}

/** A mutation that takes `{ shouldRemoveData }`. */
export function useSignOut({ onSuccess }) {
  const { t } = useTranslation('account');
  const session = useSession();
  return useDatabaseMutation((database, options) => session.signOut(options), {
    onSuccess({ isDataRemoved }, { shouldRemoveData }) {
      const isRemovalSkipped = shouldRemoveData && !isDataRemoved;
      showToast({ message: t(isRemovalSkipped ? 'signOut.notRemoved' : 'signOut.done') });
      onSuccess();
    },
  });
}

/** A mutation that takes `{ shouldRemoveData }`. */
export function useAccountDeletion({ onSuccess, onError }) {
  const { t } = useTranslation('account');
  const session = useSession();
  return useMutation({
    mutationFn: (options) => session.deleteAccount(options),
    onSuccess() {
      showToast({ message: t('deletion.done') });
      onSuccess();
    },
    onError,
  });
}

/** A mutation that copies or, with `{ shouldRemoveData: true }`, removes another account's data. */
export function useDataConsent({ onSuccess }) {
  const session = useSession();
  return useDatabaseMutation((database, options) => session.resolveConsent(options), {
    onSuccess: () => onSuccess(),
  });
}

export function useOtherDevicesSignOut() {
  const { apiClient } = useServices();
  const getErrorMessage = useErrorMessage();
  const handleRequestError = useRequestErrorHandler({
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
  return useMutation({
    mutationFn: () => apiClient.auth.signOutOthers(),
    // There is no retry after a sign-in, because it may be to a different account.
    onError: (error) => handleRequestError(error),
  });
}
