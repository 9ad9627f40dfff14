import { calculateMean, calculateSum } from '../statistics.js';

// A box is { centerX, centerY, width, height, angle }, in pixels and clockwise radians.

/** Returns the x of the left edge of a box that is nearly horizontal. */
export function getLeftEdge({ centerX, width }) {
  return centerX - width / 2;
}

/** Returns the x of the right edge of a box that is nearly horizontal. */
export function getRightEdge({ centerX, width }) {
  return centerX + width / 2;
}

/** Returns the total width of `boxes` divided by their total height. */
export function calculateAspectRatio(boxes) {
  const widthSum = calculateSum(boxes.map(({ width }) => width));
  return widthSum / calculateSum(boxes.map(({ height }) => height));
}

/** Returns whether the text in `boxes` runs up or down the image. */
export function isVerticalText(boxes) {
  return calculateAspectRatio(boxes) < 1;
}

export function rotatePoint({ x, y }, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the direction in which `points` vary most, between -π/2 and π/2. */
export function calculatePrincipalAngle(points) {
  const meanX = calculateMean(points.map(({ x }) => x));
  const meanY = calculateMean(points.map(({ y }) => y));
  const varianceX = calculateSum(points.map(({ x }) => (x - meanX) ** 2));
  const varianceY = calculateSum(points.map(({ y }) => (y - meanY) ** 2));
  const covariance = calculateSum(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  return Math.atan2(2 * covariance, varianceX - varianceY) / 2;
}

/** Returns the smallest box at `angle` that contains `points`. */
export function fitBox(points, angle) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { centerX: center.x, centerY: center.y, width: right - left, height: bottom - top, angle };
}

export function getBoxCorners({ centerX, centerY, width, height, angle }) {
  return [-width / 2, width / 2].flatMap((x) =>
    [-height / 2, height / 2].map((y) => {
      const offset = rotatePoint({ x, y }, angle);
      return { x: centerX + offset.x, y: centerY + offset.y };
    }),
  );
}
