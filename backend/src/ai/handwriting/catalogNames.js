import { getCatalogEntries, listInflectedForms } from '@tallybag/common';
import { distance } from 'fastest-levenshtein';
import { findWords } from './vocabulary.js';

const MAX_CANDIDATE_COUNT = 12;
// Relative to the length of the catalog name.
const MAX_EDIT_DISTANCE_RATIO = 0.5;
// The words between a row's marker or amount and its trailing amount.
const NAME_PATTERN = /(?<![\da-z])[a-z]{2,}(?: [a-z]{2,})*(?![a-z])/g;

let catalogNames;

function getCatalogNames() {
  catalogNames ??= new Set(getCatalogEntries().map(({ name }) => findWords(name).join(' ')));
  return catalogNames;
}

/** Returns the longest run of words in `text` as `{ name, index }`. */
export function findName(text) {
  const matches = [...text.matchAll(NAME_PATTERN)];
  const [match] = matches.sort((first, second) => second[0].length - first[0].length);
  return { name: match?.[0] ?? '', index: match?.index ?? 0 };
}

/** Returns whether `name` is in the catalog, in the singular or the plural. */
export function isCatalogName(name) {
  const words = name.split(' ');
  const lastWordForms = [words.at(-1), ...listInflectedForms(words.at(-1))];
  return lastWordForms.some((form) => getCatalogNames().has(words.with(-1, form).join(' ')));
}

/**
 * Returns `text` with its name replaced by each similar catalog name. The beam search misses these
 * when it prunes the correct word at a low-probability first letter.
 */
export function listCatalogCandidates(text) {
  const { name, index } = findName(text);
  const similarNames = [];
  for (const catalogName of getCatalogNames()) {
    const maxDistance = catalogName.length * MAX_EDIT_DISTANCE_RATIO;
    if (Math.abs(catalogName.length - name.length) <= maxDistance) {
      const editDistance = distance(name, catalogName);
      if (editDistance <= maxDistance) {
        similarNames.push({ catalogName, editDistance });
      }
    }
  }
  return similarNames
    .sort((first, second) => first.editDistance - second.editDistance)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ catalogName }) => text.slice(0, index) + catalogName + text.slice(index + name.length));
}
