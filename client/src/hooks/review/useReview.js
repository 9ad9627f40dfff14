import { useCallback, useState } from 'react';
import {
  appendTypedRows,
  applyRowChanges,
  convertToEntry,
  createReviewRows,
  hasUserChoice,
  mergeReviewRows,
  restoreSkippedRow,
} from './reviewRows.js';
import { useRereading } from './useRereading.js';

/** The rows of an AI `result`, as they are read and edited for the list `target`. */
export function useReview({ result, target }) {
  const createRows = useCallback(
    (reading) => createReviewRows(reading, { source: result.input.kind, now: Date.now() }),
    [result],
  );
  const [rows, setRows] = useState(() => createRows(result.reading));
  const mergeReading = useCallback(
    (reading) => setRows((oldRows) => mergeReviewRows(oldRows, createRows(reading))),
    [createRows],
  );
  const rereading = useRereading({ result, target, onReading: mergeReading });

  const updateRow = useCallback((rowId, update) => {
    setRows((currentRows) => currentRows.map((row) => (row.id === rowId ? update(row) : row)));
  }, []);
  const toggleRow = useCallback(
    (rowId) => updateRow(rowId, (row) => ({ ...row, isSelected: !row.isSelected })),
    [updateRow],
  );

  const { currency } = target;
  const itemRows = rows.filter(({ isSkipped }) => !isSkipped);
  const selectedRows = itemRows.filter(({ isSelected }) => isSelected);
  const isAllSelected = selectedRows.length === itemRows.length;

  return {
    rows,
    itemRows,
    rereading,
    isAllSelected,
    hasSelection: selectedRows.length > 0,
    hasChoices: rows.some(hasUserChoice),
    getSelectedEntries: () => selectedRows.map((row) => convertToEntry(row, currency)),
    toggleRow,
    toggleAllRows: () =>
      setRows(rows.map((row) => (row.isSkipped ? row : { ...row, isSelected: !isAllSelected }))),
    editRow: (rowId, changes) => updateRow(rowId, (row) => applyRowChanges(row, changes, currency)),
    restoreRow: (rowId) => updateRow(rowId, restoreSkippedRow),
    addTypedRows: (entries) => setRows((oldRows) => appendTypedRows(oldRows, entries, currency)),
  };
}
