import { findCatalogEntry, findUnit, readCount } from '@tallybag/common';

import { foldWord, matchPhrase, splitWords } from '../words/matchWords.js';
import { readSpokenFraction, readSpokenNumber } from './readSpokenNumber.js';
import { isModifier } from './splitName.js';
import { NOTE_OPENERS, NOTE_PREPOSITIONS, SEPARATE_ITEM_PAIRS } from '../words/ingredientWords.js';
import { CONNECTOR_PHRASES, HESITATION_WORDS } from '../words/requestWords.js';

const MAX_NAME_WORD_COUNT = 5;
const CONNECTOR_SYMBOLS = new Set(['&', '+', '/']);

/* Each matcher returns `{ type, length }` for the words that start at `index`, or null. */

function matchName({ keys }, index) {
  for (let length = Math.min(MAX_NAME_WORD_COUNT, keys.length - index); length > 0; length -= 1) {
    const nameKeys = keys.slice(index, index + length);
    // The catalog ignores punctuation, so "2 milk" would match "2% milk".
    const isComparable = !/^\d+$/.test(nameKeys[0]) && !nameKeys.includes('');
    const entry = isComparable ? findCatalogEntry(nameKeys.join(' ')) : null;
    if (entry && !SEPARATE_ITEM_PAIRS.has(nameKeys.join(' '))) {
      return length === 1 && isModifier(keys[index]) ? null : { type: 'name', length, entry };
    }
  }
  return null;
}

function matchUnit(phrase, index, previousType) {
  const { keys } = phrase;
  const unit = findUnit(keys[index]);
  if (!unit) {
    return null;
  }
  const name = matchName(phrase, index);
  const isAfterAmount = previousType === 'amount' || previousType === 'unit';
  const isBeforeName = name?.length === 1 && (unit.isMeasure || matchName(phrase, index + 1));
  if (keys[index + 1] !== 'of' && !(isAfterAmount && (!name || isBeforeName))) {
    return null;
  }
  const endIndex = readSpokenFraction(keys, index + 1)?.endIndex ?? index + 1;
  return { type: 'unit', length: endIndex - index };
}

function matchConnector({ words, keys }, index) {
  if (CONNECTOR_SYMBOLS.has(words[index])) {
    return { type: 'symbol', length: 1 };
  }
  const length = matchPhrase(keys, CONNECTOR_PHRASES, index);
  return length > 0 ? { type: 'connector', length } : null;
}

function matchLink({ keys }, index) {
  if (keys[index] === 'of') {
    return { type: 'of', length: 1 };
  }
  const isLink = NOTE_PREPOSITIONS.has(keys[index]) || matchPhrase(keys, NOTE_OPENERS, index) > 0;
  return isLink ? { type: 'link', length: 1 } : null;
}

function matchAmount({ words, keys }, index) {
  const number = readSpokenNumber(keys, index);
  const length = number ? number.endIndex - index : 1;
  if (keys[index + length] === 'percent') {
    return { type: 'modifier', length: length + 1 };
  }
  const count = readCount(words[index]);
  const isDigits = count !== null && (count.rest === '' || findUnit(count.rest) !== null);
  return number || isDigits || keys[index] === 'some' ? { type: 'amount', length } : null;
}

function matchOtherWord({ keys }, index) {
  return { type: isModifier(keys[index]) ? 'modifier' : 'unknown', length: 1 };
}

/**
 * Returns the tokens `{ type, text, entry? }` of a phrase, without "um" and "uh". The types are
 * 'name' (with its catalog entry), 'amount', 'unit', 'of', 'connector' ("and"), 'symbol' ("&"),
 * 'link' ("for", "with"), 'modifier' and 'unknown'.
 */
export function readTokens(text) {
  const words = splitWords(text).filter((word) => !HESITATION_WORDS.has(foldWord(word)));
  const phrase = { words, keys: words.map(foldWord) };
  const tokens = [];
  let index = 0;
  while (index < words.length) {
    const { length, ...token } =
      matchUnit(phrase, index, tokens.at(-1)?.type) ??
      matchName(phrase, index) ??
      matchConnector(phrase, index) ??
      matchLink(phrase, index) ??
      matchAmount(phrase, index) ??
      matchOtherWord(phrase, index);
    tokens.push({ ...token, text: words.slice(index, index + length).join(' ') });
    index += length;
  }
  return tokens;
}
