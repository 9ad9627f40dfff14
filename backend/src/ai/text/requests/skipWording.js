import { matchPhrase, readPhrase } from '@tallybag/common';

import { isCatalogProduct, namesProduct } from '../lines/lineTraits.js';
import * as wording from '../words/requestWords.js';

const MAX_PREAMBLE_WORD_COUNT = 12;
const withIntent = (phrases, intent) => [...phrases].map((phrase) => [phrase, intent]);
const PREFIXES = new Map([
  ...withIntent(wording.DECLINING_PREFIXES, 'decline'),
  ...withIntent([...wording.REQUEST_VERBS, ...wording.REQUEST_PREFIXES], 'request'),
  ...withIntent(wording.FILLER_PREFIXES, null),
]);
const LIST_PREFIXES = new Map([...withIntent(wording.LIST_VERBS, 'request'), ...PREFIXES]);
/** The word before this is no item, though the catalog has it: "Lily needs glue". */
const SUBJECT_VERB = /^(?:needs|wants|is out of|is low on) (?!to )/;
const NEGATION = /^(?:dont|doesnt|didnt|wont|not|no|never)$/;
/** Words that address a listener, and that the catalog also has as items. */
const VOCATIVE = /^(?:computer|honey|phone|baby)$/;

/** Returns whether a product such as "order forms" or "get well card" starts at `index`. */
function startsProductName(words, index) {
  const names = [2, 3].map((length) => words.slice(index, index + length).join(' '));
  const isCatalogName = index < words.length - 1 && names.some(isCatalogProduct);
  return isCatalogName || matchPhrase(words, wording.PRODUCT_NAME_PREFIXES, index) > 0;
}

/** Returns the index of the verb in "if you go out [get] milk", or -1. No item may precede it. */
function findVerbIndex(words, startIndex) {
  const endIndex = Math.min(words.length - 1, MAX_PREAMBLE_WORD_COUNT);
  const hasOccasion = wording.OCCASION.test(words.slice(startIndex, endIndex).join(' '));
  // In the dictation "kabanos we need milk", the first word is an unknown item.
  const startsWithName = words[1] === 'we' && !wording.SENTENCE_WORDS.has(words[0]) && !hasOccasion;
  let isClause = startIndex > 0;
  for (let index = startIndex; index < endIndex && !startsProductName(words, index); index += 1) {
    const word = words[index];
    const isDeclining = isClause && matchPhrase(words, wording.DECLINING_PREFIXES, index) > 0;
    // Any wording can follow "before Friday", except a filler such as "also", which joins items.
    const verbs = hasOccasion && PREFIXES.get(word) !== null ? PREFIXES : wording.REQUEST_VERBS;
    if (isDeclining || matchPhrase(words, verbs, index) > 0) {
      return index;
    }
    const isPerson = VOCATIVE.test(word) || SUBJECT_VERB.test(words.slice(index + 1).join(' '));
    const isItem = namesProduct(word) && !isPerson && words[index - 1] !== 'at';
    if (word === 'and' || isItem || (index === 0 && startsWithName)) {
      break;
    }
    isClause ||= wording.SENTENCE_WORDS.has(word) || wording.PERSONAL_PRONOUNS.has(word);
  }
  return -1;
}

/** Returns `{ index, intent }`, where `index` is the first word after the wording of a request. */
export function skipWording(words, hasList) {
  let index = 0;
  let intent = null;
  while (index < words.length) {
    const prefix = readPhrase(words, hasList ? LIST_PREFIXES : PREFIXES, index);
    if (prefix && !startsProductName(words, index)) {
      intent = intent === 'decline' ? intent : (prefix.value ?? intent);
      index = prefix.endIndex + (intent && /^(?:to|me|us)$/.test(words[prefix.endIndex]) ? 1 : 0);
      continue;
    }
    const verbIndex = intent ? -1 : findVerbIndex(words, index);
    if (verbIndex <= index) {
      break;
    }
    intent = words.slice(index, verbIndex).some((word) => NEGATION.test(word)) ? 'decline' : null;
    index = verbIndex;
  }
  return { index, intent };
}
