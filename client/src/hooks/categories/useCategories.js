import { CATEGORY_IDS, FALLBACK_CATEGORY_ID } from '@tallybag/common';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../constants/categoryIcons.js';
import { listCustomCategories } from '../../database/categories/categories.js';
import { useDatabaseQuery } from '../common/useDatabaseQuery.js';

/**
 * Returns the custom and built-in `categories` as `{ id, label, icon, builtIn }`, and
 * `getCategory(item)` for anything with a `categoryId`.
 */
export function useCategories() {
  const { t } = useTranslation('categories');
  const { data: customCategories } = useDatabaseQuery({
    queryKey: ['categories'],
    tables: ['categories'],
    read: listCustomCategories,
  });

  return useMemo(() => {
    const categories = [
      ...(customCategories ?? []).map((category) => ({ ...category, builtIn: false })),
      ...CATEGORY_IDS.map((id) => ({
        id,
        label: t(`builtIn.${id}`),
        icon: CATEGORY_ICONS[id],
        builtIn: true,
      })),
    ];
    const categoriesById = new Map(categories.map((category) => [category.id, category]));

    function getCategory({ categoryId, categoryLabel, categoryIcon }) {
      if (categoriesById.has(categoryId)) {
        return categoriesById.get(categoryId);
      }
      // Another member's custom category is known only from the item that carries it.
      if (categoryLabel) {
        return { id: categoryId, label: categoryLabel, icon: categoryIcon, builtIn: false };
      }
      return categoriesById.get(FALLBACK_CATEGORY_ID);
    }

    return { categories, getCategory };
  }, [customCategories, t]);
}
