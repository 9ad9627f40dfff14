import {
  containsLetterOrEmoji,
  getListTraits,
  getProductKey,
  getSection,
  parseItemLine,
} from '@tallybag/common';

import { createEntries, createSkippedItem } from './createEntries.js';
import { readExportedList } from './formats/readExportedList.js';
import { readRow } from './formats/tables.js';
import { classifyLines } from './lines/classifyLines.js';
import {
  DECLINING_LABEL,
  readIngredientItems,
  readLineItems,
  readLineTasks,
} from './lines/readLineItems.js';
import { readDatedItems } from './lines/readDatedItems.js';
import { readLines } from './lines/readLines.js';
import { readRequest } from './requests/readRequest.js';

/** Returns whether the line at `index` is in a chat, follows small talk or is among sentences. */
function isInMessage(lines, index) {
  const isTalk = (line) =>
    !line || line.kind === 'other' || ['prose', 'request'].includes(line.role);
  const previous = lines[index - 1];
  const request = previous?.role === 'request' && readRequest(previous.text);
  const isAmongTalk = lines.length > 1 && isTalk(previous) && isTalk(lines[index + 1]);
  return lines[index].isChat || (isAmongTalk && request?.text !== '');
}

function readItemLine(line, context, options) {
  if (line.marker === 'checkbox') {
    return [parseItemLine(line.text, options)];
  }
  return getListTraits(options.listType).hasAmounts
    ? readLineItems(line, context, options)
    : readLineTasks(line);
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
  const isTranscript = lines.length === 1 && /^\p{Ll}/u.test(line.text);
  const context = { isTranscript, isInMessage: isInMessage(lines, index) };
  return readDatedItems(line, (itemLine) => readItemLine(itemLine, context, options), options);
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
  return line.indent <= heading?.indent || (heading?.isDeclining && startsOtherBlock)
    ? null
    : heading;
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
      const skipReason = item.skipReason || lineReason;
      items.push({ ...item, skipReason, section, recipeTitle: line.recipeTitle });
    }
  }
  return items.filter((item) => containsLetterOrEmoji(item.name));
}

/** "Forget the eggs" and "make that 12 eggs" decline the eggs that the text asked for before. */
function applyCorrections(items) {
  const declinedKeys = new Set();
  for (const item of items.toReversed()) {
    const key = getProductKey(item.name);
    item.skipReason ||= declinedKeys.has(key) && 'declined';
    if (item.skipReason === 'declined' || item.isCorrection) {
      declinedKeys.add(key);
    }
  }
  return items;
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
    applyCorrections(readItems(classifyLines(readLines(validText, options), options), options));
  const isIncluded = ({ skipReason }) => options.includeSkipped || !skipReason;
  return items
    .filter(isIncluded)
    .flatMap((item) => createEntries(item, options))
    .filter(isIncluded);
}
