import { getEntriesById } from './catalogEntries.js';
import { getHeadNounCategories } from './matchCategory.js';
import { getCatalogRecords } from './suggestItems.js';

/** Builds the lazy indexes, so that the first keystroke does not pay for them. */
export function prepareCatalogIndex() {
  getEntriesById();
  getHeadNounCategories();
  getCatalogRecords();
}
