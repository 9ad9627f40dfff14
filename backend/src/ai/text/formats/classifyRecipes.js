import { findCatalogEntry, isFood } from '@tallybag/common';

import {
  containsProduct,
  getAmountTraits,
  getLabel,
  isGroupName,
  isMetadata,
  isPageControl,
  isProse,
  isSmallTalk,
  isStep,
} from '../lines/lineTraits.js';
import { readRequest } from '../requests/readRequest.js';
import {
  APPENDIX_HEADINGS,
  COOKING_VERBS,
  INGREDIENT_HEADINGS,
  METHOD_HEADINGS,
} from '../words/headingWords.js';

const MAX_HEADING_WORD_COUNT = 9;
const MAX_TITLE_LENGTH = 80;
const MIN_MEASURE_COUNT = 2;
const MIN_STAPLE_POPULARITY = 0.7;
/** "Ingredients for lasagne" and "Lasagne ingredients" also give the title. */
const TITLED_HEADING =
  /^ingredients(?: for (?:the |my )?(\D+?)| .*)?:?$|^(?:(?:dry|wet|main|other|optional)|(.+?)) ingredients:?$/i;
const SHOPPING_VERB = /\b(?:get|buy|grab|pick up|need|out of|low on|forget|have)\b/i;
const STEP_ENDING = /\b(?:until|into|minutes|bowl|pan|pot|oven|recipe)\b/i;
const PART_HEADING = /^(?:for .+|to (?:serve|garnish|finish|decorate))$/;

function isIngredientHeading(line) {
  const isShort =
    line.words.length <= MAX_HEADING_WORD_COUNT && (line.marker ?? 'heading') === 'heading';
  return (
    INGREDIENT_HEADINGS.has(getLabel(line.text)) ||
    (isShort && TITLED_HEADING.test(line.text) && !isStep(line) && !isProse(line))
  );
}

function hasLabel(line, headings) {
  return !['bullet', 'checkbox'].includes(line.marker) && headings.has(getLabel(line.text));
}

/** Matches a message such as "Can you also get bread?", but no step such as "Add the milk". */
function isRequest({ text, words, marker }) {
  const [sentence] = text.split(/[.!?] /, 1);
  if (
    marker ||
    COOKING_VERBS.has(words[0]) ||
    /^you/.test(words[0]) ||
    !SHOPPING_VERB.test(sentence)
  ) {
    return false;
  }
  const request = sentence
    .split(', ')
    .map(readRequest)
    .find(({ intent }) => intent);
  return (
    request !== undefined &&
    !STEP_ENDING.test(sentence) &&
    (request.text === '' || containsProduct(request.text))
  );
}

function isPartHeading(line, nextLine) {
  const isPartName =
    PART_HEADING.test(line.words.join(' ')) ||
    (isGroupName(line.text) && /^\p{N}/u.test(nextLine?.text));
  return (
    line.marker === 'heading' ||
    line.isBold ||
    line.text.endsWith(':') ||
    (!line.marker && isPartName)
  );
}

/** Returns whether `line` has an amount or names a product, and is no sentence, step or control. */
function isItemLike(line) {
  if (
    line.marker === 'heading' ||
    isProse(line) ||
    isStep(line) ||
    isMetadata(line) ||
    isPageControl(line)
  ) {
    return false;
  }
  return getAmountTraits(line.text).hasAmount || containsProduct(line.text);
}

function endsIngredients(line) {
  const isMethod = hasLabel(line, METHOD_HEADINGS) || (line.marker !== 'bullet' && isStep(line));
  return (
    line.kind !== null ||
    isMethod ||
    hasLabel(line, APPENDIX_HEADINGS) ||
    isIngredientHeading(line) ||
    isRequest(line)
  );
}

/** Without a method, the ingredients end with their block, unless the next has measures too. */
function findIngredientEnd(lines, startIndex) {
  const rest = lines.slice(startIndex);
  const firstItemIndex = Math.max(0, rest.findIndex(isItemLike));
  const length = rest.findIndex(
    (line, index) => endsIngredients(line) && (index >= firstItemIndex || !isStep(line)),
  );
  const block = length < 0 ? rest : rest.slice(0, length);
  if (length >= 0 && !isRequest(rest[length]) && !isIngredientHeading(rest[length])) {
    return startIndex + length;
  }
  const lastMeasureIndex = block.findLastIndex(
    (line) => getAmountTraits(line.text).hasCookingMeasure,
  );
  const isDoubleSpaced = block.every((line) => line.startsBlock);
  const blockLength = block.findIndex(
    (line, index) =>
      line.startsBlock &&
      index > Math.max(firstItemIndex, lastMeasureIndex) &&
      !PART_HEADING.test(line.words.join(' ')),
  );
  return startIndex + (blockLength < 0 || isDoubleSpaced ? block.length : blockLength);
}

/** Returns `{ headingIndex, startIndex, endIndex }` when products follow a heading at `index`. */
function findHeadedIngredients(lines, index) {
  if (!isIngredientHeading(lines[index])) {
    return null;
  }
  const isInline = /: \D.*,|: \d.*,/.test(lines[index].text);
  const endIndex = isInline ? index + 1 : findIngredientEnd(lines, index + 1);
  const candidates = lines.slice(index + 1, endIndex);
  const hasAmount = candidates.some(
    (line) => isItemLike(line) && getAmountTraits(line.text).hasAmount,
  );
  const isMenu = !hasAmount && candidates.some(isPageControl);
  const hasProducts =
    hasAmount ||
    (candidates.some(isItemLike) && !isMenu) ||
    hasLabel(lines[endIndex] ?? lines[index], METHOD_HEADINGS);
  return isInline || hasProducts ? { index, startIndex: index + 1, endIndex, isInline } : null;
}

/** Without a heading, the evidence is measured food that a method follows, or spoons and cups. */
function findBareIngredients(lines, index) {
  const line = lines[index];
  const startsRun = line.marker === 'bullet' || getAmountTraits(line.text).hasAmount;
  if (!startsRun || line.marker === 'checkbox' || !isItemLike(line) || isRequest(line)) {
    return null;
  }
  const endIndex = findIngredientEnd(lines, index);
  const nextLine = lines[endIndex];
  const foods = lines
    .slice(index, endIndex)
    .filter(({ text }) => isFood(text))
    .map(({ text }) => getAmountTraits(text));
  const countFoods = (trait) => foods.filter((traits) => traits[trait]).length;
  const hasMethodHeading = nextLine !== undefined && hasLabel(nextLine, METHOD_HEADINGS);
  const hasStep = nextLine !== undefined && isStep(nextLine);
  const isRecipe =
    (hasMethodHeading && foods.length > 0) ||
    (hasStep &&
      (countFoods('hasCookingMeasure') > 0 || countFoods('hasAmount') >= MIN_MEASURE_COUNT)) ||
    countFoods('hasCookingMeasure') >= MIN_MEASURE_COUNT;
  return {
    index,
    startIndex: index,
    endIndex,
    isRecipe:
      isRecipe &&
      !(
        nextLine &&
        isIngredientHeading(nextLine) &&
        !hasStep &&
        countFoods('hasCookingMeasure') === 0
      ),
  };
}

function canBeTitle(line) {
  const isPlain =
    (line.marker ?? 'heading') === 'heading' && !/^\p{N}|^by |: |[,?>›»|]/iu.test(line.text);
  const isStaple = findCatalogEntry(line.text)?.popularity >= MIN_STAPLE_POPULARITY && !line.marker;
  const isOther = [isProse, isMetadata, isPageControl, isIngredientHeading, isRequest].some(
    (hasTrait) => hasTrait(line),
  );
  const isPart =
    hasLabel(line, APPENDIX_HEADINGS) ||
    PART_HEADING.test(line.words.join(' ')) ||
    isSmallTalk(line.text);
  return isPlain && !isStaple && !isOther && !isPart && line.text.length <= MAX_TITLE_LENGTH;
}

/** Classifies the title and introduction above `index`, and returns the title or null. */
function classifyIntroduction(lines, index, pageStartIndex) {
  let startIndex = index;
  for (; startIndex > 0 && [null, 'step'].includes(lines[startIndex - 1].kind); startIndex -= 1) {
    const line = lines[startIndex - 1];
    const isTitleLike =
      canBeTitle(line) && (line.startsBlock || lines[startIndex - 2].kind === 'step');
    const isOwnLine =
      startIndex > pageStartIndex || isTitleLike || !(isItemLike(line) || isRequest(line));
    if (line.kind === 'step' ? !canBeTitle(line) : !isOwnLine) {
      break;
    }
  }
  // The rest of a block of items is items too, though their names are not known.
  while (
    startIndex < index &&
    !lines[startIndex].startsBlock &&
    lines[startIndex - 1].kind === null &&
    lines.slice(startIndex, index + 1).some((line) => line.startsBlock)
  ) {
    startIndex += 1;
  }
  const introduction = lines.slice(startIndex, index);
  const titles = introduction.filter(canBeTitle);
  const title =
    titles.findLast((line) => line.marker === 'heading' && isFood(line.text)) ??
    titles.findLast((line) => line.words.length > 1 && isFood(line.text)) ??
    titles.at(-1);
  for (const line of introduction) {
    line.kind = line === title ? 'title' : 'other';
  }
  return title?.text.replace(/:$/, '') ?? null;
}

/** Classifies the lines from `index` as the method, up to a request or a list of other items. */
function classifyMethod(lines, index, pageEndIndex) {
  let isInAppendix = false;
  for (const [offset, line] of lines.slice(index).entries()) {
    const isHeading = hasLabel(line, APPENDIX_HEADINGS) || hasLabel(line, METHOD_HEADINGS);
    const followsHeading = offset > 0 && lines[index + offset - 1].kind === 'heading';
    isInAppendix = isHeading
      ? hasLabel(line, APPENDIX_HEADINGS)
      : isInAppendix && (followsHeading || !line.startsBlock);
    const isItem =
      !isHeading &&
      line.marker !== 'number' &&
      line.words.length <= MAX_HEADING_WORD_COUNT &&
      !COOKING_VERBS.has(line.words[0]) &&
      !/[.!]$/.test(line.text) &&
      isItemLike(line);
    const isOutside =
      index + offset > pageEndIndex &&
      (isRequest(line) || (isItem && !isInAppendix && !followsHeading));
    if (line.kind || isOutside || findHeadedIngredients(lines, index + offset)) {
      return;
    }
    line.kind = isHeading ? 'heading' : 'step';
  }
}

function classifyIngredients(lines, { index, startIndex, endIndex, isInline }, recipeTitle) {
  if (index < startIndex) {
    const fields = isInline
      ? { kind: 'item', text: lines[index].text.replace(/^[^:]*: /, '') }
      : { kind: 'heading' };
    Object.assign(lines[index], { ...fields, recipeTitle, isInRecipe: true });
  }
  for (const [offset, line] of lines.slice(startIndex, endIndex).entries()) {
    const isOther =
      isMetadata(line) ||
      isPageControl(line) ||
      (!line.marker && (isProse(line) || isStep(line) || isSmallTalk(line.text)));
    const kind = isPartHeading(line, lines[startIndex + offset + 1]) ? 'heading' : 'ingredient';
    Object.assign(line, { kind: isOther ? 'other' : kind, recipeTitle, isInRecipe: true });
  }
}

/**
 * Gives a kind to the lines of each recipe: its title, introduction, ingredients and method. On a
 * web page, everything from the first control to the last belongs to the recipe.
 */
export function classifyRecipes(lines) {
  const controlIndexes = [...lines.keys()].filter((index) => isPageControl(lines[index]));
  let recipeTitle = null;
  for (let index = 0; index < lines.length; index += 1) {
    const canStart = [null, 'step'].includes(lines[index].kind);
    const range =
      canStart &&
      (findHeadedIngredients(lines, index) ??
        (lines[index].kind ? null : findBareIngredients(lines, index)));
    if (range && range.isRecipe !== false) {
      const [, titleAfter, titleBefore] = TITLED_HEADING.exec(lines[index].text) ?? [];
      const headingTitle = titleAfter ?? titleBefore;
      const title =
        headingTitle && controlIndexes.length === 0
          ? null
          : classifyIntroduction(lines, index, controlIndexes[0] ?? Infinity);
      recipeTitle = title ?? headingTitle ?? recipeTitle;
      classifyIngredients(lines, range, recipeTitle);
      const nextLine = lines[range.endIndex];
      if (nextLine && endsIngredients(nextLine)) {
        classifyMethod(lines, range.endIndex, controlIndexes.at(-1) ?? -1);
      }
    }
    index = range ? Math.max(index, range.endIndex - 1) : index;
  }
}
