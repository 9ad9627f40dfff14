import {
  findCatalogEntry,
  findCategoryMatch,
  findUnit,
  matchPhrase,
  parseItemText,
  splitNormalizedWords,
} from '@tallybag/common';

import { readTokens } from '../phrases/readTokens.js';
import {
  COOKING_VERBS,
  GROUP_HEADINGS,
  METADATA_LABELS,
  PAGE_LABELS,
  STEP_WORDS,
} from '../words/headingWords.js';
import {
  GRAMMAR_WORDS,
  PERSONAL_PRONOUNS,
  SENTENCE_WORDS,
  SMALL_TALK_PREFIXES,
} from '../words/requestWords.js';

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_PROSE_WORD_COUNT = 7;
const MAX_LABEL_WORD_COUNT = 6;
const STEP_PREFIX =
  /^(?:in|meanwhile|once|when|after|while|then|next|now|finally|first|using|gently)$/;
/** A duration, a nutrient or rating, an address, or the scaling buttons of a recipe. */
const METADATA_PATTERN =
  /^(?:\d[\d /.,-]{0,8}(?:mins?|minutes|hrs?|hours?|servings|kcal|calories|ratings|reviews|comments|votes|stars)\b[\w ]{0,12}|(?:https?:\/\/|www\.)\S+|(?:[\d/.½]{1,3}x ?){2,5}|[★☆⭐ ]+.*|(?:#\w+ ?)+)$/i;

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
  return readTokens(text)
    .filter((token) => token.type === 'name' && token.entry.categoryId !== 'tasks')
    .map((token) => token.text)
    .filter((name) => !SENTENCE_WORDS.has(name.toLowerCase()));
}

export function containsProduct(text) {
  return findProductNames(text).length > 0;
}

export function isTask(text) {
  return findCategoryMatch(text)?.categoryId === 'tasks';
}

/** Returns `{ hasAmount, isMeasured, hasCookingMeasure }` for the amount in `text`. */
export function getAmountTraits(text) {
  const item = parseItemText(text);
  const unit = findUnit(item.unit ?? '');
  const hasAmount = item.hasAmount && (unit !== null || !/^an? /i.test(text));
  return {
    hasAmount,
    isMeasured: unit?.isMeasure === true,
    hasCookingMeasure: unit?.isCookingMeasure === true,
  };
}

/** Returns whether `text` names an aisle, a meal or a part of a recipe. */
export function isGroupName(text) {
  return GROUP_HEADINGS.has(getLabel(text));
}

/** Matches an instruction such as "Whisk the eggs" or "In a bowl, mix everything". */
export function isStep({ text, words, marker }) {
  const hasStepWord = words.some((word) => STEP_WORDS.has(word));
  if (STEP_PREFIX.test(words[0])) {
    return hasStepWord && words.some((word) => COOKING_VERBS.has(word));
  }
  if (!COOKING_VERBS.has(words[0]) || words[1] === 'of' || words.includes('list')) {
    return false;
  }
  // "Cream cheese for the party" starts with a name and not with a verb.
  const nameLengths = getHeadWords(text).length === 1 ? [1] : [2, 3];
  const startsWithName = nameLengths.some((length) =>
    findCatalogEntry(words.slice(0, length).join(' ')),
  );
  const isNumberedSentence = marker === 'number' && words.length >= MIN_SENTENCE_WORD_COUNT;
  return !startsWithName && (hasStepWord || isNumberedSentence || /[.!]$/.test(text));
}

/** Matches "see you at six" and "that would be great", but not "IT supplies" or "Wii U". */
export function isSentence(text) {
  const words = getHeadWords(text.replace(/thank.you (?=card|note|gift)| U$/i, ''));
  const englishWords = words.filter((word) => SENTENCE_WORDS.has(word) || GRAMMAR_WORDS.has(word));
  const isEnglish = new Set(englishWords).size > 1;
  // "i" means "and" in several languages.
  const isPronoun = (word, index) =>
    PERSONAL_PRONOUNS.has(word) &&
    (word !== 'i' || index === 0 || isEnglish || text.includes(' I '));
  const hasSentenceWord = words.some((word) => SENTENCE_WORDS.has(word));
  const hasVerb = words.slice(1, -1).some((word) => /^(?:is|was|are|were)$/.test(word));
  const isLong = words.length >= MIN_SENTENCE_WORD_COUNT && isEnglish;
  return (
    words.some(isPronoun) ||
    hasVerb ||
    (hasSentenceWord && (isLong || (words.length > 1 && text.endsWith('?'))))
  );
}

/** Matches running text, such as the introduction of a recipe. */
export function isProse({ text, words }) {
  const isLong = words.length >= MIN_PROSE_WORD_COUNT && /[.!?]$/.test(text);
  return !/^\p{N}/u.test(text) && (isSentence(text) || isLong);
}

/** Matches a greeting, a sign-off or a short reply: "Hi Tom", "Thx love u". */
export function isSmallTalk(text) {
  const words = splitNormalizedWords(text);
  const length = matchPhrase(words, SMALL_TALK_PREFIXES);
  const rest = words.slice(length).join(' ');
  const isShort = words.length <= length + 3 && !/\d/.test(rest);
  return (
    words.join('') === 'x' ||
    (length > 0 &&
      isShort &&
      !findCatalogEntry(text) &&
      (rest === 'honey' || !containsProduct(rest)))
  );
}

/** Matches the menus, buttons and legal lines of a web page. */
export function isPageControl({ text, words, marker }) {
  const length = matchPhrase(words, PAGE_LABELS);
  const isLabel =
    length === words.length || (length > 1 && words.length <= MAX_LABEL_WORD_COUNT + length);
  return marker !== 'checkbox' && ((length > 0 && isLabel) || /©|all rights reserved/i.test(text));
}

/** Matches "Prep time: 10 min", "Serves 4", "Subject: Saturday" and an address. */
export function isMetadata({ text, words }) {
  const length = matchPhrase(words, METADATA_LABELS);
  const isLabel =
    METADATA_LABELS.has(getLabel(text)) && (text.includes(':') || length > 1 || words.length === 1);
  const hasNumber = /^(?:\d|about$)/.test(words[length]) && !text.includes('%');
  return (length > 0 && (isLabel || hasNumber)) || METADATA_PATTERN.test(text);
}
