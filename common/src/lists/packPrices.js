import { splitHeadWords } from '../catalog/splitHeadWords.js';
import { createWordSet } from '../itemText/matchWords.js';
import { isPlural } from '../plurals.js';

/*
 * A line without a unit does not say what its number counts. "eggs $4" is the price of a pack, and
 * "3 eggs" counts the pieces in one, so their product would be a wrong figure.
 */

/** A count from this up is of pieces, whatever the product. */
const MIN_PIECE_COUNT = 6;

/** Plurals whose pieces are too small to count, so that "2 chips" is 2 packs. */
const BULK_NOUNS = createWordSet(`
  almonds beans berries biscuits blackberries blueberries breadcrumbs cashews cheerios chickpeas
  chips cookies cornflakes crackers cranberries crisps croutons doritos flakes fries grapes greens
  lentils noodles nuts oats olives oreos peanuts peas pickles pretzels pringles raisins raspberries
  sardines seeds sprinkles strawberries sweets tissues walnuts wipes
`);

/** Products that are counted by the piece but never sold loose, so that "2 eggs $4" is 2 packs. */
const PACKAGED_NOUNS = createWordSet(`
  battery batteries diaper diapers egg eggs nappy nappies tortilla tortillas wrap wraps
`);

function getHeadNoun(name) {
  return splitHeadWords(name).at(-1) ?? '';
}

/** Returns whether the price of `line` is for a pack of several pieces, as in "apples $4". */
function hasMultipackPrice({ name, quantity, unit }) {
  if (unit !== null || quantity >= MIN_PIECE_COUNT) {
    return false;
  }
  const noun = getHeadNoun(name);
  return PACKAGED_NOUNS.has(noun) || (quantity === 1 && isPlural(noun));
}

/** Returns whether `item` counts pieces, as "3 eggs" and "1 egg" do, and "eggs" and "2 chips" do not. */
function countsPieces({ name, quantity, unit, hasAmount }) {
  if (unit !== null) {
    return false;
  }
  const noun = getHeadNoun(name);
  if (quantity === 1) {
    return Boolean(hasAmount) && !isPlural(noun);
  }
  return quantity >= MIN_PIECE_COUNT || !BULK_NOUNS.has(noun);
}

/** Returns whether `pricedLine` has the price of a pack, and `item` counts the pieces of that pack. */
export function isPackPriceForPieces(pricedLine, item) {
  const isSameAmount = item.quantity > 1 && item.quantity === pricedLine.quantity;
  return !isSameAmount && countsPieces(item) && hasMultipackPrice(pricedLine);
}

/** Returns whether a price that is typed with a plural `name` alone covers all pieces of `amount`. */
export function isPricedAsPack(name, { quantity, unit }) {
  return isPlural(getHeadNoun(name)) && countsPieces({ name, quantity, unit });
}
