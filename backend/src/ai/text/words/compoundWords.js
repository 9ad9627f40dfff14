import { createWordSet } from '@tallybag/common';

/** Nouns that name a product together with the food before them: "mango chutney". */
export const COMPOUND_HEAD_WORDS = createWordSet(`
  bar bars bread broth burgers butter cake cakes candy chips chutney cookies crackers cream crisps
  curry dough fillet fillets flour gravy jam jelly juice liqueur marmalade muffins noodles oil pesto
  pie pizza pudding puree relish rolls salad salsa salt sandwich sausage sausages smoothie soda soup
  steak steaks stew stock sugar syrup tart tea vinegar water wine wraps yoghurt yogurt
`);

/** Nouns that are rarely an item by themselves, and so complete any name: "hoisin sauce". */
export const DEPENDENT_HEAD_WORDS = createWordSet(`
  sauce mix filling seasoning paste powder extract dip dressing flakes crumbs leaves seeds spread
  bag bags box boxes bottle bottles holder case cover cleaner spray brush rack set kit filter
  filters refill refills pan pot dish bowl bowls tray knife stand cable charger
`);
