const ANALYSIS_RATE = 8000;
/** The span, in samples at ANALYSIS_RATE, of a difference filter against low-frequency noise. */
const DIFFERENCE_SPAN = 5;
const WINDOW_SECONDS = 0.03;
const STEP_SECONDS = 0.02;

/** Ranges of lags in seconds. A voice has the pitch period of 400 Hz to about 70 Hz. */
const VOICE_PITCH_LAGS = [0.0025, 0.014];
const HIGH_PITCH_LAGS = [0, 0.00225];
/** A tone repeats its waveform this far away, where the pitch and formants of speech differ. */
const EARLIER_TONE_LAGS = [-0.094, -0.08];
const LATER_TONE_LAGS = [0.08, 0.094];

const MIN_PITCH_CORRELATION = 0.55;
/** By how much a voice's pitch correlation exceeds its correlation at any higher pitch. */
const MIN_PITCH_MARGIN = 0.1;
/** A tone's correlation at the tone lags, relative to its pitch correlation. */
const MIN_TONE_RATIO = 0.9;

function differentiateSamples(samples, sampleRate) {
  const span = DIFFERENCE_SPAN * Math.round(sampleRate / ANALYSIS_RATE);
  return new Float32Array(samples.subarray(span)).map((sample, index) => sample - samples[index]);
}

/** Returns the normalized correlation of `window` with the window that is `lag` samples later. */
function correlateWindow({ signal, start, length, stride }, lag) {
  if (start + lag < 0 || start + lag + length > signal.length) {
    return 0;
  }
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let index = start; index < start + length; index += stride) {
    const first = signal[index];
    const second = signal[index + lag];
    product += first * second;
    firstEnergy += first * first;
    secondEnergy += second * second;
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

function listCorrelations(window, lagRange, lagStep = window.stride) {
  const [minLag, maxLag] = lagRange.map((seconds) => Math.round(seconds * window.sampleRate));
  const correlations = [];
  for (let lag = minLag; lag < maxLag; lag += lagStep) {
    correlations.push(correlateWindow(window, lag));
  }
  return correlations;
}

/** A beep, a squeak or a ringing object also correlates at multiples of its short period. */
function hasHighPitch(window, pitchCorrelation) {
  const correlations = listCorrelations(window, HIGH_PITCH_LAGS, 1);
  // The correlations before the first negative one belong to the peak at lag 0.
  const firstNegativeIndex = correlations.findIndex((correlation) => correlation < 0);
  return (
    firstNegativeIndex !== -1 &&
    Math.max(...correlations.slice(firstNegativeIndex)) >= pitchCorrelation - MIN_PITCH_MARGIN
  );
}

function isTone(window, pitchCorrelation) {
  return [EARLIER_TONE_LAGS, LATER_TONE_LAGS].some(
    (lags) => Math.max(...listCorrelations(window, lags)) >= MIN_TONE_RATIO * pitchCorrelation,
  );
}

/**
 * Returns for how many `seconds` `samples` have a changing pitch in the range of a voice, and the
 * `ratio` of that time to the time with any pitch. Hiss, hum and beeps have low values.
 */
export function measureVoicing(samples, sampleRate) {
  const signal = differentiateSamples(samples, sampleRate);
  const length = Math.round(WINDOW_SECONDS * sampleRate);
  const stride = Math.round(sampleRate / ANALYSIS_RATE);
  const step = Math.round(STEP_SECONDS * sampleRate);
  let pitchedCount = 0;
  let voicedCount = 0;
  for (let start = 0; start + length <= signal.length; start += step) {
    const window = { signal, sampleRate, start, length, stride };
    const pitchCorrelation = Math.max(...listCorrelations(window, VOICE_PITCH_LAGS));
    if (pitchCorrelation >= MIN_PITCH_CORRELATION) {
      pitchedCount += 1;
      if (!hasHighPitch(window, pitchCorrelation) && !isTone(window, pitchCorrelation)) {
        voicedCount += 1;
      }
    }
  }
  return { seconds: voicedCount * STEP_SECONDS, ratio: voicedCount / (pitchedCount || 1) };
}
