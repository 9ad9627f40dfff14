import { LIMITS } from '@tallybag/common';
import sharp from 'sharp';
import { MediaError } from '../MediaError.js';

const SIGNATURES = {
  JPEG: Buffer.from([0xff, 0xd8, 0xff]),
  PNG: Buffer.from([0x89, 0x50, 0x4e, 0x47]),
};
const BYTES_PER_MEGABYTE = 1024 * 1024;

// libvips would otherwise keep recently decoded photos in memory.
sharp.cache(false);

function rejectCorruptPhoto() {
  throw new MediaError('invalid_media', 'The image is truncated or corrupt');
}

/** Throws a MediaError unless `bytes` is a complete image in `format` within the size limits. */
export async function validatePhoto(
  bytes,
  { format = 'JPEG', maxEdgePixels = LIMITS.photoEdgePixels } = {},
) {
  if (bytes.length === 0) {
    throw new MediaError('empty_media', 'The photo is empty');
  }
  if (bytes.length > LIMITS.photoBytes) {
    const limit = `${LIMITS.photoBytes / BYTES_PER_MEGABYTE} MB`;
    const message = `The photo must be at most ${limit}, received ${bytes.length} bytes`;
    throw new MediaError('media_too_large', message);
  }
  // sharp would accept SVG and other formats too.
  const signature = SIGNATURES[format];
  if (!signature.equals(bytes.subarray(0, signature.length))) {
    throw new MediaError('invalid_media', `The photo is not a ${format} image`);
  }

  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(rejectCorruptPhoto);
  if (Math.max(width, height) > maxEdgePixels) {
    const limit = `${maxEdgePixels} px`;
    const message = `The photo's long edge must be at most ${limit}, received ${width} × ${height}`;
    throw new MediaError('media_too_large', message);
  }

  // A thumbnail reads all of the data, and a JPEG's at an eighth of the resolution.
  await sharp(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(rejectCorruptPhoto);
}
