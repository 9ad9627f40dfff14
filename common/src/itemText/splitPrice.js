import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { LIMITS } from '../limits.js';
import { getCurrencyDecimals } from '../money/currencies.js';
import { isCurrencySymbol, isOwnCurrencySymbol } from '../money/currencySymbols.js';
import { parseMoney } from '../money/parseMoney.js';
import { LABEL_WORDS } from './splitAmount.js';
import { findUnit } from './units.js';

const MAX_PRICE_TEXT_LENGTH = 400;
/** In a currency without decimals, a smaller number with no symbol is a count. */
const MIN_UNMARKED_INTEGER_PRICE = 100;

const NUMBER = /(?:^\.|(?<=[ @\p{Sc}])\.)?\p{Nd}+(?:[.,'’٫٬]\p{Nd}+)*(?:[.,][-–](?!\d))?/gu;
const SYMBOL_BEFORE = /(?:(?:\b[A-Z]{1,3})?\p{Sc}|(?<![\p{L}'’])\p{L}{1,3}\.?) ?$/u;
const SYMBOL_AFTER = /^ ?(?:\p{Sc}[A-Z]{0,2}|\p{L}{1,7}\.?)(?![\p{L}\p{Nd}])/u;
/** "99¢", "99p" and "99c". One digit before "c" is a count of cups. */
const CENTS = /^(?:\d\d?¢|\d\d[cp](?!\p{L}))/u;

const WORD_START = String.raw`(?:^| |(?<=\())`;
const PREPOSITION = '(?:and )?(?:at|for)(?:,| about| around)?|à|je';
const TOTAL_LABEL = '(?<=[ (])(?<!sub |grand )total:?';
const CONNECTOR_WORD = `${WORD_START}(?:${PREPOSITION}|${TOTAL_LABEL}|about|around|costs?|now|[-–—~·])`;
/** What stands between a name and its price: "milk [for about ]$3", "milk[: ]$3". */
const CONNECTOR = RegExp(String.raw`(?:${CONNECTOR_WORD}|[,:=]|(?<=\d)/| ?@)(?: ?@)? ?$`, 'i');
const EACH = 'each|ea\\.?|a ?piece|(?:pro |je |das |la )?(?:stück|pièce)|cada un[oa]|l.uno';
const TOTAL = '(?:in |en |au )?totale?|(?:al|all )together|zusammen|insgesamt';
const FOR_ALL = 'for (?:all|both|the (?:box|pack|bag))|(?:for )?the (?:lot|pair)';
const PER = ' (?:per|an?|pro|je|das|les?|la|el|los|p[ao]r|al|o) | ?/ ?';
const BASIS = `[ /]?(?:${EACH})| (${TOTAL}|${FOR_ALL})|(?:${PER})(100 ?(?=g|ml))?(\\p{L}+)`;
const BASIS_SUFFIX = RegExp(`^(?:${BASIS})(?!\\p{L})`, 'iu');
/** The words before a limit, a former price or a saving, none of which is the price paid. */
const UNPAID_PREFIX =
  /(?:^|,? |(?<=\())((?:under|below|max\.?|up to|at most|(?:less|not? more) than|was|save) |< ?)$/i;
/** What can follow a price that has no sign: the end of the text, or a remark. */
const PRICE_END = /^(?:$|\.$|\)|[,;] | \(| [-–—=] | [x×] ?\d)/;
/** After a price, this is no part of the name: "butter $3 at Aldi", "tea $3 20% off". */
const REMARK =
  /^,? (?:(?:at|from|in|on|with|if|or|not|instead|save|buy|\+) \S|bogo|half.price|\S+ off\b)/i;
/** The amount in "$20 gift card" is a face value. */
const FACE_VALUE_NOUN = /^ (?:\S+ )?(?:gift|voucher|bill|note|coin|credit|top|off\b)/i;

/** Reads "each", "total" or "per kg". Returns `{ length, priceBasis, priceUnit, scale }` or null. */
function readBasis(text) {
  const [match, total, hundred, unitText] = BASIS_SUFFIX.exec(text) ?? [];
  const unit = findUnit(unitText)?.name ?? null;
  // A price per 100 g or 100 ml is stored per kg or l.
  const [priceUnit, scale] = hundred ? [{ g: 'kg', ml: 'l' }[unit], 10] : [unit, 1];
  const basis = { length: match?.length, priceBasis: total ? 'total' : 'unit', priceUnit, scale };
  const totalUnit = findUnit(total?.split(' ').at(-1))?.name;
  return match && (!unitText || priceUnit) ? { ...basis, totalUnit } : null;
}

function isSymbol(text, options) {
  const isWord = /^[a-z]{3}$/i.test(text.trim()) && findCatalogEntry(text) !== null;
  return isCurrencySymbol(text, options) && !findUnit(text.trim()) && !isWord;
}

/** Returns `{ start, end, symbol, amountMinor }` for the number at `index` with its symbol. */
function readMoney(text, { 0: number, index }, options) {
  const cents = CENTS.exec(text.slice(index))?.[0];
  if (cents) {
    const amountMinor = parseMoney(`0.${number.padStart(2, '0')}`, options);
    return { start: index, end: index + cents.length, symbol: '¢', amountMinor };
  }
  const end = index + number.length;
  const readSymbol = (match) => (match && isSymbol(match[0], options) ? match[0] : '');
  const before = readSymbol(SYMBOL_BEFORE.exec(text.slice(0, index)));
  const after = before ? '' : readSymbol(SYMBOL_AFTER.exec(text.slice(end)));
  const amountMinor = parseMoney(number, options);
  const symbol = before || after;
  return { start: index - before.length, end: end + after.length, symbol, amountMinor };
}

/** A number with no symbol is a price when it has exactly the decimals of the currency. */
function isUnmarkedPrice(number, textBefore, { currency = 'USD' }) {
  const decimals = getCurrencyDecimals(currency);
  const hasDecimals = /[.,](\d+)$/.exec(number)?.[1].length === decimals;
  const isMoneyFormat = decimals === 0 ? Number(number) >= MIN_UNMARKED_INTEGER_PRICE : hasDecimals;
  const previousWord = /(\S+) $/.exec(textBefore)?.[1].toLowerCase();
  return isMoneyFormat && previousWord && !LABEL_WORDS.has(previousWord);
}

/** Returns whether the number is money. A sign makes it so anywhere, unless it starts a word. */
function isMoney({ number, symbol, basis, connector, before, after }, options) {
  if (/\p{Sc}/u.test(symbol) && !FACE_VALUE_NOUN.test(after) && !/^[a-z]/i.test(after)) {
    return true;
  }
  const isMarked = symbol !== '' || connector.includes('@') || basis?.priceBasis === 'total';
  const isAtEnd = PRICE_END.test(after) || (symbol !== '' && REMARK.test(after));
  return isAtEnd && (isMarked || isUnmarkedPrice(number, before, options));
}

function readPrice(text, numberMatch, options) {
  const { start, end, symbol, amountMinor } = readMoney(text, numberMatch, options);
  const basis = readBasis(text.slice(end));
  const unitPriceMinor = amountMinor && amountMinor * (basis?.scale ?? 1);
  const [before, after] = [text.slice(0, start), text.slice(end + (basis?.length ?? 0))];
  const [connector = '', unpaidPrefix] = UNPAID_PREFIX.exec(before) ?? CONNECTOR.exec(before) ?? [];
  const parts = { number: numberMatch[0], symbol, basis, connector, before, after };
  if (!isMoney(parts, options) || unitPriceMinor === null || unitPriceMinor > LIMITS.amountMinor) {
    return null;
  }
  const head = before.slice(0, before.length - connector.length).trim();
  const remark = head && REMARK.test(after) ? after : '';
  const rest = (remark ? head : head + after).replace(/ ?\(\)|(?<=\()[,;]? /, '').trim();
  if (unpaidPrefix) {
    return { rest, note: unpaidPrefix + text.slice(start, end) + remark, isUnpaid: true };
  }
  if (symbol !== '' && symbol !== '¢' && !isOwnCurrencySymbol(symbol, options)) {
    return { rest, note: remark, foreignPrice: text.slice(start, end) };
  }
  const priceBasis = basis?.priceBasis ?? (/for|total|[=/]/i.test(connector) ? 'total' : null);
  const marks = { hasAtSign: /@|je/.test(connector), isLineTotal: /total|=/i.test(connector) };
  const price = {
    unitPriceMinor,
    priceBasis,
    priceUnit: basis?.priceUnit ?? null,
    totalUnit: basis?.totalUnit,
  };
  return { rest, note: remark, isMultiplied: /^ [x×] ?\d/.test(after), ...marks, ...price };
}

/**
 * Removes the price from single-spaced `text`: the line total in "3 @ $2 = $6", else the first one
 * paid. Returns null, or `{ rest, note }` with `isUnpaid` ("under $15"), `foreignPrice`, or
 * `unitPriceMinor` and its marks: `priceBasis`, `priceUnit` (or null), `hasAtSign`, `isMultiplied`,
 * and `totalUnit`, the unit in "for the pack".
 */
export function splitPrice(text, options) {
  const numberMatches = text.length > MAX_PRICE_TEXT_LENGTH ? [] : [...text.matchAll(NUMBER)];
  const prices = numberMatches.map((match) => readPrice(text, match, options)).filter(Boolean);
  const lineTotal = prices.length === 2 ? prices.find(({ isLineTotal }) => isLineTotal) : null;
  const price = lineTotal ?? prices.find(({ isUnpaid }) => !isUnpaid) ?? prices[0] ?? null;
  const other = prices.length === 2 && splitPrice(price.rest.replace(/,$/, ''), options);
  const isRemoved = other && (other.isUnpaid || lineTotal);
  return isRemoved ? { ...price, rest: other.rest, note: price.note + other.note } : price;
}
