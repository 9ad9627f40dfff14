import { getEntriesById } from './catalogEntries.js';
import { getCategoryWords } from './categoryWords.js';
import { getCategoriesByHeadNoun, getEntriesByCompactId } from './findPhraseMatch.js';
import { getCatalogRecords } from './suggestItems.js';

/** Builds the lazy indexes, so that they do not delay the first keystroke or the first item. */
export function prepareCatalogIndex() {
  getCatalogRecords();
  getEntriesById();
  getEntriesByCompactId();
  getCategoriesByHeadNoun();
  getCategoryWords();
}
