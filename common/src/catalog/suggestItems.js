import { getListTraits } from '../listTraits.js';
import { findCatalogEntry, getCatalogEntries } from './catalogEntries.js';
import { findCorrections } from './findCorrections.js';
import { foldName, splitWords } from './foldName.js';
import { createLazyGetter, memoizeByIdentity } from './memoize.js';

const DEFAULT_LIMIT = 5;
const NO_OWN_ITEMS = [];

/** `wholeName` exceeds every ratio of popularity, so that a fully typed name ranks first. */
const MATCH_WEIGHTS = { wholeName: 1000, wholeFirstWord: 5, firstWordPrefix: 4, laterWord: 1 };

const MIN_CORRECTION_LENGTH = 3;
/** fuse.js splits a longer pattern into chunks, each of which needs a full search. */
const MAX_CORRECTION_LENGTH = 32;
/** The weight of popularity against a fuse.js score, which ranges from 0 (exact) to 1. */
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

// A change to one item gives a new array, whose other items keep their identity.
const getOwnRecord = memoizeByIdentity((item) => ({
  id: foldName(item.name),
  text: createSearchText(item.name),
  item,
}));
const getOwnRecords = memoizeByIdentity((ownItems) => ownItems.map(getOwnRecord));

function findPrefixMatches(records, words) {
  return words.reduce((candidates, word) => {
    const prefix = ` ${word}`;
    return candidates.filter((record) => record.text.includes(prefix));
  }, records);
}

/** Also compares the folded names, since "blueberry" is not a prefix of "blueberries". */
function findMatches(records, { id, words }) {
  const sameNameMatches = records.filter((record) => record.id === id);
  return [...sameNameMatches, ...findPrefixMatches(records, words)];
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
  const { categoryWeights } = getListTraits(listType);
  return item.popularity * (categoryWeights[item.categoryId] ?? categoryWeights.fallback);
}

function filterByListType(catalogRecords, listType) {
  return catalogRecords.filter((record) => getCatalogScore(record, listType) > 0);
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

/** Returns those of `items` in whose `name` each word of `query` starts a word, the same name first. */
export function findItemsByName(items, query) {
  const words = splitWords(query);
  const records =
    words.length > 0 ? findMatches(getOwnRecords(items), { id: foldName(query), words }) : [];
  return [...new Set(records)].map((record) => record.item);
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
  const parsedQuery = { id: foldName(query), text: createSearchText(query), words };
  const ownMatches = sortByScore(
    findMatches(getOwnRecords(ownItems), parsedQuery),
    (record) => getMatchWeight(record, parsedQuery) * (record.item.useCount + 1),
  );
  const catalogMatches = sortByScore(
    filterByListType(findMatches(getCatalogRecords(), parsedQuery), listType),
    (record) => getMatchWeight(record, parsedQuery) * getCatalogScore(record, listType),
  );
  return createSuggestions(ownMatches, catalogMatches, limit);
}

/** Returns suggestions for a misspelled `query`, as `suggestItems` does. Debounce calls to it. */
export function suggestCorrections(
  query,
  { listType = 'shopping', ownItems = NO_OWN_ITEMS, limit = DEFAULT_LIMIT } = {},
) {
  const text = splitWords(query).join(' ');
  if (text.length < MIN_CORRECTION_LENGTH || text.length > MAX_CORRECTION_LENGTH) {
    return [];
  }
  const ownResults = findCorrections(getOwnRecords(ownItems), text);
  const catalogResults = sortByScore(
    findCorrections(getCatalogRecords(), text),
    ({ item, score }) => CORRECTION_POPULARITY_WEIGHT * getCatalogScore(item, listType) - score,
  );
  return createSuggestions(
    ownResults.map(({ item }) => item),
    filterByListType(
      catalogResults.map(({ item }) => item),
      listType,
    ),
    limit,
  );
}
