import { findCatalogEntry, findUnit, parseAmount, splitPrice } from '@tallybag/common';

import { hasName, matchPhrase, splitKeys } from './matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { isModifier, isModifierText } from './splitName.js';
import {
  COMMA_NOTE_OPENERS,
  COMMA_NOTE_WORDS,
  EXAMPLE_OPENERS,
  FRUIT_PART_WORDS,
  NOTE_OPENERS,
  NOTE_PREPOSITIONS,
  PREPARATION_WORDS,
} from './words/ingredientWords.js';

/** Brackets and list separators. A comma between two digits is a decimal or grouping mark. */
const DELIMITER = /([()[\]]|(?<!\p{Nd}),|,(?!\p{Nd})|[;，、；،•|]| · )/u;
const PARTICIPLE_OR_ADVERB = /^\p{L}{3,}(?:[^e]ed|ly|ways|wise)$/u;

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

/** Returns whether `segment` is only an amount or a price. "7 rolls" is an item. */
function isAmountText(segment, options) {
  const amountText = convertSpokenNumber(segment.replace(/ \([^()]*\)$/, ''), options);
  const amount = parseAmount(amountText, options);
  if (amount) {
    const unit = findUnit(amount.unit ?? '');
    return !unit || unit.isMeasure || !findCatalogEntry(unit.plural);
  }
  return !hasName(segment) || splitPrice(`item ${segment}`, options)?.rest === 'item';
}

/** Returns whether the words tell what to do with an item, unlike the name "grated parmesan". */
function isInstruction(keys) {
  const nounKeys = keys.slice(keys.findIndex((key) => !isModifier(key)));
  if (findCatalogEntry(nounKeys.join(' '))) {
    return false;
  }
  const isBeforeName = !NOTE_PREPOSITIONS.has(keys[1]) && findCatalogEntry(keys.at(-1)) !== null;
  const startsWithVerb = PARTICIPLE_OR_ADVERB.test(keys[0]) && !isBeforeName;
  return (
    startsWithVerb || keys.some((key) => PREPARATION_WORDS.has(key) || COMMA_NOTE_WORDS.has(key))
  );
}

/** Returns whether `segment`, after a comma, describes the item before it. */
function isNote(segment, options) {
  const keys = splitKeys(segment.split('(', 1)[0]);
  if (keys.length === 0 || isAmountText(segment, options)) {
    return true;
  }
  if (findCatalogEntry(keys.join(' '))) {
    return false;
  }
  const isFruitPart = FRUIT_PART_WORDS.has(keys[0]) && (keys[1] === 'and' || keys.length === 1);
  if (isFruitPart || COMMA_NOTE_OPENERS.has(keys[0]) || matchPhrase(keys, NOTE_OPENERS) > 0) {
    return true;
  }
  const measure = readMeasure(segment, options);
  if (measure) {
    return isModifierText(measure.rest) || keys.some((key) => COMMA_NOTE_WORDS.has(key));
  }
  return isModifierText(segment) || isInstruction(keys);
}

/** Returns whether `segment` still lacks a name: "2 lb boneless" before ", skinless chicken". */
function isIncomplete(segment, options) {
  const nameText = readMeasure(segment, options)?.rest ?? segment;
  return (
    (isModifierText(nameText) && !findCatalogEntry(nameText)) || isAmountText(segment, options)
  );
}

/** In a recipe, an ingredient with an amount has a line of its own. The rest of it is notes. */
function isRecipeNote(segment, firstSegment, options) {
  return readMeasure(firstSegment, options) !== null || findCatalogEntry(segment) === null;
}

/**
 * Splits a line at its commas and semicolons into the texts of its items. A note or an amount
 * after a comma stays with its item.
 */
export function splitPhrases(text, { isRecipe, ...options }) {
  const segments = splitAtSeparators(text);
  const phrases = [];
  let isAwaitingName = false;
  let isInExamples = false;
  for (const [index, segment] of segments.entries()) {
    const isAfterAmount = index > 0 && isAmountText(segments[index - 1], options);
    const isUnit = isAfterAmount && findUnit(segment)?.isMeasure === true;
    const startsExamples = matchPhrase(splitKeys(segment), EXAMPLE_OPENERS) > 0;
    isInExamples = startsExamples || (isInExamples && !readMeasure(segment, options));
    const continuesPhrase =
      isAwaitingName ||
      isUnit ||
      isInExamples ||
      (isRecipe && isRecipeNote(segment, segments[0], options)) ||
      isNote(segment, options);

    if (index === 0 || !continuesPhrase) {
      phrases.push(segment);
      isAwaitingName = isIncomplete(segment, options);
    } else {
      // Cells such as "flour,500,g" and "2,milk" join without their comma.
      const separator = isUnit || (isAwaitingName && isAfterAmount) ? ' ' : ', ';
      phrases[phrases.length - 1] += separator + segment;
      isAwaitingName &&= isUnit || isModifierText(segment);
    }
  }
  return phrases;
}
