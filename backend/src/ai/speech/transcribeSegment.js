import { joinTranscripts } from '@tallybag/common';
import { getTokenPhrase } from './compileGrammar.js';
import { createDecoder } from './createDecoder.js';
import { NOISE, SILENCE, UNKNOWN_SPEECH } from './grammar.js';
import { HESITATION_WORDS } from './phrases.js';

const NON_WORD_TOKENS = [SILENCE, NOISE, UNKNOWN_SPEECH, '(NULL)', ...HESITATION_WORDS];
const MIN_PAUSE_SECONDS = 0.15;
const PEAK_AMPLITUDE = 0.5;
const DITHER_AMPLITUDE = 0.0003;

const decoderPromises = new Map();
let previousDecoding = Promise.resolve();

/** Scales `samples` to a fixed peak and adds dither: the training data has no digital silence. */
function normalizeSamples(samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 1);
  const gain = PEAK_AMPLITUDE / peak;
  // A Lehmer generator with a fixed seed keeps the result deterministic.
  let seed = 1;
  return new Float32Array(samples).map((sample) => {
    seed = (seed * 48271) % 0x7fffffff;
    return sample * gain + DITHER_AMPLITUDE * (seed / 0x40000000 - 1);
  });
}

/** Returns the phrases of the decoder's alignment with their times in seconds. */
function getTimedPhrases(alignedTokens) {
  return alignedTokens
    .map(({ t: token, b: start, d: duration }) => ({
      text: getTokenPhrase(token),
      start,
      midpoint: start + duration / 2,
      end: start + duration,
    }))
    .filter(({ text }) => !NON_WORD_TOKENS.includes(text));
}

function hasPauseBetween(first, second, pauseTimes) {
  // The decoder can align a word across a pause, so the level-based `pauseTimes` are also used.
  return (
    second.start - first.end >= MIN_PAUSE_SECONDS ||
    pauseTimes.some((time) => time > first.midpoint && time < second.midpoint)
  );
}

/** Returns the text between each two pauses. */
function splitAtPauses(phrases, pauseTimes) {
  const groups = [];
  phrases.forEach((phrase, index) => {
    if (index === 0 || hasPauseBetween(phrases[index - 1], phrase, pauseTimes)) {
      groups.push([]);
    }
    groups.at(-1).push(phrase.text);
  });
  return groups.map((group) => group.join(' '));
}

/** Returns this thread's decoder for `listType`, building it on the first call. */
export function prepareSpeechDecoder({ listType } = {}) {
  const isTaskList = listType === 'tasks';
  if (!decoderPromises.has(isTaskList)) {
    decoderPromises.set(isTaskList, createDecoder({ isTaskList }));
  }
  return decoderPromises.get(isTaskList);
}

async function decodeSegment({ samples, sampleRate }, options) {
  const decoder = await prepareSpeechDecoder(options);
  decoder.set_config('samprate', sampleRate);
  await decoder.reinitialize_audio();

  decoder.start();
  // As a whole utterance, the segment is normalized by its own cepstral mean and no earlier one.
  decoder.process_audio(normalizeSamples(samples), false, true);
  decoder.stop();
  return decoder.get_alignment().w;
}

/** Returns the lower-case text of one segment from splitSpeech, with commas at its pauses. */
export async function transcribeSegment(segment, options) {
  // A decoder handles one segment at a time, so overlapping calls in a thread run in sequence.
  const decoding = previousDecoding.then(() => decodeSegment(segment, options));
  previousDecoding = Promise.allSettled([decoding]);
  const phrases = getTimedPhrases(await decoding);
  // A short noise is usually decoded as an isolated "and", which is redundant between pauses.
  const texts = splitAtPauses(phrases, segment.pauseTimes).filter((text) => text !== 'and');
  return joinTranscripts(texts);
}
