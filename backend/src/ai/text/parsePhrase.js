import {
  findCatalogEntry,
  findUnit,
  getDefaultPriceBasis,
  LIMITS,
  normalizeWhitespace,
  parseAmount,
  parseItemText,
  splitPrice,
} from '@tallybag/common';

import { foldWord, hasName, matchPhrase, splitWords } from './matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { isModifier, splitName, trimPunctuation } from './splitName.js';
import {
  APPROXIMATION_PHRASES,
  FRUIT_PART_WORDS,
  TRAILING_UNITS,
} from './words/ingredientWords.js';

const ITEMS_PER_DOZEN = 12;
const MAX_SPOKEN_AMOUNT_WORD_COUNT = 5;
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;

/** Splits off the text in brackets. An unclosed bracket runs to the end. */
function splitBrackets(text) {
  const notes = [];
  let rest = '';
  let depth = 0;
  for (const part of text.replace(PLURAL_SUFFIX, '$1').split(/([()[\]（）])/)) {
    const isOpening = /^[([（]$/.test(part);
    const isClosing = /^[)\]）]$/.test(part) && depth > 0;
    depth -= isClosing ? 1 : 0;
    if (depth > 0) {
      notes[notes.length - 1] += part;
    } else if (isOpening) {
      notes.push('');
      rest += ' ';
    } else if (!isClosing) {
      rest += part;
    }
    depth += isOpening ? 1 : 0;
  }
  return { rest: normalizeWhitespace(rest).replaceAll(' ,', ','), notes };
}

/** Splits off "about", "some" or "juice of", which stand before the amount. */
function splitIntroduction(text) {
  const words = splitWords(text);
  const keys = words.map(foldWord);
  const ofIndex = keys.findIndex((key) => key === 'of' || key === 'from');
  const partKeys = keys.slice(0, Math.max(ofIndex, 0));
  const isFruitPart =
    partKeys.some((key) => FRUIT_PART_WORDS.has(key)) &&
    partKeys.every(
      (key) => FRUIT_PART_WORDS.has(key) || isModifier(key) || /^(and|the)$/.test(key),
    );
  const partLength = isFruitPart ? ofIndex + 1 : 0;
  const length = partLength + matchPhrase(keys, APPROXIMATION_PHRASES, partLength);
  if (length === 0 || length === words.length || findCatalogEntry(text)) {
    return { rest: text, notes: [] };
  }
  const partNote = isFruitPart ? words.slice(0, ofIndex).join(' ') : '';
  const notes = [partNote, keys[0] === 'optional' ? 'optional' : ''];
  return { rest: words.slice(length).join(' '), notes };
}

/** Returns `text` with a closing amount in words, as in "milk two litres", replaced by digits. */
function convertTrailingSpokenAmount(text, options) {
  const words = splitWords(text);
  if (!findUnit(words.at(-1) ?? '')) {
    return text;
  }
  const firstIndex = Math.max(1, words.length - MAX_SPOKEN_AMOUNT_WORD_COUNT);
  for (let index = firstIndex; index < words.length - 1; index += 1) {
    const amountText = convertSpokenNumber(words.slice(index).join(' '), options);
    if (parseAmount(amountText, options)) {
      return [...words.slice(0, index), amountText].join(' ');
    }
  }
  return text;
}

/** Reads an amount after the name or in a note: "flour 500 g", "milk (2)", "eggs, 6, large". */
function readLateAmount({ name, notes }, options) {
  const item = parseItemText(convertTrailingSpokenAmount(name, options), {
    locale: options.locale,
  });
  if (item.unitPriceMinor === null && (item.quantity !== 1 || item.name !== name)) {
    const isLeading = name.endsWith(item.name) && item.name !== name;
    if (!isLeading) {
      return { name: item.name, quantity: item.quantity, unit: item.unit, notes };
    }
  }
  const noteParts = notes.flatMap((note) => note.split(', ')).map(trimPunctuation);
  const amounts = noteParts.map((part) => parseAmount(convertSpokenNumber(part, options), options));
  const index = amounts.findIndex((amount) => amount !== null);
  if (index < 0) {
    return { name, quantity: 1, unit: null, notes };
  }
  const { quantity, unit } = amounts[index];
  return { name, quantity, unit, notes: noteParts.toSpliced(index, 1) };
}

/** Reads "2 garlic cloves" as 2 cloves of garlic. */
function moveTrailingUnit(item) {
  const words = splitWords(item.name);
  const unit = findUnit(words.at(-1) ?? '');
  const name = words.slice(0, -1).join(' ');
  const isMovable =
    item.unit === null &&
    TRAILING_UNITS.has(unit?.name) &&
    words.length > 1 &&
    !isModifier(foldWord(words.at(-2))) &&
    (unit.name === 'clove' ||
      unit.name === 'sprig' ||
      !findCatalogEntry(item.name) ||
      /celery/i.test(name));
  return isMovable ? { ...item, name, unit: unit.name } : item;
}

function isValidQuantity(quantity) {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}

function parseUnpricedPhrase(text, options) {
  const brackets = splitBrackets(text);
  const introduction = splitIntroduction(hasName(brackets.rest) ? brackets.rest : text);
  const measure = readMeasure(introduction.rest, options);
  if (!measure || !isValidQuantity(measure.quantity)) {
    const nameText = introduction.rest.replace(/^the (?=\S)/i, '');
    const { name, notes } = splitName(nameText, { isProductKept: true });
    return readLateAmount(
      { name, notes: [...introduction.notes, ...notes, ...brackets.notes] },
      options,
    );
  }
  const isProductKept = !findUnit(measure.unit ?? '')?.isMeasure;
  const { name, notes } = splitName(measure.rest, { isProductKept });
  return moveTrailingUnit({
    name,
    quantity: measure.quantity,
    unit: measure.unit,
    notes: [...introduction.notes, ...measure.notes, ...notes, ...brackets.notes],
  });
}

function joinNotes(notes) {
  return notes
    .map((note) => trimPunctuation(note ?? ''))
    .filter((note) => note !== '')
    .join(', ');
}

function convertDozens(item) {
  const quantity = Math.round(item.quantity * ITEMS_PER_DOZEN);
  return item.unit === 'dozen' && isValidQuantity(quantity)
    ? { ...item, quantity, unit: null }
    : item;
}

/**
 * Reads the text of one item, as a recipe, a list or a speaker gives it. Returns `{ name, quantity,
 * unit, note }`, with `unitPriceMinor` and `priceBasis` when the text has a price.
 */
export function parsePhrase(phrase, options) {
  const price = splitPrice(phrase, options);
  const { notes, ...item } = parseUnpricedPhrase(price?.rest ?? phrase, options);
  if (!price) {
    return { ...convertDozens(item), note: joinNotes(notes) };
  }
  // A price per kg does not apply to an amount in grams or pieces.
  if (price.priceUnit !== null && price.priceUnit !== item.unit) {
    return { ...item, note: joinNotes([...notes, phrase.slice(price.rest.length)]) };
  }
  const priceBasis = price.priceBasis ?? getDefaultPriceBasis(item.unit);
  return { ...item, note: joinNotes(notes), unitPriceMinor: price.unitPriceMinor, priceBasis };
}
