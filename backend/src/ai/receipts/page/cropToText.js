import sharp from 'sharp';
import { detectText } from '../../ocr/detectText.js';
import { fitBox, getBoxCorners, rotatePoint } from '../../ocr/geometry.js';
import { openImage, renderImage, rotateImage } from '../../ocr/image.js';
import { calculateSum, clamp } from '../../ocr/statistics.js';

// Enough to locate the text, not to separate its rows.
const PREVIEW_PIXEL_COUNT = 300_000;
// The detector misses short words in the preview, such as a column of prices.
const MARGIN_RATIO = 0.15;
// The recognizer gains nothing from more, and every later step is slower.
const MAX_WIDTH_PIXELS = 1200;

// The photo is decoded once for the preview and once for the crop, and never held in full.
function openPhoto(bytes) {
  return sharp(bytes).autoOrient().toColourspace('srgb');
}

function isSideways({ boxes }) {
  const widthSum = calculateSum(boxes.map(({ width }) => width));
  return widthSum < calculateSum(boxes.map(({ height }) => height));
}

function fitText({ boxes, skewAngle }) {
  return boxes.length > 0 ? fitBox(boxes.flatMap(getBoxCorners), skewAngle) : null;
}

/** Returns the box around the text in `preview`, at the angle of its rows, or null. */
async function findTextBox(preview, signal) {
  const detection = await detectText(preview, { scale: 1, signal });
  if (!isSideways(detection)) {
    return fitText(detection);
  }
  const box = fitText(await detectText(await rotateImage(preview, 90), { scale: 1, signal }));
  return (
    box && {
      ...box,
      centerX: box.centerY,
      centerY: preview.height - box.centerX,
      angle: box.angle - Math.PI / 2,
    }
  );
}

/** Returns the whole pixels of `size` that the bounding rectangle of `box` covers. */
function getRegion(box, size) {
  const corners = getBoxCorners(box);
  const xs = corners.map(({ x }) => Math.round(clamp(x, 0, size.width)));
  const ys = corners.map(({ y }) => Math.round(clamp(y, 0, size.height)));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

async function extractBox(bytes, size, box) {
  const region = getRegion(box, size);
  const scale = Math.min(MAX_WIDTH_PIXELS / box.width, 1);
  const regionImage = await renderImage(
    openPhoto(bytes)
      .extract(region)
      .resize(Math.ceil(region.width * scale)),
  );
  const image = await renderImage(
    openImage(regionImage).rotate((-box.angle * 180) / Math.PI, { background: 'white' }),
  );

  const regionOffset = {
    x: box.centerX - region.left - region.width / 2,
    y: box.centerY - region.top - region.height / 2,
  };
  const offset = rotatePoint(regionOffset, -box.angle);
  const uprightBox = {
    centerX: image.width / 2 + offset.x * scale,
    centerY: image.height / 2 + offset.y * scale,
    width: box.width * scale,
    height: box.height * scale,
    angle: 0,
  };
  return renderImage(openImage(image).extract(getRegion(uprightBox, image)));
}

/**
 * Returns the part of the JPEG `bytes` that has text, as an image with horizontal rows that may be
 * upside down, or null if it has no text.
 */
export async function cropToText(bytes, { signal }) {
  const { autoOrient: size } = await sharp(bytes).metadata();
  const scale = Math.min(Math.sqrt(PREVIEW_PIXEL_COUNT / (size.width * size.height)), 1);
  const preview = await renderImage(openPhoto(bytes).resize(Math.ceil(size.width * scale)));
  const box = await findTextBox(preview, signal);
  if (!box) {
    return null;
  }
  const margin = box.width * MARGIN_RATIO;
  return extractBox(bytes, size, {
    centerX: box.centerX / scale,
    centerY: box.centerY / scale,
    width: (box.width + 2 * margin) / scale,
    height: (box.height + 4 * margin) / scale,
    angle: box.angle,
  });
}
