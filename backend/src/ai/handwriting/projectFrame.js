import { BLANK_CLASS_INDEX, loadClassCharacters } from '../ocr/recognizeText.js';
import { ALPHABET, BLANK_INDEX, getSymbolIndex } from './alphabet.js';

let alphabetClasses;

/** Returns the recognizer classes that map to a symbol of ALPHABET. */
function loadAlphabetClasses() {
  return loadClassCharacters()
    .map((character, classIndex) => ({
      classIndex,
      symbolIndex: classIndex === BLANK_CLASS_INDEX ? BLANK_INDEX : getSymbolIndex(character),
      isUpperCase: character !== character.toLowerCase(),
    }))
    .filter(({ symbolIndex }) => symbolIndex !== -1);
}

/**
 * Projects one frame of `recognizeText` onto ALPHABET. Returns `probabilities` by symbol index,
 * which sum to less than 1 for other scripts, and their part in `upperCaseProbabilities`.
 */
export function projectFrame(classProbabilities) {
  alphabetClasses ??= loadAlphabetClasses();
  const probabilities = new Float64Array(ALPHABET.length);
  const upperCaseProbabilities = new Float64Array(ALPHABET.length);
  for (const { classIndex, symbolIndex, isUpperCase } of alphabetClasses) {
    probabilities[symbolIndex] += classProbabilities[classIndex];
    if (isUpperCase) {
      upperCaseProbabilities[symbolIndex] += classProbabilities[classIndex];
    }
  }
  return { probabilities, upperCaseProbabilities };
}
