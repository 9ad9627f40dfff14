import { findCatalogEntry } from '@tallybag/common';

import { findListReference } from './findListReference.js';
import { findRequestStart } from './findRequestStart.js';
import { matchPhrase, matchPhraseBefore, normalizeWord, splitWords } from '../words/matchWords.js';
import { readTokens } from '../phrases/readTokens.js';
import {
  ADDING_VERBS,
  ADDITION_PREFIXES,
  CONNECTOR_PHRASES,
  FILLER_PREFIXES,
  FILLER_SUFFIXES,
  INSERTION_VERBS,
  LIST_CONTENT_PREFIXES,
  LIST_FILLER_SUFFIXES,
  LIST_NAME_PREFIXES,
  LIST_REQUEST_PREFIXES,
  NON_ADDING_VERBS,
  PLACEHOLDER_PHRASES,
  PRODUCT_NAME_PREFIXES,
  REMINDER_PREFIXES,
  REMOVING_VERBS,
  REQUEST_PREFIXES,
} from '../words/requestWords.js';
import { TIME_PHRASES } from '../words/timePhrases.js';

/** "Robin, add milk to my list": the verb can follow a name and a comma. */
const MAX_VOCATIVE_WORD_COUNT = 2;
const ITEM_PREFIXES = new Set([...REMINDER_PREFIXES, ...REQUEST_PREFIXES]);
const LIST_ITEM_PREFIXES = new Set([...ITEM_PREFIXES, ...LIST_REQUEST_PREFIXES]);
const REQUEST_SUFFIXES = new Set([...FILLER_SUFFIXES, ...TIME_PHRASES, 'left']);
const TASK_SUFFIXES = new Set([...FILLER_SUFFIXES, ...LIST_FILLER_SUFFIXES]);
const LIST_ITEM_SUFFIXES = new Set([...REQUEST_SUFFIXES, ...LIST_FILLER_SUFFIXES]);
const NO_REQUEST = { text: '', isRequest: false, isTask: false };

/** Returns whether a product such as "order forms" or "get well card" starts at `index`. */
function startsProductName(normalizedWords, index) {
  const isCatalogName = (length) =>
    index + length <= normalizedWords.length &&
    findCatalogEntry(normalizedWords.slice(index, index + length).join(' '));
  return (
    matchPhrase(normalizedWords, PRODUCT_NAME_PREFIXES, index) > 0 || [2, 3].some(isCatalogName)
  );
}

/** Skips "hey, can you please" and any of `prefixes`. Returns `{ index, isRequest }`. */
function skipPrefixes(normalizedWords, startIndex, prefixes) {
  let index = startIndex;
  let isRequest = false;
  while (index < normalizedWords.length) {
    const prefixLength = matchPhrase(normalizedWords, prefixes, index);
    const length = Math.max(prefixLength, matchPhrase(normalizedWords, FILLER_PREFIXES, index));
    if (length === 0 || startsProductName(normalizedWords, index)) {
      break;
    }
    isRequest ||= prefixLength > 0;
    index += length;
  }
  return { index, isRequest };
}

/** Returns `{ index, isRequest }`, where `index` is the first word after the request prefix. */
function skipRequestPrefix(sentence, reference) {
  const { normalizedWords } = sentence;
  const prefixes = reference ? LIST_ITEM_PREFIXES : ITEM_PREFIXES;
  const prefixMatch = skipPrefixes(normalizedWords, 0, prefixes);
  const { index } = prefixMatch;
  const isQuestion = reference !== null && NON_ADDING_VERBS.has(normalizedWords[index]);
  if (prefixMatch.isRequest || isQuestion || startsProductName(normalizedWords, index)) {
    return prefixMatch;
  }
  const isBeforeList = index + 1 < reference?.prepositionIndex;
  if (
    isBeforeList &&
    INSERTION_VERBS.has(normalizedWords[index]) &&
    normalizedWords[index + 1] !== 'and'
  ) {
    return { index: index + 1, isRequest: true };
  }
  const verb = findRequestStart(sentence, {
    startIndex: index,
    hasListReference: reference !== null,
  });
  if (!verb || verb.index > reference?.nounIndex) {
    return prefixMatch;
  }
  const verbEndIndex = verb.index + verb.length;
  const nextIndex =
    normalizedWords[verbEndIndex] === 'to' && !reference ? verbEndIndex + 1 : verbEndIndex;
  return { index: skipPrefixes(normalizedWords, nextIndex, prefixes).index, isRequest: true };
}

/** Returns the words in the range as text, without `suffixes` such as "please". */
function joinRange({ words, normalizedWords }, startIndex, endIndex, suffixes) {
  // An emoji normalizes to an empty string, and can follow the suffix.
  const endsWithEmoji = normalizedWords[endIndex - 1] === '';
  const hasSuffixBeforeEmoji =
    endsWithEmoji && matchPhraseBefore(normalizedWords, suffixes, endIndex - 1) > 0;
  let index = hasSuffixBeforeEmoji ? endIndex - 1 : endIndex;
  let length = matchPhraseBefore(normalizedWords, suffixes, index);
  while (length > 0 && index - length >= startIndex) {
    index -= length;
    length = matchPhraseBefore(normalizedWords, suffixes, index);
  }
  return words.slice(startIndex, index).join(' ');
}

function readItemsInRange(sentence, startIndex, endIndex = sentence.normalizedWords.length) {
  const { index } = skipPrefixes(sentence.normalizedWords, startIndex, LIST_ITEM_PREFIXES);
  return joinRange(sentence, index, endIndex, LIST_ITEM_SUFFIXES);
}

/** Reads "add [milk] to my list and [eggs]". */
function readItemsBeforeList(sentence, { prepositionIndex, nounIndex }, startIndex) {
  const { normalizedWords } = sentence;
  const verbIndex = normalizedWords.slice(0, MAX_VOCATIVE_WORD_COUNT + 1).indexOf('add');
  const text = readItemsInRange(sentence, Math.max(startIndex, verbIndex), prepositionIndex);
  const isContinued = matchPhrase(normalizedWords, CONNECTOR_PHRASES, nounIndex + 1) > 0;
  if (isContinued) {
    return `${text}, ${readItemsInRange(sentence, nounIndex + 1)}`;
  }
  // "Add an item to my list: [cheese]".
  const isPlaceholder =
    text === '' || PLACEHOLDER_PHRASES.has(text.toLowerCase().replace(/^an? /, ''));
  return isPlaceholder ? readItemsAfterList(sentence, { prepositionIndex, nounIndex }) : text;
}

/** "A list for milk and bread" names items, and "a list for school supplies" names the list. */
function isItemEnumeration(words) {
  const tokens = readTokens(words.join(' '));
  const isEnumeration = tokens.every(({ type }) => type !== 'unknown' && type !== 'link');
  const hasConnector = tokens.some(({ type }) => type === 'connector');
  return isEnumeration && hasConnector && tokens.filter(({ entry }) => entry).length > 1;
}

/** Reads "update my list with [milk]" and "add to my list [milk]". */
function readItemsAfterList(sentence, { prepositionIndex, nounIndex }) {
  const { words, normalizedWords } = sentence;
  for (let index = nounIndex + 1; index < normalizedWords.length; index += 1) {
    const prefixLength = matchPhrase(normalizedWords, LIST_CONTENT_PREFIXES, index);
    if (prefixLength > 0) {
      return readItemsInRange(sentence, index + prefixLength);
    }
  }
  const nextWord = normalizedWords[nounIndex + 1] ?? '';
  if ((nextWord === 'for' || nextWord === 'of') && isItemEnumeration(words.slice(nounIndex + 2))) {
    return readItemsInRange(sentence, nounIndex + 2);
  }
  const startsItems =
    /[:,]$/.test(words[nounIndex]) ||
    findCatalogEntry(nextWord) !== null ||
    ((prepositionIndex >= 0 || normalizedWords[0] === 'add') && !LIST_NAME_PREFIXES.has(nextWord));
  const startIndex = nounIndex + (nextWord === 'to' ? 2 : 1);
  return startsItems ? readItemsInRange(sentence, startIndex) : '';
}

function splitSentence(text) {
  const words = splitWords(text);
  return { words, normalizedWords: words.map(normalizeWord) };
}

/** Returns the task in "remind me to [call Ana]" or "add [call Ana] to my list", else `text`. */
export function readTask(text) {
  const sentence = splitSentence(text);
  const { index, isRequest } = skipPrefixes(sentence.normalizedWords, 0, REMINDER_PREFIXES);
  const prepositionIndex = findListReference(sentence.normalizedWords)?.prepositionIndex ?? -1;
  if (ADDING_VERBS.has(sentence.normalizedWords[index]) && prepositionIndex > index) {
    return joinRange(sentence, index + 1, prepositionIndex, TASK_SUFFIXES);
  }
  return isRequest ? sentence.words.slice(index).join(' ') : text;
}

/**
 * Removes the prefix and suffix of a request from its items: "please add [milk] to my list".
 * Returns `{ text, isRequest, isTask }`, where `text` is empty when no item is named.
 */
export function readRequest(text) {
  const sentence = splitSentence(text);
  const { normalizedWords } = sentence;
  const reference = findListReference(normalizedWords);
  const { index, isRequest } = skipRequestPrefix(sentence, reference);
  if (index > 0 && findCatalogEntry(text)) {
    return { text, isRequest: false, isTask: false };
  }
  if (!isRequest && (reference ? NON_ADDING_VERBS : REMOVING_VERBS).has(normalizedWords[index])) {
    const additionIndex = normalizedWords.findIndex((word, start) =>
      matchPhrase(normalizedWords, ADDITION_PREFIXES, start),
    );
    if (additionIndex >= 0) {
      return readRequest(sentence.words.slice(additionIndex + 1).join(' '));
    }
    if (reference) {
      return NO_REQUEST;
    }
  }
  if (!reference) {
    const suffixes = isRequest ? REQUEST_SUFFIXES : FILLER_SUFFIXES;
    return {
      text: joinRange(sentence, index, normalizedWords.length, suffixes),
      isRequest,
      isTask: false,
    };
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
