import { getFirstKey, matchPhrase } from '../words/matchWords.js';
import { CARDINAL_VALUES, PHRASE_VALUES, SCALE_VALUES } from '../words/numberWords.js';

const MAX_DECIMAL_DIGIT_COUNT = 3;
const MAX_SCALE_COUNT = 2;
const FIRST_WORDS = new Set([
  'an',
  ...CARDINAL_VALUES.keys(),
  ...[...PHRASE_VALUES.keys()].map(getFirstKey),
]);

/* Each reader takes folded words and a start index, and returns `{ value, endIndex }` or null. */

function isArticle(key) {
  return key === 'a' || key === 'an';
}

function readBelowHundred(keys, index) {
  const compoundValue = CARDINAL_VALUES.get(`${keys[index]}-${keys[index + 1]}`);
  if (compoundValue) {
    return { value: compoundValue, endIndex: index + 2 };
  }
  const value = CARDINAL_VALUES.get(keys[index]);
  return value === undefined ? null : { value, endIndex: index + 1 };
}

/** Reads "a", "twenty five" or "two hundred and fifty". */
function readInteger(keys, index, scaleCount = 0) {
  const isOne = isArticle(keys[index]) && scaleCount === 0;
  const number = isOne ? { value: 1, endIndex: index + 1 } : readBelowHundred(keys, index);
  const scale = SCALE_VALUES.get(keys[number?.endIndex]);
  if (!scale || scaleCount === MAX_SCALE_COUNT) {
    return number;
  }
  const scaled = { value: number.value * scale, endIndex: number.endIndex + 1 };
  const remainderIndex = scaled.endIndex + (keys[scaled.endIndex] === 'and' ? 1 : 0);
  const remainder = readInteger(keys, remainderIndex, scaleCount + 1);
  return remainder ? { ...remainder, value: scaled.value + remainder.value } : scaled;
}

/** Reads "half a", "three quarters of a" or "a couple of". */
function readNumberPhrase(keys, index) {
  let endIndex = index + matchPhrase(keys, PHRASE_VALUES, index);
  const value = PHRASE_VALUES.get(keys.slice(index, endIndex).join(' '));
  if (value === undefined || keys[endIndex] === 'and') {
    return null;
  }
  endIndex += keys[endIndex] === 'of' ? 1 : 0;
  endIndex += isArticle(keys[endIndex]) ? 1 : 0;
  return { value, endIndex };
}

/** Reads "and a half" or "point five". */
export function readSpokenFraction(keys, index) {
  if (keys[index] === 'and') {
    const fraction = keys[index + 1] === 'half' ? null : readNumberPhrase(keys, index + 1);
    return fraction?.value < 1 ? fraction : null;
  }
  if (keys[index] !== 'point') {
    return null;
  }
  const digits = [];
  for (const key of keys.slice(index + 1, index + 1 + MAX_DECIMAL_DIGIT_COUNT)) {
    if (!(CARDINAL_VALUES.get(key) < 10)) {
      break;
    }
    digits.push(CARDINAL_VALUES.get(key));
  }
  const endIndex = index + 1 + digits.length;
  return digits.length > 0 ? { value: Number(`0.${digits.join('')}`), endIndex } : null;
}

/** Returns whether `readSpokenNumber` can find a number at the start of `text`. */
export function canStartSpokenNumber(text) {
  return FIRST_WORDS.has(getFirstKey(text)) || /^\d+ (?:and|point) /i.test(text);
}

/** Reads a number in English words that starts at `keys[index]`. */
export function readSpokenNumber(keys, index = 0) {
  const isDigits = /^\d{1,4}$/.test(keys[index] ?? '');
  if (!isDigits && !FIRST_WORDS.has(keys[index])) {
    return null;
  }
  const phrase = readNumberPhrase(keys, index);
  if (phrase) {
    return phrase;
  }
  const integer = isDigits
    ? { value: Number(keys[index]), endIndex: index + 1 }
    : readInteger(keys, index);
  const fraction = integer && readSpokenFraction(keys, integer.endIndex);
  if (fraction) {
    return { value: integer.value + fraction.value, endIndex: fraction.endIndex };
  }
  return isDigits ? null : integer;
}
