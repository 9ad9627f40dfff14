import {
  containsLetterOrEmoji,
  convertSpokenPrices,
  findCatalogEntry,
  findUnit,
  joinNotes,
  normalizeWord,
  splitLabel,
  splitPhrases,
  trimPunctuation,
} from '@tallybag/common';

import { matchFruitPart, parsePhrase } from '../phrases/parsePhrase.js';
import { segmentPhrase } from '../phrases/segmentPhrase.js';
import { readRequest } from '../requests/readRequest.js';
import { splitTasks, startsTask } from '../requests/splitTasks.js';
import { SENTENCE_WORDS } from '../words/requestWords.js';
import {
  containsProduct,
  findProductNames,
  getAmountTraits,
  isSentence,
  isSmallTalk,
  isTask,
} from './lineTraits.js';

const MIN_INLINE_NAME_COUNT = 2;
/** The space after a sentence. A word of three letters or fewer can be an abbreviation: "St. ". */
const SENTENCE_BREAK =
  /(?<=[!?]|[\p{L})]{4}\.|\p{L}\.\.\.) |(?<=\p{Ll}{2}\.) (?=\p{Lu})(?<!\b(?:Mrs|Dr|St)\. )|。/u;
/** A conjunction that starts a clause with its own intent: "we have eggs but need milk". */
const CLAUSE_BREAK =
  /,? (?:[-–—] )?(?:but|so|and|[-–—]) (?=(?:just |also |please |we |i |we['’]re |can you |could you |we do |we still )*(?:need|get|grab|buy|add|pick up|don['’]?t|out of|no need|not |no |have|already))|, (?=(?:just|no need|not|if you|when you) )/i;
const INLINE_MARKER = / (?:[-–—*]|\p{Emoji_Presentation}\ufe0f?) /u;
/** In a list, everything after "Lip balm: for" or "Hat, in case" is a remark, with any commas. */
const REMARK = /^[^,]+(?::|,| [-–—]) (?:for|to|in case|because|so|if|just in case)\b/i;
const CLAUSE_START =
  /^(?:i|you|we|he|she|they|when|if|because|cause|since|so|that|which|before|after|while)$/;
const TAP_WATER =
  /^(?:(?:cold|cool|warm|lukewarm|tepid|hot|boiling|boiled|tap|ice|iced|filtered|salted|pasta|cooking|more) )*water$/i;

function createSkippedItem(text, skipReason = 'other') {
  return { name: trimPunctuation(text), skipReason };
}

function splitSentences(text) {
  const sentences = [];
  let isContinued = false;
  for (const part of text.split(SENTENCE_BREAK)) {
    sentences.push(isContinued ? `${sentences.pop()} ${part}` : part);
    const lastWord = part.slice(part.lastIndexOf(' ') + 1);
    const isInBrackets = part.lastIndexOf('(') > part.lastIndexOf(')');
    isContinued =
      isInBrackets || /^approx\.$/i.test(lastWord) || (findUnit(lastWord)?.isMeasure ?? false);
  }
  return sentences;
}

/** In "milk - eggs - jam" and "🥛 milk 🥚 eggs", the marks separate items and start no note. */
function replaceInlineMarkers(text) {
  const [firstPart, ...otherParts] = text.split(INLINE_MARKER);
  const nameCount = otherParts.filter((part) => findCatalogEntry(part) !== null).length;
  const isEnumeration = nameCount >= MIN_INLINE_NAME_COUNT && nameCount > otherParts.length / 2;
  return isEnumeration ? [firstPart, ...otherParts].join(', ') : text;
}

/** "Bread if they have it" is an item with a note. Any other sentence is skipped. */
function readSentenceText(text, intent, options) {
  const words = text.split(' ');
  const clauseIndex = words.findIndex(
    (word, index) => index > 0 && CLAUSE_START.test(normalizeWord(word)),
  );
  if (clauseIndex > 0 && !SENTENCE_WORDS.has(normalizeWord(words[0]))) {
    const item = parsePhrase(
      words
        .slice(0, clauseIndex)
        .join(' ')
        .replace(/^that /i, ''),
      options,
    );
    if (intent || findCatalogEntry(item.name)) {
      return [{ ...item, note: joinNotes([item.note, words.slice(clauseIndex).join(' ')]) }];
    }
  }
  // The products of the sentence are offered by name. Only the first repeats it, as its note.
  const items = findProductNames(text).map((name, index) => ({
    ...createSkippedItem(name),
    note: index === 0 ? text : '',
  }));
  return items.length > 0 ? items : [createSkippedItem(text)];
}

function readItemText(text, { line, intent, isInMessage }, options) {
  const isKnown = findCatalogEntry(text) !== null || getAmountTraits(text).hasAmount;
  if (!line.marker && !isKnown) {
    if (
      isSmallTalk(text) ||
      (isInMessage &&
        !intent &&
        !findCatalogEntry(parsePhrase(text, options).name.split(' ').at(-1)))
    ) {
      return [createSkippedItem(text)];
    }
    if (isSentence(text)) {
      return readSentenceText(text, intent, options);
    }
  }
  const item = parsePhrase(text, options);
  return [intent === 'decline' ? { ...item, skipReason: 'declined' } : item];
}

/** Reads the comma parts of one clause. A part without its own intent has that of the last. */
function readClause(clause, context, options) {
  const { line } = context;
  const phrases =
    line.marker && REMARK.test(clause)
      ? [clause]
      : splitPhrases(replaceInlineMarkers(clause), options);
  const requests = phrases.map(readRequest);
  const isEnumeration = phrases.filter(containsProduct).length > 1;
  let intent = null;
  return requests.flatMap((request, index) => {
    // "Robin, add milk" starts with the listener's name.
    const isVocative =
      index === 0 &&
      !request.intent &&
      requests[1]?.intent === 'request' &&
      !containsProduct(request.text) &&
      !getAmountTraits(request.text).hasAmount;
    const isAddressee =
      index > 0 &&
      isSmallTalk(phrases[index - 1]) &&
      !request.intent &&
      !containsProduct(request.text) &&
      !isEnumeration;
    intent = request.intent ?? intent;
    if (
      !containsLetterOrEmoji(request.text) ||
      isVocative ||
      isAddressee ||
      isSmallTalk(phrases[index])
    ) {
      return [createSkippedItem(phrases[index])];
    }
    if (request.isTask) {
      return [{ name: trimPunctuation(request.text) }];
    }
    const canBeDictated =
      !line.marker && !isSentence(request.text.replace(/\b(?:i|we) (?:also )?need\b/gi, ''));
    const segmentOptions = {
      canBeDictated,
      isTranscript: context.isTranscript,
      isEnumeration: intent !== null || phrases.length > 1,
    };
    const isWhole =
      matchFruitPart(request.text) ||
      (!intent && !line.marker && isSentence(request.text) && !/ need /.test(request.text));
    const texts = isWhole ? [request.text] : segmentPhrase(request.text, segmentOptions);
    return texts.flatMap((text, textIndex) => {
      const part = textIndex === 0 && texts.length === 1 ? { text } : readRequest(text);
      const isInMessage = context.isInMessage && !isEnumeration && texts.length === 1;
      const partContext = { line, intent: part.intent ?? intent, isInMessage };
      return part.text ? readItemText(part.text, partContext, options) : [createSkippedItem(text)];
    });
  });
}

/** On a travel or event list, "Book the DJ and pay him" is one item, with its verb. */
function isTaskItem(text, { listType }) {
  const isRequest =
    /^(?:buy|get|pack|bring|need|grab|add|pick up|don['’]?t|remember|i|we|also|then)\b/i.test(text);
  return (
    (listType === 'travel' || listType === 'event') &&
    !isRequest &&
    (isTask(text) || (startsTask(text) && / (?:the|a|my|our|all) /i.test(text)))
  );
}

/** Returns the tasks in one line. A marked line is one task, as written. */
export function readLineTasks(line) {
  return (line.marker ? [line.text] : splitSentences(line.text).flatMap(splitTasks)).map((name) =>
    !line.marker && isSmallTalk(name)
      ? createSkippedItem(name)
      : { name: name.replace(/(?<=\p{L}{4})\.$/u, '') },
  );
}

/**
 * Returns the items in one line of a list, a message or a transcript. Text that is no item has a
 * `skipReason`. With `context.isInMessage`, an unknown name is an item only when it is requested.
 */
export function readLineItems(line, context, options) {
  const sentences = splitSentences(convertSpokenPrices(line.text, options));
  const isInMessage =
    context.isInMessage ||
    sentences.some(
      (text) => sentences.length > 1 && (isSentence(text) || readRequest(text).intent),
    );
  return sentences.flatMap((sentence) => {
    const { label, text } = splitLabel(sentence, options);
    const intent = label && readRequest(`${label} item`).intent;
    const items = isTaskItem(text, options)
      ? [{ name: trimPunctuation(text) }]
      : text
          .split(CLAUSE_BREAK)
          .flatMap((clause) =>
            readClause(clause, { ...context, line, isInMessage: isInMessage && !label }, options),
          );
    const isDeclined =
      intent === 'decline' || /^(?:have|got|already|not needed)\b/i.test(label ?? '');
    const labelItems =
      label && (containsProduct(label) || text === '') ? [createSkippedItem(label, 'heading')] : [];
    const section = intent || isSentence(label ?? '') ? null : label;
    return [
      ...labelItems,
      ...items.map((item) => ({
        label: section,
        ...(isDeclined && { skipReason: 'declined' }),
        ...item,
      })),
    ];
  });
}

/** Splits "salt and pepper, to taste", but not a name such as "leek and barley stock". */
function splitSeasonings(phrase) {
  const texts = segmentPhrase(phrase, {});
  return texts.length === 2 && findCatalogEntry(texts[0]) && !matchFruitPart(phrase)
    ? texts
    : [phrase];
}

/** Returns the items in one line of a recipe's ingredients, which is normally one item. */
export function readIngredientItems(line, options) {
  const text = /^optional/i.test(line.text) ? line.text : splitLabel(line.text, options).text;
  return splitPhrases(text, { ...options, isIngredient: true })
    .flatMap(splitSeasonings)
    .map((phrase) => parsePhrase(phrase, options))
    .map((item) => (TAP_WATER.test(item.name) ? { ...item, skipReason: 'tapWater' } : item));
}
