import {
  applyPrice,
  findCatalogEntry,
  findUnit,
  formatAmount,
  LIMITS,
  parseAmount,
  splitAmount,
  splitPrice,
} from '@tallybag/common';

import { containsLetterOrEmoji, normalizeWord, splitWords } from '../words/matchWords.js';
import { convertSpokenNumber, readMeasure } from './readMeasure.js';
import { canStartSpokenNumber } from './readSpokenNumber.js';
import { splitBrackets } from './splitBrackets.js';
import { splitAmountPrefix } from './splitAmountPrefix.js';
import { isModifier, splitName, trimPunctuation } from './splitName.js';

const ITEMS_PER_DOZEN = 12;
const MAX_SPOKEN_AMOUNT_WORD_COUNT = 5;
const ENCLOSING_QUOTES = /^["“]([^"“”]+)["”]$/;
/** A pasted list or receipt has prices with two decimals and no symbol: "Milk 3.49". */
const UNMARKED_PRICE = /(?<=\p{L}{2}) (\d{1,4}[.,]\d\d)$/u;

/** Returns `name` with a trailing amount in words, as in "milk two litres", replaced by digits. */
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

/**
 * Returns `{ name, quantity, unit }` for "flour 500 g", or null when no amount follows the name.
 */
function splitTrailingAmount(text, options) {
  const itemText = convertTrailingSpokenAmount(text, options);
  const item = splitAmount(itemText, options);
  return item && itemText.startsWith(item.name) ? item : null;
}

/** Reads the amount of an item that has none before its name: "flour 500 g", "eggs, 6, large". */
function readAmountAfterName({ name, notes }, options) {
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
  const unit = findUnit(words.at(-1) ?? '');
  if (item.unit !== null || !unit?.canFollowName || words.length < 2) {
    return item;
  }
  const entry = findCatalogEntry(words.at(-2));
  const isPlantPart = entry?.categoryId === 'produce' && !isModifier(normalizeWord(words.at(-2)));
  const isMovable = isPlantPart || (entry !== null && !findCatalogEntry(item.name));
  return isMovable ? { ...item, name: words.slice(0, -1).join(' '), unit: unit.name } : item;
}

function isValidQuantity(quantity) {
  return quantity >= LIMITS.minQuantity && quantity <= LIMITS.maxQuantity;
}

function parseUnpricedPhrase(text, options) {
  const brackets = splitBrackets(text);
  if (!containsLetterOrEmoji(brackets.rest)) {
    return { name: text, quantity: 1, unit: null, notes: [] };
  }
  const amountPrefix = splitAmountPrefix(brackets.rest);
  const measure = readMeasure(amountPrefix.rest, options);
  if (!measure || !isValidQuantity(measure.quantity)) {
    const { name, notes } = splitName(amountPrefix.rest.replace(/^the (?=\S)/i, ''), null);
    const allNotes = [...amountPrefix.notes, ...notes, ...brackets.notes];
    return readAmountAfterName({ name, notes: allNotes }, options);
  }
  const { quantity, unit } = measure;
  const { name, notes } = splitName(measure.rest, unit);
  const allNotes = [...amountPrefix.notes, ...measure.notes, ...notes, ...brackets.notes];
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

function splitUnmarkedPrice(phrase, options) {
  if (!UNMARKED_PRICE.test(phrase)) {
    return null;
  }
  const price = splitPrice(phrase.replace(UNMARKED_PRICE, ' @$1'), options);
  // The inserted "@" is not in the user's text, so it must not select the price basis.
  return price && { ...price, hasAtSign: false };
}

/**
 * Parses the text of one item from a recipe, a list or a transcript. Returns `{ name, quantity,
 * unit, note }`, with `unitPriceMinor` and `priceBasis` when the text has a price.
 */
export function parsePhrase(text, options) {
  const phrase = text.replace(ENCLOSING_QUOTES, '$1');
  const price = splitPrice(phrase, options) ?? splitUnmarkedPrice(phrase, options);
  const { notes, ...item } = parseUnpricedPhrase(price?.rest ?? phrase, options);
  if (!price) {
    return { ...convertDozens(item), note: joinNotes(notes) };
  }
  const note = joinNotes(notes);
  const pricedItem = applyPrice({ ...item, note }, price);
  return pricedItem ?? { ...item, note: joinNotes([note, phrase.slice(price.rest.length)]) };
}
