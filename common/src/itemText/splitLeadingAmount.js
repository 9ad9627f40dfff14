import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { isFood } from '../catalog/matchCategory.js';
import { addQuantities, formatQuantity } from '../money/quantities.js';
import { PREPARATION_ADVERBS, SIZE_WORDS } from './descriptionWords.js';
import { containsLetterOrEmoji, createWordSet, normalizeWord } from './matchWords.js';
import { isValidQuantity, readCount, readQuantity, readUnit } from './readAmount.js';
import { convertSpokenNumber, readSpokenFraction } from './readSpokenNumber.js';
import { findUnit, getUnitRatio } from './units.js';

const MAX_QUALIFIER_COUNT = 6;
const BRACKETS = /^ ?[([](?:[^()[\]]|\([^()]*\)){0,80}[)\]]/;
const MEASURE_ADJECTIVES = ['level', 'good', 'full', 'packed', 'extra', 'healthy', 'whole'];
const ADJECTIVE = [...SIZE_WORDS, ...PREPARATION_ADVERBS, ...MEASURE_ADJECTIVES].join('|');
const UNIT_QUALIFIER = new RegExp(`${BRACKETS.source}|^ ?(?:${ADJECTIVE})[.,]?(?= )`, 'i');
const LENGTH_UNIT = /^[ -]?(?:inch(?:es)?|in\b\.?|cm|mm|["”])(?:[ -](?:thick|long|wide))?/i;
const VESSEL = /^ (?!of )(?:(?:\S+ ){1,2}(?:bags?|bottles?|bins?|tank|pot)|buckets?)$/i;
/** What follows a unit that is itself the product: "6 rolls for Tom", "6 rolls (white)". */
const REMARK_ONLY = /^(?:,| (?:for|with|and|or|in) \D| \([^()]*\)$| \d[\d.,]*[ -]?\p{L}+$)/iu;
const ADDITION = /^ ?(?:\+|plus |and |x |by )? ?/i;
const CONVERSION = /^ ?(?:[/|–-]|or ) ?/i;
const NAME_PREFIX = /^[ ,:–—-]*(?:more )?(?:of |de |di )?(?:an? |the )?/i;

/** A number before one of these words is the size of the product: "9 volt battery". */
const SIZE_UNITS = createWordSet(`
  percent v volt w watt amp mah gb tb mm cm in inch ft foot ply pack pk count ct gauge grit calorie
`);
/** Before another word, these also make a number a part of the name: "7 grain bread". */
const ATTRIBUTE_WORD =
  /^(?:grain|spice|seed|cheese|bean|berry|layer|way|day|hour|minute|year|season|person|man|tier|speed|island|piece)$/;
/** A year, a percentage or a brand. */
const NUMBERED_NAME =
  /^\d+ %|^(?:20[1-9]\d|19[5-9]\d|409|7 up|3 musketeers|9 lives|5 spice|5 gum|5 guys|4 loko)\b/i;

/** Returns the text after "2cm", "14-ounce", "x 400g", "/1 stick" or "plus 2 tbsp", or null. */
function skipSize(text, options) {
  const numberText = text.replace(CONVERSION, '').replace(ADDITION, '');
  const number = readQuantity(numberText, options);
  if (number && LENGTH_UNIT.test(number.rest)) {
    return number.rest.replace(LENGTH_UNIT, '');
  }
  const unitMatch = number && readUnit(number.rest.replace(/^-/, ''));
  const isSize = unitMatch && (unitMatch.unit.isMeasure || numberText !== text.trimStart());
  return isSize ? unitMatch.rest : null;
}

/** Splits off the sizes after a number, and what `pattern` matches: "2 [large (14 oz)] cans". */
function splitQualifiers(text, pattern, options) {
  const hasQualifier = (rest) => pattern.test(rest) || /\p{N}/u.test(rest);
  let rest = text;
  for (let count = 0; count < MAX_QUALIFIER_COUNT && hasQualifier(rest); count += 1) {
    rest = pattern.test(rest) ? rest.replace(pattern, '') : (skipSize(rest, options) ?? rest);
  }
  return { note: text.slice(0, text.length - rest.length).replace(/[()[\]]/g, ''), rest };
}

/**
 * Reads what follows a unit. The ounces of "2 lb 8 oz" are added to the quantity, a conversion
 * ("/7oz") is dropped, and an addition ("plus 2 tbsp") or a bracket becomes a note.
 */
function readSecondMeasures(amount, options) {
  const { note, rest } = splitQualifiers(amount.rest, BRACKETS, options);
  const number = readQuantity(amount.rest.replace(ADDITION, ''), options);
  const ratio = number && getUnitRatio(readUnit(number.rest)?.unit.name, amount.unit);
  const part = ratio ? Number((number.quantity * ratio).toFixed(3)) : 0;
  const addend = part < 1 && Number.isInteger(amount.quantity) ? part : 0;
  const notes = [...amount.notes, addend || CONVERSION.test(amount.rest) ? '' : note];
  return { ...amount, quantity: addQuantities(amount.quantity, addend), notes, rest };
}

/** Reads a unit that a name follows. In "2 can openers" and "dash cam", it is part of the name. */
function readUnitBeforeName(text, quantity) {
  const unitMatch = readUnit(text.replace(/^-/, ''));
  if (!unitMatch || !containsLetterOrEmoji(unitMatch.rest)) {
    return null;
  }
  const { unit, spelling, rest } = unitMatch;
  const isSingular = spelling.toLowerCase() === unit.name && unit.name !== unit.plural;
  const lacksNumber = quantity === null && !(unit.isStandalone && isFood(rest));
  const lacksName = !unit.isMeasure && REMARK_ONLY.test(rest);
  const lacksPlural = isSingular && quantity > 1 && !unit.isMeasure;
  const startsName = lacksPlural && (unit.name === 'pack' || !isFood(rest));
  const isProduct = isSingular && findCatalogEntry(text) !== null;
  const isPartOfName = lacksNumber || lacksName || startsName || isProduct;
  return isPartOfName && !/^ of /i.test(rest) ? null : unitMatch;
}

/** In "6 pack of beer" and "400g tin tomatoes", the amount is the size of one container. */
function convertSizeToContainer(amount, { unit, spelling }, options) {
  if (spelling.toLowerCase() === 'pack' && amount.quantity > 1) {
    return { ...amount, quantity: 1, notes: [`${amount.quantity} pack`] };
  }
  const container = unit.isMeasure ? readUnitBeforeName(amount.rest, 1) : null;
  if (container?.unit.isContainer && container.spelling.toLowerCase() === container.unit.name) {
    const size = `${formatQuantity(amount.quantity, options)} ${amount.unit}`;
    return { quantity: 1, unit: container.unit.name, notes: [size], rest: container.rest };
  }
  return amount;
}

/** Reads the unit after `count`, whose quantity is null when the text starts with no number. */
function readUnitAmount(count, options) {
  const { note, rest: unitText } = splitQualifiers(count.rest, UNIT_QUALIFIER, options);
  const unitMatch = readUnitBeforeName(unitText, count.quantity ?? (note ? 1 : null));
  if (!unitMatch) {
    return null;
  }
  // "A kilo and a half".
  const words = unitMatch.rest.trimStart().split(' ');
  const fraction = readSpokenFraction(words.map(normalizeWord), 0);
  const quantity = addQuantities(count.quantity ?? 1, fraction?.value ?? 0);
  const rest = fraction ? ` ${words.slice(fraction.endIndex).join(' ')}` : unitMatch.rest;
  const amount = { quantity, unit: unitMatch.unit.name, notes: [note, count.unit], rest };
  return convertSizeToContainer(readSecondMeasures(amount, options), unitMatch, options);
}

/** Returns whether `text` is only the size of a product: "12 pack", "9V". */
export function isSizeText(text) {
  return SIZE_UNITS.has(/^\d+[ -]?(\p{L}+)$/u.exec(text)?.[1].toLowerCase());
}

/** Returns whether `count` is the length or the capacity of one product: "13 gallon trash bags". */
function isDimension({ rest }) {
  const { unit, rest: name } = readUnit(rest) ?? {};
  const isCapacity = unit?.isMeasure && VESSEL.test(name) && !isFood(name);
  return (isCapacity && !findCatalogEntry(rest)) || LENGTH_UNIT.test(rest);
}

function isAttributeNumber(text, { rest }) {
  const [word, nextWord = ''] = rest.trim().toLowerCase().split(' ', 2);
  const hasName = /^[^(]/.test(nextWord) && nextWord !== 'for';
  const isAttribute = (SIZE_UNITS.has(word) || ATTRIBUTE_WORD.test(word)) && hasName;
  return (isAttribute && !findCatalogEntry(rest)) || NUMBERED_NAME.test(text);
}

function readPlainCount(text, count, options) {
  if (!/^[ (]/.test(count.rest) || (!count.hasMultiplier && isAttributeNumber(text, count))) {
    return null;
  }
  const { note, rest } = splitQualifiers(count.rest, BRACKETS, options);
  return { quantity: count.quantity, unit: count.unit, notes: [note], rest };
}

/**
 * Reads the amount at the start of single-spaced `text`: "2 (14 oz) cans of", "half a dozen".
 * Returns `{ name, quantity, unit, notes }`, or null when `text` does not start with an amount.
 */
export function splitLeadingAmount(text, options) {
  const digitText = convertSpokenNumber(text, options);
  const count = readCount(digitText, options);
  const amount =
    count && !isDimension(count)
      ? (readUnitAmount(count, options) ?? readPlainCount(digitText, count, options))
      : readUnitAmount({ quantity: null, unit: null, rest: digitText }, options);
  const { rest = '', ...fields } = amount ?? {};
  const name = rest.replace(NAME_PREFIX, '');
  // "500 g" has no name, and "7 rolls" and "20 cups" have no unit.
  const isMeasure = findUnit(name)?.isMeasure && !findUnit(name).isPortion;
  const isName = containsLetterOrEmoji(name) && !isMeasure;
  return isName && isValidQuantity(fields.quantity) ? { name, ...fields } : null;
}
