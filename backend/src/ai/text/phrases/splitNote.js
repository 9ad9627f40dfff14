import {
  canBeNoun,
  CONJUNCTIONS,
  findCatalogEntry,
  findUnit,
  isPreparation,
  normalizeWord,
  PREPOSITIONS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
  startsNote,
} from '@tallybag/common';

const MAX_LOOKAHEAD_WORD_COUNT = 5;
/** A dash, a day, an offer, or an alternative with its own amount: "or 1 tsp dried". */
const NOTE_START = /^(?:[-–—=]+ |(?:or|\+|\/) (?:\p{N}|a )|(?:on|by) \w+day |buy \d )/iu;

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
function startsPreparation(normalizedWords, index) {
  const nextWord = normalizedWords.slice(index, index + MAX_LOOKAHEAD_WORD_COUNT).find(canBeNoun);
  const isBeforeName = nextWord && !PREPOSITIONS.has(nextWord) && !startsNote([nextWord]);
  return isPreparation(normalizedWords[index]) && !isBeforeName;
}

function findNoteIndex(words) {
  const normalizedWords = words.map(normalizeWord);
  const nounIndex = normalizedWords.findIndex(canBeNoun);
  const isNoteStart = (word, index) =>
    index > nounIndex &&
    (/[,;:]$/.test(words[index - 1]) ||
      NOTE_START.test(`${word} ${words[index + 1]} `) ||
      startsPreparation(normalizedWords, index) ||
      startsNote(normalizedWords, index));
  const noteIndex = nounIndex < 0 ? -1 : words.findIndex(isNoteStart);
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

/**
 * Splits "finely chopped red onion, to serve" into `{ name, notes }`. A product such as "sliced
 * bread" keeps its preparation word, as does any name whose `amount.unit` is a container.
 */
export function splitNote(text, amount) {
  const allWords = text.split(' ');
  const isWholeProduct = !/[,:]| - /.test(text) && findCatalogEntry(text) !== null;
  const words = isWholeProduct ? allWords : allWords.slice(0, findNoteIndex(allWords));
  const normalizedWords = words.map(normalizeWord);
  const startsName = (word, index) =>
    index === words.length - 1 ||
    canBeNoun(word) ||
    startsProductName(normalizedWords, index, amount);
  const nameIndex = normalizedWords.findIndex(startsName);
  const isNote = (word, index) => index < nameIndex && isLeadingNoteWord(normalizedWords, index);
  const name = words.filter((word, index) => !isNote(word, index)).join(' ');
  const notes = [words.filter(isNote).join(' '), allWords.slice(words.length).join(' ')];
  return /\p{L}/u.test(name) ? { name, notes } : { name: text, notes: [] };
}
