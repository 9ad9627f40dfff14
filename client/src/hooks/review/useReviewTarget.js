import { LIMITS } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateLocale } from '../common/useDateLocale.js';
import { useSelectedStore } from '../stores/useSelectedStore.js';

function findTitle({ entries }) {
  const title = entries.find(({ skipReason }) => skipReason === 'title')?.name;
  // The cut must not leave half of a surrogate pair.
  return title
    ?.slice(0, LIMITS.listNameLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** The list that receives the rows of `result`: one of `lists`, or a new list with a null id. */
export function useReviewTarget({ result, lists }) {
  const { t } = useTranslation('ai');
  const locale = useDateLocale();
  const [listId, setListId] = useState(result.listId);
  const [isEdited, setIsEdited] = useState(false);
  const [newList, setNewList] = useState(() => {
    const date = new Date().toLocaleDateString(locale, { month: 'short', day: 'numeric' });
    const { listType: type, currency } = result.reading;
    const name = findTitle(result.reading) ?? t('review.defaultListName', { date });
    return { id: null, name, type, currency, budgetMinor: null };
  });
  const existingList = lists.find(({ id }) => id === listId);
  const selectedStore = useSelectedStore(existingList?.id);

  function selectList(list) {
    setListId(list?.id);
    // The new list replaces a deleted one, and must then suit the rows as they were read.
    if (list) {
      setNewList({ ...newList, type: list.type, currency: list.currency });
    }
  }

  function editNewList(changes) {
    setListId(undefined);
    setNewList({ ...newList, ...changes });
    setIsEdited(isEdited || changes.name !== newList.name || changes.type !== newList.type);
  }

  return {
    list: existingList ?? newList,
    selectedStore,
    isDeleted: Boolean(listId) && !existingList,
    isChanged: isEdited || listId !== result.listId,
    selectList,
    editNewList,
  };
}
