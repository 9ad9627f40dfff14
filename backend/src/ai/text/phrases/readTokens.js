import {
  findCatalogEntry,
  findUnit,
  getMaxNameWordCount,
  isModifier,
  matchPhrase,
  normalizeWord,
  PREPOSITIONS,
  readCount,
  readSpokenFraction,
  readSpokenNumber,
  startsNote,
} from '@tallybag/common';

import { CONNECTOR_PHRASES } from '../words/requestWords.js';

const MAX_PRICE_WORD_COUNT = 5;
const HESITATION = /^(?:umm?|uhm?|erm?|hmm)$/;
const WORD_TYPES = new Map(Object.entries({ of: 'of', some: 'amount' }));
/** "For $8.50", "$2 a kilo" or "80¢ each". */
const PRICE =
  /^(?:(?:for|at) )?(?:[$€£@][\d.]+|\d+¢|\d+\.\d\d)(?: each| per \w+| a (?:kilo|pound)(?! of))?(?![^ ])/i;

/* Each matcher returns `{ type, length }` for the words that start at `index`, or null. */

function matchName({ normalizedWords: words }, index) {
  const nameWords = words.slice(index, index + getMaxNameWordCount(words[index]));
  for (; nameWords.length > 0; nameWords.pop()) {
    const name = nameWords.join(' ');
    // The catalog ignores punctuation, so "2 milk" would match "2% milk".
    const isComparable = !/^\d+$/.test(nameWords[0]) && !nameWords.includes('');
    const entry = isComparable && findCatalogEntry(name);
    if (entry) {
      return isModifier(name) ? null : { type: 'name', length: nameWords.length, entry };
    }
  }
  return null;
}

function matchUnit(phrase, index, previousType) {
  const { normalizedWords } = phrase;
  const unit = findUnit(normalizedWords[index]);
  // The catalog knows "pack" as a backpack, which "beer 6 pack" does not count.
  const match = unit && matchName(phrase, index);
  const name = match?.length === 1 && normalizedWords[index] === 'pack' ? null : match;
  const isAfterAmount = previousType === 'amount' || previousType === 'unit';
  const isBeforeName = name?.length === 1 && (unit.isMeasure || matchName(phrase, index + 1));
  const isUnit = normalizedWords[index + 1] === 'of' || (isAfterAmount && (!name || isBeforeName));
  if (!unit || !isUnit) {
    return null;
  }
  const endIndex = readSpokenFraction(normalizedWords, index + 1)?.endIndex ?? index + 1;
  return { type: 'unit', length: endIndex - index };
}

function matchConnector({ words, normalizedWords }, index) {
  if (/^[&+/n]$/.test(words[index])) {
    return { type: 'symbol', length: 1 };
  }
  const length = matchPhrase(normalizedWords, CONNECTOR_PHRASES, index);
  return length > 0 ? { type: 'connector', length } : null;
}

function matchPrice({ words }, index) {
  const price = PRICE.exec(words.slice(index, index + MAX_PRICE_WORD_COUNT).join(' '))?.[0];
  const isMeasured = /^[\d.]+$/.test(price) && findUnit(words[index + 1]) !== null;
  return price && !isMeasured ? { type: 'price', length: price.split(' ').length } : null;
}

function matchAmount({ words, normalizedWords }, index) {
  const number = readSpokenNumber(normalizedWords, index);
  const length = number ? number.endIndex - index : 1;
  if (/^(?:percent|grit|gauge|watt|volt|ply)$/.test(normalizedWords[index + length])) {
    return { type: 'modifier', length: length + 1 };
  }
  const count = readCount(words[index]);
  const isDigits = count !== null && (count.rest === '' || findUnit(count.rest) !== null);
  // "Zero" is a part of names.
  return number?.value > 0 || isDigits ? { type: 'amount', length } : null;
}

function getWordType({ normalizedWords }, index) {
  const word = normalizedWords[index];
  if (PREPOSITIONS.has(word) || startsNote(normalizedWords, index)) {
    return 'link';
  }
  return WORD_TYPES.get(word) ?? (isModifier(word) ? 'modifier' : 'unknown');
}

/**
 * Returns the tokens `{ type, text, length, entry? }` of a phrase, without "um" and "uh". The types are
 * 'name' (with its catalog entry), 'amount', 'unit', 'of', 'connector' ("and"), 'symbol' ("&"),
 * 'link' ("for", "with"), 'price', 'modifier' and 'unknown'.
 */
export function readTokens(text) {
  const words = text.split(' ').filter((word) => !HESITATION.test(normalizeWord(word)));
  const phrase = { words, normalizedWords: words.map(normalizeWord) };
  const tokens = [];
  for (let index = 0; index < words.length; index += tokens.at(-1).length) {
    const token = matchUnit(phrase, index, tokens.at(-1)?.type) ??
      matchName(phrase, index) ??
      matchConnector(phrase, index) ??
      matchPrice(phrase, index) ??
      matchAmount(phrase, index) ?? { type: getWordType(phrase, index), length: 1 };
    tokens.push({ ...token, text: words.slice(index, index + token.length).join(' ') });
  }
  return tokens;
}
