import { createWordSet, findUnit, isPlural, LABEL_WORDS, normalizeWord } from '@tallybag/common';

import { isStaple } from '../lines/lineTraits.js';
import { FRUIT_PARTS } from './parsePhrase.js';
import { readTokens } from './readTokens.js';

const LOOKAHEAD_TOKEN_COUNT = 5;
const MIN_DICTATED_NAME_COUNT = 3;
/** Categories whose names can also be a flavor modifier: "mango chutney", "lamb stew". */
const FLAVOR_CATEGORY_IDS = new Set(['produce', 'spices', 'meat', 'seafood', 'pantry', 'snacks']);
/** Nouns that name a product together with the food before them: "mango chutney". */
const COMPOUND_HEAD_WORDS = createWordSet(`
  bar bread broth burger butter cake candy chip chutney cookie cracker cream crisp curry dip dough
  dressing fillet flour gravy jam jelly juice marmalade muffin noodle oil pesto pie pizza pudding
  puree relish roll salad salsa salt sandwich sauce sausage seasoning seed smoothie soda soup spread
  steak stew stock sugar syrup tart tea vinegar water wine wrap yoghurt yogurt
`);
/** Nouns that are rarely an item by themselves, and so complete any name: "watch charger". */
const DEPENDENT_HEAD = /^(?:box|bowl|brush|cable|charger|cleaner|dish|knife|pan|pot|sauce|tray)$/;
const NOTE_START = / ?[,(]| [-–—] | buy \w+ get /i;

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
  const head = isPluralToken(first) ? '' : normalizeWord(second?.text ?? '').replace(/s$/, '');
  return DEPENDENT_HEAD.test(head) || (isFlavor(first) && COMPOUND_HEAD_WORDS.has(head));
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
  const lastName = tokens.findLast(({ entry }) => entry);
  const isTrailingUnit = tokens[0].type !== 'amount' && noun === lastName && findUnit(noun.text);
  return isNoun(noun) && !isTrailingUnit && !LABEL_WORDS.has(normalizeWord(tokens[index - 1].text));
}

/** Returns whether two adjacent names are two items. Typed, "lemon chicken" is probably one. */
function areSeparateNames(first, second, isTranscript) {
  const isOneName = isCompound(first, second) || (isFlavor(first) && !isTranscript);
  const areTwoStaples = isStaple(first.text) && isStaple(second.text) && !isOneName;
  return areTwoStaples || (isTranscript && isPluralToken(first));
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
  const hasManyNames = nameCount - countTokens('connector') - linkCount >= MIN_DICTATED_NAME_COUNT;
  if ((hasLaterAmount && !isTypedPhrase) || (hasManyNames && !isIngredient)) {
    return unknownCount <= nameCount && linkCount < nameCount / 2;
  }
  const isMeasured = isIngredient && countTokens('unit') > 0;
  const isSeparate = (token, index) =>
    token.entry && areSeparateNames(tokens[index - 1], token, isTranscript);
  return unknownCount + linkCount === 0 && !isMeasured && followsName(isSeparate);
}

/** Returns whether the "and" or "&" at `index` separates two items. */
function isItemSeparator(tokens, index, { isEnumeration, isInNote }) {
  const [previous, connector, next, afterNext] = [-1, 0, 1, 2].map((step) => tokens[index + step]);
  if (!previous || !next || next.type === 'connector' || previous.type === 'connector') {
    return true;
  }
  const isNextInCatalog = findNextNoun(tokens, index + 1)?.type === 'name';
  // "Sweet and sour sauce" and "salt and vinegar chips" share their last word.
  const isSharedHead = isFlavor(previous) && next.type === 'name' && isCompound(next, afterNext);
  const isMixedNumber = previous.type === 'amount' && /^(?:\d\/\d|\p{No})$/u.test(next.text);
  const isBeforePrice = next.type === 'price' && !afterNext;
  if (previous.type === 'modifier' || isSharedHead || isMixedNumber || isBeforePrice) {
    return false;
  }
  // "Ben & Jerry's" is one name, and "milk & eggs" and "stove + gas" are two.
  if (connector.type === 'symbol') {
    const isWord = /[+n]/.test(connector.text) && next.type !== 'amount';
    const hasName = tokens.slice(0, index).some(({ entry }) => entry);
    return !isInNote && (isWord ? hasName : previous.type === 'name' && isNextInCatalog);
  }
  const isNextComplete = isNextInCatalog && afterNext?.type !== 'unknown';
  const isBetweenNames = !isInNote && (isNextComplete || previous.type === 'name');
  const isAfterAmount = previous.type === 'price' || (previous.type === 'amount' && index === 1);
  return isEnumeration || isBetweenNames || next.type === 'amount' || isAfterAmount;
}

/** Returns whether an item of a dictated list starts at `index`, with no word before it. */
function startsDictatedItem(tokens, index) {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const isAmount = ({ type }) => type === 'amount' || type === 'unit';
  // In "milk 2 eggs 12", each amount ends its item.
  if (!isAmount(tokens[0]) && isAmount(tokens.at(-1)) && [previous, token].some(isAmount)) {
    return !isAmount(token);
  }
  if (token.type === 'amount') {
    return isNoun(previous) && isLeadingAmount(tokens, index);
  }
  // An unknown word after a singular name usually completes it, as in "basil plant".
  const isNextKnown = findNextNoun(tokens, index)?.type === 'name';
  const isName = isNextKnown || (token.type === 'unknown' && isPluralToken(previous));
  return previous.type === 'name' && token.type !== 'of' && isName && !isCompound(previous, token);
}

/** An amount in words starts an item even among unknown names, as does a name after a price. */
function startsSpokenItem(tokens, index) {
  const [previous, token, noun] = [tokens[index - 1], tokens[index], findNextNoun(tokens, index)];
  if (previous.type === 'price') {
    return isNoun(tokens[index - 2]) && noun?.type === 'name';
  }
  const isSpokenAmount = token.type === 'amount' && !/\p{N}|^an?$/iu.test(token.text);
  const isSecondAmount = tokens[0].type === 'amount' ? isNoun(previous) : previous.type === 'name';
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
      groups.push(isSeparator ? [] : [token.text]);
      isInNote = false;
    } else {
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
  const headContext = { ...context, canBeDictated: context.canBeDictated && head === text };
  const canSplit = head.includes(' ') && !FRUIT_PARTS.test(text);
  const texts = canSplit ? splitTokens(readTokens(head), headContext) : [head];
  const lastText = (texts.pop() ?? '') + text.slice(head.length);
  return [...texts, lastText.trim()];
}
