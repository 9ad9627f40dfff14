import { createPhraseSet, createWordSet, joinPatterns } from '@tallybag/common';

/* Phrases are in lower case and without apostrophes. */

/** Prefixes that contain no item and do not by themselves make a request. */
export const FILLER_PREFIXES = createPhraseSet(`
  please, pls, plz, hey, hi, hello, ok, okay, oh, ooh, um, uh, hmm, so, and, also, but, then, yes,
  yeah, maybe, just, only, actually, alexa, siri, hey/hi/ok google/honey/there, babe, btw,
  by the way, ps, kindly, on your/the way home/back, while youre there, if you can, if not,
  can/could/would/will you/u/we/i/someone/everyone, do/would you mind, lets,
  i think/guess/mean/meant/forgot, i/we should/must, i/we have/need/want to, i want/need you to,
  id like to, id like you to, i would like to, id like to have, need/got/try to, ive/weve got to,
  gotta, make/be sure to, make sure you, make sure, wait, wait no, no wait, oops, one more thing,
  first, finally, after that, sorry, forgot to say, plus, like, do not forget to
`);

/** Verbs that request items, also after other words: "if you go out get milk". */
export const REQUEST_VERBS = createPhraseSet(`
  add, adding, put, putting, include, buy, buying, get, getting, grab, grabbing, pick/picking up,
  need, needs, want, wants, craving, out of, low/short on, dont forget, forgot, nice/good to have,
  store/shop/shops/out/asked/asking/calls/same for, would/hed/shed/wed/theyd like/love, the last of,
  could do with, should/must/could/to/please/do/someone/somebody bring, should/please pack, could use,
  to/by costco/walmart/target/aldi/lidl/tesco/kroger/sainsburys/asda for, to the pharmacy for
`);

/** Other prefixes after which the rest of the sentence names items. */
export const REQUEST_PREFIXES = createPhraseSet(`
  put/write/note/jot down, find, insert, fetch, order, reorder, purchase, bring, bring home, pack,
  restock, stock up on, id like/love, can/could/may i have, ill have/take, do not forget,
  dont let me forget, gimme, make/brew/pour/give me, brew a, remember, we have no, theres no,
  there is no, no more, all thats left is, we/i dont have, we havent got, there arent/isnt any,
  we/i finished, we/i used up, make that/it, remind me to/about, append, pick me up, make us
`);

/** Verbs that also start names ("note pad"), and so request items only when a list is named. */
export const LIST_VERBS = createPhraseSet(`
  enter, throw in, stick, pop, place, list, write, note, make/add a note, set a reminder,
  make a note of/to, save, to get/buy/add/include/have, with, including, should have/include, have,
  throw, chuck, containing, that has, the item, an item called, a new item called, an entry for
`);

/** Prefixes of items that are not to be bought. So is a negation before one of REQUEST_VERBS. */
export const DECLINING_PREFIXES = createPhraseSet(`
  dont bring/pack/order, do not bring/pack/order, no need for, dont bother with/getting/packing,
  dont worry about, never mind, nevermind, forget, forget about, scratch, scrap, skip, cancel,
  remove, delete, cross/take off, leave out, hold off on, we/i have/got/bought/found, weve/ive got,
  i picked up, already/still have/got/bought/packed, have/got enough, have/theres plenty of,
  theres still, there is still, were good/fine/ok on/for, got, bought, found, we should have, erase
`);

/** The items after one of these labels or headings are not to be bought. */
export const DECLINING_LABEL = joinPatterns('i', {
  inStock: /^(?:we |i )?(?:already|still have|have|got)\b(?! to )/,
  notNeeded: /^(?:we |i )?don['’]?t (?:need|get|buy)\b|^not needed$/,
  done: /^(?:\d+ )?(?:done|bought|packed|completed|checked|crossed.off)(?: items?)?$/,
});

/** Phrases after a name that decline it: "eggs - already have". */
export const DECLINING_SUFFIX =
  /(?:[ (,:–—-]+(?:(?:we |i )?already (?:have|got|bought|packed)(?: (?:some|it|them|one|this|that|these|those|enough|plenty))?|(?:we|i) (?:have|got) (?:some|it|them|enough|plenty)|(?:is |are )?(?:not|no longer) needed)\)?|(?<!,.{1,40}) (?:is|are) (?:fine|ok|sorted)| [(–—-] ?(?:done|bought|packed|(?:got|have)(?: it| some| them)?)\)?)[.!]*$/i;

/** Phrases after a name that request it. */
export const REQUEST_SUFFIXES = createPhraseSet(`
  please, pls, plz, ran out, would be great/nice/good/lovely/amazing
`);

export const FILLER_SUFFIXES = createPhraseSet(`
  thanks, thank you, thx, ty, too, as well, also, for me/us, ok, okay, later, earlier, again,
  i think, if you can, on your/the/ur way, on your/the/ur way home/back, yesterday, already,
  from/at the store/shop/supermarket, while youre there/out, thats it/all, and, etc,
  on/to there/that/it, now, right now, x, xx, will you, soon, instead, though, tho, then,
  after all/work/school, left, anymore, lol, period, full stop
`);

/** Phrases between the items and the name of a list: "milk [should go] on my list". */
export const LIST_FILLER_SUFFIXES = createPhraseSet(`
  is, are, added, be, to be, needs/need to be/go, should be/go, included, put, written, down,
  as an item, add/put it/them/that, so, can/could you, gets, goes, as a new item
`);

/** The start of a time or a purpose, which is no item: "before dinner", "make soup". */
export const OCCASION =
  /^(?:before|after|during|for|at|on|by|make(?! up)|cook|bake|next|this week\w*|to(?:day|night|morrow)) /i;

/** Names of products that start like a request. */
export const PRODUCT_NAME_PREFIXES = createPhraseSet(`
  get well, pack of/and, order of, hi vis, just for men, special needs, best buy, forget me
`);

/** Verbs of requests that name a list and add no item to it. */
export const NON_ADDING_VERBS = createWordSet(`
  clear cross drop take show read tell what whats which is are do does did how make create start
  open begin set build update edit go
`);

/** Matches words that stand for an item and do not name one. */
export const PLACEHOLDER =
  /^(?:(?:an?|the|this|that|these|those|some|few|couple|one|more|new|another|extra|following|my|of|list) )*(?:something(?: else| new)?|anything.*|everything|stuff|it|this|that|these|those|them|items?|things?|entry|ones?|few|couple|sec|minute|moment|chance|following|another|more|task|list|bits|some|any|both|loads|plenty|enough|lots|what|\d+ (?:kids|people|adults|guests))$/;

export const PERSONAL_PRONOUNS = createWordSet(`
  i im ive ill you youre youll youve u ur we weve theyre he she hes shes
`);

/** Words that occur in sentences, and only rarely in the names of items. */
export const SENTENCE_WORDS = createWordSet(`
  i id you we they me him them it its is isnt are arent was were am be been has have had will wont
  would should could does doesnt dont didnt cant this these those there theres thats what whats how
  why when where who because if
`);

/** A text that starts with one of these and names no product is a greeting or a reply. */
export const SMALL_TALK_PREFIXES = createPhraseSet(`
  hi, hey, hello, hiya, dear, morning, evening, good morning/afternoon/evening/night/luck, thanks,
  thank, many thanks, thx, ty, ta, cheers, sure, no problem/worries, nope, yep, yes, yeah, ok, okay,
  np, great, cool, perfect, sounds good, got it, lol, haha, bye, sorry, xx, xxx, xoxo, enjoy,
  anything else, will do, on my way, see you/ya, love, luv, lots of love, best/kind wishes/regards,
  regards, drive safe, take care, talk soon, running late, k, omw, please, um, uh, oh, actually,
  delivered, hope, nothing, have a good, have fun
`);

/** Phrases that separate two spoken items. */
export const CONNECTOR_PHRASES = createPhraseSet(`
  and, and maybe, oh and/yeah, also, then, as well as, along with, i/we need, i/we also need, comma,
  with some, with a little, with a bit of, what else, finally
`);
