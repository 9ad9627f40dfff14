import { countInk, hasInk, MARGIN_WIDTH, ROW_HEIGHT } from './inkColumns.js';

/** A line can rise or fall by one pixel in this many, which is flatter than cursive writing. */
const STEP_WIDTH = 5;
const MIN_TEXT_WIDTH = 1.2 * ROW_HEIGHT;
const MIN_LINE_COVERAGE = 0.95;
const MAX_MARGIN_COVERAGE = 0.6;
/** The share of the row's ink that is above a line through the text, and above one under it. */
const MIN_THROUGH_RATIO = 0.2;
const MIN_UNDER_RATIO = 0.6;

function selectBestPath(paths) {
  return paths.reduce((best, path) => (path.inkOn > best.inkOn ? path : best));
}

/** Returns the ink on and above the nearly level path across `columns` that covers the most. */
function findBestPath(columns) {
  let paths = Array.from({ length: ROW_HEIGHT }, () => ({ inkOn: 0, inkAbove: 0 }));
  for (const [x, column] of columns.entries()) {
    const maxStep = x % STEP_WIDTH === 0 ? 1 : 0;
    const previousPaths = paths;
    paths = column.map((pixel, y) => {
      const path = selectBestPath(previousPaths.slice(Math.max(0, y - maxStep), y + maxStep + 1));
      return { inkOn: path.inkOn + pixel, inkAbove: path.inkAbove + countInk(column.slice(0, y)) };
    });
  }
  return selectBestPath(paths);
}

/** The paper's own lines continue beyond the text. */
function hasRuledLine(columns) {
  const margins = [columns.slice(0, MARGIN_WIDTH), columns.slice(-MARGIN_WIDTH)];
  return margins.some((margin) => findBestPath(margin).inkOn / MARGIN_WIDTH > MAX_MARGIN_COVERAGE);
}

/** Returns where an unbroken line was drawn along the text: 'through', 'under' or null. */
export function findPenLine(columns) {
  const boxColumns = columns.slice(MARGIN_WIDTH, -MARGIN_WIDTH);
  const textColumns = boxColumns.slice(
    boxColumns.findIndex(hasInk),
    boxColumns.findLastIndex(hasInk) + 1,
  );
  if (textColumns.length < MIN_TEXT_WIDTH) {
    return null;
  }
  const { inkOn, inkAbove } = findBestPath(textColumns);
  const aboveRatio = inkAbove / countInk(textColumns.flat());
  const isUnbroken = inkOn / textColumns.length >= MIN_LINE_COVERAGE;
  if (!isUnbroken || aboveRatio < MIN_THROUGH_RATIO || hasRuledLine(columns)) {
    return null;
  }
  return aboveRatio < MIN_UNDER_RATIO ? 'through' : 'under';
}
