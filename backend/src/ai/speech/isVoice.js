const ANALYSIS_RATE = 8000;
/** The span, in samples at ANALYSIS_RATE, of a difference filter against low-frequency noise. */
const DIFFERENCE_SPAN = 5;
const WINDOW_SECONDS = 0.03;
/** The pitch periods of 400 Hz and about 70 Hz. */
const MIN_PERIOD_SECONDS = 0.0025;
const MAX_PERIOD_SECONDS = 0.014;
const MIN_VOICED_CORRELATION = 0.55;

/** A tone is still correlated at this lag. The pitch and formants of speech change within it. */
const TONE_LAG_SECONDS = 0.08;
const TONE_SAMPLE_COUNT = 5;
const MIN_TONE_CORRELATION = 0.85;

/** Returns the normalized correlation of the differences of two windows of `samples`. */
function correlateWindows(samples, { firstStart, secondStart, length, stride }) {
  const span = DIFFERENCE_SPAN * stride;
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let offset = 0; offset < length; offset += stride) {
    const first = samples[firstStart + offset + span] - samples[firstStart + offset];
    const second = samples[secondStart + offset + span] - samples[secondStart + offset];
    product += first * second;
    firstEnergy += first * first;
    secondEnergy += second * second;
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

/** Returns the highest correlation of the window at `start` with one that begins a lag later. */
function getPeakCorrelation(samples, sampleRate, { start, minLagSeconds, maxLagSeconds }) {
  const length = Math.round(WINDOW_SECONDS * sampleRate);
  const stride = Math.round(sampleRate / ANALYSIS_RATE);
  const maxLag = Math.min(
    maxLagSeconds * sampleRate,
    samples.length - start - length - (DIFFERENCE_SPAN + 1) * stride,
  );
  let peakCorrelation = 0;
  for (let lag = Math.round(minLagSeconds * sampleRate); lag <= maxLag; lag += 1) {
    const windows = { firstStart: start, secondStart: start + lag, length, stride };
    peakCorrelation = Math.max(peakCorrelation, correlateWindows(samples, windows));
  }
  return peakCorrelation;
}

function hasPitch(samples, sampleRate) {
  const lags = { minLagSeconds: MIN_PERIOD_SECONDS, maxLagSeconds: MAX_PERIOD_SECONDS };
  const step = Math.round(WINDOW_SECONDS * sampleRate);
  for (let start = 0; start < samples.length; start += step) {
    if (getPeakCorrelation(samples, sampleRate, { start, ...lags }) >= MIN_VOICED_CORRELATION) {
      return true;
    }
  }
  return false;
}

function isStationaryTone(samples, sampleRate) {
  const maxLagSeconds = TONE_LAG_SECONDS + MAX_PERIOD_SECONDS;
  const lags = { minLagSeconds: TONE_LAG_SECONDS, maxLagSeconds };
  const lastStart = Math.max(0, samples.length - (maxLagSeconds + WINDOW_SECONDS) * sampleRate);
  const correlations = Array.from({ length: TONE_SAMPLE_COUNT }, (_, index) => {
    const start = Math.floor((lastStart * (index + 0.5)) / TONE_SAMPLE_COUNT);
    return getPeakCorrelation(samples, sampleRate, { start, ...lags });
  });
  const toneCount = correlations.filter((value) => value >= MIN_TONE_CORRELATION).length;
  return toneCount > TONE_SAMPLE_COUNT / 2;
}

/**
 * Returns whether `samples` can be a voice. The decoder would output words for noise, which has no
 * pitch, and for a beep or a musical note, whose pitch is constant.
 */
export function isVoice(samples, sampleRate) {
  return hasPitch(samples, sampleRate) && !isStationaryTone(samples, sampleRate);
}
