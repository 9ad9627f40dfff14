import { findCatalogEntry, matchPhrase, normalizeWord } from '@tallybag/common';

import { namesProduct } from '../lines/lineTraits.js';
import * as wording from '../words/requestWords.js';
import { splitListReference } from './splitListReference.js';

const MAX_PREAMBLE_WORD_COUNT = 12;
const MAX_SUFFIX_WORD_COUNT = 5;
const ITEM_PREFIXES = new Set([...wording.REQUEST_VERBS, ...wording.REQUEST_PREFIXES]);
const LIST_ITEM_PREFIXES = new Set([...ITEM_PREFIXES, ...wording.LIST_REQUEST_PREFIXES]);
const SUFFIXES = new Set([...wording.REQUEST_SUFFIXES, ...wording.FILLER_SUFFIXES]);
const LIST_SUFFIXES = new Set([...SUFFIXES, ...wording.LIST_FILLER_SUFFIXES]);
const QUESTION = /^(?:what )?(?:do|did|does|should|shall) (?:we|i|they|you(?! mind| think))\b/i;
/** "No eggs" and "have rice" decline a product, and "no sugar yogurt" is one. */
const NEGATED_NAME =
  /^(?:(?:actually|oh|but|and|sorry) )*(?:no|have|(not)) (?:the )?(.+?)(,? please)?[.!]*$/i;
/** "No milk left", "not enough milk" and "the milk's nearly gone" request it. */
const SHORTAGE =
  /^(?:no (.+) left|(?:not enough|.*everything except) (.+)|(.+?)(?:['’]s| is| are| has| have)(?: all| almost| nearly)? (?:gone(?: off| bad)?|finished|expired|run(?:ning)? (?:out|low)|low))(?=$| ?[^\w ]| (?:too|again|so|add|put|can|please)\b)/i;
/** The word before this is no item, though the catalog has it: "Lily needs glue". */
const SUBJECT_VERB = /^(?:needs|wants|is out of|is low on) (?!to )/;
const NEGATION = /^(?:dont|doesnt|didnt|wont|not|no|never)$/;
/** Words that address a listener, and that the catalog also has as items. */
const VOCATIVE = /^(?:computer|honey|phone|baby)$/;
/** A placeholder that ends like this stands for a product that was mentioned before. */
const REFERENCE = /(?:^| )(?:it|them|that|some|more|few|couple|ones?)$/;
const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun|to)day|tomorrow|tonight)`;
const PERIOD = '(?:morning|afternoon|evening|night|week|weekend|month|time|trip|shop)';
/** The time that ends a request: "on friday", "tomorrow morning", "at 6 pm", "in two hours". */
const TIME_SUFFIX = new RegExp(
  String.raw` (?:(?:(?:on|by|for|before|in) )?(?:(?:this |next )?${DAY}(?: ${PERIOD})?|(?:this|the|(?:the |my |your )?next) ${PERIOD})|in \w+ (?:minute|hour|day|week)s?|(?:at|by|before) (?:\d\d?|noon|\w+(?= ?[ap]\.?m| o))(?: ?[ap]\.?m| o.?clock)?)[.!?]*$`,
  'i',
);

export function isCatalogProduct(text) {
  return (findCatalogEntry(text)?.categoryId ?? 'tasks') !== 'tasks';
}

/** Returns whether a product such as "order forms" or "get well card" starts at `index`. */
function startsProductName(words, index) {
  const names = [2, 3].map((length) => words.slice(index, index + length).join(' '));
  const isCatalogName = index < words.length - 1 && names.some(isCatalogProduct);
  return isCatalogName || matchPhrase(words, wording.PRODUCT_NAME_PREFIXES, index) > 0;
}

/** Returns `{ intent, length }` for the longest prefix at `index`. A filler has no intent. */
function matchPrefix(words, index, requestPrefixes) {
  const matches = [
    { intent: null, length: matchPhrase(words, wording.FILLER_PREFIXES, index) },
    { intent: 'request', length: matchPhrase(words, requestPrefixes, index) },
    { intent: 'decline', length: matchPhrase(words, wording.DECLINING_PREFIXES, index) },
  ];
  const match = matches.reduce((longest, next) => (next.length > longest.length ? next : longest));
  return match.length > 0 && !startsProductName(words, index) ? match : null;
}

/** Returns the index of the verb in "if you go out [get] milk", or -1. No item may precede it. */
function findVerbIndex(words, startIndex) {
  // In the dictation "kabanos we need milk", the first word is an unknown item.
  const startsWithName =
    startIndex === 0 && words[1] === 'we' && !wording.SENTENCE_WORDS.has(words[0]);
  const endIndex = startsWithName ? 0 : Math.min(words.length - 1, MAX_PREAMBLE_WORD_COUNT);
  let isClause = startIndex > 0;
  for (let index = startIndex; index < endIndex && !startsProductName(words, index); index += 1) {
    const word = words[index];
    const isDeclining = isClause && matchPhrase(words, wording.DECLINING_PREFIXES, index) > 0;
    if (isDeclining || matchPhrase(words, wording.REQUEST_VERBS, index) > 0) {
      return index;
    }
    const isItem = namesProduct(word) && !VOCATIVE.test(word) && words[index - 1] !== 'at';
    if (word === 'and' || (isItem && !SUBJECT_VERB.test(words.slice(index + 1).join(' ')))) {
      break;
    }
    isClause ||= wording.SENTENCE_WORDS.has(word) || wording.PERSONAL_PRONOUNS.has(word);
  }
  return -1;
}

/** Returns `{ index, intent }`, where `index` is the first word after the wording of a request. */
function skipPrefixes(words, hasList) {
  let index = 0;
  let intent = null;
  while (index < words.length) {
    const prefix = matchPrefix(words, index, hasList ? LIST_ITEM_PREFIXES : ITEM_PREFIXES);
    const verbIndex = prefix || intent ? -1 : findVerbIndex(words, index);
    if (prefix) {
      intent = intent === 'decline' ? intent : (prefix.intent ?? intent);
      index += prefix.length;
      index += intent && words[index] === 'to' ? 1 : 0;
    } else if (verbIndex > index && matchPrefix(words, verbIndex, ITEM_PREFIXES)) {
      intent = words.slice(index, verbIndex).some((word) => NEGATION.test(word)) ? 'decline' : null;
      index = verbIndex;
    } else {
      break;
    }
  }
  return { index, intent };
}

/** Returns `{ text, isRequest }` for `text` without "please", "too" and the like at its end. */
function removeSuffixes(text, suffixes) {
  // An emoji can follow the suffix.
  const words = text.replace(/ [^\p{L}\p{N}]{1,20}$/u, '').split(' ');
  const lastWords = words.slice(-MAX_SUFFIX_WORD_COUNT).map(normalizeWord);
  const endings = lastWords.map((word, index) => lastWords.slice(index).join(' '));
  const suffix = endings.find((ending) => suffixes.has(ending));
  if (!suffix || text.endsWith(')') || isCatalogProduct(text)) {
    return { text, isRequest: false };
  }
  const rest = removeSuffixes(words.slice(0, -suffix.split(' ').length).join(' '), suffixes);
  return { text: rest.text, isRequest: rest.isRequest || wording.REQUEST_SUFFIXES.has(suffix) };
}

function removeWording(clause, hasList) {
  const words = clause.split(' ');
  const normalizedWords = words.map(normalizeWord);
  const { index, intent } = skipPrefixes(normalizedWords, hasList);
  const suffixes = hasList ? LIST_SUFFIXES : SUFFIXES;
  const rest = removeSuffixes(words.slice(index).join(' '), suffixes);
  const untimedText = intent || hasList ? rest.text.replace(TIME_SUFFIX, '') : rest.text;
  const { text } = removeSuffixes(untimedText, suffixes);
  const phrase = text.split(' ').map(normalizeWord).join(' ');
  const isListCommand = hasList && !intent && wording.NON_ADDING_VERBS.has(normalizedWords[index]);
  const isPlaceholder = wording.PLACEHOLDER.test(phrase);
  return {
    text: isListCommand || isPlaceholder ? '' : text,
    intent: intent ?? (hasList || rest.isRequest ? 'request' : null),
    isReference: isPlaceholder && REFERENCE.test(phrase),
  };
}

/**
 * Removes the wording of a request from one clause: "please add [milk] to my list". Returns
 * `{ text, intent, isReference }`. `intent` is 'request', 'decline' ("we still have eggs") or
 * null, and `text` is empty when the clause names no item, as in the reference "get some".
 */
export function readRequest(text) {
  if (isCatalogProduct(text) || QUESTION.test(text)) {
    return { text, intent: null };
  }
  const [shortage] = SHORTAGE.exec(text) ?? [];
  const clause = shortage && namesProduct(shortage) ? text.replace(SHORTAGE, 'need $1$2$3') : text;
  const reference = splitListReference(clause);
  if (!reference) {
    const [, not, negatedName = '', please] = NEGATED_NAME.exec(clause) ?? [];
    const isNegated = not || please || findCatalogEntry(negatedName);
    const name = isNegated ? negatedName : clause.replace(wording.DECLINING_SUFFIX, '');
    return name === clause ? removeWording(clause, false) : { text: name, intent: 'decline' };
  }
  const task = /^(?:.* )??(?:add|put|include|write) (.+)$/i.exec(reference.before)?.[1];
  if (reference.isTaskList && task && removeWording(task, true).text !== '') {
    return { text: task, intent: 'request' };
  }
  const before = removeWording(reference.before, true);
  const after = removeWording(reference.after, true);
  const texts = [reference.hasPreposition && before.text, after.text].filter(Boolean);
  return { ...before, text: texts.join(' and ') };
}
