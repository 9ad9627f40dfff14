import sharp from 'sharp';

const PHOTO = { width: 3024, height: 4032, channels: 3 };
const TABLE_COLOR = [128, 92, 60];
// The fraction of the photo's height, or else width, that the paper takes.
const PAPER_FILL_RATIO = 0.85;
// How much narrower the top of the paper is than its middle.
const PERSPECTIVE_RATIO = 0.06;
const SHADOW_BRIGHTNESS = 0.55;
const SHADOW_EDGE_PIXELS = 150;
const NOISE_LEVELS = 10;
// The quality at which the app uploads a photo.
const JPEG_QUALITY = 85;

function getBrightness(x, y) {
  const distance = (y - PHOTO.height * 0.45 - x * 0.4) / SHADOW_EDGE_PIXELS;
  const shade = Math.min(Math.max(distance, 0), 1);
  return 1 - shade * (1 - SHADOW_BRIGHTNESS);
}

/** Returns `getOffset(x, y)`: the offset in `paper` of what the photo shows there, or -1. */
function createProjection(paper, degrees) {
  const [sine, cosine] = [Math.sin, Math.cos].map((get) => get((degrees * Math.PI) / 180));
  return (x, y) => {
    const [offsetX, offsetY] = [x - PHOTO.width / 2, y - PHOTO.height / 2];
    const uprightY = offsetY * cosine - offsetX * sine;
    const depth = 1 + (PERSPECTIVE_RATIO * uprightY) / (paper.height / 2);
    const column = Math.round((offsetX * cosine + offsetY * sine) / depth + paper.width / 2);
    const row = Math.round(uprightY / depth + paper.height / 2);
    const isOnPaper = column >= 0 && column < paper.width && row >= 0 && row < paper.height;
    return isOnPaper ? (row * paper.width + column) * PHOTO.channels : -1;
  };
}

/**
 * Returns the JPEG `scan` as a 12-megapixel photo of it on a table: in perspective, tilted by
 * `degrees`, partly in shadow, blurred and noisy, then turned by `rotation` degrees.
 */
export async function simulatePhonePhoto(
  scan,
  { degrees = 3, blurSigma = 1.5, rotation = 0 } = {},
) {
  const [maxWidth, maxHeight] = [PHOTO.width, PHOTO.height].map((length) =>
    Math.round(length * PAPER_FILL_RATIO),
  );
  const { data: paperData, info: paper } = await sharp(scan)
    .resize(maxWidth, maxHeight, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getOffset = createProjection(paper, degrees);

  const data = new Uint8ClampedArray(PHOTO.width * PHOTO.height * PHOTO.channels);
  for (let pixel = 0; pixel < PHOTO.width * PHOTO.height; pixel += 1) {
    const [x, y] = [pixel % PHOTO.width, Math.floor(pixel / PHOTO.width)];
    const offset = getOffset(x, y);
    const woodGrain = offset === -1 ? 14 * Math.sin(x / 9 + 2 * Math.sin(y / 170)) : 0;
    const noise = (Math.imul(pixel, pixel + 7919) >>> 20) % NOISE_LEVELS;
    for (let channel = 0; channel < PHOTO.channels; channel += 1) {
      const level = offset === -1 ? TABLE_COLOR[channel] + woodGrain : paperData[offset + channel];
      data[pixel * PHOTO.channels + channel] = level * 0.9 * getBrightness(x, y) + noise;
    }
  }
  return sharp(data, { raw: PHOTO })
    .blur(blurSigma)
    .rotate(rotation)
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
