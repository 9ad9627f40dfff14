import { createPhraseSet, createWordSet } from './createWordSet.js';

export const INGREDIENT_HEADINGS = createPhraseSet(`
  ingredients, ingredient list, ingredients list, the ingredients, what you need, what youll need,
  you will need, youll need, what you will need, zutaten, ingrédients, ingredientes, ingredienti
`);

/** Headings of the recipe sections that contain no items. */
export const METHOD_HEADINGS = createPhraseSet(`
  directions, instructions, method, steps, preparation, procedure, process, how to make it,
  how to make, cooking instructions, notes, note, recipe notes, tips, nutrition, nutrition facts,
  equipment, special equipment, variations, storage, comments, reviews, contribution, contributors,
  zubereitung, préparation, preparación, preparazione
`);

/** A line that starts with one of these, followed by a colon or a number, is not an item. */
export const METADATA_LABELS = createPhraseSet(`
  prep, prep time, preparation time, cook, cook time, cooking time, bake time, baking time,
  total time, active time, additional time, rest time, resting time, chill time, wait time, time,
  ready in, serves, servings, serving size, portions, yield, yields, makes, calories, difficulty,
  course, cuisine, author, source, rating, tags, step, total, subtotal, budget, date, subject, from,
  to, sent, updated, published
`);

/** Buttons and labels that are copied with a recipe page. */
export const PAGE_CONTROL_LABELS = createPhraseSet(`
  jump to recipe, print, print recipe, pin recipe, save, save recipe, share, rate, advertisement,
  us customary, metric, us customary metric, cook mode, add to shopping list, scale, units, optional
`);

/** Headings that cannot be items. */
export const AISLE_HEADINGS = createPhraseSet(`
  produce, bakery, deli, dairy, frozen, pantry, household, personal care, pharmacy, baby, pets,
  hardware, garden, office, electronics, clothing, travel, other, misc, miscellaneous, dry goods,
  canned goods, frozen foods, dairy and eggs, meat and seafood, meat and fish, fruit and veg,
  fruits and vegetables, fruit and vegetables, cleaning, baking, fridge, freezer
`);

/** Headings that can also be item names. */
export const GROUP_HEADINGS = createPhraseSet(`
  meat, meats, seafood, fish, fruit, fruits, veg, veggies, vegetables, spices, snacks, drinks,
  beverages, alcohol, toiletries, clothes, documents, condiments, party, breakfast, lunch, dinner,
  dessert, sauce, dough, filling, topping, toppings, marinade, dressing, garnish, crust, frosting,
  icing, glaze, batter, base
`);

/** A first line made only of these words is a title. */
export const TITLE_WORDS = createWordSet(`
  a and the my our for to of this new blank fresh next do dos buy get pack bring need needed things
  stuff items list lists checklist shopping shop grocery groceries supermarket market store run
  packing supplies errands todo to-do todos tasks chores weekly monthly daily big week weeks weekend
  today todays tomorrow tonight party birthday bbq picnic camping beach trip holiday vacation
  christmas thanksgiving dinner lunch meal plan prep monday tuesday wednesday thursday friday
  saturday sunday january february march april may june july august september october november
  december costco walmart target aldi lidl tesco kroger sainsburys asda ikea einkaufsliste
  einkaufszettel einkauf boodschappen boodschappenlijst lista liste de la della compra compras
  courses spesa zakupy список покупок
`);

/** Verbs that start a method step. */
export const COOKING_VERBS = createWordSet(`
  add allow arrange assemble bake baste beat blanch blend boil bring broil brown brush carve check
  chill chop coat combine continue cook cool cover crack cream crush cut deglaze dice dip discard
  dissolve divide drain drizzle drop dust enjoy fill finish flip fold form fry garnish grate grease
  grill grind heat keep knead ladle lay layer leave let line lower make marinate mash melt microwave
  mince mix pat peel place poach pour preheat prepare press put reduce refrigerate remove repeat
  reserve rest return rinse roast roll rub saute sauté scoop sear season serve set shake shape shred
  sift simmer slice soak spoon spread sprinkle squeeze start steam stir store strain stuff take
  taste throw toast top toss transfer trim turn use wait warm wash whip whisk wrap
`);

/**
 * Words that indicate that a cooking verb starts a sentence and not a name such as "roast beef".
 */
export const STEP_WORDS = createWordSet(`
  the until into together over onto well oven minutes minute min mins hours hour degrees bowl pan
  pot skillet everything all it them aside immediately thoroughly gently
`);

/** Words that start a method step before its verb: "In a large bowl, whisk". */
export const STEP_PREFIXES = createWordSet(`
  in meanwhile once when after while then next now finally first using if gently slowly carefully
`);

export const COLUMN_HEADERS = {
  name: createPhraseSet(`
  item, items, item name, name, product, product name, ingredient, ingredients, description,
  article, food, task, what
`),
  quantity: createPhraseSet(`quantity, qty, amount, count, how many, number`),
  unit: createPhraseSet(`unit, units, measure, uom`),
  price: createPhraseSet(`price, unit price, price each, price per unit, cost, unit cost`),
  totalPrice: createPhraseSet(`total, total price, total cost, line total, subtotal`),
  note: createPhraseSet(`note, notes, comment, comments, details, brand, size`),
  ignored: createPhraseSet(
    `category, aisle, section, store, done, bought, checked, status, id, no`,
  ),
};
