import { LIMITS } from '@tallybag/common';
import sharp from 'sharp';
import { MediaError } from '../MediaError.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const BYTES_PER_MEGABYTE = 1024 * 1024;

// libvips would otherwise keep recently decoded photos in memory.
sharp.cache(false);

function rejectCorruptPhoto() {
  throw new MediaError('invalid_media', 'The JPEG image is truncated or corrupt');
}

/** Throws a MediaError unless `bytes` is a complete JPEG image within the size limits. */
export async function validatePhoto(bytes, { maxEdgePixels = LIMITS.photoEdgePixels } = {}) {
  if (bytes.length === 0) {
    throw new MediaError('empty_media', 'The photo is empty');
  }
  if (bytes.length > LIMITS.photoBytes) {
    const limit = `${LIMITS.photoBytes / BYTES_PER_MEGABYTE} MB`;
    const message = `The photo must be at most ${limit}, received ${bytes.length} bytes`;
    throw new MediaError('media_too_large', message);
  }
  // sharp would accept PNG, SVG and other formats too.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    throw new MediaError('invalid_media', 'The photo is not a JPEG image');
  }

  const header = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await header.metadata().catch(rejectCorruptPhoto);
  if (Math.max(width, height) > maxEdgePixels) {
    const limit = `${maxEdgePixels} px`;
    const message = `The photo's long edge must be at most ${limit}, received ${width} × ${height}`;
    throw new MediaError('media_too_large', message);
  }

  // A thumbnail reads all of the scan data, at an eighth of the resolution.
  await sharp(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(rejectCorruptPhoto);
}
