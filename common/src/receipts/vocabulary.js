import { getCatalogEntries } from '../catalog/catalogEntries.js';
import { createLazyGetter } from '../catalog/memoize.js';
import { DESCRIPTIVE_WORDS, FLAVOR_WORDS, PRODUCT_KINDS } from './productWords.js';
import { describeWord, splitReceiptWords } from './receiptWords.js';

// Rare names are omitted, because they are also the abbreviations of frequent ones.
const MIN_KNOWN_POPULARITY = 0.3;

function parseKind(line) {
  const [names, varieties] = line.split(':').map((text) =>
    text
      .split(',')
      .map((term) => splitReceiptWords(term).map(describeWord))
      .filter((words) => words.length > 0),
  );
  return { names, varieties };
}

function listPhrases(entries) {
  return entries
    .map(({ id, categoryId }) => ({ words: id.split(' ').map(describeWord), categoryId }))
    .filter(({ words }) => words.length === 2);
}

function countStems(entries) {
  const counts = new Map();
  for (const stem of entries.flatMap(({ id }) => id.split(' '))) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return counts;
}

/** Returns the word lists, which are built at the first match. */
export const getVocabulary = createLazyGetter(() => {
  const entries = getCatalogEntries().filter(({ categoryId }) => categoryId !== 'tasks');
  const frequentEntries = entries.filter(({ popularity }) => popularity >= MIN_KNOWN_POPULARITY);
  const descriptiveWords = splitReceiptWords(DESCRIPTIVE_WORDS).map(describeWord);
  const descriptiveStems = new Set(descriptiveWords.map(({ stem }) => stem));
  const products = frequentEntries
    .filter(({ id }) => !id.includes(' ') && !descriptiveStems.has(id))
    .flatMap(({ name, categoryId }) =>
      splitReceiptWords(name).map((word) => ({ ...describeWord(word), categoryId })),
    );
  return {
    descriptiveStems,
    descriptiveWords,
    flavorWords: new Set(splitReceiptWords(FLAVOR_WORDS)),
    kinds: PRODUCT_KINDS.trim().split('\n').map(parseKind),
    products,
    phrases: listPhrases(frequentEntries),
    frequentStems: new Set(frequentEntries.flatMap(({ id }) => id.split(' '))),
    entryCountsByStem: countStems(entries),
  };
});
