import { getEntriesById } from '../catalog/catalogEntries.js';
import { isFeeText } from './isFeeText.js';
import { describeWord, splitReceiptWords } from './receiptWords.js';
import { scoreWord } from './scoreWord.js';
import { getVocabulary } from './vocabulary.js';

const MIN_PRODUCT_SCORE = 0.75;
const MIN_PHRASE_SCORE = 0.7;
// A word of this length that the catalog has is not an abbreviation by chance.
const MIN_RARE_WORD_LENGTH = 5;

function describePrintedWord(text, indexes) {
  const { frequentStems, entryCountsByStem } = getVocabulary();
  const word = describeWord(text);
  const isRareWord = text.length >= MIN_RARE_WORD_LENGTH && entryCountsByStem.has(word.stem);
  return { ...word, indexes, isKnown: isRareWord || frequentStems.has(word.stem) };
}

/** Returns the frequent one-word product of the catalog that `word` best stands for, or null. */
function findProduct(word) {
  const { descriptiveWords, products } = getVocabulary();
  const getScore = (other) => (other.word[0] === word.word[0] ? scoreWord(word, other) : 0);
  let best = {
    product: null,
    score: Math.max(MIN_PRODUCT_SCORE, ...descriptiveWords.map(getScore)),
  };
  for (const product of products) {
    const score = getScore(product);
    if (score > best.score) {
      best = { product, score };
    }
  }
  return best.product;
}

/** Returns the frequent two-word name that `words` print with one word abbreviated, if any. */
function findAbbreviatedPhrase(words) {
  return getVocabulary().phrases.find((phrase) => {
    const isPrinted = (word, index) => word.stem === phrase.words[index].stem;
    const isAbbreviated = (word, index) => scoreWord(word, phrase.words[index]) >= MIN_PHRASE_SCORE;
    return words.some(isPrinted) && words.every(isAbbreviated);
  });
}

/** Returns the catalog's two-word names in `words`, each as `{ index, categoryId }`. */
function findPhrases(words) {
  const stems = words.map(({ stem, product }) => product?.stem ?? stem);
  return stems.slice(1).flatMap((stem, index) => {
    const entry =
      getEntriesById().get(`${stems[index]} ${stem}`) ??
      findAbbreviatedPhrase(words.slice(index, index + 2));
    return entry ? [{ index, categoryId: entry.categoryId }] : [];
  });
}

/**
 * Returns the `words` of a line's `text` with the `product` that each names, its `phrases`, and its
 * `joinedWords`: each pair of neighbors as one word, in case the space between them is misread.
 */
export function describeLine(text) {
  const texts = splitReceiptWords(text);
  const words = texts
    .map((word, index) => describePrintedWord(word, [index]))
    .map((word) => ({ ...word, product: findProduct(word) }));
  const joinedWords = texts.slice(1).map((word, index) => ({
    ...describeWord(texts[index] + word),
    indexes: [index, index + 1],
    isKnown: true,
  }));
  return { words, joinedWords, phrases: findPhrases(words), isFee: isFeeText(text) };
}
