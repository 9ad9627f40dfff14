import { calculateMedian, calculateSum } from '../../ocr/statistics.js';

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_OVERLAP = 1.5;
const SLOPE_RADIUS = 3;
// Only a box this much wider than high has an angle of its own.
const MIN_SLOPED_ASPECT_RATIO = 4;
const SLOPE_SAMPLE_COUNT = 6;

const getLeft = ({ centerX, width }) => centerX - width / 2;
const getRight = ({ centerX, width }) => centerX + width / 2;

/** Returns `getSlope(x, y)`. Perspective and curled paper make the slope of rows vary. */
function createSlopeField(boxes, textHeight) {
  const slopedBoxes = boxes.filter(({ width, height }) => width > height * MIN_SLOPED_ASPECT_RATIO);
  return (x, y) => {
    const weights = slopedBoxes.map((box) => {
      const distance = Math.hypot((box.centerX - x) / 2, box.centerY - y);
      return box.width ** 2 / (1 + (distance / (textHeight * SLOPE_RADIUS)) ** 4);
    });
    const slopes = slopedBoxes.map(({ angle }, index) => Math.tan(angle) * weights[index]);
    return calculateSum(slopes) / (calculateSum(weights) || 1);
  };
}

/** Returns the y at which the row through the center of `box` reaches `targetX`. */
function traceRow(box, targetX, getSlope) {
  const stepX = (targetX - box.centerX) / SLOPE_SAMPLE_COUNT;
  let y = box.centerY;
  for (let step = 0; step < SLOPE_SAMPLE_COUNT; step += 1) {
    y += stepX * getSlope(box.centerX + stepX * (step + 0.5), y);
  }
  return y;
}

function isOverlapping(first, second) {
  const overlap =
    Math.min(getRight(first), getRight(second)) - Math.max(getLeft(first), getLeft(second));
  const maxOverlap = Math.min(first.height, second.height) * MAX_WORD_OVERLAP;
  return overlap > Math.min(maxOverlap, 0.8 * Math.min(first.width, second.width));
}

function listNeighborPairs(words) {
  return words
    .flatMap((first, index) =>
      words.slice(index + 1).map((second) => {
        const height = Math.max(first.box.height, second.box.height);
        return { first, second, offset: Math.abs(first.y - second.y) / height };
      }),
    )
    .filter(({ offset }) => offset < MAX_ROW_OFFSET)
    .sort((first, second) => first.offset - second.offset);
}

const getRowY = (row) => calculateMedian(row.map(({ y }) => y));

/** Groups word `boxes` into rows. Returns the rows from the top, each as its boxes from the left. */
export function arrangeRows(boxes) {
  const getSlope = createSlopeField(boxes, calculateMedian(boxes.map(({ height }) => height)));
  const middleX = calculateMedian(boxes.map(({ centerX }) => centerX));
  const words = boxes.map((box) => ({ box, y: traceRow(box, middleX, getSlope) }));

  // The best aligned words are joined first, and two words above each other never share a row.
  const rowsByWord = new Map(words.map((word) => [word, [word]]));
  for (const { first, second } of listNeighborPairs(words)) {
    const [firstRow, secondRow] = [rowsByWord.get(first), rowsByWord.get(second)];
    const hasConflict = firstRow.some(({ box }) =>
      secondRow.some((other) => isOverlapping(box, other.box)),
    );
    if (!hasConflict) {
      const row = [...firstRow, ...secondRow];
      row.forEach((word) => rowsByWord.set(word, row));
    }
  }
  return [...new Set(rowsByWord.values())]
    .sort((first, second) => getRowY(first) - getRowY(second))
    .map((row) => row.map(({ box }) => box).sort((a, b) => a.centerX - b.centerX));
}
