import {
  CONJUNCTIONS,
  findCatalogEntry,
  findUnit,
  isModifier,
  isPreparation,
  matchPhrase,
  normalizeWord,
  NOTE_PREFIXES,
  NOTE_PREPOSITIONS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
  trimPunctuation,
} from '@tallybag/common';

const MAX_CATALOG_WORD_COUNT = 5;
const EMOJI_RUN = String.raw`(?:[\p{Emoji_Presentation}\u2600-\u27bf ]|\ufe0f|\u200d){1,16}`;
const OUTER_EMOJI = new RegExp(`^${EMOJI_RUN}|${EMOJI_RUN}$`, 'gu');
/** A dash, a day, or an alternative with its own amount: "or 1 tsp dried". */
const NOTE_START = /^(?:[-–—=]+ |(?:or|\+|\/) (?:\p{N}|a )|(?:on|by) \w+day )/iu;

function isNoun(word) {
  return !isModifier(word) && !CONJUNCTIONS.has(word);
}

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
function startsPreparation(normalizedWords, index) {
  const nextWord = normalizedWords.slice(index, index + MAX_CATALOG_WORD_COUNT).find(isNoun);
  const isBeforeName = nextWord && !NOTE_PREPOSITIONS.has(nextWord) && !NOTE_PREFIXES.has(nextWord);
  return isPreparation(normalizedWords[index]) && !isBeforeName;
}

/** Returns the index of the first word of the note after the name, or `words.length`. */
function findNoteIndex(words) {
  const normalizedWords = words.map(normalizeWord);
  const nounIndex = normalizedWords.findIndex(isNoun);
  const startsNote = (word, index) =>
    index > nounIndex &&
    (/[,;:]$/.test(words[index - 1]) ||
      NOTE_START.test(`${word} ${words[index + 1]} `) ||
      startsPreparation(normalizedWords, index) ||
      matchPhrase(normalizedWords, NOTE_PREFIXES, index) > 0);
  const noteIndex = nounIndex < 0 ? -1 : words.findIndex(startsNote);
  return noteIndex < 0 ? words.length : noteIndex;
}

/** Returns whether the word at `index`, before the noun, is a size or a preparation. */
function isLeadingNoteWord(words, index) {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  // "Freshly ground" is a preparation, and "ground cumin" and "lightly salted butter" are products.
  if (word === 'ground') {
    return isPreparation(previousWord);
  }
  const isLinking = CONJUNCTIONS.has(word) || PREPARATION_ADVERBS.has(word) || word === 'extra';
  const mainWord = isLinking ? nextWord : word;
  return isPreparation(mainWord) || SIZE_WORDS.has(mainWord) || mainWord === 'ground';
}

/** Returns whether the words from `index` on are a product whose name includes that word. */
function startsProductName(normalizedWords, index, { unit: unitName, hasAmount }) {
  const unit = findUnit(unitName);
  const isPackaged = unit?.isContainer || normalizedWords[0] === 'frozen';
  const nameWords = normalizedWords.slice(index);
  // A recipe's "minced garlic" is garlic to mince, but its "toasted sesame oil" is a product.
  const isSpecific = !unit?.isMeasure || nameWords.length > 2;
  return (
    (isPackaged && PREPARATION_WORDS.has(nameWords[0])) ||
    (!hasAmount && SIZE_WORDS.has(nameWords[0])) ||
    (isSpecific && findCatalogEntry(nameWords.join(' ')) !== null)
  );
}

function splitLeadingNote(words, amount) {
  const normalizedWords = words.map(normalizeWord);
  const startsName = (word, index) =>
    index === words.length - 1 || isNoun(word) || startsProductName(normalizedWords, index, amount);
  const nameIndex = normalizedWords.findIndex(startsName);
  const isNote = (word, index) => index < nameIndex && isLeadingNoteWord(normalizedWords, index);
  const name = words.filter((word, index) => !isNote(word, index)).join(' ');
  return { name, note: words.filter(isNote).join(' ') };
}

/**
 * Splits "finely chopped red onion, to serve" into `{ name, notes }`. A product such as "sliced
 * bread" keeps its preparation word, as does any name whose `amount.unit` is a container.
 */
export function splitName(text, amount) {
  const words = text.split(' ');
  const isWholeProduct = !/[,:]| - /.test(text) && findCatalogEntry(text) !== null;
  const noteIndex = isWholeProduct ? words.length : findNoteIndex(words);
  const { name, note } = splitLeadingNote(words.slice(0, noteIndex), amount);
  if (!/\p{L}/u.test(name)) {
    return { name: trimPunctuation(text), notes: [] };
  }
  const plainName = trimPunctuation(trimPunctuation(name).replace(OUTER_EMOJI, ''));
  return { name: plainName, notes: [note, words.slice(noteIndex).join(' ')] };
}
