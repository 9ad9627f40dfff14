import { distance } from 'fastest-levenshtein';
import { calculateReceiptDifference } from './calculateReceiptDifference.js';
import { getReceiptLineKey } from './receiptWords.js';

const MAX_MISREAD_RATIO = 0.3;
// Lines at the edge of a photo are cut off or misread, so an overlap need not match throughout.
const MIN_OVERLAP_MATCH_RATIO = 0.5;
const MAX_CANDIDATE_COUNT = 40;

function isSameText(first, second) {
  return distance(first, second) <= Math.max(first.length, second.length) * MAX_MISREAD_RATIO;
}

/** Returns a matrix of whether each of `upperLines` and each of `lowerLines` is the same line. */
function compareLines(upperLines, lowerLines) {
  const lowerKeys = lowerLines.map(({ text }) => getReceiptLineKey(text));
  return upperLines.map((upperLine, upperIndex) => {
    const upperKey = getReceiptLineKey(upperLine.text);
    // The upper photo can end between its last line and that line's discount.
    const isLast = upperIndex === upperLines.length - 1;
    return lowerLines.map(({ amountMinor }, lowerIndex) => {
      const isDiscounted = isLast && amountMinor < upperLine.amountMinor;
      const hasMatchingAmount = amountMinor === upperLine.amountMinor || isDiscounted;
      return hasMatchingAmount && isSameText(upperKey, lowerKeys[lowerIndex]);
    });
  });
}

/** Returns the indexes of the lower lines that match if `overlapCount` lines are in both photos. */
function listMatchingIndexes(matches, overlapCount) {
  const upperStart = matches.length - overlapCount;
  return [...Array(overlapCount).keys()].filter((index) => matches[upperStart + index]?.[index]);
}

/** Returns the ways to append `part` to `receipt`, the one with most matching lines first. */
function listJoins(receipt, part) {
  const matches = compareLines(receipt.lines, part.lines);
  const overlaps = part.lines
    .map((_, index) => ({ count: index + 1, indexes: listMatchingIndexes(matches, index + 1) }))
    .filter(({ count, indexes }) => indexes.length >= count * MIN_OVERLAP_MATCH_RATIO)
    .sort((first, second) => second.indexes.length - first.indexes.length);

  const joins = overlaps.flatMap(({ count, indexes }) => {
    // Each photo is best away from its edge, so the cut is first tried in the middle.
    const cutIndexes = new Set([indexes[Math.floor(indexes.length / 2)], ...indexes]);
    return [...cutIndexes].map((cutIndex) => ({
      lines: [
        ...receipt.lines.slice(0, receipt.lines.length - count + cutIndex),
        ...part.lines.slice(cutIndex),
      ],
      // A discount above the part's first line belongs to a line that the upper photo has.
      orderDiscountMinor:
        receipt.orderDiscountMinor + part.orderDiscountMinor - (part.leadingDiscountMinor ?? 0),
    }));
  });
  const concatenation = {
    lines: [...receipt.lines, ...part.lines],
    orderDiscountMinor: receipt.orderDiscountMinor + part.orderDiscountMinor,
  };
  // A photo that ends below the total already has everything that a later one repeats.
  const unchanged = receipt.totalMinor === null ? [] : [receipt];
  return [...joins.slice(0, MAX_CANDIDATE_COUNT), concatenation, ...unchanged].map((join) => ({
    ...(part.totalMinor === null ? receipt : part),
    ...join,
  }));
}

/**
 * Joins the /ai/parse-receipt results for the photos of one receipt, in order from its top, into
 * one such result. Lines that are in two photos count once. Where identical lines make the overlap
 * ambiguous, the join that adds up to the total is chosen.
 */
export function joinReceiptParts(parts) {
  const rejectedPart = parts.find(({ problem }) => ['refund', 'other_currency'].includes(problem));
  const receiptParts = parts.filter(({ problem }) => problem !== 'no_receipt');
  if (rejectedPart || receiptParts.length === 0) {
    return rejectedPart ?? parts[0];
  }

  // The photo with the total is the last one, in whichever order they were picked.
  const [firstPart, ...laterParts] = [
    ...receiptParts.filter(({ totalMinor }) => totalMinor === null),
    ...receiptParts.filter(({ totalMinor }) => totalMinor !== null),
  ];
  let candidates = [firstPart];
  for (const part of laterParts) {
    candidates = candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .flatMap((receipt) => listJoins(receipt, part));
  }
  const receipt = candidates.find((join) => calculateReceiptDifference(join) === 0);
  const findField = (field) => [firstPart, ...laterParts].find((part) => part[field])?.[field];
  return {
    ...(receipt ?? candidates[0]),
    merchant: findField('merchant') ?? null,
    date: findField('date') ?? null,
    leadingDiscountMinor: firstPart.leadingDiscountMinor ?? 0,
  };
}
