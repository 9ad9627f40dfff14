import { normalizeWhitespace, NOTE_MARKER, parseAmount, splitMarker } from '@tallybag/common';

import { removeMarkup, separateHiddenText } from '../formats/removeMarkup.js';
import { METADATA_LABELS } from '../words/headingWords.js';
import { getLabel, isSentence, isSmallTalk, isStaple } from './lineTraits.js';

const INLINE_NUMBER_BREAK = /\s(?=\d{1,2}[.)]\s?\p{L})/u;
const CHAT_TIME = String.raw`[\d/.,\- ]{0,14}\d[:.]\d\d(?::\d\d)?(?: ?[ap]\.?m\.?)?[\d/., ]{0,14}`;
const CHAT_TIMESTAMP = String.raw`\[${CHAT_TIME}\]|(?=\S+[/.-]\d+[/.-])${CHAT_TIME} -`;
/** "[10/01/27, 14:32] Ana: " and "10/01/27, 14:32 - Ana: ". A system line has no sender. */
const CHAT_PREFIX = RegExp(`^(?:${CHAT_TIMESTAMP}) ([^:]{1,40}: )?`, 'i');
const SENDER = /^[\p{L} ]{1,20}: /u;
const CHAT_NOTICE =
  /^<?(?:\w+ omitted|attached: .*|(?:this message was|you) deleted.*|null|(?:liked|loved|laughed at) (?:[“"].*|an image)|missed \w+ call.*|messages and calls are .*)>?$/i;
/** The line above a message in other chat apps: "Ana — Today at 5:02 PM". */
const CHAT_HEADER =
  /^(?:[\p{L} ]{0,30}[—,] |[\p{L} ]{1,30} )?\[?(?:(?:today|yesterday)(?: at)? |[\d/.-]{6,10},? )\d\d?:\d\d(?: ?[ap]m)?\]?$|^on .{6,80} wrote:$/iu;
/** The dots before a price, the empty cells after the title of a sheet, and a chat's edit mark. */
const PADDING = /(?<!\.)\.{4,}(?= ?[\p{Sc}\d])|[,;]{2,30}$|<this message was edited>\s*$/iu;
/** A line from Send as text is one item, unless it is two staples: "☐ Salt and vinegar". */
const EXPORTED_LINE = /^[☐☑](?:.* · | \p{L}+ (?:and|&) [\p{L} ]+$)/u;
const HEADING_MARKS = /^#{1,6} | #+$|^={2,6} ?| ?={2,6}$/g;
/** Word processors and plain notes use a letter as a bullet or a tick. */
const LETTER_MARKER = /^([ \t]*)([oxv])[ \t]+(?=\S)/gim;
/** The line below a heading, or below the header of a Markdown table. */
const UNDERLINE = /^(?=.*[-=]{2})[-=|: ]+$/;

/** Returns whether `sources` are a chat without times: a sender writes twice, and someone talks. */
function hasSenders(sources) {
  const messages = sources.filter((source) => SENDER.test(source));
  const senders = new Set(messages.map((source) => SENDER.exec(source)[0]));
  const isTalk = (text) => isSentence(text) || isSmallTalk(text);
  const isDialog = senders.size < messages.length && messages.length > sources.length / 2;
  return isDialog && messages.some((source) => isTalk(source.replace(SENDER, '')));
}

function readLine(source, canHaveSender) {
  const spacedText = normalizeWhitespace(source.replace(PADDING, ' '));
  const label = canHaveSender && SENDER.exec(spacedText)?.[0];
  const [chatPrefix = '', sender] = label ? [label, label] : (CHAT_PREFIX.exec(spacedText) ?? []);
  const fullText = spacedText.slice(chatPrefix.length);
  const fields = { source, indent: source.search(/\S/), isChat: chatPrefix !== '' };
  if ((chatPrefix && !sender) || CHAT_NOTICE.test(fullText) || CHAT_HEADER.test(fullText)) {
    return { ...fields, kind: 'other', text: fullText };
  }
  if (fullText.startsWith(NOTE_MARKER)) {
    return { ...fields, kind: 'note', text: fullText.slice(1).trim() };
  }
  const heading = { marker: 'heading', text: fullText.replace(HEADING_MARKS, '') };
  const { marker, text, ...line } = /^(?:#+ |==)/.test(fullText) ? heading : splitMarker(fullText);
  const isChecked = line.isChecked || /^<(?:s|del)>/.test(text);
  const isBold = !marker && /^(\*\*?|__)[^*_]+\1:?$/.test(text);
  const isName = EXPORTED_LINE.test(fullText) && !text.split(/ and | & /).every(isStaple);
  return { ...fields, kind: null, text: removeMarkup(text), marker, isChecked, isBold, isName };
}

/** Splits "1. milk 2. eggs" into one line for each number. */
function splitInlineNumbers(source) {
  const parts = source.split(INLINE_NUMBER_BREAK);
  const isSequence = parts.every((part, index) => Number.parseInt(part, 10) === index + 1);
  return isSequence ? parts : [source];
}

/**
 * Joins each line that contains only an amount with its name. Copying a web page or a table can put
 * the two on separate lines. The amounts follow their names when the text ends with one.
 */
function joinAmountLines(lines, options) {
  const answers = new Set(lines.filter((line, index) => lines[index - 1]?.text.endsWith('?')));
  const isAmount = (line) =>
    /^\p{N}/u.test(line?.text) && !answers.has(line) && parseAmount(line.text, options) !== null;
  const isNameFirst = isAmount(lines.at(-1));
  const joinedLines = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    const followsName = isNameFirst || METADATA_LABELS.has(getLabel(previous?.text ?? ''));
    const [amountLine, nameLine] = followsName ? [line, previous] : [previous, line];
    const canJoin = previous && !line.marker && !line.isChat;
    const isPair = canJoin && isAmount(amountLine) && !/\p{N}/u.test(nameLine.text);
    const text = isPair ? `${previous.text} ${line.text}` : line.text;
    joinedLines.push(isPair ? { ...joinedLines.pop(), text } : line);
  }
  return joinedLines;
}

function convertLetterMarkers(text) {
  const convertLetter = (match, indent, letter) => indent + (/x/i.test(letter) ? '✓ ' : '• ');
  return text.match(LETTER_MARKER)?.length > 1 ? text.replace(LETTER_MARKER, convertLetter) : text;
}

/**
 * Returns the non-empty lines of `text` as `{ kind, source, text, marker, indent, startsBlock,
 * isChecked, isBold, isChat, isName }`. `text` is single-spaced and has no marker or markup,
 * `startsBlock` is true after an empty line, and `kind` is null until the line is classified.
 */
export function readLines(text, options) {
  const { visibleText, hiddenTexts } = separateHiddenText(text);
  const lines = [];
  let startsBlock = true;
  const sources = convertLetterMarkers(visibleText).split('\n').flatMap(splitInlineNumbers);
  // On other lists, "Mia:" gives a section or an assignee.
  const isChat =
    (options.listType ?? 'shopping') === 'shopping' && hasSenders(sources.filter(Boolean));
  for (const source of sources) {
    const line = readLine(source, isChat);
    const isTableLine = source.includes('|');
    const hasContent = /[\p{L}\p{N}\p{So}]/u.test(line.text);
    if (hasContent) {
      lines.push({ ...line, startsBlock });
    } else if (!startsBlock && UNDERLINE.test(source)) {
      lines.at(-1).isBold ||= lines.at(-1).startsBlock || isTableLine;
    }
    startsBlock = !hasContent && (startsBlock || !isTableLine);
  }
  const hiddenLines = hiddenTexts.map((hidden) => ({ kind: 'other', text: hidden }));
  return [...joinAmountLines(lines, options), ...hiddenLines];
}
