import { normalizeWhitespace } from '@tallybag/common';
import { calculateLogLikelihood } from './calculateLogLikelihood.js';
import { decodeFrames } from './decodeFrames.js';
import { calculateMean } from './geometry.js';
import { recognizeText } from './recognizeText.js';

// The recognizer makes different errors on different crops of the same handwriting.
const VIEWS = [
  { heightScale: 0.85, padding: 0, stretch: 1, hasFullContrast: true },
  { heightScale: 1, padding: 0.4, stretch: 1.4, hasFullContrast: true },
  { heightScale: 0.72, padding: 0.4, stretch: 1.15, hasFullContrast: false },
];
const SUFFICIENT_LEGIBILITY = 0.85;

function selectReading(candidates, framesByView) {
  const scoredCandidates = candidates.map((candidate) => {
    const logLikelihoods = framesByView.map((frames) =>
      calculateLogLikelihood(candidate.text, frames),
    );
    return {
      ...candidate,
      logLikelihoods,
      score: calculateMean(logLikelihoods) + candidate.priorScore,
    };
  });
  const [best] = scoredCandidates.sort((first, second) => second.score - first.score);
  const symbolCount = Math.max(best.text.length, 1);
  const legibilities = best.logLikelihoods.map((value) => Math.exp(value / symbolCount));
  return {
    text: normalizeWhitespace(best.casedText),
    legibility: Math.min(1, calculateMean(legibilities)),
  };
}

/**
 * Returns the `text` in `box`, and its `legibility`: the recognizer's mean probability for each of
 * its symbols. Unclear text is read in up to `maxViewCount` views, and all of them score each candidate.
 */
export async function readSegment(image, box, { languageModel, maxViewCount, signal }) {
  const framesByView = [];
  const candidatesByText = new Map();
  let reading;
  for (const view of VIEWS.slice(0, maxViewCount)) {
    const frames = await recognizeText(image, box, { view, signal });
    framesByView.push(frames);
    for (const candidate of decodeFrames(frames, languageModel)) {
      candidatesByText.set(candidate.text, candidate);
    }
    reading = selectReading([...candidatesByText.values()], framesByView);
    if (reading.legibility >= SUFFICIENT_LEGIBILITY) {
      break;
    }
  }
  return reading;
}
