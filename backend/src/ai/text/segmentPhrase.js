import { findCatalogEntry, findUnit, readCount } from '@tallybag/common';

import { foldWord, matchPhrase, splitWords } from './matchWords.js';
import { readSpokenFraction, readSpokenNumber } from './readSpokenNumber.js';
import { isModifier } from './splitName.js';
import { COMPOUND_HEAD_WORDS, NOTE_OPENERS } from './words/ingredientWords.js';
import { CONNECTOR_PHRASES, HESITATION_WORDS } from './words/requestWords.js';

const MAX_NAME_WORD_COUNT = 5;
const MIN_DICTATED_NAME_COUNT = 3;
/** Categories whose names also give a flavour or material: "mango chutney", "lamb stew". */
const FLAVOR_CATEGORY_IDS = new Set(['produce', 'spices', 'meat', 'seafood', 'pantry', 'snacks']);

/*
 * A phrase is first read as tokens `{ type, text, entry? }`, where `type` is 'name' (in the
 * catalog), 'amount', 'unit', 'connector', 'link', 'modifier' or 'unknown'.
 */

function matchCatalogName(keys, index) {
  for (let length = Math.min(MAX_NAME_WORD_COUNT, keys.length - index); length > 0; length -= 1) {
    const nameKeys = keys.slice(index, index + length);
    const isNumberedName = /^\d+$/.test(nameKeys[0]) || nameKeys.includes('');
    const entry = isNumberedName ? null : findCatalogEntry(nameKeys.join(' '));
    if (entry && entry.id !== 'salt and pepper') {
      return { type: 'name', length, entry };
    }
  }
  return null;
}

function matchAmount(words, keys, index) {
  const number = readSpokenNumber(keys, index);
  const length = number ? number.endIndex - index : 1;
  if (keys[index + length] === 'percent') {
    return { type: 'modifier', length: length + 1 };
  }
  const count = readCount(words[index]);
  const isDigits = count !== null && (count.rest === '' || findUnit(count.rest) !== null);
  const isAmount = number || isDigits || keys[index] === 'some';
  return isAmount ? { type: 'amount', length } : null;
}

function matchToken(words, keys, index, previousType) {
  const key = keys[index];
  const isAfterAmount = previousType === 'amount' || previousType === 'unit';
  const name = matchCatalogName(keys, index);
  const isUnit =
    findUnit(key) && (keys[index + 1] === 'of' || (isAfterAmount && !(name?.length > 1)));
  if (
    isUnit &&
    (keys[index + 1] === 'of' ||
      !name ||
      findUnit(key).isMeasure ||
      matchCatalogName(keys, index + 1))
  ) {
    const fraction = readSpokenFraction(keys, index + 1);
    return { type: 'unit', length: fraction ? fraction.endIndex - index : 1 };
  }
  if (name && !(name.length === 1 && isModifier(key))) {
    return name;
  }
  const connectorLength = matchPhrase(keys, CONNECTOR_PHRASES, index);
  if (connectorLength > 0) {
    return { type: 'connector', length: connectorLength };
  }
  if (
    /^(?:of|or|with|in|from|without|on|to)$/.test(key) ||
    matchPhrase(keys, NOTE_OPENERS, index)
  ) {
    return { type: 'link', length: 1 };
  }
  const type = isModifier(key) || key === 'the' ? 'modifier' : 'unknown';
  return matchAmount(words, keys, index) ?? { type, length: 1 };
}

function readTokens(text) {
  const words = splitWords(text).filter((word) => !HESITATION_WORDS.has(foldWord(word)));
  const keys = words.map(foldWord);
  const tokens = [];
  let index = 0;
  while (index < words.length) {
    const { length, ...token } = matchToken(words, keys, index, tokens.at(-1)?.type);
    tokens.push({ ...token, text: words.slice(index, index + length).join(' ') });
    index += length;
  }
  return tokens;
}

function isNoun(token) {
  return token?.type === 'name' || token?.type === 'unknown';
}

function isPlural(token) {
  return /[^su]s$/i.test(token.text);
}

/** Returns whether two adjacent catalog names are one product. */
function isCompound(first, second) {
  return (
    !isPlural(first) &&
    FLAVOR_CATEGORY_IDS.has(first.entry.categoryId) &&
    COMPOUND_HEAD_WORDS.has(foldWord(second.text))
  );
}

/** Returns the type of the first token from `index` on that is not part of an amount. */
function findTokenAfterAmount(tokens, index) {
  return tokens
    .slice(index, index + MAX_NAME_WORD_COUNT)
    .find(({ type, text }) => type !== 'amount' && type !== 'unit' && foldWord(text) !== 'of');
}

function startsItemWithAmount(tokens, index) {
  const nextToken = findTokenAfterAmount(tokens, index);
  const isSpoken = !/\d/.test(tokens[index].text) || tokens[index - 1].type === 'name';
  return isSpoken && (isNoun(nextToken) || nextToken?.type === 'modifier');
}

/** Returns whether the connector at `index` separates two items, unlike "sweet and sour sauce". */
function isItemConnector(tokens, index, { isEnumeration }) {
  const [previous, next, afterNext] = [tokens[index - 1], tokens[index + 1], tokens[index + 2]];
  if (!previous || !next || previous.type === 'modifier') {
    return !previous || !next;
  }
  if (isEnumeration || next.type === 'amount') {
    return true;
  }
  const isNextKnown = next.type === 'name' || next.type === 'modifier';
  const isSharedHead = !isPlural(previous) && next.type === 'name' && afterNext?.type === 'unknown';
  return !isSharedHead && (previous.type === 'name' || isNextKnown);
}

function isDictation(tokens) {
  const countType = (type) => tokens.filter((token) => token.type === type).length;
  const nameCount = countType('name');
  const unknownCount = countType('unknown');
  if (nameCount >= MIN_DICTATED_NAME_COUNT) {
    return unknownCount <= nameCount / 2;
  }
  return unknownCount === 0;
}

/** Returns whether an item ends between two tokens that no word separates. */
function isImplicitBoundary(tokens, index) {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (token.type === 'name' && previous.type === 'name') {
    return !isCompound(previous, token);
  }
  if (token.type === 'modifier' || token.type === 'unit') {
    const following = tokens.slice(index + 1, index + MAX_NAME_WORD_COUNT);
    const noun = following.find(({ type, text }) => type !== 'modifier' && foldWord(text) !== 'of');
    return previous.type === 'name' && noun?.type === 'name';
  }
  // An unknown word after a singular name usually completes it, as in "basil plant".
  return token.type === 'unknown' && previous.type === 'name' && isPlural(previous);
}

/**
 * Splits a phrase with no commas into the texts of its items, at "and" and, when `canBeDictated`,
 * at amounts and between catalog names. In an enumeration, "and" also separates unknown names.
 */
export function segmentPhrase(text, { canBeDictated, isEnumeration }) {
  const noteIndex = text.search(/[,(]| [-–—] /);
  const head = noteIndex < 0 ? text : text.slice(0, noteIndex);
  const tokens = readTokens(head);
  const isDictated = canBeDictated && isDictation(tokens);
  const items = [[]];
  let isInNote = false;
  for (const [index, token] of tokens.entries()) {
    if (token.type === 'connector' && (!isInNote || isEnumeration || isDictated)) {
      if (
        isItemConnector(tokens, index, {
          isEnumeration: isEnumeration || (isDictated && tokens.length > 3),
        })
      ) {
        items.push([]);
        isInNote = false;
        continue;
      }
    }
    const isBoundary =
      canBeDictated &&
      isNoun(tokens[index - 1]) &&
      (token.type === 'amount'
        ? startsItemWithAmount(tokens, index) &&
          (tokens[index - 1].type === 'name' ||
            isDictated ||
            isEnumeration ||
            tokens[0].type === 'amount')
        : isDictated && isImplicitBoundary(tokens, index));
    if (isBoundary) {
      items.push([]);
    }
    isInNote ||= token.type === 'link' && foldWord(token.text) !== 'of';
    items.at(-1).push(token.text);
  }
  const texts = items.filter((item) => item.length > 0).map((item) => item.join(' '));
  if (noteIndex >= 0) {
    const note = text.slice(noteIndex);
    texts.push(`${texts.pop() ?? ''}${note.startsWith('(') ? ' ' : ''}${note}`.trim());
  }
  return texts;
}
