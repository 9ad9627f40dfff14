import { calculateSpentReduction, calculateTotals, isBoughtOnce } from '@tallybag/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reactivateItems } from '../../database/restock/reactivateItems.js';
import { getReactivations } from '../../database/restock/reactivations.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns `{ suggestions, hasHistory }`, or undefined while loading. */
export function useReactivationSuggestions(list) {
  const { data, isFetchedAfterMount } = useDatabaseQuery({
    queryKey: ['reactivations', list.id],
    // They are read once per opening, so that a sync does not move rows during the selection.
    tables: [],
    read: (database) => getReactivations(database, list, { now: Date.now() }),
    refetchOnMount: 'always',
  });
  return isFetchedAfterMount ? data : undefined;
}

/** Holds the selection among `suggestions`, at first all of them, and reactivates it. */
export function useReactivation({ list, items, suggestions, onDone }) {
  const { t } = useTranslation('restock');
  const showUndoToast = useUndoToast();
  const allNames = suggestions.map((suggestion) => suggestion.normalizedName);
  const [selectedNames, setSelectedNames] = useState(() => new Set(allNames));
  const isSelected = (suggestion) => selectedNames.has(suggestion.normalizedName);
  const selection = suggestions.filter(isSelected);
  const isAllSelected = selection.length === suggestions.length;
  const hasOnceSelection = selection.some(isBoughtOnce);

  const mutation = useDatabaseMutation(
    (database) =>
      reactivateItems(database, list.id, selection, { selectedStore: list.selectedStore }),
    {
      onSuccess(result) {
        onDone();
        // The second tap of a double tap adds nothing, and must not replace the first one's Undo.
        if (result.items.length > 0) {
          showUndoToast(t('reactivation.done', { count: result.items.length }), result.undoToken);
        }
      },
    },
  );

  function toggleSuggestion({ normalizedName }) {
    const names = new Set(selectedNames);
    if (names.has(normalizedName)) {
      names.delete(normalizedName);
    } else {
      names.add(normalizedName);
    }
    setSelectedNames(names);
  }

  /** Deselects the things bought only once, or selects them all if none is selected. */
  function toggleOnceGroup() {
    const nextSelection = suggestions.filter((suggestion) =>
      isBoughtOnce(suggestion) ? !hasOnceSelection : isSelected(suggestion),
    );
    setSelectedNames(new Set(nextSelection.map((suggestion) => suggestion.normalizedName)));
  }

  return {
    selectedCount: selection.length,
    estimate: calculateTotals(selection),
    spentReductionMinor: calculateSpentReduction(list, items, selection),
    hasOnceSelection,
    isAllSelected,
    isSelected,
    isSaving: mutation.isPending,
    toggleOnceGroup,
    toggleSuggestion,
    toggleAll: () => setSelectedNames(new Set(isAllSelected ? [] : allNames)),
    reactivateSelection: () => mutation.mutate(),
  };
}
