import { isFood, isPreparation, LIMITS, readCount, readUnit } from '@tallybag/common';

import { TITLED_HEADING } from '../lines/getLineRole.js';
import { isGroupName, isStaple, namesProduct } from '../lines/lineTraits.js';
import { COOKING_VERBS } from '../words/headingWords.js';

const METHOD_ROLES = ['methodHeading', 'appendixHeading', 'step'];
const NOT_A_TITLE = /^\p{N}|^(?:by|for) |: |[,?>›»|]/iu;
const SENTENCE = /[.!]$|(?: \S+){8}/;
const INLINE_INGREDIENTS = /^[^:]*: (.+,.+)$/;

function endsIngredients({ kind, role, marker }) {
  const isMethod = METHOD_ROLES.includes(role) && marker !== 'bullet';
  return kind !== null || isMethod || role === 'ingredientHeading' || role === 'request';
}

/** Without a method, the ingredients end before a block that starts with no amount or "For". */
function sliceIngredients(lines, startIndex) {
  const rest = lines.slice(startIndex);
  const length = rest.findIndex(endsIngredients);
  const run = length < 0 ? rest : rest.slice(0, length);
  const startsOtherBlock = (line, index) =>
    index > 1 && line.startsBlock && !/^(?:for |\p{N})/iu.test(line.text);
  const hasMethod = METHOD_ROLES.includes(rest[length]?.role);
  const blockIndex = hasMethod ? -1 : run.findIndex(startsOtherBlock);
  return blockIndex < 0 ? run : run.slice(0, blockIndex);
}

/**
 * The evidence for a recipe is products under an ingredient heading, food above a method, or
 * several spoons and cups. The menu of a page can also have the word "Ingredients".
 */
function isRecipe(ingredients, { hasHeading, nextRole }) {
  const hasNumber = ({ text }) => /\p{N}/u.test(text);
  const products = ingredients.filter(({ role }) => role === 'product');
  if (hasHeading) {
    const isMenu = ingredients.some(({ role }) => role === 'control');
    return nextRole === 'methodHeading' || products.some((line) => !isMenu || hasNumber(line));
  }
  const foods = products.filter(({ text }) => isFood(text));
  const units = foods.map(({ text }) => readUnit(readCount(text)?.rest ?? '')?.unit);
  const measureCount = units.filter((unit) => unit?.isCookingMeasure).length;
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
  return controlIndex < 0
    ? Infinity
    : lines.slice(0, controlIndex).findLastIndex((line, index) => !isMenuEntry(line, index)) + 1;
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
  if (role === 'heading' || isPartName || /^to (?:serve|garnish|finish|decorate)$/i.test(text)) {
    return 'heading';
  }
  const itemKind = words.length > 0 && words.every(isPreparation) ? 'note' : 'ingredient';
  return role === 'control' || role === 'metadata' || isSentence ? 'other' : itemKind;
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
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const hasHeading = line.role === 'ingredientHeading';
    const isListed = line.marker === 'bullet' || /^\p{N}/u.test(line.text);
    if (!hasHeading && !(isListed && line.kind === null && line.role === 'product')) {
      continue;
    }
    const inlineText = hasHeading && INLINE_INGREDIENTS.exec(line.text)?.[1];
    const startIndex = hasHeading ? index + 1 : index;
    const ingredients = inlineText ? [] : sliceIngredients(lines, startIndex);
    const endIndex = startIndex + ingredients.length;
    const nextRole = lines[endIndex]?.role;
    if (inlineText || isRecipe(ingredients, { hasHeading, nextRole })) {
      recipeTitle = classifyIntroduction(lines, index, pageStartIndex) ?? recipeTitle;
      const fields = inlineText ? { kind: 'item', text: inlineText } : { kind: 'heading' };
      Object.assign(line, fields, { isInRecipe: true }, inlineText && { recipeTitle });
      for (const [offset, ingredient] of ingredients.entries()) {
        const kind = getIngredientKind(ingredient, ingredients[offset + 1]);
        Object.assign(ingredient, { kind, recipeTitle, isInRecipe: true });
      }
      classifyMethod(METHOD_ROLES.includes(nextRole) ? lines.slice(endIndex) : []);
    }
    index = Math.max(index, endIndex - 1);
  }
}
