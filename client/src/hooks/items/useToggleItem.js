import { useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { checkItem, uncheckItem } from '../../database/items/checkItems.js';
import { absorbSecondTap } from '../../store/useDoubleTapStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useServices } from '../common/useServices.js';
import { useStableCallback } from '../common/useStableCallback.js';
import { getItemsQueryKey } from './useItems.js';

/**
 * Returns `toggleItem(item)`, which keeps its identity between renders, the last `toggledItemId`
 * and `isSaving`. The row and the total change before the write finishes, and return to the stored
 * state if it fails. A double tap toggles once.
 */
export function useToggleItem(list) {
  const t = useEventTranslation('items');
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getItemsQueryKey(list.id);

  const writeToggle = (database, { id, checked }) =>
    checked
      ? uncheckItem(database, id)
      : checkItem(database, id, { selectedStore: list.selectedStore });

  const mutation = useDatabaseMutation(writeToggle, {
    onSuccess(_, item) {
      const messageKey = item.checked ? 'row.unchecked' : 'row.checked';
      AccessibilityInfo.announceForAccessibility(t(messageKey, { name: item.name }));
    },
    onSettled() {
      // A write that failed or changed nothing notifies no subscriber, so nothing else refetches.
      return queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    },
  });

  const toggleItem = useStableCallback((toggledItem) => {
    const { id, checked } = toggledItem;
    const changes = { checked: !checked, checkedAt: checked ? null : Date.now() };
    // Not in `onMutate`, which runs after the press has rendered, and so would render twice.
    queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (items) =>
      items?.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
    mutation.mutate(toggledItem);
    absorbSecondTap();
    haptics.playLightImpact();
  });

  return {
    toggleItem,
    toggledItemId: mutation.variables?.id,
    isSaving: mutation.isPending,
  };
}
