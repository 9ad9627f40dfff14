// A draft is a receipt in review, whose lines have `isSelected` and `isFee`.

import { calculateReceiptDifference, calculateReceiptSum } from './calculateReceiptDifference.js';

/** A fee was paid even though it is not recorded as a purchase. */
function keepCountedLines(draft) {
  return { ...draft, lines: draft.lines.filter(({ isSelected, isFee }) => isSelected || isFee) };
}

/** Returns the total with which `draft` is saved: the printed or typed one, else its sum. */
export function calculateDraftTotal(draft) {
  return draft.totalMinor ?? Math.max(0, calculateReceiptSum(keepCountedLines(draft)));
}

/**
 * Returns the result of `calculateReceiptDifference` for the selected lines and the fees. It is 0 too
 * if all the lines add up, since the user then only chose not to record some.
 */
export function calculateDraftDifference(draft) {
  const isBalanced = calculateReceiptDifference(draft) === 0;
  return isBalanced ? 0 : calculateReceiptDifference(keepCountedLines(draft));
}
