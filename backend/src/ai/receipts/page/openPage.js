import { recognizeText } from '../../ocr/recognizeText.js';
import { decodeText } from './decodeText.js';
import { findPage } from './findPage.js';

// Below this confidence a word is a stain, a pen mark or a piece of a logo.
const MIN_WORD_CONFIDENCE = 0.5;
// These crops tend to fail on other words than the default crop does.
const ALTERNATIVE_CROPS = [
  { heightScale: 0.8, padding: 0.6, widthScale: 1.2, shouldStretchContrast: true },
  { heightScale: 1.15, padding: 1, widthScale: 1.5 },
];
// A name is not read again: it takes longest, and the sum does not depend on it.
const MAX_PRICE_ASPECT_RATIO = 6;

const hasMinConfidence = ({ confidence }) => confidence >= MIN_WORD_CONFIDENCE;

/**
 * Returns the page that `readReceipt` takes, for the JPEG in `bytes`. Rows are recognized on
 * demand. A word is `{ text, confidence, digitConfidence, box }`.
 */
export async function openPage(bytes, { signal }) {
  const wordsByBox = new Map();

  async function recognizeWord(image, box, crop) {
    return { ...decodeText(await recognizeText(image, box, { ...crop, signal })), box };
  }

  async function readWord(image, box) {
    if (!wordsByBox.has(box)) {
      wordsByBox.set(box, await recognizeWord(image, box));
    }
    return wordsByBox.get(box);
  }

  const { image, rows } = await findPage(bytes, { readWord, signal });

  async function readRow(index) {
    const words = [];
    for (const box of rows[index]) {
      words.push(await readWord(image, box));
    }
    return words.filter(hasMinConfidence);
  }

  async function rereadRow(index) {
    const readings = [];
    for (const crop of ALTERNATIVE_CROPS) {
      const words = [];
      for (const box of rows[index]) {
        const canHavePrice =
          box === rows[index].at(-1) || box.width <= box.height * MAX_PRICE_ASPECT_RATIO;
        words.push(await (canHavePrice ? recognizeWord(image, box, crop) : readWord(image, box)));
      }
      readings.push(words.filter(hasMinConfidence));
    }
    return readings;
  }

  return { rowCount: rows.length, readRow, rereadRow };
}
