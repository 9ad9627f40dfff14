import {
  containsLetterOrEmoji,
  createPhraseSet,
  findCatalogEntry,
  findUnit,
  joinNotes,
  matchPhrase,
  normalizeWhitespace,
  normalizeWord,
  parseItemText,
  trimPunctuation,
} from '@tallybag/common';

import { splitNote } from './splitNote.js';

const EMOJI_RUN = String.raw`(?:[\p{Emoji_Presentation}\u2600-\u27bf ]|\ufe0f|\u200d){1,16}`;
const OUTER_EMOJI = new RegExp(`^${EMOJI_RUN}|${EMOJI_RUN}$`, 'gu');
const ENCLOSING_QUOTES = /^["“]([^"“”]+)["”]$/;
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;
/** A bracket with at most one level of brackets inside. An unclosed one ends with the text. */
const BRACKETS = /[([（]((?:[^()[\]（）]|\([^()]*\))*)(?:[)\]）]|$)/g;
const FRUIT_PART = '(?:[a-z]+ ){0,2}?(?:juice|zest|rind|peel|seeds|leaves)';
const COUNT = String.raw`\d|[¼-¾]|(?:an?|one|two|three|half|about) `;
const PART_LIST = `${FRUIT_PART}(?: (?:and|&) ${FRUIT_PART})?`;
/** The words before the count in "finely grated zest and juice of 2 lemons". */
export const FRUIT_PARTS = RegExp(`^(?:the )?(${PART_LIST}) (?:of|from) (?=${COUNT})`, 'i');
const APPROXIMATION_PHRASES = createPhraseSet(`
  about, approximately, approx, around, roughly, at least, up to, optional, a few/little/good/new,
  few, several, some, some/any more, more, a bit/lot of, lots/loads/plenty of, another, like, the,
  my, your, our, any, enough, some new, some of that/those/the
`);

/** Splits off "about", "some" or "juice of", which precede the amount. */
function splitPrefix(text) {
  const [partText = '', part] = FRUIT_PARTS.exec(text) ?? [];
  const words = text.slice(partText.length).split(' ');
  const length = matchPhrase(words.map(normalizeWord), APPROXIMATION_PHRASES);
  if (length === words.length || (length > 0 && findCatalogEntry(text))) {
    return { rest: text };
  }
  return { rest: words.slice(length).join(' '), note: part ?? /^optional/i.exec(text)?.[0] };
}

function splitBrackets(text) {
  const notes = [...text.matchAll(BRACKETS)].map((match) => match[1]);
  const rest = normalizeWhitespace(text.replace(BRACKETS, ' ')).replaceAll(' ,', ',');
  return containsLetterOrEmoji(rest) ? { rest, notes } : { rest: text, notes: [] };
}

/** Reads "2 garlic cloves" as 2 cloves of garlic. "2 fish sticks" stays one name. */
function moveTrailingUnit(item) {
  const words = item.name.split(' ');
  const unit = findUnit(words.at(-1));
  if (!item.hasAmount || item.unit !== null || !unit?.canFollowName || words.length < 2) {
    return item;
  }
  const entry = findCatalogEntry(words.at(-2));
  const isMovable = entry?.categoryId === 'produce' || (entry && !findCatalogEntry(item.name));
  return isMovable ? { ...item, name: words.slice(0, -1).join(' '), unit: unit.name } : item;
}

/** Reads one item as `parseItemText` does, and moves its size, preparation and remarks to `note`. */
export function parsePhrase(text, options) {
  const prefix = splitPrefix(text.replace(ENCLOSING_QUOTES, '$1').replace(PLURAL_SUFFIX, '$1'));
  const item = parseItemText(prefix.rest.replace(/[.!?]{1,3}$/, ''), options);
  const brackets = splitBrackets(item.name);
  const { name, notes } = splitNote(brackets.rest, item);
  const plainName = trimPunctuation(trimPunctuation(name).replace(OUTER_EMOJI, '') || name);
  const note = joinNotes([prefix.note, item.note, ...notes, ...brackets.notes]);
  return moveTrailingUnit({ ...item, name: plainName, note });
}
