import { findCatalogEntry, readCount, readUnit } from '@tallybag/common';

import { matchPhrase, splitKeys } from './matchWords.js';
import {
  COOKING_VERBS,
  INGREDIENT_HEADINGS,
  METADATA_LABELS,
  METHOD_HEADINGS,
  PAGE_PHRASES,
  STEP_OPENERS,
  STEP_WORDS,
} from './words/headingWords.js';
import { COOKING_UNITS } from './words/ingredientWords.js';
import { LIST_NOUNS, SENTENCE_WORDS } from './words/requestWords.js';

const MIN_SENTENCE_WORD_COUNT = 7;
const MAX_HEADING_WORD_COUNT = 6;
const DURATION = /^\d[\d\s/.-]{0,8}(?:min|mins|minutes|hrs?|hours?|servings|kcal|calories)\b/i;
const WEB_ADDRESS = /^(?:https?:\/\/|www\.)\S+$/i;
const SCALE_BUTTONS = /^(?:[\d/.½]{1,3}x ?){2,5}$/i;

export function startsWithNumber({ text }) {
  return readCount(text) !== null;
}

export function hasCookingMeasure({ text }) {
  const count = readCount(text);
  return count !== null && COOKING_UNITS.has(readUnit(count.rest)?.unit.name);
}

/** Returns the folded words before the first bracket or comma, where an item's name is. */
function getHeadKeys(text) {
  return splitKeys(text.split(/[(,;]| [-–—] /, 1)[0]);
}

function getHeadingPhrase({ text }) {
  return splitKeys(text.split(/[(:]/, 1)[0]).join(' ');
}

/** Matches "Ingredients", "Ingredients (serves 4)", "Ingredients for the sauce" and the like. */
export function isIngredientHeading(line) {
  const isShort = line.keys.length <= MAX_HEADING_WORD_COUNT;
  const hasIngredientWord = line.keys[0] === 'ingredients' || line.keys.at(-1) === 'ingredients';
  return (
    INGREDIENT_HEADINGS.has(getHeadingPhrase(line)) ||
    (isShort && hasIngredientWord && !line.marker?.match(/bullet|number/) && !isStep(line))
  );
}

export function isMethodHeading(line) {
  return line.marker !== 'bullet' && METHOD_HEADINGS.has(getHeadingPhrase(line));
}

/** Matches "Prep time: 10 min", "Serves 4", a web address and the buttons of a recipe page. */
export function isMetadata(line) {
  const { text, keys } = line;
  const labelLength = matchPhrase(keys, METADATA_LABELS);
  const hasValue =
    METADATA_LABELS.has(getHeadingPhrase(line)) || /^(?:\d|about$)/.test(keys[labelLength] ?? '');
  return (
    (labelLength > 0 && hasValue) ||
    PAGE_PHRASES.has(keys.join(' ')) ||
    [DURATION, WEB_ADDRESS, SCALE_BUTTONS].some((pattern) => pattern.test(text))
  );
}

/** Matches an instruction such as "Whisk the eggs" or "In a bowl, mix everything". */
export function isStep({ text, keys, marker }) {
  if (keys.some((key) => LIST_NOUNS.has(key))) {
    return false;
  }
  if (STEP_OPENERS.has(keys[0])) {
    return keys.some((key) => COOKING_VERBS.has(key)) && keys.some((key) => STEP_WORDS.has(key));
  }
  if (!COOKING_VERBS.has(keys[0]) || findCatalogEntry(getHeadKeys(text).join(' '))) {
    return false;
  }
  const isSentence = /[.!]$/.test(text) || (marker === 'number' && keys.length >= 4);
  return keys[1] !== 'of' && (isSentence || keys.some((key) => STEP_WORDS.has(key)));
}

/** Matches a sentence, such as a recipe's introduction or a chat message. */
export function isProse(line) {
  if (startsWithNumber(line)) {
    return false;
  }
  const headKeys = getHeadKeys(line.text);
  const isLong = line.keys.length >= MIN_SENTENCE_WORD_COUNT;
  const hasSentenceWord = (isLong && !line.marker ? line.keys : headKeys).some((key) =>
    SENTENCE_WORDS.has(key),
  );
  return hasSentenceWord || (isLong && line.marker !== 'bullet' && /[.!?]$/.test(line.text));
}
