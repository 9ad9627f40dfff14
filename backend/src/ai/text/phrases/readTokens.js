import {
  findCatalogEntry,
  findUnit,
  isModifier,
  matchPhrase,
  normalizeWord,
  NOTE_PREFIXES,
  NOTE_PREPOSITIONS,
  readCount,
  readSpokenFraction,
  readSpokenNumber,
} from '@tallybag/common';

import { CONNECTOR_PHRASES, HESITATION_WORDS } from '../words/requestWords.js';

const MAX_NAME_WORD_COUNT = 5;
const CONNECTOR_SYMBOLS = new Set(['&', '+', '/']);
/** Pairs that are two items, even when the catalog has them as one name. */
const SEPARATE_ITEM_PAIRS = new Set(['salt and pepper', 'oil and vinegar']);
const PRICE = /^(?:[$€£]\d|\d+(?:¢|\.\d\d$))/;

/* Each matcher returns `{ type, length }` for the words that start at `index`, or null. */

function matchName({ normalizedWords }, index) {
  for (
    let length = Math.min(MAX_NAME_WORD_COUNT, normalizedWords.length - index);
    length > 0;
    length -= 1
  ) {
    const nameWords = normalizedWords.slice(index, index + length);
    // The catalog ignores punctuation, so "2 milk" would match "2% milk".
    const isComparable = !/^\d+$/.test(nameWords[0]) && !nameWords.includes('');
    const entry = isComparable ? findCatalogEntry(nameWords.join(' ')) : null;
    if (entry && !SEPARATE_ITEM_PAIRS.has(nameWords.join(' '))) {
      return length === 1 && isModifier(normalizedWords[index])
        ? null
        : { type: 'name', length, entry };
    }
  }
  return null;
}

function matchUnit(phrase, index, previousType) {
  const { normalizedWords } = phrase;
  const unit = findUnit(normalizedWords[index]);
  if (!unit) {
    return null;
  }
  const name = matchName(phrase, index);
  const isAfterAmount = previousType === 'amount' || previousType === 'unit';
  const isBeforeName = name?.length === 1 && (unit.isMeasure || matchName(phrase, index + 1));
  if (normalizedWords[index + 1] !== 'of' && !(isAfterAmount && (!name || isBeforeName))) {
    return null;
  }
  const endIndex = readSpokenFraction(normalizedWords, index + 1)?.endIndex ?? index + 1;
  return { type: 'unit', length: endIndex - index };
}

function matchConnector({ words, normalizedWords }, index) {
  if (CONNECTOR_SYMBOLS.has(words[index])) {
    return { type: 'symbol', length: 1 };
  }
  const length = matchPhrase(normalizedWords, CONNECTOR_PHRASES, index);
  return length > 0 ? { type: 'connector', length } : null;
}

/** Matches "for $8.50" and "$2 a kilo". */
function matchPrice({ words, normalizedWords }, index) {
  const priceIndex = /^(?:for|at)$/.test(normalizedWords[index]) ? index + 1 : index;
  const [nextWord, unitWord = ''] = normalizedWords.slice(priceIndex + 1, priceIndex + 3);
  if (!PRICE.test(words[priceIndex] ?? '') || findUnit(nextWord ?? '')) {
    return null;
  }
  const hasUnit =
    /^(?:an?|per)$/.test(nextWord) &&
    findUnit(unitWord) &&
    normalizedWords[priceIndex + 3] !== 'of';
  const basisLength = hasUnit ? 2 : Number(nextWord === 'each');
  return { type: 'price', length: priceIndex + 1 + basisLength - index };
}

function matchLink({ normalizedWords }, index) {
  if (normalizedWords[index] === 'of') {
    return { type: 'of', length: 1 };
  }
  const isLink =
    NOTE_PREPOSITIONS.has(normalizedWords[index]) ||
    matchPhrase(normalizedWords, NOTE_PREFIXES, index) > 0;
  return isLink ? { type: 'link', length: 1 } : null;
}

function matchAmount({ words, normalizedWords }, index) {
  const number = readSpokenNumber(normalizedWords, index);
  const length = number ? number.endIndex - index : 1;
  if (normalizedWords[index + length] === 'percent') {
    return { type: 'modifier', length: length + 1 };
  }
  const count = readCount(words[index]);
  const isDigits = count !== null && (count.rest === '' || findUnit(count.rest) !== null);
  return number || isDigits || normalizedWords[index] === 'some'
    ? { type: 'amount', length }
    : null;
}

function matchOtherWord({ normalizedWords }, index) {
  return { type: isModifier(normalizedWords[index]) ? 'modifier' : 'unknown', length: 1 };
}

/**
 * Returns the tokens `{ type, text, entry? }` of a phrase, without "um" and "uh". The types are
 * 'name' (with its catalog entry), 'amount', 'unit', 'of', 'connector' ("and"), 'symbol' ("&"),
 * 'link' ("for", "with"), 'price', 'modifier' and 'unknown'.
 */
export function readTokens(text) {
  const words = text.split(' ').filter((word) => !HESITATION_WORDS.has(normalizeWord(word)));
  const phrase = { words, normalizedWords: words.map(normalizeWord) };
  const tokens = [];
  let index = 0;
  while (index < words.length) {
    const { length, ...token } =
      matchUnit(phrase, index, tokens.at(-1)?.type) ??
      matchName(phrase, index) ??
      matchConnector(phrase, index) ??
      matchPrice(phrase, index) ??
      matchLink(phrase, index) ??
      matchAmount(phrase, index) ??
      matchOtherWord(phrase, index);
    tokens.push({ ...token, text: words.slice(index, index + length).join(' ') });
    index += length;
  }
  return tokens;
}
