import { readFileSync } from 'node:fs';
import { joinTranscripts } from '@tallybag/common';
import wavefile from 'wavefile';
import { decodeWav } from './decodeWav.js';
import { splitSpeech } from './splitSpeech.js';
import { transcribeSegment } from './transcribeSegment.js';

const SAMPLE_RATE = 16_000;
const REQUEST_TEXT = 'please add three apples and peanut butter to my shopping list';

function readFixture(fileName, sampleRate = SAMPLE_RATE) {
  const url = new URL(`../../../test/fixtures/${fileName}`, import.meta.url);
  const wav = new wavefile.WaveFile(readFileSync(url));
  if (sampleRate !== SAMPLE_RATE) {
    wav.toSampleRate(sampleRate);
  }
  return decodeWav(wav.toBuffer());
}

function createAudio(seconds, getSample) {
  const length = seconds * SAMPLE_RATE;
  const samples = Int16Array.from({ length }, (_, index) => getSample(index / SAMPLE_RATE));
  return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
}

/** Returns a deterministic, weakly periodic noise in (-1, 1). */
function getNoise(seconds) {
  return (Math.sin(seconds * 1e6) * 1e5) % 1;
}

/** These tests run on Vosk when SPEECH_MODEL_DIRECTORY is set. */
function transcribeSegments(audio, { listType } = {}) {
  const options = { listType, modelDirectory: process.env.SPEECH_MODEL_DIRECTORY };
  return Promise.all(splitSpeech(audio).map((segment) => transcribeSegment(segment, options)));
}

async function transcribeAudio(audio, options) {
  const results = await transcribeSegments(audio, options);
  return joinTranscripts(results.map(({ transcript }) => transcript));
}

test.each([8000, 16_000, 44_100])('transcribes a request at %i Hz', async (sampleRate) => {
  expect(await transcribeAudio(readFixture('spokenRequest.wav', sampleRate))).toBe(REQUEST_TEXT);
});

test('transcribes speech that is 30 dB quieter', async () => {
  const audio = readFixture('spokenRequest.wav');
  const samples = audio.samples.map((sample) => sample / 32);

  expect(await transcribeAudio({ ...audio, samples })).toBe(REQUEST_TEXT);
});

test('transcribes a price', async () => {
  const transcript = await transcribeAudio(readFixture('spokenPrice.wav'));

  expect(transcript).toMatch(/^salmon for eight dollars fifty,? and bread$/);
});

test('reversed speech gives words with a low confidence', async () => {
  const audio = readFixture('spokenRequest.wav');

  const [{ words }] = await transcribeSegments({ ...audio, samples: audio.samples.toReversed() });

  const lowConfidenceWords = words.filter(({ confidence }) => confidence < 0.6);
  expect(lowConfidenceWords.length).toBeGreaterThan(words.length / 2);
});

test('transcribes one word that starts at the first sample', async () => {
  const audio = readFixture('spokenList.wav');
  // The word is between the level minima at 0.67 and 1.32 seconds.
  const samples = audio.samples.subarray(0.67 * SAMPLE_RATE, 1.32 * SAMPLE_RATE);

  expect(await transcribeAudio({ ...audio, samples })).toBe('bananas');
});

test('keeps the words of a clip that stops inside an entry', async () => {
  const audio = readFixture('spokenList.wav');
  const samples = audio.samples.subarray(0, 3.2 * SAMPLE_RATE);

  expect(await transcribeAudio({ ...audio, samples })).toMatch(/^two bananas,? milk,? bread/);
});

test('puts a comma at a pause between entries', async () => {
  const audio = readFixture('spokenList.wav');
  const samples = Int16Array.from([...audio.samples, ...audio.samples]);

  expect(await transcribeAudio({ ...audio, samples })).toContain('eggs, two bananas');
});

test('transcribes a task for a tasks list', async () => {
  const transcript = await transcribeAudio(readFixture('spokenTask.wav'), { listType: 'tasks' });

  expect(transcript).toBe('send the contract to the lawyer');
});

test("transcribes a task's repeat and time", async () => {
  const transcript = await transcribeAudio(readFixture('spokenRepeat.wav'), { listType: 'tasks' });

  expect(transcript).toBe('take out the trash every tuesday at seven p m');
});

test.each([
  ['noise bursts', (seconds) => 8000 * getNoise(seconds)],
  [
    'amplitude-modulated noise bursts',
    (seconds) => 8000 * Math.sin(20 * seconds) * getNoise(seconds),
  ],
  ['beeps', (seconds) => 8000 * Math.sin(2 * Math.PI * 440 * seconds)],
])('%s over low background noise give no words', async (_, getSignal) => {
  const audio = createAudio(2, (seconds) => {
    const signal = seconds % 1 > 0.6 ? getSignal(seconds) : 0;
    return signal + 40 * getNoise(seconds);
  });

  expect(await transcribeAudio(audio)).toBe('');
});

async function transcribeWithUncertainRanges(uncertainRanges) {
  const [segment] = splitSpeech(readFixture('spokenRequest.wav'));
  const options = { modelDirectory: process.env.SPEECH_MODEL_DIRECTORY };
  const { words } = await transcribeSegment({ ...segment, uncertainRanges }, options);
  return words;
}

test('a word in an uncertain range has a low confidence', async () => {
  const words = await transcribeWithUncertainRanges([{ start: 0, end: 1.5 }]);

  expect(words[0]).toEqual({ text: 'please', confidence: 0.5 });
});

test('a word outside the uncertain ranges keeps its confidence', async () => {
  const expectedWords = await transcribeWithUncertainRanges([]);

  const words = await transcribeWithUncertainRanges([{ start: 0, end: 1.5 }]);

  expect(words.at(-1)).toEqual(expectedWords.at(-1));
});

test('overlapping calls at different sample rates do not affect each other', async () => {
  const transcripts = await Promise.all([
    transcribeAudio(readFixture('spokenRequest.wav', 48_000)),
    transcribeAudio(createAudio(1, (seconds) => 30_000 * seconds * getNoise(seconds))),
    transcribeAudio(readFixture('spokenRequest.wav')),
  ]);

  expect(transcripts).toEqual([REQUEST_TEXT, '', REQUEST_TEXT]);
});
