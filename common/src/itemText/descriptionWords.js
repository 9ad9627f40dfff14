import { createPhraseSet, createWordSet, matchPhrase, splitNormalizedWords } from './matchWords.js';

const MAX_LOOKAHEAD_WORD_COUNT = 5;
/** The size of an item or of a measure. These words move to the note. */
export const SIZE_WORDS = createWordSet(`
  large medium small big little jumbo huge tiny extra-large x-large xl lg med sm smallish largish
  medium-size medium-sized medium-large medium-small small-medium large-size large-sized good-size
  good-sized bite-size bite-sized thick thin thick-cut thin-cut thumb-sized thumb-size
  heaping heaped rounded scant generous hefty
`);

/** Preparation participles. These words move to the note. */
export const PREPARATION_WORDS = createWordSet(`
  beaten boned broken chilled chopped cleaned cooked cooled cored cracked crumbled crushed cubed cut
  de-seeded de-veined defrosted deseeded deveined diced dissolved divided drained filleted julienne
  fresh-ground grated halved hulled husked juiced julienned leveled melted milled minced packed
  peeled picked pounded pureed puréed quartered rinsed scalded scraped scrubbed seeded segmented
  separated shaved shelled shredded shucked sieved sifted skinned sliced slivered smashed snipped
  soaked softened spooned squeezed steamed stemmed strained thawed toasted torn trimmed warmed
  washed whisked zested hard-boiled soft-boiled lukewarm pulverized reconstituted stirred tied stoned
  bruised deboned destemmed fresh-grated fresh-squeezed levelled pared pressed room-temperature
`);

export const PREPARATION_ADVERBS = createWordSet(`
  coarsely diagonally finely firmly freshly gently lightly loosely roughly slightly thickly thinly
  tightly very well just
`);

/** Words that describe a product and are not one: "boneless, skinless chicken", "eggs, brown". */
export const DESCRIPTOR_WORDS = createWordSet(`
  baby black blue bone-in boneless brown canned cheap clean coarse cold creamy crisp crunchy crusty
  dark decaf diet dried dry extra fat-free fine firm flat free-range fresh frozen full-fat
  gluten-free golden good good-quality green grey ground hard heavy hot lean light long low-fat
  low-sodium lukewarm mild mini mixed natural new nice non-fat nonfat organic pink plain pure purple
  raw red regular ripe roasted salted seedless semi-skimmed sharp short skimmed skin-on skinless
  smoked smooth soft sour spicy stale strong sugar-free sweet sweetened tart tender tinned
  unbleached uncooked unpeeled unsalted unsweetened unwaxed vegan warm white whole wild yellow young
  blanched boiled boiling flaked mashed pitted split high-quality meaty plump
`);

/** After a name, these phrases start its note: "oil for frying". */
const NOTE_PREFIXES = createPhraseSet(`
  for, to taste/serve/garnish/decorate/finish/dust/coat/cover/thin/make/top/glaze/drizzle,
  to sprinkle/grease/season/fry/yield, as needed/much/required/desired/necessary/a/garnish, which,
  if, such as, like, plus, preferably, ideally, optional, about, approximately, approx,
  at room temperature, room temperature, or to/more/as/less/other/another/any/similar, e.g, eg, i.e,
  see, mixed/combined with, stirred together, of your choice, of choice, but, weighing, not,
  instead of, rather than, no wait, actually, half/full/any/sale price
`);

/** Headings that cannot be items. */
export const AISLE_HEADINGS = createPhraseSet(`
  produce, bakery, deli, dairy, frozen, pantry, household, personal care, pharmacy, baby, pets,
  hardware, garden, office, electronics, clothing, travel, other, misc, miscellaneous,
  dry/canned goods, frozen foods, dairy and eggs, meat/fish and seafood, meat and fish,
  fruit/fruits and veg/vegetables, herbs and spices, snacks and sweets, beer wine and spirits,
  office and school, cleaning, baking, fridge, freezer, tasks, to do, today, tomorrow,
  this/next week, monday, tuesday, wednesday, thursday, friday, saturday, sunday
`);

/** With AISLE_HEADINGS, these include every built-in category's label. They can be items too. */
export const GROUP_HEADINGS = new Set([
  ...AISLE_HEADINGS,
  ...createWordSet(`
    meat meats seafood fish fruit fruits veg veggies vegetables spices snacks drinks beverages alcohol
    toiletries clothes documents tech food decorations supplies condiments party breakfast lunch dinner dessert
    protein treats sauce dough filling topping toppings marinade dressing garnish crust frosting icing glaze batter base
  `),
]);

export const PREPOSITIONS = createWordSet(`or with without in into on at from to`);
export const CONJUNCTIONS = createWordSet(`and or to then`);

export function startsNote(normalizedWords, index = 0) {
  return matchPhrase(normalizedWords, NOTE_PREFIXES, index) > 0;
}

export function isPreparation(word) {
  return PREPARATION_WORDS.has(word) || PREPARATION_ADVERBS.has(word);
}

export function isModifier(word) {
  return isPreparation(word) || SIZE_WORDS.has(word) || DESCRIPTOR_WORDS.has(word);
}

export function canBeNoun(word) {
  return !isModifier(word) && !CONJUNCTIONS.has(word);
}

/** Returns whether `text` only describes a product: "boneless", "peeled and diced". */
export function isModifierText(text) {
  const words = splitNormalizedWords(text);
  return words.some(isModifier) && !words.some(canBeNoun);
}

/** "Onion finely chopped" ends in a preparation, and "Italian peeled tomatoes" does not. */
export function startsPreparation(normalizedWords, index) {
  const nextWord = normalizedWords.slice(index, index + MAX_LOOKAHEAD_WORD_COUNT).find(canBeNoun);
  const isBeforeName = nextWord && !PREPOSITIONS.has(nextWord) && !startsNote([nextWord]);
  return isPreparation(normalizedWords[index]) && !isBeforeName;
}

/** Returns whether the word at `index`, before the noun, is a size or a preparation. */
export function isLeadingNoteWord(words, index) {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  // "Freshly ground" is a preparation, and "ground cumin" and "lightly salted butter" are products.
  if (word === 'ground') {
    return isPreparation(previousWord);
  }
  const isLinking = CONJUNCTIONS.has(word) || PREPARATION_ADVERBS.has(word) || word === 'extra';
  const mainWord = isLinking ? nextWord : word;
  return isPreparation(mainWord) || SIZE_WORDS.has(mainWord) || mainWord === 'ground';
}
