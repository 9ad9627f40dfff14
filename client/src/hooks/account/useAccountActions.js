import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useSession } from './useSession.js';
import { useSyncEngine } from '../sync/useSync.js';

/** Returns what exists on this device alone, `{ listNames, changeCount }`, or undefined. */
export function useLocalOnlySummary() {
  const syncEngine = useSyncEngine();
  return useDatabaseQuery({
    queryKey: ['localOnlySummary'],
    tables: ['lists', 'items', 'purchases', 'categories', 'tombstones', 'uploaded_lists'],
    read: () => syncEngine.getLocalOnlySummary(),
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
export function useAccountDeletion({ onSuccess, onUnauthorized }) {
  const { t } = useTranslation('account');
  const session = useSession();
  return useMutation({
    mutationFn: (options) => session.deleteAccount(options),
    onSuccess() {
      showToast({ message: t('deletion.done') });
      onSuccess();
    },
    onError: (error) => error.status === 401 && onUnauthorized(),
  });
}

/** A mutation that copies or, with `{ shouldRemoveData: true }`, removes another account's data. */
export function useDataConsent({ onSuccess }) {
  const syncEngine = useSyncEngine();
  return useDatabaseMutation(
    (database, { shouldRemoveData }) =>
      shouldRemoveData ? syncEngine.removeOtherAccountData() : syncEngine.copyDataToAccount(),
    { onSuccess: () => onSuccess() },
  );
}
