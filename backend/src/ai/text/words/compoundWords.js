import { createWordSet } from '@tallybag/common';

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
