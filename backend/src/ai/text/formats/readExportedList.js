import { getSection, normalizeWhitespace, parseItemLine, splitLines } from '@tallybag/common';

import { isGroupName } from '../lines/lineTraits.js';

/** A heading, then items with their notes. A list without aisles is one block with no heading. */
const BLOCK = /^(?:(?!ingredients\n)(.+)\n)??([☐☑] .+(?:\n[☐☑↳] .+)*)$/i;

function readBlock([, heading = '', body], options) {
  const label = heading.replace(/:$/, '');
  const section = label === heading && isGroupName(label) ? null : getSection(label, options);
  const items = body.split(/\n(?!↳)/).map((itemText) => {
    const [line, ...notes] = itemText.split('\n↳ ');
    const skipReason = line[0] === '☑' ? 'checked' : null;
    const item = { ...parseItemLine(line.slice(2), options), section, skipReason };
    return { ...item, note: [item.note, ...notes].filter(Boolean).join('\n') };
  });
  return heading ? [{ name: label, skipReason: 'heading' }, ...items] : items;
}

/**
 * Returns the items of a text that `formatListAsText` wrote, or null for any other text. Its title,
 * headings and names can be any text, so only their positions are read.
 */
export function readExportedList(text, options) {
  const spacedText = splitLines(text).map(normalizeWhitespace).join('\n');
  const [title, ...blockTexts] = spacedText.trim().split(/\n{2,}/);
  const blocks = blockTexts.map((blockText) => BLOCK.exec(blockText));
  if (title.includes('\n') || blocks.length === 0 || blocks.includes(null)) {
    return null;
  }
  const items = blocks.flatMap((block) => readBlock(block, options));
  return [{ name: title, skipReason: 'title' }, ...items];
}
