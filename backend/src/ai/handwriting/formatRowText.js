import { normalizeWhitespace } from '@tallybag/common';

const TRAILING_MARKS = /[.,:/(&+='-]+$/;

// The recognizer drops most spaces around digits and signs, and the text parser needs them.
const ITEM_REWRITES = [
  // "(2 cans) tomatoes"
  [/^\((\d[^()]*)\)/, '$1 '],
  // "4-plates"
  [/^(\d+) ?- ?(?=[a-z]{2})/, '$1 '],
  // "onions-5", "onions=5", "onions.5"
  [/(?<=[a-z)]) ?[-=:.]+ ?(?=[\d$€£])/g, ' - '],
  // "6eggs", "2kg"
  [/(?<=\d)(?=[a-z]{2})/g, ' '],
  // "eggs6", but not "b12"
  [/(?<=[a-z]{2})(?=[\d$€£(])/g, ' '],
  // "eggs x 6"
  [/ x (?=\d+$)/, ' x'],
  // "salt&pepper"
  [/(?<=[a-z]{2})&(?=[a-z]{2})/g, ' & '],
  // "baker s yeast"
  [/(?<=[a-z]{2}) s(?= )/g, "'s"],
  // A trailing number with two decimals is a price. After an amount, it is the total price.
  [/^(\d.*?)(?: -)? (\d+[.,]\d\d)$/, '$1 @$2 total'],
  [/(?: -)? (\d+[.,]\d\d)$/, ' @$1'],
  // Any other number after an amount and a name becomes a note.
  [/^(\d.*) - (\d+)$/, '$1 ($2)'],
];

function trimText(text) {
  return normalizeWhitespace(normalizeWhitespace(text).replace(TRAILING_MARKS, ''));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the recognized `text` of an item as it would be typed, in lower case. */
export function formatItemText(text) {
  let itemText = trimText(text).toLowerCase();
  for (const [pattern, replacement] of ITEM_REWRITES) {
    itemText = itemText.replace(pattern, replacement);
  }
  return normalizeWhitespace(itemText);
}

/** Keeps the initial capitals of names. Case within a handwritten word is recognized unreliably. */
export function formatTaskText(text) {
  const words = trimText(text).split(' ');
  const isCapitalized = (word) => /^[A-Z](?:$|[a-z])/.test(word);
  return words
    .map((word) => (isCapitalized(word) ? capitalizeText(word.toLowerCase()) : word.toLowerCase()))
    .join(' ');
}
