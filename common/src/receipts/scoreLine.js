import { scoreWord } from './scoreWord.js';
import { getVocabulary } from './vocabulary.js';

// A synonym or a brand is already a guess, so it must be printed nearly in full.
const MIN_REQUIRED_WORD_SCORE = 0.8;
// How much a word of a name counts for a line that has it, and against one that lacks it.
const MATCHED_WEIGHTS = { descriptive: 0.3, modifier: 1, head: 1.6, distinctive: 2.2 };
const MISSING_WEIGHTS = { ...MATCHED_WEIGHTS, distinctive: 1 };
const CONFLICT_FACTOR = 0.5;
const OTHER_PRODUCT_PENALTY = 0.02;
const FLAVOR_CATEGORY_IDS = ['produce', 'spices'];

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

/** Returns the match of each of `words`, also where the line prints two of them as one. */
function matchWords(line, words) {
  const matches = words.map((word) => findBestWord(line, word));
  for (let index = 1; index < words.length; index += 1) {
    const [first, second] = [words[index - 1], words[index]];
    const fusedWord = line.words.find(
      ({ word }) =>
        word.endsWith(second.word) &&
        word.length - second.word.length >= 3 &&
        first.word.startsWith(word.slice(0, -second.word.length)),
    );
    if (fusedWord) {
      matches.fill({ score: 1, indexes: fusedWord.indexes }, index - 1, index + 1);
    }
  }
  return matches;
}

function listPartlyMatchedPhrases({ phrases }, matchedIndexes) {
  return phrases.filter(({ index }) => matchedIndexes.has(index) !== matchedIndexes.has(index + 1));
}

/** "LIME CHIPS" are not limes, and "PEANUT BUTTER" is not butter. "YOGURT PEACH" is yogurt. */
function isOtherProduct(line, matchedIndexes, categoryId) {
  const isFlavor = FLAVOR_CATEGORY_IDS.includes(categoryId);
  const lastMatchedIndex = Math.max(...matchedIndexes);
  const hasOtherHead = line.words.some(
    ({ word, product }, index) =>
      product &&
      !matchedIndexes.has(index) &&
      product.categoryId !== categoryId &&
      !FLAVOR_CATEGORY_IDS.includes(product.categoryId) &&
      (isFlavor ||
        (index > lastMatchedIndex && !isFlavorWord(word) && !isFlavorWord(product.word))),
  );
  const hasOtherPhrase = listPartlyMatchedPhrases(line, matchedIndexes).some(
    ({ index, categoryId: phraseCategoryId }) => {
      const isModifierOnly = isFlavor && matchedIndexes.has(index) && line.words[index + 1].product;
      // "CHOCOLATE CHIP COOKIES" are not chips, though both are snacks.
      const isFlavoring =
        isFlavorWord(line.words[index + 1].stem) && line.words[index + 2]?.product;
      return phraseCategoryId !== categoryId || isModifierOnly || isFlavoring;
    },
  );
  return hasOtherHead || hasOtherPhrase;
}

function scoreWording(line, { words, requiredCount, certainty }, categoryId) {
  const matches = matchWords(line, words);
  const requiredMatches = matches.slice(matches.length - requiredCount);
  const matchedIndexes = new Set(matches.flatMap(({ indexes }) => indexes));
  if (
    matchedIndexes.size === 0 ||
    requiredMatches.some(({ score }) => score < MIN_REQUIRED_WORD_SCORE)
  ) {
    return { score: 0, coverage: 0 };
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
  let best = { score: 0, coverage: 0 };
  // A deposit can name its product, but is no part of that product's price.
  for (const wording of line.isFee && !isFee ? [] : wordings) {
    const result = scoreWording(line, wording, categoryId);
    if (result.score > best.score) {
      best = result;
    }
  }
  return best;
}
