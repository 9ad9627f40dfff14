import { listFrequentUnits, parsePhraseList } from '@tallybag/common';

// The other phrases that surround item names, in descending order of frequency.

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

export const HESITATION_WORDS = parsePhraseList('um, uh');
