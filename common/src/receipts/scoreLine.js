import { scoreWord } from './scoreWord.js';
import { getVocabulary } from './vocabulary.js';

// A synonym or a brand is already a guess, so it must be printed nearly in full.
const MIN_REQUIRED_WORD_SCORE = 0.8;
// How much a word of a name counts for a line that has it, and against one that lacks it.
const MATCHED_WEIGHTS = { descriptive: 0.3, modifier: 1, head: 1.6, distinctive: 2.2 };
const MISSING_WEIGHTS = { ...MATCHED_WEIGHTS, distinctive: 1 };
const MIN_PREFIX_LENGTH = 3;
const CONFLICT_FACTOR = 0.5;
const OTHER_PRODUCT_PENALTY = 0.02;
const FLAVOR_CATEGORY_IDS = ['produce', 'spices'];
const NO_SCORE = { score: 0, coverage: 0 };

const calculateSum = (values) => values.reduce((sum, value) => sum + value, 0);

const isFlavorWord = (word) => getVocabulary().flavorWords.has(word);

function findBestWord(line, expected) {
  let best = { score: 0, indexes: [] };
  for (const printed of [...line.words, ...line.joinedWords]) {
    const score = scoreWord(printed, expected);
    if (score > best.score) {
      best = { score, indexes: printed.indexes };
    }
  }
  return best;
}

/** Returns whether `printedWord` is the start of `firstWord` followed by all of `secondWord`. */
function isConcatenation(printedWord, firstWord, secondWord) {
  const prefix = printedWord.slice(0, -secondWord.length);
  return (
    printedWord.endsWith(secondWord) &&
    prefix.length >= MIN_PREFIX_LENGTH &&
    firstWord.startsWith(prefix)
  );
}

/** Returns the match of each of `words`, also where the line prints two of them as one. */
function matchWords(line, words) {
  const matches = words.map((word) => findBestWord(line, word));
  for (let index = 1; index < words.length; index += 1) {
    const [first, second] = [words[index - 1], words[index]];
    const concatenatedWord = line.words.find(({ word }) =>
      isConcatenation(word, first.word, second.word),
    );
    if (concatenatedWord) {
      matches.fill({ score: 1, indexes: concatenatedWord.indexes }, index - 1, index + 1);
    }
  }
  return matches;
}

function listPartlyMatchedPhrases({ phrases }, matchedIndexes) {
  return phrases.filter(({ index }) => matchedIndexes.has(index) !== matchedIndexes.has(index + 1));
}

/** "LIME CHIPS" are not limes, but "YOGURT PEACH" is yogurt. */
function hasOtherHeadWord(line, matchedIndexes, categoryId) {
  const isFlavor = FLAVOR_CATEGORY_IDS.includes(categoryId);
  const lastMatchedIndex = Math.max(...matchedIndexes);
  return line.words.some(({ word, product }, index) => {
    if (!product || matchedIndexes.has(index)) {
      return false;
    }
    const isOtherCategory = ![categoryId, ...FLAVOR_CATEGORY_IDS].includes(product.categoryId);
    const isTrailingNoun =
      index > lastMatchedIndex && !isFlavorWord(word) && !isFlavorWord(product.word);
    return isOtherCategory && (isFlavor || isTrailingNoun);
  });
}

/** "PEANUT BUTTER" is not butter. */
function hasOtherPhrase(line, matchedIndexes, categoryId) {
  const isFlavor = FLAVOR_CATEGORY_IDS.includes(categoryId);
  return listPartlyMatchedPhrases(line, matchedIndexes).some((phrase) => {
    const [secondWord, nextWord] = line.words.slice(phrase.index + 1);
    const isModifierOnly = isFlavor && matchedIndexes.has(phrase.index) && secondWord.product;
    // "CHOCOLATE CHIP COOKIES" are not chips, though both are snacks.
    const isFlavoring = isFlavorWord(secondWord.stem) && nextWord?.product;
    return phrase.categoryId !== categoryId || isModifierOnly || isFlavoring;
  });
}

function isOtherProduct(line, matchedIndexes, categoryId) {
  return (
    hasOtherHeadWord(line, matchedIndexes, categoryId) ||
    hasOtherPhrase(line, matchedIndexes, categoryId)
  );
}

function scoreWording(line, { words, requiredCount, certainty }, categoryId) {
  const matches = matchWords(line, words);
  const requiredMatches = matches.slice(matches.length - requiredCount);
  const matchedIndexes = new Set(matches.flatMap(({ indexes }) => indexes));
  if (
    matchedIndexes.size === 0 ||
    requiredMatches.some(({ score }) => score < MIN_REQUIRED_WORD_SCORE)
  ) {
    return NO_SCORE;
  }
  const weights = words.map(
    ({ role }, index) => (matches[index].score ? MATCHED_WEIGHTS : MISSING_WEIGHTS)[role],
  );
  const weightedScores = matches.map(({ score }, index) => score * weights[index]);
  const wordScore = calculateSum(weightedScores) / calculateSum(weights);

  const otherProducts = line.words.filter(
    ({ product }, index) => product && !matchedIndexes.has(index),
  );
  // "APPLE JUICE" lacks a word of "orange juice" and has another in its place.
  const lacksWord = words.some(
    ({ role }, index) => role !== 'descriptive' && !matches[index].score,
  );
  const hasOtherWord =
    otherProducts.length > 0 || listPartlyMatchedPhrases(line, matchedIndexes).length > 0;
  const hasConflict =
    (lacksWord && hasOtherWord) ||
    (categoryId !== null && isOtherProduct(line, matchedIndexes, categoryId));
  const score = certainty * wordScore - otherProducts.length * OTHER_PRODUCT_PENALTY;
  return {
    score: hasConflict ? score * CONFLICT_FACTOR : score,
    coverage: matchedIndexes.size / line.words.length,
  };
}

/**
 * Returns the `score`, up to 1, with which a described `line` is the described `name`, and the
 * `coverage`: the fraction of the line's words that the name accounts for.
 */
export function scoreLine(line, { wordings, categoryId, isFee }) {
  // A deposit can name its product, but is not part of that product's price.
  if (line.isFee && !isFee) {
    return NO_SCORE;
  }
  let best = NO_SCORE;
  for (const wording of wordings) {
    const result = scoreWording(line, wording, categoryId);
    if (result.score > best.score) {
      best = result;
    }
  }
  return best;
}
