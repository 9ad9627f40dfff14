import { detectText } from '../ocr/detectText.js';
import { calculateSum } from '../ocr/geometry.js';
import { groupSegments } from '../ocr/groupSegments.js';
import { rotateImage } from '../ocr/image.js';
import { createLanguageModel, isKnownWord } from './languageModel.js';
import { readSegment } from './readSegment.js';
import { findWords } from './vocabulary.js';

const SAMPLE_SEGMENT_COUNT = 3;
// Shorter words are found by chance in rotated text.
const MIN_SAMPLE_WORD_LENGTH = 3;
// Rotated text scores about 0.2, and upright handwriting 0.5 or more.
const UPRIGHT_SCORE = 0.45;
// Segments that are this much wider than high are certainly rows.
const MIN_HORIZONTAL_ASPECT_RATIO = 2;
// Bounds the time spent on a long list, which gets fewer views of each segment.
const VIEW_LIMITS = [
  { maxSegmentCount: 12, maxViewCount: 3 },
  { maxSegmentCount: 80, maxViewCount: 2 },
  { maxSegmentCount: Infinity, maxViewCount: 1 },
];

async function detectSegments(image, signal) {
  const segments = groupSegments(await detectText(image, signal));
  return segments.map((segment) => ({ ...segment, framesByView: [] }));
}

/** Returns how well the widest segments read as known words, from 0 to 1. */
async function scoreOrientation({ image, segments }, { languageModel, signal }) {
  const samples = segments
    .toSorted((first, second) => second.box.width - first.box.width)
    .slice(0, SAMPLE_SEGMENT_COUNT);
  let scoreSum = 0;
  for (const segment of samples) {
    const { text, legibility } = await readSegment(image, segment, {
      languageModel,
      maxViewCount: 1,
      signal,
    });
    const words = findWords(text);
    const knownWords = words.filter(
      (word) => word.length >= MIN_SAMPLE_WORD_LENGTH && isKnownWord(word),
    );
    const knownShare = knownWords.join('').length / Math.max(words.join('').length, 1);
    scoreSum += (legibility * (1 + knownShare)) / 2;
  }
  return scoreSum / Math.max(samples.length, 1);
}

function calculateAspectRatio(segments) {
  const widthSum = calculateSum(segments.map(({ box }) => box.width));
  return widthSum / calculateSum(segments.map(({ box }) => box.height));
}

function isSideways(segments) {
  return calculateAspectRatio(segments) < 1;
}

/** Returns the rotations to try, in degrees and most likely first. Each costs a detection. */
function listRotations(segments) {
  if (isSideways(segments)) {
    return [90, 270, 0, 180];
  }
  return calculateAspectRatio(segments) >= MIN_HORIZONTAL_ASPECT_RATIO
    ? [0, 180]
    : [0, 180, 90, 270];
}

/** Returns `{ image, segments }` for the quarter turn of `image` that reads best. */
async function findUprightPage(image, options) {
  const originalPage = { image, segments: await detectSegments(image, options.signal) };
  if (originalPage.segments.length === 0) {
    return originalPage;
  }
  let best = { page: originalPage, score: 0 };
  for (const degrees of listRotations(originalPage.segments)) {
    let page = originalPage;
    if (degrees !== 0) {
      const rotatedImage = await rotateImage(image, degrees);
      page = { image: rotatedImage, segments: await detectSegments(rotatedImage, options.signal) };
    }
    const score = isSideways(page.segments) ? 0 : await scoreOrientation(page, options);
    if (score > best.score) {
      best = { page, score };
    }
    if (score >= UPRIGHT_SCORE) {
      break;
    }
  }
  return best.page;
}

/** Returns the text segments of `image`, in any orientation, as extents with their readings. */
export async function readPage(image, { listType, signal }) {
  const languageModel = createLanguageModel(listType === 'tasks' ? 'task' : 'item');
  const page = await findUprightPage(image, { languageModel, signal });
  const { maxViewCount } = VIEW_LIMITS.find(
    (limit) => page.segments.length <= limit.maxSegmentCount,
  );

  const segments = [];
  for (const { box, framesByView, ...extent } of page.segments) {
    const canBeTitle = segments.length === 0 && listType !== 'tasks';
    const reading = await readSegment(
      page.image,
      { box, framesByView },
      {
        languageModel: canBeTitle ? createLanguageModel('titleOrItem') : languageModel,
        maxViewCount,
        signal,
      },
    );
    segments.push({ ...extent, ...reading });
  }
  return segments;
}
