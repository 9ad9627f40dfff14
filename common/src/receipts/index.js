export { calculateReceiptDifference } from './calculateReceiptDifference.js';
export { getReceiptFingerprint } from './getReceiptFingerprint.js';
export { joinReceiptParts } from './joinReceiptParts.js';
export { matchReceiptLines } from './matchReceiptLines.js';
export { getReceiptLineKey } from './receiptWords.js';
