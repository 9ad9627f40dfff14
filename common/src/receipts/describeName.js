import { findCategoryMatch } from '../catalog/matchCategory.js';
import { isFeeText } from './isFeeText.js';
import { describeWord, splitReceiptWords } from './receiptWords.js';
import { getVocabulary } from './vocabulary.js';

// A word in so few catalog names identifies a product without its head noun: "tonic" water.
const MAX_DISTINCTIVE_ENTRY_COUNT = 2;
const SYNONYM_CERTAINTY = 0.9;
const VARIETY_CERTAINTY = 0.78;

function isDescriptive({ stem }) {
  return getVocabulary().descriptiveStems.has(stem);
}

function getWordRole(word, headWord) {
  if (isDescriptive(word)) {
    return 'descriptive';
  }
  if (word === headWord) {
    return 'head';
  }
  const { entryCountsByStem, products } = getVocabulary();
  const isRare = (entryCountsByStem.get(word.stem) ?? 0) <= MAX_DISTINCTIVE_ENTRY_COUNT;
  return isRare && !products.some(({ stem }) => stem === word.stem) ? 'distinctive' : 'modifier';
}

function assignRoles(words) {
  const headWord = words.filter((word) => !isDescriptive(word)).at(-1);
  return words.map((word) => ({ ...word, role: getWordRole(word, headWord) }));
}

function endsWithTerm(words, term) {
  const start = words.length - term.length;
  return start >= 0 && term.every(({ stem }, index) => words[start + index].stem === stem);
}

/** Returns `words` with the kind of product at their end replaced by each of its other terms. */
function listRewordings(words) {
  return getVocabulary().kinds.flatMap(({ names, varieties }) => {
    const ownTerm = names.find((term) => endsWithTerm(words, term));
    if (!ownTerm) {
      return [];
    }
    const modifiers = words.slice(0, -ownTerm.length);
    const createWording = (term, certainty) => ({
      words: assignRoles([...modifiers, ...term]),
      requiredCount: term.length,
      certainty,
    });
    const synonyms = names.filter((term) => term !== ownTerm);
    return [
      ...synonyms.map((term) => createWording(term, SYNONYM_CERTAINTY)),
      ...varieties.map((term) => createWording(term, VARIETY_CERTAINTY)),
    ];
  });
}

/**
 * Returns the `categoryId` of an item's `name`, and the `wordings` that a receipt may print for it.
 * A wording is `{ words, requiredCount, certainty }`: its last `requiredCount` words must all match.
 */
export function describeName(name) {
  const words = splitReceiptWords(name).map(describeWord);
  const ownWording = { words: assignRoles(words), requiredCount: 0, certainty: 1 };
  const rewordings = listRewordings(words);
  // The kind of "cola light" is not at its end.
  if (words.length > 1 && isDescriptive(words.at(-1))) {
    rewordings.push(...listRewordings([words.at(-1), ...words.slice(0, -1)]));
  }
  return {
    categoryId: findCategoryMatch(name)?.categoryId ?? null,
    isFee: isFeeText(name),
    wordings: words.length > 0 ? [ownWording, ...rewordings] : [],
  };
}
