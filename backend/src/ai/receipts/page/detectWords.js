import { detectText } from '../../ocr/detectText.js';

const DETECTOR_WIDTH_PIXELS = 640;
// Bounds the number of tiles of a very narrow image.
const MAX_SCALE = 2;
// The detector's memory grows with its input, so a long receipt is detected in tiles.
const MAX_TILE_HEIGHT_PIXELS = 480;
const TILE_OVERLAP_PIXELS = 32;

function sliceImage({ data, width, height }, top, bottom) {
  const rowLength = data.length / height;
  return { data: data.subarray(top * rowLength, bottom * rowLength), width, height: bottom - top };
}

/** Returns the boxes of the words, or runs of words, in an `image` that a receipt fills. */
export async function detectWords(image, { signal }) {
  const scale = Math.min(DETECTOR_WIDTH_PIXELS / image.width, MAX_SCALE);
  const tileCount = Math.ceil((image.height * scale) / MAX_TILE_HEIGHT_PIXELS);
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

/** A word on the border of two tiles is detected in both. */
function isSameWord(first, second) {
  return (
    Math.abs(first.centerY - second.centerY) < Math.min(first.height, second.height) / 3 &&
    Math.abs(first.centerX - second.centerX) < Math.max(first.width, second.width) / 2
  );
}
