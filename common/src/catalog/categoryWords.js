import { splitStems } from './foldName.js';
import { createLazyGetter } from './memoize.js';

const WORD_LISTS = {
  /** Words that start a qualifier: the head noun of "tuna in oil" precedes "in". */
  prepositions: 'for with without in from at to on or',

  /** Words that follow a verb, and rarely the first word of a product name. */
  verbComplements: `the a an my our your his her their some all new up out off away back down over
    to for with about at`,

  /** Verbs that always start a task. */
  taskVerbs: `activate add apply arrange ask assemble attend bake bathe build call cancel change
    check choose claim clean collect compare complete confirm contact create decide declutter
    decorate defrost deliver discuss do donate download edit email empty enroll find finish fix fold
    follow give go hang help hire inspect install invite join learn listen look make meet mend move
    mow organise organize pay pick plan practice practise prepare put read register remember remind
    remove renew replace reply reschedule research reserve respond return review revise schedule see
    sell send sharpen sort start study submit sweep take talk tell text tidy unload unpack update
    upgrade upload verify visit wash write`,

  /** Verbs that also start product names, such as "water" in "water plants" and "water filter". */
  ambiguousVerbs: `back book brush charge clear close cook cut drive drop dust feed figure file fill
    hoover iron load lock mail mop open order pack paint phone plant play polish post prep print
    prune rake repair ring run scan scrub service set ship shop shovel sign test throw train trim
    turn vacuum walk watch water weed wipe work wrap`,

  /** Head nouns that name a container, a portion or a collection, and imply no category. */
  genericNouns: `accessories assortment bottles bunch chunks covers cubes devices equipment
    essentials extra gear halves heads holders items kits large leaves medium packets packs parts
    pieces products refills replacements sets slices small sprigs stalks stuff supplies systems
    things units wedges`,

  frozenModifiers: 'frozen',
  cannedModifiers: 'canned tinned jarred pickled instant condensed stewed',
  containerNouns: 'can tin jar',
  driedModifiers: 'dried dry dehydrated',
  groundModifiers: 'ground powdered granulated',
  herbs: `basil chervil chile chili chilli chives cilantro coriander dill fennel garlic ginger herbs
    lemongrass marjoram mint oregano parsley pepper rosemary sage tarragon thyme turmeric`,
  pets: `aquarium bird budgie canine cat dog doggy feline ferret gerbil hamster horse kitten kitty
    parrot pet pup puppy reptile`,
  infants: 'baby infant toddler newborn diaper nappy nursing teething crib stroller',
  celebrations: 'party birthday wedding christmas xmas halloween easter anniversary gift',
  gardens: 'garden gardening lawn patio yard',
};

/** Returns the word lists of the category rules, each as a set of stems. */
export const getCategoryWords = createLazyGetter(() =>
  Object.fromEntries(
    Object.entries(WORD_LISTS).map(([listName, words]) => [listName, new Set(splitStems(words))]),
  ),
);
