import { fitBox, getBoxCorners } from './geometry.js';
import { calculateGap, calculateRowOffset, getExtent, isFollowingInRow } from './extents.js';

// Distances are in text heights.
const MAX_WORD_GAP = 1;
const COLUMN_TOLERANCE = 0.6;
const MIN_COLUMN_ROW_COUNT = 3;

function isNextWord(first, second) {
  return isFollowingInRow(first, second) && calculateGap(first, second) < MAX_WORD_GAP;
}

/** A long row can end near the next column, which is detected by other rows that start there. */
function isAlignedWithColumn(word, rowStarts) {
  const tolerance = COLUMN_TOLERANCE * word.height;
  const alignedStarts = rowStarts.filter(({ left }) => Math.abs(left - word.left) < tolerance);
  return alignedStarts.length >= MIN_COLUMN_ROW_COUNT;
}

function findPrecedingGroup(groups, word, rowStarts) {
  const [group] = groups
    .filter((words) => isNextWord(words.at(-1), word))
    .sort(
      (first, second) =>
        calculateRowOffset(first.at(-1), word) - calculateRowOffset(second.at(-1), word),
    );
  const isSeparated = group && calculateGap(group.at(-1), word) > 0;
  return isSeparated && isAlignedWithColumn(word, rowStarts) ? undefined : group;
}

/** Returns the box of minimum height around `boxes`, which are in reading order. */
function mergeBoxes(boxes) {
  const [firstBox, lastBox] = [boxes[0], boxes.at(-1)];
  if (firstBox === lastBox) {
    return firstBox;
  }
  const rowAngle = Math.atan2(
    lastBox.centerY - firstBox.centerY,
    lastBox.centerX - firstBox.centerX,
  );
  const corners = boxes.flatMap(getBoxCorners);
  const [minHeightBox] = [rowAngle, ...boxes.map(({ angle }) => angle)]
    .map((angle) => fitBox(corners, angle))
    .sort((first, second) => first.height - second.height);
  return minHeightBox;
}

/**
 * Joins word `boxes` into segments: runs of words in one row and one column. Returns their
 * extents, each with its `box`, from top to bottom.
 */
export function groupSegments({ boxes, skewAngle }) {
  const words = boxes
    .map((box) => ({ ...getExtent(box, skewAngle), box }))
    .sort((first, second) => first.left - second.left);
  const rowStarts = words.filter((word) => !words.some((other) => isNextWord(other, word)));

  const groups = [];
  for (const word of words) {
    const group = findPrecedingGroup(groups, word, rowStarts);
    if (group) {
      group.push(word);
    } else {
      groups.push([word]);
    }
  }
  return groups
    .map((group) => mergeBoxes(group.map(({ box }) => box)))
    .map((box) => ({ ...getExtent(box, skewAngle), box }))
    .sort((first, second) => first.leftY - second.leftY);
}
