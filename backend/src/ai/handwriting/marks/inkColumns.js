import { CHANNEL_COUNT, cropImage, resizeImage, stretchContrast } from '../../ocr/image.js';
import { calculateSum } from '../../statistics.js';

// Ink columns are a row's pixels from left to right, each column an array of 1 for ink and 0 for
// paper, from top to bottom. All lengths in this directory are in these pixels.
export const ROW_HEIGHT = 40;
/** The columns extend this far beyond each end of the text. */
export const MARGIN_WIDTH = 2 * ROW_HEIGHT;

const MAX_INK_LEVEL = 128;

export async function readInkColumns(image, box) {
  const scale = ROW_HEIGHT / box.height;
  const width = Math.round(box.width * scale) + 2 * MARGIN_WIDTH;
  const crop = cropImage(image, { ...box, width: width / scale });
  const { data } = stretchContrast(await resizeImage(crop, { width, height: ROW_HEIGHT }));
  const readPixel = (x, y) => Number(data[(y * width + x) * CHANNEL_COUNT] < MAX_INK_LEVEL);
  return Array.from({ length: width }, (_, x) =>
    Array.from({ length: ROW_HEIGHT }, (__, y) => readPixel(x, y)),
  );
}

export function hasInk(pixels) {
  return pixels.includes(1);
}

export function countInk(pixels) {
  return calculateSum(pixels);
}
