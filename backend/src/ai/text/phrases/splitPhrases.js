import { findCatalogEntry, findUnit, parseAmount, splitPrice } from '@tallybag/common';

import { hasName, matchPhrase, splitKeys } from '../words/matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { isModifier, isModifierText } from './splitName.js';
import {
  COMMA_NOTE_OPENERS,
  COMMA_NOTE_WORDS,
  EXAMPLE_OPENERS,
  FRUIT_PART_WORDS,
  INSTRUCTION_VERBS,
  NOTE_OPENERS,
  NOTE_PREPOSITIONS,
  PHRASE_LINK_WORDS,
  PREPARATION_WORDS,
  QUALIFIER_OPENERS,
} from '../words/ingredientWords.js';

/** Brackets and list separators. A comma between two digits is a decimal or grouping mark. */
const DELIMITER = /([()[\]]|(?<!\p{Nd}),|,(?!\p{Nd})|[;，、；،•|]| · )/u;
const INLINE_MARKER = / (?:[-–—*]|\p{Emoji_Presentation}\ufe0f?) /u;
const MIN_INLINE_NAME_COUNT = 2;
const PARTICIPLE_OR_ADVERB = /^\p{L}{3,}(?:[^e]ed|ly|ways|wise)$/u;

/** In "milk - eggs - jam" and "🥛 milk 🥚 eggs", marks that elsewhere start a note separate items. */
function replaceInlineMarkers(text) {
  const [firstPart, ...otherParts] = text.split(INLINE_MARKER);
  const knownCount = otherParts.filter((part) => findCatalogEntry(part) !== null).length;
  const hasMinimumNameCount =
    knownCount >= MIN_INLINE_NAME_COUNT && knownCount > otherParts.length / 2;
  return hasMinimumNameCount ? [firstPart, ...otherParts].join(', ') : text;
}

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

/** Returns whether `text` is only an amount or a price. "7 rolls" is an item. */
function isAmountText(text, options) {
  const amountText = convertSpokenNumber(text.replace(/ \([^()]*\)$/, ''), options);
  const amount = parseAmount(amountText, options);
  if (amount) {
    const unit = findUnit(amount.unit ?? '');
    return !unit || unit.isMeasure || !findCatalogEntry(unit.plural);
  }
  return !hasName(text) || splitPrice(`item ${text}`, options)?.rest === 'item';
}

function readSegment(text, options) {
  const keys = splitKeys(text.split('(', 1)[0]);
  const isKnown = !/^\p{N}/u.test(text) && findCatalogEntry(keys.join(' ')) !== null;
  const isAmount = !isKnown && isAmountText(text, options);
  const measure = isKnown ? null : readMeasure(text, options);
  const isDescription = !isKnown && isModifierText(measure?.rest ?? text);
  return { text, keys, isKnown, isAmount, isDescription, hasMeasure: measure !== null };
}

/** Returns whether the words tell what to do with an item, unlike the name "grated parmesan". */
function isInstruction(keys, { followsMeasure }) {
  const nounKeys = keys.slice(keys.findIndex((key) => !isModifier(key)));
  if (findCatalogEntry(nounKeys.join(' '))) {
    return false;
  }
  // Outside an ingredient line, "smoked kabanos" is an unknown product and not a preparation.
  const endsWithNoun = !isModifier(keys.at(-1)) && !COMMA_NOTE_WORDS.has(keys.at(-1));
  const hasLink = keys.some((key) => PHRASE_LINK_WORDS.has(key));
  if (!followsMeasure && keys.length > 1 && endsWithNoun && !hasLink) {
    return false;
  }
  const isBeforeName = !NOTE_PREPOSITIONS.has(keys[1]) && findCatalogEntry(keys.at(-1)) !== null;
  const startsWithVerb =
    (PARTICIPLE_OR_ADVERB.test(keys[0]) && !isBeforeName) || INSTRUCTION_VERBS.has(keys[0]);
  return (
    startsWithVerb || keys.some((key) => PREPARATION_WORDS.has(key) || COMMA_NOTE_WORDS.has(key))
  );
}

/** Matches "no sugar yogurt" and "roll on deodorant", but not "no sugar" or "in olive oil". */
function isQualifiedProduct(keys) {
  if (keys.length < 2 || isModifier(keys.at(-1)) || findCatalogEntry(keys.at(-1)) === null) {
    return false;
  }
  if (QUALIFIER_OPENERS.has(keys[0])) {
    return !keys.includes('the') && findCatalogEntry(keys.slice(1).join(' ')) === null;
  }
  const hasNoteWord =
    COMMA_NOTE_OPENERS.has(keys[0]) ||
    PREPARATION_WORDS.has(keys[0]) ||
    INSTRUCTION_VERBS.has(keys[0]);
  const hasLink = keys.some((key) => PHRASE_LINK_WORDS.has(key));
  return !hasNoteWord && !hasLink && matchPhrase(keys, NOTE_OPENERS) === 0;
}

/** Returns whether a segment, after a comma, describes the item before it. */
function isNote({ keys, isKnown, isAmount, isDescription, hasMeasure }, { followsMeasure }) {
  if (isKnown || (!isAmount && !hasMeasure && isQualifiedProduct(keys))) {
    return false;
  }
  const isFruitPart = FRUIT_PART_WORDS.has(keys[0]) && (keys[1] === 'and' || keys.length === 1);
  const hasNoteOpener = COMMA_NOTE_OPENERS.has(keys[0]) || matchPhrase(keys, NOTE_OPENERS) > 0;
  if (keys.length === 0 || isAmount || isDescription || isFruitPart || hasNoteOpener) {
    return true;
  }
  return hasMeasure
    ? keys.some((key) => COMMA_NOTE_WORDS.has(key))
    : isInstruction(keys, { followsMeasure });
}

/**
 * Splits a line at its commas and semicolons into the texts of its items. A note or an amount
 * after a comma stays with its item.
 */
export function splitPhrases(text, { isRecipe, ...options }) {
  const texts = splitAtSeparators(replaceInlineMarkers(text));
  if (texts.length <= 1) {
    return texts;
  }
  const segments = texts.map((segmentText) => readSegment(segmentText, options));
  const phrases = [];
  let isAwaitingName = false;
  let isInExamples = false;
  let followsMeasure = false;
  for (const [index, segment] of segments.entries()) {
    const isAfterAmount = segments[index - 1]?.isAmount === true;
    const isUnit = isAfterAmount && findUnit(segment.text)?.isMeasure === true;
    // In a recipe, an ingredient with an amount has its own line, and the rest of that is notes.
    const isRecipeNote = isRecipe && (segments[0].hasMeasure || !segment.isKnown);
    const startsExamples = matchPhrase(segment.keys, EXAMPLE_OPENERS) > 0;
    isInExamples = startsExamples || (isInExamples && !segment.hasMeasure);
    const isContinuation =
      isAwaitingName ||
      isUnit ||
      isInExamples ||
      isRecipeNote ||
      isNote(segment, { followsMeasure });

    if (index === 0 || !isContinuation) {
      phrases.push(segment.text);
      followsMeasure = segment.hasMeasure;
      // "2 lb boneless" has no name until ", skinless chicken" follows.
      isAwaitingName = segment.isDescription || segment.isAmount;
    } else {
      // Cells such as "flour,500,g" and "2,milk" join without their comma.
      const separator = isUnit || (isAwaitingName && isAfterAmount) ? ' ' : ', ';
      phrases[phrases.length - 1] += separator + segment.text;
      isAwaitingName &&= isUnit || segment.isDescription;
    }
  }
  return phrases;
}
