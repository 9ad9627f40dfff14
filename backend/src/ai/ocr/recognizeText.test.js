import { createListPhoto } from '../../../test/createListPhoto.js';
import { detectText } from './detectText.js';
import { groupSegments } from './groupSegments.js';
import { decodeImage } from './image.js';
import { loadClassCharacters, recognizeText } from './recognizeText.js';

const CLASS_CHARACTERS = loadClassCharacters();

/** Selects the most probable class of each frame, and collapses repeated classes. */
function decodeGreedily(frames) {
  return frames
    .map((probabilities) => probabilities.indexOf(Math.max(...probabilities)))
    .filter((classIndex, index, classIndexes) => classIndex !== classIndexes[index - 1])
    .map((classIndex) => CLASS_CHARACTERS[classIndex])
    .join('');
}

test.each([0.3, 0.6])(
  'printed rows detected at scale %d are recognized in order',
  async (scale) => {
    const image = await decodeImage(await createListPhoto([['Bread', 'TEA*2', '$12.49']]));
    const segments = groupSegments(await detectText(image, { scale }));

    const framesByRow = await Promise.all(segments.map(({ box }) => recognizeText(image, box)));

    expect(framesByRow.map(decodeGreedily)).toEqual(['Bread', 'TEA*2', '$12.49']);
  },
);
