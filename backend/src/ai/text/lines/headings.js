import { AISLE_HEADINGS, findCatalogEntry } from '@tallybag/common';

import { readRequest } from '../requests/readRequest.js';
import { startsTask } from '../requests/splitTasks.js';
import { TITLE_WORDS } from '../words/headingWords.js';
import { getLabel, isGroupName, isSmallTalk, namesProduct } from './lineTraits.js';

const MAX_HEADING_WORD_COUNT = 8;
const LIST_NAME = /^(?!add|put)[^,]*\b(?:check)?list\W*$/i;
const OCCASION =
  /^\S+ (?:\d+\w* )?(?:party|trip|holiday|weekend|wedding|birthday)\W*$|^(?:weekend|trip) (?:at|in|to) /i;
const COMPLETED_HEADING = /^\d+ (?:completed|checked) items?$/i;

/** Returns whether `line` is short, and no enumeration, amount, greeting or request for an item. */
function canBeHeading({ text, words, marker }) {
  const isShort = words.length <= MAX_HEADING_WORD_COUNT && !/^\p{N}|,|: \S|\?$/u.test(text);
  const request = !marker && isShort && !isSmallTalk(text) && readRequest(text);
  return request && !(request.intent && request.text);
}

/** Matches "Shopping list", "Costco run" and "Mia's birthday". */
function isListName({ text, words }) {
  const hasTitleWords = words.every((word) => TITLE_WORDS.has(word) || /^\d|days?$/.test(word));
  const isOccasion = OCCASION.test(text) && !startsTask(text);
  return LIST_NAME.test(text) || isOccasion || (hasTitleWords && /^\p{L}/u.test(text));
}

export function isTitle([line, ...otherLines], { listType }) {
  const { text, role } = line;
  const [nextLine] = otherLines;
  const isName = !/bullet|number/.test(line.marker) && isListName(line);
  if (role === 'heading' || text.endsWith(':')) {
    const isAlone = !isGroupName(text) && !otherLines.some((other) => other.role === 'heading');
    return (isAlone && (line.marker === 'heading' || isName)) || nextLine.role === 'heading';
  }
  // When every line follows an empty one, an empty line does not mark a title.
  const hasList = otherLines.some((other) => !other.startsBlock || /,|( \S+){3}/.test(other.text));
  const isSetApart = (nextLine.startsBlock && hasList) || otherLines[1]?.kind === 'row';
  const isItem = startsWithProduct(text) || (listType === 'tasks' && startsTask(text));
  return isName || (isSetApart && !isItem && role !== 'prose' && canBeHeading(line));
}

/** Matches "milk", "milk 2" and "kabanos 500 g", but not the aisle "meat". */
function startsWithProduct(text) {
  const isKnown = findCatalogEntry(text.replace(/ \S*\d.*/, '')) !== null;
  return (isKnown || /\d ?(?:k?g|m?l|lbs?|oz)\b/i.test(text)) && !isGroupName(text);
}

/** Matches a line that starts a block and differs from the next in case: "CAMPING", then "tent". */
function hasHeadingCase({ text, startsBlock }, nextLine, canBeGroup) {
  const isUpperCase = /^\P{Ll}*\p{Lu}{3}\P{Ll}*$/u.test(text) && /\p{Ll}/u.test(nextLine.text);
  const isCapitalized = /^\p{Lu}\D+$/u.test(text) && /^\p{Ll}/u.test(nextLine.text);
  const isGroup = isUpperCase || (canBeGroup && (isCapitalized || isGroupName(text)));
  return startsBlock && !nextLine.startsBlock && isGroup;
}

/** Matches the heading of the lines below it: "Dairy", "Mia:", "## Kitchen". */
export function isHeading(line, nextLine, { listType, canBeGroup }) {
  const { text, marker, isBold } = line;
  const isRequest = /request|prose/.test(line.role) && namesProduct(text);
  const hasColon = text.endsWith(':') && !isRequest;
  const isExplicit = hasColon || marker === 'heading' || COMPLETED_HEADING.test(text);
  if (isExplicit || !canBeHeading(line)) {
    return isExplicit;
  }
  const isItem = startsWithProduct(text) || (listType !== 'shopping' && startsTask(text));
  if (/bullet|number/.test(nextLine.marker) || (isBold && !nextLine.isBold)) {
    return !isItem || isBold || (listType !== 'shopping' && line.startsBlock);
  }
  const isLabel = AISLE_HEADINGS.has(getLabel(text)) || /^for /i.test(text);
  return isLabel || (!isItem && hasHeadingCase(line, nextLine, canBeGroup));
}
