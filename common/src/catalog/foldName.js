import { stemWord } from '../plurals.js';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’‘`]/g;
const ASCII_WORD = /[a-z0-9]+/g;
const NON_ASCII_CHARACTER = /[^ -~]/;
const UNICODE_WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text) {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHES, '').replaceAll('&', ' and ');
  // Unicode normalization is slow on Hermes, and nearly every name is ASCII.
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) {
    return lowerCaseText.match(ASCII_WORD) ?? [];
  }
  return lowerCaseText.normalize('NFKD').replace(COMBINING_ACCENTS, '').match(UNICODE_WORD) ?? [];
}

/** Returns the stems of the words of `text`. */
export function splitStems(text) {
  return splitWords(text).map(stemWord);
}

/** Returns a search key for `text`, with accents, case, punctuation and plurals folded. */
export function foldName(text) {
  return splitStems(text).join(' ');
}
