const WINDOW_SECONDS = 0.03;
const DISTANCE_SECONDS = 0.08;
/** The period of the lowest note that is recognized, about 80 Hz. */
const MAX_PERIOD_SECONDS = 0.012;
const ANALYSIS_RATE = 8000;
const PROBE_COUNT = 5;
const MIN_TONE_CORRELATION = 0.85;

/** Returns the normalized correlation of the first differences of two windows of `samples`. */
function correlateWindows(samples, { firstStart, secondStart, length, stride }) {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let offset = 0; offset < length; offset += stride) {
    const first = samples[firstStart + offset + stride] - samples[firstStart + offset];
    const second = samples[secondStart + offset + stride] - samples[secondStart + offset];
    product += first * second;
    firstEnergy += first * first;
    secondEnergy += second * second;
  }
  return product / (Math.sqrt(firstEnergy * secondEnergy) || 1);
}

/**
 * Returns whether `samples` is a beep or a musical note, which the decoder would read as a vowel.
 * A tone repeats its waveform 80 ms later; the pitch and formants of speech move sooner.
 */
export function isSteadyTone(samples, sampleRate) {
  const length = Math.round(WINDOW_SECONDS * sampleRate);
  const distance = Math.round(DISTANCE_SECONDS * sampleRate);
  const maxPeriod = Math.round(MAX_PERIOD_SECONDS * sampleRate);
  const stride = Math.round(sampleRate / ANALYSIS_RATE);
  const lastStart = samples.length - distance - maxPeriod - length - stride;
  if (lastStart < 0) {
    return false;
  }

  function isRepeatedAt(firstStart) {
    for (let lag = distance; lag < distance + maxPeriod; lag += 1) {
      const windows = { firstStart, secondStart: firstStart + lag, length, stride };
      if (correlateWindows(samples, windows) >= MIN_TONE_CORRELATION) {
        return true;
      }
    }
    return false;
  }

  const probeStarts = Array.from({ length: PROBE_COUNT }, (_, index) =>
    Math.floor((lastStart * (index + 0.5)) / PROBE_COUNT),
  );
  return probeStarts.filter(isRepeatedAt).length > PROBE_COUNT / 2;
}
