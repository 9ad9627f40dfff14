import { containsLetterOrEmoji, getListTraits, getSection, parseItemLine } from '@tallybag/common';

import { createEntries, createSkippedItem } from './createEntries.js';
import { readExportedList } from './formats/readExportedList.js';
import { readRow } from './formats/tables.js';
import { classifyLines } from './lines/classifyLines.js';
import { readIngredientItems, readLineItems, readLineTasks } from './lines/readLineItems.js';
import { readLines } from './lines/readLines.js';
import { applyCorrections, applyFollowUps } from './requests/applyFollowUps.js';
import { readRequest } from './requests/readRequest.js';
import { DECLINING_LABEL } from './words/requestWords.js';

function isTalk(line) {
  return !line || line.kind === 'other' || /prose|request/.test(line.role);
}

/** Returns whether the line at `index` is in a chat, is a full sentence or is among talk. */
function isInMessage(lines, index) {
  const isAmongTalk = isTalk(lines[index - 1]) && isTalk(lines[index + 1]);
  const isSentence = /^\p{Lu}\S*(?: \S+){3,}[.!]$/u.test(lines[index].text);
  return lines[index].isChat || (lines.length > 1 && (isAmongTalk || isSentence));
}

function readLine(lines, index, options) {
  const line = lines[index];
  if (line.kind === 'row') {
    return [readRow(line, options)];
  }
  if (line.kind === 'ingredient') {
    return readIngredientItems(line, options);
  }
  if (line.kind !== 'item') {
    return [createSkippedItem(line.text, line.kind === 'note' ? 'other' : line.kind)];
  }
  if (line.isName) {
    return [parseItemLine(line.text, options)];
  }
  const { hasAmounts, hasDueDates } = getListTraits(options.listType);
  const isTranscript = lines.length === 1 && /^\p{Ll}/u.test(line.text);
  const isReply = index > 0 && (isTalk(lines[index - 1]) || lines[index - 1].text.endsWith('?'));
  // Without `options.now`, the client cannot store a date.
  const readsDates = hasDueDates && options.now;
  const context = { isTranscript, isReply, readsDates, isInMessage: isInMessage(lines, index) };
  return (hasAmounts ? readLineItems : readLineTasks)(line, context, options);
}

/** Returns the `{ label, isDeclining, indent }` of the heading that `line` is under, or null. */
function getHeading(line, heading, previousLine) {
  if (line.kind === 'heading' && !line.isInRecipe) {
    const text = line.text.replace(/:$/, '');
    const isDeclining = DECLINING_LABEL.test(text);
    const label = isDeclining || readRequest(text.replace(/^to /i, '')).intent ? null : text;
    return { label, isDeclining, indent: line.marker === 'bullet' ? line.indent : -1 };
  }
  const startsOtherBlock = line.startsBlock && previousLine?.kind !== 'heading';
  const isOutdented = line.indent <= heading?.indent;
  return isOutdented || (heading?.isDeclining && startsOtherBlock) ? null : heading;
}

/** Returns the items of all lines, each with the section and state that its position gives it. */
function readItems(lines, options) {
  const items = [];
  let heading = null;
  for (const [index, line] of lines.entries()) {
    const lastItem = items.at(-1);
    if (line.kind === 'note' && lastItem) {
      lastItem.note = lastItem.note ? `${lastItem.note}\n${line.text}` : line.text;
      continue;
    }
    heading = getHeading(line, heading, lines[index - 1]);
    for (const item of readLine(lines, index, options)) {
      const lineReason = line.isChecked ? 'checked' : heading?.isDeclining && 'declined';
      const section = getSection(item.label || heading?.label, options);
      const skipReason = containsLetterOrEmoji(item.name) ? item.skipReason || lineReason : 'other';
      items.push({ ...item, skipReason, section, recipeTitle: line.recipeTitle });
    }
  }
  const hasContent = ({ name }) => containsLetterOrEmoji(name) || /\d/.test(name);
  return applyCorrections(applyFollowUps(items.filter(hasContent)));
}

/**
 * Returns the entries in a list, message, table, recipe or transcript, in the order of the text and
 * within LIMITS. `options` is `{ listType, locale, currency, now, includeSkipped }`, all optional. With
 * `includeSkipped`, text that is not taken as an item is an entry too, with `isSkipped` and a
 * `skipReason`. docs/api.md lists the fields.
 */
export function parseText(text, options = {}) {
  const validText = text.toWellFormed();
  const items =
    readExportedList(validText, options) ??
    readItems(classifyLines(readLines(validText, options), options), options);
  const isIncluded = ({ skipReason }) => options.includeSkipped || !skipReason;
  const entries = items.filter(isIncluded).flatMap((item) => createEntries(item, options));
  return entries.filter(isIncluded);
}
