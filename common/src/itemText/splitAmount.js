import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { isModifierText } from './descriptionWords.js';
import { containsLetterOrEmoji, createWordSet } from './matchWords.js';
import { isValidQuantity, readCount, readUnit } from './readAmount.js';
import { convertSpokenNumber } from './readSpokenNumber.js';
import { splitLeadingAmount } from './splitLeadingAmount.js';
import { findUnit, formatAmount } from './units.js';

const MAX_AMOUNT_WORD_COUNT = 5;
const MAX_REMARK_COUNT = 3;
/** A larger number after a name is more often a model or a grade: "Xbox 360". */
const MAX_PLAIN_TRAILING_NUMBER = 99;
const REMARK_OR_END = /, | \(| [-–—] |$/g;

/** A number after one of these words is no amount: "diapers size 4", "flight on June 5". */
export const LABEL_WORDS = createWordSet(`
  size no no. nr number # type stage step age aged grade level spf factor omega vitamin model version
  iphone ipad pixel galaxy playstation ps xbox switch windows series season part volume vol chapter
  page room row seat aisle gate wd usb hdmi heinz formula b d
  january february march april may june july august september october november december
`);
/** A number after one of these words belongs to a remark: "cut into 4 pieces". */
const LINK_WORDS = createWordSet('of for at to by on in into under before after and or x ×');

/** Returns `{ quantity, unit, isPlainNumber }` when all of `text` is an amount, else null. */
export function parseAmount(text, options) {
  const amountText = text.replace(/^\((?:about |approx\.? )?(.*)\)$/, '$1');
  const count = readCount(convertSpokenNumber(amountText, options), options);
  if (!count || !isValidQuantity(count.quantity)) {
    return null;
  }
  const { quantity, unit, hasMultiplier } = count;
  if (count.rest === '') {
    return { quantity, unit, isPlainNumber: !hasMultiplier && !text.startsWith('(') };
  }
  const unitMatch = unit === null ? readUnit(count.rest) : null;
  // "6 pack" is one pack of six.
  const isPackSize = quantity > 1 && /^(?:pack|pk)$/i.test(unitMatch?.spelling);
  return unitMatch?.rest === '' && !isPackSize ? { quantity, unit: unitMatch.unit.name } : null;
}

function isTrailingAmount({ quantity, unit, isPlainNumber }, nameText, amountText) {
  const previousWord = nameText.slice(nameText.lastIndexOf(' ') + 1).toLowerCase();
  if (LINK_WORDS.has(previousWord) || unit === 'mg' || !containsLetterOrEmoji(nameText)) {
    return false;
  }
  if (!isPlainNumber || /[-–—:,=]$/.test(previousWord)) {
    return true;
  }
  // "Eggs six" has an amount, and "vitamin A" and "Formula One" do not.
  if (/^\p{L}/u.test(amountText)) {
    return quantity > 1 && findCatalogEntry(nameText) !== null;
  }
  const isCount = Number.isInteger(quantity) && quantity <= MAX_PLAIN_TRAILING_NUMBER;
  return (isCount || quantity < 1) && !LABEL_WORDS.has(previousWord);
}

/** Reads the amount that ends at `endIndex`: "flour [500 g]", "eggs, [6], large". */
function splitTrailingAmount(text, endIndex, options) {
  const words = text.slice(0, endIndex).split(' ');
  const firstIndex = Math.max(1, words.length - MAX_AMOUNT_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    const amountText = words.slice(index).join(' ');
    const amount = parseAmount(amountText, options);
    const nameText = amount && words.slice(0, index).join(' ');
    if (amount && isTrailingAmount(amount, nameText, amountText)) {
      const name = nameText.replace(/(?: [-–—=]|[:,])$/, '') + text.slice(endIndex);
      return { name, quantity: amount.quantity, unit: amount.unit, notes: [] };
    }
  }
  return null;
}

function splitAmountAfterName(text, options) {
  // The words after the amount in "pizza, 2 large" are a note.
  const [, name, partText] = /^([^,]+?)(?:,| [-–—]) (\d.*?)(?: ones)?$/.exec(text) ?? [];
  const part = partText && splitLeadingAmount(partText, options);
  if (part && isModifierText(part.name)) {
    return { ...part, name, notes: [...part.notes, part.name] };
  }
  const ends = [...text.matchAll(REMARK_OR_END)].slice(0, MAX_REMARK_COUNT + 1);
  return ends.map(({ index }) => splitTrailingAmount(text, index, options)).find(Boolean) ?? null;
}

/** Returns `{ name, quantity, unit, notes }` for single-spaced `text`, or null without an amount. */
export function splitAmount(text, options) {
  // The catalog ignores punctuation, so "2 milk" finds "2% milk".
  const entry = findCatalogEntry(text);
  if (entry && entry.name.includes('%') === text.includes('%')) {
    return null;
  }
  const amount = splitLeadingAmount(text, options);
  if (!amount) {
    return splitAmountAfterName(text, options);
  }
  // A second measure is a pack size or a conversion: "2 milk 1 l", "1 cup milk 250 ml".
  const { name } = amount;
  const size = /\p{N}/u.test(name) ? splitTrailingAmount(name, name.length, options) : null;
  return findUnit(size?.unit)?.isMeasure
    ? { ...amount, name: size.name, notes: [...amount.notes, formatAmount(size, options)] }
    : amount;
}
