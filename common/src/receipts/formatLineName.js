import { LIMITS } from '../limits.js';

// A size, a count or a product code: digits with at most a short unit, but not a name such as 7UP.
const CODE_PATTERN = /^[\d.,/%#*-]+(?:x|c|z|g|l|oz|ml|kg|lb|lbs|ct|pk)?$/i;

/** Returns the `text` of a line as an item name, without sizes and codes, or null if it has no word. */
export function formatLineName(text) {
  const name = text
    .split(/\s+/)
    .filter((word) => !CODE_PATTERN.test(word))
    .join(' ')
    .toLowerCase()
    .slice(0, LIMITS.itemNameLength)
    .trim();
  return /\p{L}/u.test(name) ? name[0].toUpperCase() + name.slice(1) : null;
}
