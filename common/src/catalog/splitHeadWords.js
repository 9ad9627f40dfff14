import { stemWord } from '../plurals.js';
import { getCategoryWords } from './categoryWords.js';
import { splitWords } from './foldName.js';

const CLAUSE_SEPARATOR = /[,;(]| [-–] /;

/** Returns the words of `name` up to its head noun: `['tuna']` for "tuna chunks in oil (large)". */
export function splitHeadWords(name) {
  const { prepositions, genericNouns } = getCategoryWords();
  const words = splitWords(name.split(CLAUSE_SEPARATOR)[0]);
  const prepositionIndex = words.findIndex((word, index) => index > 0 && prepositions.has(word));
  let wordCount = prepositionIndex === -1 ? words.length : prepositionIndex;
  while (wordCount > 1 && genericNouns.has(stemWord(words[wordCount - 1]))) {
    wordCount -= 1;
  }
  return words.slice(0, wordCount);
}
