import { findCatalogEntry } from '@tallybag/common';

import { matchPhrase, normalizeWord, splitWords } from '../words/matchWords.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { readTokens } from '../phrases/readTokens.js';
import { trimPunctuation } from '../phrases/splitName.js';
import {
  CLAUSE_PREFIXES,
  NEGATING_PHRASES,
  SENTENCE_WORDS,
  VOCATIVE_WORDS,
} from '../words/requestWords.js';

/** Returns the catalog names in `text`. A word such as "can" or "will" is excluded. */
function findCatalogNames(text) {
  const canBeItemName = (word) => !SENTENCE_WORDS.has(word) && !VOCATIVE_WORDS.has(word);
  return readTokens(text)
    .filter((token) => token.type === 'name' && canBeItemName(normalizeWord(token.text)))
    .map((token) => trimPunctuation(token.text));
}

/**
 * Returns the items in a sentence. "Bread if they have it" yields bread with a note. Any other
 * product name yields an item with `isUncertain`, so that no requested item is omitted.
 */
export function readSentenceItems(text, { isRequest }, options) {
  const words = splitWords(text);
  const normalizedWords = words.map(normalizeWord);
  const clauseIndex = normalizedWords.findIndex(
    (word, index) => index > 0 && CLAUSE_PREFIXES.has(word),
  );
  if (clauseIndex > 0 && !SENTENCE_WORDS.has(normalizedWords[0])) {
    const head = words.slice(0, clauseIndex).join(' ');
    const item = parsePhrase(head.replace(/^that /i, ''), options);
    if (isRequest || findCatalogEntry(item.name)) {
      const clause = trimPunctuation(words.slice(clauseIndex).join(' '));
      return [{ ...item, note: [item.note, clause].filter(Boolean).join(', ') }];
    }
  }
  if (
    normalizedWords.some((word, index) => matchPhrase(normalizedWords, NEGATING_PHRASES, index) > 0)
  ) {
    return [];
  }
  const names = findCatalogNames(text);
  if (names.length === 0 && isRequest && !SENTENCE_WORDS.has(normalizedWords[0])) {
    return [{ name: trimPunctuation(text), isUncertain: true }];
  }
  // The sentence is repeated for one name only, so that the result stays linear in its length.
  return names.map((name, index) => ({ name, note: index === 0 ? text : '', isUncertain: true }));
}
