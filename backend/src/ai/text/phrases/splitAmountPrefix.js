import { findCatalogEntry } from '@tallybag/common';

import { foldWord, matchPhrase, splitWords } from '../words/matchWords.js';
import { isModifier } from './splitName.js';
import { APPROXIMATION_PHRASES, FRUIT_PART_WORDS } from '../words/ingredientWords.js';

/** Returns the number of words in an opening such as "grated zest and juice of", or 0. */
function matchFruitPart(keys) {
  const ofIndex = keys.findIndex((key) => key === 'of' || key === 'from');
  const partKeys = keys.slice(0, Math.max(ofIndex, 0)).filter((key) => !isModifier(key));
  const isPartWord = (key) => FRUIT_PART_WORDS.has(key);
  const isPart =
    partKeys.some(isPartWord) &&
    partKeys.every((key) => isPartWord(key) || /^(and|the)$/.test(key));
  return isPart ? ofIndex + 1 : 0;
}

/** Splits off "about", "some" or "juice of", which stand before the amount. */
export function splitIntroduction(text) {
  const words = splitWords(text.replace(/^[~≈]/, ''));
  const keys = words.map(foldWord);
  const partLength = matchFruitPart(keys);
  const length = partLength + matchPhrase(keys, APPROXIMATION_PHRASES, partLength);
  if (length === words.length || (length > 0 && findCatalogEntry(text))) {
    return { rest: text, notes: [], isPart: false };
  }
  const partNote = words.slice(0, Math.max(partLength - 1, 0)).join(' ');
  const notes = [partNote, keys[0] === 'optional' ? 'optional' : ''];
  return { rest: words.slice(length).join(' '), notes, isPart: partLength > 0 };
}
