import { findUnit, isPlural, LABEL_WORDS, normalizeWord } from '@tallybag/common';

import * as compoundWords from '../words/compoundWords.js';
import { readTokens } from './readTokens.js';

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

function isStaple(token) {
  return token.entry?.popularity >= MIN_STAPLE_POPULARITY;
}

/** Returns whether two adjacent tokens are one product that the catalog does not list. */
function isCompound(first, second) {
  const head = isPluralToken(first) ? '' : normalizeWord(second?.text ?? '');
  const isSameKind = first.entry?.categoryId === second?.entry?.categoryId && !isStaple(first);
  return (
    compoundWords.DEPENDENT_HEAD_WORDS.has(head) ||
    (isSameKind && compoundWords.HYPERNYM_WORDS.has(head)) ||
    (isFlavor(first) && compoundWords.COMPOUND_HEAD_WORDS.has(head))
  );
}

/** Returns the first token from `index` on that is not an amount, a unit or a modifier. */
function findNextNoun(tokens, index) {
  const skippedTypes = ['amount', 'unit', 'of', 'modifier'];
  const lookahead = tokens.slice(index, index + LOOKAHEAD_TOKEN_COUNT);
  return lookahead.find(({ type }) => !skippedTypes.includes(type));
}

/** Returns whether an amount counts the name after it, unlike in "iPhone 15 case" and "AA 4 pack". */
function isLeadingAmount(tokens, index) {
  const noun = tokens[index].type === 'amount' && findNextNoun(tokens, index);
  const isTrailingUnit =
    tokens[0].type !== 'amount' && noun === tokens.at(-1) && findUnit(noun.text);
  return isNoun(noun) && !isTrailingUnit && !LABEL_WORDS.has(normalizeWord(tokens[index - 1].text));
}

/** Returns whether two adjacent names are two items. A typed "Drinks cooler" is probably one. */
function areSeparateNames(first, second, isTranscript) {
  const areStaples = isStaple(first) && isStaple(second) && !isCompound(first, second);
  return areStaples || (isTranscript && isPluralToken(first));
}

/** Returns whether the tokens are multiple items without separators. */
function isDictation(tokens, isTranscript) {
  const countTokens = (type) => tokens.filter((token) => token.type === type).length;
  const [nameCount, unknownCount, linkCount] = ['name', 'unknown', 'link'].map(countTokens);
  const followsName = (test) =>
    tokens.some((token, index) => tokens[index - 1]?.entry && test(token, index));
  // A typed "book a haircut" is one item.
  const isTypedPhrase = !isTranscript && tokens.length === 3 && /^an?$/i.test(tokens[1].text);
  const hasLaterAmount = followsName(
    (token, index) => isLeadingAmount(tokens, index) && findNextNoun(tokens, index).entry,
  );
  // A typed amount starts one ingredient, whose name can be long: "2 cups brown rice cereal".
  const isIngredient = /^\p{N}/u.test(tokens[0]?.text);
  if (
    (hasLaterAmount && !isTypedPhrase) ||
    (!isIngredient && nameCount - countTokens('connector') >= MIN_DICTATED_NAME_COUNT)
  ) {
    return unknownCount <= nameCount && linkCount < nameCount / 2;
  }
  const isMeasured = isIngredient && countTokens('unit') > 0 && nameCount < MIN_DICTATED_NAME_COUNT;
  const isSeparate = (token, index) =>
    token.entry && areSeparateNames(tokens[index - 1], token, isTranscript);
  return unknownCount + linkCount === 0 && !isMeasured && followsName(isSeparate);
}

/** Returns whether the "and" or "&" at `index` separates two items. */
function isItemSeparator(tokens, index, { isEnumeration, isInNote }) {
  const [previous, connector, next, afterNext] = [-1, 0, 1, 2].map((step) => tokens[index + step]);
  if (!previous || !next || [previous.type, next.type].includes('connector')) {
    return true;
  }
  const isNextInCatalog = findNextNoun(tokens, index + 1)?.type === 'name';
  // "Ben & Jerry's" is one name, and "milk & eggs" is two.
  if (connector.type === 'symbol') {
    return previous.type === 'name' && isNextInCatalog && !isInNote;
  }
  // "Sweet and sour sauce" and "salt and vinegar chips" share their last word.
  const isSharedHead = isFlavor(previous) && next.type === 'name' && isCompound(next, afterNext);
  const isMixedNumber = previous.type === 'amount' && /^(?:\d\/\d|\p{No})$/u.test(next.text);
  if (previous.type === 'modifier' || isSharedHead || isMixedNumber) {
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
  const isAmount = ({ type }) => type === 'amount' || type === 'unit';
  // In "milk 2 eggs 12", each amount ends its item.
  if (!isAmount(tokens[0]) && isAmount(tokens.at(-1)) && [previous, token].some(isAmount)) {
    return !isAmount(token);
  }
  switch (token.type) {
    case 'name':
      return previous.type === 'name' && !isCompound(previous, token);
    case 'amount':
      return isNoun(previous) && isLeadingAmount(tokens, index);
    case 'unit':
    case 'modifier':
      return previous.type === 'name' && findNextNoun(tokens, index)?.type === 'name';
    default:
      // An unknown word after a singular name usually completes it, as in "basil plant".
      return token.type === 'unknown' && previous.type === 'name' && isPluralToken(previous);
  }
}

/** An amount in words starts an item even among unknown names, as does a name after a price. */
function startsSpokenItem(tokens, index) {
  const [previous, token, noun] = [tokens[index - 1], tokens[index], findNextNoun(tokens, index)];
  if (previous.type === 'price') {
    return isNoun(tokens[index - 2]) && noun?.type === 'name';
  }
  const isSpokenAmount = token.type === 'amount' && !/\p{N}|^an?$/iu.test(token.text);
  const isSecondAmount =
    previous.type === 'name' || (tokens[0].type === 'amount' && isNoun(previous));
  return isSpokenAmount && isSecondAmount && isNoun(noun);
}

function splitTokens(tokens, { canBeDictated, isTranscript, isEnumeration }) {
  const isDictated = canBeDictated && isDictation(tokens, isTranscript);
  const groups = [[]];
  let isInNote = false;
  for (const [index, token] of tokens.entries()) {
    const isConnector = token.type === 'connector' || token.type === 'symbol';
    const isSeparator = isConnector && isItemSeparator(tokens, index, { isEnumeration, isInNote });
    const isSpoken = canBeDictated && index > 0 && startsSpokenItem(tokens, index);
    const startsItem = isSpoken || (isDictated && index > 0 && startsDictatedItem(tokens, index));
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
 * Splits a phrase into the texts of its items: at "and", and with `context.canBeDictated` also at
 * amounts and between catalog names. With `context.isEnumeration`, "and" separates unknown names
 * too. A note after a comma or in brackets stays with the last item.
 */
export function segmentPhrase(text, context) {
  const [head] = text.split(NOTE_START, 1);
  const canBeDictated = context.canBeDictated && head === text;
  const texts = head.includes(' ')
    ? splitTokens(readTokens(head), { ...context, canBeDictated })
    : [head];
  const lastText = (texts.pop() ?? '') + text.slice(head.length);
  return [...texts, lastText.trim()];
}
