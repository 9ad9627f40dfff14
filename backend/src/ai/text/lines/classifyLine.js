import { findCatalogEntry, readCount, readUnit } from '@tallybag/common';

import { matchPhrase, splitNormalizedWords } from '../words/matchWords.js';
import { readRequest } from '../requests/readRequest.js';
import {
  AISLE_HEADINGS,
  COOKING_VERBS,
  GROUP_HEADINGS,
  INGREDIENT_HEADINGS,
  METADATA_LABELS,
  METHOD_HEADINGS,
  PAGE_CONTROL_LABELS,
  STEP_PREFIXES,
  STEP_WORDS,
  TITLE_WORDS,
} from '../words/headingWords.js';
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
const URL_PATTERN = /^(?:https?:\/\/|www\.)\S+$/i;
const SCALE_BUTTONS = /^(?:[\d/.½]{1,3}x ?){2,5}$/i;
const PART_HEADING = /^(?:for .+|to (?:serve|garnish|finish|decorate))$/;
const UNDERLINE = /^[-=_]{3,}$/;

export function hasListMarker(line) {
  return line.marker === 'bullet' || line.marker === 'number';
}

export function startsWithNumber({ text }) {
  return readCount(text) !== null;
}

export function hasCookingMeasure({ text }) {
  const count = readCount(text);
  const unitMatch = count && readUnit(count.rest);
  return unitMatch?.unit.isCookingMeasure ?? false;
}

/** Returns whether the normalized words name an aisle or a part of a recipe. */
export function isGroupName(normalizedWords) {
  return (
    AISLE_HEADINGS.has(normalizedWords.join(' ')) || GROUP_HEADINGS.has(normalizedWords.join(' '))
  );
}

/** Returns the normalized words before the first bracket or comma, which contain the name. */
function getHeadWords(text) {
  return splitNormalizedWords(text.split(/[(,;]| [-–—] /, 1)[0]);
}

/** Returns the normalized words before the first bracket or colon, as one phrase. */
function getLabel({ text }) {
  return splitNormalizedWords(text.split(/[(:]/, 1)[0]).join(' ');
}

/** Returns whether `text` is a catalog name outside DISH_CATEGORY_IDS. */
function isBasicProduct(text) {
  const entry = findCatalogEntry(text);
  return entry !== null && !DISH_CATEGORY_IDS.has(entry.categoryId);
}

/** Matches an instruction such as "Whisk the eggs" or "In a bowl, mix everything". */
export function isStep({ text, normalizedWords, marker }) {
  const hasStepWord = normalizedWords.some((word) => STEP_WORDS.has(word));
  if (STEP_PREFIXES.has(normalizedWords[0])) {
    return hasStepWord && normalizedWords.some((word) => COOKING_VERBS.has(word));
  }
  if (
    !COOKING_VERBS.has(normalizedWords[0]) ||
    normalizedWords[1] === 'of' ||
    normalizedWords.some((word) => LIST_NOUNS.has(word))
  ) {
    return false;
  }
  // "Cream cheese for the party" starts with a name and not with a verb.
  const startsWithName = [1, 2, 3].some((length) => {
    const isWholeName = length > 1 || getHeadWords(text).length === 1;
    return isWholeName && findCatalogEntry(normalizedWords.slice(0, length).join(' '));
  });
  const isNumberedSentence =
    marker === 'number' && normalizedWords.length >= MIN_SENTENCE_WORD_COUNT;
  return !startsWithName && (hasStepWord || isNumberedSentence || /[.!]$/.test(text));
}

/** Matches "see you at six" and "that would be great", but not "IT supplies" or "Wii U". */
export function isSentence(text) {
  const normalizedWords = getHeadWords(text);
  const englishWords = normalizedWords.filter(
    (word) => SENTENCE_WORDS.has(word) || GRAMMAR_WORDS.has(word),
  );
  const isEnglish = new Set(englishWords).size >= MIN_ENGLISH_WORD_COUNT;
  const isLong = normalizedWords.length >= MIN_SENTENCE_WORD_COUNT;
  if (text.endsWith('?') && normalizedWords.length > 1 && SENTENCE_WORDS.has(normalizedWords[0])) {
    return true;
  }
  return normalizedWords.some((word, index) => {
    const isThankYou =
      word === 'you' &&
      normalizedWords[index - 1] === 'thank' &&
      index < normalizedWords.length - 1;
    // "i" means "and" in several languages.
    const isConjunction = word === 'i' && index > 0 && !isEnglish && !text.includes(' I ');
    const isPronoun = PERSONAL_PRONOUNS.has(word) && !isThankYou && !isConjunction;
    return isPronoun || (isLong && isEnglish && !isThankYou && SENTENCE_WORDS.has(word));
  });
}

/** Matches running text, such as the introduction of a recipe. */
export function isProse(line) {
  if (startsWithNumber(line)) {
    return false;
  }
  const isLong = line.normalizedWords.length >= MIN_PROSE_WORD_COUNT && line.marker !== 'bullet';
  const hasSentenceWord = line.normalizedWords.some((word) => SENTENCE_WORDS.has(word));
  return isSentence(line.text) || (isLong && (hasSentenceWord || /[.!?]$/.test(line.text)));
}

/** Matches "Ingredients", "Ingredients (serves 4)", "Dry ingredients" and similar lines. */
export function isIngredientHeading(line) {
  const { normalizedWords } = line;
  const isShort = normalizedWords.length <= MAX_HEADING_WORD_COUNT && !hasListMarker(line);
  const hasIngredientWord =
    normalizedWords[0] === 'ingredients' || normalizedWords.at(-1) === 'ingredients';
  return (
    INGREDIENT_HEADINGS.has(getLabel(line)) ||
    (isShort && hasIngredientWord && !isStep(line) && !readRequest(line.text).isRequest)
  );
}

export function isMethodHeading(line) {
  return line.marker !== 'bullet' && METHOD_HEADINGS.has(getLabel(line));
}

/** Matches "Prep time: 10 min", "Serves 4", a URL and the buttons of a recipe page. */
export function isMetadata(line) {
  const { text, normalizedWords } = line;
  const labelLength = matchPhrase(normalizedWords, METADATA_LABELS);
  const isLabel = METADATA_LABELS.has(getLabel(line)) && (text.includes(':') || labelLength > 1);
  const hasNumber = /^(?:\d|about$)/.test(normalizedWords[labelLength]) && !text.includes('%');
  const hasValue = isLabel || hasNumber;
  return (
    (labelLength > 0 && hasValue) ||
    PAGE_CONTROL_LABELS.has(normalizedWords.join(' ')) ||
    [DURATION, URL_PATTERN, SCALE_BUTTONS].some((pattern) => pattern.test(text))
  );
}

/** Matches the heading of the lines below it: "Dairy", "For the sauce", "Saturday:". */
export function isHeading(line, nextLine) {
  const { text, normalizedWords, marker } = line;
  if (marker === 'heading' || (nextLine && text.endsWith(':'))) {
    return true;
  }
  const isShort = normalizedWords.length <= MAX_HEADING_WORD_COUNT && !text.includes(',');
  if (marker || !nextLine || !isShort || startsWithNumber(line)) {
    return false;
  }
  if (hasListMarker(nextLine) && !isStep(nextLine)) {
    return isGroupName(normalizedWords) || (!isBasicProduct(text) && !readRequest(text).isRequest);
  }
  const startsGroup = line.startsBlock && !line.isFirst && !nextLine.startsBlock;
  return (
    PART_HEADING.test(normalizedWords.join(' ')) ||
    AISLE_HEADINGS.has(normalizedWords.join(' ')) ||
    (isGroupName(normalizedWords) && (startsGroup || hasCookingMeasure(nextLine)))
  );
}

function hasMultipleItems(lines) {
  return (
    lines.length > 1 ||
    lines[0].text.includes(',') ||
    lines[0].normalizedWords.length >= MIN_SENTENCE_WORD_COUNT
  );
}

/** Returns whether the first of `lines` is the title of the others. */
export function isTitle([line, ...otherLines]) {
  if (otherLines.length === 0 || line.marker) {
    return false;
  }
  const { normalizedWords, text } = line;
  const nonNumericWords = normalizedWords.filter((word) => !/^\d/.test(word));
  const isListName = normalizedWords.at(-1) === 'list' && !readRequest(text).isRequest;
  if (
    isListName ||
    (nonNumericWords.length > 0 && nonNumericWords.every((word) => TITLE_WORDS.has(word)))
  ) {
    return true;
  }
  if (startsWithNumber(line) || /,|: \S/.test(text) || readRequest(text).isRequest) {
    return false;
  }
  if (normalizedWords.includes('recipe') || UNDERLINE.test(otherLines[0].text)) {
    return true;
  }
  if (isGroupName(normalizedWords)) {
    return otherLines.some((other) => other.startsBlock && isGroupName(other.normalizedWords));
  }
  const hasAmount = /\p{N}/u.test(text) && !normalizedWords.some((word) => TITLE_WORDS.has(word));
  // When every line follows an empty one, an empty line does not mark a title.
  const isDoubleSpaced = otherLines.length > 1 && otherLines.every((other) => other.startsBlock);
  const isSeparateBlock =
    otherLines[0].startsBlock && !isDoubleSpaced && hasMultipleItems(otherLines);
  const isRecipe = otherLines.filter(hasCookingMeasure).length >= MIN_COOKING_MEASURE_COUNT;
  return (
    !hasAmount &&
    ((isSeparateBlock && !findCatalogEntry(text)) || (isRecipe && !isBasicProduct(text)))
  );
}
