import { findItemRow, getListTraits, groupItems } from '@tallybag/common';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../categories/useCategories.js';
import { useToday } from '../common/useToday.js';
import { createSectionGroups, getSectionGroupKey } from '../sections/sectionGroups.js';
import { createTaskGroups, getTaskGroupKey } from '../tasks/taskGroups.js';

const DONE_KEY = 'done';

function getCategoryKey(category) {
  return `category:${category.id}`;
}

function createAisleGroup(aisle) {
  return { type: 'heading', key: getCategoryKey(aisle), title: aisle.label, items: aisle.items };
}

function createOpenGroups(aisles, { list, items, today, t }) {
  if (!getListTraits(list.type).hasAisles) {
    return createTaskGroups(aisles, { items, today, t });
  }
  return items.some((item) => item.section)
    ? createSectionGroups(aisles, { list, items, t })
    : aisles.map(createAisleGroup);
}

function createGroupRows({ items, isReorderable, ...heading }, collapsedKeys) {
  const isExpanded = !collapsedKeys.includes(heading.key);
  const itemRows = (isExpanded ? items : []).map((item, index) => ({
    type: 'item',
    key: item.rowKey,
    item,
    isInDone: heading.key === DONE_KEY,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  const reorderRows = isReorderable && isExpanded ? [{ type: 'reorder', key: 'reorder' }] : [];
  return [{ ...heading, itemCount: items.length, isExpanded }, ...itemRows, ...reorderRows];
}

/**
 * Flattens a list into `rows` of the types 'heading', 'item', 'reorder', 'allDone' and 'doneHeading'.
 * `toggleGroup(key)` collapses or expands a heading's rows. The group of `revealedItemId` expands.
 */
export function useListRows({ list, items, pinnedCheckedAt, revealedItemId }) {
  const { t } = useTranslation('items');
  const { getCategory } = useCategories();
  const today = useToday();
  const [collapsedKeys, setCollapsedKeys] = useState([DONE_KEY]);
  const [lastRevealedItemId, setLastRevealedItemId] = useState(null);

  const revealedItem = revealedItemId !== lastRevealedItemId && findItemRow(items, revealedItemId);
  if (revealedItem) {
    const revealedKeys = [
      getCategoryKey(getCategory(revealedItem)),
      getSectionGroupKey(revealedItem.section),
      getTaskGroupKey(revealedItem, today),
    ];
    setLastRevealedItemId(revealedItemId);
    setCollapsedKeys(collapsedKeys.filter((key) => !revealedKeys.includes(key)));
  }

  const rows = useMemo(() => {
    const { sections: aisles, doneItems } = groupItems(items, {
      getCategory,
      categoryOrder: list.categoryOrder,
      pinnedCheckedAt,
    });
    const groups = createOpenGroups(aisles, { list, items, today, t });
    if (doneItems.length > 0) {
      groups.push({ type: 'doneHeading', key: DONE_KEY, items: doneItems });
    }
    const groupRows = groups.flatMap((group) => createGroupRows(group, collapsedKeys));
    return aisles.length === 0 ? [{ type: 'allDone', key: 'allDone' }, ...groupRows] : groupRows;
  }, [collapsedKeys, getCategory, items, list, pinnedCheckedAt, t, today]);

  const toggleGroup = useCallback((groupKey) => {
    setCollapsedKeys((keys) =>
      keys.includes(groupKey) ? keys.filter((key) => key !== groupKey) : [...keys, groupKey],
    );
  }, []);

  return { rows, toggleGroup };
}
