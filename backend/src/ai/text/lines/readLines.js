import { normalizeWhitespace, NOTE_MARKER } from '@tallybag/common';

import { splitNormalizedWords } from '../words/matchWords.js';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_NUMBER_BREAK = /\s(?=\d{1,2}[.)]\s?\p{L})/u;
/** Control characters except the tab, and format characters that no writing system requires. */
const IGNORED_CHARACTERS = /[^\P{Cc}\t]|[\u00ad\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e]/gu;

const CHAT_TIME = String.raw`[\d/.,\- ]{0,14}\d[:.]\d\d(?::\d\d)?(?: ?[ap]m)?[\d/., ]{0,14}`;
/** "[10/01/27, 14:32] Ana: " and "10/01/27, 14:32 - Ana: ", as messengers export them. */
const CHAT_PREFIX = new RegExp(`^(?:\\[${CHAT_TIME}\\]|${CHAT_TIME} -) [^:]{1,40}: `, 'i');

/** The first pattern that matches gives the line's marker. */
const MARKER_PATTERNS = [
  ['checkbox', /^[☐☑☒]\ufe0f? ?/u],
  ['note', new RegExp(`^${NOTE_MARKER} ?`)],
  ['heading', /^#{1,6} /],
  ['bullet', /^(?:[-*+•] ?)?(?:\[[ x✓]?\]|\([ x]?\)) ?/i],
  ['bullet', /^(?:[-–—+>]{1,3} |[*] |[-–*](?=[\p{L}\p{N}])(?!.*\*$))/u],
  ['bullet', /^[•◦‣⁃∙·●○■□▪▫▢◻◽⬜►▶➤→✓✔✅❌🔲🔹🔸・\uf0b7\uf0a7]\ufe0f? ?/u],
  ['number', /^(?:\(?\d{1,3}\) ?|\d{1,3}[.、](?: |(?=\p{L}))|[a-z]\) |\d\ufe0f?\u20e3 ?)/iu],
];

function splitMarker(text) {
  for (const [marker, pattern] of MARKER_PATTERNS) {
    const match = pattern.exec(text);
    if (match) {
      return { marker, text: text.slice(match[0].length) };
    }
  }
  return { marker: null, text };
}

/** Removes the checkbox of "1. [ ] milk" or "- ☐ milk". */
function splitNestedMarker(text) {
  const nested = splitMarker(text);
  return nested.marker === 'bullet' || nested.marker === 'checkbox' ? nested.text : text;
}

/** Removes Markdown emphasis and link targets. */
function removeMarkup(text) {
  return text
    .replace(/\*\*|__|~~/g, '')
    .replace(/^[*_](.+)[*_]$/, '$1')
    .replace(/\[([^[\]]{1,100})\]\([^()\s]{1,300}\)/g, '$1')
    .trim();
}

/**
 * Returns `{ source, text, normalizedWords, marker }` for one line. `source` keeps its tabs, and
 * `text` is single-spaced and has no marker.
 */
function readLine(rawLine) {
  const source = rawLine.toWellFormed().replace(IGNORED_CHARACTERS, '');
  const { marker, text } = splitMarker(normalizeWhitespace(source).replace(CHAT_PREFIX, ''));
  const isVerbatim = marker === 'checkbox' || marker === 'note';
  const plainText = isVerbatim ? text : removeMarkup(marker ? splitNestedMarker(text) : text);
  return { source, text: plainText, normalizedWords: splitNormalizedWords(plainText), marker };
}

/** Splits "1. milk 2. eggs" into one line for each number. */
function splitInlineNumbers(rawLine) {
  const parts = rawLine.split(INLINE_NUMBER_BREAK);
  const isSequence = parts.every((part, index) => Number.parseInt(part, 10) === index + 1);
  return isSequence ? parts : [rawLine];
}

/** Returns the non-empty lines of `text`, with `isFirst`, and `startsBlock` after an empty line. */
export function readLines(text) {
  const lines = [];
  let startsBlock = true;
  for (const line of text.split(LINE_END).flatMap(splitInlineNumbers).map(readLine)) {
    if (line.text !== '') {
      lines.push({ ...line, startsBlock, isFirst: lines.length === 0 });
    }
    startsBlock = line.text === '';
  }
  return lines;
}
