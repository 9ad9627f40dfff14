import { normalizeWhitespace } from '@tallybag/common';
import { recognizeText } from '../ocr/recognizeText.js';
import { calculateMean } from '../statistics.js';
import { calculateLogLikelihood } from './calculateLogLikelihood.js';
import { createCandidate, decodeFrames } from './decodeFrames.js';
import { isKnownWord } from './languageModel.js';
import { findName, isCatalogName, listCatalogCandidates } from './catalogNames.js';
import { projectFrame } from './projectFrame.js';
import { findWords } from './vocabulary.js';

// The recognizer makes different errors on different crops of the same handwriting.
const CROP_VARIANTS = [
  { heightScale: 0.85, padding: 0, widthScale: 1, shouldStretchContrast: true },
  { heightScale: 1, padding: 0.4, widthScale: 1.4, shouldStretchContrast: true },
  { heightScale: 0.72, padding: 0.4, widthScale: 1.15, shouldStretchContrast: false },
];
const SUFFICIENT_CONFIDENCE = 0.85;
// Further crops rarely change a result that is a catalog name.
const SUFFICIENT_CATALOG_CONFIDENCE = 0.6;
// A row is usually one whole catalog name, which a bigram language model does not represent.
const CATALOG_NAME_BONUS = 3.5;
// At or above this confidence, English words are not replaced by a similar catalog name.
const KNOWN_WORD_CONFIDENCE_THRESHOLD = 0.6;
// The same for a word that is in no lexicon, such as a brand.
const UNKNOWN_WORD_CONFIDENCE_THRESHOLD = 0.95;

async function recognizeFrames(image, box, options) {
  const frames = await recognizeText(image, box, options);
  return frames.map(projectFrame);
}

function selectBestCandidate(candidates, framesByCrop) {
  const scoredCandidates = candidates.map((candidate) => {
    const { text, priorScore } = candidate;
    const logLikelihoods = framesByCrop.map((frames) => calculateLogLikelihood(text, frames));
    const score = calculateMean(logLikelihoods) + priorScore;
    return { candidate, logLikelihoods, score };
  });
  const [{ candidate, logLikelihoods }] = scoredCandidates.sort(
    (first, second) => second.score - first.score,
  );
  const symbolCount = Math.max(candidate.text.length, 1);
  const confidences = logLikelihoods.map((value) => Math.exp(value / symbolCount));
  return { candidate, confidence: Math.min(1, calculateMean(confidences)) };
}

function hasSufficientConfidence({ candidate, confidence }) {
  const isInCatalog = isCatalogName(findName(candidate.text).name);
  return confidence >= (isInCatalog ? SUFFICIENT_CATALOG_CONFIDENCE : SUFFICIENT_CONFIDENCE);
}

function hasLowConfidence({ candidate, confidence }) {
  const { name } = findName(candidate.text);
  const isEnglish = findWords(name).every(isKnownWord);
  return (
    confidence < (isEnglish ? KNOWN_WORD_CONFIDENCE_THRESHOLD : UNKNOWN_WORD_CONFIDENCE_THRESHOLD)
  );
}

/**
 * Returns `candidates` and the catalog names that are similar to `result`, with each name's bonus.
 */
function addCatalogCandidates(candidates, { result, languageModel }) {
  const catalogCandidates = listCatalogCandidates(result.candidate.text).map((text) =>
    createCandidate(text, languageModel),
  );
  return [...candidates, ...catalogCandidates].map((candidate) => {
    const bonus = isCatalogName(findName(candidate.text).name) ? CATALOG_NAME_BONUS : 0;
    return { ...candidate, priorScore: candidate.priorScore + bonus };
  });
}

/**
 * Returns the `text` of `segment`, and its `confidence`: the recognizer's mean probability for each
 * of its symbols. Low-confidence text is recognized in up to `maxCropCount` crops, and all of them
 * score each candidate. Their frames are cached in `segment.framesByCrop`.
 */
export async function readSegment(image, segment, { languageModel, maxCropCount, signal }) {
  const { box, framesByCrop } = segment;
  const candidatesByText = new Map();
  let result;
  for (const [index, cropOptions] of CROP_VARIANTS.slice(0, maxCropCount).entries()) {
    framesByCrop[index] ??= await recognizeFrames(image, box, { ...cropOptions, signal });
    for (const candidate of decodeFrames(framesByCrop[index], languageModel)) {
      candidatesByText.set(candidate.text, candidate);
    }
    result = selectBestCandidate([...candidatesByText.values()], framesByCrop);
    if (hasSufficientConfidence(result)) {
      break;
    }
  }
  if (hasLowConfidence(result)) {
    const candidates = addCatalogCandidates(candidatesByText.values(), { result, languageModel });
    result = selectBestCandidate(candidates, framesByCrop);
  }
  return { text: normalizeWhitespace(result.candidate.casedText), confidence: result.confidence };
}
