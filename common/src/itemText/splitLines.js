import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { LIMITS } from '../limits.js';
import { getListTraits } from '../listTraits.js';
import { AISLE_HEADINGS, GROUP_HEADINGS } from './descriptionWords.js';
import { containsLetterOrEmoji, splitNormalizedWords } from './matchWords.js';
import { PRICE, readPart, splitPhrases } from './splitPhrases.js';

const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** Control characters except the tab, and format characters that no writing system requires. */
const IGNORED_CHARACTERS = /(?!\t)[\p{Cc}\u00ad\u200b\u2060\ufeff\u200e\u200f\u202a-\u202e]/gu;
/** "milk ✓" and "~milk~". */
const TICK_OR_STRIKE = /^(.+?) ?[✓✔✅]\ufe0f?$|^~~?([^~]+)~~?$/u;
/** The text around a product's name under a heading: "Fruit - apples x6", "Meat: the mince". */
const AROUND_NAME = /^the |(?<=\p{L})(?<!\bfor) [x×]?\d.*/gu;
/** The label, the mark and the rest of "Mia: hat". A dash counts only as the sole mark. */
const LABELED_TEXT =
  /^(?!\p{N}(?! things))([^:,(]{1,60}?)(:| [-–—](?= [^:]+$)(?!.* [-–—] ))(?: (.+))?$/u;

const CHECKED_BOX = /^(?:[☑☒✓✔✅❌]\ufe0f?|\[[x✓✔]\]|\(x\)) ?/i;
const BULLET = /^(?:\[ ?\]|\( ?\)|[☐•◦‣⁃∙·●○◯■□▪▫▢◻◽⬜►▶➤→🔲🔹🔸・§Ø❖\uf0b7\uf0a7]\ufe0f?) ?/u;
const TYPED_BULLET = /^(?:[-–—+*>]{1,2} |[-–*](?=[\p{L}\p{N}[])(?!.*\*$)|[+>](?=\p{L}))/u;
const EMOJI_BEFORE_AMOUNT = /^(?!©)\p{So}\ufe0f? ?(?=\p{N})/u;
const ORDINAL = /^(?:\(?\d{1,3}\) ?|\d{1,3}[.、](?: |(?=\p{L}))|[a-z][.)] |\d\ufe0f?\u20e3 ?)/iu;
const MARKERS = [CHECKED_BOX, BULLET, TYPED_BULLET, EMOJI_BEFORE_AMOUNT, ORDINAL];
/** The end of a line or sentence that has no price, and is no label, before one that is a price. */
const AFTER_UNPRICED = String.raw`(?=[\s.!?])(?<=(?:^|[.!?] )[^\p{Sc}\n]{0,200}[^\p{Sc}\s:])`;
const TEXT_END = String.raw`(?<!please|too|\.|[.,]\d\d)(?:[.!?]? ?\r?\n *|[.!?] )(?:it.s |they.re )?`;
const PRICE_BREAK = RegExp(`${AFTER_UNPRICED}${TEXT_END}(?=${PRICE}(?:[.!] |[.! ]?$))`, 'gimu');
const PRICE_LINE = RegExp(`^${PRICE}$`, 'u');

/** A price under several lines is their total, unless it is a rate or other lines have one too. */
function endsWithTotal(lines) {
  const isOnlyPrice = lines.findIndex((line) => PRICE_LINE.test(line)) === lines.length - 1;
  return lines.length > 2 && isOnlyPrice && !containsLetterOrEmoji(lines.at(-1));
}

/** Joins each line or sentence that is only a price to the one before it, unless a price is first. */
export function joinPrices(text) {
  const lines = splitLines(text)
    .map((line) => line.trim())
    .filter(Boolean);
  if (PRICE_LINE.test(lines[0] ?? '')) {
    return text;
  }
  const endIndex = endsWithTotal(lines) ? text.lastIndexOf(lines.at(-1)) : text.length;
  return text.slice(0, endIndex).replace(PRICE_BREAK, ' ') + text.slice(endIndex);
}

export function splitLines(text) {
  return text.split(LINE_END).map((line) => line.replace(IGNORED_CHARACTERS, ''));
}

/** Returns `{ marker, text, isChecked }` for a single-spaced line: 'bullet', 'number' or null. */
export function splitMarker(line) {
  const firstMarker = MARKERS.find((pattern) => pattern.test(line));
  const rest = line.replace(firstMarker ?? '', '');
  // A checkbox can follow a bullet or a number: "- [x] milk".
  const checkbox = [CHECKED_BOX, BULLET].find((pattern) => pattern.test(rest));
  const markedText = rest.replace(checkbox ?? '', '');
  const text = markedText.replace(TICK_OR_STRIKE, '$1$2');
  const lastMarker = checkbox ?? firstMarker;
  const marker = lastMarker === ORDINAL ? 'number' : 'bullet';
  const isChecked = lastMarker === CHECKED_BOX || text !== markedText;
  return { marker: lastMarker ? marker : null, text, isChecked };
}

/** The dash ends a label in "Drinks - cola" and "Mia - hat, bib", but not in "Sauce - tomato". */
function isDashLabel(label, content, { amount, endsWithProduct }, options) {
  const heading = splitNormalizedWords(label).join(' ');
  if (getListTraits(options.listType).hasDueDates && /day$|tomorrow|week/.test(heading)) {
    return false;
  }
  const isOneName = [`${content} ${label}`, `${label} ${amount?.name}`].some(findCatalogEntry);
  const isProduct = (amount || endsWithProduct) && !isOneName;
  if (splitPhrases(content, options).length > 1) {
    return GROUP_HEADINGS.has(heading) || (isProduct && !findCatalogEntry(label));
  }
  return (isProduct ? GROUP_HEADINGS : AISLE_HEADINGS).has(heading);
}

/** Returns whether `part` describes the item that `label` names: "Milk: 2", "Tea: the big box". */
function isDescription(label, part) {
  const isProduct = part.amount || (part.endsWithProduct && part.words[0] !== 'the');
  return part.isRemark || (!isProduct && findCatalogEntry(label) !== null);
}

/** Splits the person or aisle from "Mia: hat" or "Dairy - milk". Returns `{ label, text }`. */
export function splitLabel(line, options) {
  const [, label = '', mark, content = ''] = LABELED_TEXT.exec(line) ?? [];
  if (!containsLetterOrEmoji(label)) {
    return { label: null, text: line };
  }
  const ignoredText = GROUP_HEADINGS.has(label.toLowerCase()) ? AROUND_NAME : '';
  const firstPart = readPart(content.split(/, | \(/, 1)[0].replace(ignoredText, ''), options);
  const isLabelMark = mark === ':' || isDashLabel(label, content, firstPart, options);
  const isLabel = isLabelMark && (content === '' || !isDescription(label, firstPart));
  return isLabel ? { label, text: content } : { label: null, text: line };
}

/** Returns `label` as the section of an item, or null when the list type has no sections. */
export function getSection(label, { listType }) {
  const { hasSections } = getListTraits(listType);
  return hasSections && label && label.length <= LIMITS.sectionLength ? label : null;
}
