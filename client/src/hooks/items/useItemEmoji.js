import { findItemEmoji, getListTraits } from '@tallybag/common';
import { useCallback } from 'react';
import { useCategories } from '../categories/useCategories.js';

/**
 * Returns a function that gives an item's emoji from the catalog, or else its category's. It gives
 * null on a `listType` without aisles, whose items are not products.
 */
export function useItemEmoji(listType) {
  const { getCategory } = useCategories();
  const { hasAisles } = getListTraits(listType);
  return useCallback(
    (item) => (hasAisles ? (findItemEmoji(item.name) ?? getCategory(item).icon) : null),
    [getCategory, hasAisles],
  );
}
