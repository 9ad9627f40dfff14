import { cropImage } from '../../ocr/image.js';
import { getQuantile } from '../../statistics.js';

// The contrast is measured on a strip through the middle of a word.
const STRIP_HEIGHT_RATIO = 0.3;
const INK_QUANTILE = 0.03;
const PAPER_QUANTILE = 0.9;
const PRINT_CONTRAST_QUANTILE = 0.8;
const MIN_CONTRAST_RATIO = 0.4;

/** Returns the fraction of the paper's brightness that the ink absorbs. A shadow does not change it. */
function measureContrast(image, box) {
  const levels = cropImage(image, { ...box, height: box.height * STRIP_HEIGHT_RATIO }).data.sort();
  return 1 - getQuantile(levels, INK_QUANTILE) / Math.max(getQuantile(levels, PAPER_QUANTILE), 1);
}

/** Returns `boxes` without those of watermarks and of print that shows through from the back. */
export function removeFaintWords(image, boxes) {
  const contrasts = boxes.map((box) => measureContrast(image, box));
  const printContrast = getQuantile(Float32Array.from(contrasts).sort(), PRINT_CONTRAST_QUANTILE);
  return boxes.filter((_, index) => contrasts[index] >= printContrast * MIN_CONTRAST_RATIO);
}
