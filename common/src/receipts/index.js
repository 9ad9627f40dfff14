export { assignReceiptLines } from './assignReceiptLines.js';
export {
  calculateReceiptDifference,
  calculateReceiptSum,
  sumLineAmounts,
} from './calculateReceiptDifference.js';
export { calculateDraftDifference, calculateDraftTotal } from './draftTotals.js';
export { formatLineName } from './formatLineName.js';
export { getReceiptFingerprint } from './getReceiptFingerprint.js';
export { joinReceiptParts } from './joinReceiptParts.js';
export { matchReceiptLines } from './matchReceiptLines.js';
export { priceReceiptLines } from './priceReceiptLines.js';
export { getReceiptLineKey } from './receiptWords.js';
