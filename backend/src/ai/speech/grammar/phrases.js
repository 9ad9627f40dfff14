import { listFrequentUnits, parsePhraseList } from '@tallybag/common';

// Phrases around item names that only the grammar needs, in descending order of frequency.

/** Phrases that precede a request prefix. */
export const FILLER_PREFIXES = parsePhraseList(`
  please, can you, could you, okay, let's, i think, we should, oh, so, i should, i have to,
  we have to, i want to, would you, make sure to, hey
`);

export const REQUEST_SUFFIXES = parsePhraseList(`
  to my list, to the list, please, to my shopping list, to the shopping list, to my grocery list,
  to the grocery list, on my list, on the list, on my shopping list, on the shopping list,
  to my packing list, as well, thanks, thank you, that's it, that's all
`);

export const MODIFIERS = parsePhraseList(`
  large, small, fresh, frozen, organic, big, red, green, white, black, whole, brown, blue, yellow,
  medium, dried, canned, sliced, ripe, plain, new, spare, extra, low fat, gluten free, sugar free,
  unsalted, smoked, ground, chopped, grated, vegan, diet, mini
`);

export const NUMBER_SUFFIXES = parsePhraseList(`
  hundred, five, and a half, point five, hundred and, fifty, two, four, one, three, six, seven,
  eight, nine, point, dozen, thousand
`);

/** A quantity of 1 is rare for these units, so their singulars would cause false matches. */
const PLURAL_ONLY_UNITS = ['gram', 'milligram', 'milliliter', 'ounce'];
const singularUnits = listFrequentUnits()
  .map((unit) => unit.spokenSingular)
  .filter((word) => !PLURAL_ONLY_UNITS.includes(word));

// "Six pack" and "feet" precede a name as units do, but are not stored as units.
export const SINGULAR_UNITS = [...singularUnits, 'six pack'];
export const PLURAL_UNITS = [...listFrequentUnits().map((unit) => unit.spokenPlural), 'feet'];

export const PURPOSE_PHRASES = parsePhraseList(`
  for dinner, for the party, for the kids, for lunch, for breakfast, for tomorrow, for the trip,
  for tonight, for the weekend, from the store
`);

export const PRICE_PREFIXES = parsePhraseList('for, at');
export const PRICE_SUFFIXES = parsePhraseList('each, a pound, per pound, a kilo, per kilo');
export const MINOR_CURRENCIES = parsePhraseList('cents, pence');

const DIGITS = parsePhraseList('five, nine, two, one, three, four, six, eight, seven');
const TEENS = parsePhraseList(`
  ten, twelve, fifteen, eleven, fourteen, thirteen, sixteen, eighteen, nineteen, seventeen
`);
const TENS = parsePhraseList('twenty, fifty, thirty, forty, ninety, sixty, seventy, eighty');
const COMPOUND_NUMBERS = DIGITS.flatMap((digit) => TENS.map((tens) => `${tens} ${digit}`));

export const MAJOR_AMOUNTS = [...DIGITS, ...TEENS, ...TENS, 'a', 'a hundred', ...COMPOUND_NUMBERS];
export const MINOR_AMOUNTS = [
  ...new Set(['fifty', 'ninety nine', ...TENS, ...COMPOUND_NUMBERS, ...TEENS]),
];

/**
 * Frequent words of spoken English. Without them, wording that the grammar lacks is decoded as item
 * names, which also take phones from the adjacent real names. Negations are omitted: a false one
 * would deselect an item.
 */
export const FUNCTION_WORDS = parsePhraseList(`
  i, you, the, to, a, it, that, of, we, in, is, have, me, with, for, this, do, can, like, just, so,
  but, on, was, get, there, what, they, be, know, think, if, my, all, are, one, some, or, got,
  about, would, want, go, out, up, yes, make, at, from, little, could, give, take, let, us, too,
  any, will, should, really, lot, bit, kind, them, those, these, good, need, much, many, few, other,
  maybe, actually, only
`);

export const HESITATION_WORDS = parsePhraseList('um, uh');
