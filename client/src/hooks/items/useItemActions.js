import { formatItemName } from '@tallybag/common';
import { putItemInCart } from '../../database/items/cartItems.js';
import { deleteItem, moveItem, updateItem } from '../../database/items/items.js';
import { restoreEditedItem } from '../../database/items/reinsertItems.js';
import { showErrorToast } from '../../store/useToastStore.js';
import {
  describeWriteError,
  useDatabaseAction,
  useDatabaseMutation,
} from '../common/useDatabaseMutation.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useUndoToast } from '../common/useUndoToast.js';

/** Returns `deleteItem(item)`, which offers Undo and keeps its identity between renders. */
export function useDeleteItem() {
  const t = useEventTranslation('items');
  const showUndoToast = useUndoToast();
  return useDatabaseAction((database, item) => deleteItem(database, item.id), {
    onSuccess({ isDeleted, undoToken }, { name }) {
      // The second tap of a double tap deletes nothing, and must not replace the first one's Undo.
      if (isDeleted) {
        const message = t('toasts.deleted', { name: formatItemName(name) });
        showUndoToast(message, undoToken, { isDeletion: true });
      }
    },
  });
}

/** A mutation that takes `{ itemId, changes }`. */
export function useUpdateItem() {
  return useDatabaseMutation((database, { itemId, changes }) =>
    updateItem(database, itemId, changes),
  );
}

/** As `useUpdateItem`, and calls `onMissing(changes)` instead of failing if the item is deleted. */
export function useSaveItem({ onMissing }) {
  const t = useEventTranslation();
  return useDatabaseMutation(
    (database, { itemId, changes }) => updateItem(database, itemId, changes),
    {
      onError(error, { changes }) {
        if (error.code === 'not_found') {
          onMissing(changes);
        } else {
          showErrorToast(describeWriteError(error, t));
        }
      },
    },
  );
}

/** A mutation that takes `{ item, changes }`, where `item` is the row before its deletion. */
export function useRestoreItem() {
  return useDatabaseMutation((database, { item, changes }) =>
    restoreEditedItem(database, item, changes),
  );
}

/** As `useUpdateItem`, and checks the item too, under the selected store of its list. */
export function usePutItemInCart({ selectedStore }) {
  return useDatabaseMutation((database, { itemId, changes }) =>
    putItemInCart(database, itemId, changes, { selectedStore }),
  );
}

/** Returns `moveItem({ item, targetList })`, which offers Undo. */
export function useMoveItem() {
  const t = useEventTranslation('items');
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
