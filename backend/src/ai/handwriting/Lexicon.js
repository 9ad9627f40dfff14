// Sorts after every letter, so `prefix + PREFIX_END` bounds the words that start with `prefix`.
const PREFIX_END = '\uffff';

/** A probability distribution over words. Sorted arrays take less memory than a trie. */
export class Lexicon {
  #words;
  #cumulativeWeights;

  constructor(weightsByWord) {
    this.#words = [...weightsByWord.keys()].sort();
    this.#cumulativeWeights = new Float64Array(this.#words.length + 1);
    this.#words.forEach((word, index) => {
      this.#cumulativeWeights[index + 1] = this.#cumulativeWeights[index] + weightsByWord.get(word);
    });
  }

  getWordProbability(word) {
    const index = this.#findLowerBound(word);
    return this.#words[index] === word ? this.#getRangeProbability(index, index + 1) : 0;
  }

  /** Returns the total probability of the words that start with `prefix`. */
  getPrefixProbability(prefix) {
    const startIndex = this.#findLowerBound(prefix);
    if (!this.#words[startIndex]?.startsWith(prefix)) {
      return 0;
    }
    return this.#getRangeProbability(startIndex, this.#findLowerBound(prefix + PREFIX_END));
  }

  #getRangeProbability(startIndex, endIndex) {
    const weight = this.#cumulativeWeights[endIndex] - this.#cumulativeWeights[startIndex];
    return weight / this.#cumulativeWeights[this.#words.length];
  }

  #findLowerBound(word) {
    let lowIndex = 0;
    let highIndex = this.#words.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      if (this.#words[middleIndex] < word) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }
}
