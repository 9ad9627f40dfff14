import Fuse from 'fuse.js';

import { findCatalogEntry, getCatalogEntries } from './catalogEntries.js';
import { foldName, splitWords, stemWord } from './foldName.js';
import { getCategoryWeight } from './listTypeWeights.js';
import { createLazyGetter, memoizeByIdentity } from './memoize.js';

const DEFAULT_LIMIT = 5;
const NO_OWN_ITEMS = [];

const MATCH_WEIGHTS = { wholeName: 20, wholeFirstWord: 5, firstWordPrefix: 4, laterWord: 1 };

const MIN_CORRECTION_LENGTH = 3;
/** fuse.js splits a longer pattern into chunks, each of which costs a full search. */
const MAX_CORRECTION_LENGTH = 32;
const MAX_LENGTH_DIFFERENCE = 2;
const FUSE_OPTIONS = { keys: ['text'], threshold: 0.4, distance: 30, includeScore: true };
/** How far popularity can outweigh a fuse.js score, which runs from 0 (exact) to 1. */
const CORRECTION_POPULARITY_WEIGHT = 0.15;

/** `text` starts each word with a space, so that one `includes` call finds a word prefix. */
function createSearchText(name) {
  return ` ${splitWords(name).join(' ')}`;
}

export const getCatalogRecords = createLazyGetter(() =>
  getCatalogEntries().map((entry) => ({
    id: entry.id,
    text: createSearchText(entry.name),
    item: entry,
  })),
);

const getOwnRecords = memoizeByIdentity((ownItems) =>
  ownItems.map((item) => ({ id: foldName(item.name), text: createSearchText(item.name), item })),
);

function findPrefixMatches(records, words) {
  return words.reduce((candidates, word) => {
    const prefix = ` ${word}`;
    return candidates.filter((record) => record.text.includes(prefix));
  }, records);
}

/** Falls back to stems, so that "strawberry jams" and "blueberry" find the other number. */
function findMatches(records, words) {
  const queryId = words.map(stemWord).join(' ');
  const matches = findPrefixMatches(records, words);
  const sameNameMatches = records.filter((record) => record.id === queryId);
  return [...sameNameMatches, ...matches];
}

function getMatchWeight(record, { id, text }) {
  if (record.id === id) {
    return MATCH_WEIGHTS.wholeName;
  }
  if (!record.text.startsWith(text)) {
    return MATCH_WEIGHTS.laterWord;
  }
  const isWholeWord = record.text[text.length] === ' ';
  return isWholeWord ? MATCH_WEIGHTS.wholeFirstWord : MATCH_WEIGHTS.firstWordPrefix;
}

function sortByScore(values, getScore) {
  return values
    .map((value) => ({ value, score: getScore(value) }))
    .sort((first, second) => second.score - first.score)
    .map(({ value }) => value);
}

function getCatalogScore({ item }, listType) {
  return item.popularity * getCategoryWeight(listType, item.categoryId);
}

/** Returns the first `limit` distinct names, own items before catalog entries. */
function createSuggestions(ownRecords, catalogRecords, limit) {
  const suggestionsById = new Map();
  for (const [index, { id, item }] of [...ownRecords, ...catalogRecords].entries()) {
    if (suggestionsById.size >= limit) {
      break;
    }
    if (!suggestionsById.has(id)) {
      suggestionsById.set(id, {
        name: item.name,
        categoryId: item.categoryId,
        emoji: findCatalogEntry(item.name)?.emoji ?? null,
        ownItem: index < ownRecords.length ? item : null,
      });
    }
  }
  return [...suggestionsById.values()];
}

/**
 * Returns `[{ name, categoryId, emoji, ownItem }]` for names in which each word of `query` starts
 * a word: `ownItems` by use count, then the catalog by popularity for `listType`.
 * The index of `ownItems` is cached by identity, so pass the same array on every keystroke.
 */
export function suggestItems(
  query,
  { listType = 'shopping', ownItems = NO_OWN_ITEMS, limit = DEFAULT_LIMIT } = {},
) {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const queryRecord = { id: foldName(query), text: createSearchText(query) };
  const ownMatches = sortByScore(
    findMatches(getOwnRecords(ownItems), words),
    (record) => getMatchWeight(record, queryRecord) * (record.item.useCount + 1),
  );
  const catalogMatches = sortByScore(
    findMatches(getCatalogRecords(), words),
    (record) => getMatchWeight(record, queryRecord) * getCatalogScore(record, listType),
  );
  return createSuggestions(ownMatches, catalogMatches, limit);
}

function searchFuzzy(records, text) {
  const candidates = records.filter(
    (record) => record.text.length >= text.length - MAX_LENGTH_DIFFERENCE,
  );
  return new Fuse(candidates, FUSE_OPTIONS).search(text.trim());
}

/** Returns suggestions for a misspelled `query`, as `suggestItems` does. Debounce calls to it. */
export function suggestCorrections(
  query,
  { listType = 'shopping', ownItems = NO_OWN_ITEMS, limit = DEFAULT_LIMIT } = {},
) {
  const text = createSearchText(query);
  const queryLength = text.trim().length;
  if (queryLength < MIN_CORRECTION_LENGTH || queryLength > MAX_CORRECTION_LENGTH) {
    return [];
  }
  const ownResults = searchFuzzy(getOwnRecords(ownItems), text);
  const catalogResults = sortByScore(
    searchFuzzy(getCatalogRecords(), text),
    ({ item, score }) => CORRECTION_POPULARITY_WEIGHT * getCatalogScore(item, listType) - score,
  );
  return createSuggestions(
    ownResults.map(({ item }) => item),
    catalogResults.map(({ item }) => item),
    limit,
  );
}
