import { TITLE_WORDS } from '../words/headingWords.js';
import {
  ADDING_VERBS,
  AMBIGUOUS_LIST_NOUNS,
  DETERMINERS,
  LIST_EDITING_VERBS,
  LIST_MANAGEMENT_VERBS,
  LIST_NOUNS,
  LIST_POSITION_WORDS,
  LIST_PREPOSITIONS,
  NON_ADDING_VERBS,
  TASK_LIST_WORDS,
} from '../words/requestWords.js';

const MAX_LIST_NAME_WORD_COUNT = 6;
const MAX_ITEM_NAME_WORD_COUNT = 3;
const REQUEST_WORD_SETS = [
  ADDING_VERBS,
  DETERMINERS,
  LIST_MANAGEMENT_VERBS,
  LIST_PREPOSITIONS,
  NON_ADDING_VERBS,
];

/** The "to" of "to do" and of "want to make" is not a preposition. */
function isPreposition(normalizedWords, index) {
  const nextWord = normalizedWords[index + 1];
  const isInfinitive = normalizedWords[index] === 'to' && LIST_MANAGEMENT_VERBS.has(nextWord);
  const isAfterPosition =
    normalizedWords[index] === 'of' && LIST_POSITION_WORDS.has(normalizedWords[index - 1]);
  const isForOwner = normalizedWords[index] === 'for' && nextWord === 'my';
  return (
    (LIST_PREPOSITIONS.has(normalizedWords[index]) && !isInfinitive) ||
    isAfterPosition ||
    isForOwner
  );
}

function findPrepositionIndex(normalizedWords, nounIndex) {
  const indexes = [];
  const firstIndex = Math.max(0, nounIndex - MAX_LIST_NAME_WORD_COUNT);
  for (let index = firstIndex; index < nounIndex; index += 1) {
    if (isPreposition(normalizedWords, index)) {
      indexes.push(index);
    }
  }
  return (
    indexes.findLast((index) => DETERMINERS.has(normalizedWords[index + 1])) ?? indexes.at(-1) ?? -1
  );
}

/** "Guest list" and "price list holder" are items: no other word in them belongs to a request. */
function isItemName(normalizedWords, nounIndex) {
  const isRequestWord = (word) => REQUEST_WORD_SETS.some((wordSet) => wordSet.has(word));
  const isQualified = nounIndex > 0 && !TITLE_WORDS.has(normalizedWords[nounIndex - 1]);
  return (
    isQualified &&
    normalizedWords.length <= MAX_ITEM_NAME_WORD_COUNT &&
    !normalizedWords.some(isRequestWord)
  );
}

/** "To my basket" names a list, and "laundry basket" names an item. */
function isListNoun(normalizedWords, index) {
  const isVerb =
    index === 0 &&
    normalizedWords.some((word, next) => word === 'on' && normalizedWords[next + 1] === 'my');
  if (isVerb) {
    return false;
  }
  if (!AMBIGUOUS_LIST_NOUNS.has(normalizedWords[index])) {
    return LIST_NOUNS.has(normalizedWords[index]) && !isItemName(normalizedWords, index);
  }
  // In "when I go to the shop, get milk", the noun is a location.
  if (normalizedWords[index] === 'shop' && normalizedWords[index - 1] === 'the') {
    return false;
  }
  const followsPreposition = [1, 2, 3].some((offset) =>
    isPreposition(normalizedWords, index - offset),
  );
  const followsVerb = [1, 2].some((offset) =>
    LIST_EDITING_VERBS.has(normalizedWords[index - offset]),
  );
  return (
    (followsPreposition || followsVerb) &&
    !normalizedWords.slice(index + 1, index + 4).includes('list')
  );
}

/**
 * Finds the words that name a list, such as "to my grocery list", in normalized words. Returns
 * `{ prepositionIndex, nounIndex, isTaskList }` or null. `prepositionIndex` can be -1.
 */
export function findListReference(normalizedWords) {
  const nounIndex = normalizedWords.findIndex((word, index) => isListNoun(normalizedWords, index));
  if (nounIndex < 0) {
    return null;
  }
  const isTaskList =
    TASK_LIST_WORDS.has(normalizedWords[nounIndex - 1]) ||
    TASK_LIST_WORDS.has(normalizedWords[nounIndex]);
  return {
    prepositionIndex: findPrepositionIndex(normalizedWords, nounIndex),
    nounIndex,
    isTaskList,
  };
}
