import { findCatalogEntry } from '@tallybag/common';

import { matchPhrase } from '../words/matchWords.js';
import {
  ADDRESS_WORDS,
  ADDRESSED_OPENERS,
  EMBEDDED_OPENERS,
  NEGATIONS,
  OPENING_FILLERS,
  PERSONAL_PRONOUNS,
  SENTENCE_WORDS,
} from '../words/requestWords.js';

const MAX_PREAMBLE_WORD_COUNT = 12;

/** Returns whether the words up to `index` can hold an item, and so must not be skipped. */
function canEndItem({ words, keys }, index) {
  const isOtherWord = ADDRESS_WORDS.has(keys[index]) || SENTENCE_WORDS.has(keys[index]);
  const entry = isOtherWord ? null : findCatalogEntry(keys[index]);
  const isCatalogName = entry !== null && entry.categoryId !== 'tasks';
  const isClockTime = keys[index - 1] === 'at' || keys[index - 1] === 'by';
  const isAmount = /^\p{N}/u.test(keys[index]) && !isClockTime;
  return isCatalogName || isAmount || keys[index] === 'and' || /[,;:(]/.test(words[index]);
}

function isSpokenWord(key, index, keys) {
  return key === 'to' || SENTENCE_WORDS.has(key) || matchPhrase(keys, OPENING_FILLERS, index) > 0;
}

/** In the dictation "kabanos we need milk", the first word can be an unknown item. */
function isNameBeforeSubject(keys) {
  return keys.length === 2 && !isSpokenWord(keys[0], 0, keys) && PERSONAL_PRONOUNS.has(keys[1]);
}

/**
 * Returns `{ index, length }` of a request's verb that follows an assistant's name, a time or a
 * clause, as in "remind me at five to [pick up] bread". Returns null when there is none.
 */
export function findRequestStart(sentence, { startIndex, hasListReference }) {
  const { keys } = sentence;
  const endIndex = Math.min(keys.length - 1, startIndex + MAX_PREAMBLE_WORD_COUNT);
  for (let index = startIndex; index < endIndex; index += 1) {
    const length = matchPhrase(keys, EMBEDDED_OPENERS, index);
    if (length > 0) {
      const preamble = keys.slice(0, index);
      const isDeclined = keys[index] !== 'forget' && preamble.some((key) => NEGATIONS.has(key));
      const isRequest =
        hasListReference || ADDRESSED_OPENERS.has(keys[index]) || preamble.some(isSpokenWord);
      const canLoseItem = !hasListReference && isNameBeforeSubject(preamble);
      return index > 0 && isRequest && !isDeclined && !canLoseItem ? { index, length } : null;
    }
    if (canEndItem(sentence, index)) {
      return null;
    }
  }
  return null;
}
