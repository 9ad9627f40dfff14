import { findCatalogEntry, readQuantity } from '@tallybag/common';

import { foldWord, hasName, matchPhrase, splitKeys, splitWords } from './matchWords.js';
import {
  DESCRIPTOR_WORDS,
  NOTE_OPENERS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
} from './words/ingredientWords.js';

const CONJUNCTIONS = new Set(['and', 'or', 'to', 'then']);
const NOTE_SEPARATORS = new Set(['-', '–', '—', '--', '=']);

function isNoteWord(key) {
  return PREPARATION_WORDS.has(key) || PREPARATION_ADVERBS.has(key) || SIZE_WORDS.has(key);
}

export function isModifier(key) {
  return isNoteWord(key) || DESCRIPTOR_WORDS.has(key);
}

/** Returns whether `text` only describes a product: "boneless", "peeled and diced". */
export function isModifierText(text) {
  const keys = splitKeys(text);
  return keys.some(isModifier) && keys.every((key) => isModifier(key) || CONJUNCTIONS.has(key));
}

function startsNote(words, keys, index) {
  const key = keys[index];
  if (/[,;:]$/.test(words[index - 1]) || NOTE_SEPARATORS.has(words[index])) {
    return true;
  }
  if (key === 'or' || words[index] === '+' || words[index] === '/') {
    const isOtherAmount = readQuantity(words[index + 1] ?? '') !== null || keys[index + 1] === 'a';
    return isOtherAmount || matchPhrase(keys, NOTE_OPENERS, index) > 0;
  }
  const isPreparation = PREPARATION_WORDS.has(key) || PREPARATION_ADVERBS.has(key);
  if (isPreparation) {
    // "onion finely chopped" ends in a note, and "Italian peeled tomatoes" does not.
    const nextKey = keys[index + 1];
    const isFollowedByName = nextKey && !isNoteWord(nextKey) && !PREPOSITIONS.has(nextKey);
    return !isFollowedByName && !CONJUNCTIONS.has(keys[index - 1]);
  }
  return matchPhrase(keys, NOTE_OPENERS, index) > 0;
}

const PREPOSITIONS = new Set('and or in into to for with at on from fine small'.split(' '));

/** Returns the index of the first word of the note after the name, or `words.length`. */
function findNoteIndex(words, keys) {
  const nounIndex = keys.findIndex((key) => !isModifier(key) && !CONJUNCTIONS.has(key));
  for (let index = nounIndex + 1; nounIndex >= 0 && index < words.length; index += 1) {
    if (startsNote(words, keys, index)) {
      return index;
    }
  }
  return words.length;
}

/** Returns whether `keys[index]`, before the noun, is a size or a preparation. */
function isLeadingNoteWord(keys, index) {
  const [previousKey, key, nextKey] = [keys[index - 1], keys[index], keys[index + 1]];
  if (CONJUNCTIONS.has(key)) {
    return isNoteWord(previousKey) && isNoteWord(nextKey);
  }
  if (key === 'ground') {
    return PREPARATION_ADVERBS.has(previousKey);
  }
  if (PREPARATION_ADVERBS.has(key)) {
    return isNoteWord(nextKey) || nextKey === 'ground';
  }
  return isNoteWord(key) || (key === 'extra' && SIZE_WORDS.has(nextKey));
}

function splitLeadingNote(words, keys, { isProductKept }) {
  const noteWords = [];
  const nameWords = [];
  let index = 0;
  for (; index < words.length - 1; index += 1) {
    const isModifierWord = isModifier(keys[index]) || CONJUNCTIONS.has(keys[index]);
    const isProduct = isProductKept && isCatalogName(words, index);
    if (!isModifierWord || isProduct) {
      break;
    }
    (isLeadingNoteWord(keys, index) ? noteWords : nameWords).push(words[index]);
  }
  return { name: [...nameWords, ...words.slice(index)].join(' '), note: noteWords.join(' ') };
}

const MAX_CATALOG_WORD_COUNT = 5;

function isCatalogName(words, index) {
  const isShort = words.length - index <= MAX_CATALOG_WORD_COUNT;
  return isShort && findCatalogEntry(words.slice(index).join(' ')) !== null;
}

export function trimPunctuation(text) {
  return text.replace(/^[ ,;:*=–—-]{1,8}|[ ,;:.!?*=–—-]{1,8}$/g, '');
}

/**
 * Splits "finely chopped red onion, to serve" into `{ name, notes }`. With `isProductKept`, a name
 * that the catalog sells, such as "sliced bread", keeps its preparation word.
 */
export function splitName(text, { isProductKept }) {
  const words = splitWords(text);
  const keys = words.map(foldWord);
  const isWholeProduct = isProductKept && !text.includes(',') && isCatalogName(words, 0);
  const noteIndex = isWholeProduct ? words.length : findNoteIndex(words, keys);
  const { name, note } = splitLeadingNote(words.slice(0, noteIndex), keys, { isProductKept });
  if (!hasName(name)) {
    return { name: trimPunctuation(text), notes: [] };
  }
  return { name: trimPunctuation(name), notes: [note, words.slice(noteIndex).join(' ')] };
}
