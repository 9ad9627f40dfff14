import { getProductKey } from '../normalizeName.js';
import { describeLine } from './describeLine.js';
import { describeName } from './describeName.js';
import { getReceiptLineKey } from './receiptWords.js';
import { scoreLine } from './scoreLine.js';

const NO_MATCH = { name: null, confidence: 0 };
const MIN_SCORE = 0.55;
// Of two names that fit, the one that accounts for more of the line wins, and then a checked one.
const COVERAGE_BONUS = 0.4;
const CHECKED_BONUS = 0.06;
const MIN_RANK_MARGIN = 0.01;
// An item takes a further line only if that fits about as well as its best one.
const MAX_SCORE_GAP = 0.1;

function findCorrection(line, names, corrections) {
  const correctedName = corrections.get(getReceiptLineKey(line.text));
  if (correctedName === undefined) {
    return undefined;
  }
  const productKey = correctedName === null ? null : getProductKey(correctedName);
  const name = names.find((candidate) => getProductKey(candidate) === productKey);
  return name === undefined ? NO_MATCH : { name, confidence: 1 };
}

/** Returns each name that fits each line without a match, the best fit first. */
function listCandidates(lines, matches, { names, checkedNames }) {
  const items = [...new Set(names)].map((name) => ({ name, description: describeName(name) }));
  const candidates = lines.flatMap(({ text }, lineIndex) => {
    if (matches[lineIndex]) {
      return [];
    }
    const line = describeLine(text);
    return items.flatMap(({ name, description }) => {
      const { score, coverage } = scoreLine(line, description);
      const checkedBonus = checkedNames.includes(name) ? CHECKED_BONUS : 0;
      const rank = score + coverage * COVERAGE_BONUS + checkedBonus;
      return score >= MIN_SCORE ? [{ lineIndex, name, score, rank }] : [];
    });
  });
  return candidates.sort((first, second) => second.rank - first.rank);
}

/**
 * Returns `{ name, confidence }` for each of the receipt's `lines`. `name` is one of `names`, or
 * null if none fits or two fit equally. Several lines can have the same name.
 *
 * `checkedNames` are preferred among names that fit alike. `corrections` maps the
 * `getReceiptLineKey` of a line to the name that the user chose for it, or to null for none.
 */
export function matchReceiptLines(
  lines,
  names,
  { checkedNames = [], corrections = new Map() } = {},
) {
  const matches = lines.map((line) => findCorrection(line, names, corrections));
  const candidates = listCandidates(lines, matches, { names, checkedNames });
  const bestScores = new Map();
  const isAvailable = ({ name, score }) => score >= (bestScores.get(name) ?? 0) - MAX_SCORE_GAP;

  for (const candidate of candidates) {
    const { lineIndex, name, score, rank } = candidate;
    if (matches[lineIndex] || !isAvailable(candidate)) {
      continue;
    }
    const isAmbiguous = candidates.some(
      (other) =>
        other.lineIndex === lineIndex &&
        other.rank > rank - MIN_RANK_MARGIN &&
        isAvailable(other) &&
        getProductKey(other.name) !== getProductKey(name),
    );
    matches[lineIndex] = isAmbiguous ? NO_MATCH : { name, confidence: score };
    if (!isAmbiguous && !bestScores.has(name)) {
      bestScores.set(name, score);
    }
  }
  return matches.map((match) => match ?? NO_MATCH);
}
