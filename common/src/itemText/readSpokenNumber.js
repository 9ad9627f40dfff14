import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { formatQuantity } from '../money/quantities.js';
import { normalizeWord, readPhrase } from './matchWords.js';

const MAX_NUMBER_WORD_COUNT = 12;
const ARTICLE = /^an?$/;
const ONES_WORDS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** Every number below 100, as "twenty-five" and as "twenty five". */
export const CARDINALS = new Map(ONES_WORDS.map((word, value) => [word, value]));
for (let value = 20; value < 100; value += 1) {
  const tens = TENS_WORDS[Math.floor(value / 10) - 2];
  const phrase = value % 10 === 0 ? tens : `${tens} ${ONES_WORDS[value % 10]}`;
  CARDINALS.set(phrase, value).set(phrase.replace(' ', '-'), value);
}
const SCALE_VALUES = new Map(Object.entries({ hundred: 100, thousand: 1000 }));
/** Phrases that are a whole amount by themselves. */
const PHRASE_VALUES = new Map(
  [
    [0.25, 'quarter of, a quarter, one quarter'],
    [0.333, 'a third, one third'],
    [0.5, 'half, a half, one half, one-half'],
    [0.667, 'two thirds'],
    [0.75, 'three quarters'],
    [2, 'couple, a couple'],
  ].flatMap(([value, phrases]) => phrases.split(', ').map((phrase) => [phrase, value])),
);

/* Each reader takes normalized words and an index, and returns `{ value, endIndex }` or null. */

/** Reads "25", "a", "twenty five" or "two hundred and fifty". */
export function readInteger(words, index, maxScale = Infinity) {
  if (/^\d{1,4}$/.test(words[index])) {
    return { value: Number(words[index]), endIndex: index + 1 };
  }
  const one = ARTICLE.test(words[index]) && maxScale === Infinity;
  const number = one ? { value: 1, endIndex: index + 1 } : readPhrase(words, CARDINALS, index);
  const scale = SCALE_VALUES.get(words[number?.endIndex]);
  if (!(scale < maxScale)) {
    return number;
  }
  const endIndex = number.endIndex + 1;
  const remainder = readInteger(words, endIndex + (words[endIndex] === 'and' ? 1 : 0), scale);
  return { endIndex, ...remainder, value: number.value * scale + (remainder?.value ?? 0) };
}

/** Reads "half a", "three quarters of a" or "a couple of", but not "half price". */
function readNumberPhrase(words, index) {
  const number = readPhrase(words, PHRASE_VALUES, index);
  if (!number || /^(?:and|price|off|fat)$/.test(words[number.endIndex])) {
    return null;
  }
  const articleIndex = number.endIndex + (words[number.endIndex] === 'of' ? 1 : 0);
  return { ...number, endIndex: articleIndex + (ARTICLE.test(words[articleIndex]) ? 1 : 0) };
}

/** Reads "and a half" or "point five". */
export function readSpokenFraction(words, index) {
  if (words[index] === 'and' && words[index + 1] !== 'half') {
    const fraction = readNumberPhrase(words, index + 1);
    return fraction?.value < 1 ? fraction : null;
  }
  let digits = '';
  while (words[index] === 'point' && CARDINALS.get(words[index + 1 + digits.length]) < 10) {
    digits += CARDINALS.get(words[index + 1 + digits.length]);
  }
  return digits ? { value: Number(`0.${digits}`), endIndex: index + 1 + digits.length } : null;
}

/** Reads a number that is at least partly in English words: "six", "2 and a half". */
export function readSpokenNumber(words, index = 0) {
  const phrase = readNumberPhrase(words, index);
  const integer = phrase ? null : readInteger(words, index);
  const fraction = integer && readSpokenFraction(words, integer.endIndex);
  if (fraction) {
    return { value: integer.value + fraction.value, endIndex: fraction.endIndex };
  }
  if (/^\d/.test(words[index])) {
    return null;
  }
  // A range such as "two or three" gives its upper bound.
  const isRange = integer && /^(?:or|to)$/.test(words[integer.endIndex]);
  const upperBound = isRange ? readInteger(words, integer.endIndex + 1) : null;
  return upperBound?.value > integer?.value ? upperBound : (phrase ?? integer);
}

/** Returns `text` with a leading number in words replaced by its digits. */
export function convertSpokenNumber(text, options) {
  const words = text.split(' ', MAX_NUMBER_WORD_COUNT);
  const number = readSpokenNumber(words.map(normalizeWord));
  if (!number || findCatalogEntry(text)) {
    return text;
  }
  const rest = text.slice(words.slice(0, number.endIndex).join(' ').length);
  return formatQuantity(number.value, options) + rest;
}
