import sharp from 'sharp';
import { createListPhoto } from '../../../test/createListPhoto.js';
import { validatePhoto } from './validatePhoto.js';

let photo;

beforeAll(async () => {
  photo = await createListPhoto([['Coffee']]);
});

test('accepts a JPEG with a long edge of 1600 px, as a Uint8Array', async () => {
  await expect(validatePhoto(new Uint8Array(photo))).resolves.toBeUndefined();
});

test('accepts a long edge of maxEdgePixels', async () => {
  const largePhoto = await sharp(photo).resize(null, 2000).toBuffer();

  await expect(validatePhoto(largePhoto, { maxEdgePixels: 2000 })).resolves.toBeUndefined();
});

test('rejects a JPEG that is labelled as a PNG', async () => {
  await expect(validatePhoto(photo, { format: 'PNG' })).rejects.toThrow('not a PNG image');
});

test('rejects a truncated PNG', async () => {
  const png = await sharp(photo).png().toBuffer();

  await expect(validatePhoto(png.subarray(0, png.length / 2), { format: 'PNG' })).rejects.toThrow(
    'truncated or corrupt',
  );
});

test.each([
  ['an empty body', () => Buffer.alloc(0), 'empty_media'],
  ['text', () => Buffer.from('milk, eggs'), 'invalid_media'],
  ['a PNG', () => sharp(photo).png().toBuffer(), 'invalid_media'],
  ['a JPEG truncated in its header', () => photo.subarray(0, 40), 'invalid_media'],
  [
    'a JPEG truncated in its scan data',
    () => photo.subarray(0, photo.length - 500),
    'invalid_media',
  ],
  ['a long edge of 1601 px', () => sharp(photo).resize(null, 1601).toBuffer(), 'media_too_large'],
  ['more than 5 MB', () => Buffer.concat([photo], 5 * 1024 * 1024 + 1), 'media_too_large'],
])('rejects %s', async (_, createBytes, code) => {
  await expect(validatePhoto(await createBytes())).rejects.toMatchObject({
    name: 'MediaError',
    code,
  });
});
