import { findCatalogEntry, matchCategory } from '@tallybag/common';
import { calculateMedian } from '../statistics.js';
import { findWords, SECTION_WORDS, SHOPPING_TITLE_WORDS, TITLE_WORDS } from './vocabulary.js';

const MIN_SECTION_COUNT = 2;
const MIN_ROW_COUNT_BELOW_TITLE = 3;
// Relative to the median of the rows below.
const TITLE_HEIGHT_RATIO = 1.4;
const TITLE_SPACING_RATIO = 1.5;
const TRAILING_COLON = /: ?-?$/;

function hasOnlyWords({ text }, ...wordLists) {
  return findWords(text).every((word) => wordLists.some((words) => words.includes(word)));
}

/** Matches "Shopping list", "Monday 3 May" and "Total 12.50". "Groceries" can be a task. */
function isTitleText(row, { holdsTasks }) {
  if (holdsTasks) {
    return hasOnlyWords(row, TITLE_WORDS);
  }
  const isList = findWords(row.text).at(-1) === 'list';
  return isList || hasOnlyWords(row, TITLE_WORDS, SHOPPING_TITLE_WORDS);
}

/** Returns whether the first row is outside the catalog and has a title's height or spacing. */
function hasTitleByLayout([firstRow, ...otherRows]) {
  if (otherRows.length < MIN_ROW_COUNT_BELOW_TITLE) {
    return false;
  }
  if (/\d/.test(firstRow.text) || findCatalogEntry(firstRow.text)) {
    return false;
  }
  const height = calculateMedian(otherRows.map((row) => row.height));
  const spacing = calculateMedian(
    otherRows.slice(1).map((row, index) => row.leftY - otherRows[index].leftY),
  );
  return (
    firstRow.height > height * TITLE_HEIGHT_RATIO ||
    otherRows[0].leftY - firstRow.leftY > spacing * TITLE_SPACING_RATIO
  );
}

/** "Fruit" above "apples" is a heading, and "fruit" above "soap" is an item. */
function canBeSectionHeading(row, nextRow) {
  const isSectionName = (candidate) =>
    hasOnlyWords(candidate, SECTION_WORDS) && !/\d/.test(candidate.text);
  if (!nextRow || !isSectionName(row) || isSectionName(nextRow)) {
    return false;
  }
  return !findCatalogEntry(row.text) || matchCategory(row.text) === matchCategory(nextRow.text);
}

function findSectionHeadings(rows) {
  const headings = rows.filter((row, index) => canBeSectionHeading(row, rows[index + 1]));
  return headings.length >= MIN_SECTION_COUNT ? headings : [];
}

/** An underlined product is an emphasized item. */
function isUnderlinedHeading({ text, isUnderlined }) {
  return isUnderlined && !/\d/.test(text) && !findCatalogEntry(text);
}

/** Returns the Set of titles, section headings and totals in `rows`, which are in reading order. */
export function findHeadings(rows, { holdsTasks }) {
  const nonFinalRows = rows.slice(0, -1);
  const headings = [
    ...rows.filter((row) => isTitleText(row, { holdsTasks })),
    ...nonFinalRows.filter(({ text }) => TRAILING_COLON.test(text)),
  ];
  // The other rules tell a heading from a product by the catalog, which has few tasks.
  if (holdsTasks) {
    return new Set(headings);
  }
  return new Set([
    ...headings,
    ...nonFinalRows.filter(isUnderlinedHeading),
    ...findSectionHeadings(rows),
    ...(hasTitleByLayout(rows) ? [rows[0]] : []),
  ]);
}
