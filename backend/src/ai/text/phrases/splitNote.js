import {
  canBeNoun,
  findCatalogEntry,
  findUnit,
  isFood,
  isLeadingNoteWord,
  normalizeWord,
  PREPARATION_WORDS,
  SIZE_WORDS,
  startsNote,
  startsPreparation,
} from '@tallybag/common';

/** A dash, a day, an offer, or an alternative with its own amount: "or 1 tsp dried". */
const NOTE_START =
  /^(?:[-–—=]+ |(?:or|\+|\/) (?:\p{N}|a )|(?:on|by) \w+day |buy \d |\S*\d\S* off )/iu;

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

/** Returns whether the words from `index` on are a product whose name includes that word. */
function startsProductName(normalizedWords, index, { unit: unitName, hasAmount }) {
  const unit = findUnit(unitName);
  const nameWords = normalizedWords.slice(index);
  // Only food is prepared, so "packed lunch" and "cut flowers" are names.
  const isReady = unit ? unit.isContainer : !isFood(nameWords.slice(1).join(' '));
  const isSoldPrepared = isReady || normalizedWords[0] === 'frozen';
  // A recipe's "minced garlic" is garlic to mince, but its "toasted sesame oil" is a product.
  const isSpecific = !unit?.isMeasure || nameWords.length > 2;
  const isInCatalog = isSpecific && findCatalogEntry(nameWords.join(' ')) !== null;
  const isSized = !hasAmount && SIZE_WORDS.has(nameWords[0]);
  return isInCatalog || isSized || (isSoldPrepared && PREPARATION_WORDS.has(nameWords[0]));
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
