import { createAudioBuffers } from '../../../../test/fakeMedia.js';
import { createPhraseSegmenter } from './createPhraseSegmenter.js';

function segmentBuffers(buffers) {
  const phrases = [];
  const segmenter = createPhraseSegmenter((phrase) => phrases.push(phrase));
  buffers.forEach(segmenter.appendBuffer);
  segmenter.flush();
  return phrases;
}

function getPhraseSeconds(...parts) {
  const phrases = segmentBuffers(createAudioBuffers(parts));
  return phrases.map(({ samples, sampleRate }) => samples.length / sampleRate);
}

test.each([
  ['loud speech', 0.5, 0.001],
  ['a quiet microphone', 0.005, 0.0002],
  ['a noisy room', 0.3, 0.04],
])('a pause ends a phrase with %s', (_, speechLevel, noiseLevel) => {
  expect(getPhraseSeconds([1, speechLevel], [0.6, noiseLevel], [1, speechLevel])).toEqual([
    1.4, 1.2,
  ]);
});

test('a short gap between words does not end a phrase', () => {
  expect(getPhraseSeconds([1, 0.3], [0.3, 0], [1, 0.3])).toEqual([2.3]);
});

test('6 seconds without a pause are split at the quietest gap', () => {
  expect(getPhraseSeconds([4, 0.3], [0.2, 0.01], [3, 0.3])).toEqual([4.1, 3.1]);
});

test('silence gives no phrase', () => {
  expect(getPhraseSeconds([10, 0])).toEqual([]);
});

test('buffers of any length are emitted without loss and in order', () => {
  const samples = Float32Array.from({ length: 120_001 }, (_, index) => Math.sin(index) / 2);
  const buffers = [];
  for (let offset = 0; offset < samples.length; offset += 1111) {
    buffers.push({ samples: samples.subarray(offset, offset + 1111), sampleRate: 16_000 });
  }

  const phraseBytes = segmentBuffers(buffers).map((phrase) => Buffer.from(phrase.samples.buffer));

  expect(Buffer.concat(phraseBytes).equals(Buffer.from(samples.buffer))).toBe(true);
});

test('a change of sample rate starts a new phrase', () => {
  const buffers = [16_000, 48_000].flatMap((rate) => createAudioBuffers([[0.5, 0.3]], rate));

  expect(segmentBuffers(buffers).map(({ sampleRate }) => sampleRate)).toEqual([16_000, 48_000]);
});
