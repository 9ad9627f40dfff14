import { matchPhrase, normalizeFirstWord } from '../words/matchWords.js';
import { CARDINAL_VALUES, PHRASE_VALUES, SCALE_VALUES } from '../words/numberWords.js';

const MAX_DECIMAL_DIGIT_COUNT = 3;
const MAX_SCALE_COUNT = 2;
const FIRST_WORDS = new Set([
  'an',
  ...CARDINAL_VALUES.keys(),
  ...[...PHRASE_VALUES.keys()].map(normalizeFirstWord),
]);

/* Each reader takes normalized words and an index, and returns `{ value, endIndex }` or null. */

function isArticle(word) {
  return word === 'a' || word === 'an';
}

function readBelowHundred(normalizedWords, index) {
  const compoundValue = CARDINAL_VALUES.get(
    `${normalizedWords[index]}-${normalizedWords[index + 1]}`,
  );
  if (compoundValue) {
    return { value: compoundValue, endIndex: index + 2 };
  }
  const value = CARDINAL_VALUES.get(normalizedWords[index]);
  return value === undefined ? null : { value, endIndex: index + 1 };
}

/** Reads "a", "twenty five" or "two hundred and fifty". */
function readInteger(normalizedWords, index, scaleCount = 0) {
  const isOne = isArticle(normalizedWords[index]) && scaleCount === 0;
  const number = isOne
    ? { value: 1, endIndex: index + 1 }
    : readBelowHundred(normalizedWords, index);
  const scale = SCALE_VALUES.get(normalizedWords[number?.endIndex]);
  if (!scale || scaleCount === MAX_SCALE_COUNT) {
    return number;
  }
  const scaled = { value: number.value * scale, endIndex: number.endIndex + 1 };
  const remainderIndex = scaled.endIndex + (normalizedWords[scaled.endIndex] === 'and' ? 1 : 0);
  const remainder = readInteger(normalizedWords, remainderIndex, scaleCount + 1);
  return remainder ? { ...remainder, value: scaled.value + remainder.value } : scaled;
}

/** Reads "half a", "three quarters of a" or "a couple of". */
function readNumberPhrase(normalizedWords, index) {
  let endIndex = index + matchPhrase(normalizedWords, PHRASE_VALUES, index);
  const value = PHRASE_VALUES.get(normalizedWords.slice(index, endIndex).join(' '));
  if (value === undefined || normalizedWords[endIndex] === 'and') {
    return null;
  }
  endIndex += normalizedWords[endIndex] === 'of' ? 1 : 0;
  endIndex += isArticle(normalizedWords[endIndex]) ? 1 : 0;
  return { value, endIndex };
}

/** Reads "and a half" or "point five". */
export function readSpokenFraction(normalizedWords, index) {
  if (normalizedWords[index] === 'and') {
    const fraction =
      normalizedWords[index + 1] === 'half' ? null : readNumberPhrase(normalizedWords, index + 1);
    return fraction?.value < 1 ? fraction : null;
  }
  if (normalizedWords[index] !== 'point') {
    return null;
  }
  const digits = [];
  for (const word of normalizedWords.slice(index + 1, index + 1 + MAX_DECIMAL_DIGIT_COUNT)) {
    if (!(CARDINAL_VALUES.get(word) < 10)) {
      break;
    }
    digits.push(CARDINAL_VALUES.get(word));
  }
  const endIndex = index + 1 + digits.length;
  return digits.length > 0 ? { value: Number(`0.${digits.join('')}`), endIndex } : null;
}

/** Returns whether `readSpokenNumber` can find a number at the start of `text`. */
export function canStartSpokenNumber(text) {
  return FIRST_WORDS.has(normalizeFirstWord(text)) || /^\d+ (?:and|point) /i.test(text);
}

/** Reads a number in English words that starts at `normalizedWords[index]`. */
export function readSpokenNumber(normalizedWords, index = 0) {
  const isDigits = /^\d{1,4}$/.test(normalizedWords[index] ?? '');
  if (!isDigits && !FIRST_WORDS.has(normalizedWords[index])) {
    return null;
  }
  const phrase = readNumberPhrase(normalizedWords, index);
  if (phrase) {
    return phrase;
  }
  const integer = isDigits
    ? { value: Number(normalizedWords[index]), endIndex: index + 1 }
    : readInteger(normalizedWords, index);
  const fraction = integer && readSpokenFraction(normalizedWords, integer.endIndex);
  if (fraction) {
    return { value: integer.value + fraction.value, endIndex: fraction.endIndex };
  }
  return isDigits ? null : integer;
}
