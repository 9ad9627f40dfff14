import { groupByCategory, groupCategories, sortCategories } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { updateList } from '../../database/lists/lists.js';
import { showToast } from '../../store/useToastStore.js';
import { useCategories } from './useCategories.js';
import { moveAisle } from './moveAisle.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { getListQueryKey } from '../lists/useLists.js';

/** Returns the user's categories and those that `items` carry, each with its `itemCount`. */
function countItemsByCategory(items, { categories, getCategory }) {
  const sections = groupByCategory(items, { getCategory, categoryOrder: null });
  return groupCategories([
    ...sections.map(({ items, ...category }) => ({ ...category, itemCount: items.length })),
    ...categories.map((category) => ({ ...category, itemCount: 0 })),
  ]);
}

/** Returns the `categories` of `list` in aisle order. `moveCategory(id, targetId)` is as `moveAisle`. */
export function useAisleOrder(list, items) {
  const { t } = useTranslation('categories');
  const [order, saveOrder] = useOrderMutation({
    storedOrder: list.categoryOrder,
    queryKey: getListQueryKey(list.id),
    writeOrder: (database, categoryOrder) => updateList(database, list.id, { categoryOrder }),
  });
  const categories = sortCategories(countItemsByCategory(items, useCategories()), order);

  function moveCategory(id, targetId) {
    saveOrder(moveAisle(order, categories, { id, targetId }));
  }

  function resetOrder() {
    const action = { label: t('common:undo'), onPress: () => saveOrder(order) };
    saveOrder(null, { onSuccess: () => showToast({ message: t('aisleOrder.resetDone'), action }) });
  }

  return { categories, isCustomized: order !== null, moveCategory, resetOrder };
}
