import { parseItemLine } from '@tallybag/common';

import { isMethodHeading } from '../lines/classifyLine.js';

function startsMethod(line) {
  return line.marker !== 'ballot' && line.marker !== 'note' && isMethodHeading(line);
}

/**
 * Reads a list with ballot boxes, as Tallybag and notes apps share it: one item a line, with its
 * name as written. Returns `{ items, otherLines }`. Unmarked lines above a box are headings.
 */
export function readChecklist(lines, options) {
  const lastBallotIndex = lines.findLastIndex((line) => line.marker === 'ballot');
  // Recipe pages also put a box before each ingredient.
  if (lastBallotIndex >= 0 && lines.slice(lastBallotIndex).some(startsMethod)) {
    const markAsBullet = (line) =>
      line.marker === 'ballot' ? { ...line, marker: 'bullet' } : line;
    return { items: [], otherLines: lines.map(markAsBullet) };
  }
  const items = [];
  const otherLines = [];
  for (const [index, line] of lines.entries()) {
    const lastItem = items.at(-1);
    if (line.marker === 'ballot') {
      items.push(parseItemLine(line.text, options));
    } else if (line.marker === 'note' && lastItem) {
      lastItem.note = lastItem.note ? `${lastItem.note}\n${line.text}` : line.text;
    } else if (index > lastBallotIndex || (line.marker && !line.startsBlock)) {
      otherLines.push(line);
    }
  }
  return { items, otherLines };
}
