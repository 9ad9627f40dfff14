import { CARDINALS, readInteger } from './readSpokenNumber.js';

const SIGNS = { dollar: '$', buck: '$', euro: '€', pound: '£', quid: '£' };
const CARDINAL = `(?:${[...CARDINALS.keys()].reverse().join('|')})`;
const INTEGER = String.raw`(?:\d{1,4}|(?:an?|${CARDINAL})(?: hundred(?: and)?(?: ${CARDINAL})?)?)`;
/** A number before any other word is the amount of the next item: "five dollars twelve eggs". */
const END = String.raw`(?=$|[,;.!?]| (?:each|per|an?|apiece|total|and|then|also|please|thanks)\b)`;
const CENTS = String.raw`(?: and)? (\d\d?|${CARDINAL}) (?:cents?|pence|p(?! m\b))(?![\w\u00C0-\u017E-])`;
/** Without the word "cents", they are at least 10: "for twenty five" is not 20.05. */
const BARE_CENTS = String.raw` (\d\d|(?=ten|eleven|twelve|\w+teen|\w+ty)${CARDINAL})${END}`;
const CURRENCY_WORD = `(${Object.keys(SIGNS).join('|')})s?`;
const AFTER_CURRENCY = String.raw`(?:${CENTS}|${BARE_CENTS}|(?<=s)\b(?! of)|${END})`;

/** "eight dollars fifty" and "two euros and five cents", but not "a five dollar bill". */
const PRICE_WITH_CURRENCY = RegExp(`(?<= )(${INTEGER}) ${CURRENCY_WORD}${AFTER_CURRENCY}`, 'gi');
/** "for three fifty". After "at", it would be a time. */
const PRICE_AFTER_FOR = new RegExp(String.raw`(?<=\bfor )(${INTEGER})${BARE_CENTS}`, 'gi');
const PRICE_IN_CENTS = new RegExp(`(?<=\\S)${CENTS}`, 'gi');

function parseInteger(text) {
  return readInteger(text.toLowerCase().split(' '), 0).value;
}

function formatPrice(whole, cents) {
  return parseInteger(whole) + (cents ? `.${String(parseInteger(cents)).padStart(2, '0')}` : '');
}

/** Returns single-spaced `text` with each price such as "eight dollars fifty" written as "$8.50". */
export function convertSpokenPrices(text, { currency }) {
  function convertPrice(match, whole, word, statedCents, bareCents, index) {
    const [sign, cents] = [SIGNS[word.toLowerCase()], statedCents ?? bareCents];
    const isMarked = currency === 'GBP' && /\b(?:for|at) $/i.test(text.slice(0, index));
    const isWeight = /pound/i.test(word) && !cents && !isMarked;
    return isWeight ? match : sign + formatPrice(whole, cents);
  }
  return text
    .replace(PRICE_WITH_CURRENCY, convertPrice)
    .replace(PRICE_AFTER_FOR, (match, whole, cents) => formatPrice(whole, cents))
    .replace(PRICE_IN_CENTS, (match, cents) => ` ${parseInteger(cents)}¢`);
}
