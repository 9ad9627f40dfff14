import { splitLines } from '../itemText/splitLines.js';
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
  const noteLines = splitLines(item.note ?? '')
    .map(normalizeWhitespace)
    .filter((noteLine) => noteLine !== '')
    .map((noteLine) => `${NOTE_INDENT}${NOTE_MARKER} ${noteLine}`);
  return [`${marker} ${formatItemLine(item, options)}`, ...noteLines].join('\n');
}

/** A section has a `name`, and an aisle a `label`. */
function formatBlock({ name, label, items }, options) {
  const sortedItems = [...items].sort((first, second) => !second.checked - !first.checked);
  const itemTexts = sortedItems.map((item) => formatItem(item, options));
  return [name ? `${name}:` : label, ...itemTexts].filter(Boolean).join('\n');
}

/**
 * Returns `list` as plain text for the share sheet: its name, one block for each category of the
 * items without a section, then one for each section, whose heading ends with a colon. Open items
 * come first. Import text reads the same items back.
 * `getCategory(item)` returns `{ id, label }`.
 */
export function formatListAsText({ list, items, getCategory, locale }) {
  const { hasAisles, hasDueDates } = getListTraits(list.type);
  const options = { currency: list.currency, locale, hasDueDates };
  const sections = groupBySection(items, list.sectionOrder);
  const otherItems = sections.find(({ name }) => name === null)?.items ?? [];
  const aisles = hasAisles
    ? groupByCategory(otherItems, { getCategory, categoryOrder: list.categoryOrder })
    : [{ items: otherItems }];
  const namedSections = sections.filter(({ name }) => name);
  const blocks = [...aisles, ...namedSections].filter((block) => block.items.length > 0);
  return [list.name, ...blocks.map((block) => formatBlock(block, options))].join('\n\n');
}
