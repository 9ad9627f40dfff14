import { addWeight } from '../statistics.js';
import { LETTERS } from './alphabet.js';

const BOUNDARY = ' ';
const SYMBOL_COUNT = LETTERS.length + 1;
const SMOOTHING_COUNT = 1;

/** A letter bigram model, which gives a probability to words that are in no lexicon. */
export class SpellingModel {
  #counts = new Map();

  constructor(words) {
    for (const word of words) {
      const paddedWord = BOUNDARY + word + BOUNDARY;
      for (let index = 0; index < paddedWord.length - 1; index += 1) {
        addWeight(this.#counts, paddedWord[index], 1);
        addWeight(this.#counts, paddedWord.slice(index, index + 2), 1);
      }
    }
  }

  getWordProbability(word) {
    return this.getPrefixProbability(word + BOUNDARY);
  }

  getPrefixProbability(prefix) {
    let probability = 1;
    let previousLetter = BOUNDARY;
    for (const letter of prefix) {
      const pairCount = (this.#counts.get(previousLetter + letter) ?? 0) + SMOOTHING_COUNT;
      const totalCount = (this.#counts.get(previousLetter) ?? 0) + SMOOTHING_COUNT * SYMBOL_COUNT;
      probability *= pairCount / totalCount;
      previousLetter = letter;
    }
    return probability;
  }
}
