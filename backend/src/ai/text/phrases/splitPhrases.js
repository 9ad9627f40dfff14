import { findCatalogEntry, findUnit, parseAmount, splitPrice } from '@tallybag/common';

import { containsLetterOrEmoji, matchPhrase, splitNormalizedWords } from '../words/matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { isModifier, isModifierText } from './splitName.js';
import {
  COMMA_NOTE_PREFIXES,
  COMMA_NOTE_WORDS,
  EXAMPLE_PREFIXES,
  FRUIT_PART_WORDS,
  INSTRUCTION_VERBS,
  NOTE_PREFIXES,
  NOTE_PREPOSITIONS,
  PHRASE_LINK_WORDS,
  PREPARATION_WORDS,
  QUALIFIER_PREFIXES,
} from '../words/ingredientWords.js';

/** Brackets and list separators. A comma between two digits is a decimal or grouping mark. */
const DELIMITER = /([()[\]]|(?<!\p{Nd}),|,(?!\p{Nd})|[;，、；،•|]| · )/u;
const INLINE_MARKER = / (?:[-–—*]|\p{Emoji_Presentation}\ufe0f?) /u;
const MIN_INLINE_NAME_COUNT = 2;
const PARTICIPLE_OR_ADVERB = /^\p{L}{3,}(?:[^e]ed|ly|ways|wise)$/u;

/** In "milk - eggs - jam" and "🥛 milk 🥚 eggs", the marks separate items and do not start a note. */
function replaceInlineMarkers(text) {
  const [firstPart, ...otherParts] = text.split(INLINE_MARKER);
  const catalogNameCount = otherParts.filter((part) => findCatalogEntry(part) !== null).length;
  const hasMinimumNameCount =
    catalogNameCount >= MIN_INLINE_NAME_COUNT && catalogNameCount > otherParts.length / 2;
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
  return !containsLetterOrEmoji(text) || splitPrice(`item ${text}`, options)?.rest === 'item';
}

function readSegment(text, options) {
  const normalizedWords = splitNormalizedWords(text.split('(', 1)[0]);
  const isInCatalog = !/^\p{N}/u.test(text) && findCatalogEntry(normalizedWords.join(' ')) !== null;
  const isAmount = !isInCatalog && isAmountText(text, options);
  const measure = isInCatalog ? null : readMeasure(text, options);
  const isDescription = !isInCatalog && isModifierText(measure?.rest ?? text);
  return {
    text,
    normalizedWords,
    isInCatalog,
    isAmount,
    isDescription,
    hasMeasure: measure !== null,
  };
}

/** Returns whether the words are a preparation instruction, unlike the name "grated parmesan". */
function isInstruction(normalizedWords, { followsMeasure }) {
  const nounWords = normalizedWords.slice(normalizedWords.findIndex((word) => !isModifier(word)));
  if (findCatalogEntry(nounWords.join(' '))) {
    return false;
  }
  // Outside an ingredient line, "smoked kabanos" is an unknown product and not a preparation.
  const endsWithNoun =
    !isModifier(normalizedWords.at(-1)) && !COMMA_NOTE_WORDS.has(normalizedWords.at(-1));
  const hasLink = normalizedWords.some((word) => PHRASE_LINK_WORDS.has(word));
  if (!followsMeasure && normalizedWords.length > 1 && endsWithNoun && !hasLink) {
    return false;
  }
  const isBeforeName =
    !NOTE_PREPOSITIONS.has(normalizedWords[1]) && findCatalogEntry(normalizedWords.at(-1)) !== null;
  const startsWithVerb =
    (PARTICIPLE_OR_ADVERB.test(normalizedWords[0]) && !isBeforeName) ||
    INSTRUCTION_VERBS.has(normalizedWords[0]);
  return (
    startsWithVerb ||
    normalizedWords.some((word) => PREPARATION_WORDS.has(word) || COMMA_NOTE_WORDS.has(word))
  );
}

/** Matches "no sugar yogurt" and "roll on deodorant", but not "no sugar" or "in olive oil". */
function isQualifiedProduct(normalizedWords) {
  if (
    normalizedWords.length < 2 ||
    isModifier(normalizedWords.at(-1)) ||
    findCatalogEntry(normalizedWords.at(-1)) === null
  ) {
    return false;
  }
  if (QUALIFIER_PREFIXES.has(normalizedWords[0])) {
    return (
      !normalizedWords.includes('the') &&
      findCatalogEntry(normalizedWords.slice(1).join(' ')) === null
    );
  }
  const hasNoteWord =
    COMMA_NOTE_PREFIXES.has(normalizedWords[0]) ||
    PREPARATION_WORDS.has(normalizedWords[0]) ||
    INSTRUCTION_VERBS.has(normalizedWords[0]);
  const hasLink = normalizedWords.some((word) => PHRASE_LINK_WORDS.has(word));
  return !hasNoteWord && !hasLink && matchPhrase(normalizedWords, NOTE_PREFIXES) === 0;
}

/** Returns whether a segment, after a comma, describes the item before it. */
function isNote(
  { normalizedWords, isInCatalog, isAmount, isDescription, hasMeasure },
  { followsMeasure },
) {
  if (isInCatalog || (!isAmount && !hasMeasure && isQualifiedProduct(normalizedWords))) {
    return false;
  }
  const isFruitPart =
    FRUIT_PART_WORDS.has(normalizedWords[0]) &&
    (normalizedWords[1] === 'and' || normalizedWords.length === 1);
  const hasNotePrefix =
    COMMA_NOTE_PREFIXES.has(normalizedWords[0]) || matchPhrase(normalizedWords, NOTE_PREFIXES) > 0;
  if (normalizedWords.length === 0 || isAmount || isDescription || isFruitPart || hasNotePrefix) {
    return true;
  }
  return hasMeasure
    ? normalizedWords.some((word) => COMMA_NOTE_WORDS.has(word))
    : isInstruction(normalizedWords, { followsMeasure });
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
  let isNameMissing = false;
  let isInExamples = false;
  let followsMeasure = false;
  for (const [index, segment] of segments.entries()) {
    const isAfterAmount = segments[index - 1]?.isAmount === true;
    const isUnit = isAfterAmount && findUnit(segment.text)?.isMeasure === true;
    // In a recipe, an ingredient with an amount has its own line, and the other segments are notes.
    const isRecipeNote = isRecipe && (segments[0].hasMeasure || !segment.isInCatalog);
    const startsExamples = matchPhrase(segment.normalizedWords, EXAMPLE_PREFIXES) > 0;
    isInExamples = startsExamples || (isInExamples && !segment.hasMeasure);
    const isContinuation =
      isNameMissing ||
      isUnit ||
      isInExamples ||
      isRecipeNote ||
      isNote(segment, { followsMeasure });

    if (index === 0 || !isContinuation) {
      phrases.push(segment.text);
      followsMeasure = segment.hasMeasure;
      // "2 lb boneless" has no name until ", skinless chicken" follows.
      isNameMissing = segment.isDescription || segment.isAmount;
    } else {
      // Cells such as "flour,500,g" and "2,milk" join without their comma.
      const separator = isUnit || (isNameMissing && isAfterAmount) ? ' ' : ', ';
      phrases[phrases.length - 1] += separator + segment.text;
      isNameMissing &&= isUnit || segment.isDescription;
    }
  }
  return phrases;
}
