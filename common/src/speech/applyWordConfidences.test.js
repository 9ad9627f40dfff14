import { applyWordConfidences } from './applyWordConfidences.js';

const WORDS = [
  { text: 'oat', confidence: 0.4 },
  { text: 'milk', confidence: 0.9 },
  { text: 'of', confidence: 0.1 },
  { text: 'apples', confidence: 0.7 },
];

test.each([
  ['the lowest confidence of its words', { name: 'oat milk' }, 0.4],
  ['the confidence of its word in another case and number', { name: 'Apple' }, 0.7],
  ['no confidence from a short word', { name: 'milk of magnesia' }, 0.9],
  ['its own confidence when that is lower', { name: 'milk', confidence: 0.5 }, 0.5],
  ['full confidence when it has none of the words', { name: 'bread' }, 1],
])('an entry gets %s', (_, entry, expectedConfidence) => {
  expect(applyWordConfidences([entry], WORDS)).toEqual([
    { name: entry.name, confidence: expectedConfidence },
  ]);
});
