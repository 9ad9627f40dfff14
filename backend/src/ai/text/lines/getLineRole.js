import { joinPatterns, matchPhrase, startsPreparation } from '@tallybag/common';

import { readRequest } from '../requests/readRequest.js';
import * as headingWords from '../words/headingWords.js';
import { getLabel, isSentence, isSmallTalk, isStep, namesProduct } from './lineTraits.js';

const MAX_LABEL_WORD_COUNT = 8;
const MIN_PROSE_WORD_COUNT = 7;
/** "Ingredients for lasagne" and "Lasagne ingredients" also give the title of the recipe. */
export const TITLED_HEADING = joinPatterns('i', {
  titleAfter: /^(?:ingr[eé]dient(?:e?s|i)|zutaten)(?: for (?:the |my )?(\D+?)| .*)?:?$/,
  titleBefore: /^(?:the|dry|wet|main|other|(.+?)) ingredients:?$/,
});
const METADATA = joinPatterns('i', {
  duration: /^\d[\d /.,-]{0,8}(?:mins?|minutes|hrs?|hours?)\b[\w ]{0,12}$/,
  statistic: /^\d[\d /.,-]{0,8}(?:servings|kcal|calories|ratings|reviews|comments)\b[\w ]{0,12}$/,
  rating: /^[★☆ ]{2}|\bfrom \d+ (?:votes|reviews)\b/,
  scaleButtons: /^(?:[\d/.½]{1,3}x ?){1,5}$/,
  links: /^(?:(?:https?:\/\/|www\.|#)\S+(?: |$))+$|\bfacebook.{1,20}instagram\b/,
  mailAddress: /\w@\w[\w-]*\.[a-z]{2}/,
  phoneNumber: /^(?:(?:tel|phone|mobile|fax|[tmp])[.:]? )?\+?[\d() .-]{10,}$/,
  streetAddress: /^\d+ [\w ]+ (?:st|street|rd|road|ave|avenue),.* \d{5}$/,
  mailNotice: /^(?:sent from my|get outlook for) |\b(?:forwarded|original) message\b/,
  footer: /©|\b(?:unsubscribe|preferences|privacy policy|all rights reserved|this e-?mail)\b/,
  price: /^[$€£¥][\d.,]+(?: each| total|(?:\/| per | an? )\w+)?$/,
  csvSeparator: /^sep=.$/,
});
const BREADCRUMBS = /[»›].+[»›]/;
const PAGE_BUTTON = /^\w+ this(?: recipe| page| post)?$/i;
/** "cut in half" under an item is short, and is no sentence or heading. */
const PREPARATION_LINE = /^(?!just)[^.:!]{1,40}$/i;
const SHOPPING_VERB = /\b(?:get|buy|grab|pick up|need|out of|low on|forget|have)\b/i;
const COOKING_TALK = /^you|\b(?:until|into|minutes|bowl|pan|pot|oven|recipe)\b/i;

function hasLabel({ text, marker }, headings) {
  return marker !== 'bullet' && headings.has(getLabel(text));
}

function isIngredientHeading(line) {
  const isTitled = (line.marker ?? 'heading') === 'heading' && TITLED_HEADING.test(line.text);
  const isLabel = isTitled && !isSentence(line.text) && !isStep(line);
  return isLabel || hasLabel(line, headingWords.INGREDIENT_HEADINGS);
}

function isPageControl({ text, words }) {
  const length = matchPhrase(words, headingWords.PAGE_LABELS);
  const isLabel = length > 1 ? words.length <= MAX_LABEL_WORD_COUNT : length === words.length;
  return (length > 0 && isLabel) || BREADCRUMBS.test(text) || PAGE_BUTTON.test(text);
}

function isMetadata({ text, words }) {
  const length = matchPhrase(words, headingWords.METADATA_LABELS);
  // "Prep: 5 min", "Total time" and "Serves 4", but not "Total 2% yogurt".
  const isWholeLabel = getLabel(text).split(' ').length === length;
  const isLabel = isWholeLabel && (text.includes(':') || length > 1);
  const hasNumber = length > 0 && /^(?:\d|about$)/.test(words[length]) && !text.includes('%');
  return isLabel || hasNumber || METADATA.test(text);
}

/** Matches "Can you also get bread?", but not the step "Get a large bowl". */
function isShoppingRequest({ text, marker }) {
  const [sentence] = text.split(/[.!?] /, 1);
  const canBeRequest = !marker && SHOPPING_VERB.test(sentence) && !COOKING_TALK.test(sentence);
  return canBeRequest && sentence.split(', ').some((part) => readRequest(part).intent);
}

function isProse({ text, words }) {
  const isLong = words.length >= MIN_PROSE_WORD_COUNT && /[.!?]$/.test(text);
  return !/^\p{N}/u.test(text) && (isLong || isSentence(text) || isSmallTalk(text));
}

/** The first test that a line passes gives its role. */
const ROLE_TESTS = Object.entries({
  ingredientHeading: isIngredientHeading,
  methodHeading: (line) => hasLabel(line, headingWords.METHOD_HEADINGS),
  appendixHeading: (line) => hasLabel(line, headingWords.APPENDIX_HEADINGS),
  control: isPageControl,
  metadata: isMetadata,
  preparation: ({ text, words }) => startsPreparation(words, 0) && PREPARATION_LINE.test(text),
  step: isStep,
  request: isShoppingRequest,
  prose: isProse,
  heading: ({ text, marker, isBold }) => marker === 'heading' || isBold || /:$|^for /i.test(text),
  product: ({ text }) => namesProduct(text),
});

/** Returns what `line` looks like by itself: a key of ROLE_TESTS, or 'text'. */
export function getLineRole(line) {
  return ROLE_TESTS.find(([, hasRole]) => hasRole(line))?.[0] ?? 'text';
}
