import { parseItemText } from '../itemText/parseItemText.js';
import { isValidQuantity } from '../itemText/readAmount.js';
import { formatAmount, normalizeUnit } from '../itemText/units.js';
import { LIMITS } from '../limits.js';
import { getCurrencyDecimals } from '../money/currencies.js';
import { isOwnCurrencySymbol } from '../money/currencySymbols.js';
import { formatMoney } from '../money/formatMoney.js';
import { parseMoney } from '../money/parseMoney.js';
import { normalizeNumberText } from '../money/parseDecimal.js';
import { parseQuantity } from '../money/quantities.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { splitDuePhrase } from '../tasks/splitDuePhrase.js';
import { formatDueField, parseDueField } from './dueField.js';

/*
 * One item of an exported list is "name · amount · price · due", of which only the name is required:
 * "Salmon · 0.35 kg · $21.00 per kg". Fields are read from the right, so a name can contain any
 * text.
 */

export const NOTE_MARKER = '↳';
const FIELD_SEPARATOR = ' · ';

const PRICE_FIELD = /^(.+?) (each|total|per .+)$/i;
const AMOUNT_FIELD = /^([\d.,]+)(?: (?:× )?(.+))?$/;

function formatPrice({ unit, unitPriceMinor, priceBasis }, options) {
  const price = formatMoney(unitPriceMinor, options);
  if (priceBasis === 'total') {
    return `${price} total`;
  }
  return unit ? `${price} per ${unit}` : `${price} each`;
}

/** Returns the fields of `item` as one line. `options` is `{ currency, locale, hasDueDates }`. */
export function formatItemLine(item, options) {
  const name = normalizeWhitespace(item.name);
  // An explicit "1" marks the end of a name that would be read as having an amount or a date.
  // A reader in another locale or currency can take any digits for an amount or a price.
  const isAmbiguous = /[·\p{N}]/u.test(name) || parseItemText(name, options).name !== name;
  const hasDatePhrase = options.hasDueDates && splitDuePhrase(name, options) !== null;
  const hasAmount = item.quantity !== 1 || item.unit || isAmbiguous || hasDatePhrase;
  const amount = hasAmount && formatAmount(item, options);
  const price = typeof item.unitPriceMinor === 'number' && formatPrice(item, options);
  const due = item.dueDate && formatDueField(item);
  return [name, amount, price, due].filter(Boolean).join(FIELD_SEPARATOR);
}

/** The sender's locale is not known, but `formatMoney` writes all the decimals of the currency. */
function parseFormattedNumber(text, options) {
  const decimals = getCurrencyDecimals(options.currency ?? 'USD');
  const hasAllDecimals = decimals === 0 || /[.,٫](\d+)$/.exec(text)?.[1].length === decimals;
  return hasAllDecimals ? Number(text.replace(/\D/g, '')) : parseMoney(text, options);
}

function parsePriceField(field, options) {
  const [, money = '', basis] = PRICE_FIELD.exec(normalizeNumberText(field)) ?? [];
  const number = /\d(?:[\d\s.,'’٫٬]*\d)?/.exec(money)?.[0];
  if (!number) {
    return null;
  }
  if (number !== money && !isOwnCurrencySymbol(money, options)) {
    return { foreignPrice: money };
  }
  const unitPriceMinor = parseFormattedNumber(number, options);
  const priceBasis = basis.toLowerCase() === 'total' ? 'total' : 'unit';
  const isValid = unitPriceMinor !== null && unitPriceMinor <= LIMITS.amountMinor;
  return isValid ? { unitPriceMinor, priceBasis } : null;
}

function parseAmountField(field) {
  const match = AMOUNT_FIELD.exec(field);
  // `formatAmount` groups no digits, so a comma is the decimal mark of the sender's locale.
  const quantity = match && parseQuantity(match[1].replace(',', '.'), { locale: 'en' });
  const unit = normalizeUnit(match?.[2]);
  return !isValidQuantity(quantity) || unit?.length > LIMITS.unitLength ? null : { quantity, unit };
}

/**
 * Reads a line written by `formatItemLine`. A line with no fields, such as one from a notes app,
 * is read by `parseItemText`, whose options and field names this function shares.
 */
export function parseItemLine(line, options) {
  const fields = normalizeWhitespace(line).split(FIELD_SEPARATOR);
  const popField = (parseField) => {
    const value = fields.length > 1 ? parseField(fields.at(-1), options) : null;
    fields.length -= value ? 1 : 0;
    return value;
  };
  const [due, price, amount] = [parseDueField, parsePriceField, parseAmountField].map(popField);
  const name = fields.join(FIELD_SEPARATOR);
  const item = amount ? { name, ...amount, hasAmount: true } : parseItemText(name, options);
  return { ...item, ...price, ...due };
}
