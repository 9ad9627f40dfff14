import { getCatalogEntries, listInflectedForms } from '@tallybag/common';
import { addWeight } from '../statistics.js';
import { loadEnglishWordWeights } from './englishWords.js';
import { Lexicon } from './Lexicon.js';
import { SpellingModel } from './SpellingModel.js';
import {
  COMMON_TITLE_WORDS,
  findWords,
  FUNCTION_WORDS,
  SECTION_WORDS,
  SHOPPING_TITLE_WORDS,
  TITLE_WORDS,
  UNIT_WORDS,
} from './vocabulary.js';

/** The `previousWord` of a word that follows a number. */
export const NUMBER_CONTEXT = '0';

// The mixture weight of each source, by row kind.
const SOURCE_WEIGHTS_BY_ROW_KIND = {
  item: { catalog: 0.6, english: 0.2, unknown: 0.1, grammar: 0.06, headings: 0.04 },
  titleOrItem: { catalog: 0.3, english: 0.1, unknown: 0.1, grammar: 0.05, titles: 0.45 },
  task: { catalog: 0.1, english: 0.5, unknown: 0.1, grammar: 0.25, headings: 0.05 },
};
// The mixture weight of the catalog successors of `previousWord`, or of the units after a number.
const SUCCESSOR_WEIGHT = 0.4;
const INFLECTED_FORM_WEIGHT = 0.3;

let sources;

function createUniformLexicon(words) {
  return new Lexicon(new Map(words.map((word) => [word, 1])));
}

/** Adds `word` and, with less weight, its singular or plural where English has one. */
function addWordForms(weightsByWord, { word, weight, englishWeights }) {
  addWeight(weightsByWord, word, weight);
  for (const form of listInflectedForms(word)) {
    if (englishWeights.has(form)) {
      addWeight(weightsByWord, form, weight * INFLECTED_FORM_WEIGHT);
    }
  }
}

function countCatalogWords(englishWeights) {
  const wordWeights = new Map();
  const successorWeightsByWord = new Map();
  for (const { name, popularity: weight } of getCatalogEntries()) {
    const words = findWords(name);
    words.forEach((word, index) => {
      addWordForms(wordWeights, { word, weight, englishWeights });
      if (index > 0) {
        const successorWeights = successorWeightsByWord.get(words[index - 1]) ?? new Map();
        addWordForms(successorWeights, { word, weight, englishWeights });
        successorWeightsByWord.set(words[index - 1], successorWeights);
      }
    });
  }
  return { wordWeights, successorWeightsByWord };
}

function loadSources() {
  const englishWeights = loadEnglishWordWeights();
  const { wordWeights, successorWeightsByWord } = countCatalogWords(englishWeights);
  const successorsByWord = new Map([[NUMBER_CONTEXT, createUniformLexicon(UNIT_WORDS)]]);
  for (const [word, successorWeights] of successorWeightsByWord) {
    successorsByWord.set(word, new Lexicon(successorWeights));
  }
  return {
    catalog: new Lexicon(wordWeights),
    grammar: createUniformLexicon([...FUNCTION_WORDS, ...UNIT_WORDS]),
    headings: createUniformLexicon([...TITLE_WORDS, ...SHOPPING_TITLE_WORDS, ...SECTION_WORDS]),
    titles: createUniformLexicon(COMMON_TITLE_WORDS),
    english: new Lexicon(englishWeights),
    unknown: new SpellingModel([...wordWeights.keys(), ...englishWeights.keys()]),
    successorsByWord,
  };
}

function cacheProbabilities(getProbability) {
  const probabilitiesByKey = new Map();
  return (text, previousWord) => {
    const key = `${previousWord} ${text}`;
    if (!probabilitiesByKey.has(key)) {
      probabilitiesByKey.set(key, getProbability(text, previousWord));
    }
    return probabilitiesByKey.get(key);
  };
}

export function isKnownWord(word) {
  sources ??= loadSources();
  const lexicons = [sources.catalog, sources.grammar, sources.headings, sources.english];
  return lexicons.some((lexicon) => lexicon.getWordProbability(word) > 0);
}

/**
 * Returns a word bigram model for a row of `rowKind`. It is a mixture that includes a spelling
 * model, so a word outside every lexicon has a small but nonzero probability.
 */
export function createLanguageModel(rowKind) {
  sources ??= loadSources();
  const weights = Object.entries(SOURCE_WEIGHTS_BY_ROW_KIND[rowKind]);

  function mixSources(previousWord, getProbability) {
    let probability = 0;
    for (const [sourceName, weight] of weights) {
      probability += weight * getProbability(sources[sourceName]);
    }
    const successors = sources.successorsByWord.get(previousWord);
    if (!successors) {
      return probability;
    }
    return (1 - SUCCESSOR_WEIGHT) * probability + SUCCESSOR_WEIGHT * getProbability(successors);
  }

  return {
    getWordProbability: cacheProbabilities((word, previousWord) =>
      mixSources(previousWord, (source) => source.getWordProbability(word)),
    ),
    getPrefixProbability: cacheProbabilities((prefix, previousWord) =>
      mixSources(previousWord, (source) => source.getPrefixProbability(prefix)),
    ),
  };
}
