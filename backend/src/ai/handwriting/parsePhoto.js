import { parseLine } from '../text/parseLine.js';
import { readPage } from './readPage.js';
import { decodeImage } from './image.js';
import { validatePhoto } from './validatePhoto.js';

export async function parsePhoto(jpegBytes, { signal, ...options } = {}) {
  await validatePhoto(jpegBytes);
  const lines = await readPage(await decodeImage(jpegBytes), {
    listType: options.listType,
    signal,
  });
  return lines.flatMap(({ text, legibility }) => {
    const entry = parseLine(text, options);
    return entry ? [{ ...entry, confidence: legibility }] : [];
  });
}
