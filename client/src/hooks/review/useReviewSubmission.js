import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { addItems } from '../../database/items/addItems.js';
import { listItems } from '../../database/items/items.js';
import { createListWithItems, deleteList } from '../../database/lists/lists.js';
import { useReviewStore } from '../../store/useReviewStore.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useListCreation } from '../lists/useListLimit.js';
import { useOpenList } from '../lists/useOpenList.js';
import { useUndoToast } from '../common/useUndoToast.js';

async function createTargetList(database, { target: { name, type, currency }, rows }, options) {
  const fields = { name, type, currency, budgetMinor: null };
  const list = await createListWithItems(database, fields, rows, options);
  return { list, items: await listItems(database, list.id) };
}

/** Returns the function that undoes the creation of a list: it deletes it and shows Home. */
function useListCreationUndo() {
  const { t } = useTranslation('lists');
  const rootNavigation = useContext(NavigationContainerRefContext);
  const showUndoToast = useUndoToast();

  return useDatabaseMutation((database, list) => deleteList(database, list.id), {
    onMutate: () => rootNavigation.navigate('Tabs', { screen: 'Lists' }, { pop: true }),
    onSuccess: ({ undoToken }, { name }) => showUndoToast(t('delete.done', { name }), undoToken),
  }).mutate;
}

/** `addRows(target, rows)` writes in one transaction, calls `onSaved`, then opens the list. */
export function useReviewSubmission({ onSaved }) {
  const { t } = useTranslation('ai');
  const openList = useOpenList();
  const showUndoToast = useUndoToast();
  const undoListCreation = useListCreationUndo();
  // A second tap can arrive before the button renders as busy.
  const isSubmitted = useRef(false);

  function closeReview(listId) {
    onSaved();
    useReviewStore.setState({ result: null });
    openList(listId);
  }

  const addMutation = useDatabaseMutation(
    (database, { target, rows }) => addItems(database, target.id, rows),
    {
      onSuccess({ items, undoToken }, { target }) {
        closeReview(target.id);
        showUndoToast(t('review.added', { count: items.length }), undoToken);
      },
    },
  );

  const createMutation = useListCreation(createTargetList, {
    onSuccess({ list, items }) {
      closeReview(list.id);
      showToast({
        message: t('review.created', { count: items.length }),
        action: { label: t('common:undo'), onPress: () => undoListCreation(list) },
      });
    },
  });

  function addRows(target, rows) {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    const mutation = target.id ? addMutation : createMutation;
    mutation.mutate({ target, rows }, { onError: () => (isSubmitted.current = false) });
  }

  const isSaving = [addMutation, createMutation].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );
  return { addRows, isSaving };
}
