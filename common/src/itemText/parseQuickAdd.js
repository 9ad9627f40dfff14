import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { splitDatedParts, splitDuePhrase } from '../tasks/splitDuePhrase.js';
import { parseItemText } from './parseItemText.js';
import { getSection, splitLabel, splitLines, splitMarker } from './splitLines.js';
import { splitPhrases } from './splitPhrases.js';

/**
 * Returns an entry, as from `parseItemText`, for each line and comma part of `text`. On a tasks
 * list only lines are split. On travel and event lists, "Mia: 2 swimsuits" gives a `section`, and
 * "Mia:" alone gives it to the lines below. On tasks and event lists, a date phrase gives the
 * fields of `splitDuePhrase`, unless `keepsDateText` is set.
 * `options` is `{ listType, locale, currency, now, keepsDateText }`.
 */
export function parseQuickAdd(text, options = {}) {
  const lines = splitLines(text)
    .map((line) => splitMarker(normalizeWhitespace(line)).text)
    .filter(Boolean);
  const { hasAmounts, hasDueDates } = getListTraits(options.listType);
  const readsDates = hasDueDates && !options.keepsDateText;
  if (!hasAmounts) {
    return lines.map((line) => {
      const dated = readsDates ? splitDuePhrase(line, options) : null;
      return { ...parseItemText(dated?.text ?? line, options), ...dated?.due };
    });
  }
  let heading = null;
  return lines.flatMap((line) => {
    const labeled = splitLabel(line, options);
    const lineSection = getSection(labeled.label, options);
    heading = lineSection && labeled.text === '' ? lineSection : heading;
    const section = lineSection ?? heading;
    const itemsText = lineSection ? labeled.text : line;
    const parts = readsDates ? splitDatedParts(itemsText, options) : [{ text: itemsText }];
    return parts.flatMap((part) =>
      splitPhrases(part.text, options).map((phrase) => ({
        ...parseItemText(phrase, options),
        ...part.due,
        ...(section && { section }),
      })),
    );
  });
}
