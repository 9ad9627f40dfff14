import { BLANK_CLASS_INDEX, loadClassCharacters } from '../../ocr/recognizeText.js';
import { calculateMedian } from '../../statistics.js';

const PRINTED_CHARACTER = /^[ -~À-ÿ¥]$/;
// The recognizer omits some spaces and invents others beside narrow letters. A real one also
// lengthens the step between two characters, here as a multiple of the median step.
const SPACE_RULES = [
  { minStepRatio: 2.1, minProbability: 0 },
  { minStepRatio: 1.75, minProbability: 0.003 },
  { minStepRatio: 1.4, minProbability: 0.1 },
  { minStepRatio: 1.15, minProbability: 0.6 },
  { minStepRatio: 0, minProbability: 0.95 },
];
const NARROW_CHARACTER = /[fijlrtI1T.,:]/;
const MIN_WIDE_LETTER_SPACE_PROBABILITY = 0.6;

const CLASS_CHARACTERS = loadClassCharacters().map((character) => character.normalize('NFKC'));
const SPACE_CLASS_INDEX = CLASS_CHARACTERS.length - 1;
const CLASS_INDEXES = [...CLASS_CHARACTERS.keys()].filter(
  (index) => PRINTED_CHARACTER.test(CLASS_CHARACTERS[index]) && CLASS_CHARACTERS[index] !== ' ',
);

function findBestClass(frame) {
  let bestIndex =
    frame[SPACE_CLASS_INDEX] > frame[BLANK_CLASS_INDEX] ? SPACE_CLASS_INDEX : BLANK_CLASS_INDEX;
  for (const index of CLASS_INDEXES) {
    if (frame[index] > frame[bestIndex]) {
      bestIndex = index;
    }
  }
  return bestIndex;
}

/** Returns `{ character, probability, firstFrame, lastFrame }` for each character but spaces. */
function decodeCharacters(frames) {
  const characters = [];
  let previousClass = BLANK_CLASS_INDEX;
  for (const [frameIndex, frame] of frames.entries()) {
    const classIndex = findBestClass(frame);
    const isPrinted = classIndex !== BLANK_CLASS_INDEX && classIndex !== SPACE_CLASS_INDEX;
    if (isPrinted && classIndex === previousClass) {
      const current = characters.at(-1);
      current.lastFrame = frameIndex;
      current.probability = Math.max(current.probability, frame[classIndex]);
    } else if (isPrinted) {
      characters.push({
        character: CLASS_CHARACTERS[classIndex],
        probability: frame[classIndex],
        firstFrame: frameIndex,
        lastFrame: frameIndex,
      });
    }
    previousClass = classIndex;
  }
  return characters;
}

function calculateStep(previous, next) {
  return (next.firstFrame + next.lastFrame - previous.firstFrame - previous.lastFrame) / 2;
}

/**
 * Returns the most probable Latin `text` in the recognizer's `frames`, with its `confidence` (the
 * mean probability of a character) and `digitConfidence` (that of the least probable digit).
 */
export function decodeText(frames) {
  const characters = decodeCharacters(frames);
  const steps = characters.slice(1).map((next, index) => calculateStep(characters[index], next));
  const medianStep = calculateMedian(steps);

  function hasSpaceBefore(index) {
    const gapFrames = frames.slice(characters[index - 1].lastFrame, characters[index].firstFrame);
    const probability = Math.max(...gapFrames.map((frame) => frame[SPACE_CLASS_INDEX]));
    const pair = characters[index - 1].character + characters[index].character;
    if (probability >= MIN_WIDE_LETTER_SPACE_PROBABILITY && !NARROW_CHARACTER.test(pair)) {
      return true;
    }
    return SPACE_RULES.some(
      ({ minStepRatio, minProbability }) =>
        steps[index - 1] > medianStep * minStepRatio && probability >= minProbability,
    );
  }

  const text = characters
    .map(({ character }, index) =>
      index > 0 && hasSpaceBefore(index) ? ` ${character}` : character,
    )
    .join('');
  const probabilitySum = characters.reduce((sum, { probability }) => sum + probability, 0);
  const digits = characters.filter(({ character }) => /\d/.test(character));
  return {
    text,
    confidence: probabilitySum / Math.max(characters.length, 1),
    digitConfidence: Math.min(1, ...digits.map(({ probability }) => probability)),
  };
}
