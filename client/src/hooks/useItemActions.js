import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { checkItem, uncheckItem } from '../database/checkItems.js';
import { deleteItem, moveItem, updateItem } from '../database/items.js';
import { showToast } from '../store/useToastStore.js';
import { useDatabaseMutation } from './useDatabaseMutation.js';
import { useFormatters } from './useFormatters.js';
import { useUndoToast } from './useUndoToast.js';

/** Returns `toggleItem(item)` and `deleteItem(item)`. Both keep their identity between renders. */
export function useItemActions(list) {
  const { t } = useTranslation('items');
  const { formatMoney } = useFormatters(list.currency);
  const showUndoToast = useUndoToast();

  const { mutate: uncheck } = useDatabaseMutation(
    (database, item) => uncheckItem(database, item.id),
    {
      onSuccess: (result, { name }) =>
        AccessibilityInfo.announceForAccessibility(t('row.unchecked', { name })),
    },
  );

  const { mutate: check } = useDatabaseMutation((database, item) => checkItem(database, item.id), {
    onSuccess({ overBudgetMinor }, item) {
      AccessibilityInfo.announceForAccessibility(t('row.checked', { name: item.name }));
      if (overBudgetMinor !== null) {
        showToast({
          message: t('toasts.overBudget', { amount: formatMoney(overBudgetMinor) }),
          icon: 'alert-circle',
          action: { label: t('common:undo'), onPress: () => uncheck(item) },
        });
      }
    },
  });

  const { mutate: remove } = useDatabaseMutation(
    (database, item) => deleteItem(database, item.id),
    {
      onSuccess({ isDeleted, undoToken }, { name }) {
        // The second tap of a double tap deletes nothing, and must not replace the first one's Undo.
        if (isDeleted) {
          showUndoToast(t('toasts.deleted', { name }), undoToken);
        }
      },
    },
  );

  return useMemo(
    () => ({
      deleteItem: remove,
      toggleItem(item) {
        Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        if (item.checked) {
          uncheck(item);
        } else {
          check(item);
        }
      },
    }),
    [check, remove, uncheck],
  );
}

/** A mutation that takes `{ itemId, changes }`. */
export function useUpdateItem() {
  return useDatabaseMutation((database, { itemId, changes }) =>
    updateItem(database, itemId, changes),
  );
}

/** Returns `moveItem({ item, targetList })`, which offers Undo. */
export function useMoveItem() {
  const { t } = useTranslation('items');
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(
    (database, { item, targetList }) => moveItem(database, item.id, targetList.id),
    {
      onSuccess({ isPriceCleared, undoToken }, { targetList }) {
        const messageKey = isPriceCleared ? 'toasts.movedWithoutPrice' : 'toasts.moved';
        showUndoToast(
          t(messageKey, { listName: targetList.name, currency: targetList.currency }),
          undoToken,
        );
      },
    },
  ).mutate;
}
