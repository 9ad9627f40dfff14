import { findCatalogEntry } from '@tallybag/common';

import { matchPhrase, normalizeWord, splitWords } from '../words/matchWords.js';
import { isModifier } from './splitName.js';
import { APPROXIMATION_PHRASES, FRUIT_PART_WORDS } from '../words/ingredientWords.js';

/** Returns the number of words in a prefix such as "grated zest and juice of", or 0. */
function matchFruitPart(normalizedWords) {
  const ofIndex = normalizedWords.findIndex((word) => word === 'of' || word === 'from');
  const partWords = normalizedWords
    .slice(0, Math.max(ofIndex, 0))
    .filter((word) => !isModifier(word));
  const isPartWord = (word) => FRUIT_PART_WORDS.has(word);
  const isFruitPart =
    partWords.some(isPartWord) &&
    partWords.every((word) => isPartWord(word) || /^(and|the)$/.test(word));
  return isFruitPart ? ofIndex + 1 : 0;
}

/** Splits off "about", "some" or "juice of", which precede the amount. */
export function splitAmountPrefix(text) {
  const words = splitWords(text.replace(/^[~≈]/, ''));
  const normalizedWords = words.map(normalizeWord);
  const partLength = matchFruitPart(normalizedWords);
  const length = partLength + matchPhrase(normalizedWords, APPROXIMATION_PHRASES, partLength);
  if (length === words.length || (length > 0 && findCatalogEntry(text))) {
    return { rest: text, notes: [], isFruitPart: false };
  }
  const partNote = words.slice(0, Math.max(partLength - 1, 0)).join(' ');
  const notes = [partNote, normalizedWords[0] === 'optional' ? 'optional' : ''];
  return { rest: words.slice(length).join(' '), notes, isFruitPart: partLength > 0 };
}
