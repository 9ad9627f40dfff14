import { findCatalogEntry, findUnit } from '@tallybag/common';
import { calculateGap, isFollowingInRow } from '../ocr/extents.js';
import { calculateMedian } from '../statistics.js';
import { findWords, UNIT_WORDS } from './vocabulary.js';

// In text heights. A smaller offset between left edges is an indent.
const MIN_COLUMN_OFFSET = 2;
const MIN_ADJACENT_ROW_COUNT = 2;

/** Matches "2", "500 g" and "3.", but not "6 rolls". */
function isAmount({ text }) {
  const words = findWords(text);
  const hasOnlyUnits = words.every((word) => UNIT_WORDS.includes(word));
  return /\d/.test(text) && hasOnlyUnits && !findCatalogEntry(words.join(' '));
}

/** Matches "2 cases", which names an item when its row has no other name. */
function hasCountUnit({ text }) {
  return findWords(text).some((word) => findUnit(word)?.isMeasure === false);
}

function findNearestRowSegment(amount, rows) {
  const getDistance = (row) => Math.max(calculateGap(row, amount), calculateGap(amount, row));
  const [nearestRow] = rows
    .filter((row) => isFollowingInRow(row, amount) || isFollowingInRow(amount, row))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestRow;
}

/** Returns the segments with names, each joined with the separate amount segments in its row. */
function joinAmounts(segments) {
  const names = segments.filter(
    (segment) => !isAmount(segment) && findWords(segment.text).length > 0,
  );
  const partsByName = new Map(names.map((name) => [name, [name]]));
  for (const amount of segments.filter(isAmount)) {
    const name = findNearestRowSegment(amount, names);
    if (name) {
      partsByName.get(name).push(amount);
    } else if (hasCountUnit(amount)) {
      partsByName.set(amount, [amount]);
    }
  }
  return [...partsByName].map(([name, parts]) => {
    parts.sort((first, second) => first.left - second.left);
    return { ...name, left: parts[0].left, text: parts.map(({ text }) => text).join(' ') };
  });
}

/** Splits `rows` where consecutive left edges differ by at least MIN_COLUMN_OFFSET. */
function groupByLeftEdge(rows) {
  const minOffset = MIN_COLUMN_OFFSET * calculateMedian(rows.map(({ height }) => height));
  const groups = [];
  for (const row of rows.toSorted((first, second) => first.left - second.left)) {
    const group = groups.at(-1);
    if (group && row.left - group.at(-1).left < minOffset) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

/** A centered title also has a distinct left edge, but no adjacent rows. */
function isAdjacentToColumn(group, column) {
  const isRightOf = (row, other) =>
    Math.abs(row.leftY - other.leftY) < row.height && other.right < row.left;
  const adjacentRows = group.filter((row) => column.some((other) => isRightOf(row, other)));
  return adjacentRows.length >= MIN_ADJACENT_ROW_COUNT;
}

/** Returns the rows of the page in reading order: column by column, from top to bottom. */
export function arrangeRows(segments) {
  const columns = [];
  for (const group of groupByLeftEdge(joinAmounts(segments))) {
    const column = columns.at(-1);
    if (column && !isAdjacentToColumn(group, column)) {
      column.push(...group);
    } else {
      columns.push(group);
    }
  }
  return columns.flatMap((column) => column.sort((first, second) => first.leftY - second.leftY));
}
