import { clamp } from '../../statistics.js';
import { createRandom } from '../createRandom.js';
import { measureSignalToNoise } from '../detectSpeech.js';
import { NON_SPEECH_TOKENS } from '../grammar/createGrammar.js';
import { mergeSpeakerProfiles } from '../speakerProfile.js';
import { getTokenPhrase } from './compileGrammar.js';
import { createDecoder } from './createDecoder.js';
import { createDenoiser } from './createDenoiser.js';
import { measureSpeakerProfile } from './measureSpeakerProfile.js';

const NON_WORD_TOKENS = [...NON_SPEECH_TOKENS, '(NULL)'];
const PEAK_AMPLITUDE = 0.5;
const DITHER_AMPLITUDE = 0.0003;
/** A cleaner segment is not denoised, which would only distort it. */
const MAX_NOISY_SEGMENT_DB = 40;
/** The costs per second at which a phrase has the confidences 1 and 0. */
const MIN_COST = 0.37;
const MAX_COST = 0.87;

/** Scales `samples` to a fixed peak and adds dither: the training data has no digital silence. */
function normalizeSamples(samples) {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 1);
  const gain = PEAK_AMPLITUDE / peak;
  const getRandom = createRandom();
  return new Float32Array(samples).map(
    (sample) => sample * gain + DITHER_AMPLITUDE * (2 * getRandom() - 1),
  );
}

/**
 * SoundSwallower gives no posterior. Its `probability` compares the phrase with the best-matching
 * sounds in each frame, so the cost per second is high for a phrase that was forced onto other words.
 */
function calculateConfidence(probability, seconds) {
  const cost = -Math.log(probability) / seconds;
  return clamp((MAX_COST - cost) / (MAX_COST - MIN_COST), 0, 1);
}

async function decodeAudio(decoder, { samples, sampleRate }, { cepstralMean }) {
  decoder.set_config('samprate', sampleRate);
  // In live mode, audio that is processed as a whole utterance is normalized by `cmninit` alone.
  decoder.set_config('cmn', 'live');
  decoder.set_config('cmninit', cepstralMean.join(','));
  await decoder.reinitialize_audio();

  decoder.start();
  decoder.process_audio(samples, false, true);
  decoder.stop();
  const tokens = decoder.get_alignment().w.filter(({ t }) => !NON_WORD_TOKENS.includes(t));
  return tokens.map(({ t: token, b: start, d: seconds, p: probability }) => ({
    text: getTokenPhrase(token),
    start,
    end: start + seconds,
    confidence: calculateConfidence(probability, seconds),
  }));
}

/** Returns `recognizeSegment` for the built-in engine. Calls to it must not overlap. */
export async function createSoundSwallowerRecognizer() {
  const denoiseAudio = await createDenoiser();
  const itemDecoder = await createDecoder({ holdsTasks: false });
  let taskDecoder;

  return async function recognizeSegment(segment, { holdsTasks, speakerProfile: earlierProfile }) {
    if (holdsTasks) {
      taskDecoder ??= await createDecoder({ holdsTasks });
    }
    const isNoisy = measureSignalToNoise(segment) < MAX_NOISY_SEGMENT_DB;
    const { samples, sampleRate } = isNoisy ? await denoiseAudio(segment) : segment;
    const audio = { samples: normalizeSamples(samples), sampleRate };
    const decoder = holdsTasks ? taskDecoder : itemDecoder;
    // The mean of one word alone has as much of its vowels as of the voice and the microphone.
    const segmentProfile = await measureSpeakerProfile(decoder, audio);
    const speakerProfile = mergeSpeakerProfiles(segmentProfile, earlierProfile);
    return { phrases: await decodeAudio(decoder, audio, speakerProfile), speakerProfile };
  };
}
