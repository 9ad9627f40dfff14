import { createPhraseSet, createWordSet, joinPatterns } from '@tallybag/common';

/* Phrases are in lower case and without apostrophes. */

/** Prefixes that contain no item and do not by themselves make a request. */
export const FILLER_PREFIXES = createPhraseSet(`
  please, pls, plz, hey, hi, hello, ok, okay, oh, ooh, um, uh, er, hmm, so, and, also, but, then,
  yes, yeah, maybe, just, only, actually, alexa, siri, hey google, ok google, hey honey, hi honey,
  babe, btw, ps, p.s, lets see, kindly, go ahead and, on your way home, on the way home,
  on your way back, if you can, if not, while youre there, can you, could you, would you, will you,
  can u, could u, can we, can i, could we, would you mind, do you mind, lets, i think, i guess,
  i have to, we have to, i should, we should, i must, i want you to, i need you to, id like you to,
  i would like you to, i need to, we need to, need to, i want to, i would like to, id like to,
  id like to have, make sure to, make sure you, make sure, be sure to, help me, wait, wait no, oops,
  i forgot, try to, one more thing, got to, ive got to, weve got to, gotta, i gotta, hey there,
  by the way, alright, basically, you know, i mean, can someone, can everyone, first, finally,
  after that, sorry, no wait, i meant, forgot to say, plus, like, nvm, do not forget to,
  dont let me forget to, set a reminder to, add a reminder to
`);

/** Verbs that request items, also after other words: "if you go out get milk". */
export const REQUEST_VERBS = createPhraseSet(`
  add, adding, put, putting, include, buy, buying, get, getting, grab, grabbing, pick up,
  picking up, need, needs, want, wants, out of, low on, short on, dont forget, forgot, the last of,
  store for, shop for, shops for, asked for, asking for, would like, craving, could use,
  could do with, calls for, good to have, nice to have, should bring, must bring, could bring,
  to bring, should pack, out for, please bring, please pack, do bring, someone bring,
  somebody bring, same for
`);

/** Other prefixes after which the rest of the sentence names items. */
export const REQUEST_PREFIXES = createPhraseSet(`
  put down, find, insert, append, write down, note down, jot down, buy me, get me, get us, grab me,
  grab us, pick me up, fetch, order, reorder, purchase, bring, bring me, bring home, pack, restock,
  stock up on, id like, can i have, could i have, ill have, do not forget, dont let me forget,
  id love, gimme, make me, make us, brew a, brew me, pour me, remember, we have no, theres no,
  there is no, no more, remind me about, all thats left is, we dont have any, we dont have,
  i dont have any, we havent got any, there arent any, there isnt any, we finished, i finished,
  we used up, i used up, make that, make it, give me, may i have, ill take, remind me to
`);

/** Verbs that also start names ("note pad"), and so request items only when a list is named. */
export const LIST_REQUEST_PREFIXES = createPhraseSet(`
  an item called, a new item called, the item, an entry for, enter, throw in, stick, pop, chuck,
  throw, place, list, write, note, make a note, add a note, set a reminder, make a note of,
  make a note to, save, to get, to buy, to add, with, by, including, containing, to include,
  that has, should have, should include, to have, have
`);

/** Prefixes of items that are not to be bought. So is a negation before one of REQUEST_VERBS. */
export const DECLINING_PREFIXES = createPhraseSet(`
  dont bring, dont pack, do not bring, do not pack, no need for, dont bother with,
  dont bother getting, dont bother packing, dont worry about, never mind, nevermind, forget,
  forget about, scratch, scrap, skip, cancel, remove, delete, erase, cross off, take off, leave out,
  hold off on, we have, i have, weve got, ive got, we got, i got, i bought, we bought, i picked up,
  already have, already got, already bought, already packed, still have, still got, have enough,
  have plenty of, got enough, theres still, there is still, theres plenty of, were good on,
  were fine for, were ok for, i found, got, bought, found, we should have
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
  please, pls, plz, ran out, would be great, would be nice, would be good
`);

export const FILLER_SUFFIXES = createPhraseSet(`
  thanks, thank you, thx, ty, too, as well, also, for me, for us, ok, okay, later, earlier, again,
  i think, if you can, on your way home, on the way home, on your way back, on the way back,
  on the way, on your way, yesterday, already, from the store, from the shop, from the supermarket,
  at the store, at the shop, while youre there, while youre out, thats it, thats all, and, etc,
  on there, on that, to that, on it, to it, now, right now, x, xx, will you, soon, instead, though,
  tho, then, after all, after work, after school, left, anymore, period, full stop, lol, on ur way,
  on ur way home, on ur way back
`);

/** Phrases between the items and the name of a list: "milk [should go] on my list". */
export const LIST_FILLER_SUFFIXES = createPhraseSet(`
  is, are, added, be, gets added, to be, needs to be, need to be, should be, should go, needs to go,
  included, put, written, down, as an item, as a new item, add it, add them, add that, put it,
  put them, put that, so, can you, could you, gets, goes
`);

/** Names of products that start like a request. */
export const PRODUCT_NAME_PREFIXES = createPhraseSet(`
  get well, pack of, order of, hi vis, just for men, special needs, best buy, forget me
`);

/** Verbs of requests that name a list and add no item to it. */
export const NON_ADDING_VERBS = createWordSet(`
  clear cross drop take show read tell what whats which is are do does did how make create start
  open begin set build update edit go
`);

/** Matches words that stand for an item and do not name one. */
export const PLACEHOLDER =
  /^(?:(?:an?|the|this|that|these|those|some|few|couple|one|more|new|another|extra|following|my|of|list) )*(?:something(?: else| new)?|anything.*|everything|stuff|it|this|that|these|those|them|items?|things?|entry|ones?|few|couple|sec|minute|moment|chance|following|another|more|task|list|bits|some|any|loads|plenty|enough|lots|what|\d+ (?:kids|people|adults|guests))$/;

export const PERSONAL_PRONOUNS = createWordSet(`
  i im ive ill you youre youll youve u ur we weve theyre he she hes shes
`);

/** Words that occur in sentences, and only rarely in the names of items. */
export const SENTENCE_WORDS = createWordSet(`
  i id you we they me him them it its is isnt are arent was were am be been has have had will wont
  would should could does doesnt dont didnt cant this these those there theres thats what whats how
  why when where who because if
`);

/** With one of `SENTENCE_WORDS`, a second such word indicates that the text is English. */
export const GRAMMAR_WORDS = createWordSet('the a an to at my your our that so not and for in on');

/** A text that starts with one of these and names no product is a greeting or a reply. */
export const SMALL_TALK_PREFIXES = createPhraseSet(`
  hi, hey, hello, hiya, dear, yo, morning, evening, good morning, good afternoon, good evening,
  good night, thanks, thank, thank you, many thanks, thx, ty, ta, cheers, sure, no problem,
  no worries, nope, yep, yes, yeah, ok, okay, np, great, cool, perfect, sounds good, got it, lol,
  haha, bye, sorry, xx, xxx, xoxo, enjoy, anything else, will do, on my way, see you, see ya, love,
  luv, lots of love, best wishes, regards, kind regards, drive safe, take care, talk soon,
  running late, k, omw, please, um, uh, oh, actually, delivered, hope, nothing, have a good,
  have fun, good luck
`);

/** Phrases that separate two spoken items. */
export const CONNECTOR_PHRASES = createPhraseSet(`
  and, and also, and then, and maybe, oh and, also, then, as well as, along with, i need, we need,
  i also need, we also need, and i need, and we need, comma, with some, with a bit of,
  with a little, what else, oh yeah, finally
`);

export const HESITATION_WORDS = createWordSet(`um umm uh uhm er erm hmm`);
