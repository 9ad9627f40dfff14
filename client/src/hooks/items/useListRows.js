import { groupItems } from '@tallybag/common';
import { useMemo } from 'react';
import { useCategories } from '../categories/useCategories.js';

function createItemRows(items) {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Flattens a list into rows of the types 'category', 'item', 'allDone' and 'doneHeading'. */
export function useListRows({ list, items, pinnedCheckedAt, isDoneExpanded }) {
  const { getCategory } = useCategories();

  return useMemo(() => {
    const { sections, doneItems } = groupItems(items, {
      getCategory,
      categoryOrder: list.categoryOrder,
      pinnedCheckedAt,
    });
    const rows = sections.flatMap((section) => [
      { type: 'category', key: `category:${section.id}`, section },
      ...createItemRows(section.items),
    ]);
    if (sections.length === 0) {
      rows.push({ type: 'allDone', key: 'allDone' });
    }
    if (doneItems.length > 0) {
      rows.push({ type: 'doneHeading', key: 'doneHeading', doneCount: doneItems.length });
    }
    return isDoneExpanded ? rows.concat(createItemRows(doneItems)) : rows;
  }, [getCategory, isDoneExpanded, items, list.categoryOrder, pinnedCheckedAt]);
}
