import { containsLetterOrEmoji, findCatalogEntry, joinNotes, splitPhrases } from '@tallybag/common';

import { createSkippedItem } from '../createEntries.js';
import { findProductNames, isSentence, isSmallTalk, namesProduct } from '../lines/lineTraits.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { OCCASION } from '../words/requestWords.js';
import { readFollowUp } from './readFollowUp.js';
import { readRequest } from './readRequest.js';

const MAX_NAME_WORD_COUNT = 3;
/** In a list, everything after "Lip balm:" or "Hat, in case" is a remark, with any commas. */
const REMARK = /^[^,]+(?:: [^:]+$|(?:,| [-–—]) (?:for|to|in case|because|so|if|just in case)\b)/i;
const CORRECTION = /\b(?:make (?:that|it)|no wait|i meant) |^actually\b/i;
/** "Bread [if they have it]". */
const SUBORDINATE_CLAUSE =
  /^(?:that )?(?!if |when )(.+?) ((?:i|you|we|he|she|they|when|if|because|cause|since|so|that|which|before|after|while)\b.*)$/i;
/** The request that joins two dictated items, unlike the question "do we need rice". */
const INNER_REQUEST = /(?<!\b(?:do|did|if)) (?:(?:i|we) (?:also )?need|what else)\b/gi;

/** The products of any other sentence are offered by name, and selected only if it is a request. */
function readSentence(text, intent, options) {
  const [, head, clause] = SUBORDINATE_CLAUSE.exec(text) ?? [];
  const item = head && !isSentence(head) && parsePhrase(readRequest(head).text, options);
  if (item?.name && (intent || findCatalogEntry(item.name))) {
    return [{ ...item, note: joinNotes([item.note, clause]) }];
  }
  const fields = intent === 'request' ? {} : { skipReason: 'other', sentence: text };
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
  const isTalk = isInMessage && !intent && (!isKnown || OCCASION.test(text));
  return [isTalk || [text, item.name].some(isSmallTalk) ? createSkippedItem(text) : item];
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
    if (!request.text) {
      const followUp = readFollowUp(part, { ...request, intent }, context, options);
      return [{ ...createSkippedItem(part), followUp }];
    }
    const items = readItemText(request.text, { ...context, intent }, options);
    return items.map((item) => (intent === 'decline' ? { skipReason: 'declined', ...item } : item));
  });
}

/**
 * Returns the items in the comma parts of one clause. A part without its own intent has that of the
 * part before. `context` is `{ marker, intent, isInMessage, isReply, isTranscript }`.
 */
export function readClause(clause, context, options) {
  const phrases = context.marker && REMARK.test(clause) ? [clause] : splitPhrases(clause, options);
  const requests = phrases.map(readRequest);
  const hasProducts = phrases.filter(namesProduct).length > 1;
  // The unknown name in "Robin, add milk" and "Thanks, Robin" is a person.
  const isAddress = Boolean(requests[1]?.intent) || (phrases.length > 1 && isSmallTalk(phrases[0]));
  const isTalk = (context.isInMessage || isAddress) && !hasProducts;
  let { intent } = context;
  return requests.flatMap((request, index) => {
    const phrase = phrases[index];
    intent = request.intent ?? (/^not /i.test(phrases[index - 1]) ? null : intent);
    const followUp = readFollowUp(phrase, { ...request, intent }, context, options);
    if (!containsLetterOrEmoji(request.text) || isSmallTalk(phrase)) {
      return [{ ...createSkippedItem(phrase), followUp }];
    }
    const isEnumeration = Boolean(intent) || phrases.length > 1;
    const partContext = { ...context, intent, isEnumeration, isInMessage: isTalk && !followUp };
    const items = readRequestText(request.text, partContext, options);
    const isCorrection = items[0].hasAmount && CORRECTION.test(clause);
    return items.with(0, { followUp, ...items[0], isCorrection, isNegated: /^no /i.test(phrase) });
  });
}
