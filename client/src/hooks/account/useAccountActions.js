import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { summarizeLocalOnlyData } from '../../database/account/accountData.js';
import { PUSHED_TABLES } from '../../database/sync/pendingRecords.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useSession } from './useSession.js';

/** Returns what exists on this device alone, `{ listNames, changeCount }`, or undefined. */
export function useLocalOnlySummary() {
  return useDatabaseQuery({
    queryKey: ['localOnlySummary'],
    tables: [...PUSHED_TABLES, 'uploaded_lists', 'lost_lists'],
    read: summarizeLocalOnlyData,
    gcTime: 0,
  }).data;
}

/** A mutation that takes `{ shouldRemoveData }`. */
export function useSignOut({ onSuccess }) {
  const { t } = useTranslation('account');
  const session = useSession();
  return useDatabaseMutation((database, options) => session.signOut(options), {
    onSuccess() {
      showToast({ message: t('signOut.done') });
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
  const { localData } = useSession();
  return useDatabaseMutation(
    (database, { shouldRemoveData }) =>
      shouldRemoveData ? localData.removeOtherAccountData() : localData.copyDataToAccount(),
    { onSuccess: () => onSuccess() },
  );
}
