import { LIMITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { clearDoneItems, uncheckAllItems } from '../../database/items/checkItems.js';
import { deleteList, duplicateList } from '../../database/lists/lists.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useListCreation } from './useListLimit.js';
import { useOpenList } from './useOpenList.js';
import { useUndoToast } from '../common/useUndoToast.js';

const RESET_ACTIONS = { uncheckAll: uncheckAllItems, clearDone: clearDoneItems };

/** Returns `deleteList(list)`, which offers Undo. */
export function useDeleteList() {
  const { t } = useTranslation('lists');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation((database, list) => deleteList(database, list.id), {
    onSuccess: ({ undoToken }, list) =>
      showUndoToast(t('delete.done', { name: list.name }), undoToken, { isDeletion: true }),
  }).mutate;
}

/** Returns `resetList(action)` for the action 'uncheckAll' or 'clearDone', which offers Undo. */
export function useResetList(listId) {
  const { t } = useTranslation('lists');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation((database, action) => RESET_ACTIONS[action](database, listId), {
    onSuccess: ({ itemCount, undoToken }, action) =>
      showUndoToast(t(`actions.${action}.done`, { count: itemCount }), undoToken),
  }).mutate;
}

/** Returns `duplicateList(list)`, which opens the copy. */
export function useDuplicateList() {
  const { t } = useTranslation('lists');
  const openList = useOpenList();

  function createCopy(database, list, options) {
    const copyName = t('actions.copyName', { name: list.name });
    const name = copyName.length <= LIMITS.listNameLength ? copyName : list.name;
    return duplicateList(database, list.id, { name }, options);
  }

  return useListCreation(createCopy, {
    onSuccess(copy) {
      openList(copy.id);
      showToast({ message: t('actions.duplicated') });
    },
  }).mutate;
}
