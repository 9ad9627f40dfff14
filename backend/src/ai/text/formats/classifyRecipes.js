import { isFood, LIMITS, readCount, readUnit } from '@tallybag/common';

import { TITLED_HEADING } from '../lines/getLineRole.js';
import { isGroupName, isStaple, namesProduct } from '../lines/lineTraits.js';
import { COOKING_VERBS } from '../words/headingWords.js';

const METHOD_ROLES = ['methodHeading', 'appendixHeading', 'step'];
const NOT_A_TITLE = /^\p{N}|^(?:by|for) |: |[,?>›»|]/iu;
const SENTENCE = /[.!]$|(?: \S+){8}/;
const SERVING_LABEL = /^to (?:serve|garnish|finish|decorate)$/i;
/** "Ingredients: flour, eggs, milk" is a whole section. */
const INLINE_INGREDIENTS = /^[^:]*: (.+,.+)$/;

function endsIngredients({ kind, role, marker }) {
  const isMethod = METHOD_ROLES.includes(role) && marker !== 'bullet';
  return kind !== null || isMethod || role === 'ingredientHeading' || role === 'request';
}

/** Without a method, the ingredients end before a block that starts with no amount or "For". */
function sliceIngredients(lines, startIndex) {
  const rest = lines.slice(startIndex);
  const hasMethod = METHOD_ROLES.includes(rest.find(endsIngredients)?.role);
  const isNewBlock = (line, index) =>
    !hasMethod && index > 1 && line.startsBlock && !/^(?:for |\p{N})/iu.test(line.text);
  const length = rest.findIndex((line, index) => endsIngredients(line) || isNewBlock(line, index));
  return length < 0 ? rest : rest.slice(0, length);
}

/** Returns the lines from `index` on that can be a recipe's ingredients, with their heading. */
function sliceSection(lines, index) {
  const { kind, role, marker, text } = lines[index];
  if (role === 'ingredientHeading') {
    const ingredients = INLINE_INGREDIENTS.test(text) ? [] : sliceIngredients(lines, index + 1);
    return [lines[index], ...ingredients];
  }
  const isListed = marker === 'bullet' || /^\p{N}/u.test(text);
  return isListed && kind === null && role === 'product' ? sliceIngredients(lines, index) : [];
}

/**
 * The evidence for a recipe is products under an ingredient heading, food above a method, or
 * several spoons and cups. The menu of a page can also have the word "Ingredients".
 */
function isRecipe(section, nextRole) {
  const hasNumber = ({ text }) => /\p{N}/u.test(text);
  const products = section.filter(({ role }) => role === 'product');
  if (section[0]?.role === 'ingredientHeading') {
    const isMenu = section.some(({ role }) => role === 'control');
    const hasProducts = products.some((line) => !isMenu || hasNumber(line));
    return hasProducts || nextRole === 'methodHeading' || INLINE_INGREDIENTS.test(section[0].text);
  }
  const foods = products.filter(({ text }) => isFood(text));
  const units = foods.map(({ text }) => readUnit(readCount(text)?.rest ?? '')?.unit);
  const measureCount = units.filter((unit) => unit?.isMeasure && unit.isPortion).length;
  const hasAmounts = measureCount > 0 || foods.filter(hasNumber).length > 1;
  const hasMethod = nextRole === 'step' ? hasAmounts : nextRole === 'methodHeading';
  return measureCount > 1 || (hasMethod && foods.length > 0);
}

function canBeTitle({ text, role, marker }) {
  const isName = !NOT_A_TITLE.test(text) && text.length <= LIMITS.itemNameLength;
  const isUnmarked = marker ? marker === 'heading' : !isStaple(text);
  return ['heading', 'product', 'text'].includes(role) && isName && isUnmarked;
}

/** Returns the index of the first line above `index` that belongs to the recipe. */
function findIntroductionStart(lines, index, pageStartIndex) {
  const isOutside = (line, lineIndex) => {
    const isItem = /product|request/.test(line.role) && lineIndex < pageStartIndex;
    const isTitle = canBeTitle(line) && (line.kind ? line.kind === 'step' : line.startsBlock);
    return !isTitle && (isItem || line.kind !== null);
  };
  const startIndex = lines.slice(0, index).findLastIndex(isOutside) + 1;
  // The rest of a block of items is items too, though their names are not known.
  const blockOffset = lines.slice(startIndex, index + 1).findIndex((line) => line.startsBlock);
  return lines[startIndex - 1]?.kind === null ? startIndex + Math.max(0, blockOffset) : startIndex;
}

/** Returns the index of the first line of a web page, whose menu can precede its first control. */
function findPageStart(lines) {
  const controlIndex = lines.findIndex(({ role }) => role === 'control');
  const isMenuEntry = ({ text, marker }, index) =>
    !marker && !lines[index + 1].startsBlock && /^\p{Lu}\D+$/u.test(text);
  const isAboveMenu = (line, index) => index < controlIndex && !isMenuEntry(line, index);
  return controlIndex < 0 ? Infinity : lines.findLastIndex(isAboveMenu) + 1;
}

/** Classifies the lines above the ingredients at `index`, and returns the recipe's title, if any. */
function classifyIntroduction(lines, index, pageStartIndex) {
  const headingTitle = TITLED_HEADING.exec(lines[index].text)?.slice(1).find(Boolean);
  if (headingTitle && pageStartIndex > index) {
    return headingTitle;
  }
  const introduction = lines.slice(findIntroductionStart(lines, index, pageStartIndex), index);
  const titles = introduction.filter(canBeTitle);
  const dish = titles.findLast(({ text, words }) => words.length > 1 && isFood(text));
  const title = dish ?? titles.at(-1);
  for (const line of introduction) {
    line.kind = line === title ? 'title' : 'other';
  }
  return title?.text.replace(/:$/, '') ?? headingTitle;
}

function getIngredientKind({ text, words, role, marker }, nextLine) {
  // "Chilli if you like it hot" is an ingredient, and "I like it hot" is not.
  const isSentence = role === 'prose' && !marker && !namesProduct(words.slice(0, 2).join(' '));
  const isPartName = !marker && isGroupName(text) && /^\p{N}/u.test(nextLine?.text);
  if (['heading', 'ingredientHeading'].includes(role) || isPartName || SERVING_LABEL.test(text)) {
    return 'heading';
  }
  const itemKind = role === 'preparation' ? 'note' : 'ingredient';
  return role === 'control' || role === 'metadata' || isSentence ? 'other' : itemKind;
}

function classifySection(section, recipeTitle) {
  for (const [index, line] of section.entries()) {
    const inlineText = line.role === 'ingredientHeading' && INLINE_INGREDIENTS.exec(line.text)?.[1];
    const kind = inlineText ? 'item' : getIngredientKind(line, section[index + 1]);
    Object.assign(line, { kind, text: inlineText || line.text, recipeTitle, isInRecipe: true });
  }
}

/** Classifies `lines` as the method, up to a request or an item after the end of the page. */
function classifyMethod(lines) {
  const pageEndIndex = lines.findLastIndex(({ role }) => role === 'control');
  let isInAppendix = false;
  for (const [index, line] of lines.entries()) {
    const { text, words, role, marker } = line;
    const startsSection = line.startsBlock && lines[index - 1]?.kind !== 'heading';
    isInAppendix = (isInAppendix && !startsSection) || /appendixHeading|control/.test(role);
    const canBeStep = marker === 'number' || COOKING_VERBS.has(words[0]) || SENTENCE.test(text);
    const isItem = role === 'product' && !canBeStep && lines[index - 1]?.kind !== 'heading';
    const endsMethod = (isItem && !isInAppendix) || /request|ingredientHeading/.test(role);
    if (line.kind || (index > pageEndIndex && endsMethod)) {
      return;
    }
    Object.assign(line, { kind: role.endsWith('Heading') ? 'heading' : 'step', isInRecipe: true });
  }
}

/** Gives a kind to the lines of each recipe: its title, introduction, ingredients and method. */
export function classifyRecipes(lines) {
  const pageStartIndex = findPageStart(lines);
  let recipeTitle;
  let index = 0;
  while (index < lines.length) {
    const section = sliceSection(lines, index);
    const endIndex = index + section.length;
    const nextRole = lines[endIndex]?.role;
    if (isRecipe(section, nextRole)) {
      recipeTitle = classifyIntroduction(lines, index, pageStartIndex) ?? recipeTitle;
      classifySection(section, recipeTitle);
      classifyMethod(METHOD_ROLES.includes(nextRole) ? lines.slice(endIndex) : []);
    }
    index = Math.max(endIndex, index + 1);
  }
}
