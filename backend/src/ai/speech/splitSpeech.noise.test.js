import { readFileSync } from 'node:fs';
import { createRandom } from './createRandom.js';
import { decodeWav } from './decodeWav.js';
import { splitSpeech } from './splitSpeech.js';

const SAMPLE_RATE = 16_000;
const VARIANT_COUNT = 20;
const SPEECH = decodeWav(
  readFileSync(new URL('../../../test/fixtures/spokenTask.wav', import.meta.url)),
);

function getSine(frequency, seconds) {
  return Math.sin(2 * Math.PI * frequency * seconds);
}

// Each of these takes `getUniform(min, max)` and returns a random variant's function of seconds.

function createModulatedNoise(getUniform) {
  const modulation = getUniform(1, 6);
  const offset = getUniform(0, 50);
  return (seconds) =>
    getSine(modulation, seconds) * ((Math.sin((seconds + offset) * 1e6) * 1e5) % 1);
}

function createBeeps(getUniform) {
  const frequency = getUniform(450, 3500);
  const period = getUniform(0.15, 0.5);
  return (seconds) => (seconds % period < period / 2 ? getSine(frequency, seconds) : 0);
}

function createSqueak(getUniform) {
  const frequency = getUniform(600, 2500);
  const sweep = getUniform(0.05, 0.3);
  return (seconds) => getSine(frequency * (1 + sweep * seconds), seconds);
}

function createRattle(getUniform) {
  const resonance = getUniform(600, 4000);
  const period = getUniform(0.02, 0.1);
  return (seconds) => Math.exp(-100 * (seconds % period)) * getSine(resonance, seconds % period);
}

function createHum(getUniform) {
  const frequency = getUniform(80, 250);
  const modulation = getUniform(2, 12);
  return (seconds) => {
    const harmonics = getSine(frequency, seconds) + getSine(2 * frequency, seconds) / 2;
    return (1 + getSine(modulation, seconds) / 2) * harmonics + getUniform(-0.3, 0.3);
  };
}

/** Returns 2 seconds of low background noise with one burst of a variant from `createSignal`. */
function createBurst(createSignal, getRandom) {
  const getUniform = (min, max) => min + (max - min) * getRandom();
  const getSignal = createSignal(getUniform);
  const amplitude = getUniform(2000, 10_000);
  const duration = getUniform(0.3, 1.2);
  return Int16Array.from({ length: 2 * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE - 0.4;
    const signal = seconds >= 0 && seconds < duration ? getSignal(seconds) : 0;
    return amplitude * signal + getUniform(-40, 40);
  });
}

function splitSamples(samples) {
  return splitSpeech({ sampleRate: SAMPLE_RATE, channelCount: 1, samples });
}

function splitVariants(createSignal) {
  const getRandom = createRandom();
  const bursts = Array.from({ length: VARIANT_COUNT }, () => createBurst(createSignal, getRandom));
  return bursts.flatMap(splitSamples);
}

test.each([
  ['amplitude-modulated noise', createModulatedNoise],
  ['beeps', createBeeps],
  ['a squeak', createSqueak],
  ['a rattle', createRattle],
])('no variant of %s gives a segment', (_, createSignal) => {
  expect(splitVariants(createSignal).length).toBe(0);
});

test('a fluctuating hum is removed or uncertain in every variant', () => {
  const segments = splitVariants(createHum);

  expect(segments.filter(({ uncertainRanges }) => uncertainRanges.length === 0).length).toBe(0);
});

test('speech has no uncertain range', () => {
  const [segment] = splitSpeech(SPEECH);

  expect(segment.uncertainRanges).toEqual([]);
});

test('speech that runs into a longer beep is kept as uncertain', () => {
  const word = SPEECH.samples.subarray(0, 1.2 * SAMPLE_RATE);
  const beep = Array.from(
    { length: 1.2 * SAMPLE_RATE },
    (_, index) => 8000 * getSine(1000, index / SAMPLE_RATE),
  );

  const [segment] = splitSamples(Int16Array.from([...word, ...beep]));

  expect(segment.uncertainRanges).toEqual([
    { start: 0, end: expect.closeTo(segment.samples.length / SAMPLE_RATE) },
  ]);
});
