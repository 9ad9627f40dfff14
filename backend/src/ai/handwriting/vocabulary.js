import { listFrequentUnits } from '@tallybag/common';
import { foldLetters } from './alphabet.js';

function parseWordList(text) {
  return text.trim().split(/\s+/);
}

/** Returns the runs of letters in `text`, with case and accents folded. */
export function findWords(text) {
  return foldLetters(text).match(/[a-z]+/g) ?? [];
}

const SINGLE_WORD_UNIT_SPELLINGS = listFrequentUnits()
  .flatMap(({ spellings }) => spellings)
  .filter((spelling) => /^[a-z]+$/.test(spelling));

/** The words that can follow the number of an amount. */
export const UNIT_WORDS = [...new Set(['x', 'each', ...SINGLE_WORD_UNIT_SPELLINGS])];

// WordNet has only nouns, verbs, adjectives and adverbs, and the lexicon omits its shortest ones.
export const FUNCTION_WORDS = parseWordList(`
  a about after all an and any are at be before by do for from go her his i if in into is it me
  my no non not of off on or our out per s some than that the their them this to up us we with
  without you your am pm dr mr mrs tv
`);

/** A row that consists of these words is a title, a date or a total. */
export const TITLE_WORDS = parseWordList(`
  list lists checklist to do todo things stuff items item task tasks notes note reminders
  my our the for of this next weekly monthly daily week weekend today tomorrow date page
  monday tuesday wednesday thursday friday saturday sunday january february march april may
  june july august september october november december total subtotal price qty quantity
  other others misc miscellaneous
`);

/** Title words too, except on a tasks list, where "buy groceries" is a task. */
export const SHOPPING_TITLE_WORDS = parseWordList(`
  shopping grocery groceries packing buy get pack bring need needed needs ingredients errands
  budget store market supermarket extras essentials
`);

export const COMMON_TITLE_WORDS = parseWordList(
  'shopping grocery groceries packing things to buy list',
);

/** A row that consists of these words is either a section heading or a generic item name. */
export const SECTION_WORDS = parseWordList(`
  and produce fruit fruits vegetable vegetables veg veggies bakery deli meat meats seafood dairy
  frozen pantry canned dry goods food foods spices condiments snacks beverage beverages drinks
  household cleaning supplies personal care toiletries pharmacy medicines baby pets hardware
  garden party office electronics technology clothes clothing accessories documents
  breakfast lunch dinner kitchen bathroom home work
`);
