import { findCatalogEntry } from '@tallybag/common';

import { matchPhrase } from '../words/matchWords.js';
import {
  EMBEDDED_REQUEST_VERBS,
  FILLER_PREFIXES,
  NEGATIONS,
  PERSONAL_PRONOUNS,
  SENTENCE_WORDS,
  UNAMBIGUOUS_REQUEST_VERBS,
  VOCATIVE_WORDS,
} from '../words/requestWords.js';

const MAX_PREAMBLE_WORD_COUNT = 12;

/** Returns whether the words up to `index` can contain an item, and so must not be skipped. */
function canEndItem({ words, normalizedWords }, index) {
  const isOtherWord =
    VOCATIVE_WORDS.has(normalizedWords[index]) || SENTENCE_WORDS.has(normalizedWords[index]);
  const entry = isOtherWord ? null : findCatalogEntry(normalizedWords[index]);
  const isCatalogName = entry !== null && entry.categoryId !== 'tasks';
  const isClockTime = normalizedWords[index - 1] === 'at' || normalizedWords[index - 1] === 'by';
  const isAmount = /^\p{N}/u.test(normalizedWords[index]) && !isClockTime;
  return (
    isCatalogName || isAmount || normalizedWords[index] === 'and' || /[,;:(]/.test(words[index])
  );
}

function isSentenceWord(word, index, normalizedWords) {
  return (
    word === 'to' ||
    SENTENCE_WORDS.has(word) ||
    matchPhrase(normalizedWords, FILLER_PREFIXES, index) > 0
  );
}

/** In the dictation "kabanos we need milk", the first word can be an unknown item. */
function isNameBeforeSubject(normalizedWords) {
  return (
    normalizedWords.length === 2 &&
    !isSentenceWord(normalizedWords[0], 0, normalizedWords) &&
    PERSONAL_PRONOUNS.has(normalizedWords[1])
  );
}

/**
 * Returns `{ index, length }` of a request's verb that follows an assistant's name, a time or a
 * clause, as in "remind me at five to [pick up] bread". Returns null when there is none.
 */
export function findRequestStart(sentence, { startIndex, hasListReference }) {
  const { normalizedWords } = sentence;
  const endIndex = Math.min(normalizedWords.length - 1, startIndex + MAX_PREAMBLE_WORD_COUNT);
  for (let index = startIndex; index < endIndex; index += 1) {
    const length = matchPhrase(normalizedWords, EMBEDDED_REQUEST_VERBS, index);
    if (length > 0) {
      const preamble = normalizedWords.slice(0, index);
      const isNegated =
        normalizedWords[index] !== 'forget' && preamble.some((word) => NEGATIONS.has(word));
      const isRequest =
        hasListReference ||
        UNAMBIGUOUS_REQUEST_VERBS.has(normalizedWords[index]) ||
        preamble.some(isSentenceWord);
      const canSkipItemName = !hasListReference && isNameBeforeSubject(preamble);
      return index > 0 && isRequest && !isNegated && !canSkipItemName ? { index, length } : null;
    }
    if (canEndItem(sentence, index)) {
      return null;
    }
  }
  return null;
}
