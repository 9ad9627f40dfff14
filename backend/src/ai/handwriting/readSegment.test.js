import { ALPHABET } from './alphabet.js';
import { createLanguageModel } from './languageModel.js';
import { readSegment } from './readSegment.js';

function createFrame(probabilitiesBySymbol) {
  const probabilities = ALPHABET.map((symbol) => probabilitiesBySymbol[symbol] ?? 0);
  return { probabilities, upperCaseProbabilities: ALPHABET.map(() => 0) };
}

/** Reads a segment whose only crop is already recognized, with each symbol at `probability`. */
async function readText(text, probability) {
  const frames = [...text].flatMap((symbol) => [
    createFrame({ [symbol]: probability }),
    createFrame({ [ALPHABET[0]]: 1 }),
  ]);
  const options = { languageModel: createLanguageModel('item'), maxCropCount: 1 };
  const result = await readSegment(null, { framesByCrop: [frames] }, options);
  return result.text;
}

test('a low-confidence row becomes the catalog name that differs by one letter', async () => {
  expect(await readText('cokn on the cob', 0.5)).toBe('corn on the cob');
});

test('high-confidence English words are not replaced by a similar catalog name', async () => {
  expect(await readText('paper bowels', 0.9)).toBe('paper bowels');
});
