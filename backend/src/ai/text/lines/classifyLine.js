import { findCatalogEntry, readCount, readUnit } from '@tallybag/common';

import { matchPhrase, splitKeys } from '../words/matchWords.js';
import { readRequest } from '../requests/readRequest.js';
import {
  AISLE_HEADINGS,
  COOKING_VERBS,
  GROUP_HEADINGS,
  INGREDIENT_HEADINGS,
  METADATA_LABELS,
  METHOD_HEADINGS,
  PAGE_PHRASES,
  STEP_OPENERS,
  STEP_WORDS,
  TITLE_WORDS,
} from '../words/headingWords.js';
import { COOKING_UNITS } from '../words/ingredientWords.js';
import {
  GRAMMAR_WORDS,
  LIST_NOUNS,
  PERSONAL_PRONOUNS,
  SENTENCE_WORDS,
} from '../words/requestWords.js';

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_ENGLISH_WORD_COUNT = 2;
const MIN_PROSE_WORD_COUNT = 7;
const MAX_HEADING_WORD_COUNT = 8;
const MIN_COOKING_MEASURE_COUNT = 2;
/** Categories of prepared dishes, whose names are also the titles of recipes. */
const DISH_CATEGORY_IDS = new Set(['bakery', 'deli', 'frozen', 'snacks']);

const DURATION = /^\d[\d /.-]{0,8}(?:mins?|minutes|hrs?|hours?|servings|kcal|calories)$/i;
const WEB_ADDRESS = /^(?:https?:\/\/|www\.)\S+$/i;
const SCALE_BUTTONS = /^(?:[\d/.½]{1,3}x ?){2,5}$/i;
const PART_HEADING = /^(?:for .+|to (?:serve|garnish|finish|decorate))$/;
const UNDERLINE = /^[-=_]{3,}$/;

export function isListed(line) {
  return line.marker === 'bullet' || line.marker === 'number';
}

export function startsWithNumber({ text }) {
  return readCount(text) !== null;
}

export function hasCookingMeasure({ text }) {
  const count = readCount(text);
  return count !== null && COOKING_UNITS.has(readUnit(count.rest)?.unit.name);
}

/** Returns whether the folded words name an aisle or a part of a recipe. */
export function isGroupName(keys) {
  return AISLE_HEADINGS.has(keys.join(' ')) || GROUP_HEADINGS.has(keys.join(' '));
}

/** Returns the folded words before the first bracket or comma, where an item's name is. */
function getHeadKeys(text) {
  return splitKeys(text.split(/[(,;]| [-–—] /, 1)[0]);
}

/** Returns the folded words before the first bracket or colon, as one phrase. */
function getLabel({ text }) {
  return splitKeys(text.split(/[(:]/, 1)[0]).join(' ');
}

/** Returns whether `text` is in the catalog as something other than a prepared dish. */
function isProduct(text) {
  const entry = findCatalogEntry(text);
  return entry !== null && !DISH_CATEGORY_IDS.has(entry.categoryId);
}

/** Matches an instruction such as "Whisk the eggs" or "In a bowl, mix everything". */
export function isStep({ text, keys, marker }) {
  const hasStepWord = keys.some((key) => STEP_WORDS.has(key));
  if (STEP_OPENERS.has(keys[0])) {
    return hasStepWord && keys.some((key) => COOKING_VERBS.has(key));
  }
  if (!COOKING_VERBS.has(keys[0]) || keys[1] === 'of' || keys.some((key) => LIST_NOUNS.has(key))) {
    return false;
  }
  // "Cream cheese for the party" starts with a name and not with a verb.
  const startsWithName = [1, 2, 3].some((length) => {
    const isWholeName = length > 1 || getHeadKeys(text).length === 1;
    return isWholeName && findCatalogEntry(keys.slice(0, length).join(' '));
  });
  const isNumberedSentence = marker === 'number' && keys.length >= MIN_SENTENCE_WORD_COUNT;
  return !startsWithName && (hasStepWord || isNumberedSentence || /[.!]$/.test(text));
}

/** Matches "see you at six" and "that would be great", but not "IT supplies" or "Wii U". */
export function isSentence(text) {
  const keys = getHeadKeys(text);
  const englishKeys = keys.filter((key) => SENTENCE_WORDS.has(key) || GRAMMAR_WORDS.has(key));
  const isEnglish = new Set(englishKeys).size >= MIN_ENGLISH_WORD_COUNT;
  const isLong = keys.length >= MIN_SENTENCE_WORD_COUNT;
  if (text.endsWith('?') && keys.length > 1 && SENTENCE_WORDS.has(keys[0])) {
    return true;
  }
  return keys.some((key, index) => {
    const isThankYou = key === 'you' && keys[index - 1] === 'thank' && index < keys.length - 1;
    // "i" means "and" in several languages.
    const isConjunction = key === 'i' && index > 0 && !isEnglish && !text.includes(' I ');
    const isPronoun = PERSONAL_PRONOUNS.has(key) && !isThankYou && !isConjunction;
    return isPronoun || (isLong && isEnglish && !isThankYou && SENTENCE_WORDS.has(key));
  });
}

/** Matches running text, such as the introduction of a recipe. */
export function isProse(line) {
  if (startsWithNumber(line)) {
    return false;
  }
  const isLong = line.keys.length >= MIN_PROSE_WORD_COUNT && line.marker !== 'bullet';
  const hasSentenceWord = line.keys.some((key) => SENTENCE_WORDS.has(key));
  return isSentence(line.text) || (isLong && (hasSentenceWord || /[.!?]$/.test(line.text)));
}

/** Matches "Ingredients", "Ingredients (serves 4)", "Dry ingredients" and the like. */
export function isIngredientHeading(line) {
  const { keys } = line;
  const isShort = keys.length <= MAX_HEADING_WORD_COUNT && !isListed(line);
  const hasIngredientWord = keys[0] === 'ingredients' || keys.at(-1) === 'ingredients';
  return (
    INGREDIENT_HEADINGS.has(getLabel(line)) ||
    (isShort && hasIngredientWord && !isStep(line) && !readRequest(line.text).isRequest)
  );
}

export function isMethodHeading(line) {
  return line.marker !== 'bullet' && METHOD_HEADINGS.has(getLabel(line));
}

/** Matches "Prep time: 10 min", "Serves 4", a web address and the buttons of a recipe page. */
export function isMetadata(line) {
  const { text, keys } = line;
  const labelLength = matchPhrase(keys, METADATA_LABELS);
  const isLabel = METADATA_LABELS.has(getLabel(line)) && (text.includes(':') || labelLength > 1);
  const hasNumber = /^(?:\d|about$)/.test(keys[labelLength]) && !text.includes('%');
  const hasValue = isLabel || hasNumber;
  return (
    (labelLength > 0 && hasValue) ||
    PAGE_PHRASES.has(keys.join(' ')) ||
    [DURATION, WEB_ADDRESS, SCALE_BUTTONS].some((pattern) => pattern.test(text))
  );
}

/** Matches the heading of the lines below it: "Dairy", "For the sauce", "Saturday:". */
export function isHeading(line, nextLine) {
  const { text, keys, marker } = line;
  if (marker === 'heading' || (nextLine && text.endsWith(':'))) {
    return true;
  }
  const isShort = keys.length <= MAX_HEADING_WORD_COUNT && !text.includes(',');
  if (marker || !nextLine || !isShort || startsWithNumber(line)) {
    return false;
  }
  if (isListed(nextLine) && !isStep(nextLine)) {
    return isGroupName(keys) || (!isProduct(text) && !readRequest(text).isRequest);
  }
  const startsGroup = line.startsBlock && !line.isFirst && !nextLine.startsBlock;
  return (
    PART_HEADING.test(keys.join(' ')) ||
    AISLE_HEADINGS.has(keys.join(' ')) ||
    (isGroupName(keys) && (startsGroup || hasCookingMeasure(nextLine)))
  );
}

function hasSeveralItems(lines) {
  return (
    lines.length > 1 ||
    lines[0].text.includes(',') ||
    lines[0].keys.length >= MIN_SENTENCE_WORD_COUNT
  );
}

/** Returns whether the first of `lines` is the title of the others. */
export function isTitle([line, ...otherLines]) {
  if (otherLines.length === 0 || line.marker) {
    return false;
  }
  const { keys, text } = line;
  const wordKeys = keys.filter((key) => !/^\d/.test(key));
  const isListName = keys.at(-1) === 'list' && !readRequest(text).isRequest;
  if (isListName || (wordKeys.length > 0 && wordKeys.every((key) => TITLE_WORDS.has(key)))) {
    return true;
  }
  if (startsWithNumber(line) || /,|: \S/.test(text) || readRequest(text).isRequest) {
    return false;
  }
  if (keys.includes('recipe') || UNDERLINE.test(otherLines[0].text)) {
    return true;
  }
  if (isGroupName(keys)) {
    return otherLines.some((other) => other.startsBlock && isGroupName(other.keys));
  }
  const hasAmount = /\p{N}/u.test(text) && !keys.some((key) => TITLE_WORDS.has(key));
  // When every line follows an empty one, the first is not set apart from the others.
  const isDoubleSpaced = otherLines.length > 1 && otherLines.every((other) => other.startsBlock);
  const isSeparateBlock =
    otherLines[0].startsBlock && !isDoubleSpaced && hasSeveralItems(otherLines);
  const isRecipe = otherLines.filter(hasCookingMeasure).length >= MIN_COOKING_MEASURE_COUNT;
  return (
    !hasAmount && ((isSeparateBlock && !findCatalogEntry(text)) || (isRecipe && !isProduct(text)))
  );
}
