import { normalizeWhitespace } from '@tallybag/common';
import { recognizeText } from '../ocr/recognizeText.js';
import { calculateMean } from '../ocr/statistics.js';
import { calculateLogLikelihood } from './calculateLogLikelihood.js';
import { createCandidate, decodeFrames } from './decodeFrames.js';
import { isKnownWord } from './languageModel.js';
import { findName, isCatalogName, listCatalogCandidates } from './catalogNames.js';
import { projectFrame } from './projectFrame.js';
import { findWords } from './vocabulary.js';

// The recognizer makes different errors on different crops of the same handwriting.
const VIEWS = [
  { heightScale: 0.85, padding: 0, widthScale: 1, shouldStretchContrast: true },
  { heightScale: 1, padding: 0.4, widthScale: 1.4, shouldStretchContrast: true },
  { heightScale: 0.72, padding: 0.4, widthScale: 1.15, shouldStretchContrast: false },
];
const SUFFICIENT_LEGIBILITY = 0.85;
// Further views rarely change a reading that is a catalog name.
const SUFFICIENT_CATALOG_LEGIBILITY = 0.6;
// The language model knows words and pairs, but not that a row is usually a whole catalog name.
const CATALOG_NAME_BONUS = 3.5;
// At or above this, English words stay as read, even when a catalog name resembles them.
const CLEAR_WORD_LEGIBILITY = 0.6;
// The same for a word that is in no lexicon, such as a brand.
const CLEAR_UNKNOWN_WORD_LEGIBILITY = 0.95;

async function recognizeFrames(image, box, options) {
  const frames = await recognizeText(image, box, options);
  return frames.map(projectFrame);
}

function selectReading(candidates, framesByView) {
  const scoredCandidates = candidates.map((candidate) => {
    const { text, priorScore } = candidate;
    const logLikelihoods = framesByView.map((frames) => calculateLogLikelihood(text, frames));
    const score = calculateMean(logLikelihoods) + priorScore;
    return { candidate, logLikelihoods, score };
  });
  const [{ candidate, logLikelihoods }] = scoredCandidates.sort(
    (first, second) => second.score - first.score,
  );
  const symbolCount = Math.max(candidate.text.length, 1);
  const legibilities = logLikelihoods.map((value) => Math.exp(value / symbolCount));
  return { candidate, legibility: Math.min(1, calculateMean(legibilities)) };
}

function isSufficient({ candidate, legibility }) {
  const isKnown = isCatalogName(findName(candidate.text).name);
  return legibility >= (isKnown ? SUFFICIENT_CATALOG_LEGIBILITY : SUFFICIENT_LEGIBILITY);
}

function hasLowConfidence({ candidate, legibility }) {
  const { name } = findName(candidate.text);
  const isEnglish = findWords(name).every(isKnownWord);
  return legibility < (isEnglish ? CLEAR_WORD_LEGIBILITY : CLEAR_UNKNOWN_WORD_LEGIBILITY);
}

/** Returns `candidates` and the catalog names that resemble `reading`, with each name's bonus. */
function addCatalogCandidates(candidates, { reading, languageModel }) {
  const catalogCandidates = listCatalogCandidates(reading.candidate.text).map((text) =>
    createCandidate(text, languageModel),
  );
  return [...candidates, ...catalogCandidates].map((candidate) => {
    const bonus = isCatalogName(findName(candidate.text).name) ? CATALOG_NAME_BONUS : 0;
    return { ...candidate, priorScore: candidate.priorScore + bonus };
  });
}

/**
 * Returns the `text` of `segment`, and its `legibility`: the recognizer's mean probability for each
 * of its symbols. Unclear text is read in up to `maxViewCount` views, and all of them score each
 * candidate. The views are kept in `segment.framesByView`, so that none is recognized twice.
 */
export async function readSegment(image, segment, { languageModel, maxViewCount, signal }) {
  const { box, framesByView } = segment;
  const candidatesByText = new Map();
  let reading;
  for (const [index, view] of VIEWS.slice(0, maxViewCount).entries()) {
    framesByView[index] ??= await recognizeFrames(image, box, { ...view, signal });
    for (const candidate of decodeFrames(framesByView[index], languageModel)) {
      candidatesByText.set(candidate.text, candidate);
    }
    reading = selectReading([...candidatesByText.values()], framesByView);
    if (isSufficient(reading)) {
      break;
    }
  }
  if (hasLowConfidence(reading)) {
    const candidates = addCatalogCandidates(candidatesByText.values(), { reading, languageModel });
    reading = selectReading(candidates, framesByView);
  }
  return { text: normalizeWhitespace(reading.candidate.casedText), legibility: reading.legibility };
}
