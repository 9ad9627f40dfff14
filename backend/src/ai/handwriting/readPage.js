import { detectText } from './detectText.js';
import { createLanguageModel } from './languageModel.js';
import { groupLines } from './layout.js';
import { MAX_VIEW_COUNT, readSegment } from './readSegment.js';

export async function readPage(image, { listType, signal }) {
  const options = {
    languageModel: createLanguageModel(listType),
    viewCount: MAX_VIEW_COUNT,
    signal,
  };
  const lines = [];
  for (const line of groupLines(await detectText(image, signal))) {
    lines.push({ ...line, ...(await readSegment(image, line.box, options)) });
  }
  return lines;
}
