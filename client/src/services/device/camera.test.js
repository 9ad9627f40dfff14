import { LIMITS } from '@tallybag/common';
import { fromByteArray } from 'base64-js';
import { ImageManipulator } from 'expo-image-manipulator';
import { createAiApi } from '../api/aiApi.js';
import { createCamera } from './camera.js';

jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Returns the content type of the upload of `uri`, with a phone's module, which has no `extent`. */
async function getUploadType(uri, { pngByteCount = 4 } = {}) {
  const files = { jpeg: Uint8Array.of(0xff, 0xd8), png: new Uint8Array(pngByteCount).fill(0x89) };
  const saveAsync = async ({ format }) => ({ base64: fromByteArray(files[format]) });
  const image = { width: 800, height: 600, saveAsync, release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release() {} });
  const imageBuffer = await createCamera().encodePhoto(uri, { allowsPng: true });
  return createAiApi(({ headers }) => headers['Content-Type']).parsePhoto(imageBuffer);
}

test('a PNG file is sent as PNG, which keeps its transparency', async () => {
  expect(await getUploadType('file:///list.png')).toBe('image/png');
});

test('a camera photo is sent as JPEG', async () => {
  expect(await getUploadType('file:///list.jpg')).toBe('image/jpeg');
});

test('a PNG over the upload limit is sent as JPEG', async () => {
  const pngByteCount = LIMITS.photoBytes + 1;

  expect(await getUploadType('file:///list.png', { pngByteCount })).toBe('image/jpeg');
});
