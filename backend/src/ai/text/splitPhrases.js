import { findCatalogEntry, findUnit, parseAmount, splitPrice } from '@tallybag/common';

import { hasName, matchPhrase, splitKeys } from './matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { isModifier, isModifierText } from './splitName.js';
import {
  COMMA_NOTE_OPENERS,
  COMMA_NOTE_WORDS,
  EXAMPLE_OPENERS,
  NOTE_OPENERS,
  PREPARATION_ADVERBS,
  PREPARATION_WORDS,
} from './words/ingredientWords.js';

/** Brackets and list separators. A comma between two digits is a decimal or grouping mark. */
const DELIMITER = /([()[\]]|(?<!\p{Nd}),|,(?!\p{Nd})|[;，、；،•|]| · )/u;

/** Splits `text` at the separators that are not in brackets. */
function splitAtSeparators(text) {
  const segments = [''];
  let depth = 0;
  for (const [index, part] of text.split(DELIMITER).entries()) {
    const isDelimiter = index % 2 === 1;
    if (part === '(' || part === '[') {
      depth += 1;
    } else if (part === ')' || part === ']') {
      depth = Math.max(0, depth - 1);
    } else if (isDelimiter && depth === 0) {
      segments.push('');
      continue;
    }
    segments[segments.length - 1] += part;
  }
  return segments.map((segment) => segment.trim()).filter((segment) => segment !== '');
}

function isAmountText(segment, options) {
  return (
    parseAmount(convertSpokenNumber(segment, options), options) !== null ||
    splitPrice(`item ${segment}`, options)?.rest === 'item' ||
    !hasName(segment)
  );
}

function isPreparation(key) {
  return PREPARATION_WORDS.has(key) || PREPARATION_ADVERBS.has(key);
}

/** Returns whether `segment`, after a comma, describes the item before it. */
function isNote(segment, options) {
  const keys = splitKeys(segment.split('(', 1)[0]);
  if (findCatalogEntry(keys.join(' '))) {
    return false;
  }
  if (keys.length === 0 || isModifierText(segment) || isAmountText(segment, options)) {
    return true;
  }
  if (COMMA_NOTE_OPENERS.has(keys[0]) || matchPhrase(keys, NOTE_OPENERS) > 0) {
    return true;
  }
  if (readMeasure(segment, options)) {
    return keys.includes('each') || keys.includes('reserved');
  }
  // "grated parmesan" is an item, and "cut into wedges" is not.
  const nounKeys = keys.slice(keys.findIndex((key) => !isModifier(key)));
  if (findCatalogEntry(nounKeys.join(' '))) {
    return false;
  }
  return keys.some((key) => isPreparation(key) || COMMA_NOTE_WORDS.has(key));
}

/** Returns whether `text` still lacks a name: "2 lb boneless" before ", skinless chicken". */
function isIncomplete(text, options) {
  const nameText = readMeasure(text, options)?.rest ?? text;
  return (isModifierText(nameText) && !findCatalogEntry(nameText)) || isAmountText(text, options);
}

/**
 * Splits a line at its commas and semicolons into the texts of its items. A note or an amount
 * after a comma stays with its item. In a recipe, only a known name or an amount starts a new item.
 */
export function splitPhrases(text, { isRecipe, ...options }) {
  const phrases = [];
  let isAwaitingName = false;
  let isInExamples = false;
  let previousSegment = '';
  for (const segment of splitAtSeparators(text)) {
    const hasAmount = readMeasure(segment, options) !== null;
    isInExamples =
      !hasAmount && (isInExamples || matchPhrase(splitKeys(segment), EXAMPLE_OPENERS) > 0);
    const isUnit = findUnit(segment)?.isMeasure && isAmountText(previousSegment, options);
    const isRecipeNote =
      isRecipe && !hasAmount && (!findCatalogEntry(segment) || /^\p{N}/u.test(text));

    if (phrases.length === 0) {
      phrases.push(segment);
      isAwaitingName = isIncomplete(segment, options);
    } else if (isUnit || (isAwaitingName && isAmountText(previousSegment, options))) {
      phrases[phrases.length - 1] += ` ${segment}`;
      isAwaitingName &&= Boolean(isUnit);
    } else if (isAwaitingName || isInExamples || isRecipeNote || isNote(segment, options)) {
      phrases[phrases.length - 1] += `, ${segment}`;
      isAwaitingName &&= isModifierText(segment);
    } else {
      phrases.push(segment);
      isAwaitingName = isIncomplete(segment, options);
    }
    previousSegment = segment;
  }
  return phrases;
}
