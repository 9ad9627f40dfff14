import { foldName, splitHeadWords, splitWords } from '@tallybag/common';
import { addWeight } from '../statistics.js';

const NGRAM_LENGTH = 4;
const MAX_SENSE_COUNT = 3;
const MAX_WORD_COUNT = 12;
const MIN_DEFINITION_WORD_LENGTH = 4;

/** WordNet's noun.animal, noun.artifact, noun.food, noun.plant and noun.substance. */
const PRODUCT_LEXICOGRAPHER_FILES = new Set([5, 6, 13, 20, 27]);

const FEATURE_WEIGHTS = {
  word: 0.7,
  headWord: 0.4,
  ngrams: 0.6,
  hypernym: 0.35,
  definition: 0.8,
  modifierSenses: 0.6,
  leadingVerb: 1,
  topicWord: 1,
};

function listNgrams(word) {
  const paddedWord = `<${word}>`;
  const ngramCount = Math.max(1, paddedWord.length - NGRAM_LENGTH + 1);
  return Array.from({ length: ngramCount }, (_, start) =>
    paddedWord.slice(start, start + NGRAM_LENGTH),
  );
}

/** Selects the product senses, if any: "bass" as a fish and not as a vocal range. */
function selectSenses(senses) {
  const productSenses = senses.filter((sense) =>
    PRODUCT_LEXICOGRAPHER_FILES.has(sense.lexicographerFile),
  );
  return (productSenses.length > 0 ? productSenses : senses).slice(0, MAX_SENSE_COUNT);
}

/** Returns the senses of the longest noun that ends `headWords`: "sea bass" before "bass". */
function findHeadSenses(headWords, wordNet) {
  for (let start = 0; start < headWords.length; start += 1) {
    const senses = wordNet.findNounSenses(headWords.slice(start));
    if (senses.length > 0) {
      return senses;
    }
  }
  return [];
}

/** Adds `group` with a Euclidean norm of `weight`, independent of its length. */
function addFeatureGroup(features, group, weight) {
  for (const feature of group) {
    addWeight(features, feature, weight / Math.sqrt(group.length));
  }
}

function addSenseFeatures(features, { senses, weight, wordNet }) {
  const selectedSenses = selectSenses(senses);
  for (const sense of selectedSenses) {
    const senseWeight = weight / selectedSenses.length;
    for (const hypernym of wordNet.listHypernyms(sense)) {
      addWeight(features, hypernym.offset, senseWeight * FEATURE_WEIGHTS.hypernym);
    }
    const definitionFeatures = foldName(sense.definition)
      .split(' ')
      .filter((stem) => stem.length >= MIN_DEFINITION_WORD_LENGTH)
      .map((stem) => `word:${stem}`);
    addFeatureGroup(features, definitionFeatures, senseWeight * FEATURE_WEIGHTS.definition);
  }
}

/**
 * Returns the classifier's input for `name`, as a Map from feature to value: its words, their
 * character n-grams, and the WordNet hypernyms and definitions of their senses.
 */
export function extractFeatures(name, wordNet) {
  const features = new Map();
  const words = splitWords(name).slice(0, MAX_WORD_COUNT);
  const headWords = splitHeadWords(name).slice(-MAX_WORD_COUNT);
  const headWord = headWords.at(-1);

  for (const word of words) {
    const stem = foldName(word);
    addWeight(features, `word:${stem}`, FEATURE_WEIGHTS.word);
    addFeatureGroup(features, listNgrams(stem), FEATURE_WEIGHTS.ngrams);
    if (word === headWord) {
      addWeight(features, `head:${stem}`, FEATURE_WEIGHTS.headWord);
      addSenseFeatures(features, {
        senses: findHeadSenses(headWords, wordNet),
        weight: 1,
        wordNet,
      });
    } else {
      const weight = FEATURE_WEIGHTS.modifierSenses / Math.sqrt(Math.max(1, words.length - 1));
      addSenseFeatures(features, { senses: wordNet.findNounSenses([word]), weight, wordNet });
    }
  }
  if (words.length > 1 && wordNet.isUsuallyVerb(words[0])) {
    addWeight(features, 'leadingVerb', FEATURE_WEIGHTS.leadingVerb);
  }
  return features;
}

/** Returns the classifier's input for a topic word, which has no head noun and so no senses. */
export function extractTopicFeatures(word) {
  return new Map([[`word:${foldName(word)}`, FEATURE_WEIGHTS.topicWord]]);
}
