import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { parseItemText } from './parseItemText.js';
import { getSection, splitLabel, splitLines, splitMarker } from './splitLines.js';
import { splitPhrases } from './splitPhrases.js';

/**
 * Returns an entry, as from `parseItemText`, for each line and comma part of `text`. On a tasks
 * list only lines are split. On travel and event lists, "Mia: 2 swimsuits" gives a `section`, and
 * "Mia:" alone gives it to the lines below. `options` is `{ listType, locale, currency }`.
 */
export function parseQuickAdd(text, options = {}) {
  const lines = splitLines(text)
    .map((line) => splitMarker(normalizeWhitespace(line)).text)
    .filter(Boolean);
  if (!getListTraits(options.listType).hasAmounts) {
    return lines.map((line) => parseItemText(line, options));
  }
  let heading = null;
  return lines.flatMap((line) => {
    const labeled = splitLabel(line, options);
    const lineSection = getSection(labeled.label, options);
    heading = lineSection && labeled.text === '' ? lineSection : heading;
    const section = lineSection ?? heading;
    return splitPhrases(lineSection ? labeled.text : line, options).map((phrase) => ({
      ...parseItemText(phrase, options),
      ...(section && { section }),
    }));
  });
}
