import { createEntries } from './createEntries.js';
import { hasName } from './matchWords.js';
import { parsePhrase } from './parsePhrase.js';
import { readLine } from './readLines.js';

/**
 * Reads `line` as one item, without its bullet or number. `options` is as for `parseText`.
 * Returns an entry, or null when the line has no name or is too long for one name and note.
 */
export function parseLine(line, options = {}) {
  const { text } = readLine(line.replace(/\s/g, ' '));
  const item = options.listType === 'tasks' ? { name: text } : parsePhrase(text, options);
  const entries = hasName(item.name) ? createEntries(item, options) : [];
  return entries.length === 1 ? entries[0] : null;
}
