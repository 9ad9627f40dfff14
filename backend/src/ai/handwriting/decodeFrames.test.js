import { ALPHABET } from './alphabet.js';
import { decodeFrames } from './decodeFrames.js';
import { createLanguageModel } from './languageModel.js';

function createFrame(probabilitiesBySymbol) {
  const probabilities = ALPHABET.map((symbol) => probabilitiesBySymbol[symbol] ?? 0);
  return { probabilities, upperCaseProbabilities: ALPHABET.map(() => 0) };
}

/** Each of `symbols` is a symbol with probability 1, or the probabilities of its alternatives. */
function decodeSymbols(symbols) {
  const frames = symbols.flatMap((symbol) => [
    createFrame(typeof symbol === 'string' ? { [symbol]: 1 } : symbol),
    createFrame({ [ALPHABET[0]]: 1 }),
  ]);
  return decodeFrames(frames, createLanguageModel('item'))[0].text;
}

test('resolves an ambiguous letter to a catalog word', () => {
  expect(decodeSymbols([...'ch', { c: 0.8, e: 0.2 }, ...'ese'])).toBe('cheese');
});

test('keeps a high-probability letter that forms an unknown word', () => {
  expect(decodeSymbols([...'chee', { z: 0.9999, s: 0.0001 }, 'e'])).toBe('cheeze');
});

test('resolves an ambiguous word by the word before it', () => {
  expect(decodeSymbols([...'paper to', { n: 0.6, w: 0.4 }, 'e', { r: 0.6, l: 0.4 }])).toBe(
    'paper towel',
  );
});

test('reads a digit inside a word as a letter', () => {
  expect(decodeSymbols([...'mi', { 1: 0.7, l: 0.3 }, 'k'])).toBe('milk');
});

test('reads an ambiguous amount as a number and a unit', () => {
  expect(decodeSymbols([{ 1: 0.5, l: 0.5 }, 'k', { 9: 0.6, g: 0.4 }, ...' rice'])).toBe('1kg rice');
});

test('restores a missing space', () => {
  expect(decodeSymbols([...'oliveoil'])).toBe('olive oil');
});
