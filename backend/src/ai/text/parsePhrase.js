import {
  applyPrice,
  findCatalogEntry,
  findUnit,
  formatAmount,
  LIMITS,
  normalizeWhitespace,
  parseAmount,
  splitAmount,
  splitPrice,
} from '@tallybag/common';

import { foldWord, hasName, matchPhrase, splitWords } from './matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { canStartSpokenNumber } from './readSpokenNumber.js';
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
  if (!/[([（]/.test(text)) {
    return { rest: text, notes: [] };
  }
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

/** Returns the number of words in an opening such as "grated zest and juice of", or 0. */
function matchFruitPart(keys) {
  const ofIndex = keys.findIndex((key) => key === 'of' || key === 'from');
  const partKeys = keys.slice(0, Math.max(ofIndex, 0)).filter((key) => !isModifier(key));
  const isPartWord = (key) => FRUIT_PART_WORDS.has(key);
  const isPart =
    partKeys.some(isPartWord) &&
    partKeys.every((key) => isPartWord(key) || /^(and|the)$/.test(key));
  return isPart ? ofIndex + 1 : 0;
}

/** Splits off "about", "some" or "juice of", which stand before the amount. */
export function splitIntroduction(text) {
  const words = splitWords(text.replace(/^[~≈]/, ''));
  const keys = words.map(foldWord);
  const partLength = matchFruitPart(keys);
  const length = partLength + matchPhrase(keys, APPROXIMATION_PHRASES, partLength);
  if (length === words.length || (length > 0 && findCatalogEntry(text))) {
    return { rest: text, notes: [], isPart: false };
  }
  const partNote = words.slice(0, Math.max(partLength - 1, 0)).join(' ');
  const notes = [partNote, keys[0] === 'optional' ? 'optional' : ''];
  return { rest: words.slice(length).join(' '), notes, isPart: partLength > 0 };
}

/** Returns `name` with a closing amount in words, as in "milk two litres", replaced by digits. */
function convertTrailingSpokenAmount(name, options) {
  const words = splitWords(name);
  const firstIndex = Math.max(1, words.length - MAX_SPOKEN_AMOUNT_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    if (!canStartSpokenNumber(words[index]) || findCatalogEntry(name)) {
      continue;
    }
    const nameText = words.slice(0, index).join(' ');
    const amountText = convertSpokenNumber(words.slice(index).join(' '), options);
    const amount = parseAmount(amountText, options);
    // "Eggs six" has an amount, and "vitamin A" and "Formula One" do not.
    if (amount && (amount.unit !== null || (amount.quantity > 1 && findCatalogEntry(nameText)))) {
      return `${nameText} ${amountText}`;
    }
  }
  return name;
}

/** Returns `{ name, quantity, unit }` for "flour 500 g", or null when no amount follows the name. */
function splitTrailingAmount(text, options) {
  const itemText = convertTrailingSpokenAmount(text, options);
  const item = splitAmount(itemText, options);
  return item && itemText.startsWith(item.name) ? item : null;
}

/** Reads the amount of an item that has none before its name: "flour 500 g", "eggs, 6, large". */
function readLateAmount({ name, notes }, options) {
  const trailing = splitTrailingAmount(name, options);
  if (trailing) {
    return { ...trailing, notes };
  }
  const noteParts = notes
    .filter(Boolean)
    .flatMap((note) => note.split(', '))
    .map(trimPunctuation);
  const amounts = noteParts.map((part) => parseAmount(convertSpokenNumber(part, options), options));
  const index = amounts.findIndex((amount) => amount !== null);
  if (index < 0) {
    return { name, quantity: 1, unit: null, notes };
  }
  const { quantity, unit } = amounts[index];
  return { name, quantity, unit, notes: noteParts.toSpliced(index, 1) };
}

/** Moves a second measure to the note, as in "1 cup milk 250 ml" and "2 milk 1 l". */
function moveTrailingMeasure(item, options) {
  const trailing = splitTrailingAmount(item.name, options);
  if (!findUnit(trailing?.unit ?? '')?.isMeasure) {
    return item;
  }
  return { ...item, name: trailing.name, notes: [formatAmount(trailing, options), ...item.notes] };
}

/** Reads "2 garlic cloves" as 2 cloves of garlic. "2 fish sticks" stays one name. */
function moveTrailingUnit(item) {
  const words = splitWords(item.name);
  const unitName = findUnit(words.at(-1) ?? '')?.name;
  if (item.unit !== null || !TRAILING_UNITS.has(unitName) || words.length < 2) {
    return item;
  }
  const entry = findCatalogEntry(words.at(-2));
  const isPlantPart = entry?.categoryId === 'produce' && !isModifier(foldWord(words.at(-2)));
  const isMovable = isPlantPart || (entry !== null && !findCatalogEntry(item.name));
  return isMovable ? { ...item, name: words.slice(0, -1).join(' '), unit: unitName } : item;
}

function isValidQuantity(quantity) {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}

function parseUnpricedPhrase(text, options) {
  const brackets = splitBrackets(text);
  if (!hasName(brackets.rest)) {
    return { name: text, quantity: 1, unit: null, notes: [] };
  }
  const introduction = splitIntroduction(brackets.rest);
  const measure = readMeasure(introduction.rest, options);
  if (!measure || !isValidQuantity(measure.quantity)) {
    const { name, notes } = splitName(introduction.rest.replace(/^the (?=\S)/i, ''), null);
    const allNotes = [...introduction.notes, ...notes, ...brackets.notes];
    return readLateAmount({ name, notes: allNotes }, options);
  }
  const { quantity, unit } = measure;
  const { name, notes } = splitName(measure.rest, unit);
  const allNotes = [...introduction.notes, ...measure.notes, ...notes, ...brackets.notes];
  return moveTrailingUnit(moveTrailingMeasure({ name, quantity, unit, notes: allNotes }, options));
}

function joinNotes(notes) {
  return notes.filter(Boolean).map(trimPunctuation).filter(Boolean).join(', ');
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
  const note = joinNotes(notes);
  const pricedItem = applyPrice({ ...item, note }, price);
  return pricedItem ?? { ...item, note: joinNotes([note, phrase.slice(price.rest.length)]) };
}
