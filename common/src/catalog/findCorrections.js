import Fuse from 'fuse.js';

import { memoizeByIdentity } from './memoize.js';

const TRANSPOSITION_SCORE = 0.2;
export const MAX_SCORE_DIFFERENCE = 0.12;
export const FUSE_OPTIONS = { keys: ['text'], threshold: 0.4, distance: 30, includeScore: true };

/** Returns every substring of `text` that has `length` characters. */
function listNgrams(text, length) {
  return Array.from({ length: text.length - length + 1 }, (_, index) =>
    text.slice(index, index + length),
  );
}

/** Maps each character and each bigram to the indexes of the records whose text has it. */
const getNgramIndex = memoizeByIdentity((records) => {
  const indexesByNgram = new Map();
  records.forEach(({ text }, recordIndex) => {
    for (const ngram of new Set([...text.split(''), ...listNgrams(text, 2)])) {
      if (!indexesByNgram.has(ngram)) {
        indexesByNgram.set(ngram, []);
      }
      indexesByNgram.get(ngram).push(recordIndex);
    }
  });
  return indexesByNgram;
});

/** Returns, for each of `records`, how many of `ngrams` its text lacks. */
function countMissingNgrams(records, ngrams) {
  const indexesByNgram = getNgramIndex(records);
  const missingCounts = new Uint8Array(records.length).fill(ngrams.length);
  for (const ngram of ngrams) {
    for (const recordIndex of indexesByNgram.get(ngram) ?? []) {
      missingCounts[recordIndex] -= 1;
    }
  }
  return missingCounts;
}

/**
 * Returns, at index N, the records in which a match of `text` has at least N errors. One error
 * accounts for at most one missing character and two missing bigrams.
 */
function groupByMinErrorCount(records, text) {
  const characterCounts = countMissingNgrams(records, listNgrams(text, 1));
  const bigramCounts = countMissingNgrams(records, listNgrams(text, 2));
  const groups = Array.from({ length: text.length + 1 }, () => []);
  records.forEach((record, index) => {
    groups[Math.max(characterCounts[index], Math.ceil(bigramCounts[index] / 2))].push(record);
  });
  return groups;
}

/** Returns `text` with each pair of adjacent characters swapped in turn. */
function listTranspositions(text) {
  return Array.from(
    { length: text.length - 1 },
    (_, index) => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2),
  );
}

/** fuse.js counts a transposition as two errors, which is too many for a short word like "mlik". */
function findTransposedResults(records, text) {
  return listTranspositions(text).flatMap((transposedText) => {
    const prefix = ` ${transposedText}`;
    return (getNgramIndex(records).get(prefix.slice(0, 2)) ?? [])
      .filter((recordIndex) => records[recordIndex].text.includes(prefix))
      .map((recordIndex) => ({ item: records[recordIndex], score: TRANSPOSITION_SCORE }));
  });
}

function getMaxScore(results) {
  return results.reduce((best, { score }) => Math.min(best, score), 1) + MAX_SCORE_DIFFERENCE;
}

/**
 * Returns the `records` closest to `text` as `{ item: record, score }`, where a lower score is
 * closer. A record's `text` starts each word with a space. The result is that of a fuse.js search
 * of all records, but records that cannot reach its scores are never searched.
 */
export function findCorrections(records, text) {
  const transposedResults = findTransposedResults(records, text);
  let fuzzyResults = [];
  let maxScore = getMaxScore(transposedResults);
  for (const [minErrorCount, candidates] of groupByMinErrorCount(records, text).entries()) {
    // A fuse.js score is at least the share of errors in the pattern.
    if (minErrorCount / text.length > Math.min(maxScore, FUSE_OPTIONS.threshold)) {
      break;
    }
    fuzzyResults = fuzzyResults.concat(new Fuse(candidates, FUSE_OPTIONS).search(text));
    maxScore = Math.min(maxScore, getMaxScore(fuzzyResults));
  }

  const isClose = ({ score }) => score <= maxScore;
  const compareResults = (first, second) =>
    first.score - second.score || records.indexOf(first.item) - records.indexOf(second.item);
  return [
    ...transposedResults.filter(isClose),
    ...fuzzyResults.filter(isClose).sort(compareResults),
  ];
}
