import { createEntries } from './createEntries.js';
import { joinAmountLines } from './lines/joinAmountLines.js';
import { containsLetterOrEmoji } from './words/matchWords.js';
import { readChecklist } from './formats/readChecklist.js';
import { readIngredientItems, readLineItems } from './lines/readLineItems.js';
import { readLines } from './lines/readLines.js';
import { readTask } from './requests/readRequest.js';
import { readCells, readTable } from './formats/readTable.js';
import { selectListLines, selectTaskLines } from './formats/selectListLines.js';
import { selectRecipeLines } from './formats/selectRecipeLines.js';
import { splitTasks } from './requests/splitTasks.js';

function readTasks(lines) {
  return selectTaskLines(lines)
    .flatMap((line) => (line.marker ? line.text : splitTasks(line.text).map(readTask)))
    .map((name) => ({ name }))
    .filter(({ name }) => containsLetterOrEmoji(name));
}

function readItems(separateLines, options) {
  const lines = joinAmountLines(separateLines, options);
  const recipeLines = selectRecipeLines(lines);
  const isRecipe = recipeLines.length > 0;
  const itemLines = isRecipe ? recipeLines : selectListLines(lines);
  const readText = isRecipe ? readIngredientItems : readLineItems;
  return itemLines.flatMap((line) => readCells(line, options) ?? readText(line, options));
}

/**
 * Returns the entries in a list, message, table, recipe or transcript. An entry is `{ name,
 * quantity, unit, categoryId, note?, confidence?, unitPriceMinor?, priceBasis? }`, within LIMITS.
 * `options` is `{ listType, locale, currency }`, all optional. On a tasks list, no amount is read.
 */
export function parseText(text, options = {}) {
  const { items: checklistItems, otherLines } = readChecklist(readLines(text), options);
  const readOtherItems = options.listType === 'tasks' ? readTasks : readItems;
  const otherItems = readTable(otherLines, options) ?? readOtherItems(otherLines, options);
  return [...checklistItems, ...otherItems].flatMap((item) => createEntries(item, options));
}
