import { groupByCategory } from '../lists/groupItems.js';
import { groupBySection } from '../lists/sections.js';
import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { formatItemLine, NOTE_MARKER } from './itemLine.js';

const OPEN_MARKER = '☐';
const CHECKED_MARKER = '☑';
const NOTE_INDENT = '    ';

function formatItem(item, options) {
  const marker = item.checked ? CHECKED_MARKER : OPEN_MARKER;
  const noteLines = (item.note ?? '')
    .split(/[\n\r\u2028\u2029]/)
    .map(normalizeWhitespace)
    .filter((noteLine) => noteLine !== '')
    .map((noteLine) => `${NOTE_INDENT}${NOTE_MARKER} ${noteLine}`);
  return [`${marker} ${formatItemLine(item, options)}`, ...noteLines].join('\n');
}

/** Returns a Map from category label to items, in aisle order. Without aisles the label is null. */
function groupByCategoryLabel({ list, items, getCategoryLabel }) {
  if (!getListTraits(list.type).hasAisles) {
    return new Map(items.length > 0 ? [[null, items]] : []);
  }
  const sections = groupByCategory(items, {
    getCategory: (item) => ({
      id: item.categoryId,
      label: getCategoryLabel(item.categoryId, item),
    }),
    categoryOrder: list.categoryOrder,
  });
  const groups = new Map();
  for (const section of sections) {
    groups.set(section.label, [...(groups.get(section.label) ?? []), ...section.items]);
  }
  return groups;
}

function formatBlock(heading, items, options) {
  const openItems = items.filter((item) => !item.checked);
  const checkedItems = items.filter((item) => item.checked);
  const itemTexts = [...openItems, ...checkedItems].map((item) => formatItem(item, options));
  return [heading, ...itemTexts].filter(Boolean).join('\n');
}

/**
 * Returns `list` as plain text for the share sheet: its name, one block for each category of the
 * items without a section, then one for each section, whose heading ends with a colon. Open items
 * come first. Import text reads the same items back.
 * `getCategoryLabel(categoryId, item)` returns a heading; `item` is one item of that category.
 */
export function formatListAsText({ list, items, getCategoryLabel, locale }) {
  const options = {
    currency: list.currency,
    locale,
    hasDueDates: getListTraits(list.type).hasDueDates,
  };
  const sections = groupBySection(items, list.sectionOrder);
  const groups = [
    ...groupByCategoryLabel({
      list,
      items: sections.find(({ name }) => name === null)?.items ?? [],
      getCategoryLabel,
    }),
    ...sections
      .filter((section) => section.name !== null && section.items.length > 0)
      .map((section) => [`${section.name}:`, section.items]),
  ];
  const blocks = groups.map(([heading, groupItems]) => formatBlock(heading, groupItems, options));
  return [list.name, ...blocks].join('\n\n');
}
