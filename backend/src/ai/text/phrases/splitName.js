import { findCatalogEntry, findUnit, readQuantity } from '@tallybag/common';

import { foldWord, hasName, matchPhrase, splitKeys, splitWords } from '../words/matchWords.js';
import {
  CONTAINER_UNITS,
  DESCRIPTOR_WORDS,
  NOTE_OPENERS,
  NOTE_PREPOSITIONS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  PRODUCT_STATE_WORDS,
  SIZE_WORDS,
} from '../words/ingredientWords.js';

const MAX_CATALOG_WORD_COUNT = 5;
const CONJUNCTIONS = new Set(['and', 'or', 'to', 'then']);
const EMOJI_RUN = String.raw`(?:[\p{Emoji_Presentation}\u2600-\u27bf ]|\ufe0f|\u200d){1,16}`;
const OUTER_EMOJI = new RegExp(`^${EMOJI_RUN}|${EMOJI_RUN}$`, 'gu');
const NOTE_SEPARATORS = new Set(['-', '–', '—', '--', '=']);

function isNoteWord(key) {
  return PREPARATION_WORDS.has(key) || PREPARATION_ADVERBS.has(key) || SIZE_WORDS.has(key);
}

export function isModifier(key) {
  return isNoteWord(key) || DESCRIPTOR_WORDS.has(key) || PRODUCT_STATE_WORDS.has(key);
}

/** Returns whether `text` only describes a product: "boneless", "peeled and diced". */
export function isModifierText(text) {
  const keys = splitKeys(text);
  return keys.some(isModifier) && keys.every((key) => isModifier(key) || CONJUNCTIONS.has(key));
}

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
function startsPreparation(keys, index) {
  const isPreparation = (key) => PREPARATION_WORDS.has(key) || PREPARATION_ADVERBS.has(key);
  const lookahead = keys.slice(index, index + MAX_CATALOG_WORD_COUNT);
  const nextKey = lookahead.find((key) => !isModifier(key) && !CONJUNCTIONS.has(key));
  const isBeforeName = nextKey && !NOTE_PREPOSITIONS.has(nextKey) && !NOTE_OPENERS.has(nextKey);
  return isPreparation(keys[index]) && !isBeforeName && !CONJUNCTIONS.has(keys[index - 1]);
}

function startsNote(words, keys, index) {
  if (/[,;:]$/.test(words[index - 1]) || NOTE_SEPARATORS.has(words[index])) {
    return true;
  }
  const isAlternative = keys[index] === 'or' || words[index] === '+' || words[index] === '/';
  const isBeforeAmount = readQuantity(words[index + 1] ?? '') !== null || keys[index + 1] === 'a';
  return (
    (isAlternative && isBeforeAmount) ||
    startsPreparation(keys, index) ||
    matchPhrase(keys, NOTE_OPENERS, index) > 0
  );
}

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

function isLeadingPreparation(key) {
  return isNoteWord(key) || PRODUCT_STATE_WORDS.has(key);
}

/** Returns whether `keys[index]`, before the noun, is a size or a preparation. */
function isLeadingNoteWord(keys, index) {
  const [previousKey, key, nextKey] = [keys[index - 1], keys[index], keys[index + 1]];
  if (CONJUNCTIONS.has(key)) {
    return isLeadingPreparation(previousKey) && isLeadingPreparation(nextKey);
  }
  if (PRODUCT_STATE_WORDS.has(key)) {
    return CONJUNCTIONS.has(previousKey) || CONJUNCTIONS.has(nextKey);
  }
  if (key === 'ground') {
    return PREPARATION_ADVERBS.has(previousKey);
  }
  if (PREPARATION_ADVERBS.has(key)) {
    return isNoteWord(nextKey) || nextKey === 'ground';
  }
  return isNoteWord(key) || (key === 'extra' && SIZE_WORDS.has(nextKey));
}

function isCatalogName(words, index) {
  const isShort = words.length - index <= MAX_CATALOG_WORD_COUNT;
  return isShort && findCatalogEntry(words.slice(index).join(' ')) !== null;
}

/** Returns whether the words from `index` on name what is sold, preparation included. */
function isProductName(words, keys, index, packaging) {
  if (PREPARATION_WORDS.has(keys[index]) && (packaging === 'packaged' || keys[0] === 'frozen')) {
    return true;
  }
  // A recipe's "minced garlic" is garlic to mince, but its "toasted sesame oil" is a product.
  const isSpecific = packaging !== 'measured' || words.length - index > 2;
  return isSpecific && isCatalogName(words, index);
}

function splitLeadingNote(words, keys, packaging) {
  const noteWords = [];
  const nameWords = [];
  let index = 0;
  for (; index < words.length - 1; index += 1) {
    const isModifierWord = isModifier(keys[index]) || CONJUNCTIONS.has(keys[index]);
    if (!isModifierWord || isProductName(words, keys, index, packaging)) {
      break;
    }
    (isLeadingNoteWord(keys, index) ? noteWords : nameWords).push(words[index]);
  }
  return { name: [...nameWords, ...words.slice(index)].join(' '), note: noteWords.join(' ') };
}

function getPackaging(unitName) {
  if (CONTAINER_UNITS.has(unitName) && unitName !== 'piece') {
    return 'packaged';
  }
  return findUnit(unitName ?? '')?.isMeasure ? 'measured' : 'loose';
}

export function trimPunctuation(text) {
  return text.replace(/^[ ,;:*=–—-]{1,8}|[ ,;:.!?。*=–—-]{1,8}$/g, '');
}

/** Removes punctuation and the emoji that decorate a name, unless they are all of it. */
function trimName(text) {
  const name = trimPunctuation(text);
  const isDecorated = /\p{So}/u.test(name) && /\p{L}/u.test(name);
  return isDecorated ? trimPunctuation(name.replace(OUTER_EMOJI, '')) : name;
}

/**
 * Splits "finely chopped red onion, to serve" into `{ name, notes }`. A product such as "sliced
 * bread" keeps its preparation word, and so does anything whose `unit` is a can or a pack.
 */
export function splitName(text, unit) {
  const words = splitWords(text);
  if (words.length === 1) {
    return { name: trimName(text), notes: [] };
  }
  const keys = words.map(foldWord);
  const isWholeProduct = !text.includes(',') && isCatalogName(words, 0);
  const noteIndex = isWholeProduct ? words.length : findNoteIndex(words, keys);
  const { name, note } = splitLeadingNote(words.slice(0, noteIndex), keys, getPackaging(unit));
  if (!hasName(name)) {
    return { name: trimPunctuation(text), notes: [] };
  }
  const notes = [note, words.slice(noteIndex).join(' ')];
  return { name: trimName(name), notes };
}
