import { findItemsByName, getProductKey, isSameSection } from '@tallybag/common';
import { useSuggestions } from './useSuggestions.js';

const MAX_MATCH_COUNT = 3;
const MAX_CHOICE_COUNT = 4;
const MAX_PREVIEW_COUNT = 20;

/**
 * Returns what the typed `entries` offer: `matches` among the list's `items`, open ones first,
 * `suggestedEntries` with the typed amount and price, and the `typedEntries` that need a preview.
 */
export function useQuickAddChoices(list, items, entries) {
  // A skipped entry is not being typed, so it has no matches and no completions.
  const entry = entries.length === 1 && !entries[0].isSkipped ? entries[0] : null;
  const suggestions = useSuggestions(list, entry?.name ?? '');
  if (!entry) {
    return { matches: [], suggestedEntries: [], typedEntries: entries.slice(0, MAX_PREVIEW_COUNT) };
  }

  const matches = findItemsByName(items, entry.name)
    .filter((item) => !entry.section || isSameSection(item.section, entry.section))
    .sort((first, second) => first.checked - second.checked)
    .slice(0, MAX_MATCH_COUNT);
  const hasDetails =
    entry.hasAmount || entry.unitPriceMinor !== null || entry.foreignPrice || entry.dueDate;
  const isPreviewed = hasDetails || matches.length + suggestions.length === 0;
  const offeredKeys = [
    ...matches.filter((item) => !item.checked).map((item) => item.normalizedName),
    isPreviewed && getProductKey(entry.name),
  ];
  const suggestedEntries = suggestions
    .filter(({ name }) => !offeredKeys.includes(getProductKey(name)))
    .slice(0, MAX_CHOICE_COUNT - matches.length - (isPreviewed ? 1 : 0))
    .map(({ name, categoryId }) => ({ ...entry, name, categoryId, source: 'suggestion' }));
  return { matches, suggestedEntries, typedEntries: isPreviewed ? entries : [] };
}
