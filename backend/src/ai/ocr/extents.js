import { rotatePoint } from './geometry.js';

// An extent is { left, right, leftY, rightY, height }: the two ends of a box's center line on the
// deskewed page. Distances between extents are in text heights.
const MAX_ROW_OFFSET = 0.4;
// Boxes include a margin, so neighboring words overlap.
const MAX_OVERLAP = 1.5;

export function getExtent(box, skewAngle) {
  const center = rotatePoint({ x: box.centerX, y: box.centerY }, -skewAngle);
  const offset = rotatePoint({ x: box.width / 2, y: 0 }, box.angle - skewAngle);
  return {
    left: center.x - offset.x,
    right: center.x + offset.x,
    leftY: center.y - offset.y,
    rightY: center.y + offset.y,
    height: box.height,
  };
}

export function calculateRowOffset(first, second) {
  return Math.abs(second.leftY - first.rightY) / Math.max(first.height, second.height);
}

export function calculateGap(first, second) {
  return (second.left - first.right) / Math.max(first.height, second.height);
}

/** Returns whether `second` is to the right of `first` in the same row, at any distance. */
export function isFollowingInRow(first, second) {
  return (
    second.left > first.left &&
    second.right > first.right &&
    calculateGap(first, second) > -MAX_OVERLAP &&
    calculateRowOffset(first, second) < MAX_ROW_OFFSET
  );
}
