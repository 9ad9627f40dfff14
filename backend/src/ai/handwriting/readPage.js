import { detectText } from '../ocr/detectText.js';
import { findUprightPage } from '../ocr/findUprightPage.js';
import { groupSegments } from '../ocr/groupSegments.js';
import { createLanguageModel, isKnownWord } from './languageModel.js';
import { readMarks } from './marks/readMarks.js';
import { readSegment } from './readSegment.js';
import { findWords } from './vocabulary.js';

// At a larger input size the detector splits handwritten words into fragments.
const DETECTOR_EDGE_PIXELS = 640;
const SAMPLE_SEGMENT_COUNT = 3;
// Shorter words are frequent false positives in rotated text.
const MIN_SAMPLE_WORD_LENGTH = 3;
// Rotated text scores about 0.2, and upright handwriting 0.5 or more.
const UPRIGHT_SCORE = 0.45;
// Bounds the processing time: a page with more segments has fewer crops of each.
const CROP_LIMITS = [
  { maxSegmentCount: 12, maxCropCount: 3 },
  { maxSegmentCount: 80, maxCropCount: 2 },
  { maxSegmentCount: Infinity, maxCropCount: 1 },
];

async function detectSegments(image, signal) {
  const scale = DETECTOR_EDGE_PIXELS / Math.max(image.width, image.height);
  const segments = groupSegments(await detectText(image, { scale, signal }));
  return segments.map((segment) => ({ ...segment, framesByCrop: [] }));
}

/** Returns a score from 0 to 1: the confidence and known-word ratio of the widest segments. */
async function scoreOrientation({ image, segments }, { languageModel, signal }) {
  const samples = segments
    .toSorted((first, second) => second.box.width - first.box.width)
    .slice(0, SAMPLE_SEGMENT_COUNT);
  let scoreSum = 0;
  for (const segment of samples) {
    const { text, confidence } = await readSegment(image, segment, {
      languageModel,
      maxCropCount: 1,
      signal,
    });
    const words = findWords(text);
    const knownWords = words.filter(
      (word) => word.length >= MIN_SAMPLE_WORD_LENGTH && isKnownWord(word),
    );
    const knownWordRatio = knownWords.join('').length / Math.max(words.join('').length, 1);
    scoreSum += (confidence * (1 + knownWordRatio)) / 2;
  }
  return scoreSum / Math.max(samples.length, 1);
}

/** Returns the text segments of `image`, in any orientation, with `text`, `confidence` and marks. */
export async function readPage(image, { holdsTasks, signal }) {
  const languageModel = createLanguageModel(holdsTasks ? 'task' : 'item');
  const page = await findUprightPage(image, {
    detectSegments: (pageImage) => detectSegments(pageImage, signal),
    scorePage: (candidatePage) => scoreOrientation(candidatePage, { languageModel, signal }),
    sufficientScore: UPRIGHT_SCORE,
  });
  const { maxCropCount } = CROP_LIMITS.find(
    (limit) => page.segments.length <= limit.maxSegmentCount,
  );

  const segments = [];
  for (const { box, framesByCrop, ...extent } of page.segments) {
    const canBeTitle = segments.length === 0 && !holdsTasks;
    const result = await readSegment(
      page.image,
      { box, framesByCrop },
      {
        languageModel: canBeTitle ? createLanguageModel('titleOrItem') : languageModel,
        maxCropCount,
        signal,
      },
    );
    segments.push({ ...extent, ...result, ...(await readMarks(page.image, box)) });
  }
  return segments;
}
