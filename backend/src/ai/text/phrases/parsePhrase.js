import {
  containsLetterOrEmoji,
  createPhraseSet,
  findCatalogEntry,
  findUnit,
  isModifier,
  joinNotes,
  matchPhrase,
  normalizeWhitespace,
  normalizeWord,
  parseItemText,
} from '@tallybag/common';

import { splitName } from './splitName.js';

const ENCLOSING_QUOTES = /^["“]([^"“”]+)["”]$/;
const PLURAL_SUFFIX = /(?<=\p{L})\((e?s)\)/giu;
/** A bracket with at most one level of brackets inside. An unclosed one ends with the text. */
const BRACKETS = /[([（]((?:[^()[\]（）]|\([^()]*\))*)(?:[)\]）]|$)/g;
/** The words before the fruit in "finely grated zest and juice of 2 lemons". */
const FRUIT_PART =
  /^(?:the )?((?:[a-z]+ ){0,2}?(?:juice|zest|rind|peel|seeds|leaves)(?: (?:and|&) (?:[a-z]+ ){0,2}?(?:juice|zest|rind))?) (?:of|from) /i;
const APPROXIMATION_PHRASES = createPhraseSet(`
  about, approximately, approx, around, roughly, at least, up to, optional, a few, few, several,
  some, some more, more, a little, a bit of, a lot of, lots of, loads of, plenty of, another, a good,
  like, the, my, your, our, any, any more, enough, a new, some new, some of that, some of those, some of the
`);

/** Returns the words that name the part of a fruit at the start of `text`, or null. */
export function matchFruitPart(text) {
  const match = FRUIT_PART.exec(text);
  const firstWord = normalizeWord(match?.[1].split(' ')[0] ?? '');
  return match && (isModifier(firstWord) || FRUIT_PART.test(`${firstWord} of `)) ? match : null;
}

/** Splits off "about", "some" or "juice of", which precede the amount. */
function splitPrefix(text) {
  const [partText = '', part] = matchFruitPart(text) ?? [];
  const amountText = text.slice(partText.length).replace(/^[~≈] ?/, '');
  const words = amountText.split(' ');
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
  const { name, notes } = splitName(brackets.rest, item);
  const note = joinNotes([prefix.note, item.note, ...notes, ...brackets.notes]);
  return moveTrailingUnit({ ...item, name, note });
}
