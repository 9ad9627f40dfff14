import { splitLines } from '../itemText/splitLines.js';
import { groupByCategory } from '../lists/groupItems.js';
import { groupBySection } from '../lists/sections.js';
import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { groupByKey } from '../spending/groupByKey.js';
import { formatItemLine, NOTE_MARKER } from './itemLine.js';

const OPEN_MARKER = '☐';
const CHECKED_MARKER = '☑';
const NOTE_INDENT = '    ';

function formatItem(item, options) {
  const marker = item.checked ? CHECKED_MARKER : OPEN_MARKER;
  const noteLines = splitLines(item.note ?? '')
    .map(normalizeWhitespace)
    .filter((noteLine) => noteLine !== '')
    .map((noteLine) => `${NOTE_INDENT}${NOTE_MARKER} ${noteLine}`);
  return [`${marker} ${formatItemLine(item, options)}`, ...noteLines].join('\n');
}

/** Returns `[label, items]` for each category, in aisle order. Without aisles the label is null. */
function groupByCategoryLabel(items, { list, getCategoryLabel }) {
  if (!getListTraits(list.type).hasAisles) {
    return [[null, items]];
  }
  const getLabel = (item) => getCategoryLabel(item.categoryId, item);
  const getCategory = (item) => ({ id: item.categoryId, label: getLabel(item) });
  const sections = groupByCategory(items, { getCategory, categoryOrder: list.categoryOrder });
  // A deleted category has the label of Other.
  const sectionsByLabel = groupByKey(sections, ({ label }) => label);
  return [...sectionsByLabel].map(([label, group]) => [label, group.flatMap(({ items }) => items)]);
}

function formatBlock(heading, items, options) {
  const sortedItems = [...items].sort((first, second) => !second.checked - !first.checked);
  const itemTexts = sortedItems.map((item) => formatItem(item, options));
  return [heading, ...itemTexts].filter(Boolean).join('\n');
}

/**
 * Returns `list` as plain text for the share sheet: its name, one block for each category of the
 * items without a section, then one for each section, whose heading ends with a colon. Open items
 * come first. Import text reads the same items back.
 * `getCategoryLabel(categoryId, item)` returns a heading; `item` is one item of that category.
 */
export function formatListAsText({ list, items, getCategoryLabel, locale }) {
  const { hasDueDates } = getListTraits(list.type);
  const options = { currency: list.currency, locale, hasDueDates };
  const sections = groupBySection(items, list.sectionOrder);
  const otherItems = sections.find(({ name }) => name === null)?.items ?? [];
  const blocks = [
    ...groupByCategoryLabel(otherItems, { list, getCategoryLabel }),
    ...sections.filter(({ name }) => name).map((section) => [`${section.name}:`, section.items]),
  ]
    .filter(([, groupItems]) => groupItems.length > 0)
    .map(([heading, groupItems]) => formatBlock(heading, groupItems, options));
  return [list.name, ...blocks].join('\n\n');
}
