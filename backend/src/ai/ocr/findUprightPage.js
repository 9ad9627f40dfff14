import { calculateAspectRatio, isVerticalText } from './geometry.js';
import { rotateImage } from './image.js';

// At or above this ratio of width to height, segments are treated as horizontal rows.
const MIN_HORIZONTAL_ASPECT_RATIO = 2;

function listBoxes({ segments }) {
  return segments.map(({ box }) => box);
}

/** Returns the rotations to test, in degrees, most probable first. Each needs one detection. */
function listRotations(boxes) {
  if (isVerticalText(boxes)) {
    return [90, 270, 0, 180];
  }
  return calculateAspectRatio(boxes) >= MIN_HORIZONTAL_ASPECT_RATIO ? [0, 180] : [0, 180, 90, 270];
}

/**
 * Returns the page `{ image, segments }` for the multiple of 90 degrees at which `scorePage(page)`
 * is highest. `detectSegments(image)` resolves to segments that each have a `box`. The search stops
 * at the first score of at least `sufficientScore`.
 */
export async function findUprightPage(image, { detectSegments, scorePage, sufficientScore }) {
  const originalPage = { image, segments: await detectSegments(image) };
  if (originalPage.segments.length === 0) {
    return originalPage;
  }
  let best = { page: originalPage, score: 0 };
  for (const degrees of listRotations(listBoxes(originalPage))) {
    let page = originalPage;
    if (degrees !== 0) {
      const rotatedImage = await rotateImage(image, degrees);
      page = { image: rotatedImage, segments: await detectSegments(rotatedImage) };
    }
    const score = isVerticalText(listBoxes(page)) ? 0 : await scorePage(page);
    if (score > best.score) {
      best = { page, score };
    }
    if (score >= sufficientScore) {
      break;
    }
  }
  return best.page;
}
