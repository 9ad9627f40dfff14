import { parseItemLine } from '@tallybag/common';

/**
 * Reads a list with ballot boxes, as Tallybag and notes apps share it: one item a line, with its
 * name as written. Returns `{ items, otherLines }`. Unmarked lines above a box are headings.
 */
export function readChecklist(lines, options) {
  const lastBallotIndex = lines.findLastIndex((line) => line.marker === 'ballot');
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
