import {
  convertSpokenPrices,
  findCatalogEntry,
  findCategoryMatch,
  parseItemText,
  splitDatedParts,
  splitDuePhrase,
  splitLabel,
  splitPhrases,
} from '@tallybag/common';

import { createSkippedItem } from '../createEntries.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { readClause } from '../requests/readClause.js';
import { readRequest } from '../requests/readRequest.js';
import { splitTasks, startsTask } from '../requests/splitTasks.js';
import { DECLINING_LABEL, DECLINING_SUFFIX } from '../words/requestWords.js';
import { isSentence, isSmallTalk } from './lineTraits.js';
import { SENTENCE_BREAK, splitClauses } from './splitSentences.js';

const PLAIN_LINE = /^(?=.*\d)(?!.* (?:and|for|pack)\b)[\w ./]+$/;
const INLINE_MARKER = / (?:[-–—*]|\p{Emoji_Presentation}\ufe0f?) |(?<=\p{L})\/(?=\p{L})/u;
/** These make a line a request for supplies, though it has a verb like a task. */
const SUPPLY_WORDING =
  /^(?:buy|get|pack|need|grab|add|pick up|don['’]?t|remember|i|we|also|then)\b|\b(?:bring|(?:you|to) pack)\b/i;
/** "We are out tonight" is no task, unlike the plan "I'll call Ana". */
const SUBJECT = /^(?:[Ii]|[Ww]e|[Hh]e|[Ss]he|[Tt]hey|[Ii]t|[Tt]hat|[Tt]here)['’ ]\p{Ll}/u;
const PLAN = /^\w+(?:['’]ll(?! be )| will| still need)/;
/** This is talk in a message. Alone or in a list, "The tap is leaking" is a task. */
const REMARK = /^(?:the|my|our|your) [\w ]{1,30} (?:is|are|was|will) |^(?:wh\w+|how) .*\?$/i;
const TAP_WATER = /^(?:(?:cold|cool|warm|lukewarm|hot|boiling|boiled|tap|iced?|filtered) )*water$/i;

/** In "milk - eggs - jam", "milk/eggs/jam" and "🥛 milk 🥚 eggs", the marks separate items. */
function replaceInlineMarkers(text) {
  const parts = text.split(INLINE_MARKER);
  const nameCount = parts.slice(1).filter(findCatalogEntry).length;
  return nameCount > 1 && nameCount >= parts.length / 2 ? parts.join(', ') : text;
}

/** On a travel or event list, "Book the DJ and pay him" is one item, with its verb. */
function isTaskItem(text, { listType }) {
  if (!/travel|event/.test(listType) || SUPPLY_WORDING.test(text) || isSmallTalk(text)) {
    return false;
  }
  const hasObject = / (?:the|a|my|our|all) /i.test(text);
  const isTaskName = findCategoryMatch(text)?.categoryId === 'tasks';
  return startsTask(text) ? hasObject || isTaskName : isTaskName && !isSentence(text);
}

/** Returns the tasks in one line. A marked line is one task, as written. */
export function readLineTasks({ text, marker }, { isInMessage, readsDates }, options) {
  const sentences = text.split(SENTENCE_BREAK);
  return (marker ? [text] : sentences.flatMap(splitTasks)).map((taskText) => {
    const isStatement = SUBJECT.test(taskText) && !PLAN.test(taskText);
    const isTalk = isStatement || (REMARK.test(taskText) && (isInMessage || sentences.length > 1));
    if (!marker && (isTalk || isSmallTalk(taskText))) {
      return createSkippedItem(taskText);
    }
    const name = taskText.replace(DECLINING_SUFFIX, '');
    const plainName = name.replace(/(?<=\p{L}{4})\.$/u, '');
    const dated = readsDates && splitDuePhrase(plainName, options);
    const task = dated ? { name: dated.text, ...dated.due } : { name: plainName };
    return name === taskText ? task : createSkippedItem(name, 'checked');
  });
}

function readUndatedItems(line, context, options) {
  // Most lines of a list are one amount and one catalog name, and need no further analysis.
  const canBePlain = !context.isInMessage && !context.isReply && PLAIN_LINE.test(line.text);
  const lineItem = canBePlain && parsePhrase(line.text, options);
  if (lineItem?.hasAmount && !lineItem.note && findCatalogEntry(lineItem.name)) {
    return [lineItem];
  }
  const sentences = convertSpokenPrices(line.text, options).split(SENTENCE_BREAK);
  const isMessage =
    sentences.length > 1 && sentences.some((text) => isSentence(text) || readRequest(text).intent);
  return sentences.flatMap((sentence) => {
    const { label, text } = splitLabel(sentence, options);
    const intent = label && (DECLINING_LABEL.test(label) ? 'decline' : readRequest(label).intent);
    const clauses = splitClauses(replaceInlineMarkers(text));
    const isInMessage = (context.isInMessage || isMessage || clauses.length > 1) && !label;
    const clauseContext = { ...context, marker: line.marker, intent, isInMessage };
    const readItems = (clause) => readClause(clause, clauseContext, options);
    const task = /\p{Sc}/u.test(text) ? parseItemText(text, options) : { name: text };
    const items = isTaskItem(text, options) ? [task] : clauses.flatMap(readItems);
    const labelItems = label ? [{ ...createSkippedItem(label, 'heading'), isLabel: true }] : [];
    const fields = { label: intent ? null : label, isInMessage };
    return [...labelItems, ...items.map((item) => ({ ...item, ...fields }))];
  });
}

/**
 * Returns the items in one line of a list, a message or a transcript. Text that is no item has a
 * `skipReason`. With `context.isInMessage`, an unknown name is an item only when it is requested.
 */
export function readLineItems(line, context, options) {
  // The dates are read first, since their numbers would be read as an amount or a price.
  const parts = context.readsDates ? splitDatedParts(line.text, options) : [];
  const items = parts.flatMap(({ text, due }) =>
    readUndatedItems({ ...line, text }, context, options).map((item) => ({ ...item, ...due })),
  );
  return items.every((item) => item.skipReason) ? readUndatedItems(line, context, options) : items;
}

export function readIngredientItems(line, options) {
  const text = /^optional/i.test(line.text) ? line.text : splitLabel(line.text, options).text;
  return splitPhrases(text, { ...options, isIngredient: true })
    .flatMap((phrase) => segmentPhrase(phrase, {}))
    .map((phrase) => parsePhrase(phrase, options))
    .map((item) => (TAP_WATER.test(item.name) ? { ...item, skipReason: 'tapWater' } : item));
}
