import { detectText } from '../../ocr/detectText.js';
import { calculateMedian } from '../../statistics.js';

const DETECTOR_WIDTH_PIXELS = 640;
// Rows of smaller text merge. It occurs on wide paper, and when other text widens the crop.
const MIN_TEXT_HEIGHT_PIXELS = 20;
const LARGE_DETECTOR_WIDTH_PIXELS = 1120;
// Bounds the number of tiles of a very narrow image.
const MAX_SCALE = 2;
// The detector's memory grows with its input, so a long receipt is detected in tiles.
const MAX_TILE_PIXEL_COUNT = 300_000;
const TILE_OVERLAP_PIXELS = 32;

function sliceImage({ data, width, height }, top, bottom) {
  const rowLength = data.length / height;
  return { data: data.subarray(top * rowLength, bottom * rowLength), width, height: bottom - top };
}

/** A word on the border of two tiles is detected in both. */
function isSameWord(first, second) {
  return (
    Math.abs(first.centerY - second.centerY) < Math.min(first.height, second.height) / 3 &&
    Math.abs(first.centerX - second.centerX) < Math.max(first.width, second.width) / 2
  );
}

async function detectInTiles(image, { scale, signal }) {
  const tileCount = Math.ceil((image.width * image.height * scale ** 2) / MAX_TILE_PIXEL_COUNT);
  const tileHeight = Math.ceil(image.height / tileCount);
  const overlap = Math.ceil(TILE_OVERLAP_PIXELS / scale);

  const words = [];
  for (let tileTop = 0; tileTop < image.height; tileTop += tileHeight) {
    const top = Math.max(tileTop - overlap, 0);
    const bottom = Math.min(tileTop + tileHeight + overlap, image.height);
    const { boxes } = await detectText(sliceImage(image, top, bottom), { scale, signal });
    const tileWords = boxes
      .map((box) => ({ ...box, centerY: box.centerY + top }))
      .filter((box) => box.centerY > tileTop - box.height / 2)
      .filter((box) => box.centerY < tileTop + tileHeight + box.height / 2)
      .filter((box) => !words.some((word) => isSameWord(word, box)));
    words.push(...tileWords);
  }
  return words;
}

/** Returns the boxes of the words, or runs of words, in an `image` that a receipt fills. */
export async function detectWords(image, { signal }) {
  const getScale = (detectorWidth) => Math.min(detectorWidth / image.width, MAX_SCALE);
  const scale = getScale(DETECTOR_WIDTH_PIXELS);
  const words = await detectInTiles(image, { scale, signal });
  const textHeight = calculateMedian(words.map(({ height }) => height * scale));
  if (textHeight < MIN_TEXT_HEIGHT_PIXELS) {
    return detectInTiles(image, { scale: getScale(LARGE_DETECTOR_WIDTH_PIXELS), signal });
  }
  return words;
}
