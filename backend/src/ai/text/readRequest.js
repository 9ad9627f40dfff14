import { findCatalogEntry } from '@tallybag/common';

import { foldWord, matchPhrase, matchPhraseBefore, splitWords } from './matchWords.js';
import {
  CLOSING_FILLERS,
  DETERMINERS,
  LIST_CONTENT_OPENERS,
  LIST_NOUNS,
  LIST_PREPOSITIONS,
  NON_ADDING_VERBS,
  OPENING_FILLERS,
  REMINDER_OPENERS,
  REQUEST_OPENERS,
} from './words/requestWords.js';

const MAX_LIST_NAME_WORD_COUNT = 6;
const MAX_PRODUCT_WORD_COUNT = 3;

/** Returns whether a product such as "get well card" starts at `index`. */
function startsProductName(keys, index) {
  for (let length = 2; length <= MAX_PRODUCT_WORD_COUNT; length += 1) {
    const isInRange = index + length <= keys.length;
    if (isInRange && findCatalogEntry(keys.slice(index, index + length).join(' '))) {
      return true;
    }
  }
  return keys[index + 1] === 'of' && keys[index] === 'pack';
}

/** Skips "hey, can you please get". Returns `{ index, isRequest }`. */
function skipOpeners(keys, startIndex, requestOpeners) {
  let index = startIndex;
  let isRequest = false;
  while (index < keys.length) {
    const fillerLength = keys[index] === '' ? 0 : matchPhrase(keys, OPENING_FILLERS, index);
    const requestLength = Math.max(
      matchPhrase(keys, REMINDER_OPENERS, index),
      matchPhrase(keys, requestOpeners, index),
    );
    const length = Math.max(fillerLength, requestLength);
    if (length === 0 || startsProductName(keys, index)) {
      break;
    }
    isRequest ||= requestLength > 0;
    index += length;
  }
  return { index, isRequest };
}

function skipClosers(keys, startIndex, endIndex) {
  let index = endIndex;
  let length = matchPhraseBefore(keys, CLOSING_FILLERS, index);
  while (length > 0 && index - length >= startIndex) {
    index -= length;
    length = matchPhraseBefore(keys, CLOSING_FILLERS, index);
  }
  return index;
}

/** Returns the index of the preposition of "to my to do list", or -1. */
function findListPreposition(keys, nounIndex) {
  const indexes = [];
  for (let index = Math.max(0, nounIndex - MAX_LIST_NAME_WORD_COUNT); index < nounIndex; index++) {
    const isToDo = keys[index] === 'to' && keys[index + 1] === 'do';
    const isVerb = keys[index] === 'to' && matchPhrase(keys, LIST_VERBS, index + 1) > 0;
    if (LIST_PREPOSITIONS.has(keys[index]) && !isToDo && !isVerb) {
      indexes.push(index);
    }
  }
  return indexes.findLast((index) => DETERMINERS.has(keys[index + 1])) ?? indexes.at(-1) ?? -1;
}

const LIST_VERBS = new Set('make create start open update begin set build see have'.split(' '));

/** Returns the index of the noun that names the list, or -1. "Laundry basket" is an item. */
function findListNoun(keys) {
  return keys.findIndex((key, index) => {
    const isAlsoProduct = key === 'cart' || key === 'basket' || key === 'groceries';
    const isReference = !isAlsoProduct || findListPreposition(keys, index) >= 0;
    return LIST_NOUNS.has(key) && isReference;
  });
}

/** Returns the range of the words that name items, in a sentence that mentions a list. */
function findItemRange({ words, keys, nounIndex, startIndex }) {
  const emptyRange = [keys.length, keys.length];
  if (NON_ADDING_VERBS.has(keys[startIndex]) && !startsProductName(keys, startIndex)) {
    return emptyRange;
  }
  const prepositionIndex = findListPreposition(keys, nounIndex);
  if (prepositionIndex > startIndex) {
    return [startIndex, prepositionIndex];
  }
  if (/[:,]$/.test(words[nounIndex])) {
    return [nounIndex + 1, keys.length];
  }
  for (let index = nounIndex + 1; index < keys.length; index += 1) {
    const openerLength = matchPhrase(keys, LIST_CONTENT_OPENERS, index);
    if (openerLength > 0) {
      return [index + openerLength, keys.length];
    }
  }
  const nextIndex = skipOpeners(keys, nounIndex + 1, REQUEST_OPENERS).index;
  const isListName = /^(?:of|for|called|named|titled|to|in|on|from)$/.test(keys[nextIndex] ?? '');
  const hasItems = prepositionIndex >= 0 || findCatalogEntry(keys[nextIndex] ?? '') !== null;
  return hasItems && !isListName ? [nextIndex, keys.length] : emptyRange;
}

/**
 * Removes the wording of a request around its items: "please add [milk] to my list".
 * Returns `{ text, isRequest, hasListName, isTask }`. `text` is empty when no item is named.
 */
export function readRequest(sentence) {
  const words = splitWords(sentence);
  const keys = words.map(foldWord);
  const opening = skipOpeners(keys, 0, REQUEST_OPENERS);
  const nounIndex = findListNoun(keys);
  const hasListName = nounIndex >= 0;
  const [rangeStart, rangeEnd] = hasListName
    ? findItemRange({ words, keys, nounIndex, startIndex: opening.index })
    : [opening.index, keys.length];
  const startIndex =
    rangeStart > opening.index ? skipOpeners(keys, rangeStart, REQUEST_OPENERS).index : rangeStart;
  const text = words.slice(startIndex, skipClosers(keys, startIndex, rangeEnd)).join(' ');
  const isTask =
    hasListName && /^(?:do|to-do|todo|tasks?|chores?)$/.test(keys[nounIndex - 1] ?? '');

  // "Add milk to the list and also eggs" continues after the name of the list.
  const continues =
    hasListName && rangeEnd < nounIndex && /^(?:and|also|plus)$/.test(keys[nounIndex + 1] ?? '');
  const remainder = continues ? words.slice(nounIndex + 2).join(' ') : '';
  return {
    text,
    remainder,
    isRequest: opening.isRequest || (hasListName && text !== ''),
    hasListName,
    isTask,
  };
}

/** Returns the task in "remind me to call Ana" or "add call Ana to my list", else `line`. */
export function readTask(line) {
  const words = splitWords(line);
  const keys = words.map(foldWord);
  const opening = skipOpeners(keys, 0, new Set());
  const nounIndex = findListNoun(keys);
  const prepositionIndex = nounIndex < 0 ? -1 : findListPreposition(keys, nounIndex);
  if (/^(?:add|put)$/.test(keys[opening.index] ?? '') && prepositionIndex > opening.index) {
    return words.slice(opening.index + 1, prepositionIndex).join(' ');
  }
  return opening.isRequest ? words.slice(opening.index).join(' ') : line;
}
