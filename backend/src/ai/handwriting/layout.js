import { fitBox, getBoxCorners, rotatePoint } from './geometry.js';

// Distances are in text heights.
const MAX_ROW_OFFSET = 0.4;
const MAX_WORD_GAP = 1;

/** Returns the ends of `box` on the deskewed page. */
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

function getRowOffset(first, second) {
  return Math.abs(second.leftY - first.rightY) / Math.max(first.height, second.height);
}

function getGap(first, second) {
  return (second.left - first.right) / Math.max(first.height, second.height);
}

export function isFollowingInRow(first, second) {
  return (
    second.right > first.right &&
    getGap(first, second) > -1.5 &&
    getRowOffset(first, second) < MAX_ROW_OFFSET
  );
}

function mergeBoxes(boxes, skewAngle) {
  if (boxes.length === 1) {
    return boxes[0];
  }
  const corners = boxes.flatMap(getBoxCorners);
  const candidates = [
    skewAngle,
    ...boxes.map(({ angle }) => angle),
    Math.atan2(boxes.at(-1).centerY - boxes[0].centerY, boxes.at(-1).centerX - boxes[0].centerX),
  ].map((angle) => fitBox(corners, angle));
  return candidates.sort((first, second) => first.height - second.height)[0];
}

/** Joins the word `boxes` of each row, up to a wide gap. Returns [{ box, extent }]. */
export function groupLines({ boxes, skewAngle }) {
  const words = boxes
    .map((box) => ({ box, extent: getExtent(box, skewAngle) }))
    .sort((first, second) => first.extent.left - second.extent.left);
  const lines = [];
  for (const word of words) {
    const [line] = lines
      .filter((candidate) => isFollowingInRow(candidate.at(-1).extent, word.extent))
      .filter((candidate) => getGap(candidate.at(-1).extent, word.extent) < MAX_WORD_GAP)
      .sort(
        (first, second) =>
          getRowOffset(first.at(-1).extent, word.extent) -
          getRowOffset(second.at(-1).extent, word.extent),
      );
    if (line) {
      line.push(word);
    } else {
      lines.push([word]);
    }
  }
  return lines
    .map((line) => {
      const box = mergeBoxes(
        line.map((word) => word.box),
        skewAngle,
      );
      return { box, extent: getExtent(box, skewAngle) };
    })
    .sort((first, second) => first.extent.leftY - second.extent.leftY);
}
