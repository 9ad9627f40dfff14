import { findUprightPage } from '../../ocr/findUprightPage.js';
import { calculateMean } from '../../statistics.js';
import { arrangeRows } from './arrangeRows.js';
import { cropToText } from './cropToText.js';
import { detectWords } from './detectWords.js';
import { removeFaintWords } from './removeFaintWords.js';

const SAMPLE_WORD_COUNT = 5;
const SAMPLE_ASPECT_RATIO = 5;
// Upright print scores above 0.9, and upside down print below 0.8.
const UPRIGHT_SCORE = 0.88;

async function scoreOrientation({ image, segments }, readWord) {
  const getDeviation = (box) => Math.abs(box.width / box.height - SAMPLE_ASPECT_RATIO);
  const samples = segments
    .map(({ box }) => box)
    .sort((first, second) => getDeviation(first) - getDeviation(second))
    .slice(0, SAMPLE_WORD_COUNT);
  const confidences = [];
  for (const box of samples) {
    confidences.push((await readWord(image, box)).confidence);
  }
  return calculateMean(confidences);
}

/**
 * Returns the upright `image` of the receipt in `bytes`, and the boxes of each of its `rows`.
 * `readWord(image, box)` resolves to a word with its `confidence`.
 */
export async function findPage(bytes, { readWord, signal }) {
  const crop = await cropToText(bytes, { signal });
  if (!crop) {
    return { image: null, rows: [] };
  }
  const { image, segments } = await findUprightPage(crop, {
    detectSegments: async (pageImage) => {
      const boxes = await detectWords(pageImage, { signal });
      return removeFaintWords(pageImage, boxes).map((box) => ({ box }));
    },
    scorePage: (page) => scoreOrientation(page, readWord),
    sufficientScore: UPRIGHT_SCORE,
  });
  return { image, rows: arrangeRows(segments.map(({ box }) => box)) };
}
