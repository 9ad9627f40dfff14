import {
  findCatalogEntry,
  matchPhrase,
  normalizeWord,
  splitNormalizedWords,
} from '@tallybag/common';

import { TASK_PREFIXES, VERBS } from '../../speech/grammar/taskPhrases.js';
import { FILLER_PREFIXES, REMINDER_PREFIXES } from '../words/requestWords.js';
import { splitListReference } from './splitListReference.js';

// The speech grammar starts every task with one of these, or with a task from the catalog.
const TASK_START_PHRASES = new Set(
  [...TASK_PREFIXES, ...VERBS].map((phrase) => splitNormalizedWords(phrase).join(' ')),
);
const REQUEST_WORDING = new Set([...FILLER_PREFIXES, ...REMINDER_PREFIXES]);
const LEADING_CONNECTOR = /^(?:and then|and also|and|then|also) /i;

export function startsTask(text) {
  const isCatalogTask = findCatalogEntry(text)?.categoryId === 'tasks';
  return isCatalogTask || matchPhrase(splitNormalizedWords(text), TASK_START_PHRASES) > 0;
}

/** Returns the task in "can you [call Ana]?" or "add [call Ana] to my list", else `text`. */
function readTask(text) {
  const words = text.split(' ');
  const length = matchPhrase(words.map(normalizeWord), REQUEST_WORDING);
  const rest = words.slice(length).join(' ');
  if (length > 0 && rest !== '' && !/^make sure/i.test(text)) {
    const task = readTask(rest.replace(/(?:,? please)?[?!.]*$/i, ''));
    return startsTask(task) || task !== rest || words[length - 1] === 'to' ? task : text;
  }
  const reference = splitListReference(text);
  const task =
    reference?.hasPreposition && /^(?:add|put|include|write) (.+)$/i.exec(reference.before)?.[1];
  return task ? task + reference.after.replace(/^please$/i, '').replace(/^(?=\w)/, ' ') : text;
}

/**
 * Splits a sentence at each comma before another task, which is how a transcript marks its pauses:
 * "call mum, pay rent". "Buy milk, eggs and bread" stays one task.
 */
export function splitTasks(text) {
  const [firstPart, ...otherParts] = text.split(/[,;] /);
  const tasks = [firstPart];
  for (const part of otherParts) {
    const taskText = part.replace(LEADING_CONNECTOR, '');
    tasks.push(startsTask(readTask(taskText)) ? taskText : `${tasks.pop()}, ${part}`);
  }
  return tasks.map(readTask);
}
