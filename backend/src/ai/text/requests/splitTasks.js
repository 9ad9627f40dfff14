import { findCatalogEntry } from '@tallybag/common';

import { TASK_PREFIXES, VERBS } from '../../speech/grammar/taskPhrases.js';
import { matchPhrase, splitNormalizedWords } from '../words/matchWords.js';

// The speech grammar starts every task with one of these, or with a task from the catalog.
const TASK_START_PHRASES = new Set(
  [...TASK_PREFIXES, ...VERBS].map((phrase) => splitNormalizedWords(phrase).join(' ')),
);
const LEADING_CONNECTOR = /^(?:and then|and also|and|then|also) /i;

function startsTask(text) {
  const isCatalogTask = findCatalogEntry(text)?.categoryId === 'tasks';
  return isCatalogTask || matchPhrase(splitNormalizedWords(text), TASK_START_PHRASES) > 0;
}

/**
 * Splits a line at each comma before another task, which is how a transcript marks its pauses:
 * "call mum, pay rent". "Buy milk, eggs and bread" stays one task.
 */
export function splitTasks(text) {
  const [firstPart, ...otherParts] = text.split(', ');
  const tasks = [firstPart];
  for (const part of otherParts) {
    const taskText = part.replace(LEADING_CONNECTOR, '');
    tasks.push(startsTask(taskText) ? taskText : `${tasks.pop()}, ${part}`);
  }
  return tasks;
}
