import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { LIMITS } from '../limits.js';
import { getListTraits } from '../listTraits.js';
import { AISLE_HEADINGS, GROUP_HEADINGS } from './descriptionWords.js';
import { containsLetterOrEmoji, splitNormalizedWords } from './matchWords.js';
import { readPart } from './splitPhrases.js';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters except the tab, and format characters that no writing system requires. */
const IGNORED_CHARACTERS = /(?!\t)[\p{Cc}\u00ad\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e]/gu;
/** "milk ✓" and "~milk~". */
const TICK_OR_STRIKE = /^(.+?) ?[✓✔✅]\ufe0f?$|^~~?([^~]+)~~?$/u;
/** The text around a product's name under a heading: "Fruit - apples x6", "Meat: the mince". */
const AROUND_NAME = /^the |(?<=\p{L}) [x×]?\d.*/gu;
const LABELED_TEXT =
  /^(?!\p{N}(?! things))([^:,(]{1,60}?)(:| [-–—](?= [^:]+$)(?!.* [-–—] ))(?: (.+))?$/u;

/** The first pattern that matches gives the marker of a line. */
const MARKER_PATTERNS = [
  ['checked', /^(?:[☑☒✓✔✅❌]\ufe0f?|\[[x✓✔]\]|\(x\)) ?/i],
  [
    'bullet',
    /^(?:☐\ufe0f?|\[ ?\]|\( ?\)|[•◦‣⁃∙·●○◯■□▪▫▢◻◽⬜►▶➤→🔲🔹🔸・§Ø❖\uf0b7\uf0a7]\ufe0f?) ?/u,
  ],
  ['bullet', /^(?:[-–—+*>]{1,2} |[-–*](?=[\p{L}\p{N}[])(?!.*\*$)|[+>](?=\p{L}))/u],
  // An emoji would hide the amount after it.
  ['bullet', /^(?!©)\p{So}\ufe0f? ?(?=\p{N})/u],
  ['number', /^(?:\(?\d{1,3}\) ?|\d{1,3}[.、](?: |(?=\p{L}))|[a-z][.)] |\d\ufe0f?\u20e3 ?)/iu],
];

/** Returns every line of `text`, without control characters. */
export function splitLines(text) {
  return text.split(LINE_END).map((line) => line.replace(IGNORED_CHARACTERS, ''));
}

/** Returns `{ marker, text, isChecked }` for a single-spaced line: 'bullet', 'number' or null. */
export function splitMarker(line) {
  const [marker = null, pattern = ''] = MARKER_PATTERNS.find((row) => row[1].test(line)) ?? [];
  const text = line.replace(pattern, '');
  // A checkbox can follow a bullet or a number: "- [x] milk".
  const checkbox = marker && MARKER_PATTERNS.slice(0, 2).find((row) => row[1].test(text));
  const markedText = checkbox ? text.replace(checkbox[1], '') : text;
  const plainText = markedText.replace(TICK_OR_STRIKE, '$1$2');
  const lastMarker = checkbox?.[0] ?? marker;
  const isChecked = lastMarker === 'checked' || plainText !== markedText;
  return { marker: lastMarker === 'checked' ? 'bullet' : lastMarker, text: plainText, isChecked };
}

/** The dash ends a label in "Drinks - cola" and "Mia - hat, bib", but not in "Sauce - tomato". */
function isDashLabel(label, content, { amount, endsWithProduct }, { listType }) {
  const heading = splitNormalizedWords(label).join(' ');
  const isEnumeration = content.includes(',');
  const isProduct = (amount || endsWithProduct) && !findCatalogEntry(`${content} ${label}`);
  const isGroup = (isProduct || isEnumeration ? GROUP_HEADINGS : AISLE_HEADINGS).has(heading);
  const isOwner = isEnumeration && isProduct && !findCatalogEntry(label);
  const isDueDate = getListTraits(listType).hasDueDates && /day$|tomorrow|week/.test(heading);
  return (isGroup && !isDueDate) || isOwner;
}

/** Splits the person or aisle from "Mia: hat" or "Dairy - milk". Returns `{ label, text }`. */
export function splitLabel(line, options) {
  const [, label, mark, content = ''] = LABELED_TEXT.exec(line) ?? [];
  if (!label || !containsLetterOrEmoji(label)) {
    return { label: null, text: line };
  }
  // The text after the colon can describe an item: "Milk: 2", "Hat: for sun", "Tea: the big box".
  const ignoredText = GROUP_HEADINGS.has(label.toLowerCase()) ? AROUND_NAME : '';
  const part = readPart(content.split(/, | \(/, 1)[0].replace(ignoredText, ''), options);
  const isProduct = part.amount || (part.endsWithProduct && part.words[0] !== 'the');
  const isOtherItem = isProduct || !findCatalogEntry(label);
  const isDashNote = mark !== ':' && !isDashLabel(label, content, part, options);
  const isRemark = isDashNote || (content !== '' && (part.isRemark || !isOtherItem));
  return isRemark ? { label: null, text: line } : { label, text: content };
}

/** Returns `label` as the section of an item, or null when the list type has no sections. */
export function getSection(label, { listType }) {
  const { hasSections } = getListTraits(listType);
  return hasSections && label && label.length <= LIMITS.sectionLength ? label : null;
}
