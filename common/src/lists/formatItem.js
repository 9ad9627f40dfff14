import { findCatalogEntry } from '../catalog/catalogEntries.js';
import { formatAmount } from '../itemText/units.js';
import { formatQuantity } from '../money/quantities.js';

const FRACTIONS_BY_THOUSANDTHS = { 250: '¼', 333: '⅓', 500: '½', 667: '⅔', 750: '¾' };
const MAX_ACRONYM_LENGTH = 4;

/** Returns `name` capitalised as the catalog's names are. "iPhone" and "USB" keep their case. */
export function formatItemName(name) {
  const catalogName = findCatalogEntry(name)?.name;
  if (catalogName?.toLowerCase() === name.toLowerCase()) {
    return catalogName;
  }
  const isUpperCase = name.length > MAX_ACRONYM_LENGTH && name === name.toUpperCase();
  const text = isUpperCase ? name.toLowerCase() : name;
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
}

/** Returns the amount that stands beside a name: "×3", "1½ kg", or null for a plain 1. */
export function formatShortAmount({ quantity, unit }, { locale } = {}) {
  if (quantity === 1 && !unit) {
    return null;
  }
  const decimalText = formatQuantity(quantity, { locale });
  const fractionSymbol = FRACTIONS_BY_THOUSANDTHS[Math.round((quantity % 1) * 1000)];
  const quantityText = fractionSymbol
    ? `${Math.floor(quantity) || ''}${fractionSymbol}`
    : decimalText;
  return unit
    ? formatAmount({ quantity, unit }, { locale }).replace(decimalText, quantityText)
    : `×${quantityText}`;
}
