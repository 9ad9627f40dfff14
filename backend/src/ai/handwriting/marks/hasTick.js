import { countInk, hasInk, MARGIN_WIDTH, ROW_HEIGHT } from './inkColumns.js';

/** A mark stands apart: the letters of a word are closer than this. */
const MIN_GAP_WIDTH = 0.12 * ROW_HEIGHT;
const MIN_MARK_SIZE = 0.3 * ROW_HEIGHT;
const MAX_MARK_WIDTH = 1.4 * ROW_HEIGHT;
/** The detector's box can include the mark, which then is this close to its end. */
const MAX_INSET = 0.4 * ROW_HEIGHT;

/** The width of a tick's short arm, as a share of the tick's width. */
const MIN_SHORT_ARM_RATIO = 0.15;
const MAX_SHORT_ARM_RATIO = 0.45;
/** The height of the short arm, as a share of the long arm's. A "V" has about 1. */
const MIN_ARM_HEIGHT_RATIO = 0.2;
const MAX_ARM_HEIGHT_RATIO = 0.65;

/** The length of a box's edge, as a share of the mark's width. A tick can stick out of the box. */
const MIN_EDGE_RATIO = 0.75;
/** The share of a checked box's center that is ink. A square bullet has more. */
const MIN_CENTER_COVERAGE = 0.1;
const MAX_CENTER_COVERAGE = 0.8;

/** Returns the `{ start, end }` column ranges of the shapes that stand apart and have a mark's width. */
function findMarkRanges(columns) {
  const ranges = [];
  for (const x of [...columns.keys()].filter((index) => hasInk(columns[index]))) {
    const range = ranges.at(-1);
    if (range && x - range.end < MIN_GAP_WIDTH) {
      range.end = x + 1;
    } else {
      ranges.push({ start: x, end: x + 1 });
    }
  }
  return ranges
    .filter(({ start, end }) => start > 0 && end < columns.length)
    .filter(({ start, end }) => end - start >= MIN_MARK_SIZE && end - start <= MAX_MARK_WIDTH);
}

function isSingleStroke(column) {
  return countInk(column) === column.lastIndexOf(1) - column.indexOf(1) + 1;
}

/** Matches one stroke that falls briefly and then rises further. */
function isTickShape(columns) {
  if (!columns.every(isSingleStroke)) {
    return false;
  }
  const centers = columns.map((column) => (column.indexOf(1) + column.lastIndexOf(1)) / 2);
  const vertexY = Math.max(...centers);
  const shortArmRatio = centers.indexOf(vertexY) / centers.length;
  const longArmHeight = vertexY - centers.at(-1);
  const armHeightRatio = (vertexY - centers[0]) / longArmHeight;
  return (
    longArmHeight >= MIN_MARK_SIZE &&
    shortArmRatio >= MIN_SHORT_ARM_RATIO &&
    shortArmRatio <= MAX_SHORT_ARM_RATIO &&
    armHeightRatio >= MIN_ARM_HEIGHT_RATIO &&
    armHeightRatio <= MAX_ARM_HEIGHT_RATIO
  );
}

function sliceMiddleHalf(values) {
  return values.slice(values.length / 4, (3 * values.length) / 4);
}

/** Returns the `[first, last]` indexes of the `lines` that are at least `length` long. */
function findEdges(lines, length) {
  const isEdge = (line) => countInk(line) >= length;
  return [lines.findIndex(isEdge), lines.findLastIndex(isEdge)];
}

/** Matches four straight edges with a tick or a cross between them. */
function isCheckedBox(columns) {
  const rows = columns[0].map((_, y) => columns.map((column) => column[y]));
  const edgeLength = MIN_EDGE_RATIO * columns.length;
  const [left, right] = findEdges(columns, edgeLength);
  const [top, bottom] = findEdges(rows, edgeLength);
  if (Math.min(right - left, bottom - top) < edgeLength) {
    return false;
  }
  const center = sliceMiddleHalf(columns.slice(left, right)).flatMap((column) =>
    sliceMiddleHalf(column.slice(top, bottom)),
  );
  const coverage = countInk(center) / center.length;
  return coverage >= MIN_CENTER_COVERAGE && coverage <= MAX_CENTER_COVERAGE;
}

/** Returns whether the row has a tick or a checked box before or after its text. */
export function hasTick(columns) {
  const textEnd = columns.length - MARGIN_WIDTH;
  return findMarkRanges(columns)
    .filter(({ start, end }) => start < MARGIN_WIDTH + MAX_INSET || end > textEnd - MAX_INSET)
    .map(({ start, end }) => columns.slice(start, end))
    .some((markColumns) => isTickShape(markColumns) || isCheckedBox(markColumns));
}
