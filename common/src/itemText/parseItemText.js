import { normalizeWhitespace } from '../normalizeName.js';
import { splitAmount } from './splitAmount.js';
import { applyPrice, splitPrice } from './splitPrice.js';
import { getDefaultPriceBasis } from './units.js';

function parseUnpricedText(text, options) {
  const amount = splitAmount(text, options);
  const item = { name: text, quantity: 1, unit: null, ...amount, hasAmount: amount !== null };
  return { ...item, unitPriceMinor: null, priceBasis: getDefaultPriceBasis(item.unit) };
}

/** Returns `item` with the price that ends its name, as in "milk $1.20 x2", if there is one. */
function applyPriceInName(item, options) {
  const price = splitPrice(item.name, options);
  return (price && applyPrice({ ...item, name: price.rest }, price)) ?? item;
}

/**
 * Reads an amount before or after the name, and a marked price after the name: "2 milk $1.20".
 * Text that is not a valid amount or price stays in `name` unchanged, as does all of the text
 * when `listType` is 'tasks'. Returns `{ name, quantity, unit, hasAmount, unitPriceMinor,
 * priceBasis }`, where `hasAmount` is false when the quantity of 1 is only the default.
 */
export function parseItemText(text, { currency, locale, listType } = {}) {
  const itemText = normalizeWhitespace(text);
  if (listType === 'tasks') {
    const amount = { quantity: 1, unit: null, hasAmount: false };
    return { name: itemText, ...amount, unitPriceMinor: null, priceBasis: 'unit' };
  }
  const price = splitPrice(itemText, { currency, locale });
  const pricedItem = price && applyPrice(parseUnpricedText(price.rest, { locale }), price);
  return (
    pricedItem ?? applyPriceInName(parseUnpricedText(itemText, { locale }), { currency, locale })
  );
}
