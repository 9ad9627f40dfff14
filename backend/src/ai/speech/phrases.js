// What people say around item names. Each list is ordered from most to least frequent.

export function splitPhrases(text) {
  return text.trim().split(/,\s*/);
}

export const OPENING_PHRASES = splitPhrases(`
  add, we need, i need, buy, get, also, don't forget, pick up, put, need, i want, grab, pack, bring,
  we're out of, maybe, then, i need to buy, we need to buy, i need to get, we need to get,
  we are out of, i'm out of, we also need, i also need, remember, don't forget to buy,
  don't forget to get, don't forget to pack, remember to buy, remember to get, remember to pack,
  remind me to buy, remind me to get, we're running low on, we're low on, we ran out of,
  i would like, i'd like, i need to pack, order, plus, include
`);

/** Words that come before an opening phrase. */
export const INTRODUCTIONS = splitPhrases(`
  please, can you, could you, okay, let's, i think, we should, oh, so, i should, i have to,
  we have to, i want to, would you, make sure to, hey
`);

export const CLOSING_PHRASES = splitPhrases(`
  to my list, to the list, please, to my shopping list, to the shopping list, to my grocery list,
  to the grocery list, on my list, on the list, on my shopping list, on the shopping list,
  to my packing list, as well, thanks, thank you, that's it, that's all
`);

export const DETERMINERS = splitPhrases('a, some, the, an, more, my, some more, a new, another');

export const MODIFIERS = splitPhrases(`
  large, small, fresh, frozen, organic, big, red, green, white, black, whole, brown, blue, yellow,
  medium, dried, canned, sliced, ripe, plain, new, spare, extra, low fat, gluten free, sugar free,
  unsalted, smoked, ground, chopped, grated, vegan, diet, mini
`);

export const NUMBERS = splitPhrases(`
  two, three, one, four, six, five, ten, twelve, eight, a dozen, seven, nine, twenty, half a,
  a couple of, a few, five hundred, two hundred, half a dozen, two dozen, fifteen, one and a half,
  two and a half, two hundred and fifty, two hundred fifty, a hundred, one hundred, three hundred,
  four hundred, twenty four, thirty, fifty, eighteen, sixteen, eleven, fourteen, thirteen, forty,
  seventeen, nineteen, sixty, seventy, eighty, ninety, a quarter, seven hundred and fifty
`);

export const NUMBER_SUFFIXES = splitPhrases(`
  hundred, five, and a half, point five, hundred and, fifty, two, four, one, three, six, seven,
  eight, nine, point, dozen, thousand
`);

export const SINGULAR_UNITS = splitPhrases(`
  bottle, bag, pack, box, can, pound, loaf, gallon, jar, bunch, kilo, liter, carton, packet, pair,
  pint, tin, roll, tub, head, bar, cup, tube, case, quart, block, stick, piece, kilogram, slice,
  six pack, tablespoon, teaspoon
`);

export const PLURAL_UNITS = splitPhrases(`
  pounds, bottles, cans, grams, bags, packs, liters, kilos, boxes, cups, ounces, jars, loaves,
  gallons, cartons, packets, pairs, pints, tins, rolls, bunches, kilograms, milliliters, slices,
  bars, tubs, heads, tubes, cases, quarts, sticks, pieces, cloves, tablespoons, teaspoons, meters,
  feet
`);

export const PURPOSE_PHRASES = splitPhrases(`
  for dinner, for the party, for the kids, for lunch, for breakfast, for tomorrow, for the trip,
  for tonight, for the weekend, from the store
`);

export const HESITATIONS = splitPhrases('um, uh');
