// What people say around item names. Each list is ordered from most to least frequent.

function splitPhrases(text) {
  return text.trim().split(/,\s*/);
}

export const OPENING_PHRASES = splitPhrases(`
  add, we need, i need, buy, get, also, please add, don't forget, pick up, put, i need to buy,
  we need to buy, i need to get, we need to get, can you add, we're out of, we are out of,
  i'm out of, we also need, i also need, i want, grab, pack, bring, remember, don't forget to buy,
  don't forget to get, don't forget to pack, remember to buy, remember to get, remember to pack,
  remind me to buy, remind me to get, could you add, we're running low on, we're low on,
  we ran out of, i would like, i'd like, let's get, please, okay, then, maybe, plus, oh
`);

export const CLOSING_PHRASES = splitPhrases(`
  to my list, to the list, please, to my shopping list, to the shopping list, to my grocery list,
  to the grocery list, on my list, on the list, on my shopping list, on the shopping list,
  to my packing list, as well, thanks, thank you, that's it, that's all
`);

export const DETERMINERS = splitPhrases('some, the, a, an, more, some more, my, a new, another');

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

export const HESITATIONS = splitPhrases('um, uh');

export const TASK_OPENING_PHRASES = splitPhrases(`
  i need to, remind me to, don't forget to, remember to, i have to, we need to, then, also, i should
`);

export const TASK_VERBS = splitPhrases(`
  call, pay, clean, book, pick up, buy, email, send, make, take, check, wash, go to, do, get, fix,
  schedule, finish, order, return, take out, drop off, water, walk, feed, write, cancel, renew,
  text, change, plan, prepare, read, print, pack, charge, visit, meet, cook, mow, vacuum, empty,
  update, review, submit, sign, find, ask, reply to, organize, replace, collect, confirm, tidy,
  fold, iron, mail, post, file, study, practice, bake, paint, repair, install, invite, bring,
  put away, set up, back up, fill, sort, sweep, move, start, wrap, lock, refill, talk to
`);

export const FUNCTION_WORDS = splitPhrases(`
  the, to, a, for, my, at, on, up, about, with, in, of, out, from, an, our, new, by, off, before,
  after, back, this, next, some, his, her, their, your
`);

export const TASK_NOUNS = splitPhrases(`
  mom, dentist, doctor, car, dog, rent, bill, bills, appointment, dad, kids, laundry, dishes, trash,
  bank, plants, kitchen, bathroom, report, tomorrow, today, tonight, house, cat, lawn, garage,
  school, work, dinner, lunch, meeting, tickets, flight, flights, hotel, insurance, taxes, package,
  parcel, prescription, groceries, birthday, electricity, phone, internet, gym, vet, plumber,
  landlord, grandma, grandpa, sister, brother, boss, friend, neighbor, teacher, electrician,
  library, post office, dry cleaning, haircut, homework, presentation, invoice, subscription,
  recycling, dishwasher, fridge, bedroom, living room, office, pharmacy, store, airport, party,
  emails, morning, afternoon, evening, weekend, week, monday, tuesday, wednesday, thursday, friday,
  saturday, sunday, o'clock, noon
`);
