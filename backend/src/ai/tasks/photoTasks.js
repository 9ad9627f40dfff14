export { parsePhoto } from '../handwriting/parsePhoto.js';
export { parseReceipt } from '../receipts/parseReceipt.js';
