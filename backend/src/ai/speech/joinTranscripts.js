import { DETERMINERS, NUMBERS, OPENING_PHRASES } from './phrases.js';

const LINKING_WORDS = ['of', 'to', 'for', 'with', 'about'];
/** A pause after one of these is a hesitation inside an entry, as in "two ... apples". */
const UNFINISHED_ENDINGS = [...LINKING_WORDS, ...DETERMINERS, ...NUMBERS, 'and'];
const CLOCK_TIME_ENDING = /\b(at|by|before|after) \w+$/;

function isEntryFinished(text) {
  if (CLOCK_TIME_ENDING.test(text) && NUMBERS.includes(text.split(' ').at(-1))) {
    return true;
  }
  const hasUnfinishedEnding = UNFINISHED_ENDINGS.some((ending) =>
    ` ${text}`.endsWith(` ${ending}`),
  );
  return !hasUnfinishedEnding && !OPENING_PHRASES.includes(text);
}

function getSeparator(previousText, text) {
  const continuesEntry = LINKING_WORDS.includes(text.split(' ')[0]);
  return isEntryFinished(previousText) && !continuesEntry ? ', ' : ' ';
}

/** Joins texts that were separated by pauses, with a comma at each pause between two entries. */
export function joinTranscripts(texts) {
  const spokenTexts = texts.filter((text) => text !== '');
  return spokenTexts
    .map((text, index) => (index === 0 ? text : getSeparator(spokenTexts[index - 1], text) + text))
    .join('');
}
