import {
  addQuantities,
  findCatalogEntry,
  findUnit,
  formatQuantity,
  readCount,
  readQuantity,
  readUnit,
  splitAmount,
} from '@tallybag/common';

import {
  containsLetterOrEmoji,
  normalizeFirstWord,
  normalizeWord,
  splitWords,
} from '../words/matchWords.js';
import { canStartSpokenNumber, readSpokenFraction, readSpokenNumber } from './readSpokenNumber.js';
import { MEASURE_ADJECTIVES, SIZE_WORDS } from '../words/ingredientWords.js';

const MAX_QUALIFIER_COUNT = 6;
const LENGTH_UNIT = /^[ -]?(?:inch(?:es)?|in\b\.?|cm|mm|["”])(?:[ -](?:thick|long|wide))?/i;
const MEASURE_SEPARATOR = /^ ?(?:[/|+–-]|or |plus |and ) ?/i;
const ADDITION_SEPARATOR = /plus|\+|and/i;

function isAdjective(word) {
  return SIZE_WORDS.has(word) || MEASURE_ADJECTIVES.has(word);
}

/* Each reader takes text and returns the unread text after its match, or null. */

function skipAdjective(text) {
  const [word = ''] = text.trimStart().split(' ', 1);
  return isAdjective(normalizeWord(word)) ? text.trimStart().slice(word.length) : null;
}

/** Skips "2cm" or "1-inch". */
function skipLength(text, options) {
  const number = readQuantity(text.replace(/^ ?(?:\/|x |by )? ?/, ''), options);
  const unitMatch = number && LENGTH_UNIT.exec(number.rest);
  return unitMatch ? number.rest.slice(unitMatch[0].length) : null;
}

/** Skips "400g", "14-ounce" or "/7oz". */
function skipWeight(text, options) {
  const number = readQuantity(text.replace(/^ ?\/? ?/, ''), options);
  const unitMatch = number && readUnit(number.rest.replace(/^-/, ''));
  return unitMatch?.unit.isMeasure ? unitMatch.rest : null;
}

/** Splits off the words between a number and its unit: "2 [large 14-ounce] cans". */
function splitQualifiers(text, options) {
  let rest = text;
  for (let count = 0; count < MAX_QUALIFIER_COUNT; count += 1) {
    const nextRest = skipAdjective(rest) ?? skipLength(rest, options) ?? skipWeight(rest, options);
    if (nextRest === null) {
      break;
    }
    rest = nextRest;
  }
  return { qualifiers: text.slice(0, text.length - rest.length).trim(), rest };
}

/** Splits off a conversion ("/7oz"), which is dropped, or an addition ("plus 2 tbsp"). */
function splitSecondMeasures(text, options) {
  const notes = [];
  let rest = text;
  let isConversion = false;
  for (let count = 0; count < MAX_QUALIFIER_COUNT; count += 1) {
    const separator = MEASURE_SEPARATOR.exec(rest)?.[0] ?? '';
    const number = readQuantity(rest.slice(separator.length).trimStart(), options);
    const unitMatch = number && readUnit(number.rest);
    if (!unitMatch) {
      break;
    }
    isConversion ||= separator !== '' && !ADDITION_SEPARATOR.test(separator);
    if (!isConversion) {
      notes.push(rest.slice(0, rest.length - unitMatch.rest.length).trim());
    }
    rest = unitMatch.rest;
  }
  return { notes, rest };
}

/** Reads a unit that a name follows. In "2 can openers", the word is part of the name. */
function readUnitBeforeName(text, quantity) {
  const unitMatch = readUnit(text.replace(/^-/, ''));
  if (!unitMatch || !containsLetterOrEmoji(unitMatch.rest)) {
    return null;
  }
  const { unit, spelling, rest } = unitMatch;
  if (/^ of /i.test(rest)) {
    return unitMatch;
  }
  const isSingular = spelling.toLowerCase() === unit.name && unit.name !== unit.plural;
  const isPartOfName =
    (quantity === null && !unit.isStandalone) ||
    (isSingular && findCatalogEntry(text) !== null) ||
    (isSingular && unit.name === 'pack' && quantity > 1) ||
    (!unit.isMeasure && /^(?:,| (?:for|with|and|or|in) \D)/i.test(rest));
  return isPartOfName ? null : unitMatch;
}

/** Reads the "and a half" of "a kilo and a half". */
function splitSpokenFraction(text) {
  const words = splitWords(text);
  const fraction = /^ and /i.test(text) && readSpokenFraction(words.map(normalizeWord), 0);
  return fraction
    ? { fraction: fraction.value, rest: ` ${words.slice(fraction.endIndex).join(' ')}` }
    : { fraction: 0, rest: text };
}

function readUnitMeasure(count, options) {
  const { qualifiers, rest: unitText } = splitQualifiers(count.rest, options);
  const unitMatch = readUnitBeforeName(unitText, count.quantity ?? (qualifiers ? 1 : null));
  if (!unitMatch) {
    return null;
  }
  const { fraction, rest: afterFraction } = splitSpokenFraction(unitMatch.rest);
  const quantity = addQuantities(count.quantity ?? 1, fraction);
  const { notes, rest } = splitSecondMeasures(afterFraction, options);
  const unit = unitMatch.unit.name;

  // "6 pack of beer" is one pack of six.
  if (unitMatch.spelling.toLowerCase() === 'pack' && quantity > 1) {
    return { quantity: 1, unit, notes: [`${quantity} pack`], rest };
  }

  // In "400g tin tomatoes" the weight is the size of one container.
  const container = unitMatch.unit.isMeasure ? readUnitBeforeName(rest, 1) : null;
  if (container?.unit.isContainer && container.spelling.toLowerCase() === container.unit.name) {
    const size = `${formatQuantity(quantity, options)} ${unit}`;
    return { quantity: 1, unit: container.unit.name, notes: [size], rest: container.rest };
  }
  return { quantity, unit, notes: [qualifiers, count.unit, ...notes], rest };
}

/** Returns `text` with a leading number in words replaced by its digits. */
export function convertSpokenNumber(text, options) {
  if (!canStartSpokenNumber(text)) {
    return text;
  }
  const words = splitWords(text);
  const number = readSpokenNumber(words.map(normalizeWord));
  if (!number || findCatalogEntry(text)) {
    return text;
  }
  return [formatQuantity(number.value, options), ...words.slice(number.endIndex)].join(' ');
}

function readPlainCount(text, count, options) {
  const { qualifiers, rest } = splitQualifiers(count.rest, options);
  const hasSize = count.rest.startsWith(' ') && /^\p{N}/u.test(qualifiers);
  if (hasSize) {
    return { ...count, notes: [qualifiers], rest };
  }
  if (count.unit !== null) {
    return { ...count, ...splitSecondMeasures(count.rest, options) };
  }
  // splitAmount detects a leading number that belongs to the name, as in "2% milk".
  const isAmount = splitAmount(text, options)?.name.startsWith(text[0]) === false;
  return isAmount ? { ...count, notes: [] } : null;
}

/** A fast precheck of the first word, since most text has no amount. */
function canStartMeasure(text) {
  const word = normalizeFirstWord(text);
  return (
    /^x?\p{N}|^x?$/u.test(word) ||
    isAdjective(word) ||
    findUnit(word) !== null ||
    canStartSpokenNumber(text)
  );
}

/**
 * Reads the amount at the start of an ingredient, such as "2 heaping cups of" or "half a dozen".
 * Returns `{ quantity, unit, notes, rest }`, or null when `text` does not start with an amount.
 */
export function readMeasure(text, options) {
  if (!canStartMeasure(text)) {
    return null;
  }
  const digitText = convertSpokenNumber(text, options);
  const startsWithLength = skipLength(digitText, options) !== null;
  const count = startsWithLength ? null : readCount(digitText, options);
  const measure =
    readUnitMeasure(count ?? { quantity: null, unit: null, rest: digitText }, options) ??
    (count && readPlainCount(digitText, count, options));
  if (!measure || !containsLetterOrEmoji(measure.rest)) {
    return null;
  }
  return {
    ...measure,
    rest: measure.rest.replace(/^[ ,:–-]*(?:more )?(?:of |de |di )?(?:an? |the )?/i, ''),
  };
}
