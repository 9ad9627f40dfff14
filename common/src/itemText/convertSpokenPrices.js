import { normalizeWord } from './matchWords.js';
import { readInteger } from './readSpokenNumber.js';
import { findUnit } from './units.js';

const PRICE_WORD = /\b(?:dollar|buck|euro|pound|quid|cent|pence|for |at )/i;
const SIGNS = new Map(Object.entries({ dollar: '$', buck: '$', euro: '€', pound: '£', quid: '£' }));
const CENT_WORD = /^(?:cents?|pence|p)$/;
/** A number before any other word is the amount of the next item: "five dollars twelve eggs". */
const WORD_AFTER_PRICE = /^(?:each|per|an?|apiece|total|and|then|also|please|thanks)$/;

function endsPrice({ words, normalizedWords }, endIndex) {
  const hasPunctuation = /[,;.!?]$/.test(words[endIndex - 1]);
  return (
    hasPunctuation || endIndex === words.length || WORD_AFTER_PRICE.test(normalizedWords[endIndex])
  );
}

/** Reads "fifty" or "and fifty cents". */
function readCents(phrase, index) {
  const { words, normalizedWords } = phrase;
  const hasAnd = normalizedWords[index] === 'and';
  const cents = readInteger(normalizedWords, hasAnd ? index + 1 : index);
  if (!cents || cents.value >= 100 || /[,;.!?]$/.test(words[index - 1] ?? '')) {
    return null;
  }
  if (CENT_WORD.test(normalizedWords[cents.endIndex])) {
    return { value: cents.value, endIndex: cents.endIndex + 1 };
  }
  return !hasAnd && cents.value >= 5 && endsPrice(phrase, cents.endIndex) ? cents : null;
}

/** Returns `{ text, endIndex }` for the price in words that starts at `index`, or null. */
function readSpokenPrice(phrase, index, { currency }) {
  const { normalizedWords } = phrase;
  const whole = index > 0 ? readInteger(normalizedWords, index) : null;
  if (!whole) {
    return null;
  }
  const word = normalizedWords[whole.endIndex] ?? '';
  if (CENT_WORD.test(word) && whole.value < 100) {
    return { text: `${whole.value}¢`, endIndex: whole.endIndex + 1 };
  }
  const sign = SIGNS.get(word.replace(/s$/, '')) ?? '';
  const centsIndex = whole.endIndex + (sign ? 1 : 0);
  const cents = readCents(phrase, centsIndex);
  const endIndex = cents?.endIndex ?? centsIndex;
  const isMarked = /^(?:for|at)$/.test(normalizedWords[index - 1]);
  // "Two pounds" is a weight, and "at six thirty" is a time.
  const isWeight = findUnit(word) !== null && !cents && !(isMarked && currency === 'GBP');
  const isPrice = sign ? !isWeight : cents !== null && normalizedWords[index - 1] === 'for';
  const isComplete = isMarked || word.endsWith('s') || endsPrice(phrase, endIndex);
  const decimals = cents ? `.${String(cents.value).padStart(2, '0')}` : '';
  return isPrice && isComplete && normalizedWords[endIndex] !== 'of'
    ? { text: `${sign}${whole.value}${decimals}`, endIndex }
    : null;
}

/** Returns single-spaced `text` with each price such as "eight dollars fifty" written as "$8.50". */
export function convertSpokenPrices(text, options) {
  if (!PRICE_WORD.test(text)) {
    return text;
  }
  const words = text.split(' ');
  const phrase = { words, normalizedWords: words.map(normalizeWord) };
  const convertedWords = [];
  for (let index = 0; index < words.length;) {
    const price = readSpokenPrice(phrase, index, options);
    const punctuation = price && /[,;.!?]*$/.exec(words[price.endIndex - 1])[0];
    convertedWords.push(price ? price.text + punctuation : words[index]);
    index = price?.endIndex ?? index + 1;
  }
  return convertedWords.join(' ');
}
