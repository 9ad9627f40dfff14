import { ALPHABET, BLANK_INDEX, SPACE_INDEX } from './alphabet.js';

/** The recognizer often omits the space between words. */
export const MISSING_SPACE_PROBABILITY = 0.05;
// Keeps the likelihood above 0 when one crop misses a symbol that the other crops contain.
const PROBABILITY_FLOOR = 0.0001;

/** Returns the probability of the alignments that can enter `states[index]` at the next frame. */
function sumPredecessors(states, probabilities, index) {
  let sum = probabilities[index] + (index > 0 ? probabilities[index - 1] : 0);
  if (states[index] === BLANK_INDEX || index === 1) {
    return sum;
  }
  if (states[index] !== states[index - 2]) {
    sum += probabilities[index - 2];
  }
  if (states[index - 2] === SPACE_INDEX && index > 3) {
    sum += MISSING_SPACE_PROBABILITY * (probabilities[index - 3] + probabilities[index - 4]);
  }
  return sum;
}

/** Returns log P(`text` | `frames`), by the CTC forward algorithm. `text` is in ALPHABET. */
export function calculateLogLikelihood(text, frames) {
  const states = [
    BLANK_INDEX,
    ...[...text].flatMap((symbol) => [ALPHABET.indexOf(symbol), BLANK_INDEX]),
  ];
  let probabilities = new Float64Array(states.length);
  let nextProbabilities = new Float64Array(states.length);
  probabilities[0] = 1;
  for (const frame of frames) {
    for (let index = 0; index < states.length; index += 1) {
      const emissionProbability = frame.probabilities[states[index]] + PROBABILITY_FLOOR;
      nextProbabilities[index] =
        sumPredecessors(states, probabilities, index) * emissionProbability;
    }
    [probabilities, nextProbabilities] = [nextProbabilities, probabilities];
  }
  return Math.log(probabilities.at(-1) + (probabilities.at(-2) ?? 0));
}
