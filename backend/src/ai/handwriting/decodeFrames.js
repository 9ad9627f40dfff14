import { ALPHABET, BLANK_INDEX, LETTERS, SPACE_INDEX } from './alphabet.js';
import { MISSING_SPACE_PROBABILITY } from './calculateLogLikelihood.js';
import { NUMBER_CONTEXT } from './languageModel.js';

const BEAM_WIDTH = 24;
// A symbol below this probability is not considered, so clear writing is never overruled.
const MIN_SYMBOL_PROBABILITY = 0.0003;
const LANGUAGE_MODEL_WEIGHT = 0.55;
// Offsets the language model's preference for fewer symbols.
const SYMBOL_BONUS = 1.1;

const DIGIT_PROBABILITY = 0.04;
const PUNCTUATION_PROBABILITY = 0.03;
// A digit that touches a word is more often a misread letter, as in "0nion" or "mi1k".
const DIGIT_BESIDE_LETTER_PROBABILITY = 0.03;

const SPACE_EMISSION = { symbolIndex: SPACE_INDEX, isUpperCase: false };
const EMPTY_HYPOTHESIS = {
  text: '',
  casedText: '',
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

function completeWord(hypothesis, languageModel) {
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
  const completed = completeWord(hypothesis, languageModel);
  if (symbol === ' ') {
    return { ...completed };
  }
  let prior = completed.prior * (isDigit(symbol) ? DIGIT_PROBABILITY : PUNCTUATION_PROBABILITY);
  if (isDigit(symbol) && hypothesis.word !== '') {
    prior *= DIGIT_BESIDE_LETTER_PROBABILITY;
  }
  const previousWord = isDigit(symbol) ? NUMBER_CONTEXT : '';
  return { ...completed, previousWord, contextPrior: prior, prior };
}

function appendSymbol(hypothesis, { symbolIndex, isUpperCase }, languageModel) {
  const symbol = ALPHABET[symbolIndex];
  const extended = LETTERS.includes(symbol)
    ? appendLetter(hypothesis, symbol, languageModel)
    : appendNonLetter(hypothesis, symbol, languageModel);
  extended.text += symbol;
  extended.casedText += isUpperCase ? symbol.toUpperCase() : symbol;
  extended.symbolIndex = symbolIndex;
  return extended;
}

function listEmissions({ probabilities, upperCaseProbabilities }) {
  return ALPHABET.map((_, symbolIndex) => ({
    symbolIndex,
    probability: probabilities[symbolIndex],
    isUpperCase: upperCaseProbabilities[symbolIndex] > probabilities[symbolIndex] / 2,
  })).filter(
    ({ symbolIndex, probability }) =>
      symbolIndex !== BLANK_INDEX && probability >= MIN_SYMBOL_PROBABILITY,
  );
}

function calculatePriorScore({ prior, text }) {
  const symbolCount = text.replaceAll(' ', '').length;
  return LANGUAGE_MODEL_WEIGHT * Math.log(prior) + SYMBOL_BONUS * symbolCount;
}

function selectBestPaths(paths) {
  for (const path of paths) {
    const logLikelihood = Math.log(path.blankProbability + path.symbolProbability);
    path.score = logLikelihood + calculatePriorScore(path.hypothesis);
  }
  return paths.sort((first, second) => second.score - first.score).slice(0, BEAM_WIDTH);
}

/** Returns the best paths after `frame`. A path sums the CTC alignments of one hypothesis. */
function advanceBeam(beam, frame, languageModel) {
  const pathsByText = new Map();
  function addPath(hypothesis, blankProbability, symbolProbability) {
    const path = pathsByText.get(hypothesis.text) ?? {
      hypothesis,
      blankProbability: 0,
      symbolProbability: 0,
    };
    path.blankProbability += blankProbability;
    path.symbolProbability += symbolProbability;
    pathsByText.set(hypothesis.text, path);
  }

  const { probabilities } = frame;
  for (const { hypothesis, blankProbability, symbolProbability } of beam) {
    addPath(
      hypothesis,
      (blankProbability + symbolProbability) * probabilities[BLANK_INDEX],
      symbolProbability * probabilities[hypothesis.symbolIndex],
    );
  }

  const emissions = listEmissions(frame);
  for (const { hypothesis, blankProbability, symbolProbability } of beam) {
    const spaced = hypothesis.word && appendSymbol(hypothesis, SPACE_EMISSION, languageModel);
    for (const emission of emissions) {
      // CTC collapses a repeated symbol unless a blank separates the two.
      const isRepeat = emission.symbolIndex === hypothesis.symbolIndex;
      const probability =
        (blankProbability + (isRepeat ? 0 : symbolProbability)) * emission.probability;
      addPath(appendSymbol(hypothesis, emission, languageModel), 0, probability);
      if (spaced && LETTERS.includes(ALPHABET[emission.symbolIndex])) {
        addPath(
          appendSymbol(spaced, emission, languageModel),
          0,
          probability * MISSING_SPACE_PROBABILITY,
        );
      }
    }
  }
  return selectBestPaths([...pathsByText.values()]);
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
  return beam.map(({ hypothesis }) => ({
    text: hypothesis.text,
    casedText: hypothesis.casedText,
    priorScore: calculatePriorScore(completeWord(hypothesis, languageModel)),
  }));
}
