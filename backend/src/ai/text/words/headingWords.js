import { createPhraseSet, createWordSet } from '@tallybag/common';

export const INGREDIENT_HEADINGS = createPhraseSet(`
  ingredients, what you need, what youll need, you will need, youll need, what you will need
`);

export const METHOD_HEADINGS = createPhraseSet(`
  directions, instructions, method, steps, preparation, procedure, process, how to make it,
  how to make, cooking instructions, zubereitung, préparation, preparación, preparazione
`);

/** Headings of the other parts of a recipe, whose lines can look like items. */
export const APPENDIX_HEADINGS = createPhraseSet(`
  notes, note, recipe notes, tips, nutrition, nutrition facts, nutrition per serving, equipment,
  special equipment, variations, storage, comments, reviews, contribution, contributors,
  related recipes
`);

/** A line that starts with one of these, followed by a colon or a number, is not an item. */
export const METADATA_LABELS = createPhraseSet(`
  prep, prep time, preparation time, cook, cook time, cooking time, bake time, total time,
  active time, additional time, rest time, chill time, ready in, serves, servings, serving size,
  portions, yield, yields, makes, calories, difficulty, course, cuisine, author, source, rating,
  tags, step, total, subtotal, grand total, budget, date, subject, from, to, cc, sent, updated,
  published, created, title, category, categories, keywords, description, nutritional info, tax,
  sales tax, vat, tip, delivery, delivery fee, service fee, shipping, discount, savings,
  baking time, resting time, guests, sub total, order total, estimated total, balance, amount due
`);

/** Menus and buttons that are copied with a web page. */
export const PAGE_LABELS = createPhraseSet(`
  jump to, skip to, print, print recipe, pin recipe, pin it, save, save recipe, share, rate, ad,
  advertisement, us customary, metric, cook mode, prevent your screen, keep screen, keep the screen,
  add to, add all, add ingredients to, get ingredients, shop ingredients, select all, deselect all,
  original recipe, scale, units, optional, home, menu, search, recipes, about, about us, contact,
  contact us, log in, login, sign in, sign up, subscribe, newsletter, my account, terms of,
  cookie policy, cookie settings, accept cookies, accept all, careers, follow us, follow for,
  local offers, link in bio, read more, leave a comment, leave a reply, you may also,
  you might also, back to top
`);

/** A first line made only of these words is a title. */
export const TITLE_WORDS = createWordSet(`
  a and the i we my our for to of this new blank fresh next do dos buy get pack bring need needed
  things stuff items list lists checklist shopping shop grocery groceries supermarket market store
  run packing supplies budget errands todo to-do todos tasks chores weekly monthly daily big week
  weeks weekend today todays tomorrow tonight party birthday bbq picnic camping beach trip holiday
  vacation christmas thanksgiving dinner lunch meal plan prep monday tuesday wednesday thursday
  friday saturday sunday january february march april may june july august september october
  november december costco walmart target aldi lidl tesco kroger sainsburys asda ikea home depot
  lowes einkaufsliste einkaufszettel einkauf boodschappen boodschappenlijst lista liste de la della
  compra compras courses spesa zakupy список покупок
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

/** With one of these, a cooking verb starts a sentence and not a name such as "roast beef". */
export const STEP_WORDS = createWordSet(`
  the until into together over onto well oven minutes minute min mins hours hour degrees bowl pan
  pot skillet everything all it them aside immediately thoroughly gently
`);
