import { getCatalogEntries } from '../catalog/catalogEntries.js';
import { createLazyGetter } from '../catalog/memoize.js';
import { calculateLineTotal } from '../money/totals.js';
import { getProductKey } from '../normalizeName.js';
import { formatLineName } from './formatLineName.js';
import { isFeeText } from './isFeeText.js';
import { matchReceiptLines } from './matchReceiptLines.js';
import { getReceiptLineKey } from './receiptWords.js';

// A match below this confidence is a guess from a brand or from part of the name.
const MIN_RELIABLE_CONFIDENCE = 0.8;
// Among hundreds of names, a brand often resembles a product by chance.
const MIN_NAMING_CONFIDENCE = 0.87;
const FREQUENT_NAME_COUNT = 500;

const getName = ({ name }) => name;

const getFrequentNames = createLazyGetter(() =>
  getCatalogEntries()
    .filter(({ categoryId }) => categoryId !== 'tasks')
    .sort((first, second) => second.popularity - first.popularity)
    .slice(0, FREQUENT_NAME_COUNT)
    .map(getName),
);

/** Returns a Map from each of `lines` that confidently matches one of `names` to that name. */
function findNames(lines, names) {
  const matches = matchReceiptLines(lines, names);
  const namesByLine = new Map();
  for (const [index, { name, confidence }] of matches.entries()) {
    if (confidence >= MIN_NAMING_CONFIDENCE) {
      namesByLine.set(lines[index], name);
    }
  }
  return namesByLine;
}

/** Returns a function that names one of `lines`: as corrected, bought before, cataloged or printed. */
function createLineNamer(lines, { boughtNames, corrections }) {
  const ownNames = findNames(lines, boughtNames);
  const unknownLines = lines.filter((line) => !ownNames.has(line));
  const catalogNames = findNames(unknownLines, getFrequentNames());
  return (line) =>
    corrections.get(getReceiptLineKey(line.text)) ??
    ownNames.get(line) ??
    catalogNames.get(line) ??
    formatLineName(line.text);
}

/** A product can have several rows. Checked ones come first, then the one with the line's price. */
function selectTarget(line, name, targets, usedTargets) {
  const productKey = getProductKey(name);
  const productTargets = targets.filter(({ normalizedName }) => normalizedName === productKey);
  const checkedTargets = productTargets.filter(({ checked }) => checked);
  const candidates = checkedTargets.length > 0 ? checkedTargets : productTargets;
  return (
    candidates.find((target) => calculateLineTotal(target) === line.amountMinor) ??
    candidates.find((target) => !usedTargets.has(target)) ??
    candidates[0]
  );
}

/**
 * Returns the receipt's `lines`, each with the `targetId` of one of `targets`, the shop's items, or
 * null, and with the `name` under which it is saved, which is null for an unreadable line.
 * `isFee` marks a fee or a deposit that the user has neither listed nor corrected.
 * `boughtNames` name unplanned lines in the user's words. `corrections` are for `matchReceiptLines`.
 */
export function assignReceiptLines(lines, { targets, boughtNames = [], corrections = new Map() }) {
  const matches = matchReceiptLines(lines, targets.map(getName), {
    checkedNames: targets.filter(({ checked }) => checked).map(getName),
    corrections,
  });
  const unmatchedLines = lines.filter((_, index) => matches[index].name === null);
  const nameLine = createLineNamer(unmatchedLines, { boughtNames, corrections });
  const usedTargets = new Set();
  return lines.map((line, index) => {
    const match = matches[index];
    const isCorrected = corrections.has(getReceiptLineKey(line.text));
    if (match.name === null && !isCorrected && isFeeText(line.text)) {
      return { ...line, name: formatLineName(line.text), targetId: null, isFee: true };
    }
    const name = match.name ?? nameLine(line);
    const target = name === null ? undefined : selectTarget(line, name, targets, usedTargets);
    usedTargets.add(target);
    const isUnreliable = target !== undefined && match.confidence < MIN_RELIABLE_CONFIDENCE;
    return {
      ...line,
      name: target?.name ?? name,
      targetId: target?.id ?? null,
      isDoubtful: Boolean(line.isDoubtful) || isUnreliable || name === null,
    };
  });
}
