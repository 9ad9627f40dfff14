import { measureLevel, SILENCE_DB } from './measureLevel.js';

const FRAMES_PER_SECOND = 50;
const PAUSE_FRAME_COUNT = 0.6 * FRAMES_PER_SECOND;
const MIN_PHRASE_FRAME_COUNT = 1.2 * FRAMES_PER_SECOND;
const MAX_PHRASE_FRAME_COUNT = 6 * FRAMES_PER_SECOND;
const GAP_FRAME_COUNT = 0.2 * FRAMES_PER_SECOND;

// Thresholds are relative to each phrase's own levels, because microphone gain differs by tens of
// decibels between devices.
const NOISE_FLOOR_QUANTILE = 0.1;
const MIN_SPEECH_RANGE_DB = 12;
const PAUSE_RANGE_FRACTION = 0.35;

function endsWithPause(levels) {
  const sortedLevels = [...levels].sort((a, b) => a - b);
  const noiseFloorDb = sortedLevels[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)];
  const rangeDb = sortedLevels.at(-1) - noiseFloorDb;
  const thresholdDb = noiseFloorDb + rangeDb * PAUSE_RANGE_FRACTION;
  return (
    rangeDb >= MIN_SPEECH_RANGE_DB &&
    levels.slice(-PAUSE_FRAME_COUNT).every((level) => level < thresholdDb)
  );
}

/** Returns the frame index at the centre of the quietest gap in the second half of `levels`. */
function findQuietestGap(levels) {
  let quietestGap = { index: levels.length, sum: Infinity };
  for (let end = Math.floor(levels.length / 2); end <= levels.length; end += 1) {
    const sum = levels.slice(end - GAP_FRAME_COUNT, end).reduce((total, level) => total + level);
    if (sum <= quietestGap.sum) {
      quietestGap = { index: end - GAP_FRAME_COUNT / 2, sum };
    }
  }
  return quietestGap.index;
}

function concatenateSamples(arrays) {
  const samples = new Float32Array(arrays.reduce((total, array) => total + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    samples.set(array, offset);
    offset += array.length;
  }
  return samples;
}

/**
 * Splits a stream of `{ samples, sampleRate }` buffers into phrases of the same shape: at a pause,
 * or at the quietest gap once 6 seconds are buffered. Each sample reaches `onPhrase` once. Only
 * silent phrases are dropped, because the backend detects speech more accurately.
 */
export function createPhraseSegmenter(onPhrase) {
  const frames = [];
  let remainder = new Float32Array(0);
  let sampleRate = null;

  function emitPhrase(frameCount) {
    const phraseFrames = frames.splice(0, frameCount);
    if (phraseFrames.some(({ level }) => level > SILENCE_DB)) {
      const samples = concatenateSamples(phraseFrames.map((frame) => frame.samples));
      onPhrase({ samples, sampleRate });
    }
  }

  function appendFrame(samples) {
    frames.push({ samples, level: measureLevel(samples) });
  }

  function emitEndedPhrase() {
    const levels = frames.map(({ level }) => level);
    if (frames.length >= MIN_PHRASE_FRAME_COUNT && endsWithPause(levels)) {
      // The last frames stay buffered, because they may contain the quiet onset of the next word.
      emitPhrase(frames.length - GAP_FRAME_COUNT);
    } else if (frames.length >= MAX_PHRASE_FRAME_COUNT) {
      emitPhrase(findQuietestGap(levels));
    }
  }

  function flush() {
    appendFrame(remainder);
    remainder = new Float32Array(0);
    emitPhrase(frames.length);
  }

  function appendBuffer(buffer) {
    if (buffer.sampleRate !== sampleRate) {
      flush();
      sampleRate = buffer.sampleRate;
    }
    const frameLength = Math.round(sampleRate / FRAMES_PER_SECOND);
    remainder = concatenateSamples([remainder, buffer.samples]);
    while (remainder.length >= frameLength) {
      appendFrame(remainder.subarray(0, frameLength));
      remainder = remainder.subarray(frameLength);
    }
    emitEndedPhrase();
  }

  return { appendBuffer, flush };
}
