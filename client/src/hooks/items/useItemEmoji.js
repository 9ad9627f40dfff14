import { findItemEmoji } from '@tallybag/common';
import { useCategories } from '../categories/useCategories.js';

/** Returns a function that gives an item's emoji from the catalog, or else its category's. */
export function useItemEmoji() {
  const { getCategory } = useCategories();
  return (item) => findItemEmoji(item.name) ?? getCategory(item).icon;
}
