import sharp from 'sharp';
import { clamp, getQuantile } from '../statistics.js';

// An image is { data, width, height }, with interleaved 8-bit RGB samples in `data`.
export const CHANNEL_COUNT = 3;
const FOREGROUND_QUANTILE = 0.02;
const BACKGROUND_QUANTILE = 0.9;

export async function renderImage(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function openImage({ data, width, height }) {
  return sharp(data, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Transparent pixels become white. */
export function decodeImage(bytes) {
  return renderImage(
    sharp(bytes).autoOrient().flatten({ background: 'white' }).toColourspace('srgb'),
  );
}

export function rotateImage(image, degrees) {
  return renderImage(openImage(image).rotate(degrees));
}

export function resizeImage(image, { width, height }) {
  return renderImage(openImage(image).resize(width, height, { fit: 'fill' }));
}

/**
 * Returns `image` in grayscale, with its foreground mapped to black and its background to white.
 */
export function stretchContrast({ data, width, height }) {
  const grayLevels = Uint8Array.from({ length: width * height }, (_, pixel) => {
    const offset = pixel * CHANNEL_COUNT;
    return (data[offset] + data[offset + 1] + data[offset + 2]) / CHANNEL_COUNT;
  });
  const sortedLevels = grayLevels.toSorted();
  const foregroundLevel = getQuantile(sortedLevels, FOREGROUND_QUANTILE);
  const backgroundLevel = getQuantile(sortedLevels, BACKGROUND_QUANTILE);
  const gain = 255 / Math.max(backgroundLevel - foregroundLevel, 1);

  const stretchedData = new Uint8ClampedArray(data.length);
  grayLevels.forEach((level, pixel) => {
    const offset = pixel * CHANNEL_COUNT;
    stretchedData.fill((level - foregroundLevel) * gain, offset, offset + CHANNEL_COUNT);
  });
  return { data: stretchedData, width, height };
}

/** Returns the upright content of the rotated `box`, by bilinear sampling with repeated edges. */
export function cropImage(image, box) {
  const width = Math.ceil(box.width);
  const height = Math.ceil(box.height);
  const data = new Uint8ClampedArray(width * height * CHANNEL_COUNT);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  const rowStride = image.width * CHANNEL_COUNT;

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const offsetX = column - width / 2;
      const offsetY = row - height / 2;
      const x = clamp(box.centerX + offsetX * cosine - offsetY * sine, 0, image.width - 2);
      const y = clamp(box.centerY + offsetX * sine + offsetY * cosine, 0, image.height - 2);
      const fractionX = x - Math.floor(x);
      const fractionY = y - Math.floor(y);
      for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
        const top = Math.floor(y) * rowStride + Math.floor(x) * CHANNEL_COUNT + channel;
        const bottom = top + rowStride;
        const topValue =
          image.data[top] * (1 - fractionX) + image.data[top + CHANNEL_COUNT] * fractionX;
        const bottomValue =
          image.data[bottom] * (1 - fractionX) + image.data[bottom + CHANNEL_COUNT] * fractionX;
        data[(row * width + column) * CHANNEL_COUNT + channel] =
          topValue * (1 - fractionY) + bottomValue * fractionY;
      }
    }
  }
  return { data, width, height };
}

/**
 * Returns `image` as a model input: planar BGR, with each plane scaled to 0..1 and standardized.
 */
export function createModelInput({ data, width, height }, { means, deviations }) {
  const pixelCount = width * height;
  const planes = new Float32Array(pixelCount * CHANNEL_COUNT);
  for (let plane = 0; plane < CHANNEL_COUNT; plane += 1) {
    const channel = CHANNEL_COUNT - 1 - plane;
    for (let pixel = 0; pixel < pixelCount; pixel += 1) {
      const value = data[pixel * CHANNEL_COUNT + channel] / 255;
      planes[plane * pixelCount + pixel] = (value - means[plane]) / deviations[plane];
    }
  }
  return { data: planes, width, height };
}
