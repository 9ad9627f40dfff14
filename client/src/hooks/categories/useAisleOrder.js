import { groupByCategory, groupCategories, sortCategories } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { updateList } from '../../database/lists/lists.js';
import { setStoreAisleOrder } from '../../database/stores/itemStores.js';
import { showToast } from '../../store/useToastStore.js';
import { useCategories } from './useCategories.js';
import { moveAisle } from './moveAisle.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { getListQueryKey } from '../lists/useLists.js';
import { STORE_AISLE_ORDERS_QUERY_KEY, useStoreAisleOrder } from '../stores/useStoreAisleOrder.js';

/** Returns the user's categories and those that `items` carry, each with its `itemCount`. */
function countItemsByCategory(items, { categories, getCategory }) {
  const sections = groupByCategory(items, { getCategory, categoryOrder: null });
  return groupCategories([
    ...sections.map(({ items, ...category }) => ({ ...category, itemCount: items.length })),
    ...categories.map((category) => ({ ...category, itemCount: 0 })),
  ]);
}

/**
 * Returns the `categories` of `list` in aisle order. `moveCategory(id, targetId)` is as `moveAisle`.
 * With `storeName` the order is that store's, which starts as the list's.
 */
export function useAisleOrder(list, items, storeName) {
  const { t } = useTranslation('categories');
  const storeStorage = {
    storedOrder: useStoreAisleOrder(storeName),
    queryKey: STORE_AISLE_ORDERS_QUERY_KEY,
    writeOrder: (database, categoryOrder) => setStoreAisleOrder(database, storeName, categoryOrder),
  };
  const listStorage = {
    storedOrder: list.categoryOrder,
    queryKey: getListQueryKey(list.id),
    writeOrder: (database, categoryOrder) => updateList(database, list.id, { categoryOrder }),
  };
  const [ownOrder, saveOrder] = useOrderMutation(storeName ? storeStorage : listStorage);
  const order = storeName ? (ownOrder ?? list.categoryOrder) : ownOrder;
  const categories = sortCategories(countItemsByCategory(items, useCategories()), order);

  function moveCategory(id, targetId) {
    saveOrder(moveAisle(order, categories, { id, targetId }));
  }

  function resetOrder() {
    const action = { label: t('common:undo'), onPress: () => saveOrder(ownOrder) };
    const message = t(storeName ? 'aisleOrder.storeResetDone' : 'aisleOrder.resetDone');
    saveOrder(null, { onSuccess: () => showToast({ message, action }) });
  }

  return { categories, isCustomized: ownOrder !== null, moveCategory, resetOrder };
}
