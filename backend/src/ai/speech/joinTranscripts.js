import * as phrases from './phrases.js';

/** A pause after one of these words is a hesitation inside an entry, as in "two ... apples". */
const CONTINUING_WORDS = new Set([
  ...phrases.DETERMINERS,
  'of',
  'to',
  'for',
  'and',
  'add',
  'buy',
  'get',
  'need',
  'forget',
]);
const AMOUNT_PHRASES = new Set([...phrases.NUMBERS, ...phrases.OPENING_PHRASES]);

function isEntryComplete(text) {
  return !CONTINUING_WORDS.has(text.split(' ').at(-1)) && !AMOUNT_PHRASES.has(text);
}

/** Joins texts that were separated by pauses, with a comma after each one that ends an entry. */
export function joinTranscripts(texts) {
  const spokenTexts = texts.filter((text) => text !== '');
  return spokenTexts
    .map((text, index) => {
      const isLast = index === spokenTexts.length - 1;
      return !isLast && isEntryComplete(text) ? `${text},` : text;
    })
    .join(' ');
}
