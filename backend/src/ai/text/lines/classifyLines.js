import { AISLE_HEADINGS, findCatalogEntry, getListTraits, startsNote } from '@tallybag/common';

import { classifyRecipes } from '../formats/classifyRecipes.js';
import { classifyTables } from '../formats/tables.js';
import { readRequest } from '../requests/readRequest.js';
import { startsTask } from '../requests/splitTasks.js';
import { TITLE_WORDS } from '../words/headingWords.js';
import { getLineRole } from './getLineRole.js';
import { getLabel, isGroupName, isSmallTalk, isStaple, namesProduct } from './lineTraits.js';

const MAX_HEADING_WORD_COUNT = 8;
const LIST_NAME = /^(?!add|put)[^,]*\b(?:check)?list\W*$/i;
const OCCASION =
  /^\S+ (?:\d+\w* )?(?:party|trip|holiday|weekend|wedding|birthday)\W*$|^(?:weekend|trip) (?:at|in|to) /i;
/** The sender or the status of a message: "Read 9:43 AM". */
const TIME_ENDING = / [012]?\d:[0-5]\d(?: ?[ap]m)?$/i;
const SIGN_OFF =
  /^(?:(?:(?:many )?thank|best|cheers|love|yours).{0,15},|(?:(?:many )?thanks|thank you|cheers|happy \w+ing)!?)$|(?:regards|sincerely|wishes),?$/i;
const PERSON_NAME = /^\p{Lu}[\p{Ll}.]*(?: \p{Lu}[\p{Ll}.]*)?(?: [xo]+)?$/u;
const GREETING = /^(?:h(?:i|ey|ello|iya)|dear|good|morning|thanks?)\b/i;
const COMPLETED_HEADING = /^\d+ (?:completed|checked) items?$/i;
/** A day with its dish: "Mon - tacos". With commas it is that day's shopping. */
const MEAL =
  /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?(?::| ?[-–—]) [^,]+$/i;
const MEASURE = /\d ?(?:k?g|m?l|lbs?|oz)\b/i;
const CONTAINER_NAME = /\b(?:bag|box|kit|case|backpack|suitcase)$/i;

function hasListMarker({ marker }) {
  return marker === 'bullet' || marker === 'number' || marker === 'checkbox';
}

/** Returns whether `line` is short, and no enumeration, amount, greeting or request for an item. */
function canBeHeading({ text, words, marker }) {
  const isShort = words.length <= MAX_HEADING_WORD_COUNT && !/^\p{N}|,|: \S|\?$/u.test(text);
  const request = !marker && isShort && !isSmallTalk(text) && readRequest(text);
  return request && !(request.intent && request.text);
}

/** Returns whether the first of `lines` is the title of the others. */
function isTitle([line, ...otherLines], { listType }) {
  const { text, words, role } = line;
  const [nextLine] = otherLines;
  const hasTitleWords =
    /^\p{L}/u.test(text) && words.every((word) => TITLE_WORDS.has(word) || /^\d/.test(word));
  const isOccasion = OCCASION.test(text) && !startsTask(text);
  const isListName = !hasListMarker(line) && (LIST_NAME.test(text) || hasTitleWords || isOccasion);
  if (role === 'heading' || text.endsWith(':')) {
    const isAlone = !isGroupName(text) && !otherLines.some((other) => other.role === 'heading');
    return (isAlone && (line.marker === 'heading' || isListName)) || nextLine.role === 'heading';
  }
  // When every line follows an empty one, an empty line does not mark a title.
  const hasList = otherLines.some((other) => !other.startsBlock || /,|( \S+){3}/.test(other.text));
  const isSetApart = (nextLine.startsBlock && hasList) || otherLines[1]?.kind === 'row';
  const isItem =
    findCatalogEntry(text) || MEASURE.test(text) || (listType === 'tasks' && startsTask(text));
  return isListName || (isSetApart && !isItem && role !== 'prose' && canBeHeading(line));
}

/** Matches the heading of the lines below it: "Dairy", "Mia:", "## Kitchen". */
function isHeading(line, [previousLine, nextLine], { listType, canBeGroup }) {
  const { text, startsBlock } = line;
  const isRequest = /request|prose/.test(line.role) && namesProduct(text);
  const hasColon = text.endsWith(':') && !isRequest && line.marker !== 'checkbox';
  const isExplicit = hasColon || line.marker === 'heading' || COMPLETED_HEADING.test(text);
  if (isExplicit || !canBeHeading(line)) {
    return isExplicit;
  }
  const isProduct = findCatalogEntry(text.replace(/ \S*\d.*/, '')) !== null && !isGroupName(text);
  if (hasListMarker(nextLine) || (line.isBold && !nextLine.isBold)) {
    const followsGroup = previousLine?.kind === 'title' || previousLine?.marker === nextLine.marker;
    const startsGroup = startsBlock || (followsGroup && !isProduct && !startsTask(text));
    return listType === 'shopping' ? !isProduct || line.isBold : startsGroup;
  }
  const isUpperCase = /^\P{Ll}*\p{Lu}{3}\P{Ll}*$/u.test(text) && /\p{Ll}/u.test(nextLine.text);
  const isCapitalized = /^\p{Lu}\D+$/u.test(text) && /^\p{Ll}/u.test(nextLine.text);
  const isGroup = isUpperCase || (canBeGroup && (isCapitalized || isGroupName(text)));
  const startsGroup = startsBlock && !nextLine.startsBlock && isGroup && !startsTask(text);
  return AISLE_HEADINGS.has(getLabel(text)) || /^for /i.test(text) || (startsGroup && !isProduct);
}

/** Matches a name, a job title or an address, `offset` lines below the sign-off of a mail. */
function isSignature({ text, isChat }, offset) {
  const name = text.replace(/^\d+ |,.*/g, '');
  const canBeSender = offset === 1 && name === text && !isStaple(name);
  const isItem = (findCatalogEntry(name) && !canBeSender) || MEASURE.test(text);
  const isPlain = !isChat && !/^\p{Ll}/u.test(name) && !startsTask(text);
  return offset >= 0 && isPlain && !isItem && !/^p\.?s\b|^(?:oh|and|also)\b/i.test(text);
}

/** Matches the name that ends a message without a sign-off: "- Sam", "Sam x", or after a gap. */
function isSender({ text, role, marker, startsBlock }, previousLine, isMessage) {
  const isOutsideList = previousLine?.role === 'product' && previousLine.marker !== marker;
  const isSetApart = (isOutsideList || (startsBlock && !marker)) && (isMessage || marker);
  const isName = role === 'text' && PERSON_NAME.test(text) && !startsTask(text);
  return isName && (isSetApart || / [xo]+$/.test(text));
}

/** Matches a name that reads like talk, between the items of a list: "Love Hearts". */
function isBrandName({ text, role, isChat }, [previousLine, nextLine]) {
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

/**
 * Sets the `role` of every line, and then from its context its `kind`: 'item', 'ingredient', 'row'
 * (of a table), 'note' (of the item above), 'title', 'heading', 'step' or 'other'.
 */
export function classifyLines(lines, options) {
  const { listType = 'shopping' } = options;
  const { hasDueDates, hasRecipes } = getListTraits(listType);
  classifyTables(lines);
  for (const line of lines) {
    line.role = line.kind ? 'text' : getLineRole(line);
  }
  if (hasRecipes) {
    classifyRecipes(lines);
  }
  if (lines.length > 1 && lines[0].kind === null && isTitle(lines, options)) {
    lines[0].kind = 'title';
  }
  const hasGroups = lines.filter((line) => line.startsBlock && isGroupName(line.text)).length > 1;
  const isPage = lines.filter(({ role }) => role === 'control').length > 1;
  const meals = listType === 'shopping' ? lines.filter(({ text }) => MEAL.test(text)) : [];
  const startsSignature = (line, index) =>
    SIGN_OFF.test(line.text) && isSignature(lines[index + 1] ?? line, 1);
  const signOffIndex = lines.findLastIndex(startsSignature);
  const isMessage = lines.some(({ role }) => role === 'prose' || role === 'request');
  const lastLine = lines.findLast(({ role }) => role !== 'metadata');
  let parents = [];
  for (const [index, line] of [...lines.entries()].filter(([, { kind }]) => kind === null)) {
    const { text, role, marker } = line;
    const isPlainText = !marker && /text|product/.test(role);
    const isSigned = signOffIndex > 0 && isSignature(line, index - signOffIndex);
    const isStamp = !hasDueDates && role === 'text' && TIME_ENDING.test(text);
    const isPageText = role === 'metadata' || (isPage && /control|ingredientHeading/.test(role));
    const isTask = listType !== 'shopping' && (startsTask(text) || /^\p{Ll}\S* \p{L}/u.test(text));
    const isMeal = meals.length > 2 && MEAL.test(text);
    const isSenderName = line === lastLine && isSender(line, lines[index - 1], isMessage);
    const isOther = isPageText || isMeal || isSenderName || (isPlainText && (isSigned || isStamp));
    line.kind = isOther && !isTask && marker !== 'checkbox' ? 'other' : 'item';
    parents = parents.filter(({ indent }) => indent < line.indent);
    const context = { listType, canBeGroup: hasGroups || index > 0 };
    const neighbors = [lines[index - 1], lines[index + 1]];
    if (lines[index + 1] && isHeading(line, neighbors, context)) {
      line.kind = 'heading';
    } else if (listType !== 'tasks' && isBrandName(line, neighbors)) {
      line.isName = true;
    } else if (parents.length > 0) {
      classifyChild(line, parents.at(-1), options);
    }
    parents.push(...(hasListMarker(line) && line.kind === 'item' ? [line] : []));
  }
  return lines;
}
