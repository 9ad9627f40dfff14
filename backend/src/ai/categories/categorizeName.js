import {
  CATEGORY_IDS,
  FALLBACK_CATEGORY_ID,
  findCategoryMatch,
  getCatalogEntries,
  getListTraits,
  splitWords,
} from '@tallybag/common';

import { createSpellingCorrector } from './createSpellingCorrector.js';
import { extractFeatures, extractTopicFeatures } from './extractFeatures.js';
import { TOPIC_WORDS } from './topicWords.js';
import { trainClassifier } from './trainClassifier.js';
import { openWordNet } from './wordNet.js';

const CONCLUSIVE_MATCH_TYPES = ['name', 'rule', 'specificHead'];

/** The score that a weaker match type adds to the classifier's probability for its category. */
const MATCH_BONUSES = { generalHead: 0.25, keyword: 0.1 };

const MIN_SCORE = 0.18;

/** A name with no dictionary word is foreign or random text, and needs a higher score. */
const MIN_SCORE_WITHOUT_KNOWN_WORD = 0.4;

let engine = null;

/** Yields one example at a time, so that the feature maps are not all in memory at once. */
function* generateExamples(wordNet) {
  for (const { name, categoryId } of getCatalogEntries()) {
    yield { features: extractFeatures(name, wordNet), label: categoryId };
  }
  for (const [categoryId, words] of Object.entries(TOPIC_WORDS)) {
    for (const word of splitWords(words)) {
      yield { features: extractTopicFeatures(word), label: categoryId };
    }
  }
}

function getEngine() {
  if (!engine) {
    const wordNet = openWordNet();
    const vocabulary = getCatalogEntries().flatMap(({ name, id }) => splitWords(`${name} ${id}`));
    engine = {
      wordNet,
      correctWord: createSpellingCorrector(vocabulary),
      classify: trainClassifier(generateExamples(wordNet), CATEGORY_IDS),
    };
  }
  return engine;
}

function correctSpelling(name) {
  const { wordNet, correctWord } = getEngine();
  return name
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => (wordNet.hasWord(word) ? word : correctWord(word)));
}

function predictCategory(name, match) {
  const { wordNet, classify } = getEngine();
  const [best] = classify(extractFeatures(name, wordNet))
    .map(({ label, probability }) => {
      const bonus = label === match?.categoryId ? MATCH_BONUSES[match.matchType] : 0;
      return { categoryId: label, score: probability + bonus };
    })
    .sort((first, second) => second.score - first.score);
  const hasKnownWord = match !== null || splitWords(name).some(wordNet.hasWord);
  const minScore = hasKnownWord ? MIN_SCORE : MIN_SCORE_WITHOUT_KNOWN_WORD;
  return best.score >= minScore ? best.categoryId : FALLBACK_CATEGORY_ID;
}

/**
 * Returns the id of the built-in category for an item named `name`. The catalog and its rules
 * take precedence. Other names use a classifier, which is trained on the catalog at first use.
 */
export function categorizeName(name, { listType } = {}) {
  const uncorrectedMatch = findCategoryMatch(name);
  if (getListTraits(listType).holdsTasks && uncorrectedMatch?.matchType !== 'name') {
    return 'tasks';
  }
  if (CONCLUSIVE_MATCH_TYPES.includes(uncorrectedMatch?.matchType)) {
    return uncorrectedMatch.categoryId;
  }
  const correctedName = correctSpelling(name);
  const match = findCategoryMatch(correctedName);
  if (CONCLUSIVE_MATCH_TYPES.includes(match?.matchType)) {
    return match.categoryId;
  }
  return predictCategory(correctedName, match);
}
