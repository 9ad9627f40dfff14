import { getLeftEdge, getRightEdge } from '../../ocr/geometry.js';
import { calculateMedian, calculateSum } from '../../statistics.js';

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.6;
const MAX_WORD_OVERLAP = 1.5;
const SLOPE_RADIUS = 3;
// Boxes that are closer together than this do not determine the curvature of their rows.
const CURVATURE_DAMPING = 2;
// Only a box this much wider than high has an angle of its own.
const MIN_SLOPED_ASPECT_RATIO = 2;
// Relative to the narrower of two words, which can be narrower than MAX_WORD_OVERLAP.
const MAX_WIDTH_OVERLAP_RATIO = 0.8;

/**
 * Returns the y at which the row through `box` reaches `targetX`. Perspective and curled paper make
 * the slope of a row vary along it, so a line is fitted to the slopes of the boxes around that row.
 */
function traceRow(box, targetX, { slopedBoxes, textHeight }) {
  const samples = slopedBoxes.map(({ centerX, centerY, width, angle }) => ({
    x: centerX,
    slope: Math.tan(angle),
    weight: width / (1 + ((centerY - box.centerY) / (textHeight * SLOPE_RADIUS)) ** 4),
  }));
  const weightSum = calculateSum(samples.map(({ weight }) => weight)) || 1;
  const calculateWeightedMean = (getValue) =>
    calculateSum(samples.map((sample) => getValue(sample) * sample.weight)) / weightSum;
  const meanX = calculateWeightedMean(({ x }) => x);
  const meanSlope = calculateWeightedMean(({ slope }) => slope);
  const covariance = calculateWeightedMean(({ x, slope }) => (x - meanX) * (slope - meanSlope));
  const variance = calculateWeightedMean(({ x }) => (x - meanX) ** 2);
  const curvature = covariance / (variance + (textHeight * CURVATURE_DAMPING) ** 2);

  const slope = meanSlope + curvature * ((box.centerX + targetX) / 2 - meanX);
  return box.centerY + slope * (targetX - box.centerX);
}

function isOverlapping(first, second) {
  const overlap =
    Math.min(getRightEdge(first), getRightEdge(second)) -
    Math.max(getLeftEdge(first), getLeftEdge(second));
  const maxOverlap = Math.min(first.height, second.height) * MAX_WORD_OVERLAP;
  return (
    overlap > Math.min(maxOverlap, MAX_WIDTH_OVERLAP_RATIO * Math.min(first.width, second.width))
  );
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
  const textHeight = calculateMedian(boxes.map(({ height }) => height));
  const slopedBoxes = boxes.filter(({ width, height }) => width > height * MIN_SLOPED_ASPECT_RATIO);
  const middleX = calculateMedian(boxes.map(({ centerX }) => centerX));
  const words = boxes.map((box) => ({
    box,
    y: traceRow(box, middleX, { slopedBoxes, textHeight }),
  }));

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
    .map((row) =>
      row.map(({ box }) => box).sort((first, second) => first.centerX - second.centerX),
    );
}
