import sharp from 'sharp';
import { detectText } from '../../ocr/detectText.js';
import { fitBox, getBoxCorners, isVerticalText, rotatePoint } from '../../ocr/geometry.js';
import { openImage, renderImage, rotateImage } from '../../ocr/image.js';
import { clamp } from '../../statistics.js';

// Enough to locate the text, not to separate its rows.
const PREVIEW_PIXEL_COUNT = 300_000;
const MAX_ZOOMED_AREA_RATIO = 0.7;
// The detector misses short words in the preview, such as a column of prices.
const HORIZONTAL_MARGIN_RATIO = 0.15;
const VERTICAL_MARGIN_RATIO = 0.3;
// The recognizer gains nothing from more, and every later step is slower.
const MAX_SHORT_EDGE_PIXELS = 1200;

const getArea = ({ width, height }) => width * height;

/** The photo is decoded again for each region, so that it is never held in full. */
function renderRegion(bytes, region, scale) {
  const photo = sharp(bytes).autoOrient().toColourspace('srgb');
  return renderImage(photo.extract(region).resize(Math.ceil(region.width * scale)));
}

function fitTextBox({ boxes, skewAngle }) {
  return boxes.length > 0 ? fitBox(boxes.flatMap(getBoxCorners), skewAngle) : null;
}

/** Returns the box around the text of a preview, at the angle of its rows, or null. */
async function findTextBox({ image, detection }, signal) {
  if (!isVerticalText(detection.boxes)) {
    return fitTextBox(detection);
  }
  const box = fitTextBox(await detectText(await rotateImage(image, 90), { scale: 1, signal }));
  if (!box) {
    return null;
  }
  // The inverse of the rotation by 90 degrees.
  return {
    ...box,
    centerX: box.centerY,
    centerY: image.height - box.centerX,
    angle: box.angle - Math.PI / 2,
  };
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
  const scale = Math.min(MAX_SHORT_EDGE_PIXELS / Math.min(box.width, box.height), 1);
  const regionImage = await renderRegion(bytes, region, scale);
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

/** Returns `box`, which is in a preview of `region` at `scale`, in the photo and with a margin. */
function convertToPhotoBox(box, { region, scale }) {
  const shortEdge = Math.min(box.width, box.height);
  return {
    centerX: region.left + box.centerX / scale,
    centerY: region.top + box.centerY / scale,
    width: (box.width + 2 * shortEdge * HORIZONTAL_MARGIN_RATIO) / scale,
    height: (box.height + 2 * shortEdge * VERTICAL_MARGIN_RATIO) / scale,
    angle: box.angle,
  };
}

async function detectInPreview(bytes, region, signal) {
  const scale = Math.min(Math.sqrt(PREVIEW_PIXEL_COUNT / getArea(region)), 1);
  const image = await renderRegion(bytes, region, scale);
  return { region, scale, image, detection: await detectText(image, { scale: 1, signal }) };
}

/**
 * Returns the part of the JPEG `bytes` that has text, as an image with horizontal rows that may be
 * upside down, or null if it has no text.
 */
export async function cropToText(bytes, { signal }) {
  const { autoOrient: size } = await sharp(bytes).metadata();
  let preview = await detectInPreview(bytes, { left: 0, top: 0, ...size }, signal);
  const roughBox = fitTextBox({ ...preview.detection, skewAngle: 0 });
  if (!roughBox) {
    return null;
  }
  // The rows of a distant receipt merge into regions that have no direction.
  const textRegion = getRegion(convertToPhotoBox(roughBox, preview), size);
  if (getArea(textRegion) < getArea(size) * MAX_ZOOMED_AREA_RATIO) {
    preview = await detectInPreview(bytes, textRegion, signal);
  }
  const box = await findTextBox(preview, signal);
  return box && extractBox(bytes, size, convertToPhotoBox(box, preview));
}
