import {
  SPOKEN_CURRENCIES,
  SPOKEN_DETERMINERS,
  SPOKEN_NUMBERS,
  SPOKEN_REQUEST_PREFIXES,
} from './spokenPhrases.js';

const ENTRY_SEPARATOR = ', ';
const PREPOSITIONS = ['of', 'to', 'for', 'with', 'about'];
/** A pause after one of these is inside an entry, as in "two ... apples". */
const NON_FINAL_PHRASES = [...PREPOSITIONS, ...SPOKEN_DETERMINERS, ...SPOKEN_NUMBERS, 'and'];
const TIME_PREPOSITIONS = ['at', 'by', 'before', 'after'];
const PRICE_PREPOSITIONS = ['for', 'at'];
/** "Two pounds" can also be the amount of the next name. */
const MONEY_WORDS = [...SPOKEN_CURRENCIES.filter((word) => !word.startsWith('pound')), 'cents'];

function isNumberWord(word) {
  return SPOKEN_NUMBERS.includes(word);
}

/** The last number in "for eight dollars fifty" or "for two ninety nine" is not a quantity. */
function endsWithPrice(entryText) {
  const words = entryText.split(' ');
  const index = words.findLastIndex((word) => !isNumberWord(word));
  const isPriceWord = [...PRICE_PREPOSITIONS, ...SPOKEN_CURRENCIES].includes(words[index]);
  return isPriceWord && index < words.length - 1;
}

/** Matches "three dollars" and "dollars fifty", which belong to the name before the pause. */
function startsWithPrice(text) {
  const words = text.split(/,? /).filter((word) => word !== 'at' && !isNumberWord(word));
  return MONEY_WORDS.includes(words[0]);
}

/** The number in "call Ana at two" is a time, and not the quantity of the next name. */
function endsWithClockTime(entryText) {
  const words = entryText.split(' ');
  return TIME_PREPOSITIONS.includes(words.at(-2)) && isNumberWord(words.at(-1));
}

function isCompleteEntry(entryText) {
  if (endsWithClockTime(entryText) || endsWithPrice(entryText)) {
    return true;
  }
  const endsWithPhrase = (phrase) => ` ${entryText}`.endsWith(` ${phrase}`);
  return !NON_FINAL_PHRASES.some(endsWithPhrase) && !SPOKEN_REQUEST_PREFIXES.includes(entryText);
}

function getSeparator(previousText, text) {
  const lastEntryText = previousText.split(ENTRY_SEPARATOR).at(-1);
  const continuesEntry = PREPOSITIONS.includes(text.split(' ')[0]) || startsWithPrice(text);
  return isCompleteEntry(lastEntryText) && !continuesEntry ? ENTRY_SEPARATOR : ' ';
}

/**
 * Joins lower-case `texts` that were separated by pauses, with a comma at each pause between two
 * entries. A text can itself be a result of this function.
 */
export function joinTranscripts(texts) {
  const spokenTexts = texts.filter((text) => text !== '');
  return spokenTexts
    .map((text, index) => (index === 0 ? text : getSeparator(spokenTexts[index - 1], text) + text))
    .join('');
}
