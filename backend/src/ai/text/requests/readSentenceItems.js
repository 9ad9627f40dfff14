import { findCatalogEntry } from '@tallybag/common';

import { foldWord, matchPhrase, splitWords } from '../words/matchWords.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { readTokens } from '../phrases/readTokens.js';
import { trimPunctuation } from '../phrases/splitName.js';
import {
  ADDRESS_WORDS,
  CLAUSE_OPENERS,
  DECLINING_PHRASES,
  SENTENCE_WORDS,
} from '../words/requestWords.js';

/** Returns the catalog names in `text`. A word such as "can" or "will" is not taken for one. */
function findCatalogNames(text) {
  const isItem = (key) => !SENTENCE_WORDS.has(key) && !ADDRESS_WORDS.has(key);
  return readTokens(text)
    .filter((token) => token.type === 'name' && isItem(foldWord(token.text)))
    .map((token) => trimPunctuation(token.text));
}

/**
 * Returns the items in text that reads as a sentence. "Bread if they have it" gives bread with a
 * note. Any other mention of a product gives an uncertain item, since dropping it could lose one.
 */
export function readSentenceItems(text, { isRequest }, options) {
  const words = splitWords(text);
  const keys = words.map(foldWord);
  const clauseIndex = keys.findIndex((key, index) => index > 0 && CLAUSE_OPENERS.has(key));
  if (clauseIndex > 0 && !SENTENCE_WORDS.has(keys[0])) {
    const head = words.slice(0, clauseIndex).join(' ');
    const item = parsePhrase(head.replace(/^that /i, ''), options);
    if (isRequest || findCatalogEntry(item.name)) {
      const remark = trimPunctuation(words.slice(clauseIndex).join(' '));
      return [{ ...item, note: [item.note, remark].filter(Boolean).join(', ') }];
    }
  }
  if (keys.some((key, index) => matchPhrase(keys, DECLINING_PHRASES, index) > 0)) {
    return [];
  }
  const names = findCatalogNames(text);
  if (names.length === 0 && isRequest && !SENTENCE_WORDS.has(keys[0])) {
    return [{ name: trimPunctuation(text), isUncertain: true }];
  }
  // The sentence is repeated for one name only, so that the result stays linear in its length.
  return names.map((name, index) => ({ name, note: index === 0 ? text : '', isUncertain: true }));
}
