/** Returns the set of the whitespace-separated words in `text`. */
export function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Returns the set of the comma-separated phrases in `text`. */
export function createPhraseSet(text) {
  return new Set(text.trim().split(/,\s+/));
}
