/** Returns `text` in NFC, trimmed, with each run of whitespace replaced by one space. */
export function normalizeWhitespace(text) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the key under which duplicates, history and remembered categories are matched. */
export function normalizeName(name) {
  return normalizeWhitespace(name).toLowerCase();
}
