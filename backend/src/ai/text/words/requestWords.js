import { createPhraseSet, createWordSet } from './createWordSet.js';

/* Phrases are in lower case and without apostrophes. */

/** Prefixes that contain no item and do not by themselves make a request. */
export const FILLER_PREFIXES = createPhraseSet(`
  please, pls, plz, hey, hi, hello, hey there, ok, okay, oh, um, uh, er, erm, hmm, so, and, also,
  then, yes, yeah, maybe, just, actually, alexa, siri, hey google, ok google, tallybag, hey honey,
  hi honey, babe, hun, btw, oh yeah, lets see, let me see, kindly, go ahead and, on your way home,
  on the way home, on your way back, on the way back, when you get a chance, if you can,
  while youre there, while youre out, can you, could you, would you, will you, can u, could u,
  can we, can i, can i have, could i have, could we, would you mind, lets, i think, i guess, i also,
  we also, i have to, we have to, i should, we should, i must, i gotta, i want you to,
  i need you to, id like you to, i would like you to, i need to, we need to, need to, i want to,
  we want to, i would like to, id like to, make sure to, make sure you, make sure, make sure that,
  be sure to, help me, do you mind, do you think you could, do you think you can, is it possible to,
  would it be possible to, is there any way you can, do me a favor and, do me a favour and,
  id like to have, i would like to have, i want to have, basically, you know, i mean, wait, wait no,
  oh wait, omg, oops, forgot, i forgot, almost forgot, one more thing, by the way, alright, all right
`);

/** Prefixes after which the rest of the sentence is a task. */
export const REMINDER_PREFIXES = createPhraseSet(`
  remind me to, remember to, dont forget to, do not forget to, dont let me forget to
`);

/** Prefixes after which the rest of the sentence names items. */
export const REQUEST_PREFIXES = createPhraseSet(`
  add, adding, put, put down, include, insert, append, write down, note down, jot down, buy, buy me,
  buy us, buying, get, get me, get us, getting, grab, grab me, grab us, grabbing, pick up,
  pick me up, picking up, fetch, order, reorder, purchase, bring, bring me, bring home, pack,
  restock, restock on, stock up on, need, i need, we need, ill need, well need, youll need, you need,
  you will need, we will need, i will need, we also need, i also need, we still need, i still need,
  i want, we want, id like, i would like, we could use, dont forget, do not forget, remember,
  out of, were out of, we are out of, im out of, i am out of, were almost out of,
  we are almost out of, we ran out of, i ran out of, weve run out of, we have run out of,
  running low on, were low on, we are low on, im low on, were running low on, we are running low on,
  im running low on, i am running low on, were running out of, we are running out of, we have no,
  theres no, there is no, no more, going to need, were going to need, we are going to need,
  im going to need, gonna need, were gonna need, im gonna need, dont let me forget, remind me about,
  be needing, ill be needing, well be needing, set a reminder to, set a reminder for,
  add a reminder to, add a reminder for,
  we dont have any, i dont have any, we havent got any, there arent any, there isnt any,
  we finished, i finished, we used up, i used up, used the last of, the last of
`);

/** Prefixes that also start names ("note pad"), and so match only when a list is mentioned. */
export const LIST_REQUEST_PREFIXES = createPhraseSet(`
  an item called, an item named, a new item called, the item, an entry for, a new entry for, enter,
  throw in, stick in, write, note, make a note, make a note of, make a note to, set a reminder,
  add a note, add a reminder, to get, to buy, to add, save, new item, a new item, go to, go into,
  go back to
`);

/** Verbs that start a request after unknown words: "Robin, if you go out, get milk". */
export const EMBEDDED_REQUEST_VERBS = createPhraseSet(`
  add, adding, put, putting, include, buy, get, grab, pick up, need, needs, want, wants, out of,
  low on, forget, the last of, store for, shop for, shops for, supermarket for
`);

/** After a name alone, only these verbs make a request: "Best Buy voucher" is an item. */
export const UNAMBIGUOUS_REQUEST_VERBS = createWordSet(`add need needs want wants`);

/** Words that address a listener, and that the catalog also has as items. */
export const VOCATIVE_WORDS = createWordSet(`computer honey phone baby`);

/** Verbs that are also items, and so match only as the first verb: "[pop] milk on the list". */
export const INSERTION_VERBS = createWordSet(`stick pop chuck throw toss place list slap jot`);

export const NEGATIONS = createWordSet(`dont doesnt didnt wont not no never`);

/** A sentence with one of these phrases names a product without requesting it. */
export const NEGATING_PHRASES = createPhraseSet(`
  dont need, dont get, dont buy, dont add, dont want, do not, no need, already, we have, i have,
  weve got, ive got, i got, i bought, we bought, love you, thank you
`);

/** After a name, these words start a subordinate clause: "bread [if they have it]". */
export const CLAUSE_PREFIXES = createWordSet(`
  i you we he she they when if because cause since so that which before after while is are was were
  has have will would should
`);

export const FILLER_SUFFIXES = createPhraseSet(`
  please, pls, plz, thanks, thank you, thx, too, as well, also, for me, for us, ok, okay, today,
  tonight, tomorrow, later, again, i think, if you can, on your way home, on the way home,
  on your way back, on the way back, from the store, from the shop, from the supermarket,
  at the store, at the shop, while youre there, while youre out, thats it, thats all, and, etc,
  on that, to that, on there, in there, is gone, is finished, has run out, would be great,
  would be nice, now, right now, thanks x, thanks xx, is running low, are running low, is low,
  will you, would you, soon, for next time, after work, after school, can you add it,
  can you add them, can you get some
`);

/** Phrases between the items and the name of a list: "milk [should go] on my list". */
export const LIST_FILLER_SUFFIXES = createPhraseSet(`
  is, are, added, is added, gets added, be added, to be added, needs to be added, need to be added,
  should be added, should go, should be, needs to go, included, put, written, down, at the top,
  at the bottom, at the end, to the top, to the bottom, to the end, as an item, as a new item,
  add it, add them, add that, put it, put them, put that, on it, to it, so, can you, could you,
  gets, goes, gets put
`);

/** Names of products that start like a request. */
export const PRODUCT_NAME_PREFIXES = createPhraseSet(`
  get well, pack of, order of, hi vis, just for men, special needs
`);

export const REMOVING_VERBS = createWordSet(`remove delete erase`);
export const ADDING_VERBS = createWordSet(`add put include write`);
export const LIST_NOUNS = createWordSet(`list lists checklist wishlist`);

/** Nouns that name a list only after a preposition. */
export const AMBIGUOUS_LIST_NOUNS = createWordSet(`
  groceries playlist cart basket order shopping todo todos to-do to-dos dos tasks reminders shop
`);

export const TASK_LIST_WORDS = createWordSet(`
  do dos to-do to-dos todo todos task tasks chore chores errand errands reminders
`);

export const LIST_EDITING_VERBS = createWordSet(`open reopen update edit`);

export const LIST_MANAGEMENT_VERBS = createWordSet(`
  do dos make create start open update begin set build see have edit buy get pack
`);

/** After the noun, these words continue the name of the list: "my list of gifts". */
export const LIST_NAME_PREFIXES = createWordSet(`of for called named titled in on from at that i`);

export const LIST_PREPOSITIONS = createWordSet(`to on onto in into under`);

/** In "at the top of my list", these words make "of" the preposition of the list. */
export const LIST_POSITION_WORDS = createWordSet(`top bottom end start beginning`);
export const DETERMINERS = createWordSet(`my the our a an this that your`);

/** In "update my list with milk", these phrases separate the list from its items. */
export const LIST_CONTENT_PREFIXES = createPhraseSet(`
  with, including, containing, to include, by adding, and add, add, and put, put, that has, needs,
  should have, should include, should also have, also needs, to have, to add, plus, have, include,
  needs to include, needs to have
`);

/** Verbs of requests that add no item to a list. */
export const NON_ADDING_VERBS = createWordSet(`
  remove delete erase clear cross cancel drop take show read tell what whats which is are do does
  did how
`);

/** After a removal, these phrases start an addition. */
export const ADDITION_PREFIXES = createPhraseSet(`and add, and put, then add, but add`);

/** Placeholders for an item name. */
export const PLACEHOLDER_PHRASES = createPhraseSet(`
  something, anything, stuff, it, this, that, these, those, them, item, items, thing, things, entry,
  one, new item, new items, new entry, this item, that item, these items, following,
  following items, something else, something new, one more item, one more thing, extra item,
  some things, new things, another, more, more item, more things, task, new task, list, new list,
  same, few things, everything, one more, a new one
`);

export const PERSONAL_PRONOUNS = createWordSet(`i im ive ill you youre youll youve we weve theyre`);

/** Words that occur in sentences, and only rarely in the names of items. */
export const SENTENCE_WORDS = createWordSet(`
  i id you u we he she they me him them it its is isnt are arent was were am be been has have had
  will wont would should could does doesnt dont didnt cant this these those there theres what whats
  how why when where who because
`);

/** With one of `SENTENCE_WORDS`, a second such word indicates that the text is English. */
export const GRAMMAR_WORDS = createWordSet(
  `the a an to at my your our that so not and for of in on`,
);

/** Whole messages that name no item. */
export const CONVERSATIONAL_PHRASES = createPhraseSet(`
  thanks, thank you, thanks a lot, thanks so much, many thanks, thx, ty, cheers, sure, sure thing,
  no, nope, yep, no problem, np, great, cool, perfect, sounds good, got it, done, lol, haha, bye,
  good morning, good night, morning, sorry, x, xx, xxx, xoxo, enjoy, anything else, media omitted,
  image omitted, will do, on it, on my way, its ok, its fine, me too, see ya, not sure, all,
  running late, how many, how much, which one, what kind, everyone, guys, mom, mum, dad, love, dear
`);

/** Phrases that separate two spoken items. */
export const CONNECTOR_PHRASES = createPhraseSet(`
  and, and also, and then, and maybe, oh and, also, then, as well as, along with, and get, and add,
  and buy, and i need, and we need, i need, we need, i also need, we also need, i need to get,
  we need to get, i need to buy, we need to buy, comma
`);

export const HESITATION_WORDS = createWordSet(`um umm uh uhm er erm hmm`);
