import { getListTraits, splitNormalizedWords, startsNote } from '@tallybag/common';

import { classifyRecipes } from '../formats/classifyRecipes.js';
import { classifyTables } from '../formats/tables.js';
import { readRequest } from '../requests/readRequest.js';
import { startsTask } from '../requests/splitTasks.js';
import { classifySignature } from './classifySignature.js';
import { getLineRole } from './getLineRole.js';
import { isHeading, isTitle } from './headings.js';
import { isGroupName } from './lineTraits.js';

/** The sender or the status of a message: "Read 9:43 AM". */
const TIME_ENDING = / [012]?\d:[0-5]\d(?: ?[ap]m)?$/i;
const GREETING = /^(?:h(?:i|ey|ello|iya)|dear|good|morning|thanks?)\b/i;
/** A day with its dish: "Mon - tacos". With commas it is that day's shopping. */
const MEAL =
  /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?(?::| ?[-–—]) [^,]+$/i;
const CONTAINER_NAME = /\b(?:bag|box|kit|case|backpack|suitcase)$/i;

function isOtherText({ text, role, marker }, { listType, isPage, mealCount }) {
  const isTask = listType !== 'shopping' && (startsTask(text) || /^\p{Ll}\S* \p{L}/u.test(text));
  const isControl = isPage && /control|ingredientHeading/.test(role);
  const canBeTimestamp = role === 'text' && !marker && !getListTraits(listType).hasDueDates;
  const isTimestamp = canBeTimestamp && TIME_ENDING.test(text);
  const isMeal = listType === 'shopping' && mealCount > 2 && MEAL.test(text);
  return !isTask && (role === 'metadata' || isControl || isTimestamp || isMeal);
}

/** Matches a name that reads like talk, between the items of a list: "Love Hearts". */
function isBrandName({ text, role, isChat }, previousLine, nextLine) {
  const isListed = (line) => line?.kind !== 'other' && /product|text/.test(line?.role);
  const followsItem = previousLine ? isListed(previousLine) : !GREETING.test(text);
  const isName = role === 'prose' && !isChat && /^\p{Lu}\S* \p{Lu}\p{Ll}[^,.!?:]*$/u.test(text);
  return isName && followsItem && isListed(nextLine) && !readRequest(text).intent;
}

/** Classifies a line that is indented under `parent` as its note, or makes `parent` a heading. */
function classifyChild(line, parent, { listType }) {
  const isRemark = startsNote(line.words) || /prose|metadata/.test(line.role);
  const isGroup = isGroupName(parent.text) || CONTAINER_NAME.test(parent.text);
  const isParentItem = startsTask(parent.text) || (parent.role === 'product' && !isGroup);
  const isProduct = line.role === 'product' && !startsTask(line.text);
  const isDetail = listType !== 'tasks' && isParentItem && !isProduct;
  if (parent.kind === 'item' && (isRemark || isDetail)) {
    line.kind = 'note';
  } else if (!isParentItem) {
    parent.kind = 'heading';
  }
}

/** Gives a kind to each line that no table, recipe, title or signature has claimed. */
function classifyListLines(lines, listType) {
  const isPage = lines.filter(({ role }) => role === 'control').length > 1;
  const mealCount = lines.filter(({ text }) => MEAL.test(text)).length;
  const hasGroups = lines.filter((line) => line.startsBlock && isGroupName(line.text)).length > 1;
  let parents = [];
  for (const [index, line] of [...lines.entries()].filter(([, { kind }]) => kind === null)) {
    const nextLine = lines[index + 1];
    line.kind = isOtherText(line, { listType, isPage, mealCount }) ? 'other' : 'item';
    parents = parents.filter(({ indent }) => indent < line.indent);
    if (nextLine && isHeading(line, nextLine, { listType, canBeGroup: hasGroups || index > 0 })) {
      line.kind = 'heading';
    } else if (listType !== 'tasks' && isBrandName(line, lines[index - 1], nextLine)) {
      line.isName = true;
    } else if (listType !== 'tasks' && line.role === 'preparation') {
      line.kind = line.startsBlock ? 'other' : 'note';
    } else if (parents.length > 0) {
      classifyChild(line, parents.at(-1), { listType });
    }
    if (line.marker && line.kind === 'item') {
      parents.push(line);
    }
  }
}

/**
 * Sets the `words` and `role` of every line, then from its context its `kind`: 'item', 'ingredient',
 * 'row' (of a table), 'note' (of the item above), 'title', 'heading', 'step' or 'other'.
 */
export function classifyLines(lines, { listType = 'shopping' }) {
  classifyTables(lines);
  for (const line of lines) {
    line.words = splitNormalizedWords(line.text);
    line.role = line.kind ? 'text' : getLineRole(line);
  }
  if (getListTraits(listType).hasRecipes) {
    classifyRecipes(lines);
  }
  if (lines.length > 1 && lines[0].kind === null && isTitle(lines, { listType })) {
    lines[0].kind = 'title';
  }
  classifySignature(lines);
  classifyListLines(lines, listType);
  return lines;
}
