import { findCatalogEntry } from '@tallybag/common';

import {
  hasCookingMeasure,
  isIngredientHeading,
  isMetadata,
  isMethodHeading,
  isProse,
  isStep,
  startsWithNumber,
} from './classifyLine.js';
import { hasName } from './matchWords.js';
import { readRequest } from './readRequest.js';
import { AISLE_HEADINGS, GROUP_HEADINGS, TITLE_WORDS } from './words/headingWords.js';

const MAX_HEADING_WORD_COUNT = 8;
const MIN_INGREDIENT_COUNT = 2;
/** Categories of prepared dishes, whose names are also the titles of recipes. */
const DISH_CATEGORY_IDS = new Set(['bakery', 'deli', 'frozen', 'snacks']);

function isListed(line) {
  return line?.marker === 'bullet' || line?.marker === 'number';
}

function isGroupName(line) {
  const phrase = line?.keys.join(' ');
  return AISLE_HEADINGS.has(phrase) || GROUP_HEADINGS.has(phrase);
}

/** Matches the heading of the lines below it: "Dairy", "For the sauce", "Saturday:". */
function isHeading(line, nextLine) {
  if (line.marker === 'heading' || (line.text.endsWith(':') && nextLine)) {
    return true;
  }
  if (line.marker || !nextLine || startsWithNumber(line)) {
    return false;
  }
  const isShort = line.keys.length <= MAX_HEADING_WORD_COUNT && !line.text.includes(',');
  const startsGroup = line.startsBlock && !line.isFirst && !nextLine.startsBlock;
  return (
    (isShort && isListed(nextLine) && !isStep(nextLine) && !readRequest(line.text).isRequest) ||
    (isShort && /^(?:for|to (?:serve|garnish|finish|decorate)$)\b/.test(line.keys.join(' '))) ||
    AISLE_HEADINGS.has(line.keys.join(' ')) ||
    (isGroupName(line) && startsGroup)
  );
}

function isTitle([line, ...otherLines]) {
  if (otherLines.length === 0 || line.marker) {
    return false;
  }
  const { keys, text } = line;
  const wordKeys = keys.filter((key) => !/^\d/.test(key));
  if (wordKeys.every((key) => TITLE_WORDS.has(key))) {
    return true;
  }
  if (startsWithNumber(line) || /,|: \S/.test(text) || readRequest(text).isRequest) {
    return false;
  }
  const entry = findCatalogEntry(text);
  const isSetApart = otherLines[0].startsBlock && otherLines.some((other) => !other.startsBlock);
  const isUnderlined = /^[-=_]{3,}$/.test(otherLines[0].text);
  const isDish = (!entry || DISH_CATEGORY_IDS.has(entry.categoryId)) && !/\d/.test(text);
  const hasOtherGroups = otherLines.some((other) => other.startsBlock && isGroupName(other));
  return (
    keys.includes('recipe') ||
    isUnderlined ||
    (isGroupName(line) && hasOtherGroups) ||
    (!entry && isSetApart && !/\d/.test(text)) ||
    (!entry && isSetApart && keys.some((key) => TITLE_WORDS.has(key))) ||
    (isDish && otherLines.filter(hasCookingMeasure).length >= MIN_INGREDIENT_COUNT)
  );
}

/** Returns the text after the colon of "Ingredients: eggs, milk" as a line, in an array. */
function readInlineIngredients(line) {
  const text = line.text.split(/: (.*)/)[1];
  return text && !isMetadata({ ...line, text, keys: text.toLowerCase().split(' ') })
    ? [{ ...line, text, isInline: true }]
    : [];
}

/** Returns the lines between each ingredient heading and the method that follows it. */
function selectIngredientSections(lines) {
  const selectedLines = [];
  let isInSection = false;
  for (const [index, line] of lines.entries()) {
    if (isIngredientHeading(line)) {
      isInSection = true;
      selectedLines.push(...readInlineIngredients(line));
    } else if (isMethodHeading(line) || (line.marker !== 'bullet' && isStep(line))) {
      isInSection &&= selectedLines.length === 0 && !isMethodHeading(line);
    } else if (isInSection && isIngredient(line, lines[index + 1])) {
      selectedLines.push(line);
    }
  }
  return selectedLines;
}

function isIngredient(line, nextLine) {
  const isSentence = line.marker !== 'bullet' && isProse(line);
  return !isMetadata(line) && !isHeading(line, nextLine) && !isSentence;
}

/** Returns the index at which the method of a recipe with no ingredient heading starts, or -1. */
function findMethodIndex(lines) {
  let ingredientCount = 0;
  for (const [index, line] of lines.entries()) {
    const startsMethod = isStep(line) || (isMethodHeading(line) && lines.slice(index).some(isStep));
    if (startsMethod && ingredientCount >= MIN_INGREDIENT_COUNT) {
      return index;
    }
    ingredientCount += !startsMethod && !isMetadata(line) && !isProse(line) ? 1 : 0;
  }
  return -1;
}

/** Returns the ingredient lines of a recipe that has a method and no ingredient heading. */
function selectUnheadedIngredients(lines, methodIndex) {
  const [firstLine, secondLine] = lines;
  const hasTitle =
    isTitle(lines) ||
    (!firstLine.marker && !startsWithNumber(firstLine) && secondLine.startsBlock) ||
    isMetadata(secondLine);
  const candidates = lines.slice(hasTitle ? 1 : 0, methodIndex);
  const ingredients = candidates.filter(
    (line, index) => isIngredient(line, candidates[index + 1]) && !isStep(line),
  );
  const bullets = ingredients.filter((line) => line.marker === 'bullet');
  const isBulleted = bullets.length > ingredients.length / 2;
  // A recipe in parts lists more ingredients after its first steps.
  const laterIngredients = lines
    .slice(methodIndex)
    .filter((line) => line.marker !== 'number' && startsWithNumber(line) && !isMetadata(line));
  return [
    ...ingredients.filter((line) => !isBulleted || line.marker || startsWithNumber(line)),
    ...laterIngredients,
  ];
}

function selectListLines(lines) {
  const bodyLines = isTitle(lines) ? lines.slice(1) : lines;
  return bodyLines.filter((line, index) => {
    const positionedLine = { ...line, isFirst: line === lines[0] };
    return !isHeading(positionedLine, bodyLines[index + 1]) && hasName(line.text);
  });
}

/** Returns the lines of a list of tasks, without its title and headings. */
export function selectTaskLines(lines) {
  const isTitleLine = lines.length > 1 && lines[0].keys.every((key) => TITLE_WORDS.has(key));
  return lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    const isTaskHeading =
      line.marker === 'heading' ||
      (nextLine && line.text.endsWith(':')) ||
      (!line.marker && isListed(nextLine) && line.startsBlock) ||
      (index === 0 && !line.marker && (isTitleLine || (nextLine && line.keys.at(-1) === 'list')));
    return !isTaskHeading && hasName(line.text);
  });
}

/** Returns `{ itemLines, isRecipe }`: the lines that name items, without titles and steps. */
export function selectItemLines(lines) {
  if (lines.length === 0) {
    return { itemLines: [], isRecipe: false };
  }
  const sectionLines = lines.some(isIngredientHeading) ? selectIngredientSections(lines) : [];
  if (sectionLines.length > 0) {
    return { itemLines: sectionLines, isRecipe: true };
  }
  const methodIndex = findMethodIndex(lines);
  const isCooking = (line) => isStep(line) && !readRequest(line.text).isRequest;
  if (methodIndex >= 0 && lines.some(isCooking)) {
    return { itemLines: selectUnheadedIngredients(lines, methodIndex), isRecipe: true };
  }
  const itemLines = selectListLines(lines).filter(
    (line) => !isMetadata(line) && !isCooking(line) && !isIngredientHeading(line),
  );
  return { itemLines, isRecipe: false };
}
