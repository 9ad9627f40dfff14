import { getListTraits, getSectionKey, groupBySection } from '@tallybag/common';
import { useMemo, useState } from 'react';

const NO_SECTIONS = [];

/**
 * The state of a list's section chips, which keeps its identity until it changes. `sections` are as
 * from `groupBySection`, and empty unless one has a name. `selectedSection` is null for All, and
 * `items` are those that it shows. `revealItem(item)` moves a selection to the item's section.
 */
export function useSectionFilter(list, items) {
  const [selectedKey, selectSection] = useState(null);

  return useMemo(() => {
    const { hasSections } = getListTraits(list.type);
    const groups = hasSections ? groupBySection(items, list.sectionOrder) : NO_SECTIONS;
    const sections = groups.some(({ name }) => name !== null) ? groups : NO_SECTIONS;
    const selectedSection = sections.find(({ key }) => key === selectedKey) ?? null;
    return {
      sections,
      selectedSection,
      items: selectedSection?.items ?? items,
      selectSection,
      revealItem: (item) => selectSection(selectedSection && getSectionKey(item.section)),
    };
  }, [items, list.sectionOrder, list.type, selectedKey]);
}
