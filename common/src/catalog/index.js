export { findCatalogEntry, getCatalogEntries, getMaxNameWordCount } from './catalogEntries.js';
export { findItemEmoji } from './findItemEmoji.js';
export { foldName, splitWords } from './foldName.js';
export { findCategoryMatch, isFood, matchCategory } from './matchCategory.js';
export { prepareCatalogIndex } from './prepareCatalogIndex.js';
export { findItemsByName, suggestCorrections, suggestItems } from './suggestItems.js';
export { splitHeadWords } from './splitHeadWords.js';
