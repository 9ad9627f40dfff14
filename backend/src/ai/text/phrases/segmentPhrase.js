import { isPlural, normalizeWord } from '@tallybag/common';

import { readTokens } from './readTokens.js';
import {
  COMPOUND_HEAD_WORDS,
  DEPENDENT_HEAD_WORDS,
  HYPERNYM_WORDS,
} from '../words/compoundWords.js';

const LOOKAHEAD_TOKEN_COUNT = 5;
const MIN_DICTATED_NAME_COUNT = 3;
const MIN_STAPLE_POPULARITY = 0.7;
/** Categories whose names can also be a flavor modifier: "mango chutney", "lamb stew". */
const FLAVOR_CATEGORY_IDS = new Set(['produce', 'spices', 'meat', 'seafood', 'pantry', 'snacks']);
const NOTE_START = / ?[,(]| [-–—] /;

function isNoun(token) {
  return token?.type === 'name' || token?.type === 'unknown';
}

function isPluralToken(token) {
  return isPlural(token.text.toLowerCase().split(' ').at(-1));
}

function isFlavor(token) {
  return FLAVOR_CATEGORY_IDS.has(token.entry?.categoryId) && !isPluralToken(token);
}

/** Returns whether two adjacent tokens are one product that the catalog does not list. */
function isCompound(first, second) {
  if (!second || isPluralToken(first)) {
    return false;
  }
  const headWord = normalizeWord(second.text);
  const isHyponym =
    HYPERNYM_WORDS.has(headWord) &&
    first.entry?.categoryId === second.entry?.categoryId &&
    first.entry?.popularity < MIN_STAPLE_POPULARITY;
  const isFlavored = isFlavor(first) && COMPOUND_HEAD_WORDS.has(headWord);
  return isHyponym || isFlavored || DEPENDENT_HEAD_WORDS.has(headWord);
}

function countTokens(tokens, type) {
  return tokens.filter((token) => token.type === type).length;
}

/** Returns the first token from `index` on that is not an amount, a unit or a modifier. */
function findNextNoun(tokens, index) {
  const skippedTypes = ['amount', 'unit', 'of', 'modifier'];
  const lookahead = tokens.slice(index, index + LOOKAHEAD_TOKEN_COUNT);
  return lookahead.find(({ type }) => !skippedTypes.includes(type));
}

function startsWithAmountAndName(tokens, index) {
  const isAfterName = tokens[index - 1]?.type === 'name';
  return tokens[index].type === 'amount' && isAfterName && findNextNoun(tokens, index)?.entry;
}

/** Returns whether two adjacent names are two items. A typed "Drinks cooler" is probably one. */
function areSeparateNames(first, second, isTranscript) {
  const isStaple = (token) => token.entry.popularity >= MIN_STAPLE_POPULARITY;
  return (
    (isTranscript && isPluralToken(first)) ||
    (isStaple(first) && isStaple(second) && !isCompound(first, second))
  );
}

/** Returns whether the tokens are multiple items without separators. */
function isDictation(tokens, isTranscript) {
  const nameCount = countTokens(tokens, 'name');
  const unknownCount = countTokens(tokens, 'unknown');
  const linkCount = countTokens(tokens, 'link');
  if (tokens.some((token, index) => startsWithAmountAndName(tokens, index))) {
    return unknownCount <= nameCount && linkCount < nameCount / 2;
  }
  const hasSeparateNames = tokens.some(
    (token, index) =>
      token.entry &&
      tokens[index + 1]?.entry &&
      areSeparateNames(token, tokens[index + 1], isTranscript),
  );
  // A typed amount starts one ingredient, whose name can be long: "2 cups brown rice cereal".
  if (/^\p{N}/u.test(tokens[0]?.text)) {
    const hasMinimumNameCount =
      countTokens(tokens, 'unit') === 0 || nameCount >= MIN_DICTATED_NAME_COUNT;
    return hasSeparateNames && hasMinimumNameCount && unknownCount + linkCount === 0;
  }
  if (nameCount - countTokens(tokens, 'connector') >= MIN_DICTATED_NAME_COUNT) {
    return unknownCount < nameCount && linkCount < nameCount / 2;
  }
  return hasSeparateNames && unknownCount === 0;
}

/** Returns whether the "and" or "&" at `index` separates two items. */
function isItemSeparator(tokens, index, { isEnumeration, isInNote }) {
  const [previous, connector, next, afterNext] = [-1, 0, 1, 2].map((step) => tokens[index + step]);
  if (!previous || !next) {
    return true;
  }
  const isNextInCatalog = findNextNoun(tokens, index + 1)?.type === 'name';
  // "Ben & Jerry's" is one name, and "milk & eggs" is two.
  if (connector.type === 'symbol') {
    return previous.type === 'name' && isNextInCatalog && !isInNote;
  }
  // "Sweet and sour sauce" and "salt and vinegar chips" share their last word.
  const isSharedHead = isFlavor(previous) && next.type === 'name' && isCompound(next, afterNext);
  if (previous.type === 'modifier' || isSharedHead) {
    return false;
  }
  if (isEnumeration || next.type === 'amount' || previous.type === 'price') {
    return true;
  }
  const isNextComplete = isNextInCatalog && afterNext?.type !== 'unknown';
  return !isInNote && (isNextComplete || (previous.type === 'name' && !isNextInCatalog));
}

/** Returns whether an item of a dictated list starts at `index`, with no word before it. */
function startsDictatedItem(tokens, index) {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  switch (token.type) {
    case 'name':
      return previous.type === 'name' && !isCompound(previous, token);
    case 'amount':
      return isNoun(previous) && isNoun(findNextNoun(tokens, index));
    case 'unit':
    case 'modifier':
      return previous.type === 'name' && findNextNoun(tokens, index)?.type === 'name';
    default:
      // An unknown word after a singular name usually completes it, as in "basil plant".
      return token.type === 'unknown' && previous.type === 'name' && isPluralToken(previous);
  }
}

/** "Two quinces three sapodillas" is dictated although neither name is in the catalog. */
function startsSpokenAmount(tokens, index) {
  const isSpoken = (token) => token.type === 'amount' && !/\p{N}|^an?$/iu.test(token.text);
  const isSecondAmount = tokens[0].type === 'amount' || tokens[index - 1].type === 'name';
  return (
    isSpoken(tokens[index]) &&
    isSecondAmount &&
    isNoun(tokens[index - 1]) &&
    isNoun(findNextNoun(tokens, index))
  );
}

function followsPrice(tokens, index) {
  const isAfterItem = tokens[index - 1].type === 'price' && isNoun(tokens[index - 2]);
  return isAfterItem && findNextNoun(tokens, index)?.type === 'name';
}

function splitTokens(tokens, { canBeDictated, isTranscript, isEnumeration }) {
  const isDictated = canBeDictated && isDictation(tokens, isTranscript);
  const groups = [[]];
  let isInNote = false;
  for (const [index, token] of tokens.entries()) {
    const isConnector = token.type === 'connector' || token.type === 'symbol';
    const isSeparator = isConnector && isItemSeparator(tokens, index, { isEnumeration, isInNote });
    const startsItem =
      index > 0 &&
      ((isDictated && startsDictatedItem(tokens, index)) ||
        (canBeDictated && (startsSpokenAmount(tokens, index) || followsPrice(tokens, index))));
    if (isSeparator || startsItem) {
      groups.push([]);
      isInNote = false;
    }
    if (!isSeparator) {
      groups.at(-1).push(token.text);
    }
    isInNote ||= token.type === 'link';
  }
  return groups.filter((group) => group.length > 0).map((group) => group.join(' '));
}

/**
 * Splits a phrase into the texts of its items: at "and", and with `context.canBeDictated` also at amounts
 * and between catalog names. With `isEnumeration`, "and" separates unknown names too. A note after
 * a comma or in brackets stays with the last item.
 */
export function segmentPhrase(text, context) {
  if (!text.includes(' ')) {
    return [text];
  }
  const noteIndex = text.search(NOTE_START);
  if (noteIndex < 0) {
    return splitTokens(readTokens(text), context);
  }
  const tokens = readTokens(text.slice(0, noteIndex));
  const texts = splitTokens(tokens, { ...context, canBeDictated: false });
  const lastText = `${texts.pop() ?? ''}${text.slice(noteIndex)}`;
  return [...texts, lastText.trim()];
}
