import { findCatalogEntry, findUnit, readQuantity } from '@tallybag/common';

import {
  containsLetterOrEmoji,
  matchPhrase,
  normalizeWord,
  splitNormalizedWords,
  splitWords,
} from '../words/matchWords.js';
import {
  DESCRIPTOR_WORDS,
  NOTE_PREFIXES,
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

function isNoteWord(word) {
  return PREPARATION_WORDS.has(word) || PREPARATION_ADVERBS.has(word) || SIZE_WORDS.has(word);
}

export function isModifier(word) {
  return isNoteWord(word) || DESCRIPTOR_WORDS.has(word) || PRODUCT_STATE_WORDS.has(word);
}

/** Returns whether `text` only describes a product: "boneless", "peeled and diced". */
export function isModifierText(text) {
  const normalizedWords = splitNormalizedWords(text);
  return (
    normalizedWords.some(isModifier) &&
    normalizedWords.every((word) => isModifier(word) || CONJUNCTIONS.has(word))
  );
}

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
function startsPreparation(normalizedWords, index) {
  const isPreparation = (word) => PREPARATION_WORDS.has(word) || PREPARATION_ADVERBS.has(word);
  const lookahead = normalizedWords.slice(index, index + MAX_CATALOG_WORD_COUNT);
  const nextWord = lookahead.find((word) => !isModifier(word) && !CONJUNCTIONS.has(word));
  const isBeforeName = nextWord && !NOTE_PREPOSITIONS.has(nextWord) && !NOTE_PREFIXES.has(nextWord);
  return (
    isPreparation(normalizedWords[index]) &&
    !isBeforeName &&
    !CONJUNCTIONS.has(normalizedWords[index - 1])
  );
}

function startsNote(words, normalizedWords, index) {
  if (/[,;:]$/.test(words[index - 1]) || NOTE_SEPARATORS.has(words[index])) {
    return true;
  }
  const isAlternative =
    normalizedWords[index] === 'or' || words[index] === '+' || words[index] === '/';
  const isBeforeAmount =
    readQuantity(words[index + 1] ?? '') !== null || normalizedWords[index + 1] === 'a';
  return (
    (isAlternative && isBeforeAmount) ||
    startsPreparation(normalizedWords, index) ||
    matchPhrase(normalizedWords, NOTE_PREFIXES, index) > 0
  );
}

/** Returns the index of the first word of the note after the name, or `words.length`. */
function findNoteIndex(words, normalizedWords) {
  const nounIndex = normalizedWords.findIndex(
    (word) => !isModifier(word) && !CONJUNCTIONS.has(word),
  );
  for (let index = nounIndex + 1; nounIndex >= 0 && index < words.length; index += 1) {
    if (startsNote(words, normalizedWords, index)) {
      return index;
    }
  }
  return words.length;
}

function isLeadingPreparation(word) {
  return isNoteWord(word) || PRODUCT_STATE_WORDS.has(word);
}

/** Returns whether `normalizedWords[index]`, before the noun, is a size or a preparation. */
function isLeadingNoteWord(normalizedWords, index) {
  const [previousWord, word, nextWord] = [
    normalizedWords[index - 1],
    normalizedWords[index],
    normalizedWords[index + 1],
  ];
  if (CONJUNCTIONS.has(word)) {
    return isLeadingPreparation(previousWord) && isLeadingPreparation(nextWord);
  }
  if (PRODUCT_STATE_WORDS.has(word)) {
    return CONJUNCTIONS.has(previousWord) || CONJUNCTIONS.has(nextWord);
  }
  if (word === 'ground') {
    return PREPARATION_ADVERBS.has(previousWord);
  }
  if (PREPARATION_ADVERBS.has(word)) {
    return isNoteWord(nextWord) || nextWord === 'ground';
  }
  return isNoteWord(word) || (word === 'extra' && SIZE_WORDS.has(nextWord));
}

function isCatalogName(words, index) {
  const isShort = words.length - index <= MAX_CATALOG_WORD_COUNT;
  return isShort && findCatalogEntry(words.slice(index).join(' ')) !== null;
}

/**
 * Returns whether the words from `index` on are a product name that includes its preparation word.
 */
function isProductName(words, normalizedWords, index, packaging) {
  if (
    PREPARATION_WORDS.has(normalizedWords[index]) &&
    (packaging === 'packaged' || normalizedWords[0] === 'frozen')
  ) {
    return true;
  }
  // A recipe's "minced garlic" is garlic to mince, but its "toasted sesame oil" is a product.
  const isSpecific = packaging !== 'measured' || words.length - index > 2;
  return isSpecific && isCatalogName(words, index);
}

function splitLeadingNote(words, normalizedWords, packaging) {
  const noteWords = [];
  const nameWords = [];
  let index = 0;
  for (; index < words.length - 1; index += 1) {
    const isModifierWord =
      isModifier(normalizedWords[index]) || CONJUNCTIONS.has(normalizedWords[index]);
    if (!isModifierWord || isProductName(words, normalizedWords, index, packaging)) {
      break;
    }
    (isLeadingNoteWord(normalizedWords, index) ? noteWords : nameWords).push(words[index]);
  }
  return { name: [...nameWords, ...words.slice(index)].join(' '), note: noteWords.join(' ') };
}

function getPackaging(unitName) {
  const unit = findUnit(unitName ?? '');
  if (unit?.isContainer && unit.name !== 'piece') {
    return 'packaged';
  }
  return unit?.isMeasure ? 'measured' : 'counted';
}

export function trimPunctuation(text) {
  return text.replace(/^[ ,;:*=–—-]{1,8}|[ ,;:.!?。*=–—-]{1,8}$/g, '');
}

/** Removes punctuation and leading or trailing emoji, unless the name consists only of emoji. */
function trimName(text) {
  const name = trimPunctuation(text);
  const hasEmojiAndLetters = /\p{So}/u.test(name) && /\p{L}/u.test(name);
  return hasEmojiAndLetters ? trimPunctuation(name.replace(OUTER_EMOJI, '')) : name;
}

/**
 * Splits "finely chopped red onion, to serve" into `{ name, notes }`. A product such as "sliced
 * bread" keeps its preparation word, as does any name whose `unit` is a container.
 */
export function splitName(text, unit) {
  const words = splitWords(text);
  if (words.length === 1) {
    return { name: trimName(text), notes: [] };
  }
  const normalizedWords = words.map(normalizeWord);
  const isWholeProduct = !text.includes(',') && isCatalogName(words, 0);
  const noteIndex = isWholeProduct ? words.length : findNoteIndex(words, normalizedWords);
  const { name, note } = splitLeadingNote(
    words.slice(0, noteIndex),
    normalizedWords,
    getPackaging(unit),
  );
  if (!containsLetterOrEmoji(name)) {
    return { name: trimPunctuation(text), notes: [] };
  }
  const notes = [note, words.slice(noteIndex).join(' ')];
  return { name: trimName(name), notes };
}
