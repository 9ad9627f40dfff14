import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { checkItem, uncheckItem } from '../../database/items/checkItems.js';
import { showToast } from '../../store/useToastStore.js';
import { useDatabaseMutation } from '../common/useDatabaseMutation.js';
import { useFormatters } from '../common/useFormatters.js';
import { useServices } from '../common/useServices.js';
import { getItemsQueryKey } from './useItems.js';

function writeToggle(database, item) {
  return item.checked ? uncheckItem(database, item.id) : checkItem(database, item.id);
}

/**
 * Returns `toggleItem(item)`, which keeps its identity between renders. The row and the total
 * change before the write finishes, and return to the stored state if it fails.
 */
export function useToggleItem(list) {
  const { t } = useTranslation('items');
  const { formatMoney } = useFormatters(list.currency);
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const queryKey = getItemsQueryKey(list.id);

  function showOverBudgetToast(item, overBudgetMinor) {
    showToast({
      message: t('toasts.overBudget', { amount: formatMoney(overBudgetMinor) }),
      icon: 'alert-circle',
      action: {
        label: t('common:undo'),
        onPress: () => mutation.mutate({ ...item, checked: true }),
      },
    });
  }

  const mutation = useDatabaseMutation(writeToggle, {
    async onMutate({ id, checked }) {
      haptics.playLightImpact();
      const changes = { checked: !checked, checkedAt: checked ? null : Date.now() };
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (items) =>
        items?.map((item) => (item.id === id ? { ...item, ...changes } : item)),
      );
    },
    onSuccess(result, item) {
      const messageKey = item.checked ? 'row.unchecked' : 'row.checked';
      AccessibilityInfo.announceForAccessibility(t(messageKey, { name: item.name }));
      if (!item.checked && result.overBudgetMinor !== null) {
        showOverBudgetToast(item, result.overBudgetMinor);
      }
    },
    onSettled() {
      // A write that failed or changed nothing notifies no subscriber, so nothing else refetches.
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    },
  });

  return mutation.mutate;
}
