import { calculatePrincipalAngle, fitBox } from './geometry.js';
import { createModelInput, resizeImage } from './image.js';
import { runDetector } from './models.js';
import { calculateMedian } from '../statistics.js';

const INPUT_MULTIPLE_PIXELS = 32;
const IMAGENET_NORMALIZATION = { means: [0.485, 0.456, 0.406], deviations: [0.229, 0.224, 0.225] };
const PIXEL_THRESHOLD = 0.3;
const REGION_THRESHOLD = 0.5;
const MIN_REGION_PIXELS = 12;
// The detector outputs a shrunken kernel of each word. This is PaddleOCR's expansion ratio.
const UNCLIP_RATIO = 2;
// Below this aspect ratio, the principal angle of a region is unreliable.
const MIN_DIRECTED_ASPECT_RATIO = 4;
const MAX_SKEW_RADIANS = Math.PI / 4;

/** Returns the pixel indexes of the region around `startIndex`, and marks them in `isVisited`. */
function fillRegion({ probabilities, width }, startIndex, isVisited) {
  const indexes = [startIndex];
  isVisited[startIndex] = 1;
  for (const index of indexes) {
    const column = index % width;
    const neighbors = [index - width, index + width];
    if (column > 0) {
      neighbors.push(index - 1);
    }
    if (column < width - 1) {
      neighbors.push(index + 1);
    }
    for (const neighbor of neighbors) {
      if (probabilities[neighbor] > PIXEL_THRESHOLD && !isVisited[neighbor]) {
        isVisited[neighbor] = 1;
        indexes.push(neighbor);
      }
    }
  }
  return indexes;
}

/** Returns the connected regions of text in `textMap`, each as its points in `image`. */
function findRegions(textMap, image) {
  const { probabilities, width, height } = textMap;
  const isVisited = new Uint8Array(probabilities.length);
  const regions = [];
  for (let index = 0; index < probabilities.length; index += 1) {
    if (isVisited[index] || probabilities[index] <= PIXEL_THRESHOLD) {
      continue;
    }
    const indexes = fillRegion(textMap, index, isVisited);
    const probabilitySum = indexes.reduce((sum, pixel) => sum + probabilities[pixel], 0);
    if (indexes.length >= MIN_REGION_PIXELS && probabilitySum / indexes.length > REGION_THRESHOLD) {
      regions.push(indexes);
    }
  }
  return regions.map((indexes) =>
    indexes.map((index) => ({
      x: (((index % width) + 0.5) * image.width) / width,
      y: ((Math.floor(index / width) + 0.5) * image.height) / height,
    })),
  );
}

function hasTextDirection({ width, height, angle }) {
  return width > height * MIN_DIRECTED_ASPECT_RATIO && Math.abs(angle) < MAX_SKEW_RADIANS;
}

function expandBox(box) {
  const margin = (box.width * box.height * UNCLIP_RATIO) / (2 * (box.width + box.height));
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

/**
 * Returns `boxes`, one for each word or run of words, and the median `skewAngle` of the text. The
 * detector runs on `image` resized by `scale`, and the boxes are in the coordinates of `image`.
 */
export async function detectText(image, { scale, signal }) {
  const [width, height] = [image.width, image.height].map(
    (length) => Math.ceil((length * scale) / INPUT_MULTIPLE_PIXELS) * INPUT_MULTIPLE_PIXELS,
  );
  const scaledImage = await resizeImage(image, { width, height });
  const output = await runDetector(createModelInput(scaledImage, IMAGENET_NORMALIZATION), signal);

  const regions = findRegions({ probabilities: output.data, width, height }, image);
  const kernelBoxes = regions.map((points) => fitBox(points, calculatePrincipalAngle(points)));
  const skewAngle =
    calculateMedian(kernelBoxes.filter(hasTextDirection).map(({ angle }) => angle)) ?? 0;
  const boxes = kernelBoxes
    .map((box, index) => (hasTextDirection(box) ? box : fitBox(regions[index], skewAngle)))
    .filter((box) => box.width > 0 && box.height > 0)
    .map(expandBox);
  return { boxes, skewAngle };
}
