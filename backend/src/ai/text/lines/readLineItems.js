import {
  convertSpokenPrices,
  findCatalogEntry,
  findUnit,
  splitLabel,
  splitPhrases,
} from '@tallybag/common';

import { createSkippedItem } from '../createEntries.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { readClause } from '../requests/readClause.js';
import { readRequest } from '../requests/readRequest.js';
import { splitTasks, startsTask } from '../requests/splitTasks.js';
import { AISLE_HEADINGS, GROUP_HEADINGS } from '../words/headingWords.js';
import { DECLINING_SUFFIX } from '../words/requestWords.js';
import { getLabel, isSentence, isSmallTalk, isTask, namesProduct } from './lineTraits.js';

const SENTENCE_END = String.raw`[!?😀-🙏🤐-🤯🥰-🥺]|[\p{L})]{4}\.|\p{L}\.\.\.|(?:\p{L}\p{Ll}|\d)\.(?= \p{Lu})|\p{L}{2}\.(?= (?:and|also|but|oh|i|we|could|get|need|anything) )`;
const ABBREVIATION = String.raw`\b(?:[Tt]bsp?|[Tt]sp|[Oo]z|[Ll]bs?|[Pp]kg|[Pp]ck|[Aa]pprox|Mrs?|Ms|Dr|St|Mt|Vit|Fr|Rs)\.|\d \p{L}+\.(?= \p{Ll})|\d ?\p{Lu}\p{Ll}\.`;
/** The space after a sentence, outside brackets. */
const SENTENCE_BREAK = RegExp(`(?<=${SENTENCE_END})(?<!${ABBREVIATION}|\\([^()]{0,80}) |。`, 'u');
/** A conjunction before a clause with its own intent: "we have eggs [and] I need milk". */
const CLAUSE_BREAK =
  /,? (?:but|so|and) (?=(?:(?:also|please|still) )*(?:i|we|(?:can|could) you|need|get|grab|buy|pick up|don['’]?t|just|only|not?)\b)|, (?=(?:get|grab|buy|actually|make it|plus(?! more| extra| \d)|just|no need|if you|when you) )|,? otherwise |(?<= \w{1,20} \w{1,20}) (?=(?:can|could) (?:you|u) )|,? (?=no,? wait |actually (?:\d|(?:two|three|four|five|six|ten) ))|(?<!actually),? (?=(?:actually )?make that )|\n/i;
const PLAIN_LINE = /^(?=.*\d)(?!.* and )[\w ./]+$/;
const INLINE_MARKER = / (?:[-–—*]|\p{Emoji_Presentation}\ufe0f?) /u;
const SUPPLY_VERB =
  /^(?:buy|get|pack|need|grab|add|pick up|don['’]?t|remember|i|we|also|then)\b|\b(?:bring|(?:you|to) pack)\b/i;
const STATEMENT =
  /^(?:[Ii]|[Ww]e|[Hh]e|[Ss]he|[Tt]hey|[Ii]t|[Tt]hat|[Tt]here)(?:['’](?!ll(?! be ))| (?!will|still need))\p{Ll}/u;
/** In a message these are talk. Alone or in a list, "The tap is leaking" is a task. */
const REMARK = /^(?:the|my|our|your) [\w ]{1,30} (?:is|are|was|will) |^(?:wh\w+|how) .*\?$/i;
const TAP_WATER = /^(?:(?:cold|cool|warm|lukewarm|hot|boiling|boiled|tap|iced?|filtered) )*water$/i;
/** The items after one of these labels or headings are not to be bought. */
export const DECLINING_LABEL =
  /^(?:(?:we |i )?(?:already|still have|have|got|don['’]?t (?:need|get|buy))\b.*|done|bought|packed|not needed|(?:\d+ )?(?:completed|checked|crossed.off)(?: items?)?)$/i;

/** The dash ends a label in "Dairy - milk" and "Fruit - figs, pears", but not in "Sauce - tomato". */
function replaceLabelDash(text) {
  const labels = text.includes(',') ? GROUP_HEADINGS : AISLE_HEADINGS;
  const replaceDash = (match, label) => (labels.has(getLabel(label)) ? `${label}: ` : match);
  return text.replace(/^([\p{L} &]+) [-–—] (?!.* [-–—] )/u, replaceDash);
}

/** In "milk - eggs - jam" and "🥛 milk 🥚 eggs", the marks separate items and start no note. */
function replaceInlineMarkers(text) {
  const parts = text.split(INLINE_MARKER);
  const nameCount = parts.slice(1).filter(findCatalogEntry).length;
  return nameCount > 1 && nameCount >= parts.length / 2 ? parts.join(', ') : text;
}

/**
 * Splits `text` at CLAUSE_BREAK, at each "but" or "so" before any request or sentence, and between
 * a product and a verb: "if they have figs [get] 3".
 */
function splitClauses(text) {
  const startsClause = (word, rest) =>
    readRequest(rest).intent || isSentence(rest) || (/so/i.test(word) && namesProduct(rest));
  const markClause = (word, rest) => (startsClause(word, rest) ? '\n' : word);
  const markVerb = (space, word) => (namesProduct(word) ? '\n' : space);
  return text
    .replace(/,? (?:but|so) (?=(.{1,80}))/gi, markClause)
    .replace(/ (?=(?:get|grab|buy) )(?<= (\p{L}+) )/gu, markVerb)
    .split(CLAUSE_BREAK);
}

/** On a travel or event list, "Book the DJ and pay him" is one item, with its verb. */
function isTaskItem(text, { listType }) {
  const canBeTask = /travel|event/.test(listType) && !SUPPLY_VERB.test(text) && !isSmallTalk(text);
  const isCommand = () =>
    startsTask(text) && (isTask(text) || / (?:the|a|my|our|all) /i.test(text));
  return canBeTask && (isCommand() || (isTask(text) && !isSentence(text)));
}

/** Returns the tasks in one line. A marked line is one task, as written. */
export function readLineTasks({ text, marker }, { isInMessage }) {
  const sentences = text.split(SENTENCE_BREAK);
  return (marker ? [text] : sentences.flatMap(splitTasks)).map((taskText) => {
    const isRemark = (isInMessage || sentences.length > 1) && REMARK.test(taskText);
    if (!marker && (isRemark || isSmallTalk(taskText) || STATEMENT.test(taskText))) {
      return createSkippedItem(taskText);
    }
    const name = taskText.replace(DECLINING_SUFFIX, '');
    const task = { name: name.replace(/(?<=\p{L}{4})\.$/u, '') };
    return name === taskText ? task : createSkippedItem(name, 'checked');
  });
}

/**
 * Returns the items in one line of a list, a message or a transcript. Text that is no item has a
 * `skipReason`. With `context.isInMessage`, an unknown name is an item only when it is requested.
 */
export function readLineItems(line, context, options) {
  // Most lines of a list are one amount and one catalog name, and need no further analysis.
  const lineItem = PLAIN_LINE.test(line.text) && parsePhrase(line.text, options);
  const name = lineItem?.hasAmount && !lineItem.note && lineItem.name;
  if (name && findCatalogEntry(name) && !findUnit(name)) {
    return [lineItem];
  }
  const sentences = convertSpokenPrices(line.text, options).split(SENTENCE_BREAK);
  const isMessage =
    sentences.length > 1 && sentences.some((text) => isSentence(text) || readRequest(text).intent);
  return sentences.flatMap((sentence) => {
    const { label, text } = splitLabel(replaceLabelDash(sentence), options);
    const intent = label && (DECLINING_LABEL.test(label) ? 'decline' : readRequest(label).intent);
    const clauses = splitClauses(replaceInlineMarkers(text));
    const isInMessage = (context.isInMessage || isMessage || clauses.length > 1) && !label;
    const clauseContext = { ...context, marker: line.marker, intent, isInMessage };
    const readItems = (clause) => readClause(clause, clauseContext, options);
    const items = isTaskItem(text, options) ? [{ name: text }] : clauses.flatMap(readItems);
    const labelItems =
      label && (namesProduct(label) || !text) ? [createSkippedItem(label, 'heading')] : [];
    const fields = { label: intent ? null : label, isInMessage };
    return [...labelItems, ...items.map((item) => ({ ...item, ...fields }))];
  });
}

/** Returns the items in one line of a recipe's ingredients, which is normally one item. */
export function readIngredientItems(line, options) {
  const text = /^optional/i.test(line.text) ? line.text : splitLabel(line.text, options).text;
  return splitPhrases(text, { ...options, isIngredient: true })
    .flatMap((phrase) => segmentPhrase(phrase, {}))
    .map((phrase) => parsePhrase(phrase, options))
    .map((item) => (TAP_WATER.test(item.name) ? { ...item, skipReason: 'tapWater' } : item));
}
