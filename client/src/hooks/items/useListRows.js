import { findItemRow, groupItems } from '@tallybag/common';
import { useMemo, useState } from 'react';
import { useCategories } from '../categories/useCategories.js';

const DONE_KEY = 'done';

function getCategoryKey(category) {
  return `category:${category.id}`;
}

function createGroupRows({ items, ...heading }, collapsedKeys) {
  const isExpanded = !collapsedKeys.includes(heading.key);
  const itemRows = (isExpanded ? items : []).map((item, index) => ({
    type: 'item',
    key: item.rowKey,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ ...heading, itemCount: items.length, isExpanded }, ...itemRows];
}

/**
 * Flattens a list into `rows` of the types 'heading', 'item', 'allDone' and 'doneHeading'.
 * `toggleGroup(key)` collapses or expands a heading's rows. The aisle of `revealedItemId` expands.
 */
export function useListRows({ list, items, pinnedCheckedAt, revealedItemId }) {
  const { getCategory } = useCategories();
  const [collapsedKeys, setCollapsedKeys] = useState([DONE_KEY]);
  const [lastRevealedItemId, setLastRevealedItemId] = useState(null);

  const revealedItem = revealedItemId !== lastRevealedItemId && findItemRow(items, revealedItemId);
  if (revealedItem) {
    const revealedKey = getCategoryKey(getCategory(revealedItem));
    setLastRevealedItemId(revealedItemId);
    setCollapsedKeys(collapsedKeys.filter((key) => key !== revealedKey));
  }

  const rows = useMemo(() => {
    const { sections, doneItems } = groupItems(items, {
      getCategory,
      categoryOrder: list.categoryOrder,
      pinnedCheckedAt,
    });
    const groups = sections.map((section) => ({
      type: 'heading',
      key: getCategoryKey(section),
      title: section.label,
      items: section.items,
    }));
    if (doneItems.length > 0) {
      groups.push({ type: 'doneHeading', key: DONE_KEY, items: doneItems });
    }
    const groupRows = groups.flatMap((group) => createGroupRows(group, collapsedKeys));
    return sections.length === 0 ? [{ type: 'allDone', key: 'allDone' }, ...groupRows] : groupRows;
  }, [collapsedKeys, getCategory, items, list.categoryOrder, pinnedCheckedAt]);

  function toggleGroup(groupKey) {
    setCollapsedKeys((keys) =>
      keys.includes(groupKey) ? keys.filter((key) => key !== groupKey) : [...keys, groupKey],
    );
  }

  return { rows, toggleGroup };
}
