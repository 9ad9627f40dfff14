import { CATEGORY_IDS, FALLBACK_CATEGORY_ID, getCategoryKey } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../constants/categoryIcons.js';
import { listCustomCategories } from '../../database/categories/categories.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

const NO_CATEGORIES = [];
// All callers share one index, since each row of a panel may be a caller.
const indexesByCategories = new WeakMap();

function createCategoryIndex(customCategories, t) {
  const categories = [
    ...customCategories.map((category) => ({ ...category, builtIn: false })),
    ...CATEGORY_IDS.map((id) => ({
      id,
      ids: [id],
      label: t(`builtIn.${id}`),
      icon: CATEGORY_ICONS[id],
      builtIn: true,
    })),
  ];
  const categoriesById = new Map(
    categories.flatMap((category) => category.ids.map((id) => [id, category])),
  );
  const categoriesByKey = new Map(
    categories.map((category) => [getCategoryKey(category), category]),
  );

  function getCategory({ categoryId, categoryLabel, categoryIcon }) {
    if (categoriesById.has(categoryId)) {
      return categoriesById.get(categoryId);
    }
    if (!categoryLabel) {
      return categoriesById.get(FALLBACK_CATEGORY_ID);
    }
    // Another member's custom category is known only from the item that carries it.
    const memberCategory = {
      id: categoryId,
      label: categoryLabel,
      icon: categoryIcon,
      builtIn: false,
    };
    const ownCategory = categoriesByKey.get(getCategoryKey(memberCategory));
    return { ...(ownCategory ?? memberCategory), ids: [...(ownCategory?.ids ?? []), categoryId] };
  }

  return { categories, getCategory };
}

/**
 * Returns the custom and built-in `categories` as `{ id, ids, label, icon, builtIn }`, and
 * `getCategory(item)` for anything with a `categoryId`.
 */
export function useCategories() {
  const { t } = useTranslation('categories');
  const { data } = useDatabaseQuery({
    queryKey: ['categories'],
    tables: ['categories'],
    read: listCustomCategories,
  });
  const customCategories = data?.length > 0 ? data : NO_CATEGORIES;
  if (!indexesByCategories.has(customCategories)) {
    indexesByCategories.set(customCategories, createCategoryIndex(customCategories, t));
  }
  return indexesByCategories.get(customCategories);
}
