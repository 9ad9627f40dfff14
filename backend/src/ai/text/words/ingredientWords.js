import { createPhraseSet, createWordSet } from './createWordSet.js';

/** The size of an item or of a measure. These words move to the note. */
export const SIZE_WORDS = createWordSet(`
  large medium small big little jumbo huge tiny extra-large x-large xl lg med sm smallish largish
  medium-size medium-sized medium-large medium-small small-medium large-size large-sized good-size
  good-sized bite-size bite-sized thick thin thick-cut thin-cut thumb-sized thumb-size
`);

/** Adjectives of a measure. These words occur only before a unit. */
export const MEASURE_ADJECTIVES = createWordSet(`
  heaping heaped level rounded scant generous good full packed loosely firmly lightly tightly very
  extra healthy hefty whole
`);

/** Preparation participles. These words move to the note. */
export const PREPARATION_WORDS = createWordSet(`
  beaten boned broken bruised chilled chopped cleaned cooked cooled cored cracked crumbled crushed
  cubed cut de-seeded de-veined deboned defrosted deseeded destemmed deveined diced dissolved
  divided drained filleted fresh-ground fresh-grated fresh-squeezed grated halved hulled husked
  juiced julienned leveled levelled melted milled minced packed pared peeled picked pounded pressed
  pureed puréed quartered rinsed scalded scored scraped scrubbed seeded segmented separated shaved
  shelled shredded shucked sieved sifted skinned sliced slivered smashed snipped soaked softened
  spooned squeezed steamed stemmed stoned strained thawed toasted torn trimmed warmed washed whisked
  zested room-temperature hard-boiled soft-boiled julienne lukewarm pulverized reconstituted stirred
  tied
`);

export const PREPARATION_ADVERBS = createWordSet(`
  coarsely diagonally finely firmly freshly gently lightly loosely roughly slightly thickly thinly
  tightly very well just
`);

/**
 * After a name these are a preparation, and before it they identify the product: "pitted olives".
 */
export const PRODUCT_STATE_WORDS = createWordSet(
  `blanched boiled boiling flaked mashed pitted split`,
);

/** Words that describe a product and are not one: "boneless, skinless chicken", "eggs, brown". */
export const DESCRIPTOR_WORDS = createWordSet(`
  baby black blue bone-in boneless brown canned cheap clean coarse cold creamy crisp crunchy crusty
  dark decaf diet dried dry extra fat-free fine firm flat free-range fresh frozen full-fat
  gluten-free golden good good-quality green grey ground hard heavy high-quality hot lean light long
  low-fat low-sodium lukewarm meaty mild mini mixed natural new nice non-fat nonfat organic pink
  plain plump pure purple raw red regular ripe roasted salted seedless semi-skimmed sharp short
  skimmed skin-on skinless smoked smooth soft sour spicy stale strong sugar-free sweet sweetened
  tart tender tinned unbleached uncooked unpeeled unsalted unsweetened unwaxed vegan warm white
  whole wild yellow young
`);

/** After a name, these phrases start its note: "oil for frying". */
export const NOTE_PREFIXES = createPhraseSet(`
  for, to taste, to serve, to garnish, to decorate, to finish, to dust, to coat, to cover, to thin,
  to make, to top, to glaze, to drizzle, to sprinkle, to grease, to season, to fry, to yield,
  as needed, as required, as desired, as necessary, as a, as garnish, if, such as, like, plus,
  preferably, ideally, optional, about, approximately, approx, at room temperature,
  room temperature, or to, or more, or as, or less, or other, or another, or any, or similar, e.g,
  eg, i.e, see, mixed with, stirred together, combined with, of your choice, of choice, but,
  weighing
`);

/** After a comma, these words start a note and not another item: "1 lemon, juice only". */
export const COMMA_NOTE_PREFIXES = createWordSet(`
  about any approx approximately around as at available additional but depending out each either
  enough from ideally if in including into left less more no not of on only optional or over per
  plus preferably such to unless until use very when which with without
`);

export const INSTRUCTION_VERBS = createWordSet(`reserve save discard remove keep`);

/** These words start a note, and also the name of a product: "no sugar yogurt". */
export const QUALIFIER_PREFIXES = createWordSet(`no on over very out less`);

/** Words that join the parts of an instruction, and that are rare in names. */
export const PHRASE_LINK_WORDS = createWordSet(`
  and or with without in into at from to of for the a until then if as
`);

/** A text after a comma that contains one of these words is a note: "shrimp, shells removed". */
export const COMMA_NOTE_WORDS = createWordSet(`
  attached discarded intact kept lengthwise crosswise on off only optional removed reserved
  separately taste temperature thick total weight part parts per each into until preferred bone
  inches heaped grade made size
`);

/** These phrases start a note that can contain its own enumeration: "such as cod, hake or bass". */
export const EXAMPLE_PREFIXES = createPhraseSet(
  `such as, like, preferably, ideally, e.g, eg, for example, or, either`,
);

export const APPROXIMATION_PHRASES = createPhraseSet(`
  about, approximately, approx, around, roughly, at least, up to, optional, a few, few, several,
  some, some more, more, a little, a bit of, a lot of, lots of, plenty of, another, a good,
  like
`);

/** The words of "finely grated zest and juice of", which precede the fruit's name. */
export const FRUIT_PART_WORDS = createWordSet(`juice zest rind peel seeds leaves stems`);

export const NOTE_PREPOSITIONS = createWordSet(`or with without in into on at from to`);

/** Pairs that are two items, even when the catalog has them as one name. */
export const SEPARATE_ITEM_PAIRS = createPhraseSet(`salt and pepper, oil and vinegar`);

/** Nouns that name a product together with the food before them: "mango chutney". */
export const COMPOUND_HEAD_WORDS = createWordSet(`
  bar bars bread broth burgers butter cake cakes candy chips chutney cookies crackers cream crisps
  crumbs curry dip dough dressing extract fillet fillets filling flakes flour gravy jam jelly juice
  leaves liqueur marmalade mix muffins noodles oil paste pesto pie pizza powder pudding puree relish
  rolls salad salsa salt sandwich sauce sausage sausages seasoning seeds smoothie soda soup spread
  steak steaks stew stock sugar syrup tart tea vinegar water wine wraps yoghurt yogurt
`);

/**
 * Nouns that are rarely an item by themselves, and so complete the preceding name: "hoisin sauce".
 */
export const DEPENDENT_HEAD_WORDS = createWordSet(`
  sauce mix filling seasoning paste powder extract dip dressing flakes crumbs leaves seeds spread
  bag bags box boxes bottle bottles holder case cover cleaner spray brush rack set kit filter
  filters refill refills pan pot dish bowl bowls tray knife stand cable charger
`);

/** Nouns that follow one of their hyponyms: "pecorino cheese", "udon noodles". */
export const HYPERNYM_WORDS = createWordSet(`
  apples beans beer bread cereal cheese lettuce mushroom mushrooms noodle noodles pasta pepper
  peppers potatoes rice sausage tea tomatoes vinegar wine
`);
