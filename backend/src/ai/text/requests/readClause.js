import { containsLetterOrEmoji, findCatalogEntry, joinNotes, splitPhrases } from '@tallybag/common';

import { createSkippedItem } from '../createEntries.js';
import { findProductNames, isSentence, isSmallTalk, namesProduct } from '../lines/lineTraits.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { readRequest } from './readRequest.js';

const MAX_NAME_WORD_COUNT = 3;
/** In a list, everything after "Lip balm:" or "Hat, in case" is a remark, with any commas. */
const REMARK = /^[^,]+(?:: [^:]+$|(?:,| [-–—]) (?:for|to|in case|because|so|if|just in case)\b)/i;
/** "Bread [if they have it]". */
const SUBORDINATE_CLAUSE =
  /^(?:that )?(.+?) ((?:i|you|we|he|she|they|when|if|because|cause|since|so|that|which|before|after|while)\b.*)$/i;
/** The request that joins two dictated items, unlike the question "do we need rice". */
const INNER_REQUEST = /(?<!\b(?:do|did|if)) (?:(?:i|we) (?:also )?need|what else)\b/gi;

/** Returns the skipped item for a request that names no item, such as "get some". */
function createRequestItem(text, { isReference }, intent) {
  return { ...createSkippedItem(text), isReference: isReference && intent === 'request' };
}

/** The products of any other sentence are offered by name, and selected only if it is a request. */
function readSentence(text, intent, options) {
  const [, head, clause] = SUBORDINATE_CLAUSE.exec(text) ?? [];
  const item = head && !isSentence(head) && parsePhrase(head, options);
  if (item && (intent || findCatalogEntry(item.name))) {
    return [{ ...item, note: joinNotes([item.note, clause]) }];
  }
  const fields = intent === 'request' ? {} : { skipReason: 'other', isMentioned: true };
  const [firstItem, ...items] = findProductNames(text).map((name) => ({ name, ...fields }));
  return firstItem ? [{ ...firstItem, note: text }, ...items] : [createSkippedItem(text)];
}

function readItemText(text, { marker, intent, isInMessage }, options) {
  const item = parsePhrase(text, options);
  if (marker || findCatalogEntry(text) || /^\p{N}/u.test(text)) {
    return [item];
  }
  if (isSentence(text)) {
    return readSentence(text, intent, options);
  }
  const words = item.name.split(' ');
  const endsWithProduct = words.length <= MAX_NAME_WORD_COUNT && findCatalogEntry(words.at(-1));
  const isKnown = item.hasAmount || endsWithProduct || findCatalogEntry(item.name);
  const isTalk = [text, item.name].some(isSmallTalk) || (isInMessage && !intent && !isKnown);
  return [isTalk ? createSkippedItem(text) : item];
}

/** Splits the text of one request at "and" and between dictated items, and reads each part. */
function readRequestText(requestText, context, options) {
  const isOneSentence = !context.marker && isSentence(requestText.replace(INNER_REQUEST, ''));
  const phraseContext = { ...context, canBeDictated: !context.marker && !isOneSentence };
  const isWhole = isOneSentence && !context.intent;
  const texts = isWhole ? [requestText] : segmentPhrase(requestText, phraseContext);
  return texts.flatMap((part) => {
    const request = texts.length === 1 ? { text: part } : readRequest(part);
    const intent = request.intent ?? context.intent;
    const items = request.text
      ? readItemText(request.text, { ...context, intent }, options)
      : [createRequestItem(part, request, intent)];
    return items.map((item) => (intent === 'decline' ? { skipReason: 'declined', ...item } : item));
  });
}

/**
 * Returns the items in the comma parts of one clause. A part without its own intent has that of the
 * part before. `context` is `{ marker, intent, isInMessage, isTranscript }`.
 */
export function readClause(clause, context, options) {
  const phrases = context.marker && REMARK.test(clause) ? [clause] : splitPhrases(clause, options);
  const requests = phrases.map(readRequest);
  const hasProducts = phrases.length > 1 && phrases.filter(namesProduct).length > 1;
  let { intent } = context;
  return requests.flatMap((request, index) => {
    // The name of a person, as in "Robin, add milk" and "Thanks, Robin".
    const canBePerson =
      index === 0 ? requests[1]?.intent : !hasProducts && isSmallTalk(phrases[index - 1]);
    const isPerson = canBePerson && !request.intent && !namesProduct(request.text);
    intent = request.intent ?? (/^not /i.test(phrases[index - 1]) ? null : intent);
    if (isPerson || !containsLetterOrEmoji(request.text) || isSmallTalk(phrases[index])) {
      return [createRequestItem(phrases[index], request, intent)];
    }
    const isEnumeration = Boolean(intent) || phrases.length > 1;
    const isInMessage = context.isInMessage && !hasProducts;
    const partContext = { ...context, intent, isEnumeration, isInMessage };
    const items = request.isTask
      ? [{ name: request.text }]
      : readRequestText(request.text, partContext, options);
    const isCorrection = /\bmake (?:that|it) /i.test(phrases[index]);
    return items.map((item) => ({ ...item, isCorrection }));
  });
}
