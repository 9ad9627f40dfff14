import { containsLetterOrEmoji, getProductKey, getSection, parseItemLine } from '@tallybag/common';

import { createEntries } from './createEntries.js';
import { readExportedList } from './formats/readExportedList.js';
import { readRow } from './formats/tables.js';
import { classifyLines } from './lines/classifyLines.js';
import { isSentence, isSmallTalk } from './lines/lineTraits.js';
import { readIngredientItems, readLineItems, readLineTasks } from './lines/readLineItems.js';
import { readLines } from './lines/readLines.js';
import { readRequest } from './requests/readRequest.js';

/** The items under one of these headings are not to be bought. */
const DECLINING_HEADING =
  /^(?:(?:we |i )?(?:already|still|have|got|don['’]?t (?:need|get|buy))\b.*|done|completed.*|(?:checked|crossed.off) items|bought|packed|not needed|\d+ (?:checked|completed) items?)$/i;

function isConversation(line) {
  return (
    !line.marker &&
    (isSentence(line.text) || isSmallTalk(line.text) || readRequest(line.text).intent !== null)
  );
}

/** Returns whether the line at `index` is in a chat, or among sentences that introduce no list. */
function isInMessage(lines, index) {
  const [previous, next] = [lines[index - 1], lines[index + 1]];
  const neighbors = [previous, next].filter(Boolean);
  const isIntroduced =
    previous !== undefined &&
    readRequest(previous.text).intent === 'request' &&
    readRequest(previous.text).text === '';
  return (
    lines[index].isChat ||
    (neighbors.length > 0 && !isIntroduced && neighbors.every(isConversation))
  );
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
    return [
      {
        name: line.text.replace(line.kind === 'heading' ? /:$/ : '', ''),
        skipReason: line.kind === 'note' ? 'other' : line.kind,
      },
    ];
  }
  if (line.marker === 'checkbox') {
    return [parseItemLine(line.text, options)];
  }
  if (options.listType === 'tasks') {
    return readLineTasks(line);
  }
  const isTranscript = lines.length === 1 && /^\p{Ll}/u.test(line.text);
  return readLineItems(
    line,
    { isTranscript, isInMessage: !line.marker && isInMessage(lines, index) },
    options,
  );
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
    if (line.kind === 'heading' && !line.isInRecipe) {
      const text = line.text.replace(/:$/, '');
      const isDeclining = DECLINING_HEADING.test(text);
      const isSection = !isDeclining && !/^(?:to |also|need|we |and |please)/i.test(text);
      heading = {
        label: isSection ? text : null,
        isDeclining,
        indent: line.marker === 'bullet' ? line.indent : -1,
      };
    } else if (
      line.indent <= heading?.indent ||
      (heading?.isDeclining && line.startsBlock && lines[index - 1].kind !== 'heading')
    ) {
      heading = null;
    }
    for (const item of readLine(lines, index, options)) {
      const lineReason = line.isChecked ? 'checked' : heading?.isDeclining && 'declined';
      const section = getSection(item.label || heading?.label, options);
      const isItem = !['title', 'heading', 'step', 'other'].includes(item.skipReason);
      items.push({
        ...item,
        skipReason: item.skipReason || lineReason,
        ...(isItem && { section, recipeTitle: line.recipeTitle }),
      });
    }
  }
  return items.filter((item) => containsLetterOrEmoji(item.name));
}

/** "Actually forget the eggs" also declines the eggs that the text asked for before. */
function applyCorrections(items) {
  const declinedKeys = new Set();
  for (const item of items.toReversed()) {
    if (item.skipReason === 'declined') {
      declinedKeys.add(getProductKey(item.name));
    } else if (declinedKeys.size > 0 && declinedKeys.has(getProductKey(item.name))) {
      item.skipReason ||= 'declined';
    }
  }
  return items;
}

/**
 * Returns the entries in a list, message, table, recipe or transcript, in the order of the text and
 * within LIMITS. `options` is `{ listType, locale, currency, includeSkipped }`, all optional. With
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
