export * from './groupCategories.js';
export * from './groupItems.js';
export { formatItemName, formatShortAmount } from './formatItem.js';
export * from './itemRows.js';
export * from './packPrices.js';
export * from './sections.js';
export * from './stores.js';
