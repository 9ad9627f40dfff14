import { getListTraits } from '../listTraits.js';
import { normalizeWhitespace } from '../normalizeName.js';
import { splitDatedParts } from '../tasks/splitDuePhrase.js';
import { GROUP_HEADINGS, isModifier } from './descriptionWords.js';
import { parseItemText } from './parseItemText.js';
import { getSection, joinPrices, splitLabel, splitLines, splitMarker } from './splitLines.js';
import { splitPhrases } from './splitPhrases.js';

/**
 * Returns an entry, as from `parseItemText`, for each line and comma part of `text`. On a tasks
 * list only lines are split. On travel and event lists, "Mia: 2 swimsuits" gives a `section`, and
 * "Mia:" alone gives it to the lines below. On tasks and event lists, a date phrase gives the
 * fields of `splitDuePhrase`, unless `keepsDateText` is set.
 * A ticked line ("[x] jam") and any other heading ("Dairy:") have `isSkipped` and a `skipReason`.
 * `options` is `{ listType, locale, currency, now, keepsDateText }`.
 */
export function parseQuickAdd(text, options = {}) {
  const { hasAmounts, hasDueDates } = getListTraits(options.listType);
  const readsDates = hasDueDates && !options.keepsDateText;
  const lines = splitLines(joinPrices(text)).map(normalizeWhitespace).map(splitMarker);
  let heading = null;
  return lines.flatMap(({ isChecked, text: line }) => {
    const labeled = splitLabel(line, options);
    const lineSection = getSection(labeled.label, options);
    heading = lineSection && labeled.text === '' ? lineSection : heading;
    const section = lineSection ?? heading;
    const isHeading = lines.length > 1 && labeled.label && labeled.text === '';
    const lineText = isHeading ? labeled.label : line;
    // "Drinks - cola" is cola, but "Frozen - peas" needs its label.
    const label = hasAmounts && labeled.text ? labeled.label?.toLowerCase() : null;
    const isAisle = GROUP_HEADINGS.has(label) && !isModifier(label);
    const itemsText = lineSection || isAisle ? labeled.text : lineText;
    const skipReason = isChecked ? 'checked' : isHeading && 'heading';
    const parts = readsDates ? splitDatedParts(itemsText, options) : [{ text: itemsText }];
    return parts.flatMap((part) =>
      (hasAmounts ? splitPhrases(part.text, options) : [part.text])
        .filter(Boolean)
        .map((phrase) => ({
          ...parseItemText(phrase, options),
          ...part.due,
          ...(section && { section }),
          ...(skipReason && { isSkipped: true, skipReason }),
        })),
    );
  });
}
