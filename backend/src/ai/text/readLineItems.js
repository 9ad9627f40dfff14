import { findCatalogEntry, findUnit, parseAmount } from '@tallybag/common';

import { isProse } from './classifyLine.js';
import { hasName, splitKeys } from './matchWords.js';
import { parsePhrase } from './parsePhrase.js';
import { readMeasure } from './readMeasure.js';
import { readRequest } from './readRequest.js';
import { segmentPhrase } from './segmentPhrase.js';
import { trimPunctuation } from './splitName.js';
import { splitPhrases } from './splitPhrases.js';
import { AISLE_HEADINGS, GROUP_HEADINGS } from './words/headingWords.js';
import { CHATTER_PHRASES, PLACEHOLDER_PHRASES } from './words/requestWords.js';

const LABELED_TEXT = /^([^:,(\d]{1,60}): (.+)$/;
/** The space after a sentence. A word of three letters or fewer can be an abbreviation: "St. ". */
const SENTENCE_BREAK = /(?<=[!?。]|[\p{L})]{4}\.) /u;

/** Removes the speaker or the group from "Ana: milk" and "Dairy: milk", but not "Milk: 2". */
function removeLabel(text, options) {
  const [, label, content] = LABELED_TEXT.exec(text) ?? [];
  if (!label || /^optional$/i.test(label)) {
    return text;
  }
  const phrase = splitKeys(label).join(' ');
  const firstContent = content.split(', ', 1)[0];
  const isGroup = AISLE_HEADINGS.has(phrase) || GROUP_HEADINGS.has(phrase);
  const isItem = !isGroup && findCatalogEntry(label) && !findCatalogEntry(firstContent);
  return isItem || parseAmount(firstContent, options) ? text : content;
}

function splitSentences(text) {
  const sentences = [];
  let isContinued = false;
  for (const part of text.split(SENTENCE_BREAK)) {
    sentences.push(isContinued ? `${sentences.pop()} ${part}` : part);
    const lastWord = part.slice(part.lastIndexOf(' ') + 1);
    const isInBrackets = part.lastIndexOf('(') > part.lastIndexOf(')');
    isContinued = isInBrackets || findUnit(lastWord) !== null || /^approx\.$/i.test(lastWord);
  }
  return sentences;
}

function isChatter(text, options) {
  const keys = splitKeys(text);
  if (CHATTER_PHRASES.has(keys.join(' '))) {
    return true;
  }
  const isSentence = isProse({ text: trimPunctuation(text), keys: [], marker: null });
  return isSentence && !findCatalogEntry(text) && !readMeasure(text, options);
}

function isItem({ name }) {
  return hasName(name) && !PLACEHOLDER_PHRASES.has(splitKeys(name).join(' '));
}

function readSentence(sentence, line, options) {
  const request = readRequest(sentence);
  if (request.isTask) {
    return [{ name: trimPunctuation(request.text) }];
  }
  const phrases = splitPhrases([request.text, request.remainder].join(', '), options);
  const isEnumeration = request.isRequest || phrases.length > 1;
  return phrases.flatMap((phrase, index) => {
    const { text } = index === 0 ? { text: phrase } : readRequest(phrase);
    const measure = /^\p{N}/u.test(text) ? readMeasure(text, options) : null;
    const isTypedAmount = measure !== null && !/ \d+ ?\p{L}+ ?\p{L}/u.test(measure.rest);
    const canBeDictated = !line.marker && !isTypedAmount;
    return segmentPhrase(text, { canBeDictated, isEnumeration })
      .filter((itemText) => !isChatter(itemText, options))
      .map((itemText) => parsePhrase(itemText, options));
  });
}

/** Returns the items in one line of a list, a message or a transcript. */
export function readLineItems(line, options) {
  return splitSentences(line.text)
    .flatMap((sentence) => readSentence(removeLabel(sentence, options), line, options))
    .filter(isItem);
}

/** Returns the items in one line of a recipe's ingredients, which is normally one item. */
export function readIngredientItems(line, options) {
  if (line.isInline) {
    return readLineItems(line, options);
  }
  return splitPhrases(removeLabel(line.text, options), { ...options, isRecipe: true })
    .map((phrase) => parsePhrase(phrase, options))
    .filter(isItem);
}
