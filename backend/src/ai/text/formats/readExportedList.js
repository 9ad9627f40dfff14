import {
  getSection,
  NOTE_MARKER,
  normalizeWhitespace,
  parseItemLine,
  splitLines,
} from '@tallybag/common';

import { getLabel, isGroupName } from '../lines/lineTraits.js';
import { INGREDIENT_HEADINGS } from '../words/headingWords.js';

const ITEM_LINE = new RegExp(`^[☐☑${NOTE_MARKER}] `);
const CHECKBOX_LINE = /^[☐☑] /;

/** A list without aisles is one block, which has no heading. */
function splitHeading(lines, isOnlyBlock) {
  return isOnlyBlock && CHECKBOX_LINE.test(lines[0])
    ? { heading: '', lines }
    : { heading: lines[0], lines: lines.slice(1) };
}

function isExportedBlock({ heading, lines }) {
  const isRecipe = INGREDIENT_HEADINGS.has(getLabel(heading)) && !heading.endsWith(':');
  return !isRecipe && CHECKBOX_LINE.test(lines[0]) && lines.every((line) => ITEM_LINE.test(line));
}

function readBlock({ heading, lines }, options) {
  const label = heading.replace(/:$/, '');
  const section = label === heading && isGroupName(label) ? null : getSection(label, options);
  const items = heading ? [{ name: label, skipReason: 'heading' }] : [];
  for (const line of lines) {
    const [marker, text] = [line[0], line.slice(2)];
    if (marker === NOTE_MARKER) {
      items.at(-1).note = [items.at(-1).note, text].filter(Boolean).join('\n');
    } else {
      items.push({
        ...parseItemLine(text, options),
        section,
        skipReason: marker === '☑' ? 'checked' : null,
      });
    }
  }
  return items;
}

/**
 * Returns the items of a text that `formatListAsText` wrote, or null for any other text. Its title,
 * headings and names can be any text, so only their positions are read.
 */
export function readExportedList(text, options) {
  const [[title, ...linesAfterTitle], ...lineBlocks] = splitLines(text)
    .map(normalizeWhitespace)
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((block) => block.split('\n'));
  const blocks = lineBlocks.map((lines) => splitHeading(lines, lineBlocks.length === 1));
  const isExport =
    linesAfterTitle.length === 0 && blocks.length > 0 && blocks.every(isExportedBlock);
  return isExport
    ? [
        { name: title, skipReason: 'title' },
        ...blocks.flatMap((block) => readBlock(block, options)),
      ]
    : null;
}
