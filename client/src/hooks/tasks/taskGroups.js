import { formatDueDate, groupTasks } from '@tallybag/common';

export function getTaskGroupKey(item, today) {
  return `due:${groupTasks([item], formatDueDate(today))[0].id}`;
}

/** Regroups the open items of `aisles` by date, for `useListRows`. They keep the order of `items`. */
export function createTaskGroups(aisles, { items: allItems, today, t }) {
  const aisleItems = new Set(aisles.flatMap((aisle) => aisle.items));
  const openItems = allItems.filter((item) => aisleItems.has(item));
  return groupTasks(openItems, formatDueDate(today)).map(({ id, items }) => ({
    type: 'heading',
    key: `due:${id}`,
    title: t(`tasks:groups.${id}`),
    items,
    isReorderable: id === 'undated' && items.length > 1,
  }));
}
