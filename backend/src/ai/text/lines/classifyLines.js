import { findCatalogEntry, matchPhrase, NOTE_PREFIXES } from '@tallybag/common';

import { classifyRecipes } from '../formats/classifyRecipes.js';
import { classifyTables } from '../formats/tables.js';
import { readRequest } from '../requests/readRequest.js';
import { startsTask } from '../requests/splitTasks.js';
import { AISLE_HEADINGS, INGREDIENT_HEADINGS, TITLE_WORDS } from '../words/headingWords.js';
import {
  containsProduct,
  getAmountTraits,
  getLabel,
  isGroupName,
  isMetadata,
  isPageControl,
  isSentence,
  isSmallTalk,
} from './lineTraits.js';

const MAX_HEADING_WORD_COUNT = 8;
const MIN_ENUMERATION_WORD_COUNT = 4;

function hasListMarker(line) {
  return ['bullet', 'number', 'checkbox'].includes(line?.marker);
}

/** Returns whether `line` is short, and no enumeration, amount, request or greeting. */
function canBeHeading({ text, words }) {
  const isShort = words.length <= MAX_HEADING_WORD_COUNT && !/,|: \S/.test(text);
  return (
    isShort &&
    !/^\p{N}/u.test(text) &&
    !isSentence(text) &&
    !isSmallTalk(text) &&
    !readRequest(text).intent
  );
}

/** Returns whether the first of `lines` is the title of the others. */
function isTitle([line, ...otherLines], { listType }) {
  const [nextLine] = otherLines;
  if (!nextLine || hasListMarker(line)) {
    return false;
  }
  const titleWords = line.words.filter((word) => !/^\d/.test(word));
  const isListName =
    /^(?:check)?list$/.test(line.words.at(-1)) &&
    !/^(?:add|put)/.test(line.words[0]) &&
    !line.text.includes(',');
  const hasTitleWords = titleWords.length > 0 && titleWords.every((word) => TITLE_WORDS.has(word));
  const isAboveHeading =
    nextLine.marker === 'heading' || nextLine.isBold || nextLine.text.endsWith(':');
  if (line.marker === 'heading' || line.isBold || line.text.endsWith(':')) {
    const hasPeer = otherLines.some(
      (other) =>
        other.marker === line.marker &&
        other.isBold === line.isBold &&
        other.text.endsWith(':') === line.text.endsWith(':'),
    );
    return (
      isAboveHeading ||
      (!hasPeer &&
        !isGroupName(line.text) &&
        (line.marker === 'heading' || isListName || hasTitleWords))
    );
  }
  // When every line follows an empty one, an empty line does not mark a title.
  const isDoubleSpaced = otherLines.length > 1 && otherLines.every((other) => other.startsBlock);
  const hasMultipleItems =
    otherLines.length > 1 ||
    nextLine.text.includes(',') ||
    nextLine.words.length >= MIN_ENUMERATION_WORD_COUNT;
  const isSeparateBlock = nextLine.startsBlock && !isDoubleSpaced && hasMultipleItems;
  const isItem =
    findCatalogEntry(line.text) !== null ||
    getAmountTraits(line.text).isMeasured ||
    (listType === 'tasks' && startsTask(line.text));
  return isListName || hasTitleWords || (isSeparateBlock && !isItem && canBeHeading(line));
}

/** Matches the heading of the lines below it: "Dairy", "Mia:", "## Kitchen". */
function isHeading(line, nextLine, { listType }) {
  if (
    line.marker === 'heading' ||
    (nextLine && line.text.endsWith(':') && !isSentence(line.text))
  ) {
    return line.marker !== 'checkbox';
  }
  if (line.marker || !nextLine || !canBeHeading(line)) {
    return false;
  }
  const startsGroup = line.startsBlock && !nextLine.startsBlock;
  if (line.isBold || hasListMarker(nextLine)) {
    const isItem =
      listType === 'tasks'
        ? !line.startsBlock
        : findCatalogEntry(line.text) !== null && listType !== 'travel';
    return isGroupName(line.text) || !isItem || (line.isBold && !nextLine.isBold);
  }
  const isCapitalized =
    /^[^\p{Ll}]{4,}$/u.test(line.text) &&
    /\p{Lu}/u.test(line.text) &&
    /\p{Ll}/u.test(nextLine.text);
  const label = getLabel(line.text);
  return (
    AISLE_HEADINGS.has(label) ||
    /^for /.test(label) ||
    (startsGroup && isCapitalized && !findCatalogEntry(label)) ||
    (startsGroup && isGroupName(label) && line.hasPeerGroup)
  );
}

/** Classifies a line that is indented under `parent` as its note, or makes `parent` a heading. */
function classifyChild(line, parent, { listType }) {
  const isRemark =
    matchPhrase(line.words, NOTE_PREFIXES) > 0 || isSentence(line.text) || isMetadata(line);
  const isParentProduct =
    containsProduct(parent.text) &&
    !isGroupName(parent.text) &&
    !/\b(?:bag|box|kit|case|backpack|suitcase)$/i.test(parent.text);
  const isProduct =
    findCatalogEntry(line.words.at(-1) ?? '') !== null ||
    findCatalogEntry(line.text) !== null ||
    /^\p{N}/u.test(line.text);
  if (
    parent.kind === 'item' &&
    (isRemark || (listType !== 'tasks' && isParentProduct && !isProduct))
  ) {
    line.kind = 'note';
  } else if (!isParentProduct && (listType !== 'tasks' || !startsTask(parent.text))) {
    parent.kind = 'heading';
  }
}

/**
 * Sets the `kind` of every line: 'item', 'ingredient', 'row' (of a table), 'note' (of the item
 * above), 'title', 'heading', 'step' or 'other'. No line is removed.
 */
export function classifyLines(lines, options) {
  classifyTables(lines, options);
  if (!['tasks', 'travel'].includes(options.listType)) {
    classifyRecipes(lines);
  }
  if (lines[0]?.kind === null && isTitle(lines, options)) {
    lines[0].kind = 'title';
  }
  const hasGroups = lines.filter((line) => line.startsBlock && isGroupName(line.text)).length > 1;
  const isPage = lines.filter(isPageControl).length > 1;
  const parents = [];
  for (const [index, line] of lines.entries()) {
    if (line.kind) {
      continue;
    }
    while (parents.at(-1)?.indent >= line.indent) {
      parents.pop();
    }
    if (line.marker === 'note') {
      line.kind = 'note';
    } else if (isHeading({ ...line, hasPeerGroup: hasGroups }, lines[index + 1], options)) {
      line.kind = 'heading';
    } else {
      const isFurniture =
        isMetadata(line) ||
        (isPage && isPageControl(line)) ||
        INGREDIENT_HEADINGS.has(line.words.join(' '));
      const isTask = options.listType === 'tasks' && startsTask(line.text);
      line.kind = isFurniture && line.marker !== 'checkbox' && !isTask ? 'other' : 'item';
      if (parents.length > 0) {
        classifyChild(line, parents.at(-1), options);
      }
      parents.push(...(hasListMarker(line) && line.kind === 'item' ? [line] : []));
    }
  }
  return lines;
}
