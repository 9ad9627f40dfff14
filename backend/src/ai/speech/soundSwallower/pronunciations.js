import { listSingularForms } from '@tallybag/common';

const DICTIONARY_LINE = /^([a-z0-9%']+)(?:\(\d+\))? (.+)$/gm;
const MIN_COMPOUND_PART_LENGTH = 3;
const SIBILANT_ENDING = /\b(S|Z|SH|ZH|CH|JH)$/;
/**
 * Many North Americans say "caught" with the vowel of "cot". The merger does not apply before R.
 */
const COT_CAUGHT_MERGER_VOWEL = /AO(?! R)/g;
const VOICELESS_ENDING = /\b(P|T|K|F|TH)$/;

/** Parses CMU dictionary text into a Map from each word to its ARPAbet pronunciations. */
export function parseDictionary(text) {
  const dictionary = new Map();
  for (const [, word, phones] of text.matchAll(DICTIONARY_LINE)) {
    dictionary.set(word, [...(dictionary.get(word) ?? []), phones]);
  }
  return dictionary;
}

function appendPluralPhones(phones) {
  if (SIBILANT_ENDING.test(phones)) {
    return `${phones} IH Z`;
  }
  return VOICELESS_ENDING.test(phones) ? `${phones} S` : `${phones} Z`;
}

function lookUpInflectedWord(word, dictionary) {
  if (dictionary.has(word)) {
    return dictionary.get(word);
  }
  // A possessive is pronounced as a plural.
  const baseForms = [word.replace(/'s$/, ''), ...listSingularForms(word)];
  const baseForm = baseForms.find((form) => dictionary.has(form));
  return baseForm ? dictionary.get(baseForm).map(appendPluralPhones) : [];
}

/** Splits an out-of-vocabulary `word` into the two dictionary words of most similar length. */
function lookUpCompoundWord(word, dictionary) {
  const splits = [];
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index += 1) {
    const [head] = dictionary.get(word.slice(0, index)) ?? [];
    const [tail] = lookUpInflectedWord(word.slice(index), dictionary);
    if (head && tail) {
      splits.push({ phones: `${head} ${tail}`, imbalance: Math.abs(word.length / 2 - index) });
    }
  }
  splits.sort((first, second) => first.imbalance - second.imbalance);
  return splits.slice(0, 1).map(({ phones }) => phones);
}

function getWordPronunciations(word, dictionary) {
  const pronunciations = lookUpInflectedWord(word, dictionary);
  const basePronunciations =
    pronunciations.length > 0 ? pronunciations : lookUpCompoundWord(word, dictionary);
  const mergedPronunciations = basePronunciations.map((phones) =>
    phones.replace(COT_CAUGHT_MERGER_VOWEL, 'AA'),
  );
  return [...new Set([...basePronunciations, ...mergedPronunciations])];
}

/** Returns the pronunciations of a lower-case phrase, or none if one of its words has none. */
export function getPronunciations(phrase, dictionary) {
  const [firstWord, ...otherWords] = phrase.split(' ');
  const heads = getWordPronunciations(firstWord, dictionary);
  if (otherWords.length === 0) {
    return heads;
  }
  const tails = getPronunciations(otherWords.join(' '), dictionary);
  return heads.flatMap((head) => tails.map((tail) => `${head} ${tail}`));
}
