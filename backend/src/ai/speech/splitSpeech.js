import { calculateSum } from '../statistics.js';
import { detectSpeech, FRAME_SECONDS, getThresholds, measureLevels } from './detectSpeech.js';
import { measureVoicing } from './measureVoicing.js';

/**
 * A longer segment has a more stable cepstral mean, but less parallelism and slower cancellation.
 */
const MAX_SEGMENT_FRAME_COUNT = 1000;
const PADDING_FRAME_COUNT = 15;
/** A region with less voicing is noise, for which a recognizer would still output words. */
const MIN_SPEECH_VOICING = { seconds: 0.02, ratio: 0.05 };
/** A region with less voicing can be a short, flat word as well as a hum or a rattle. */
const MIN_CERTAIN_VOICING = { seconds: 0.08, ratio: 0.4 };

function mixChannels({ samples, channelCount }) {
  if (channelCount === 1) {
    return samples;
  }
  const monoSamples = new Int16Array(samples.length / 2);
  for (let index = 0; index < monoSamples.length; index += 1) {
    monoSamples[index] = (samples[2 * index] + samples[2 * index + 1]) / 2;
  }
  return monoSamples;
}

function hasMinVoicing(voicing, minVoicing) {
  return voicing.seconds >= minVoicing.seconds && voicing.ratio >= minVoicing.ratio;
}

function padRegion(region, frameCount) {
  return {
    ...region,
    start: Math.max(0, region.start - PADDING_FRAME_COUNT),
    end: Math.min(frameCount, region.end + PADDING_FRAME_COUNT),
  };
}

/** Splits a region that has no pause at its lowest level, the most probable word boundary. */
function splitLongRegion(region, levels) {
  const { start, end } = region;
  if (end - start <= MAX_SEGMENT_FRAME_COUNT) {
    return [region];
  }
  const searchStart = start + MAX_SEGMENT_FRAME_COUNT / 4;
  const searchEnd = Math.min(start + MAX_SEGMENT_FRAME_COUNT, end - MAX_SEGMENT_FRAME_COUNT / 4);
  const candidateLevels = levels.subarray(searchStart, searchEnd);
  const splitIndex = searchStart + candidateLevels.indexOf(Math.min(...candidateLevels));
  return [
    { ...region, end: splitIndex },
    ...splitLongRegion({ ...region, start: splitIndex }, levels),
  ];
}

/**
 * Returns the window of PADDING_FRAME_COUNT frames with the lowest maximum level. If every window
 * has speech, returns the one after the end of the clip, which is silent.
 */
function findBackgroundRegion(levels) {
  let background = { start: levels.length, end: levels.length + PADDING_FRAME_COUNT };
  let backgroundLevel = getThresholds(levels).edgeThreshold;
  for (let end = PADDING_FRAME_COUNT; end <= levels.length; end += 1) {
    const start = end - PADDING_FRAME_COUNT;
    const level = Math.max(...levels.subarray(start, end));
    if (level < backgroundLevel) {
      background = { start, end };
      backgroundLevel = level;
    }
  }
  return background;
}

function countFrames(regions) {
  return calculateSum(regions.map(({ start, end }) => end - start));
}

function groupRegions(regions) {
  const groups = [];
  for (const region of regions) {
    const group = groups.at(-1);
    if (group && countFrames([...group, region]) <= MAX_SEGMENT_FRAME_COUNT) {
      group.push(region);
    } else {
      groups.push([region]);
    }
  }
  return groups;
}

function concatenateRegions(regions, samples, frameLength) {
  const segmentSamples = new Int16Array(countFrames(regions) * frameLength);
  let offset = 0;
  for (const { start, end } of regions) {
    segmentSamples.set(samples.subarray(start * frameLength, end * frameLength), offset);
    offset += (end - start) * frameLength;
  }
  return segmentSamples;
}

function createSegment(regions, samples, sampleRate) {
  const getOffset = (index) => countFrames(regions.slice(0, index)) * FRAME_SECONDS;
  return {
    sampleRate,
    samples: concatenateRegions(regions, samples, Math.round(sampleRate * FRAME_SECONDS)),
    pauseTimes: regions.map((_, index) => getOffset(index)),
    uncertainRanges: regions.flatMap(({ isUncertain }, index) =>
      isUncertain ? [{ start: getOffset(index), end: getOffset(index + 1) }] : [],
    ),
  };
}

/**
 * Splits the result of decodeWav into mono `{ sampleRate, samples, pauseTimes, uncertainRanges }`
 * segments of at most 10 seconds. Long pauses are shortened, and `pauseTimes` has their offsets in
 * seconds. Silence, noise and tones are removed, and `uncertainRanges` has the `{ start, end }`
 * offsets of the sounds that can be either speech or noise.
 */
export function splitSpeech(audio) {
  const { sampleRate } = audio;
  const samples = mixChannels(audio);
  const frameLength = Math.round(sampleRate * FRAME_SECONDS);
  const levels = measureLevels(samples, sampleRate);
  const regions = detectSpeech(levels)
    .flatMap(({ start, end }) => {
      const regionSamples = samples.subarray(start * frameLength, end * frameLength);
      const voicing = measureVoicing(regionSamples, sampleRate);
      const isUncertain = !hasMinVoicing(voicing, MIN_CERTAIN_VOICING);
      return hasMinVoicing(voicing, MIN_SPEECH_VOICING) ? [{ start, end, isUncertain }] : [];
    })
    .map((region) => padRegion(region, levels.length))
    .flatMap((region) => splitLongRegion(region, levels));
  // The decoder estimates the noise from a segment's first frames and subtracts it, which would
  // distort a word at the first sample of the clip.
  if (regions[0]?.start === 0) {
    regions.unshift(findBackgroundRegion(levels));
  }
  return groupRegions(regions).map((group) => createSegment(group, samples, sampleRate));
}
