import { findCatalogEntry, matchPhrase, splitNormalizedWords } from '@tallybag/common';

import { TASK_PREFIXES, VERBS } from '../../speech/grammar/taskPhrases.js';
import { getLabel, isCatalogProduct } from '../lines/lineTraits.js';
import { FILLER_PREFIXES } from '../words/requestWords.js';

// The speech grammar starts every task with one of these, or with a task from the catalog.
const TASK_START_PHRASES = new Set([...TASK_PREFIXES, ...VERBS].map(getLabel));
const REQUEST_WORDING = new Set([...FILLER_PREFIXES, ...TASK_PREFIXES.map(getLabel)]);
const REQUEST_PREAMBLE =
  /^(?:before|when|if|while) you [\w ]{1,30},? (?=(?:can|could) you )|^[^:]{0,30}\bthings?\b[^:]{0,30}: /i;
/** The day in "tomorrow I need to call Ana" goes after the request, where it stays with a task. */
const LEADING_DAY =
  /(?<=^|^h\w+ \w+, )(today|tomorrow|tonight|(?:on|by|before) \w+day),? ((?:i|i.d|we|can|could|please|remind) .+?)[.!?]?(?=,| and |$)/i;
const LIST_ADDITION =
  /^(?:add|put|include|write) (.+?) (?:to|on|in) (?:(?:(?:my|the|our) [\w -]{0,20})?list|my (?:to.?dos|tasks|reminders))\b(?: please)?/i;
const SEPARATOR = /([,;]? (?:and then|and after that|then) |[,;] (?:and also |and |also )?| and )/i;

export function startsTask(text) {
  const isCatalogTask = findCatalogEntry(text)?.categoryId === 'tasks';
  return isCatalogTask || matchPhrase(splitNormalizedWords(text), TASK_START_PHRASES) > 0;
}

/** Returns the task in "can you [call Ana]?" or "add [call Ana] to my list", else `text`. */
function readTask(sentence) {
  const text = sentence.replace(REQUEST_PREAMBLE, '');
  const words = text.split(' ');
  const length = matchPhrase(splitNormalizedWords(text), REQUEST_WORDING);
  const rest = words.slice(length).join(' ');
  if (length > 0 && rest !== '' && !/^make sure/i.test(text)) {
    const task = readTask(rest.replace(/(?:,? please)?[?!.]*$/i, ''));
    return startsTask(task) || task !== rest || words[length - 1] === 'to' ? task : text;
  }
  return text.replace(LIST_ADDITION, '$1');
}

/**
 * Splits a sentence at each comma or "then" before another task: "call mum, pay rent". A request
 * also splits at "and": "can you call mum and pay rent". "Buy milk, eggs and bread" is one task.
 */
export function splitTasks(text) {
  const parts = text.replace(LEADING_DAY, '$2 $1').split(SEPARATOR);
  const isNounList = /^\p{L}+(?:, [^,]{1,20}){2,}$/u.test(text) && readTask(text) === text;
  const tasks = [parts[0]];
  let isRequest = false;
  for (let index = 1; index < parts.length; index += 2) {
    const [separator, part] = [parts[index], parts[index + 1]];
    const previousTask = readTask(tasks.at(-1));
    isRequest ||= previousTask !== tasks.at(-1);
    // "Wash and fold the sheets" and "buy bread and water bottles" are one task each.
    const isOwnTask = isRequest && !TASK_START_PHRASES.has(previousTask) && !isCatalogProduct(part);
    const canSplit = separator !== ' and ' || isOwnTask;
    const followsWording = REQUEST_WORDING.has(getLabel(tasks.at(-1)));
    const isNewTask = canSplit && !followsWording && (isNounList || startsTask(readTask(part)));
    tasks.push(isNewTask ? part : tasks.pop() + separator + part);
  }
  return tasks.map(readTask).map((task) => (isRequest ? task.replace(/[?!.]$/, '') : task));
}
