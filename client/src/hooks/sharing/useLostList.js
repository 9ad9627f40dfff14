import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../store/useToastStore.js';
import { useOpenList } from '../lists/useOpenList.js';
import { useSyncEngine } from '../sync/useSync.js';

/** The two choices for a list that is no longer shared with this account. */
export function useLostList(lostListId) {
  const { t } = useTranslation('sharing');
  const syncEngine = useSyncEngine();
  const openList = useOpenList();
  const onError = () => showErrorToast(t('common:saveFailed'));

  const copy = useMutation({
    mutationFn: () => syncEngine.keepPrivateCopy(lostListId),
    onSuccess({ listId }) {
      openList(listId);
      showToast({ message: t('lost.kept') });
    },
    onError,
  });
  const dismissal = useMutation({
    mutationFn: () => syncEngine.dismissLostList(lostListId),
    onError,
  });

  return {
    isCopying: copy.isPending,
    keepCopy: () => copy.mutate(),
    discard: () => dismissal.mutate(),
  };
}
