import { useTranslation } from 'react-i18next';
import { copyLostList, deleteLostList } from '../../database/sharing/lostLists.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useOpenList } from '../lists/useOpenList.js';

/** The two choices for a list that is no longer shared with this account. */
export function useLostListActions(lostListId) {
  const { t } = useTranslation('sharing');
  const openList = useOpenList();

  const copy = useExclusiveMutation(copyLostList, {
    onSuccess({ listId }) {
      openList(listId);
      showToast({ message: t('lost.kept') });
    },
  });
  const dismissal = useDatabaseMutation(deleteLostList);

  return {
    isCopying: copy.isPending,
    keepCopy: () => copy.mutate(lostListId),
    discardList: () => dismissal.mutate(lostListId),
  };
}
