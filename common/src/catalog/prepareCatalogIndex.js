import { getEntriesById } from './catalogEntries.js';
import { getCategoryWords } from './categoryWords.js';
import { getCategoriesByHeadNoun, getEntriesByCompactId } from './findPhraseMatch.js';
import { getCatalogRecords } from './suggestItems.js';

/** Builds the lazy indexes, so that the first keystroke and the first item do not pay for them. */
export function prepareCatalogIndex() {
  getCatalogRecords();
  getEntriesById();
  getEntriesByCompactId();
  getCategoriesByHeadNoun();
  getCategoryWords();
}
