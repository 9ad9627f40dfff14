export * from './groupItems.js';
export { formatItemName, formatShortAmount } from './formatItem.js';
