import { splitHeadWords } from '../catalog/splitHeadWords.js';
import { createWordSet } from '../itemText/matchWords.js';
import { isPlural } from '../plurals.js';

/*
 * A line without a unit does not say what its number counts. "eggs $4" is the price of a pack, and
 * "12 eggs" counts the pieces in one, so their product would be a wrong figure. Where that is not
 * certain, as with "avocados $1" and "3 avocados", the price is that of each.
 */

/** A count from this up is of pieces, whatever the product. */
const MIN_PIECE_COUNT = 6;

/** Products that are counted by the piece but never sold loose. */
const PACKAGED_NOUNS = createWordSet(`
  battery batteries diaper diapers egg eggs nappy nappies tortilla tortillas wrap wraps
`);

function getHeadNoun(name) {
  return splitHeadWords(name).at(-1) ?? '';
}

function hasLargeCount({ quantity, unit }) {
  return unit === null && quantity >= MIN_PIECE_COUNT;
}

/** Returns whether `item` counts pieces, as "6 rolls", "3 eggs" and "1 egg" do, but not "eggs". */
function countsPieces({ name, quantity, unit, hasAmount }) {
  if (unit !== null) {
    return false;
  }
  const noun = getHeadNoun(name);
  const hasCount = quantity !== 1 || (Boolean(hasAmount) && !isPlural(noun));
  return hasLargeCount({ quantity, unit }) || (hasCount && PACKAGED_NOUNS.has(noun));
}

/** Returns whether `pricedLine` has the price of a pack, and `item` counts the pieces of that pack. */
export function isPackPriceForPieces(pricedLine, item) {
  if (pricedLine.unit !== null || hasLargeCount(pricedLine)) {
    return false;
  }
  const noun = getHeadNoun(pricedLine.name);
  if (pricedLine.quantity === 1) {
    return countsPieces(item) && (isPlural(noun) || PACKAGED_NOUNS.has(noun));
  }
  // The quantity of "2 eggs $4" counts packs, so only a large `item.quantity` counts pieces.
  return hasLargeCount(item) && PACKAGED_NOUNS.has(noun);
}

/** Returns whether a price that is typed with a plural `name` alone covers all pieces of `amount`. */
export function isPricedAsPack(name, { quantity, unit }) {
  return isPlural(getHeadNoun(name)) && countsPieces({ name, quantity, unit });
}
