import { parsePhraseList } from '@tallybag/common';

// The other phrases that surround item names, in descending order of frequency.

/** Words that come before an opening phrase. */
export const INTRODUCTIONS = parsePhraseList(`
  please, can you, could you, okay, let's, i think, we should, oh, so, i should, i have to,
  we have to, i want to, would you, make sure to, hey
`);

export const CLOSING_PHRASES = parsePhraseList(`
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

export const SINGULAR_UNITS = parsePhraseList(`
  bottle, bag, pack, box, can, pound, loaf, gallon, jar, bunch, kilo, liter, carton, packet, pair,
  pint, tin, roll, tub, head, bar, cup, tube, case, quart, block, stick, piece, kilogram, slice,
  six pack, tablespoon, teaspoon
`);

export const PLURAL_UNITS = parsePhraseList(`
  pounds, bottles, cans, grams, bags, packs, liters, kilos, boxes, cups, ounces, jars, loaves,
  gallons, cartons, packets, pairs, pints, tins, rolls, bunches, kilograms, milliliters, slices,
  bars, tubs, heads, tubes, cases, quarts, sticks, pieces, cloves, tablespoons, teaspoons, meters,
  feet
`);

export const PURPOSE_PHRASES = parsePhraseList(`
  for dinner, for the party, for the kids, for lunch, for breakfast, for tomorrow, for the trip,
  for tonight, for the weekend, from the store
`);

export const HESITATIONS = parsePhraseList('um, uh');
