import { TITLE_WORDS } from '../words/headingWords.js';
import {
  ADDING_VERBS,
  AMBIGUOUS_LIST_NOUNS,
  DETERMINERS,
  LIST_MANAGEMENT_VERBS,
  LIST_NOUNS,
  LIST_OPENING_VERBS,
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
function isPreposition(keys, index) {
  const nextKey = keys[index + 1];
  const isInfinitive = keys[index] === 'to' && LIST_MANAGEMENT_VERBS.has(nextKey);
  const isAfterPosition = keys[index] === 'of' && LIST_POSITION_WORDS.has(keys[index - 1]);
  const isForOwner = keys[index] === 'for' && nextKey === 'my';
  return (LIST_PREPOSITIONS.has(keys[index]) && !isInfinitive) || isAfterPosition || isForOwner;
}

function findPrepositionIndex(keys, nounIndex) {
  const indexes = [];
  const firstIndex = Math.max(0, nounIndex - MAX_LIST_NAME_WORD_COUNT);
  for (let index = firstIndex; index < nounIndex; index += 1) {
    if (isPreposition(keys, index)) {
      indexes.push(index);
    }
  }
  return indexes.findLast((index) => DETERMINERS.has(keys[index + 1])) ?? indexes.at(-1) ?? -1;
}

/** "Guest list" and "price list holder" are items: no other word in them belongs to a request. */
function isItemName(keys, nounIndex) {
  const isRequestWord = (key) => REQUEST_WORD_SETS.some((wordSet) => wordSet.has(key));
  const isQualified = nounIndex > 0 && !TITLE_WORDS.has(keys[nounIndex - 1]);
  return isQualified && keys.length <= MAX_ITEM_NAME_WORD_COUNT && !keys.some(isRequestWord);
}

/** "To my basket" names a list, and "laundry basket" names an item. */
function isListNoun(keys, index) {
  const isVerb = index === 0 && keys.some((key, next) => key === 'on' && keys[next + 1] === 'my');
  if (isVerb) {
    return false;
  }
  if (!AMBIGUOUS_LIST_NOUNS.has(keys[index])) {
    return LIST_NOUNS.has(keys[index]) && !isItemName(keys, index);
  }
  // In "when I go to the shop, get milk", the noun is a place.
  if (keys[index] === 'shop' && keys[index - 1] === 'the') {
    return false;
  }
  const followsPreposition = [1, 2, 3].some((offset) => isPreposition(keys, index - offset));
  const followsVerb = [1, 2].some((offset) => LIST_OPENING_VERBS.has(keys[index - offset]));
  return (followsPreposition || followsVerb) && !keys.slice(index + 1, index + 4).includes('list');
}

/**
 * Finds the words that name a list, such as "to my grocery list", in folded words. Returns
 * `{ prepositionIndex, nounIndex, isTaskList }` or null. `prepositionIndex` can be -1.
 */
export function findListReference(keys) {
  const nounIndex = keys.findIndex((key, index) => isListNoun(keys, index));
  if (nounIndex < 0) {
    return null;
  }
  const isTaskList =
    TASK_LIST_WORDS.has(keys[nounIndex - 1]) || TASK_LIST_WORDS.has(keys[nounIndex]);
  return { prepositionIndex: findPrepositionIndex(keys, nounIndex), nounIndex, isTaskList };
}
