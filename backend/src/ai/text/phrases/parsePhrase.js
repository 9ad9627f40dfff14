import {
  CONJUNCTIONS,
  containsLetterOrEmoji,
  createPhraseSet,
  findCatalogEntry,
  findUnit,
  isModifier,
  isPreparation,
  joinNotes,
  matchPhrase,
  normalizeWhitespace,
  normalizeWord,
  PREPOSITIONS,
  parseItemText,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
  SIZE_WORDS,
  startsNote,
  trimPunctuation,
} from '@tallybag/common';

const MAX_CATALOG_WORD_COUNT = 5;
const EMOJI_RUN = String.raw`(?:[\p{Emoji_Presentation}\u2600-\u27bf ]|\ufe0f|\u200d){1,16}`;
const OUTER_EMOJI = new RegExp(`^${EMOJI_RUN}|${EMOJI_RUN}$`, 'gu');
/** A dash, a day, or an alternative with its own amount: "or 1 tsp dried". */
const NOTE_START = /^(?:[-–—=]+ |(?:or|\+|\/) (?:\p{N}|a )|(?:on|by) \w+day )/iu;
const ENCLOSING_QUOTES = /^["“]([^"“”]+)["”]$/;
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;
/** A bracket with at most one level of brackets inside. An unclosed one ends with the text. */
const BRACKETS = /[([（]((?:[^()[\]（）]|\([^()]*\))*)(?:[)\]）]|$)/g;
const FRUIT_PART = '(?:[a-z]+ ){0,2}?(?:juice|zest|rind|peel|seeds|leaves)';
const COUNT = String.raw`\d|[¼-¾]|(?:an?|one|two|three|half|about) `;
/** The words before the count in "finely grated zest and juice of 2 lemons". */
export const FRUIT_PARTS = RegExp(
  `^(?:the )?(${FRUIT_PART}(?: (?:and|&) ${FRUIT_PART})?) (?:of|from) (?=${COUNT})`,
  'i',
);
const APPROXIMATION_PHRASES = createPhraseSet(`
  about, approximately, approx, around, roughly, at least, up to, optional, a few, few, several,
  some, some more, more, a little, a bit of, a lot of, lots of, loads of, plenty of, another, a good,
  like, the, my, your, our, any, any more, enough, a new, some new, some of that, some of those, some of the
`);

/** Splits off "about", "some" or "juice of", which precede the amount. */
function splitPrefix(text) {
  const [partText = '', part] = FRUIT_PARTS.exec(text) ?? [];
  const words = text.slice(partText.length).split(' ');
  const length = matchPhrase(words.map(normalizeWord), APPROXIMATION_PHRASES);
  if (length === words.length || (length > 0 && findCatalogEntry(text))) {
    return { rest: text };
  }
  return { rest: words.slice(length).join(' '), note: part ?? /^optional/i.exec(text)?.[0] };
}

function splitBrackets(text) {
  const notes = [...text.matchAll(BRACKETS)].map((match) => match[1]);
  const rest = normalizeWhitespace(text.replace(BRACKETS, ' ')).replaceAll(' ,', ',');
  return containsLetterOrEmoji(rest) ? { rest, notes } : { rest: text, notes: [] };
}

function isNoun(word) {
  return !isModifier(word) && !CONJUNCTIONS.has(word);
}

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
function startsPreparation(normalizedWords, index) {
  const nextWord = normalizedWords.slice(index, index + MAX_CATALOG_WORD_COUNT).find(isNoun);
  const isBeforeName = nextWord && !PREPOSITIONS.has(nextWord) && !startsNote([nextWord]);
  return isPreparation(normalizedWords[index]) && !isBeforeName;
}

/** Returns the index of the first word of the note after the name, or `words.length`. */
function findNoteIndex(words) {
  const normalizedWords = words.map(normalizeWord);
  const nounIndex = normalizedWords.findIndex(isNoun);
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
function splitName(text, amount) {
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

/** Reads "2 garlic cloves" as 2 cloves of garlic. "2 fish sticks" stays one name. */
function moveTrailingUnit(item) {
  const words = item.name.split(' ');
  const unit = findUnit(words.at(-1));
  if (!item.hasAmount || item.unit !== null || !unit?.canFollowName || words.length < 2) {
    return item;
  }
  const entry = findCatalogEntry(words.at(-2));
  const isMovable = entry?.categoryId === 'produce' || (entry && !findCatalogEntry(item.name));
  return isMovable ? { ...item, name: words.slice(0, -1).join(' '), unit: unit.name } : item;
}

/** Reads one item as `parseItemText` does, and moves its size, preparation and remarks to `note`. */
export function parsePhrase(text, options) {
  const prefix = splitPrefix(text.replace(ENCLOSING_QUOTES, '$1').replace(PLURAL_SUFFIX, '$1'));
  const item = parseItemText(prefix.rest.replace(/[.!?]{1,3}$/, ''), options);
  const brackets = splitBrackets(item.name);
  const { name, notes } = splitName(brackets.rest, item);
  const note = joinNotes([prefix.note, item.note, ...notes, ...brackets.notes]);
  return moveTrailingUnit({ ...item, name, note });
}
