import { getSectionKey, groupBySection, listSectionNames } from '@tallybag/common';

export function getSectionGroupKey(name) {
  return `section:${getSectionKey(name)}`;
}

/**
 * Regroups the open items of `aisles` by section, for `useListRows`. Within a section they stay in
 * aisle order. The order comes from all `items`, so that a check does not move a section.
 */
export function createSectionGroups(aisles, { list, items, t }) {
  const openItems = aisles.flatMap((aisle) => aisle.items);
  return groupBySection(openItems, listSectionNames(items, list.sectionOrder))
    .filter((section) => section.items.length > 0)
    .map((section) => ({
      type: 'heading',
      key: getSectionGroupKey(section.name),
      title: section.name ?? t('sections:none'),
      items: section.items,
    }));
}
