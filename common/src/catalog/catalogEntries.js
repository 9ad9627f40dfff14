import { CATALOG_DATA } from './data/index.js';
import { foldName, splitStems } from './foldName.js';
import { createLazyGetter } from './memoize.js';

const TIER_POPULARITY = { staple: 1, common: 0.5, occasional: 0.2 };

/** The fraction by which popularity decreases from a tier's first name to its last. */
const TIER_DECAY = 0.2;

const LAST_LATIN_CODE_POINT = 0x024f;

function splitEmoji(text) {
  const hasEmoji = text.charCodeAt(text.length - 1) > LAST_LATIN_CODE_POINT;
  if (!hasEmoji) {
    return { name: text, emoji: null };
  }
  const separatorIndex = text.lastIndexOf(' ');
  return { name: text.slice(0, separatorIndex), emoji: text.slice(separatorIndex + 1) };
}

function parseTier(categoryId, tier, tierText) {
  const texts = tierText.trim().split(/,\s*/);
  return texts.map((text, index) => {
    const { name, emoji } = splitEmoji(text);
    const popularity = TIER_POPULARITY[tier] * (1 - (TIER_DECAY * index) / texts.length);
    return { id: foldName(name), name, categoryId, popularity, emoji };
  });
}

/**
 * Returns every catalog entry as `{ id, name, categoryId, popularity, emoji }`, in aisle order.
 * `id` is the folded name, and `popularity` is in (0, 1].
 */
export const getCatalogEntries = createLazyGetter(() =>
  Object.entries(CATALOG_DATA).flatMap(([categoryId, tiers]) =>
    Object.entries(tiers).flatMap(([tier, tierText]) => parseTier(categoryId, tier, tierText)),
  ),
);

export const getEntriesById = createLazyGetter(
  () => new Map(getCatalogEntries().map((entry) => [entry.id, entry])),
);

const getMaxWordCountsByStem = createLazyGetter(() => {
  const wordCounts = new Map();
  for (const stems of getCatalogEntries().map(({ id }) => id.split(' '))) {
    wordCounts.set(stems[0], Math.max(stems.length, wordCounts.get(stems[0]) ?? 0));
  }
  return wordCounts;
});

/** Returns the word count of the longest catalog name that starts with `word`, or 0. */
export function getMaxNameWordCount(word = '') {
  return getMaxWordCountsByStem().get(splitStems(word)[0]) ?? 0;
}

/** Returns the entry for `name`, ignoring accents, case, punctuation and plurals, or null. */
export function findCatalogEntry(name) {
  return getEntriesById().get(foldName(name)) ?? null;
}
