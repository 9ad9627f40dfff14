import { groupByCategory } from '@tallybag/common';
import { useMemo } from 'react';
import { useCategories } from '../categories/useCategories.js';

export function isUnpriced(item) {
  return item.unitPriceMinor === null;
}

/** Returns the first unpriced item after `currentItem`, wrapping around, or undefined. */
export function findNextUnpricedItem(items, currentItem) {
  const index = items.indexOf(currentItem);
  return items.slice(index + 1).find(isUnpriced) ?? items.slice(0, index).find(isUnpriced);
}

/** Returns `items`, open and checked alike, in the list's aisle order. */
export function useItemsInAisleOrder({ categoryOrder }, items) {
  const { getCategory } = useCategories();
  return useMemo(
    () => groupByCategory(items, { getCategory, categoryOrder }).flatMap((aisle) => aisle.items),
    [categoryOrder, getCategory, items],
  );
}
