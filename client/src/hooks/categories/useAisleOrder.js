import { sortCategories } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { updateList } from '../../database/lists/lists.js';
import { showToast } from '../../store/useToastStore.js';
import { useCategories } from './useCategories.js';
import { reorderSubset } from '../common/reorderIds.js';
import { useOrderMutation } from '../common/useOrderMutation.js';
import { getListQueryKey } from '../lists/useLists.js';

/** Returns the user's categories and those that `items` carry, each with its `itemCount`. */
function countItemsByCategory(items, { categories, getCategory }) {
  const categoriesById = new Map(
    categories.map((category) => [category.id, { ...category, itemCount: 0 }]),
  );
  for (const category of items.map(getCategory)) {
    const itemCount = (categoriesById.get(category.id)?.itemCount ?? 0) + 1;
    categoriesById.set(category.id, { ...category, itemCount });
  }
  return [...categoriesById.values()];
}

/** Returns the `categories` of `list` in aisle order. `reorderCategories` takes a subset of ids. */
export function useAisleOrder(list, items) {
  const { t } = useTranslation('categories');
  const [order, saveOrder] = useOrderMutation({
    storedOrder: list.categoryOrder,
    queryKey: getListQueryKey(list.id),
    writeOrder: (database, categoryOrder) => updateList(database, list.id, { categoryOrder }),
  });
  const categories = sortCategories(countItemsByCategory(items, useCategories()), order);

  function reorderCategories(categoryIds) {
    // The stored order may name another member's categories, which must keep their indexes.
    const allIds = new Set([...(order ?? []), ...categories.map(({ id }) => id)]);
    saveOrder(reorderSubset([...allIds], categoryIds));
  }

  function resetOrder() {
    const action = { label: t('common:undo'), onPress: () => saveOrder(order) };
    saveOrder(null, { onSuccess: () => showToast({ message: t('aisleOrder.resetDone'), action }) });
  }

  return { categories, isCustomized: order !== null, reorderCategories, resetOrder };
}
