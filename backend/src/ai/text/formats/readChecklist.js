import { parseItemLine } from '@tallybag/common';

import { isMethodHeading } from '../lines/classifyLine.js';

function startsMethod(line) {
  return line.marker !== 'checkbox' && line.marker !== 'note' && isMethodHeading(line);
}

/**
 * Reads a list with checkboxes, as Tallybag and notes apps export it: one item per line, with its
 * name as written. Returns `{ items, otherLines }`. Unmarked lines above a checkbox are headings.
 */
export function readChecklist(lines, options) {
  const lastCheckboxIndex = lines.findLastIndex((line) => line.marker === 'checkbox');
  // Recipe pages also put a checkbox before each ingredient.
  if (lastCheckboxIndex >= 0 && lines.slice(lastCheckboxIndex).some(startsMethod)) {
    const markAsBullet = (line) =>
      line.marker === 'checkbox' ? { ...line, marker: 'bullet' } : line;
    return { items: [], otherLines: lines.map(markAsBullet) };
  }
  const items = [];
  const otherLines = [];
  for (const [index, line] of lines.entries()) {
    const lastItem = items.at(-1);
    if (line.marker === 'checkbox') {
      items.push(parseItemLine(line.text, options));
    } else if (line.marker === 'note' && lastItem) {
      lastItem.note = lastItem.note ? `${lastItem.note}\n${line.text}` : line.text;
    } else if (index > lastCheckboxIndex || (line.marker && !line.startsBlock)) {
      otherLines.push(line);
    }
  }
  return { items, otherLines };
}
