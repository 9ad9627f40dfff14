import { getCatalogEntries, listInflectedForms } from '@tallybag/common';
import { addWeight } from '../../statistics.js';

// A vocabulary is a Map from a lower-case phrase to its relative weight.

const POPULARITY_EXPONENT = 2;
/** The weight of "banana" relative to the catalog's "bananas", or the reverse. */
const INFLECTED_FORM_WEIGHT = 0.4;
/** The weight of a name for each word after its first: long names are less frequent in speech. */
const EXTRA_WORD_WEIGHT = 0.5;
const MIN_NAME_WORD_LENGTH = 3;
const RANK_OFFSET = 3;

function getSpokenName(name) {
  return name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('&', ' and ')
    .replace(/[\s-]+/g, ' ');
}

function addInflectedForms(vocabulary, dictionary) {
  const inflectedVocabulary = new Map(vocabulary);
  for (const [phrase, weight] of vocabulary) {
    const words = phrase.split(' ');
    const inflectedForm = listInflectedForms(words.at(-1)).find((form) => dictionary.has(form));
    if (inflectedForm) {
      const inflectedPhrase = words.with(-1, inflectedForm).join(' ');
      addWeight(inflectedVocabulary, inflectedPhrase, weight * INFLECTED_FORM_WEIGHT);
    }
  }
  return inflectedVocabulary;
}

/** Weights `phrases`, which are ordered by frequency, by Zipf's law. */
export function createRankedVocabulary(phrases) {
  return new Map(phrases.map((phrase, index) => [phrase, 1 / (index + RANK_OFFSET)]));
}

/** Merges `[vocabulary, mixtureWeight]` pairs, scaling each to sum to its `mixtureWeight`. */
export function mixVocabularies(parts) {
  const mixture = new Map();
  for (const [vocabulary, mixtureWeight] of parts) {
    const totalWeight = [...vocabulary.values()].reduce((sum, weight) => sum + weight, 0);
    for (const [phrase, weight] of vocabulary) {
      addWeight(mixture, phrase, (mixtureWeight * weight) / totalWeight);
    }
  }
  return mixture;
}

/**
 * Returns the catalog's item names in singular and plural, the separate words of those names, and
 * the catalog's tasks.
 */
export function createCatalogVocabularies(dictionary) {
  const names = new Map();
  const nameWords = new Map();
  const tasks = new Map();
  for (const { name, categoryId, popularity } of getCatalogEntries()) {
    const spokenName = getSpokenName(name);
    const weight = popularity ** POPULARITY_EXPONENT;
    if (categoryId === 'tasks') {
      addWeight(tasks, spokenName, weight);
      continue;
    }
    const words = spokenName.split(' ');
    addWeight(names, spokenName, weight * EXTRA_WORD_WEIGHT ** (words.length - 1));
    for (const word of words.filter(({ length }) => length >= MIN_NAME_WORD_LENGTH)) {
      addWeight(nameWords, word, weight);
    }
  }
  return { names: addInflectedForms(names, dictionary), nameWords, tasks };
}

/** Gives every phrase, and its plural or singular, the same weight. */
export function createNounVocabulary(nouns, dictionary) {
  return addInflectedForms(new Map(nouns.map((noun) => [noun, 1])), dictionary);
}
