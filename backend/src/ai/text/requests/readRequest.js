import { findCatalogEntry, normalizeWord } from '@tallybag/common';

import { isCatalogProduct, namesProduct } from '../lines/lineTraits.js';
import * as wording from '../words/requestWords.js';
import { skipWording } from './skipWording.js';
import { splitListReference } from './splitListReference.js';

const MAX_SUFFIX_WORD_COUNT = 5;
const SUFFIXES = new Set([...wording.REQUEST_SUFFIXES, ...wording.FILLER_SUFFIXES]);
const LIST_SUFFIXES = new Set([...SUFFIXES, ...wording.LIST_FILLER_SUFFIXES]);
const QUESTION = /^(?:what )?(?:do|did|does|should|shall) (?:we|i|they|you(?! mind| think))\b/i;
/** "No eggs" and "have rice" decline a product, and "no sugar yogurt" is one. */
const NEGATED_NAME =
  /^(?:(?:actually|oh|but|and|sorry) )*(?:no|have|(not)) (?:the )?(.+?)(,? please)?[.!]*$/i;
/** "No milk left", "not enough milk" and "the milk's nearly gone" request it. */
const SHORTAGE =
  /^(?:no (.+) left|(?:not enough|.*everything except) (.+)|(.+?)(?:['’]s| is| are| has| have)(?: all| almost| nearly)? (?:gone(?: off| bad)?|finished|expired|run(?:ning)? (?:out|low)|low))(?=$| ?[^\w ]| (?:too|again|so|add|put|can|please)\b)/i;
/** A placeholder that ends like this stands for a product that was mentioned before. */
const REFERENCE = /(?:^| )(?:it|them|that|some|more|few|couple|ones?)$/;
const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun|to)day|tomorrow|tonight)`;
const PERIOD = '(?:morning|afternoon|evening|night|week|weekend|month|time|trip|shop)';
const DATE = `(?:(?:on|by|for|before|in) )?(?:(?:this |next )?${DAY}(?: ${PERIOD})?|(?:this|the|(?:the |my |your )?next) ${PERIOD})`;
const TIME = String.raw`in \w+ (?:minute|hour|day|week)s?|(?:at|by|before) (?:\d\d?|noon|\w+(?= ?[ap]\.?m| o))(?: ?[ap]\.?m| o.?clock)?`;
/** The time that ends a request: "on friday", "tomorrow morning", "at 6 pm", "in two hours". */
const TIME_SUFFIX = RegExp(` (?:${DATE}|${TIME})[.!?]*$`, 'i');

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
  const { index, intent } = skipWording(normalizedWords, hasList);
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
