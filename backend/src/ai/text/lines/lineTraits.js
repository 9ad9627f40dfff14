import {
  findCatalogEntry,
  GROUP_HEADINGS,
  matchPhrase,
  readCount,
  splitNormalizedWords,
  trimPunctuation,
} from '@tallybag/common';

import { readTokens } from '../phrases/readTokens.js';
import { COOKING_VERBS, STEP_WORDS } from '../words/headingWords.js';
import { PERSONAL_PRONOUNS, SENTENCE_WORDS, SMALL_TALK_PREFIXES } from '../words/requestWords.js';

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_STAPLE_POPULARITY = 0.7;
/** With one of `SENTENCE_WORDS`, a second such word indicates that the text is English. */
const GRAMMAR_WORD = /^(?:the|an?|to|at|my|your|our|that|so|not|and|for|in|on)$/;
/** A subject with its verb: "dinner was late", "the kids ate all the cereal". */
const CLAUSE_PATTERN =
  / (?:is|was|are|were|will be) |^(?:the|my|our) \S+ (?!for|from|with|in|on|of)\S+ (?:all|the|up) |^(?:(?:\S+ )?(?:\w+ed|ate|drank) (?:all|the)|thats|its|theres|were|what|which|who|how m\w+|making) /;
const WORDS_IN_NAMES = /thank.you (?=card|note|gift)|of th[eo]se | U$|was \S+ now |(?<=\d) was/gi;
/** Faces, hands and hearts, which no list has as items. */
const REACTION = /^(?:[😀-🙏👍👌❤🥰🤣 ]|\p{Emoji_Modifier}|\ufe0f)+$/u;
/** A product's name is no item in "Hi Olive," and "thanks for the flowers". */
const ADDRESS_OR_THANKS =
  /^(?:[Hh](?:i|ey|ello)|Dear|.*ing) (?:honey|\p{Lu}\p{Ll}+)\W*$|^[Tt]hank[\w ]+ for /u;
const STEP_PREFIX = /^(?:(?:in an?|using an?|once) [^,]+,|meanwhile,?|gently) /i;

/** Returns the normalized words before the first bracket, comma or dash, which contain the name. */
function getHeadWords(text) {
  return splitNormalizedWords(text.split(/[(,;]| [-–—] /, 1)[0]);
}

/** Returns the normalized words before the first bracket or colon, as one phrase. */
export function getLabel(text) {
  return splitNormalizedWords(text.split(/[(:]/, 1)[0]).join(' ');
}

/** Returns the catalog names in `text`, as written. A word such as "can" or "will" is excluded. */
export function findProductNames(text) {
  const tokens = readTokens(text).filter(({ entry }) => entry && entry.categoryId !== 'tasks');
  const names = tokens.map((token) => trimPunctuation(token.text));
  return names.filter((name) => !SENTENCE_WORDS.has(getLabel(name)));
}

export function namesProduct(text) {
  return readCount(text) !== null || findProductNames(text).length > 0;
}

export function isCatalogProduct(text) {
  return (findCatalogEntry(text)?.categoryId ?? 'tasks') !== 'tasks';
}

export function isStaple(text) {
  return findCatalogEntry(text)?.popularity >= MIN_STAPLE_POPULARITY;
}

/** Returns whether `text` names an aisle, a meal or a part of a recipe. */
export function isGroupName(text) {
  return GROUP_HEADINGS.has(getLabel(text));
}

/** Matches an instruction such as "Whisk the eggs" or "In a bowl, mix everything". */
export function isStep({ text, words, marker }) {
  const [verb] = splitNormalizedWords(text.replace(STEP_PREFIX, ''));
  if (!COOKING_VERBS.has(verb) || words.includes('list')) {
    return false;
  }
  // "Cream cheese for the party" starts with a name and not with a verb.
  const startsWithName = findCatalogEntry(getHeadWords(text).slice(0, 2).join(' '));
  const hasStepWord = words.some((word) => STEP_WORDS.has(word));
  const isNumberedSentence = marker === 'number' && words.length >= MIN_SENTENCE_WORD_COUNT;
  return !startsWithName && (hasStepWord || isNumberedSentence || /[.!]$/.test(text));
}

/** Matches "see you at six" and "that would be great", but not "IT supplies" or "Wii U". */
export function isSentence(text) {
  const words = getHeadWords(text.replace(WORDS_IN_NAMES, ''));
  const englishWords = words.filter((word) => SENTENCE_WORDS.has(word) || GRAMMAR_WORD.test(word));
  const isEnglish = new Set(englishWords).size > 1;
  const isLong = words.length >= MIN_SENTENCE_WORD_COUNT && isEnglish;
  const isClause = words.some((word) => SENTENCE_WORDS.has(word)) && (isLong || text.endsWith('?'));
  // "i" means "and" in several languages.
  const isPronoun = (word, index) =>
    PERSONAL_PRONOUNS.has(word) && (word !== 'i' || index === 0 || text.includes(' I '));
  return isClause || words.some(isPronoun) || CLAUSE_PATTERN.test(words.join(' '));
}

/** Matches a greeting, a sign-off or a short reply: "Hi Tom", "Thx love u". */
export function isSmallTalk(text) {
  const words = splitNormalizedWords(text);
  const length = matchPhrase(words, SMALL_TALK_PREFIXES);
  if (length === 0) {
    return words.join('') === 'x' || REACTION.test(text);
  }
  const rest = words.slice(length).join(' ');
  const isShort = words.length <= length + 3 && !/\d/.test(rest) && !findCatalogEntry(text);
  return isShort && (ADDRESS_OR_THANKS.test(text) || !namesProduct(rest));
}
