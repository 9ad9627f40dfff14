import { calculateMean, getQuantile } from '../statistics.js';

export const FRAME_SECONDS = 0.01;

/** Frames below this level, in dB relative to one 16-bit step, are digital silence. */
const SILENCE_DB = 0;
const MIN_SPEECH_DB = 20;
const NOISE_QUANTILE = 0.1;
const PEAK_QUANTILE = 0.98;
/** A region must exceed the noise floor by the peak margin, and extends to the edge margin. */
const PEAK_MARGIN_DB = 9;
const EDGE_MARGIN_DB = 4;
/**
 * In a clean recording, breaths and echo are above the noise floor but far below the peak level.
 */
const PEAK_RANGE_DB = 25;
const EDGE_RANGE_DB = 35;

const SMOOTHING_FRAME_COUNT = 3;
const MIN_PAUSE_FRAME_COUNT = 30;
const MIN_PEAK_FRAME_COUNT = 6;

const BAND_LOW_HZ = 200;
const BAND_HIGH_HZ = 3500;

/** Returns each frame's mean power in the speech band, which excludes DC offset, hum and hiss. */
function measurePowers(samples, sampleRate) {
  const frameLength = Math.round(sampleRate * FRAME_SECONDS);
  const lowCoefficient = 1 - Math.exp((-2 * Math.PI * BAND_LOW_HZ) / sampleRate);
  const highCoefficient = 1 - Math.exp((-2 * Math.PI * BAND_HIGH_HZ) / sampleRate);
  const powers = new Float64Array(Math.floor(samples.length / frameLength));
  let lowCutoffOutput = samples[0];
  let highCutoffOutput = samples[0];
  for (let frameIndex = 0; frameIndex < powers.length; frameIndex += 1) {
    let energy = 0;
    for (let index = frameIndex * frameLength; index < (frameIndex + 1) * frameLength; index += 1) {
      lowCutoffOutput += lowCoefficient * (samples[index] - lowCutoffOutput);
      highCutoffOutput += highCoefficient * (samples[index] - highCutoffOutput);
      energy += (highCutoffOutput - lowCutoffOutput) ** 2;
    }
    powers[frameIndex] = energy / frameLength;
  }
  return powers;
}

/** Returns the smoothed level of each frame in dB. */
export function measureLevels(samples, sampleRate) {
  const powers = measurePowers(samples, sampleRate);
  return powers.map((_, index) => {
    const window = powers.subarray(index, index + SMOOTHING_FRAME_COUNT);
    return 10 * Math.log10(calculateMean(window));
  });
}

function getLevelRange(levels) {
  const sortedLevels = levels.toSorted();
  return {
    noiseLevel: getQuantile(sortedLevels, NOISE_QUANTILE) ?? SILENCE_DB,
    peakLevel: getQuantile(sortedLevels, PEAK_QUANTILE) ?? SILENCE_DB,
  };
}

/** Returns the difference in dB between the loudest and the quietest parts of a segment. */
export function measureSignalToNoise({ samples, sampleRate }) {
  const { noiseLevel, peakLevel } = getLevelRange(measureLevels(samples, sampleRate));
  return peakLevel - noiseLevel;
}

/** Returns the levels in dB that the edges and the peak of a speech region exceed. */
export function getThresholds(levels) {
  const { noiseLevel, peakLevel } = getLevelRange(levels.filter((level) => level > SILENCE_DB));
  return {
    edgeThreshold: Math.max(noiseLevel + EDGE_MARGIN_DB, peakLevel - EDGE_RANGE_DB),
    peakThreshold: Math.max(noiseLevel + PEAK_MARGIN_DB, peakLevel - PEAK_RANGE_DB, MIN_SPEECH_DB),
  };
}

/** Returns the `{ start, end }` frame ranges that exceed the speech threshold, split at pauses. */
export function detectSpeech(levels) {
  const { edgeThreshold, peakThreshold } = getThresholds(levels);
  const regions = [];
  levels.forEach((level, index) => {
    if (level <= edgeThreshold) {
      return;
    }
    const region = regions.at(-1);
    if (region && index - region.end < MIN_PAUSE_FRAME_COUNT) {
      region.end = index + 1;
    } else {
      regions.push({ start: index, end: index + 1 });
    }
  });
  return regions.filter(({ start, end }) => {
    const peakLevels = levels.subarray(start, end).filter((level) => level > peakThreshold);
    return peakLevels.length >= MIN_PEAK_FRAME_COUNT;
  });
}
