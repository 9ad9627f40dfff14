import { formatItemName } from '@tallybag/common';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { addItem, addItems } from '../../database/items/addItems.js';
import { addItemToCart } from '../../database/items/cartItems.js';
import { useAiCategorization } from '../ai/useAiCategorization.js';
import { useDatabaseAction } from '../common/useDatabaseMutation.js';
import { useEventTranslation } from '../common/useEventTranslation.js';
import { useFormatters } from '../common/useFormatters.js';
import { useUndoToast } from '../common/useUndoToast.js';
import { getItemsQueryKey } from '../items/useItems.js';

async function writeEntries(database, listId, { entries, isInCart }) {
  if (entries.length > 1) {
    return { ...(await addItems(database, listId, entries)), outcome: 'addedSeveral' };
  }
  const writeEntry = isInCart ? addItemToCart : addItem;
  const { item, outcome, undoToken } = await writeEntry(database, listId, entries[0]);
  return { items: [item], outcome: isInCart ? 'inCart' : outcome, undoToken };
}

/** Returns `rows` with `addedRows`, which replace the rows that they joined or put back. */
function mergeRows(rows, addedRows) {
  const addedKeys = new Set(addedRows.map(({ rowKey }) => rowKey));
  return [...rows.filter(({ rowKey }) => !addedKeys.has(rowKey)), ...addedRows].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

/**
 * Returns `addEntries({ entries, isInCart, skippedNames })`, which reports its outcome, and the
 * `addedItemId`. `skippedNames` are the ticked items and headings, which are not among `entries`.
 * `onAdded(item)` receives the first row that was added to.
 * `onPriceNeeded(itemId)` is called for an item that went in the cart without a typed price.
 */
export function useAddEntries(list, { onAdded, onPriceNeeded, onError }) {
  const t = useEventTranslation('items');
  const { formatAmount } = useFormatters(list.currency);
  const queryClient = useQueryClient();
  const showUndoToast = useUndoToast();
  const categorizeItem = useAiCategorization(list);
  const [addedItemId, setAddedItemId] = useState(null);

  function reportOutcome({ items, outcome, undoToken }, { entries, skippedNames }) {
    const message = t(`quickAdd.${outcome}`, {
      name: formatItemName(items[0].name),
      amount: formatAmount(items[0]),
      count: items.length,
    });
    const price = entries.find((entry) => entry.foreignPrice)?.foreignPrice;
    const warnings = [
      price && t('quickAdd.foreignPrice', { price, currency: list.currency }),
      skippedNames.length > 0 && t('quickAdd.leftOut', { names: skippedNames.join(', ') }),
    ].filter(Boolean);
    if (warnings.length > 0) {
      showUndoToast(`${message}. ${warnings.join(' ')}`, undoToken);
    } else if (outcome === 'created') {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showUndoToast(message, undoToken);
    }
  }

  const addEntries = useDatabaseAction(
    (database, variables) => writeEntries(database, list.id, variables),
    {
      onSuccess(result, variables) {
        const [item] = result.items;
        // The stored rows show before the whole list has been read again.
        queryClient.setQueryData(
          getItemsQueryKey(list.id),
          (rows) => rows && mergeRows(rows, result.items),
        );
        setAddedItemId(item.id);
        onAdded(item);
        reportOutcome(result, variables);
        if (variables.isInCart && (item.unitPriceMinor === null || item.isPriceRecalled)) {
          onPriceNeeded(item.id);
        }
        if (result.outcome === 'created' && item.source === 'manual') {
          categorizeItem(item);
        }
      },
      onError,
    },
  );

  return { addEntries, addedItemId };
}
