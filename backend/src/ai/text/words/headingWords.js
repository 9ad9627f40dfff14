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
  notes, note, recipe notes, tips, nutrition, nutrition facts, nutrition per serving, contribution,
  contributors, equipment, special equipment, variations, storage, comments, reviews, related recipes
`);

/** A line that starts with one of these, followed by a colon or a number, is not an item. */
export const METADATA_LABELS = createPhraseSet(`
  prep, cook, prep/preparation/cook/cooking/bake/baking/total/active/additional/rest/chill time,
  resting time, ready in, serves, servings, serving size, portions, yield, yields, makes, calories,
  difficulty, course, cuisine, author, source, rating, tags, step, total, subtotal, amount due,
  grand/sub/order/estimated total, budget, date, subject, from, to, cc, sent, updated, published,
  title, category, categories, keywords, description, nutritional info, tax, sales tax, vat, tip,
  delivery, delivery/service fee, shipping, discount, savings, guests, balance, created, estimated
`);

/** Menus and buttons that are copied with a web page. */
export const PAGE_LABELS = createPhraseSet(`
  jump/skip/add to, print, save, share, rate, print/pin/save/original recipe, ad, advertisement,
  us customary, metric, cook mode, prevent/keep your/the screen, add/select/deselect/accept all,
  add/get/shop ingredients, scale, optional, home, menu, search, recipes, about/contact/follow us,
  about, log in, sign in/up, login, subscribe, newsletter, my account, terms of, cookie policy,
  accept cookies, careers, follow for, local offers, leave a comment/reply, you may/might also,
  pin it, units, contact, cookie settings, link in bio, read more, back to top, keep screen
`);

/** A first line made only of these words is a title. */
export const TITLE_WORDS = createWordSet(`
  a and the i we my our for to of this new fresh next do buy get pack bring need needed things stuff
  items list lists checklist shopping shop grocery groceries supermarket market store run packing
  supplies budget todo to-do todos dos tasks chores daily weekly monthly big week weeks weekend
  tomorrow tonight party bbq picnic camping beach trip vacation christmas thanksgiving dinner lunch
  meal plan prep january february march april may june july august september october november
  december errands costco walmart target aldi lidl tesco kroger sainsburys asda ikea home depot
  lowes potluck einkaufsliste einkaufszettel einkauf boodschappen boodschappenlijst lista liste de
  della la compra compras courses spesa zakupy список покупок
`);

export const COOKING_VERBS = createWordSet(`
  add allow arrange assemble bake beat blanch blend boil bring broil brown brush check chill chop
  coat combine cook cool cover crack cream crush cut dice dip discard dissolve divide drain drizzle
  drop dust enjoy fill finish flip fold form fry garnish grate grease grill grind heat keep knead
  lay layer leave let line lower make marinate mash melt microwave mince mix pat peel place poach
  pour preheat prepare press put reduce refrigerate remove repeat return rinse roast roll rub saute
  sauté scoop sear season serve set shake shape shred sift simmer slice soak spoon spread sprinkle
  squeeze start steam stir strain take taste toast top toss transfer trim turn use warm wash whisk
  baste carve continue deglaze ladle reserve rest store stuff throw wait whip wrap
`);

/** With one of these, a cooking verb starts a sentence and not a name such as "roast beef". */
export const STEP_WORDS = createWordSet(`
  the until into together over onto well oven minutes minute min mins hours hour degrees bowl pan
  pot skillet everything all it them aside immediately thoroughly gently
`);
