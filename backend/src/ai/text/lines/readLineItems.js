import { findCatalogEntry, findUnit, parseAmount } from '@tallybag/common';

import { isGroupName, isSentence } from './classifyLine.js';
import { containsLetterOrEmoji, splitNormalizedWords } from '../words/matchWords.js';
import { parsePhrase } from '../phrases/parsePhrase.js';
import { readMeasure } from '../phrases/readMeasure.js';
import { readRequest } from '../requests/readRequest.js';
import { readSentenceItems } from '../requests/readSentenceItems.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { splitAmountPrefix } from '../phrases/splitAmountPrefix.js';
import { trimPunctuation } from '../phrases/splitName.js';
import { splitPhrases } from '../phrases/splitPhrases.js';
import {
  CONVERSATIONAL_PHRASES,
  DETERMINERS,
  HESITATION_WORDS,
  PLACEHOLDER_PHRASES,
} from '../words/requestWords.js';

const LABELED_TEXT = /^([^:,(\d]{1,60}): (.+)$/;
/** The space after a sentence. A word of three letters or fewer can be an abbreviation: "St. ". */
const SENTENCE_BREAK = /(?<=[!?]|[\p{L})]{4}\.) |。/u;

/** Removes the speaker or the group from "Ana: milk" and "Dairy: milk", but not "Milk: 2". */
function removeLabel(text, options) {
  const [, label, content] = LABELED_TEXT.exec(text) ?? [];
  if (!label || /^optional$/i.test(label)) {
    return text;
  }
  const [firstContent] = content.split(', ', 1);
  const isItemWithNote =
    findCatalogEntry(label) &&
    !isGroupName(splitNormalizedWords(label)) &&
    !findCatalogEntry(firstContent);
  return isItemWithNote || parseAmount(firstContent, options) ? text : content;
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

function readItemText(text, { line, isRequest }, options) {
  const phrase = splitNormalizedWords(text).join(' ');
  if (CONVERSATIONAL_PHRASES.has(phrase) || HESITATION_WORDS.has(phrase)) {
    return [];
  }
  const canBeSentence = !line.marker && isSentence(text);
  return canBeSentence && !findCatalogEntry(text) && !readMeasure(text, options)
    ? readSentenceItems(text, { isRequest }, options)
    : [parsePhrase(text, options)];
}

/** Each part after the first can have its own request prefix: "milk and Ana needs paper". */
function removeRequestPrefixes(texts) {
  return texts.map((text, index) => (index === 0 ? text : readRequest(text).text));
}

function hasItemName({ name }) {
  const normalizedWords = splitNormalizedWords(name);
  const nounWords =
    DETERMINERS.has(normalizedWords[0]) && normalizedWords.length > 1
      ? normalizedWords.slice(1)
      : normalizedWords;
  return containsLetterOrEmoji(name) && !PLACEHOLDER_PHRASES.has(nounWords.join(' '));
}

function readSentence(sentence, line, options) {
  const request = readRequest(sentence);
  if (request.isTask) {
    return [{ name: trimPunctuation(request.text) }];
  }
  const phrases = splitPhrases(request.text, options);
  const context = {
    canBeDictated: !line.marker,
    isEnumeration: request.isRequest || phrases.length > 1,
  };
  return removeRequestPrefixes(phrases)
    .flatMap((phrase) =>
      splitAmountPrefix(phrase).isFruitPart
        ? phrase
        : removeRequestPrefixes(segmentPhrase(phrase, context)),
    )
    .flatMap((text) => readItemText(text, { line, isRequest: request.isRequest }, options));
}

/** Returns the items in one line of a list, a message or a transcript. */
export function readLineItems(line, options) {
  return splitSentences(line.text)
    .flatMap((sentence) => readSentence(removeLabel(sentence, options), line, options))
    .filter(hasItemName);
}

/** Returns the items in one line of a recipe's ingredients, which is normally one item. */
export function readIngredientItems(line, options) {
  if (line.isInline) {
    return readLineItems(line, options);
  }
  return splitPhrases(removeLabel(line.text, options), { ...options, isRecipe: true })
    .flatMap((phrase) => splitSeasonings(phrase))
    .map((phrase) => parsePhrase(phrase, options))
    .filter(hasItemName);
}

/** Splits "salt and pepper, to taste", but not a name such as "leek and barley stock". */
function splitSeasonings(phrase) {
  const texts = segmentPhrase(phrase, { canBeDictated: false, isEnumeration: false });
  const isPair = texts.length === 2 && findCatalogEntry(texts[0]) !== null;
  return isPair && !splitAmountPrefix(phrase).isFruitPart ? texts : [phrase];
}
