export const SILENCE_DB = -80;

/** Returns the RMS level of `samples` in dBFS, at least `SILENCE_DB`. */
export function measureLevel(samples) {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index += 1) {
    sumOfSquares += samples[index] * samples[index];
  }
  if (sumOfSquares === 0) {
    return SILENCE_DB;
  }
  return Math.max(SILENCE_DB, 10 * Math.log10(sumOfSquares / samples.length));
}
