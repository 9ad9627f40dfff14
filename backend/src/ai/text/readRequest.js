import { findCatalogEntry } from '@tallybag/common';

import { findListReference } from './findListReference.js';
import { foldWord, matchPhrase, matchPhraseBefore, splitWords } from './matchWords.js';
import {
  ADDING_VERBS,
  ADDITION_OPENERS,
  CLOSING_FILLERS,
  CONNECTOR_PHRASES,
  ITEM_OPENINGS,
  LIST_CLOSING_FILLERS,
  LIST_CONTENT_OPENERS,
  LIST_NAME_OPENERS,
  LIST_REQUEST_OPENERS,
  NON_ADDING_VERBS,
  OPENING_FILLERS,
  REMINDER_OPENERS,
  REQUEST_OPENERS,
} from './words/requestWords.js';

/** "Assistant, add milk": the verb can follow a name that no word list holds. */
const MAX_ADDRESS_WORD_COUNT = 2;
const ITEM_OPENERS = new Set([...REMINDER_OPENERS, ...REQUEST_OPENERS]);
const LIST_ITEM_OPENERS = new Set([...ITEM_OPENERS, ...LIST_REQUEST_OPENERS]);
const LIST_ITEM_CLOSERS = new Set([...CLOSING_FILLERS, ...LIST_CLOSING_FILLERS]);

/** Returns whether a product such as "order forms" or "get well card" starts at `index`. */
function startsProductName(keys, index) {
  const isCatalogName = (length) =>
    index + length <= keys.length && findCatalogEntry(keys.slice(index, index + length).join(' '));
  return matchPhrase(keys, ITEM_OPENINGS, index) > 0 || [2, 3].some(isCatalogName);
}

/** Skips "hey, can you please" and any of `openers`. Returns `{ index, isRequest }`. */
function skipOpeners(keys, startIndex, openers) {
  let index = startIndex;
  let isRequest = false;
  while (index < keys.length) {
    const openerLength = matchPhrase(keys, openers, index);
    const length = Math.max(openerLength, matchPhrase(keys, OPENING_FILLERS, index));
    if (length === 0 || startsProductName(keys, index)) {
      break;
    }
    isRequest ||= openerLength > 0;
    index += length;
  }
  return { index, isRequest };
}

/** Returns the words in the range as text, without closing words such as "please". */
function joinRange({ words, keys }, startIndex, endIndex, closers) {
  let index = endIndex;
  let length = matchPhraseBefore(keys, closers, index);
  while (length > 0 && index - length >= startIndex) {
    index -= length;
    length = matchPhraseBefore(keys, closers, index);
  }
  return words.slice(startIndex, index).join(' ');
}

function readItemsInRange(sentence, startIndex, endIndex = sentence.keys.length) {
  const { index } = skipOpeners(sentence.keys, startIndex, LIST_ITEM_OPENERS);
  return joinRange(sentence, index, endIndex, LIST_ITEM_CLOSERS);
}

/** Reads "add [milk] to my list and [eggs]". */
function readItemsBeforeList(sentence, { prepositionIndex, nounIndex }) {
  const { keys } = sentence;
  const verbIndex = keys.slice(0, MAX_ADDRESS_WORD_COUNT + 1).indexOf('add');
  const text = readItemsInRange(sentence, Math.max(0, verbIndex), prepositionIndex);
  const isContinued = matchPhrase(keys, CONNECTOR_PHRASES, nounIndex + 1) > 0;
  return isContinued ? `${text}, ${readItemsInRange(sentence, nounIndex + 1)}` : text;
}

/** Reads "update my list with [milk]" and "add to my list [milk]". */
function readItemsAfterList(sentence, { prepositionIndex, nounIndex }) {
  const { words, keys } = sentence;
  for (let index = nounIndex + 1; index < keys.length; index += 1) {
    const openerLength = matchPhrase(keys, LIST_CONTENT_OPENERS, index);
    if (openerLength > 0) {
      return readItemsInRange(sentence, index + openerLength);
    }
  }
  const nextKey = keys[nounIndex + 1] ?? '';
  const startsItems =
    /[:,]$/.test(words[nounIndex]) ||
    findCatalogEntry(nextKey) !== null ||
    ((prepositionIndex >= 0 || keys[0] === 'add') && !LIST_NAME_OPENERS.has(nextKey));
  const startIndex = nounIndex + (nextKey === 'to' ? 2 : 1);
  return startsItems ? readItemsInRange(sentence, startIndex) : '';
}

function splitSentence(text) {
  const words = splitWords(text);
  return { words, keys: words.map(foldWord) };
}

/** Returns the task in "remind me to [call Ana]" or "add [call Ana] to my list", else `text`. */
export function readTask(text) {
  const sentence = splitSentence(text);
  const { index, isRequest } = skipOpeners(sentence.keys, 0, REMINDER_OPENERS);
  const prepositionIndex = findListReference(sentence.keys)?.prepositionIndex ?? -1;
  if (ADDING_VERBS.has(sentence.keys[index]) && prepositionIndex > index) {
    return joinRange(sentence, index + 1, prepositionIndex, LIST_ITEM_CLOSERS);
  }
  return isRequest ? sentence.words.slice(index).join(' ') : text;
}

/**
 * Removes the wording of a request from around its items: "please add [milk] to my list".
 * Returns `{ text, isRequest, isTask }`, where `text` is empty when no item is named.
 */
export function readRequest(text) {
  const sentence = splitSentence(text);
  const { keys } = sentence;
  const reference = findListReference(keys);
  const { index, isRequest } = skipOpeners(keys, 0, reference ? LIST_ITEM_OPENERS : ITEM_OPENERS);
  if (index > 0 && findCatalogEntry(text)) {
    return { text, isRequest: false, isTask: false };
  }
  if (!reference) {
    return {
      text: joinRange(sentence, index, keys.length, CLOSING_FILLERS),
      isRequest,
      isTask: false,
    };
  }
  if (NON_ADDING_VERBS.has(keys[index]) && !isRequest) {
    const additionIndex = keys.findIndex((key, start) =>
      matchPhrase(keys, ADDITION_OPENERS, start),
    );
    const addition = sentence.words.slice(additionIndex + 1).join(' ');
    return additionIndex < 0
      ? { text: '', isRequest: false, isTask: false }
      : readRequest(addition);
  }
  const task = reference.isTaskList ? readTask(text) : text;
  if (task !== text && task !== '') {
    return { text: task, isRequest: true, isTask: true };
  }
  const readItems = reference.prepositionIndex > index ? readItemsBeforeList : readItemsAfterList;
  const itemText = readItems(sentence, reference);
  return { text: itemText, isRequest: isRequest || itemText !== '', isTask: false };
}
