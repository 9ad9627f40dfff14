import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { LIMITS } from '../limits.js';
import { normalizeName } from '../normalizeName.js';
import { readCount, readUnit } from './readAmount.js';

const MAX_AMOUNT_WORD_COUNT = 5;
/** A larger number after a name is more often a model or a grade: "Xbox 360". */
const MAX_PLAIN_TRAILING_NUMBER = 99;

/** A number before one of these words describes the product: "9 volt battery". */
const ATTRIBUTE_WORDS = new Set(
  `% percent v volt w watt amp mah gb tb mm cm in inch ft foot ply pack pk count ct grain spice
  seed cheese bean berry way day hour minute year person man tier speed gauge grit up`.split(/\s+/),
);

/** A number after one of these words identifies the product: "diapers size 4". */
const LABEL_WORDS = new Set(
  `size no no. nr number # type stage step age aged grade level spf factor omega vitamin model
  iphone ipad pixel galaxy playstation switch windows series season part volume vol chapter page
  room aisle gate of for at to by in under and or x ×`.split(/\s+/),
);

const YEAR = /^(?:19[5-9]\d|20[1-9]\d) /;
const NAME_CHARACTER = /[\p{L}\p{So}]/u;

function isValidQuantity(quantity) {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}

function trimSeparators(name) {
  return name
    .replace(/^ ?(?:of |[-–—:,] )/i, '')
    .replace(/(?: [-–—=]|[:,])$/, '')
    .trim();
}

/** Returns whether the word read as a unit belongs to the name: "7 rolls", "2 can openers". */
function isUnitPartOfName({ unit, spelling, rest }, count) {
  if (!NAME_CHARACTER.test(rest)) {
    return !unit.isMeasure || unit.name.includes('spoon') || unit.name === 'cup';
  }
  if (/^ of /i.test(rest) || (unit.isMeasure && spelling.length <= 'kg'.length)) {
    return false;
  }
  if (!unit.isMeasure && /^ (?:for|with|and|or|in) |^,/i.test(rest)) {
    return true;
  }
  const isSingular = spelling.toLowerCase() === unit.name && unit.name !== unit.plural;
  const isCompoundName = isSingular && findCatalogEntry(count.rest) !== null;
  return isCompoundName || (isSingular && !unit.isMeasure && count.quantity > 1);
}

function isAttributeNumber(text, count) {
  const [firstWord, ...otherWords] = count.rest.trim().toLowerCase().split(' ');
  const isAttribute =
    ATTRIBUTE_WORDS.has(firstWord) && (otherWords.length > 0 || firstWord === 'up');
  const isCountedProduct = findCatalogEntry(count.rest) !== null && !firstWord.startsWith('%');
  return YEAR.test(text) || (isAttribute && !isCountedProduct);
}

function splitLeadingAmount(text, options) {
  const count = readCount(text, options);
  if (!count || !isValidQuantity(count.quantity)) {
    return null;
  }
  const { quantity } = count;
  const unitMatch = count.unit === null ? readUnit(count.rest) : null;
  if (unitMatch && !isUnitPartOfName(unitMatch, count)) {
    return { name: trimSeparators(unitMatch.rest), quantity, unit: unitMatch.unit.name };
  }
  if (!count.rest.startsWith(' ') || (!count.hasMultiplier && isAttributeNumber(text, count))) {
    return null;
  }
  return { name: trimSeparators(count.rest), quantity, unit: count.unit };
}

/** Returns `{ quantity, unit, isPlainNumber }` when all of `text` is an amount, else null. */
export function parseAmount(text, options) {
  const amountText = text.replace(/^\((.*)\)$/, '$1');
  const count = readCount(amountText, options);
  if (!count || !isValidQuantity(count.quantity)) {
    return null;
  }
  const { quantity } = count;
  if (count.rest === '') {
    return {
      quantity,
      unit: count.unit,
      isPlainNumber: !count.hasMultiplier && amountText === text,
    };
  }
  const unitMatch = count.unit === null ? readUnit(count.rest) : null;
  if (unitMatch?.rest !== '') {
    return null;
  }
  // "6 pack" is one pack of six.
  const isPackSize = quantity > 1 && /^(?:pack|pk)$/i.test(unitMatch.spelling);
  return isPackSize ? null : { quantity, unit: unitMatch.unit.name, isPlainNumber: false };
}

function isTrailingAmount({ quantity, isPlainNumber }, previousWord) {
  if (/^[x×]$/i.test(previousWord)) {
    return false;
  }
  if (!isPlainNumber || /[-–—:,=]$/.test(previousWord)) {
    return true;
  }
  const isCount = Number.isInteger(quantity) && quantity <= MAX_PLAIN_TRAILING_NUMBER;
  return (isCount || quantity < 1) && !LABEL_WORDS.has(previousWord.toLowerCase());
}

function splitTrailingAmount(text, options) {
  const words = text.split(' ');
  const firstIndex = Math.max(1, words.length - MAX_AMOUNT_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    const amount = parseAmount(words.slice(index).join(' '), options);
    if (amount && isTrailingAmount(amount, words[index - 1])) {
      const name = trimSeparators(words.slice(0, index).join(' '));
      return { name, quantity: amount.quantity, unit: amount.unit };
    }
  }
  return null;
}

function isCatalogName(text) {
  const entry = findCatalogEntry(text);
  return entry !== null && normalizeName(entry.name) === normalizeName(text);
}

/** Returns `{ name, quantity, unit }` for single-spaced `text`, or null when it has no amount. */
export function splitAmount(text, options) {
  if (!/\p{N}/u.test(text) || isCatalogName(text)) {
    return null;
  }
  const result = splitLeadingAmount(text, options) ?? splitTrailingAmount(text, options);
  return result && NAME_CHARACTER.test(result.name) ? result : null;
}
