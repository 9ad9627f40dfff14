import {
  hasCookingMeasure,
  isGroupName,
  isHeading,
  isIngredientHeading,
  isMetadata,
  isMethodHeading,
  isProse,
  isStep,
  isTitle,
  startsWithNumber,
} from '../lines/classifyLine.js';
import { splitNormalizedWords } from '../words/matchWords.js';
import { readRequest } from '../requests/readRequest.js';

const MIN_INGREDIENT_COUNT = 2;
const MIN_STEP_COUNT = 2;

function isIngredient(line, nextLine) {
  const isSentence = line.marker !== 'bullet' && isProse(line);
  const isPartName =
    !line.marker && isGroupName(line.normalizedWords) && nextLine && startsWithNumber(nextLine);
  return !isMetadata(line) && !isHeading(line, nextLine) && !isSentence && !isPartName;
}

/**
 * Returns the text after the colon of "Ingredients: eggs, milk" as an array of at most one line.
 */
function readInlineIngredients(heading) {
  const text = heading.text.split(/: (.*)/)[1] ?? '';
  const line = { ...heading, text, normalizedWords: splitNormalizedWords(text), isInline: true };
  return text === '' || isMetadata(line) ? [] : [line];
}

/** Returns the lines between each ingredient heading and the method that follows it. */
function selectIngredientSections(lines) {
  const ingredients = [];
  let isInSection = false;
  for (const [index, line] of lines.entries()) {
    if (isIngredientHeading(line)) {
      isInSection = true;
      ingredients.push(...readInlineIngredients(line));
    } else if (isMethodHeading(line)) {
      isInSection = false;
    } else if (line.marker !== 'bullet' && isStep(line)) {
      isInSection &&= ingredients.length === 0;
    } else if (isInSection && isIngredient(line, lines[index + 1])) {
      ingredients.push(line);
    }
  }
  return ingredients;
}

/** One instruction in a list ("wash the car") does not make it a recipe. */
function hasMethod(lines) {
  const stepCount = lines.filter(
    (line) => isStep(line) && !readRequest(line.text).isRequest,
  ).length;
  const isRecipeLine = (line) =>
    hasCookingMeasure(line) || isMethodHeading(line) || isMetadata(line);
  const hasLongStep = lines.some((line) => isStep(line) && isProse(line));
  return (
    stepCount >= MIN_STEP_COUNT || (stepCount > 0 && (hasLongStep || lines.some(isRecipeLine)))
  );
}

/** Returns the index of the first step or method heading after the ingredients, or -1. */
function findMethodIndex(lines) {
  let ingredientCount = 0;
  for (const [index, line] of lines.entries()) {
    const startsMethod = isStep(line) || isMethodHeading(line);
    if (startsMethod && ingredientCount >= MIN_INGREDIENT_COUNT) {
      return index;
    }
    const canBeTitle = line.isFirst && !line.marker && !startsWithNumber(line);
    if (!startsMethod && !canBeTitle && !isMetadata(line) && !isProse(line)) {
      ingredientCount += 1;
    }
  }
  return -1;
}

function hasRecipeTitle(lines) {
  const [firstLine, secondLine] = lines;
  const isSeparateBlock = secondLine.startsBlock || isMetadata(secondLine) || isProse(secondLine);
  return isTitle(lines) || (!firstLine.marker && !startsWithNumber(firstLine) && isSeparateBlock);
}

/** Returns the ingredient lines of a recipe that has a method and no ingredient heading. */
function selectIngredientsBeforeMethod(lines, methodIndex) {
  const candidates = lines
    .slice(hasRecipeTitle(lines) ? 1 : 0, methodIndex)
    .filter((line, index, slice) => isIngredient(line, slice[index + 1]) && !isStep(line));
  const bulletCount = candidates.filter((line) => line.marker === 'bullet').length;
  const isBulleted = bulletCount > candidates.length / 2;
  const ingredients = candidates.filter(
    (line) => !isBulleted || line.marker || startsWithNumber(line),
  );
  // A recipe in parts lists more ingredients after its first steps.
  const laterIngredients = lines
    .slice(methodIndex)
    .filter((line) => line.marker !== 'number' && startsWithNumber(line) && !isMetadata(line));
  return [...ingredients, ...laterIngredients];
}

/** Returns the ingredient lines when `lines` are a recipe, else an empty array. */
export function selectRecipeLines(lines) {
  const sectionLines = lines.some(isIngredientHeading) ? selectIngredientSections(lines) : [];
  if (sectionLines.length > 0) {
    return sectionLines;
  }
  const methodIndex = hasMethod(lines) ? findMethodIndex(lines) : -1;
  return methodIndex < 0 ? [] : selectIngredientsBeforeMethod(lines, methodIndex);
}
