import { stemWord } from './plurals.js';

/** Format characters, such as a zero-width space or a soft hyphen, and variation selectors. */
const INVISIBLE_CHARACTERS = /\p{Cf}|[\uFE00-\uFE0F]/gu;
const APOSTROPHES = /[’‘‛ʼʻ′`´]/g;

/**
 * Plurals that name another product than their singular. After a modifier they are ordinary
 * plurals: "red peppers", "wine glasses".
 */
const DISTINCT_PLURALS = new Set([
  'bitters',
  'braces',
  'glasses',
  'greens',
  'mints',
  'papers',
  'peppers',
  'shades',
  'shorts',
  'spirits',
  'trunks',
]);

/** Returns `text` in NFC, trimmed, with each run of whitespace replaced by one space. */
export function normalizeWhitespace(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns `name` without differences of case, spacing, invisible characters and apostrophes. */
export function normalizeName(name) {
  const visibleName = name.replace(INVISIBLE_CHARACTERS, '').replace(APOSTROPHES, "'");
  return normalizeWhitespace(visibleName).toLowerCase();
}

/**
 * Returns the key that is equal for two names of the same product: `normalizeName` without English
 * plurals. Accents are kept, since rosé is not a rose. The key is never displayed. It is stored as
 * `normalizedName`, so a change to it needs a migration.
 */
export function getProductKey(name) {
  return normalizeName(name)
    .split(' ')
    .map((word, index) => (index === 0 && DISTINCT_PLURALS.has(word) ? word : stemWord(word)))
    .join(' ');
}
