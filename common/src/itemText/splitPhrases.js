import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { isModifierText, PREPARATION_WORDS, PREPOSITIONS, startsNote } from './descriptionWords.js';
import { containsLetterOrEmoji, createWordSet, splitNormalizedWords } from './matchWords.js';
import { parseAmount } from './splitAmount.js';
import { isSizeText, splitLeadingAmount } from './splitLeadingAmount.js';
import { splitPrice } from './splitPrice.js';
import { findUnit } from './units.js';

const COMMA_OUTSIDE_NUMBER = /(?<!\p{Nd}),|,(?![\p{Nd}-])/u.source;
const AND_AFTER_BRACKETS = /(?<=\) )(?:and|&) /.source;
const SEPARATOR = `${COMMA_OUTSIDE_NUMBER}|${AND_AFTER_BRACKETS}|[;，、；،•|]| · `;
const OPEN_BRACKET = /[([](?:[^()[\]]|\([^()]*\)){0,200}/.source;
const PART_BREAK = RegExp(` ?(?:${SEPARATOR})(?<!${OPEN_BRACKET}) ?`, 'u');
const MONEY = String.raw`\p{Sc}[\d.,]{1,9}|[\d.,]{1,9} ?\p{Sc}`;
export const PRICE = String.raw`(?:${MONEY})(?: each|(?:/| per )\w{1,9})?`;
/** The space after the first price in "milk $3 eggs $4", with the name that follows it. */
const PRICE_BREAK = RegExp(String.raw`(?<=${PRICE}) (?=(?:\d+ )?([\p{L} ]{1,40}) \p{Sc}\d)`, 'gu');
/** The dash that `readPart` adds, and the count of an offer: "- large [2] for $5". */
const AROUND_PART = /^- ?|(?<=\p{L})(?: @)? \d\d?\.?$/gu;
/** Units that are items when no name follows them: "7 rolls", and 10 or more cups or spoons. */
const COUNTED_PRODUCT =
  /(?:roll|glass|sheet|tray|clove|rib|bulb|ball|jug|knob|rasher)(?:e?s)?$|^\d{2,} (?:cups|spoons)$/i;
/** "Peeled and cut" and "sliced in rings" are notes, though they can end with a product. */
const PREPARATION_LINK = /\b(?:and|into)\b|(?:ed|cut|ly) (?:in|on|with|as|if|using|according) /;
const PARTICIPLE_OR_ADVERB = /^\p{L}{3,}(?:[^e]ed|ly|ways|wise)$/u;

/** After a comma, these words start a note and not another item: "tuna, not in oil". */
const NOTE_STARTS = createWordSet(`
  any as additional depending each either enough including left less more no not of only over out per
  unless until use very when which reserve save discard remove keep whatever whichever just
`);
/** A part that contains one of these words is a note: "shrimp, shells removed". */
const NOTE_WORDS = createWordSet(`
  attached discarded intact kept lengthwise crosswise only optional removed reserved taste
  temperature thick total weight parts per each into until preferred inches size zest one ones kind
`);
/** These start a note that can contain its own enumeration: "such as cod, hake or bass". */
const EXAMPLE_START = /^(?:such as|like|preferably|ideally|e\.g|for example|either)\b/i;

/** Returns the traits of the text after a comma or a colon. With `isRemark`, it names no item. */
export function readPart(text, options) {
  // The dash stands for the item before the part, which a price without a sign needs.
  const unpricedText = splitPrice(`- ${text}`, options)?.rest.replace(AROUND_PART, '') ?? text;
  const head = unpricedText.replace(/(?: \([^()]*\))?\.?$/, '');
  const words = splitNormalizedWords(head.split('(', 1)[0]);
  const isInCatalog = !/^\p{N}/u.test(text) && findCatalogEntry(words.join(' ')) !== null;
  const amount = isInCatalog ? null : splitLeadingAmount(head, options);
  const hasNumber = parseAmount(head, options) !== null;
  const isAmount = hasNumber ? !COUNTED_PRODUCT.test(head) : !containsLetterOrEmoji(head);
  const isNameMissing = !isInCatalog && (isAmount || isModifierText(amount?.name ?? head));
  const isRemark = isNameMissing || isSizeText(head) || (!isInCatalog && startsNote(words));
  const lastWord = words.at(-1) ?? '';
  const endsWithProduct = isInCatalog || (!isModifierText(lastWord) && findCatalogEntry(lastWord));
  return { text, words, amount, isInCatalog, isAmount, isNameMissing, isRemark, endsWithProduct };
}

/** Returns whether a part after a comma describes the item before it. */
function isNote({ words, isInCatalog, isRemark, amount, endsWithProduct }, followsAmount) {
  if (isInCatalog || isRemark || words.length === 0 || words.at(-1) === 'free') {
    return !isInCatalog;
  }
  if (NOTE_STARTS.has(words[0]) || PREPOSITIONS.has(words[0])) {
    // "No sugar yogurt" and "more milk" are products, and "no nuts" is a note.
    const isMore = words[0] === 'more' && findCatalogEntry(words.slice(1).join(' '));
    return !(isMore || (words[0] === 'no' && words.length > 2 && endsWithProduct));
  }
  const hasLink = PREPARATION_LINK.test(words.join(' '));
  if (amount || (endsWithProduct && !hasLink)) {
    return amount && words.includes('each') && !words.slice(1).some(findCatalogEntry);
  }
  // After "milk", "sliced kabanos" is an unknown product. After "2 leeks" it would be a preparation.
  const isPreparation = PREPARATION_WORDS.has(words[0]) || PARTICIPLE_OR_ADVERB.test(words[0]);
  const isNoteWord = (word) => NOTE_WORDS.has(word) || (PREPARATION_WORDS.has(word) && !hasLink);
  const hasNoteWord = words.slice(1).some(isNoteWord) || /^(?:on|off)$/.test(words.at(-1));
  return hasNoteWord || (isPreparation && (followsAmount || hasLink || words.length === 1));
}

/**
 * Splits single-spaced `text` at its commas and semicolons into the texts of its items. A note or
 * an amount after a comma stays with its item. With `isIngredient`, so does any part that is not
 * a catalog name.
 */
export function splitPhrases(text, { isIngredient, ...options }) {
  const addComma = (space, name) => (findCatalogEntry(name) ? ', ' : space);
  const texts = text.trim().replace(PRICE_BREAK, addComma).split(PART_BREAK).filter(Boolean);
  if (texts.length <= 1) {
    return texts;
  }
  const phrases = [];
  const parts = texts.map((partText) => readPart(partText, options));
  for (const [index, part] of parts.entries()) {
    const phrase = phrases.at(-1);
    const followsAmount = parts[index - 1]?.isAmount;
    const isUnit = followsAmount && findUnit(part.text)?.isMeasure;
    const isExample = phrase?.hasExamples && !part.amount;
    const isContinuation = isUnit || isExample || (isIngredient && !part.isInCatalog);
    if (phrase && (phrase.isNameMissing || isContinuation || isNote(part, phrase.amount))) {
      // Cells such as "flour,500,g" and "2,milk" join without their comma.
      phrase.text += (isUnit || (phrase.isNameMissing && followsAmount) ? ' ' : ', ') + part.text;
      phrase.isNameMissing &&= isUnit || (part.isNameMissing && !part.isAmount);
      phrase.hasExamples = isExample || EXAMPLE_START.test(part.text);
    } else {
      // "2 lb boneless" has no name until ", skinless chicken" follows.
      phrases.push({ ...part });
    }
  }
  return phrases.map((phrase) => phrase.text);
}
