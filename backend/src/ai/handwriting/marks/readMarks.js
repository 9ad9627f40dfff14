import { findPenLine } from './findPenLine.js';
import { hasTick } from './hasTick.js';
import { readInkColumns } from './inkColumns.js';

/** Returns the pen marks on the text in `box`, which the recognizer does not report. */
export async function readMarks(image, box) {
  const columns = await readInkColumns(image, box);
  const line = findPenLine(columns);
  return {
    isCrossedOut: line === 'through',
    isUnderlined: line === 'under',
    isTicked: hasTick(columns),
  };
}
