import { readFileSync } from 'node:fs';
import { decodeWav } from './decodeWav.js';
import { splitSpeech } from './splitSpeech.js';

const SAMPLE_RATE = 16_000;
const SPEECH = decodeWav(
  readFileSync(new URL('../../../test/fixtures/spokenRequest.wav', import.meta.url)),
).samples;
const CONTINUOUS_SPEECH = SPEECH.subarray(0.5 * SAMPLE_RATE, 3.4 * SAMPLE_RATE);

function createAudio(parts) {
  const samples = Int16Array.from(parts.flatMap((part) => [...part]));
  return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
}

function getDurations(segments) {
  return segments.map(({ samples, sampleRate }) => samples.length / sampleRate);
}

test.each([
  ['digital silence', () => 0],
  ['a DC offset', () => 5000],
  ['loud white noise', () => 20_000 * (Math.random() - 0.5)],
  ['mains hum', (index) => 8000 * Math.sin((2 * Math.PI * 50 * index) / SAMPLE_RATE)],
])('%s gives no segments', (_, getSample) => {
  const samples = Array.from({ length: 2 * SAMPLE_RATE }, (__, index) => getSample(index));

  expect(splitSpeech(createAudio([samples]))).toEqual([]);
});

test('a clip shorter than one frame gives no segments', () => {
  expect(splitSpeech(createAudio([[9000, -9000]]))).toEqual([]);
});

test('a long pause is shortened', () => {
  const audio = createAudio([SPEECH, new Int16Array(30 * SAMPLE_RATE), SPEECH]);

  expect(getDurations(splitSpeech(audio))).toEqual([expect.closeTo(6.8, 0)]);
});

test('speech without pauses is split into segments of at most 10 seconds', () => {
  const audio = createAudio(Array(10).fill(CONTINUOUS_SPEECH));

  expect(Math.max(...getDurations(splitSpeech(audio)))).toBeLessThanOrEqual(10);
});

test('splitting speech without pauses preserves its duration', () => {
  const audio = createAudio(Array(10).fill(CONTINUOUS_SPEECH));

  const durations = getDurations(splitSpeech(audio));

  expect(durations.reduce((sum, duration) => sum + duration)).toBeGreaterThanOrEqual(29);
});

test('speech at the first sample is preceded by the background of the clip', () => {
  const background = new Int16Array(SAMPLE_RATE).fill(3);

  const [{ samples }] = splitSpeech(createAudio([CONTINUOUS_SPEECH, background]));

  expect(new Set(samples.subarray(0, 0.15 * SAMPLE_RATE))).toEqual(new Set([3]));
});

test('speech at the first sample is preceded by silence if the clip has no background', () => {
  const [{ samples }] = splitSpeech(createAudio([CONTINUOUS_SPEECH]));

  expect(new Set(samples.subarray(0, 0.15 * SAMPLE_RATE))).toEqual(new Set([0]));
});

test('stereo gives the same segments as mono', () => {
  const stereoAudio = {
    ...createAudio([...SPEECH].map((sample) => [sample, sample])),
    channelCount: 2,
  };

  expect(splitSpeech(stereoAudio)).toEqual(splitSpeech(createAudio([SPEECH])));
});
