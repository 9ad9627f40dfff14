import { FINAL_STATE, START_STATE } from '../grammar/createGrammar.js';
import { sampleSentences } from './sampleSentences.js';

const NAME_WEIGHTS = { milk: 0.6, bread: 0.2, halloumi: 0.2, saffron: 1e-9 };
const GRAMMAR = {
  [START_STATE]: [{ to: 'name', phrases: new Map([['add', 1]]) }],
  name: [
    { to: START_STATE, phrases: new Map(Object.entries(NAME_WEIGHTS)) },
    { to: FINAL_STATE, phrases: new Map([['', 1]]) },
  ],
  [FINAL_STATE]: [],
};

const sentences = sampleSentences(GRAMMAR, {
  sentenceCount: 1000,
  isKnownPhrase: (phrase) => phrase !== 'halloumi',
});

test('sentences occur in proportion to their weights', () => {
  const milkSentences = sentences.filter((sentence) => sentence === 'add milk');

  expect(milkSentences.length / 1000).toBeCloseTo(0.75, 1);
});

test('a phrase that is too rare to be sampled is included', () => {
  expect(sentences).toContain('saffron');
});

test('a phrase that the model lacks is omitted', () => {
  expect(sentences.join(' ')).not.toContain('halloumi');
});
