import { findCatalogEntry } from '@tallybag/common';

import { findListReference } from './findListReference.js';
import { findRequestStart } from './findRequestStart.js';
import { foldWord, matchPhrase, matchPhraseBefore, splitWords } from '../words/matchWords.js';
import { readTokens } from '../phrases/readTokens.js';
import {
  ADDING_VERBS,
  ADDITION_OPENERS,
  CLOSING_FILLERS,
  CONNECTOR_PHRASES,
  INSERTION_VERBS,
  ITEM_OPENINGS,
  LIST_CLOSING_FILLERS,
  LIST_CONTENT_OPENERS,
  LIST_NAME_OPENERS,
  LIST_REQUEST_OPENERS,
  NON_ADDING_VERBS,
  OPENING_FILLERS,
  PLACEHOLDER_PHRASES,
  REMINDER_OPENERS,
  REMOVING_VERBS,
  REQUEST_OPENERS,
} from '../words/requestWords.js';
import { TIME_PHRASES } from '../words/timePhrases.js';

/** "Robin, add milk to my list": the verb can follow a name and a comma. */
const MAX_ADDRESS_WORD_COUNT = 2;
const ITEM_OPENERS = new Set([...REMINDER_OPENERS, ...REQUEST_OPENERS]);
const LIST_ITEM_OPENERS = new Set([...ITEM_OPENERS, ...LIST_REQUEST_OPENERS]);
const REQUEST_CLOSERS = new Set([...CLOSING_FILLERS, ...TIME_PHRASES, 'left']);
const TASK_CLOSERS = new Set([...CLOSING_FILLERS, ...LIST_CLOSING_FILLERS]);
const LIST_ITEM_CLOSERS = new Set([...REQUEST_CLOSERS, ...LIST_CLOSING_FILLERS]);
const NO_REQUEST = { text: '', isRequest: false, isTask: false };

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

/** Returns `{ index, isRequest }`, where `index` is the first word after a request's opening. */
function skipOpening(sentence, reference) {
  const { keys } = sentence;
  const openers = reference ? LIST_ITEM_OPENERS : ITEM_OPENERS;
  const opening = skipOpeners(keys, 0, openers);
  const { index } = opening;
  const isQuestion = reference !== null && NON_ADDING_VERBS.has(keys[index]);
  if (opening.isRequest || isQuestion || startsProductName(keys, index)) {
    return opening;
  }
  const isBeforeList = index + 1 < reference?.prepositionIndex;
  if (isBeforeList && INSERTION_VERBS.has(keys[index]) && keys[index + 1] !== 'and') {
    return { index: index + 1, isRequest: true };
  }
  const verb = findRequestStart(sentence, {
    startIndex: index,
    hasListReference: reference !== null,
  });
  if (!verb || verb.index > reference?.nounIndex) {
    return opening;
  }
  const verbEndIndex = verb.index + verb.length;
  const nextIndex = keys[verbEndIndex] === 'to' && !reference ? verbEndIndex + 1 : verbEndIndex;
  return { index: skipOpeners(keys, nextIndex, openers).index, isRequest: true };
}

/** Returns the words in the range as text, without closing words such as "please". */
function joinRange({ words, keys }, startIndex, endIndex, closers) {
  // An emoji has an empty key, and can follow the closing words.
  const endsWithEmoji = keys[endIndex - 1] === '';
  const hasCloserBeforeEmoji = endsWithEmoji && matchPhraseBefore(keys, closers, endIndex - 1) > 0;
  let index = hasCloserBeforeEmoji ? endIndex - 1 : endIndex;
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
function readItemsBeforeList(sentence, { prepositionIndex, nounIndex }, startIndex) {
  const { keys } = sentence;
  const verbIndex = keys.slice(0, MAX_ADDRESS_WORD_COUNT + 1).indexOf('add');
  const text = readItemsInRange(sentence, Math.max(startIndex, verbIndex), prepositionIndex);
  const isContinued = matchPhrase(keys, CONNECTOR_PHRASES, nounIndex + 1) > 0;
  if (isContinued) {
    return `${text}, ${readItemsInRange(sentence, nounIndex + 1)}`;
  }
  // "Add an item to my list: [cheese]".
  const isPlaceholder =
    text === '' || PLACEHOLDER_PHRASES.has(text.toLowerCase().replace(/^an? /, ''));
  return isPlaceholder ? readItemsAfterList(sentence, { prepositionIndex, nounIndex }) : text;
}

/** "A list for milk and bread" names items, and "a list for school supplies" names the list. */
function areSeveralItems(words) {
  const tokens = readTokens(words.join(' '));
  const isEnumeration = tokens.every(({ type }) => type !== 'unknown' && type !== 'link');
  const hasConnector = tokens.some(({ type }) => type === 'connector');
  return isEnumeration && hasConnector && tokens.filter(({ entry }) => entry).length > 1;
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
  if ((nextKey === 'for' || nextKey === 'of') && areSeveralItems(words.slice(nounIndex + 2))) {
    return readItemsInRange(sentence, nounIndex + 2);
  }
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
    return joinRange(sentence, index + 1, prepositionIndex, TASK_CLOSERS);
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
  const { index, isRequest } = skipOpening(sentence, reference);
  if (index > 0 && findCatalogEntry(text)) {
    return { text, isRequest: false, isTask: false };
  }
  if (!isRequest && (reference ? NON_ADDING_VERBS : REMOVING_VERBS).has(keys[index])) {
    const additionIndex = keys.findIndex((key, start) =>
      matchPhrase(keys, ADDITION_OPENERS, start),
    );
    if (additionIndex >= 0) {
      return readRequest(sentence.words.slice(additionIndex + 1).join(' '));
    }
    if (reference) {
      return NO_REQUEST;
    }
  }
  if (!reference) {
    const closers = isRequest ? REQUEST_CLOSERS : CLOSING_FILLERS;
    return { text: joinRange(sentence, index, keys.length, closers), isRequest, isTask: false };
  }
  const task = reference.isTaskList ? readTask(text) : text;
  if (task !== text && task !== '') {
    return { text: task, isRequest: true, isTask: true };
  }
  const itemText =
    reference.prepositionIndex > index
      ? readItemsBeforeList(sentence, reference, index)
      : readItemsAfterList(sentence, reference);
  return { text: itemText, isRequest: isRequest || itemText !== '', isTask: false };
}
