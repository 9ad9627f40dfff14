import { calculateListTotals } from '@tallybag/common';
import { useEffect, useEffectEvent, useRef } from 'react';
import { dismissToast, showToast } from '../../store/useToastStore.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useFormatters } from '../common/useFormatters.js';

function findCheckedItem(items, itemId) {
  return items.find((item) => item.id === itemId && item.checked);
}

/**
 * Shows a toast when any change takes Spent over the budget, and hides it when Spent drops.
 * `toggle` is the result of `useToggleItem`: a check made with it can be undone from the toast.
 */
export function useOverBudgetToast(list, items, { toggleItem, toggledItemId, isSaving }) {
  const t = useEventTranslation('items');
  const { formatMoney } = useFormatters(list.currency);
  const previousItemsRef = useRef(items);
  const toastRef = useRef(null);

  function showOverBudgetToast(excessMinor, checkedItem) {
    toastRef.current = showToast({
      message: t('toasts.overBudget', { amount: formatMoney(excessMinor) }),
      icon: 'alert-circle',
      action: checkedItem && { label: t('common:undo'), onPress: () => toggleItem(checkedItem) },
    });
  }

  const handleItemsChange = useEffectEvent((oldItems, newItems) => {
    const budgetMinor = list.budgetMinor ?? Infinity;
    const oldSpentMinor = calculateListTotals(list, oldItems).spentMinor;
    const newSpentMinor = calculateListTotals(list, newItems).spentMinor;

    if (oldSpentMinor <= budgetMinor && newSpentMinor > budgetMinor) {
      const wasChecked = findCheckedItem(oldItems, toggledItemId);
      const checkedItem = wasChecked ? null : findCheckedItem(newItems, toggledItemId);
      showOverBudgetToast(newSpentMinor - budgetMinor, checkedItem);
    } else if (newSpentMinor < oldSpentMinor) {
      dismissToast(toastRef.current);
    }
  });

  useEffect(() => {
    // A check is shown before it is stored, and may still fail.
    if (!isSaving) {
      handleItemsChange(previousItemsRef.current, items);
      previousItemsRef.current = items;
    }
  }, [isSaving, items]);
}
