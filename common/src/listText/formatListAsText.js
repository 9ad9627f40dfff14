import { groupByCategory } from '../lists/groupItems.js';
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

/** Returns a Map from category label to items, in the list's aisle order. */
function groupByCategoryLabel({ list, items, getCategoryLabel }) {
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

/**
 * Returns `list` as plain text for the share sheet: its name, then one block for each category,
 * with open items first. Import text reads the same items back.
 * `getCategoryLabel(categoryId, item)` returns a heading; `item` is one item of that category.
 */
export function formatListAsText({ list, items, getCategoryLabel, locale }) {
  const options = { currency: list.currency, locale };
  const groups = groupByCategoryLabel({ list, items, getCategoryLabel });
  const blocks = [...groups].map(([label, groupItems]) => {
    const openItems = groupItems.filter((item) => !item.checked);
    const checkedItems = groupItems.filter((item) => item.checked);
    const itemTexts = [...openItems, ...checkedItems].map((item) => formatItem(item, options));
    return [label, ...itemTexts].join('\n');
  });
  return [list.name, ...blocks].join('\n\n');
}
