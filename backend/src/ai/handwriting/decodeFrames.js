import { ALPHABET, BLANK_INDEX, LETTERS, SPACE_INDEX } from './alphabet.js';
import { MISSING_SPACE_PROBABILITY } from './calculateLogLikelihood.js';
import { NUMBER_CONTEXT } from './languageModel.js';

const BEAM_WIDTH = 24;
// A path that scores this much less than the best one is pruned. Scores are natural logarithms.
const BEAM_MARGIN = 9;
// A symbol below this probability is skipped, so the prior cannot override a confident frame.
const MIN_SYMBOL_PROBABILITY = 0.0003;
const LANGUAGE_MODEL_WEIGHT = 0.55;
// Offsets the language model's bias toward fewer symbols.
const SYMBOL_BONUS = 1.1;

const DIGIT_PROBABILITY = 0.1;
const PUNCTUATION_PROBABILITY = 0.03;
// A digit adjacent to a letter is more often a misrecognized letter, as in "0nion" or "mi1k".
const DIGIT_AFTER_LETTER_PROBABILITY = 0.02;

const SPACE_EMISSION = { symbolIndex: SPACE_INDEX, isUpperCase: false };
const EMPTY_HYPOTHESIS = {
  text: '',
  casedText: '',
  // Excludes spaces.
  symbolCount: 0,
  symbolIndex: BLANK_INDEX,
  word: '',
  previousWord: '',
  // Language model probabilities: of the text before `word`, and of the whole text.
  contextPrior: 1,
  prior: 1,
};

function isDigit(symbol) {
  return symbol >= '0' && symbol <= '9';
}

function finalizeWord(hypothesis, languageModel) {
  const { word, previousWord, contextPrior } = hypothesis;
  if (word === '') {
    return hypothesis;
  }
  const prior = contextPrior * languageModel.getWordProbability(word, previousWord);
  return { ...hypothesis, word: '', previousWord: word, contextPrior: prior, prior };
}

function appendLetter(hypothesis, letter, languageModel) {
  const word = hypothesis.word + letter;
  const prefixProbability = languageModel.getPrefixProbability(word, hypothesis.previousWord);
  return { ...hypothesis, word, prior: hypothesis.contextPrior * prefixProbability };
}

function appendNonLetter(hypothesis, symbol, languageModel) {
  const finalizedHypothesis = finalizeWord(hypothesis, languageModel);
  if (symbol === ' ') {
    return { ...finalizedHypothesis };
  }
  let prior =
    finalizedHypothesis.prior * (isDigit(symbol) ? DIGIT_PROBABILITY : PUNCTUATION_PROBABILITY);
  if (isDigit(symbol) && hypothesis.word !== '') {
    prior *= DIGIT_AFTER_LETTER_PROBABILITY;
  }
  const previousWord = isDigit(symbol) ? NUMBER_CONTEXT : '';
  return { ...finalizedHypothesis, previousWord, contextPrior: prior, prior };
}

function appendSymbol(hypothesis, { symbolIndex, isUpperCase }, languageModel) {
  const symbol = ALPHABET[symbolIndex];
  const extendedHypothesis = LETTERS.includes(symbol)
    ? appendLetter(hypothesis, symbol, languageModel)
    : appendNonLetter(hypothesis, symbol, languageModel);
  extendedHypothesis.text += symbol;
  extendedHypothesis.casedText += isUpperCase ? symbol.toUpperCase() : symbol;
  extendedHypothesis.symbolCount += symbol === ' ' ? 0 : 1;
  extendedHypothesis.symbolIndex = symbolIndex;
  return extendedHypothesis;
}

function listEmissions({ probabilities, upperCaseProbabilities }) {
  const emissions = [];
  probabilities.forEach((probability, symbolIndex) => {
    if (symbolIndex !== BLANK_INDEX && probability >= MIN_SYMBOL_PROBABILITY) {
      const isUpperCase = upperCaseProbabilities[symbolIndex] > probability / 2;
      emissions.push({ symbolIndex, probability, isUpperCase });
    }
  });
  return emissions;
}

function calculatePriorScore({ prior, symbolCount }) {
  return LANGUAGE_MODEL_WEIGHT * Math.log(prior) + SYMBOL_BONUS * symbolCount;
}

// A path is { hypothesis, blankProbability, symbolProbability }: the total probability of the
// hypothesis's CTC alignments that end in a blank, and of those that end in its last symbol.
function calculatePathScore({ hypothesis, blankProbability, symbolProbability }) {
  return Math.log(blankProbability + symbolProbability) + calculatePriorScore(hypothesis);
}

/** Returns `path` after a frame that adds no symbol. */
function continuePath({ hypothesis, blankProbability, symbolProbability }, { probabilities }) {
  return {
    hypothesis,
    blankProbability: (blankProbability + symbolProbability) * probabilities[BLANK_INDEX],
    symbolProbability: symbolProbability * probabilities[hypothesis.symbolIndex],
  };
}

/** Returns the paths that add one of `emissions` to `path` and can still reach `minScore`. */
function extendPath(path, emissions, { languageModel, minScore }) {
  const { hypothesis, blankProbability, symbolProbability } = path;
  // A prior never grows, so this bound avoids most language model lookups.
  const minProbability = Math.exp(minScore - calculatePriorScore(hypothesis) - SYMBOL_BONUS);
  const paths = [];
  function addPath(prefix, emission, probability) {
    const extendedHypothesis = appendSymbol(prefix, emission, languageModel);
    paths.push({
      hypothesis: extendedHypothesis,
      blankProbability: 0,
      symbolProbability: probability,
    });
  }

  for (const emission of emissions) {
    // CTC collapses a repeated symbol unless a blank separates the two.
    const isRepeat = emission.symbolIndex === hypothesis.symbolIndex;
    const probability =
      (blankProbability + (isRepeat ? 0 : symbolProbability)) * emission.probability;
    if (probability > minProbability) {
      addPath(hypothesis, emission, probability);
    }
    const isInsideWord = hypothesis.word !== '' && LETTERS.includes(ALPHABET[emission.symbolIndex]);
    if (isInsideWord && probability * MISSING_SPACE_PROBABILITY > minProbability) {
      const hypothesisWithSpace = appendSymbol(hypothesis, SPACE_EMISSION, languageModel);
      addPath(hypothesisWithSpace, emission, probability * MISSING_SPACE_PROBABILITY);
    }
  }
  return paths;
}

/** Merges the `paths` that have the same text, and returns the best ones first. */
function selectBestPaths(paths) {
  const pathsByText = new Map();
  for (const path of paths) {
    const samePath = pathsByText.get(path.hypothesis.text);
    if (samePath) {
      samePath.blankProbability += path.blankProbability;
      samePath.symbolProbability += path.symbolProbability;
    } else {
      pathsByText.set(path.hypothesis.text, path);
    }
  }
  return [...pathsByText.values()]
    .map((path) => ({ path, score: calculatePathScore(path) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, BEAM_WIDTH)
    .map(({ path }) => path);
}

function advanceBeam(beam, frame, languageModel) {
  const emissions = listEmissions(frame);
  const bestFrameScore = Math.log(Math.max(...frame.probabilities));
  const minScore = calculatePathScore(beam[0]) + bestFrameScore - BEAM_MARGIN;
  return selectBestPaths([
    ...beam.map((path) => continuePath(path, frame)),
    ...beam.flatMap((path) => extendPath(path, emissions, { languageModel, minScore })),
  ]);
}

function convertToCandidate(hypothesis, languageModel) {
  const priorScore = calculatePriorScore(finalizeWord(hypothesis, languageModel));
  return { text: hypothesis.text, casedText: hypothesis.casedText, priorScore };
}

/**
 * Decodes CTC `frames` by prefix beam search under `languageModel`. Returns the candidates as
 * { text, casedText, priorScore }, where `priorScore` is to be added to a log-likelihood.
 */
export function decodeFrames(frames, languageModel) {
  let beam = [{ hypothesis: EMPTY_HYPOTHESIS, blankProbability: 1, symbolProbability: 0 }];
  for (const frame of frames) {
    beam = advanceBeam(beam, frame, languageModel);
  }
  return beam.map(({ hypothesis }) => convertToCandidate(hypothesis, languageModel));
}

/** Returns `text`, which is in ALPHABET, as a candidate like those of `decodeFrames`. */
export function createCandidate(text, languageModel) {
  let hypothesis = EMPTY_HYPOTHESIS;
  for (const symbol of text) {
    const emission = { symbolIndex: ALPHABET.indexOf(symbol), isUpperCase: false };
    hypothesis = appendSymbol(hypothesis, emission, languageModel);
  }
  return convertToCandidate(hypothesis, languageModel);
}
