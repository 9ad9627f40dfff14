import { getProductKey } from '@tallybag/common';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useItems } from '../items/useItems.js';
import { useLocale } from '../common/useLocale.js';
import {
  applyRowChanges,
  createReviewRows,
  hasForeignPrice,
  removeForeignPrice,
} from './reviewRows.js';

/** The rows of an AI `result` and their `target`: one of `lists`, or a new list with a null id. */
export function useReview({ result, lists }) {
  const { t } = useTranslation('ai');
  const locale = useLocale();
  const [rows, setRows] = useState(() => createReviewRows(result));
  const [hasEdits, setHasEdits] = useState(false);
  const [targetListId, setTargetListId] = useState(result.listId);
  const [newList, setNewList] = useState(() => ({
    id: null,
    name: t('review.defaultListName', {
      date: new Date().toLocaleDateString(locale, { month: 'short', day: 'numeric' }),
    }),
    type: lists.find(({ id }) => id === result.listId)?.type ?? 'shopping',
    currency: result.currency,
  }));
  const target = lists.find(({ id }) => id === targetListId) ?? newList;
  const targetItems = useItems(target.id);

  const duplicateNames = useMemo(() => {
    const openItems = (targetItems ?? []).filter(({ checked }) => !checked);
    const openNames = new Set(openItems.map(({ name }) => getProductKey(name)));
    return new Set(
      rows.map(({ name }) => name).filter((name) => openNames.has(getProductKey(name))),
    );
  }, [rows, targetItems]);

  const updateRow = useCallback((rowId, update) => {
    setRows((currentRows) => currentRows.map((row) => (row.id === rowId ? update(row) : row)));
  }, []);
  const toggleRow = useCallback(
    (rowId) => updateRow(rowId, (row) => ({ ...row, isSelected: !row.isSelected })),
    [updateRow],
  );

  function editRow(rowId, changes) {
    updateRow(rowId, (row) => applyRowChanges(row, changes, target.currency));
    setHasEdits(hasEdits || Object.keys(changes).length > 0);
  }

  const targetRows = rows.map((row) => removeForeignPrice(row, target.currency));
  const selectedRows = targetRows.filter(({ isSelected }) => isSelected);
  const isAllSelected = selectedRows.length === rows.length;

  return {
    rows: targetRows,
    selectedRows,
    duplicateNames,
    target,
    hasEdits,
    isAllSelected,
    hasForeignPrices: rows.some((row) => hasForeignPrice(row, target.currency)),
    toggleRow,
    editRow,
    toggleAllRows: () => setRows(rows.map((row) => ({ ...row, isSelected: !isAllSelected }))),
    selectTarget: (list) => setTargetListId(list?.id),
    editNewList: (changes) => setNewList({ ...newList, ...changes }),
  };
}
